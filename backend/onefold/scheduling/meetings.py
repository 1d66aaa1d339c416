from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db import transaction
from django.db.models import CharField, OuterRef, Q, QuerySet, Subquery, Value
from django.db.models.functions import Coalesce, Concat, NullIf
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.contacts.models import Contact
from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.events import build_event, record_event, save_events
from onefold.core.tenancy import reuse_queryset
from onefold.core.text import to_camel_case
from onefold.notifications.assignments import notify_assignee
from onefold.scheduling.invitations import Notice, notify_attendees
from onefold.scheduling.models import Attendee, Booking, Meeting, Recording, VideoServer
from onefold.scheduling.reminders import get_reminder_time

DEFAULT_DURATION = timedelta(minutes=30)
TIME_FIELDS = {"start_at", "end_at"}
# A change to one of these sends attendees a new version of the invitation.
INVITATION_FIELDS = TIME_FIELDS | {"title", "location", "video_url", "status"}


@reuse_queryset
def list_meeting_rows() -> QuerySet[Meeting]:
    """List meetings with the computed columns that MeetingSerializer reads."""
    attendees = Attendee.objects.filter(meeting=OuterRef("id"), contact__deleted_at=None)
    attendees = attendees.order_by("id")
    room_urls = VideoServer.objects.values(
        room_url=Concat("url", Value("/"), OuterRef("room_name"), output_field=CharField())
    )
    recordings = Recording.objects.filter(meeting=OuterRef("id")).order_by("created_at")
    return Meeting.objects.annotate(
        recording_file_id=Subquery(recordings.values("file_id")[:1]),
        attendee_contacts=ArraySubquery(attendees.values("contact_id")),
        attendee_names=ArraySubquery(attendees.values("contact__display_name")),
        is_booked_online=Q(booking__isnull=False),
        join_url=Coalesce(NullIf("video_url", Value("")), Subquery(room_urls)),
    )


def list_attendees(meeting: Meeting) -> list[Contact]:
    attendees = Attendee.objects.filter(meeting=meeting, contact__deleted_at=None)
    return [attendee.contact for attendee in attendees.select_related("contact").order_by("id")]


def add_attendees(meeting: Meeting, contacts: Sequence[Contact]) -> None:
    Attendee.objects.bulk_create(Attendee(meeting=meeting, contact=each) for each in contacts)
    for contact_id in sorted(contact.id for contact in contacts):
        record_activity(contact_id)


def record_meeting_event(
    actor: Actor, verb: str, meeting: Meeting, contacts: Sequence[Contact], **data: Any
) -> None:
    """Record one event on each timeline of `contacts`, or one event if there are none."""
    data = {"title": meeting.title, "startAt": meeting.start_at, **data}
    contact_ids: list[UUID | None] = [contact.id for contact in contacts]
    save_events([build_event(actor, verb, meeting, each, **data) for each in contact_ids or [None]])


def check_duration(meeting: Meeting) -> None:
    if meeting.end_at <= meeting.start_at:
        raise ValidationError({"endAt": _("Pick an end that is after the start.")})


def insert_meeting(actor: Actor, values: dict[str, Any], contacts: Sequence[Contact]) -> Meeting:
    meeting = Meeting(**{"end_at": values["start_at"] + DEFAULT_DURATION, **values})
    if not {"host", "host_id"} & values.keys():
        meeting.host_id = actor.user_id
    check_duration(meeting)
    meeting.save()
    add_attendees(meeting, contacts)
    return meeting


def notify_new_host(actor: Actor, meeting: Meeting, contacts: Sequence[Contact]) -> None:
    contact_id = contacts[0].id if contacts else None
    notify_assignee(actor, meeting.host_id, meeting, meeting.title, contact_id)


@transaction.atomic(savepoint=False)
def create_meeting(actor: Actor, values: dict[str, Any]) -> Meeting:
    """Create a meeting and invite values["attendee_contacts"], a list of contacts."""
    values = dict(values)
    contacts = list(dict.fromkeys(values.pop("attendee_contacts", [])))
    meeting = insert_meeting(actor, values, contacts)
    record_meeting_event(actor, "created", meeting, contacts)
    if not meeting.is_cancelled:
        notify_attendees(actor, meeting, contacts, Notice.INVITATION)
        notify_new_host(actor, meeting, contacts)
    return meeting


def release_booking(meeting: Meeting) -> None:
    """Drop the reserved slot of a meeting that moved or was cancelled, and move its reminder."""
    reminder_due_at = None if meeting.is_cancelled else get_reminder_time(meeting.start_at)
    Booking.objects.filter(meeting=meeting).update(
        reserved_period=None, reminder_due_at=reminder_due_at
    )


def get_change_verb(meeting: Meeting, changed_names: set[str]) -> str | None:
    """Name the change that belongs on the attendees' timelines, if there is one."""
    if meeting.is_cancelled:
        return "cancelled" if "status" in changed_names else None
    return "rescheduled" if changed_names & {"start_at", "status"} else None


@transaction.atomic(savepoint=False)
def update_meeting(actor: Actor, meeting: Meeting, values: dict[str, Any]) -> None:
    """Apply `values` to `meeting`, which the caller loaded with select_for_update()."""
    values = dict(values)
    was_cancelled, previous_end_at = meeting.is_cancelled, meeting.end_at
    previous = list_attendees(meeting)
    current = list(dict.fromkeys(values.pop("attendee_contacts", previous)))
    added = [contact for contact in current if contact not in previous]
    kept = [contact for contact in current if contact in previous]
    removed = [contact for contact in previous if contact not in current]
    changed_names = set(meeting.assign_values(values))
    if added or removed:
        changed_names.add("attendee_contact_ids")
    if not changed_names:
        return
    check_duration(meeting)
    meeting.sequence += 1
    meeting.updated_at = timezone.now()
    meeting.save()
    if changed_names & (TIME_FIELDS | {"status", "host", "host_id"}):
        release_booking(meeting)
    add_attendees(meeting, added)

    if not was_cancelled:
        uninvited = previous if meeting.is_cancelled else removed
        notify_attendees(actor, meeting, uninvited, Notice.CANCELLATION, previous_end_at)
    if not meeting.is_cancelled:
        if changed_names & {"host", "host_id"}:
            notify_new_host(actor, meeting, current)
        is_invited = "sends_invitations" in changed_names or was_cancelled
        notify_attendees(actor, meeting, current if is_invited else added, Notice.INVITATION)
        if not is_invited and changed_names & INVITATION_FIELDS:
            notify_attendees(actor, meeting, kept, Notice.UPDATE)
    Attendee.objects.filter(meeting=meeting, contact__in=removed).delete()
    Booking.objects.filter(meeting=meeting, contact__in=removed).delete()

    record_event(actor, "updated", meeting, fields=sorted(map(to_camel_case, changed_names)))
    if verb := get_change_verb(meeting, changed_names):
        record_meeting_event(actor, verb, meeting, current)
    elif added:
        record_meeting_event(actor, "attendee_added", meeting, added)


@transaction.atomic(savepoint=False)
def delete_meeting(actor: Actor, meeting: Meeting) -> None:
    if not meeting.is_cancelled:
        meeting.sequence += 1
        notify_attendees(actor, meeting, list_attendees(meeting), Notice.CANCELLATION)
    record_event(actor, "deleted", meeting)
    meeting.delete()
