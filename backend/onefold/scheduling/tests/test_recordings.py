import json
from array import array
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import av
import pytest

from onefold.contacts.tests.factories import ContactFactory
from onefold.files.tests.factories import StoredFileFactory
from onefold.scheduling import audio_parts, transcription
from onefold.scheduling.meetings import add_attendees
from onefold.scheduling.models import Recording
from onefold.scheduling.tasks import enqueue_due_calendar_work
from onefold.scheduling.tests.factories import MeetingFactory
from tests.support import get_results, run_as_new_process

SAMPLE_RATE = 16_000


def build_audio(seconds, silent_second=None, container_format="mp4", codec="aac"):
    """Encode a square wave, by default as AAC in MP4."""
    tone = array("h", [8000] * 20 + [-8000] * 20).tobytes() * (SAMPLE_RATE // 40)
    chunks = [bytes(len(tone)) if second == silent_second else tone for second in range(seconds)]
    frame = av.AudioFrame("s16", "mono", seconds * SAMPLE_RATE)
    frame.sample_rate = SAMPLE_RATE
    frame.planes[0].update(b"".join(chunks))
    output = BytesIO()
    with av.open(output, "w", container_format) as container:
        stream = container.add_stream(codec, SAMPLE_RATE, layout="mono")
        container.mux([*stream.encode(frame), *stream.encode()])
    return output.getvalue()


@pytest.fixture
def meeting(owner):
    return MeetingFactory()


@pytest.fixture
def short_parts(monkeypatch):
    """Make five seconds of audio two parts."""
    monkeypatch.setattr(audio_parts, "PART_SECONDS", 4)
    monkeypatch.setattr(audio_parts, "PAUSE_SEARCH_SECONDS", 2)


def post_recording(api, meeting, content=None, **values):
    file = StoredFileFactory(content=content or build_audio(1))
    response = api.post("/recordings", {"meetingId": meeting.id, "fileId": file.id, **values})
    return f"/recordings/{response.json()['id']}"


def read_transcript(api, meeting):
    row = api.get(f"/meetings/{meeting.id}").json()
    return row["transcriptStatus"], row["transcript"]


def run_worker_after(time_machine, delay):
    time_machine.shift(delay)
    with run_as_new_process():
        enqueue_due_calendar_work()


def test_recording_becomes_a_transcript(api, meeting, ai_standin):
    ai_standin.queue_reply("We will make an offer.")
    post_recording(api, meeting)
    assert read_transcript(api, meeting) == ("ready", "We will make an offer.")


def test_socket_announces_processing_and_then_ready(api, meeting, ai_standin, published_events):
    ai_standin.queue_reply("Hello")
    post_recording(api, meeting)
    events = [json.loads(message["text"]) for message in published_events]
    statuses = {event["status"] for event in events if event["type"] == "meeting.transcript"}
    assert statuses == {"processing", "ready"}


def test_ready_transcript_is_on_the_attendees_timeline(api, meeting, ai_standin):
    contact = ContactFactory()
    add_attendees(meeting, [contact])
    ai_standin.queue_reply("Hello")
    post_recording(api, meeting)
    assert get_results(api, f"/contacts/{contact.id}/timeline", field="type") == [
        "meeting.transcribed"
    ]


def test_second_recording_adds_to_the_transcript(api, meeting, ai_standin, time_machine):
    for text in ("First", "Second"):
        ai_standin.queue_reply(text)
        post_recording(api, meeting)
        time_machine.shift(60)
    assert read_transcript(api, meeting) == ("ready", "First\n\nSecond")


def test_repeated_upload_adds_one_recording(api, meeting):
    recording_id = uuid4()
    for _attempt in range(2):
        post_recording(api, meeting, id=recording_id)
    assert len(get_results(api, "/recordings")) == 1


def test_phone_stream_that_a_crash_cut_short_is_stored_as_mp4(api, meeting, ai_standin):
    stream = build_audio(3, container_format="adts")[:-100]
    file = StoredFileFactory(content=stream, name="recording.aac", content_type="audio/aac")
    ai_standin.queue_reply("Hello")
    api.post("/recordings", {"meetingId": meeting.id, "fileId": file.id})
    recording = Recording.objects.get()
    assert (recording.file.content_type, recording.duration_seconds) == ("audio/mp4", 3)


def test_long_audio_is_cut_at_a_pause(short_parts):
    first, second = audio_parts.split_audio(BytesIO(build_audio(5, silent_second=2)))
    assert 2 < first.end_seconds == second.start_seconds < 3


@pytest.mark.parametrize(("container_format", "codec"), [("webm", "libopus"), ("wav", "pcm_s16le")])
def test_other_formats_are_read(container_format, codec):
    (part,) = audio_parts.split_audio(BytesIO(build_audio(2, None, container_format, codec)))
    assert round(part.end_seconds) == 2


def test_retry_resumes_after_the_last_transcribed_part(
    api, meeting, ai_standin, short_parts, monkeypatch
):
    replies = iter(["One", transcription.ProviderError("Failed"), "Two"])

    def transcribe_audio(*_arguments):
        if isinstance(reply := next(replies), Exception):
            raise reply
        return reply

    monkeypatch.setattr(transcription, "transcribe_audio", transcribe_audio)
    url = post_recording(api, meeting, build_audio(5, silent_second=2))
    api.post(f"{url}/retry")
    assert read_transcript(api, meeting) == ("ready", "One\n\nTwo")


def test_missing_provider_fails_with_the_reason(api, meeting):
    url = post_recording(api, meeting)
    assert api.get(url).json()["error"] == "Add an AI provider in Settings."
    assert read_transcript(api, meeting) == ("failed", "")


def test_refused_key_fails_with_the_reason(api, meeting, ai_standin):
    ai_standin.fail_next("refused")
    url = post_recording(api, meeting)
    assert api.get(url).json()["error"] == "Provider refused: check key in Settings"


def test_file_without_audio_fails_with_the_reason(api, meeting, ai_standin):
    url = post_recording(api, meeting, b"not audio")
    assert "no audio" in api.get(url).json()["error"]


def test_audio_past_the_limit_fails_before_any_request(api, meeting, ai_standin, monkeypatch):
    monkeypatch.setattr(audio_parts, "MAX_DURATION_SECONDS", 1)
    monkeypatch.setattr(audio_parts, "DURATION_TOLERANCE_SECONDS", 0)
    url = post_recording(api, meeting, build_audio(2))
    assert "longer than 3 hours" in api.get(url).json()["error"]
    assert not ai_standin.received


def test_busy_provider_is_tried_again(api, meeting, ai_standin, time_machine):
    ai_standin.fail_next("rate-limited")
    ai_standin.queue_reply("Hello")
    post_recording(api, meeting)
    assert read_transcript(api, meeting) == ("processing", "")
    run_worker_after(time_machine, timedelta(minutes=1))
    assert read_transcript(api, meeting) == ("ready", "Hello")


def test_third_busy_answer_fails_the_transcript(api, meeting, ai_standin, time_machine):
    ai_standin.fail_next("rate-limited", 3)
    post_recording(api, meeting)
    for _attempt in range(2):
        run_worker_after(time_machine, timedelta(minutes=1))
    assert read_transcript(api, meeting) == ("failed", "")


def test_deleting_the_recording_removes_its_transcript(api, meeting, ai_standin):
    ai_standin.queue_reply("Hello")
    api.delete(post_recording(api, meeting))
    assert read_transcript(api, meeting) == ("none", "")
