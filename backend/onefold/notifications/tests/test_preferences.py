from datetime import timedelta

import pytest
from django.utils import timezone

from onefold.core.actors import Role
from onefold.core.tenancy import organization_scope
from onefold.notifications.kinds import NOTIFICATION_KINDS
from onefold.notifications.models import Notification
from onefold.notifications.preferences import update_preference
from onefold.notifications.services import notify_member
from onefold.notifications.tasks import email_pending_notifications
from tests.support import create_member, get_results, sign_in

PATH = "/notification-preferences"


@pytest.fixture
def other_member(organization):
    return create_member(Role.MEMBER)


@pytest.fixture
def client(other_member):
    return sign_in(other_member)


def list_disabled_channels(client):
    return [
        (row["kind"], name)
        for row in get_results(client, PATH)
        for name, value in row.items()
        if value is False
    ]


def test_preferences_list_every_kind(client):
    assert get_results(client, PATH, field="kind") == list(NOTIFICATION_KINDS)


def test_update_keeps_the_channels_that_it_omits(client):
    client.patch(PATH, {"kind": "mention", "email": False})
    client.patch(PATH, {"kind": "mention", "phone": False})
    assert list_disabled_channels(client) == [("mention", "email"), ("mention", "phone")]


def test_update_rejects_an_unknown_kind(client):
    assert "kind" in client.patch(PATH, {"kind": "weather", "email": False}).json()["fields"]


def test_preferences_belong_to_one_member(api, client):
    client.patch(PATH, {"kind": "mention", "email": False})
    assert list_disabled_channels(api) == []


def test_preferences_belong_to_one_organization(client, other_member, other_organization):
    with organization_scope(other_organization.id):
        update_preference(other_member.user_id, "mention", email=False)
    assert list_disabled_channels(client) == []


@pytest.mark.parametrize("disabled_channel", ["inApp", "email", "phone"])
def test_disabling_a_channel_leaves_the_others(
    actor, other_member, client, mailoutbox, disabled_channel
):
    client.patch(PATH, {"kind": "mention", disabled_channel: False})
    notify_member(actor, other_member.user_id, "mention", "Mentioned you")
    email_pending_notifications(other_member.user_id)
    delivery_counts = {
        "inApp": len(get_results(client, "/notifications")),
        "email": len(mailoutbox),
        "phone": len(get_results(client, "/notifications/alerts")),
    }
    assert delivery_counts == {"inApp": 1, "email": 1, "phone": 1} | {disabled_channel: 0}


def test_unlisted_notification_is_not_counted(actor, other_member, client):
    update_preference(other_member.user_id, "mention", in_app=False)
    notify_member(actor, other_member.user_id, "mention", "Mentioned you")
    assert client.get("/notifications/unread-count").json() == {"count": 0}


def test_reading_an_unlisted_notification_removes_its_alert(actor, other_member, client):
    update_preference(other_member.user_id, "mention", in_app=False)
    notification = notify_member(actor, other_member.user_id, "mention", "Mentioned you")
    assert client.post(f"/notifications/{notification.id}/read").status_code == 200
    assert get_results(client, "/notifications/alerts") == []


def test_kind_without_a_channel_stores_nothing(actor, other_member):
    update_preference(other_member.user_id, "mention", in_app=False, email=False, phone=False)
    assert notify_member(actor, other_member.user_id, "mention", "Mentioned you") is None


def test_alerts_omit_old_notifications(actor, other_member, client):
    notify_member(actor, other_member.user_id, "mention", "Mentioned you")
    Notification.objects.update(created_at=timezone.now() - timedelta(days=4))
    assert get_results(client, "/notifications/alerts") == []
