import pytest

from onefold.core.actors import Role
from tests.support import create_member, sign_in


@pytest.fixture
def guest(organization):
    return create_member(Role.CLIENT)


@pytest.fixture
def guest_api(guest):
    return sign_in(guest)


@pytest.fixture
def other_guest(organization):
    return create_member(Role.CLIENT)


@pytest.fixture
def stub_signed_pdf(monkeypatch):
    """Skip WeasyPrint in a test that does not read the PDF."""
    monkeypatch.setattr("onefold.portal.signed_files.build_signed_pdf", lambda contract: b"%PDF")
