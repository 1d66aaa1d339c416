import pytest
from django.utils import timezone

from onefold.contacts.tests.factories import ContactFactory
from onefold.tasks.tests.factories import TaskFactory


def read_all_ids(api, path, ordering, **query):
    ids, cursor = [], ""
    while cursor is not None:
        page = api.get(path, {"ordering": ordering, "limit": 3, "cursor": cursor, **query}).json()
        ids += [row["id"] for row in page["results"]]
        cursor = page["nextCursor"]
    return ids


@pytest.mark.parametrize("ordering", ["name", "-name", "-score", "-updatedAt"])
def test_tied_rows_are_neither_repeated_nor_skipped(api, ordering):
    contacts = ContactFactory.create_batch(10, first_name="Ana", updated_at=timezone.now())
    assert sorted(read_all_ids(api, "/contacts", ordering)) == sorted(str(c.id) for c in contacts)


@pytest.mark.parametrize("query", [{}, {"source": "manual"}])
def test_search_pages_keep_their_order(api, query):
    contacts = [ContactFactory(first_name="Ana", last_name=name) for name in "GFEDCBA"]
    expected_ids = [str(contact.id) for contact in reversed(contacts)]
    assert read_all_ids(api, "/contacts", "name", search="ana", **query) == expected_ids


@pytest.mark.parametrize("search", ["", "ana"])
@pytest.mark.parametrize("ordering", ["name", "-name", "score", "-createdAt"])
def test_reused_statement_returns_the_same_pages_as_the_filters(api, ordering, search):
    for name in ("Ana", "Anabel", "Ben", "Diana", "Hana", "Juana"):
        ContactFactory(first_name=name, source="manual")
    query = {"ordering": ordering, "search": search, "limit": 2}
    query["cursor"] = api.get("/contacts", query).json()["nextCursor"]
    expected = api.get("/contacts", {**query, "source": "manual"}).json()
    assert api.get("/contacts", query).json() == expected


def test_rows_without_a_sort_value_come_last(api):
    tasks = [*TaskFactory.create_batch(4, due_at=timezone.now()), *TaskFactory.create_batch(4)]
    assert read_all_ids(api, "/tasks", "dueAt") == [str(task.id) for task in tasks]


def test_cursor_of_another_ordering_is_refused(api):
    ContactFactory.create_batch(2)
    cursor = api.get("/contacts", {"limit": 1}).json()["nextCursor"]
    assert api.get("/contacts", {"ordering": "score", "cursor": cursor}).status_code == 400
