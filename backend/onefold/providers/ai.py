"""OpenAI-compatible chat completion and transcription, within the daily call limit."""

from dataclasses import dataclass
from typing import Any

import orjson
from django.utils.translation import gettext as _
from rest_framework.exceptions import ParseError
from urllib3 import encode_multipart_formdata

from onefold.core.json import check_storable, dump_json
from onefold.providers.ai_usage import reserve_call
from onefold.providers.errors import InvalidProviderResponse, ProviderNotConfigured
from onefold.providers.http_api import call_api, get_text
from onefold.providers.models import Provider

COMPLETION_TIMEOUT_SECONDS = 60
TRANSCRIPTION_TIMEOUT_SECONDS = 600
MAX_AUDIO_BYTES = 25_000_000


@dataclass(frozen=True)
class Prompt:
    """`instructions` is the system message. Text from users and records goes in `content`."""

    instructions: str
    content: str
    # Reasoning models count their reasoning against this limit.
    max_tokens: int = 4000
    timeout_seconds: float = COMPLETION_TIMEOUT_SECONDS
    # A call that no user waits for has a lower daily limit.
    is_background: bool = False


def post_request(
    provider: Provider, path: str, body: bytes, content_type: str, timeout_seconds: float
) -> dict[str, Any]:
    headers = {"Authorization": f"Bearer {provider.secret}", "Content-Type": content_type}
    return call_api(provider, "POST", path, headers, body, timeout_seconds=timeout_seconds)


def request_completion(provider: Provider, prompt: Prompt, **options: Any) -> dict[str, Any]:
    body = {
        "model": provider.chat_model,
        "messages": [
            {"role": "system", "content": prompt.instructions},
            {"role": "user", "content": prompt.content},
        ],
        "max_completion_tokens": prompt.max_tokens,
        **options,
    }
    return post_request(
        provider, "/chat/completions", dump_json(body), "application/json", prompt.timeout_seconds
    )


def read_content(completion: dict[str, Any]) -> str:
    """Return the answer. Status 200 can also carry a refusal, a cut-off answer or no content."""
    match completion:
        case {"choices": [{"finish_reason": "length" | "content_filter"}, *_]}:
            raise InvalidProviderResponse
        case {"choices": [{"message": {"content": str(content)} as message}, *_]} if (
            content.strip() and not message.get("refusal")
        ):
            return get_text(message, "content").strip()
    raise InvalidProviderResponse


def complete_json(
    provider: Provider, prompt: Prompt, schema_name: str, schema: dict[str, Any]
) -> dict[str, Any]:
    """Return the model's JSON object. Some servers ignore `schema`, so validate the result."""
    reserve_call(provider.organization, prompt.is_background)
    json_schema = {"name": schema_name, "schema": schema, "strict": True}
    completion = request_completion(
        provider, prompt, response_format={"type": "json_schema", "json_schema": json_schema}
    )
    try:
        result = orjson.loads(read_content(completion))
        check_storable(result)
    except (orjson.JSONDecodeError, ParseError) as error:
        raise InvalidProviderResponse from error
    if not isinstance(result, dict):
        raise InvalidProviderResponse
    return result


def build_object_schema(**properties: dict[str, Any]) -> dict[str, Any]:
    """Build an object schema for strict mode: every property required, and no others."""
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


def transcribe_audio(provider: Provider, file_name: str, audio: bytes) -> str:
    """Transcribe up to MAX_AUDIO_BYTES. The extension of `file_name` names the format."""
    if not provider.transcription_model:
        message = _("Add a transcription model to the AI provider in Settings.")
        raise ProviderNotConfigured(message)
    reserve_call(provider.organization)
    body, content_type = encode_multipart_formdata(
        {
            "model": provider.transcription_model,
            "response_format": "json",
            "file": (file_name, audio),
        }
    )
    result = post_request(
        provider, "/audio/transcriptions", body, content_type, TRANSCRIPTION_TIMEOUT_SECONDS
    )
    return get_text(result, "text").strip()


def check_connection(provider: Provider) -> None:
    prompt = Prompt("Answer with one word.", "Say OK.", max_tokens=200, timeout_seconds=25)
    if "choices" not in request_completion(provider, prompt):
        raise InvalidProviderResponse
