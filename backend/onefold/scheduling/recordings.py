from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone, translation

from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.realtime import publish_change, publish_event
from onefold.scheduling.meetings import list_attendees, record_meeting_event
from onefold.scheduling.models import Meeting, Recording, TranscriptStatus

# A meeting takes the first of these that one of its recordings has.
STATUS_PRECEDENCE = (TranscriptStatus.PROCESSING, TranscriptStatus.FAILED, TranscriptStatus.READY)


def update_meeting_transcript(actor: Actor, meeting_id: UUID) -> None:
    """Derive the meeting's transcript from its recordings, and announce it."""
    meeting = Meeting.objects.select_for_update(no_key=True).get(id=meeting_id)
    recordings = list(Recording.objects.filter(meeting=meeting).order_by("created_at"))
    statuses = {recording.transcript_status for recording in recordings}
    status = next((each for each in STATUS_PRECEDENCE if each in statuses), TranscriptStatus.NONE)
    texts = (segment["text"] for recording in recordings for segment in recording.segments)
    values = {"transcript_status": status, "transcript": "\n\n".join(filter(None, texts))}
    changed_names = meeting.assign_values(values)
    meeting.save(update_fields=[*values, "updated_at"])
    publish_event({"type": "meeting.transcript", "meetingId": meeting.id, "status": status})
    publish_change(Meeting.resource_name, meeting.id)
    publish_change(Recording.resource_name)
    if "transcript_status" in changed_names and status == TranscriptStatus.READY:
        duration_seconds = sum(recording.duration_seconds for recording in recordings)
        attendees = list_attendees(meeting)
        record_meeting_event(
            actor, "transcribed", meeting, attendees, durationSeconds=duration_seconds
        )


@transaction.atomic(savepoint=False)
def request_transcription(actor: Actor, recording: Recording) -> None:
    recording.transcript_status = TranscriptStatus.PROCESSING
    recording.error, recording.attempt_count = "", 0
    recording.language = translation.get_language() or "en"
    recording.transcription_due_at = recording.updated_at = timezone.now()
    recording.save()
    update_meeting_transcript(actor, recording.meeting_id)


@transaction.atomic(savepoint=False)
def create_recording(actor: Actor, values: dict[str, Any]) -> Recording:
    recording = Recording(**values)
    request_transcription(actor, recording)
    record_event(actor, "created", recording)
    return recording


@transaction.atomic(savepoint=False)
def delete_recording(actor: Actor, recording: Recording) -> None:
    record_event(actor, "deleted", recording)
    recording.delete()
    update_meeting_transcript(actor, recording.meeting_id)
