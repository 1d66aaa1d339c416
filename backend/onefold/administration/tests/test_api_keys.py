import pytest

from onefold.accounts.models import ApiKey
from onefold.core.actors import Role
from onefold.core.models import IdempotencyRecord
from onefold.core.tenancy import organization_scope
from tests.sockets import receive_frames
from tests.support import ApiClient, create_member, get_results, sign_in


def create_key_client(api, role="member"):
    client = ApiClient()
    client.created = api.post("/api-keys", {"name": "Website", "role": role}).json()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {client.created['key']}")
    return client


def test_key_writes_without_an_organization_header(api):
    create_key_client(api).post("/contacts", {"firstName": "Ana"})
    assert get_results(api, "/contacts", field="firstName") == ["Ana"]


def test_key_is_limited_to_its_role(api):
    assert create_key_client(api).get("/api-keys").status_code == 403


def test_key_cannot_reach_its_creators_other_organization(api, owner, other_organization):
    with organization_scope(other_organization.id):
        create_member(Role.OWNER, user=owner.user)
    headers = {"X-Organization-Id": str(other_organization.id)}
    assert create_key_client(api).get("/contacts", headers=headers).status_code == 403


def test_key_lists_only_its_own_membership(api, owner, other_organization):
    with organization_scope(other_organization.id):
        create_member(Role.OWNER, user=owner.user)
    assert get_results(create_key_client(api), "/me/memberships", field="role") == ["member"]


@pytest.mark.parametrize(
    "route",
    [
        "PATCH /me",
        "GET /me/devices",
        "POST /auth/renew",
        "POST /me/deletion-request",
        "POST /organization/leave",
        "POST /organization/deletion-request",
    ],
)
def test_key_cannot_manage_its_creators_account(route, api):
    assert create_key_client(api, "owner").generic(*route.split()).status_code == 403


def test_key_is_never_stored_or_shown_again(api):
    key = api.post("/api-keys", {"name": "A"}, headers={"Idempotency-Key": "1"}).json()["key"]
    stored = [*ApiKey.objects.values(), *IdempotencyRecord.objects.values()]
    assert key not in f"{stored}{api.get('/api-keys').text}{api.get('/audit-log').text}"


def test_admin_cannot_create_an_owner_key(organization):
    response = sign_in(create_member(Role.ADMIN)).post("/api-keys", {"name": "A", "role": "owner"})
    assert response.status_code == 403


def test_revoked_key_is_refused(api):
    client = create_key_client(api)
    api.delete(f"/api-keys/{client.created['id']}")
    assert client.get("/contacts").status_code == 401


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_key_ends_when_its_creator_is_demoted_or_removed(method, api):
    admin = create_member(Role.ADMIN)
    client = create_key_client(sign_in(admin), "admin")
    getattr(api, method)(f"/members/{admin.id}", {"role": "member"})
    assert client.get("/contacts").status_code == 401


def test_last_use_is_recorded(api):
    create_key_client(api).get("/contacts")
    assert get_results(api, "/api-keys", field="lastUsedAt") != [None]


@pytest.mark.django_db(transaction=True)
def test_key_opens_the_socket(api, organization):
    key = create_key_client(api).created["key"]
    frames = receive_frames(key, None, lambda: api.post("/tasks", {"title": "Call"}), 1)
    assert frames[0]["type"] == "record.changed"
