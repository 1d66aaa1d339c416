from contextlib import contextmanager
from uuid import uuid4

from django.db import connection
from django.test import TestCase
from django_scopes.state import state as scope_state
from rest_framework.test import APIClient

from onefold.accounts.models import Member, MemberStatus, User
from onefold.accounts.sessions import start_session
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.models import Organization
from onefold.core.tenancy import organization_scope
from onefold.deals.pipelines import create_pipeline


@contextmanager
def run_as_new_process():
    """Leave the test's scope, as a request or a task starts, and run on_commit callbacks."""
    reset_token = scope_state.set(None)
    try:
        with TestCase.captureOnCommitCallbacks(execute=connection.in_atomic_block):
            yield
    finally:
        scope_state.reset(reset_token)


class ApiClient(APIClient):
    def __init__(self):
        super().__init__()
        self.default_format = "json"

    def request(self, **request):
        with run_as_new_process():
            return super().request(**request)


def create_test_organization(**values):
    organization = Organization.objects.create(**{"name": "Harbor Realty", **values})
    with organization_scope(organization.id):
        create_pipeline(Actor(organization), {"name": "Sales"})
    return organization


def create_member(role, **values):
    """Add a user with `role` to the active organization. A guest gets a contact."""
    if "user" not in values:
        email = f"{role}-{uuid4().hex[:8]}@example.com"
        values["user"] = User.objects.create(email=email, display_name=f"Test {role}")
    if role not in STAFF_ROLES and "contact" not in values:
        values["contact"] = ContactFactory(email=values["user"].email)
    return Member.objects.create(**{"role": role, "status": MemberStatus.ACTIVE, **values})


def sign_in(member):
    client = ApiClient()
    client.token = start_session(member.user)
    client.credentials(
        HTTP_AUTHORIZATION=f"Bearer {client.token}",
        HTTP_X_ORGANIZATION_ID=str(member.organization_id),
    )
    return client


def get_results(client, path, query=None, field=None):
    """Return a list endpoint's rows, or each row's `field`."""
    response = client.get(path, query)
    assert response.status_code == 200, response.content
    return [row[field] if field else row for row in response.json()["results"]]
