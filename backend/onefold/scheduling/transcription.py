"""The worker's side of a recording: claim it, transcribe its parts and store the outcome."""

from contextlib import suppress
from datetime import timedelta
from itertools import islice
from typing import Any

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from onefold.core.actors import Actor
from onefold.files.cleanup import release_files
from onefold.files.services import open_file, store_file
from onefold.providers.ai import TRANSCRIPTION_TIMEOUT_SECONDS, transcribe_audio
from onefold.providers.errors import ProviderError, ProviderOutcomeUnknown, ProviderUnavailable
from onefold.providers.models import ProviderKind
from onefold.providers.services import get_provider
from onefold.scheduling.audio_parts import (
    AudioTooLong,
    UnreadableAudio,
    convert_adts_to_mp4,
    split_audio,
)
from onefold.scheduling.models import Recording, TranscriptStatus
from onefold.scheduling.recordings import update_meeting_transcript

LEASE_DURATION = timedelta(seconds=TRANSCRIPTION_TIMEOUT_SECONDS, minutes=5)
RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 3


class LeaseLost(Exception):
    """The recording was deleted, or another worker claimed it."""


def save_progress(recording: Recording, **values: Any) -> None:
    """Store `values` and renew the lease, unless `values` sets transcription_due_at."""
    values = {"transcription_due_at": timezone.now() + LEASE_DURATION, **values}
    leased = Recording.objects.filter(
        id=recording.id, transcription_due_at=recording.transcription_due_at
    )
    if not leased.update(updated_at=timezone.now(), **values):
        raise LeaseLost
    recording.assign_values(values)


@transaction.atomic
def claim_recording() -> Recording | None:
    due = Recording.objects.filter(transcription_due_at__lte=timezone.now())
    due = due.select_related("organization", "file").order_by("transcription_due_at")
    recording = due.select_for_update(skip_locked=True, of=["self"]).first()
    if recording:
        save_progress(recording, attempt_count=recording.attempt_count + 1)
    return recording


def make_seekable(recording: Recording) -> None:
    """Replace the phone's ADTS stream, which survives a crash but cannot be seeked, with MP4."""
    stream_file = recording.file
    if stream_file.content_type != "audio/aac":
        return
    with open_file(stream_file) as file:
        content = convert_adts_to_mp4(file)
    actor = Actor(recording.organization, stream_file.uploader_id)
    save_progress(recording, file=store_file(actor, "recording.m4a", content, "audio/mp4"))
    release_files([stream_file.id])


def transcribe_parts(recording: Recording) -> None:
    provider = get_provider(ProviderKind.AI)
    with open_file(recording.file) as file:
        for part in islice(split_audio(file), len(recording.segments), None):
            text = transcribe_audio(provider, "recording.wav", part.wav_content)
            save_progress(
                recording,
                segments=[
                    *recording.segments,
                    {"startSeconds": int(part.start_seconds), "text": text},
                ],
                duration_seconds=max(recording.duration_seconds, round(part.end_seconds)),
                attempt_count=1,
            )


@transaction.atomic
def finish_transcription(recording: Recording, error: str = "") -> None:
    status = TranscriptStatus.FAILED if error else TranscriptStatus.READY
    save_progress(recording, transcript_status=status, error=error, transcription_due_at=None)
    update_meeting_transcript(Actor(recording.organization), recording.meeting_id)


def run_attempt(recording: Recording) -> None:
    if recording.attempt_count > MAX_ATTEMPT_COUNT:
        finish_transcription(recording, _("The transcription was interrupted."))
        return
    try:
        make_seekable(recording)
        transcribe_parts(recording)
    except (ProviderUnavailable, ProviderOutcomeUnknown) as error:
        if recording.attempt_count == MAX_ATTEMPT_COUNT:
            finish_transcription(recording, str(ProviderUnavailable()))
            return
        retry_after = timedelta(seconds=getattr(error, "retry_after_seconds", None) or 0)
        delay = min(max(RETRY_DELAY, retry_after), LEASE_DURATION)
        save_progress(recording, transcription_due_at=timezone.now() + delay)
    except ProviderError as error:
        finish_transcription(recording, str(error))
    except AudioTooLong:
        finish_transcription(recording, _("This recording is longer than 3 hours."))
    except (UnreadableAudio, FileNotFoundError):
        finish_transcription(recording, _("This file has no audio that can be read."))
    else:
        finish_transcription(recording)


def transcribe_next_recording() -> bool:
    """Transcribe one due recording of the active organization. Return False if none is due."""
    recording = claim_recording()
    if recording is None:
        return False
    with translation.override(recording.language), suppress(LeaseLost):
        run_attempt(recording)
    return True
