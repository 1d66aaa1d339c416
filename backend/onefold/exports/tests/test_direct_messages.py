import pytest
from django.core.management import CommandError, call_command

from onefold.accounts.api_keys import create_api_key
from onefold.administration.organization_deletion import delete_organization
from onefold.attachments.tests.factories import AttachmentFactory
from onefold.core.actors import Actor, Role
from onefold.core.models import Organization
from onefold.exports.models import ExportJob
from onefold.exports.restore import restore_archive
from onefold.exports.tests.archives import pack_entries, read_entries
from onefold.files.services import store_file
from onefold.inbox.chat import get_or_create_direct_thread, post_chat_message
from onefold.inbox.models import Message
from tests.support import ApiClient, create_member, get_results, sign_in


def send_direct_message(sender, body):
    actor = Actor(sender.organization, sender.user_id, sender.role)
    thread = get_or_create_direct_thread({sender.user_id, create_member(Role.MEMBER).user_id})
    stored_file = store_file(actor, "note.txt", f"{body} file".encode())
    post_chat_message(actor, thread, body, [stored_file])
    return stored_file


def download_export(client):
    job = client.get(f"/exports/{client.post('/exports').json()['id']}").json()
    return read_entries(ApiClient().get(job["fileUrl"]).getvalue())


def contains_text(entries, text):
    return any(text.encode() in content for content in entries.values())


@pytest.fixture(autouse=True)
def private_file(owner):
    send_direct_message(owner, "Own chat")
    return send_direct_message(create_member(Role.MEMBER), "Private chat")


def test_archive_holds_the_requesters_direct_messages(api):
    assert contains_text(download_export(api), "Own chat file")


def test_archive_holds_no_message_or_file_of_other_members_direct_threads(api):
    assert not contains_text(download_export(api), "Private chat")


def test_file_that_another_record_links_is_exported(api, private_file):
    AttachmentFactory(file=private_file)
    assert contains_text(download_export(api), "Private chat file")


def test_api_keys_archive_holds_no_direct_message(actor):
    client = ApiClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_api_key(actor, 'Backup', 'admin')[1]}")
    assert download_export(client)["data/inbox.message.jsonl"] == b""


def test_another_admin_cannot_reach_the_archive(api):
    job_id, admin_api = api.post("/exports").json()["id"], sign_in(create_member(Role.ADMIN))
    assert admin_api.get(f"/exports/{job_id}").status_code == 404
    assert get_results(admin_api, "/exports") == []


def test_another_admin_gets_no_url_for_the_archives_file_id(api):
    job = ExportJob.objects.get(id=api.post("/exports").json()["id"])
    assert sign_in(create_member(Role.ADMIN)).get(f"/files/{job.archive_id}").status_code == 404


def test_another_admins_unfinished_job_blocks_no_export(api):
    ExportJob.objects.create(recipient=create_member(Role.ADMIN).user, status="running")
    assert contains_text(download_export(api), "Own chat")


def test_archive_without_some_threads_restores(api, organization):
    entries = download_export(api)
    delete_organization(Organization.objects.get(id=organization.id))
    restore_archive(pack_entries(entries))
    assert [message.body for message in Message.objects.all()] == ["Own chat"]


def test_operators_export_holds_every_direct_message(organization, tmp_path):
    call_command("export_organization", tmp_path / "all.zip", organization=organization.id)
    assert contains_text(read_entries((tmp_path / "all.zip").read_bytes()), "Private chat file")


def test_operators_export_overwrites_no_file(organization, tmp_path):
    (tmp_path / "all.zip").touch()
    with pytest.raises(CommandError, match="File exists"):
        call_command("export_organization", tmp_path / "all.zip", organization=organization.id)
