import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import call_command

from onefold.files.models import StoredFile
from onefold.files.quotas import BYTES_PER_GB
from onefold.files.services import store_file
from onefold.files.tests.factories import StoredFileFactory


def upload_file(api):
    return api.post("/files", {"file": SimpleUploadedFile("a.txt", b"Hello")}, format="multipart")


@pytest.fixture(autouse=True)
def full_storage(organization, settings):
    settings.STORAGE_QUOTA_GB = 1
    StoredFileFactory()
    StoredFile.objects.update(size_bytes=BYTES_PER_GB)


def test_upload_past_the_quota_is_refused(api):
    response = upload_file(api)
    assert (response.status_code, response.json()["code"]) == (409, "storage_quota_exceeded")
    assert StoredFile.objects.count() == 1


@pytest.mark.parametrize(
    ("option", "status_code"), [("--gigabytes=2", 201), ("--gigabytes=0", 201), ("--default", 409)]
)
def test_operator_sets_one_organizations_quota(api, organization, option, status_code):
    call_command("set_storage_quota", option, organization=organization.id)
    assert upload_file(api).status_code == status_code


def test_own_bucket_has_no_quota(api, storage_standin):
    assert upload_file(api).status_code == 201


def test_server_stores_its_own_files_past_the_quota(actor):
    assert store_file(actor, "inbound.txt", b"Hello").size_bytes == 5


def test_export_works_past_the_quota(api):
    assert api.get(f"/exports/{api.post('/exports').json()['id']}").json()["status"] == "ready"


def test_usage_leaves_out_export_archives(api):
    api.post("/exports")
    assert api.get("/files/usage").json() == {"usedBytes": BYTES_PER_GB, "quotaBytes": BYTES_PER_GB}
