from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from onefold.contacts.models import Contact
from onefold.core.actors import Role
from onefold.custom_fields.tests.factories import CustomFieldFactory
from onefold.deals.models import Deal
from onefold.files.models import StoredFile
from onefold.imports import job, tasks
from onefold.imports.contacts.batches import ContactImporter
from onefold.imports.models import ContactImport
from onefold.imports.tests.support import import_deals, import_file, list_contacts, upload_file
from tests.support import create_member, run_as_new_process, sign_in

FIVE_ROWS = "Name\nAna\nBen\nCy\nDee\nEli"


@pytest.fixture
def queued_import(api, monkeypatch):
    """A started import of five rows in batches of two, which no worker has received."""
    monkeypatch.setattr(job, "BATCH_SIZE", 2)
    monkeypatch.setattr("onefold.imports.drafts.enqueue_on_commit", lambda *arguments: None)
    return ContactImport.objects.get(id=import_file(api, FIVE_ROWS)["id"])


def run_later(task, delay):
    with time_machine.travel(timezone.now() + delay), run_as_new_process():
        task()


def crash_in_second_batch(contact_import):
    write_batch = ContactImporter.write_batch

    def write_then_crash(importer, rows):
        write_batch(importer, rows)
        if importer.job.processed_count > 2:
            raise SystemExit

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(ContactImporter, "write_batch", write_then_crash)
        with pytest.raises(SystemExit):
            job.run_import(contact_import.id)


def test_job_resumes_after_a_crash_without_duplicates(queued_import):
    crash_in_second_batch(queued_import)
    run_later(tasks.resume_due_imports, timedelta(minutes=2))
    queued_import.refresh_from_db()
    assert (queued_import.status, queued_import.created_count) == ("ready", 5)
    assert (queued_import.updated_count, Contact.objects.count()) == (0, 5)


def test_progress_counts_committed_rows(api, queued_import):
    crash_in_second_batch(queued_import)
    result = api.get(f"/contact-imports/{queued_import.id}").json()
    assert (result["status"], result["processedCount"], result["rowCount"]) == ("running", 2, 5)


def test_second_worker_leaves_a_leased_job_alone(queued_import):
    job.claim_import(queued_import.id)
    job.run_import(queued_import.id)
    assert not Contact.objects.exists()


def test_job_fails_after_repeated_attempts_without_progress(queued_import):
    ContactImport.objects.update(attempt_count=job.MAX_ATTEMPT_COUNT)
    job.run_import(queued_import.id)
    assert ContactImport.objects.get().status == "failed"


def test_stopping_keeps_the_committed_batches_only(api, queued_import, monkeypatch):
    commit_batch = job.commit_batch

    def commit_then_stop(importer, rows):
        should_continue = commit_batch(importer, rows)
        api.post(f"/contact-imports/{queued_import.id}/stop")
        return should_continue

    monkeypatch.setattr(job, "commit_batch", commit_then_stop)
    job.run_import(queued_import.id)
    assert (ContactImport.objects.get().status, Contact.objects.count()) == ("failed", 2)


@pytest.mark.parametrize(("model", "run_import"), [(Contact, import_file), (Deal, import_deals)])
def test_field_that_is_deleted_between_batches_keeps_no_values(api, monkeypatch, model, run_import):
    field = CustomFieldFactory(key="area", label="Area", record_type=model.custom_record_type)
    commit_batch = job.commit_batch

    def commit_then_delete_field(importer, rows):
        should_continue = commit_batch(importer, rows)
        api.delete(f"/custom-fields/{field.id}")
        return should_continue

    monkeypatch.setattr(job, "BATCH_SIZE", 1)
    monkeypatch.setattr(job, "commit_batch", commit_then_delete_field)
    run_import(api, "Name,Area\nAna,Docks\nBen,Hills")
    assert list(model.objects.values_list("custom_values", flat=True)) == [{}, {}]


def test_import_starts_once(api):
    result = import_file(api, FIVE_ROWS)
    assert api.post(f"/contact-imports/{result['id']}/start").json()["code"] == "import_started"


def test_finished_import_deletes_its_upload(api):
    import_file(api, FIVE_ROWS)
    assert not StoredFile.objects.exists()


def test_abandoned_draft_is_purged_with_its_upload(api):
    upload_file(api, FIVE_ROWS)
    run_later(tasks.purge_old_imports, timedelta(days=2))
    assert not ContactImport.objects.exists()
    assert not StoredFile.objects.exists()


def test_member_cannot_read_another_members_upload(api):
    import_id = upload_file(api, FIVE_ROWS).json()["id"]
    response = sign_in(create_member(Role.MEMBER)).get(f"/contact-imports/{import_id}")
    assert response.status_code == 404


def test_preview_follows_a_changed_mapping(api):
    path = f"/contact-imports/{upload_file(api, FIVE_ROWS).json()['id']}/preview"
    assert api.post(path, {"mapping": {"Name": "company"}}).json()["preview"][0]["company"] == "Ana"


def test_start_applies_its_mapping_and_tag(api):
    import_file(api, "Name,Company\nAna,Acme", mapping={"Name": "lastName"}, tag="fair")
    assert list_contacts(api, "lastName", "company", "tags") == [("Ana", "", ["fair"])]


@pytest.mark.parametrize("mapping", [{}, {"Unknown": "email"}, {"Name": "score"}])
def test_start_rejects_a_bad_mapping(api, mapping):
    path = f"/contact-imports/{upload_file(api, FIVE_ROWS).json()['id']}/start"
    assert api.post(path, {"mapping": mapping}).status_code == 400


def test_start_without_a_working_encoding_names_the_cause(api):
    import_id = upload_file(api, "Name\nJosé".encode("cp1252")).json()["id"]
    assert "not UTF-8" in api.post(f"/contact-imports/{import_id}/start").json()["message"]
