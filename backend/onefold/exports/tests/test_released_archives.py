"""Every archive in fixtures/ was written by a release. Add one for a new format; never edit one."""

from pathlib import Path

import orjson
import pytest

from onefold.accounts.models import Member
from onefold.core.actors import Role
from onefold.core.tenancy import organization_scope
from onefold.exports.restore import restore_archive
from onefold.exports.tests.archives import export_entries, read_entries
from tests.support import sign_in

ARCHIVE_PATHS = sorted((Path(__file__).parent / "fixtures").glob("*.zip"))
# A restore stops what the original organization may have sent since the export.
RESET_COLUMNS = {
    "data/inbox.message.jsonl": {"status", "failure_code", "due_at", "is_sending"},
    "data/webhooks.webhook.jsonl": {"is_enabled", "disabled_reason"},
}
LIST_PATHS = [
    "/booking-pages",
    "/campaigns",
    "/catalog-items",
    "/contacts",
    "/contracts",
    "/courses",
    "/deals",
    "/enrollments",
    "/expenses",
    "/forms",
    "/invoices",
    "/meetings",
    "/members",
    "/pipelines",
    "/proposals",
    "/sites",
    "/tasks",
    "/threads",
    "/webhooks",
    "/workflows",
]


@pytest.fixture(params=ARCHIVE_PATHS, ids=lambda path: path.stem)
def released_entries(request, db):
    """The entries of a released archive, with its restored organization active."""
    with organization_scope(restore_archive(request.param).id):
        yield read_entries(request.param.read_bytes())


def list_values(entries):
    """Return each archived value, as (path, row id, column, JSON), and each file's content."""
    values = set()
    for path, content in entries.items():
        if path.startswith("files/"):
            values.add((path, content))
        elif path.startswith("data/"):
            for row in map(orjson.loads, content.splitlines()):
                row_id = row.get("id") or orjson.dumps(row)
                names = row.keys() - RESET_COLUMNS.get(path, set())
                values.update((path, row_id, name, orjson.dumps(row[name])) for name in names)
    return values


def test_every_archived_value_and_file_is_restored(released_entries):
    assert list_values(released_entries) - list_values(export_entries()) == set()


def test_restored_records_are_readable_through_the_api(released_entries):
    api = sign_in(Member.objects.filter(role=Role.OWNER).first())
    for path in LIST_PATHS:
        records = api.get(path).json()["results"]
        assert api.get(f"{path}/{records[0]['id']}").status_code in {200, 405}, path
