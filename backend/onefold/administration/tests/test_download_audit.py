import pytest

from onefold.contacts.tests.factories import ContactFactory
from onefold.forms.tests.factories import FormFactory
from tests.support import get_results


def list_downloads(api):
    entries = get_results(api, "/audit-log", {"search": "downloaded"})
    return [(entry["type"], entry["actorId"]) for entry in entries]


@pytest.fixture
def archive_url(api):
    return api.get(f"/exports/{api.post('/exports').json()['id']}").json()["fileUrl"]


def test_archive_download_names_the_user_of_its_url(api, owner, visitor, archive_url):
    visitor.get(archive_url)
    assert list_downloads(api) == [("export_job.downloaded", str(owner.user_id))]


def test_head_request_is_no_download(api, visitor, archive_url):
    visitor.head(archive_url)
    assert list_downloads(api) == []


def test_form_csv_download_names_the_user_of_its_url(api, owner, visitor):
    visitor.get(api.get(f"/forms/{FormFactory().id}/csv-link").json()["url"])
    assert list_downloads(api) == [("form.downloaded", str(owner.user_id))]


def test_contact_csv_download_is_recorded(api, owner):
    body = {"type": "export", "ids": [ContactFactory().id]}
    api.get(f"/bulk-actions/{api.post('/bulk-actions', body).json()['id']}/csv")
    assert list_downloads(api) == [("bulk_action.downloaded", str(owner.user_id))]


def test_accounting_csv_download_is_recorded(api, owner):
    api.get("/finance/csv", {"kind": "invoices"})
    assert list_downloads(api) == [("accounting_csv.downloaded", str(owner.user_id))]
