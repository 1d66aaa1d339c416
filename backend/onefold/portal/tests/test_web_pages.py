import re
from unittest.mock import Mock

import pytest
from django.core import mail
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from django.test.utils import CaptureQueriesContext
from kombu.exceptions import OperationalError

from onefold.accounts.models import MagicLink
from onefold.accounts.tests.helpers import add_authenticator, generate_totp
from onefold.core.actors import Role
from onefold.core.models import Organization
from onefold.core.tenancy import organization_scope
from onefold.portal.models import PortalFile
from onefold.portal.notices import get_portal_path
from onefold.portal.sign_in_links import email_sign_in_link
from onefold.portal.tests.factories import ContractFactory, PortalFileFactory
from tests.support import ApiClient, create_member, get_results


@pytest.fixture
def root(organization):
    return get_portal_path(organization.id)


def submit_form(client, path, **values):
    return client.post(path, values, format="multipart")


@pytest.fixture
def link(root, guest, mailoutbox):
    submit_form(ApiClient(), f"{root}/sign-in", email=guest.user.email.upper())
    return re.search(r"/client/\S+", mailoutbox.pop().body)[0]


@pytest.fixture
def browser(link):
    client = ApiClient()
    submit_form(client, link)
    return client


def test_a_page_needs_a_session(visitor, root):
    assert visitor.get(f"{root}/files")["Location"] == f"{root}/sign-in"


def test_an_unknown_address_gets_the_same_page_and_no_email(visitor, root, mailoutbox):
    response = submit_form(visitor, f"{root}/sign-in", email="nobody@example.com")
    assert (b"Check your email" in response.content, mailoutbox) == (True, [])


def test_a_link_survives_a_scanner_and_works_once(visitor, link):
    visitor.get(link)
    assert [submit_form(visitor, link).status_code for _ in range(2)] == [303, 410]


@pytest.mark.parametrize("code", ["", "wrong"])
def test_a_link_alone_gives_no_session_with_two_step_verification(visitor, link, guest, code):
    add_authenticator(guest.user)
    assert "Two-step verification" in submit_form(visitor, link, code=code).text
    assert not guest.user.sessions.exists()


@pytest.mark.parametrize(("code", "expected"), [("", []), ("wrong", ["authentication_failed"])])
def test_a_wrong_two_step_code_is_logged(visitor, link, guest, caplog, code, expected):
    add_authenticator(guest.user)
    submit_form(visitor, link, code=code)
    assert [each.event for each in caplog.records if each.name == "onefold.security"] == expected


def test_a_link_and_an_authenticator_code_sign_in(visitor, link, guest, root):
    key = add_authenticator(guest.user).key
    submit_form(visitor, link)
    submit_form(visitor, link, code=generate_totp(key))
    assert visitor.get(f"{root}/files").status_code == 200


def test_a_form_needs_a_csrf_token(browser, root):
    browser.handler.enforce_csrf_checks = True
    assert submit_form(browser, f"{root}/messages", body="Hello").status_code == 403


def test_the_files_page_lists_only_the_clients_files(browser, root, guest):
    PortalFileFactory(contact=guest.contact, name="Own.pdf")
    PortalFileFactory(name="Other.pdf")
    assert re.findall(r"\w+\.pdf", browser.get(f"{root}/files").text) == ["Own.pdf"]


def test_a_client_uploads_a_file(browser, root, guest):
    submit_form(browser, f"{root}/files", file=SimpleUploadedFile("Scan.txt", b"Scan"))
    assert PortalFile.objects.get(contact=guest.contact).is_from_client


def test_a_client_signs_a_contract(stub_signed_pdf, browser, root, guest):
    path = f"{root}/contracts/{ContractFactory(contact=guest.contact).id}"
    submit_form(browser, path, signed_name="Ana")
    assert "Signed by Ana" in browser.get(path).text


def test_another_clients_contract_is_not_found(browser, root):
    path = f"{root}/contracts/{ContractFactory().id}"
    assert submit_form(browser, path, signed_name="Ana").status_code == 404
    assert browser.get(path).status_code == 404


def test_a_message_stays_text(browser, root):
    submit_form(browser, f"{root}/messages", body="<b>Hello</b>")
    assert "&lt;b&gt;Hello" in browser.get(f"{root}/messages").text


def test_an_inactive_subscription_blocks_writes(browser, root, guest_api):
    Organization.objects.update(subscription_status="inactive")
    assert "Subscription inactive" in submit_form(browser, f"{root}/messages", body="Hello").text
    assert get_results(guest_api, "/portal/messages") == []


def test_revoking_ends_the_web_session(api, browser, root, guest):
    api.delete(f"/contacts/{guest.contact_id}/portal-invitation")
    assert browser.get(f"{root}/files").status_code == 303


def test_signing_out_ends_the_session(browser, root, guest):
    submit_form(browser, f"{root}/sign-out")
    assert not guest.user.sessions.exists()


def test_link_has_no_code_to_guess(link):
    assert MagicLink.objects.get().code_digest == ""


def test_download_link_ends_with_the_clients_access(browser, root, guest, visitor):
    PortalFileFactory(contact=guest.contact)
    path = re.search(r'/downloads/[^"]+', browser.get(f"{root}/files").text)[0]
    assert visitor.get(path).status_code == 200
    guest.contact.set_deleted(True)
    assert visitor.get(path).status_code == 404


def test_session_cookie_meets_the_rules_of_the_host_prefix(visitor, link, organization, settings):
    settings.COOKIE_PREFIX, settings.CSRF_COOKIE_SECURE = "__Host-", True
    cookie = submit_form(visitor, link).cookies[f"__Host-portal_session_{organization.id}"]
    assert (cookie["secure"], cookie["path"], cookie["domain"]) == (True, "/", "")


def test_session_cookie_opens_no_other_organizations_portal(browser, guest, other_organization):
    with organization_scope(other_organization.id):
        create_member(Role.CLIENT, user=guest.user)
    assert browser.get(get_portal_path(other_organization.id, "files")).status_code == 303


def test_sign_in_request_does_the_same_work_for_any_address(visitor, root, guest, monkeypatch):
    task_calls, query_counts = [], []
    monkeypatch.setattr(
        email_sign_in_link, "apply_async", lambda arguments, retry: task_calls.append(arguments)
    )
    # The first request also creates the client address's rate limit counter.
    for email in ("first@example.com", guest.user.email, "nobody@example.com"):
        with CaptureQueriesContext(connection) as queries:
            submit_form(visitor, f"{root}/sign-in", email=email)
        query_counts.append(len(queries))
    assert (query_counts[1], len(task_calls), mail.outbox) == (query_counts[2], 3, [])


def test_sign_in_page_reports_a_broker_outage(visitor, root, monkeypatch):
    monkeypatch.setattr(email_sign_in_link, "apply_async", Mock(side_effect=OperationalError))
    assert submit_form(visitor, f"{root}/sign-in", email="ana@example.com").status_code == 503


def test_rate_limited_upload_answers_429(browser, root, monkeypatch):
    monkeypatch.setattr("onefold.files.uploads.GUEST_UPLOADS_PER_HOUR", 0)
    upload = SimpleUploadedFile("Scan.txt", b"Scan")
    assert submit_form(browser, f"{root}/files", file=upload).status_code == 429
