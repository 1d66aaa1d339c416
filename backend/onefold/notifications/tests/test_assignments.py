import pytest

from onefold.core.actors import Role
from tests.support import create_member, get_results, sign_in

RESOURCES = pytest.mark.parametrize(
    ("resource", "values", "field"),
    [
        ("contacts", {"firstName": "Loft"}, "ownerId"),
        ("deals", {"title": "Loft"}, "ownerId"),
        ("tasks", {"title": "Loft"}, "assigneeId"),
    ],
)


def list_targets(member):
    rows = get_results(sign_in(member), "/notifications")
    return [(row["resource"], row["recordId"], row["body"]) for row in rows]


@RESOURCES
def test_creating_a_record_for_another_member_notifies_them(api, resource, values, field):
    other_member = create_member(Role.MEMBER)
    record = api.post(f"/{resource}", {**values, field: str(other_member.user_id)}).json()
    assert list_targets(other_member) == [(resource, record["id"], "Loft")]


@RESOURCES
def test_reassigning_a_record_notifies_the_assignee(api, resource, values, field):
    other_member = create_member(Role.MEMBER)
    record = api.post(f"/{resource}", values).json()
    api.patch(f"/{resource}/{record['id']}", {field: str(other_member.user_id)})
    assert list_targets(other_member) == [(resource, record["id"], "Loft")]


def test_notification_is_in_the_recipients_language(api):
    other_member = create_member(Role.MEMBER)
    other_member.user.language = "es"
    other_member.user.save()
    api.post("/tasks", {"title": "Loft", "assigneeId": str(other_member.user_id)})
    titles = get_results(sign_in(other_member), "/notifications", field="title")
    assert titles == ["Te han asignado una tarea"]
