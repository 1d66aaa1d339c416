from onefold.core.actors import Role
from tests.support import create_member, get_results, sign_in


def test_entry_names_the_actor_and_the_record(api):
    api.post("/contacts", {"firstName": "Ana"})
    entry = get_results(api, "/audit-log")[0]
    expected = ("contact.created", "Test owner", "Ana")
    assert (entry["type"], entry["actorName"], entry["recordName"]) == expected


def test_role_change_names_the_member_and_the_role(api):
    api.patch(f"/members/{create_member(Role.MEMBER).id}", {"role": "admin"})
    entry = get_results(api, "/audit-log")[0]
    assert (entry["recordName"], entry["role"]) == ("Test member", "admin")


def test_revoked_key_keeps_its_name(api):
    api.delete(f"/api-keys/{api.post('/api-keys', {'name': 'Website'}).json()['id']}")
    assert get_results(api, "/audit-log", field="recordName")[0] == "Website"


def test_log_filters_by_actor(api):
    other_member = create_member(Role.MEMBER)
    sign_in(other_member).post("/tasks", {"title": "Call"})
    api.post("/tasks", {"title": "Write"})
    query = {"actorId": other_member.user_id}
    assert get_results(api, "/audit-log", query, "recordName") == ["Call"]


def test_log_filters_by_resources(api):
    api.post("/contacts", {"firstName": "Ana"})
    api.patch("/organization", {"name": "Quay"})
    query = {"resource": "organization,members"}
    assert get_results(api, "/audit-log", query, "type") == ["organization.updated"]
