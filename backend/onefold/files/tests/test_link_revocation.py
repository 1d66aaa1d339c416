import pytest

from onefold.accounts.api_keys import create_api_key
from onefold.accounts.models import Member, MemberStatus
from onefold.core.actors import Role
from onefold.files.tests.factories import StoredFileFactory
from tests.support import create_member, sign_in


@pytest.fixture
def admin(organization):
    return create_member(Role.ADMIN)


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [({}, 200), ({"status": MemberStatus.REMOVED}, 404), ({"role": Role.EDUCATOR}, 404)],
)
def test_url_works_only_while_its_holder_keeps_the_role(admin, visitor, changes, expected_status):
    url = sign_in(admin).get(f"/files/{StoredFileFactory().id}").json()["url"]
    Member.objects.filter(id=admin.id).update(**changes)
    assert visitor.get(url).status_code == expected_status


def test_url_works_for_an_api_key_with_a_lower_role_than_its_creator(actor, visitor):
    _api_key, key = create_api_key(actor, "Reports", Role.ADMIN)
    path, headers = f"/files/{StoredFileFactory().id}", {"Authorization": f"Bearer {key}"}
    assert visitor.get(visitor.get(path, headers=headers).json()["url"]).status_code == 200
