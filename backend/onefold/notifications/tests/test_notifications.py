from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
import time_machine
from django.utils import timezone

from onefold.accounts.models import MemberStatus
from onefold.administration.tests.test_api_keys import create_key_client
from onefold.core.actors import Actor, Role
from onefold.notifications.services import notify_member
from onefold.notifications.tasks import email_unread_notifications
from tests.support import create_member, get_results, run_as_new_process, sign_in


@pytest.fixture
def other_member(organization):
    return create_member(Role.MEMBER)


def run_email_task_after(minute_count):
    with (
        time_machine.travel(timezone.now() + timedelta(minutes=minute_count)),
        run_as_new_process(),
    ):
        email_unread_notifications()


def test_only_the_recipient_lists_a_notification(api, actor, other_member):
    notify_member(actor, other_member.user_id, "mention", "Mentioned you")
    assert get_results(sign_in(other_member), "/notifications", field="title") == ["Mentioned you"]
    assert get_results(api, "/notifications") == []


def test_actor_is_not_notified_of_their_own_action(actor):
    assert notify_member(actor, actor.user_id, "mention", "Mentioned you") is None


def test_removed_member_is_not_notified(actor):
    member = create_member(Role.MEMBER, status=MemberStatus.REMOVED)
    assert notify_member(actor, member.user_id, "mention", "Mentioned you") is None


def test_read_all_clears_the_unread_count(actor, other_member):
    notify_member(actor, other_member.user_id, "mention", "Mentioned you")
    client = sign_in(other_member)
    assert client.get("/notifications/unread-count").json() == {"count": 1}
    client.post("/notifications/read-all")
    assert client.get("/notifications/unread-count").json() == {"count": 0}


def test_unread_notifications_are_emailed_once_in_one_digest(actor, other_member, mailoutbox):
    notify_member(actor, other_member.user_id, "mention", "First")
    notify_member(actor, other_member.user_id, "mention", "Second")
    for minute_count in (5, 16, 40):
        run_email_task_after(minute_count)
    assert [(mail.to, mail.subject) for mail in mailoutbox] == [
        ([other_member.user.email], "2 unread notifications")
    ]


def test_read_notification_is_not_emailed(actor, other_member, mailoutbox):
    notification = notify_member(actor, other_member.user_id, "mention", "Mentioned you")
    sign_in(other_member).post(f"/notifications/{notification.id}/read")
    run_email_task_after(16)
    assert mailoutbox == []


@pytest.mark.parametrize(("smtp_code", "expected_count"), [(450, 1), (550, 0)])
def test_email_is_retried_unless_its_address_is_refused_permanently(
    actor, other_member, mailoutbox, smtp_code, expected_count
):
    notify_member(actor, other_member.user_id, "mention", "Mentioned you")
    error = SMTPRecipientsRefused({other_member.user.email: (smtp_code, b"Refused")})
    with patch("django.core.mail.EmailMessage.send", side_effect=error):
        run_email_task_after(16)
    run_email_task_after(17)
    assert len(mailoutbox) == expected_count


def test_api_key_cannot_mark_its_creators_notifications_as_read(api, organization, owner):
    notify_member(Actor(organization), owner.user_id, "mention", "Mentioned you")
    create_key_client(api).post("/notifications/read-all")
    assert api.get("/notifications/unread-count").json() == {"count": 1}


def test_api_key_cannot_count_its_creators_notifications(api, organization, owner):
    notify_member(Actor(organization), owner.user_id, "mention", "Mentioned you")
    assert create_key_client(api).get("/notifications/unread-count").json() == {"count": 0}
