from datetime import timedelta

import pytest
from django.utils import timezone

from onefold.contacts.visitors import upsert_visitor_contact
from onefold.core.actors import Actor, Role
from onefold.notifications.models import Notification
from onefold.scheduling.meetings import create_meeting, update_meeting
from tests.support import create_member


def list_notifications():
    return list(Notification.objects.values_list("recipient_id", "kind"))


def upsert_visitor(organization, source, **values):
    actor = Actor(organization, source=source)
    return upsert_visitor_contact(actor, {"email": "ana@example.com", **values})


def schedule_meeting(actor, **values):
    start_at = timezone.now() + timedelta(days=1)
    return create_meeting(actor, {"title": "Viewing", "start_at": start_at, **values})


@pytest.mark.parametrize("source", ["email", "sms", "webhook"])
def test_new_lead_notifies_the_owner_once(organization, owner, source):
    for _ in range(2):
        upsert_visitor(organization, source)
    assert list_notifications() == [(owner.user_id, "lead")]


@pytest.mark.parametrize("source", ["form", "booking", "import"])
def test_contact_from_another_source_adds_no_notification(organization, owner, source):
    upsert_visitor(organization, source, owner_id=owner.user_id)
    assert list_notifications() == []


def test_meeting_created_for_another_member_notifies_them(actor):
    other_member = create_member(Role.MEMBER)
    schedule_meeting(actor, host=other_member.user)
    assert list_notifications() == [(other_member.user_id, "assignment")]


def test_new_host_is_notified(actor):
    other_member = create_member(Role.MEMBER)
    update_meeting(actor, schedule_meeting(actor), {"host": other_member.user})
    assert list_notifications() == [(other_member.user_id, "assignment")]
