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
def test_creating_a_record_for_a_colleague_notifies_them(api, resource, values, field):
    colleague = create_member(Role.MEMBER)
    record = api.post(f"/{resource}", {**values, field: str(colleague.user_id)}).json()
    assert list_targets(colleague) == [(resource, record["id"], "Loft")]


@RESOURCES
def test_reassigning_a_record_notifies_the_colleague(api, resource, values, field):
    colleague = create_member(Role.MEMBER)
    record = api.post(f"/{resource}", values).json()
    api.patch(f"/{resource}/{record['id']}", {field: str(colleague.user_id)})
    assert list_targets(colleague) == [(resource, record["id"], "Loft")]


def test_notification_is_in_the_recipients_language(api):
    colleague = create_member(Role.MEMBER)
    colleague.user.language = "es"
    colleague.user.save()
    api.post("/tasks", {"title": "Loft", "assigneeId": str(colleague.user_id)})
    titles = get_results(sign_in(colleague), "/notifications", field="title")
    assert titles == ["Te han asignado una tarea"]
