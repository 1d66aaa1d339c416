import pytest

from onefold.core.outgoing_http import HttpResponse
from onefold.providers import ai
from onefold.providers.errors import (
    InvalidProviderResponse,
    ProviderNotConfigured,
    ProviderRefused,
    ProviderRejected,
    ProviderUnavailable,
)
from onefold.providers.http_api import describe_response_error

PROMPT = ai.Prompt("Score the lead.", "Ana replied today.")
SCHEMA = ai.build_object_schema(
    score={"type": "integer", "minimum": 0}, reasons={"type": "array", "items": {"type": "string"}}
)


def complete_score(standin):
    return ai.complete_json(standin.provider, PROMPT, "sample", SCHEMA)


def test_json_completion_follows_the_schema(ai_standin):
    assert complete_score(ai_standin) == {"score": 0, "reasons": ["Sample reasons"]}


def test_content_is_sent_apart_from_the_instructions(ai_standin):
    complete_score(ai_standin)
    assert ai_standin.received[0]["messages"] == [
        {"role": "system", "content": "Score the lead."},
        {"role": "user", "content": "Ana replied today."},
    ]


@pytest.mark.parametrize(
    ("content", "finish_reason"),
    [
        (None, "stop"),
        ("Not JSON", "stop"),
        ("[1]", "stop"),
        ({"text": "\0"}, "stop"),
        ({"score": 1}, "length"),
        ({"score": 1}, "content_filter"),
    ],
)
def test_unusable_answer_raises(ai_standin, content, finish_reason):
    ai_standin.queue_reply(content, finish_reason)
    with pytest.raises(InvalidProviderResponse):
        complete_score(ai_standin)


def test_rate_limit_carries_retry_after(ai_standin):
    ai_standin.fail_next("rate-limited")
    with pytest.raises(ProviderUnavailable) as error:
        complete_score(ai_standin)
    assert error.value.retry_after_seconds == 2


def test_exhausted_credit_is_a_refusal(ai_standin):
    response = HttpResponse(429, {}, b'{"error": {"type": "insufficient_quota"}}')
    assert isinstance(describe_response_error(ai_standin.provider, response, True), ProviderRefused)


def test_silent_server_times_out(ai_standin):
    ai_standin.stall_seconds = 60
    ai_standin.fail_next("timeout")
    with pytest.raises(ProviderUnavailable):
        ai.complete_json(
            ai_standin.provider, ai.Prompt("", "", timeout_seconds=0.2), "sample", SCHEMA
        )


def test_unknown_model_names_the_cause(ai_standin):
    ai_standin.provider.chat_model = "unknown"
    with pytest.raises(ProviderRejected, match="does not exist"):
        complete_score(ai_standin)


def test_transcription_returns_the_text(ai_standin):
    ai_standin.queue_reply("Hello there.")
    assert ai.transcribe_audio(ai_standin.provider, "part.m4a", b"audio") == "Hello there."


def test_transcription_of_undecodable_audio_is_rejected(ai_standin):
    with pytest.raises(ProviderRejected, match="could not be decoded"):
        ai.transcribe_audio(ai_standin.provider, "part.m4a", b"not audio")


def test_transcription_needs_its_model(ai_standin):
    ai_standin.provider.transcription_model = ""
    with pytest.raises(ProviderNotConfigured):
        ai.transcribe_audio(ai_standin.provider, "part.m4a", b"audio")
