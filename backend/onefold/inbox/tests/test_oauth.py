from urllib.parse import parse_qsl, urlsplit

import pytest
from django.utils import timezone

from onefold.core.actors import Role
from onefold.core.outgoing_http import send_request
from onefold.inbox.models import Message
from onefold.inbox.tests.support import build_raw_email, list_messages, run_polling, start_thread
from onefold.providers.models import MailboxGrant, Provider
from tests.standin_fixtures import start_shared_standin
from tests.support import create_member, sign_in

ADDRESS = "office@oauth.example"


@pytest.fixture
def authorization_standin(settings, email_standin):
    standin = start_shared_standin("authorization", "AuthorizationStandin")
    standin.reset()
    names = ("smtp_host", "smtp_port", "smtp_security", "imap_host", "imap_port", "imap_security")
    server = {name: getattr(email_standin.provider, name) for name in names}
    server |= {"authorization_url": f"{standin.url}/authorize", "token_url": f"{standin.url}/token"}
    settings.MAILBOX_OAUTH_SERVERS = [
        {"name": "Mail", "client_id": "id", "scope": "mail", **server}
    ]
    email_standin.provider.delete()
    return standin


def authorize_mailbox(api):
    """Allow access in the browser, and return the parameters of the app's deep link."""
    url = api.post("/mailbox/authorization", {"serverName": "Mail", "address": ADDRESS}).json()[
        "url"
    ]
    headers = {"Content-Type": "application/x-www-form-urlencoded"}
    consent = send_request("POST", url, timeout_seconds=15, headers=headers, body=b"decision=allow")
    deep_link = api.get(consent.headers["Location"])["Location"]
    return dict(parse_qsl(urlsplit(deep_link).query))


@pytest.fixture
def connected(api, authorization_standin):
    assert api.post("/mailbox/connection", authorize_mailbox(api)).json()["emailAddress"] == ADDRESS


@pytest.mark.usefixtures("connected")
class TestConnectedMailbox:
    def test_sends_without_a_password(self, api, email_standin, ana):
        start_thread(api, ana, "email")
        assert (email_standin.received[0]["account"], Provider.objects.get().secret) == (
            ADDRESS,
            "",
        )

    def test_receives(self, email_standin):
        email_standin.deliver_message(bytes(build_raw_email("By token")), account=ADDRESS)
        run_polling()
        assert Message.objects.get().body == "By token"

    def test_expired_token_is_refreshed_with_the_rotated_refresh_token(
        self, api, authorization_standin, ana
    ):
        for _ in range(2):
            MailboxGrant.objects.update(expires_at=timezone.now())
            start_thread(api, ana, "email")
        grant_types = [row["grant_type"] for row in authorization_standin.received]
        assert grant_types == ["authorization_code", "refresh_token", "refresh_token"]
        assert set(Message.objects.values_list("status", flat=True)) == {"sent"}

    def test_revoked_grant_marks_the_provider(self, api, authorization_standin, ana):
        MailboxGrant.objects.update(expires_at=timezone.now())
        authorization_standin.fail_next("refused")
        start_thread(api, ana, "email")
        assert list_messages(api, field="failureCode") == ["provider_refused"]
        assert Provider.objects.get().status == "refused"

    def test_token_is_not_sent_after_the_server_address_changes(self, api, email_standin, ana):
        Provider.objects.update(smtp_host="localhost")
        start_thread(api, ana, "email")
        assert list_messages(api, field="failureCode") == ["provider_refused"]


def test_only_the_admin_who_started_can_finish(api, authorization_standin):
    other_admin = sign_in(create_member(Role.ADMIN))
    assert other_admin.post("/mailbox/connection", authorize_mailbox(api)).status_code == 400
