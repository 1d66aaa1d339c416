import pytest

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from tests.support import create_member


@pytest.fixture
def ana(organization):
    return ContactFactory(
        first_name="Ana", last_name="Álvarez", email="ana@example.com", phone="+12025550117"
    )


@pytest.fixture
def leo(organization):
    member = create_member(Role.MEMBER)
    member.user.display_name = "Leo Novak"
    member.user.save()
    return member
