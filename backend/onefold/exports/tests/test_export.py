from codecs import BOM_UTF8
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import orjson
import pytest
import time_machine
from django.db import connection
from django.utils import timezone

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.core.tenancy import organization_scope
from onefold.exports import jobs, tasks
from onefold.exports.models import ExportJob
from onefold.exports.tests.archives import export_entries, read_entries
from onefold.exports.writer import ArchiveWriter
from onefold.files.models import StoredFile
from onefold.files.services import store_file
from onefold.providers.errors import ProviderRefused
from onefold.providers.storage import delete_object
from tests.support import create_member, run_as_new_process


def run_export(api):
    return api.get(f"/exports/{api.post('/exports').json()['id']}").json()


def run_task(task):
    with run_as_new_process():
        task()


def test_job_ends_with_a_downloadable_archive(api, visitor):
    ContactFactory(first_name="Ana")
    job = run_export(api)
    entries = read_entries(visitor.get(job["fileUrl"]).getvalue())
    assert (job["status"], job["progress"]) == ("ready", 100)
    assert orjson.loads(entries["data/contacts.contact.jsonl"])["first_name"] == "Ana"


def test_finished_export_publishes_an_event_to_the_requester(api, owner, published_events):
    run_export(api)
    [message] = [each for each in published_events if "export.ready" in each["text"]]
    assert message["audience"] == [str(owner.user_id)]


def test_second_request_returns_the_unfinished_job(api, owner):
    job = ExportJob.objects.create(recipient=owner.user)
    assert api.post("/exports").json()["id"] == str(job.id)


def test_storage_refusal_fails_the_job_with_its_message(api, monkeypatch):
    def refuse_key(*args):
        raise ProviderRefused

    monkeypatch.setattr(jobs, "write_content", refuse_key)
    assert run_export(api)["error"] == "Provider refused: check key in Settings"


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(1, "ready"), (3, "failed")])
def test_sweep_takes_over_from_a_stopped_worker(attempt_count, expected_status, organization):
    updated_at = timezone.now() - timedelta(minutes=5)
    ExportJob.objects.create(status="running", attempt_count=attempt_count, updated_at=updated_at)
    run_task(tasks.sweep_exports)
    assert ExportJob.objects.get().status == expected_status


def test_archive_is_deleted_after_a_week(api):
    run_export(api)
    with time_machine.travel(timezone.now() + timedelta(days=8)):
        run_task(tasks.purge_expired_exports)
    assert (ExportJob.objects.count(), StoredFile.objects.count()) == (0, 0)


def test_archive_holds_files_but_no_earlier_archive(api, actor):
    stored_file = store_file(actor, "plan.txt", b"two floors")
    run_export(api)
    files = {path: each for path, each in export_entries().items() if path.startswith("files/")}
    assert files == {f"files/{stored_file.id}/plan.txt": b"two floors"}


def test_lost_file_is_reported(api, actor):
    delete_object(None, store_file(actor, "plan.txt", b"x").key)
    assert run_export(api)["missingFileCount"] == 1


def test_csv_has_a_byte_order_mark_and_no_live_formula(organization):
    ContactFactory(first_name="=1+1", last_name="山田")
    content = export_entries()["csv/contacts.csv"]
    assert (content.startswith(BOM_UTF8), ",'=1+1,山田," in content.decode()) == (True, True)


def test_archive_holds_nothing_of_another_organization(owner, other_organization):
    with organization_scope(other_organization.id):
        outsider = create_member(Role.CLIENT)
    assert outsider.user.email.encode() not in b"".join(export_entries().values())


@pytest.mark.django_db(transaction=True)
def test_write_during_the_export_is_not_in_it(organization, monkeypatch):
    write_model = ArchiveWriter.write_model

    def create_contact():
        with organization_scope(organization.id):
            ContactFactory()
        connection.close()

    def write_model_after_a_write(writer, model, rows):
        if model._meta.model_name == "contact":
            with ThreadPoolExecutor() as executor:
                executor.submit(create_contact).result()
        write_model(writer, model, rows)

    monkeypatch.setattr(ArchiveWriter, "write_model", write_model_after_a_write)
    assert export_entries()["data/contacts.contact.jsonl"] == b""


def test_archive_is_stored_in_the_organizations_bucket(api, visitor, storage_standin):
    entries = read_entries(visitor.get(run_export(api)["fileUrl"]).getvalue())
    assert ("manifest.json" in entries, StoredFile.objects.get().bucket is None) == (True, False)
