"""An OpenAI-compatible server: chat completions and transcriptions."""

import json
from collections import defaultdict, deque
from importlib import import_module
from importlib.util import find_spec
from io import BytesIO
from typing import Any
from uuid import UUID, uuid4

from flask import request

from dev.ports import AI_PORT
from dev.standins._base import ANY_ACCOUNT, Failure, HttpStandin, Row
from dev.standins._schema_examples import build_example, is_strict

AUDIO_EXTENSIONS = {"flac", "m4a", "mp3", "mp4", "mpeg", "mpga", "ogg", "wav", "webm"}
MAX_AUDIO_BYTES = 25 * 1024 * 1024
TEXT_REPLY = "Thanks for getting in touch. I'll look into this and get back to you today."


def build_error(status: int, message: str, code: str) -> tuple[Row, int]:
    return {"error": {"message": message, "type": "invalid_request_error", "code": code}}, status


def build_default_reply(body: Row) -> str | Row:
    json_schema = body.get("response_format", {}).get("json_schema")
    if json_schema is None:
        return TEXT_REPLY
    module_name = f"dev.standins._ai_responders.{json_schema['name']}"
    if json_schema["name"].isidentifier() and find_spec(module_name):
        texts = [message["content"] for message in body["messages"]]
        reply: Row = import_module(module_name).build_reply(texts[0], texts[-1])
        return reply
    return dict(build_example(json_schema["schema"], json_schema["schema"]))


class AiStandin(HttpStandin):
    api_prefix = "/v1/"

    def __init__(self, port: int = 0) -> None:
        super().__init__(port)
        self.queued_replies: defaultdict[str, deque[Row]] = defaultdict(deque)
        self.app.post("/v1/chat/completions")(self.complete_chat)
        self.app.post("/v1/audio/transcriptions")(self.transcribe_audio)
        self.app.post("/_control/replies")(self.receive_reply)

    def build_provider_values(self, provider_id: UUID) -> Row:
        return {
            "kind": "ai",
            "base_url": f"{self.url}/v1",
            "secret": f"sk-{provider_id.hex}",
            "chat_model": "standin-chat",
            "transcription_model": "pocketsphinx",
        }

    def reset(self) -> None:
        super().reset()
        self.queued_replies.clear()

    def queue_reply(
        self, content: str | Row | None, finish_reason: str = "stop", account: str = ANY_ACCOUNT
    ) -> None:
        """Set the next completion or transcript. None is the model's refusal."""
        self.queued_replies[account].append({"content": content, "finish_reason": finish_reason})

    def receive_reply(self) -> Row:
        self.queue_reply(**request.get_json())
        return {}

    def take_reply(self) -> Row | None:
        queue = self.queued_replies[self.get_credentials()[0]] or self.queued_replies[ANY_ACCOUNT]
        return queue.popleft() if queue else None

    def build_failure_response(self, failure: Failure) -> Any:
        if failure == Failure.REFUSED:
            return build_error(401, "Incorrect API key provided.", "invalid_api_key")
        return *build_error(429, "Rate limit reached.", "rate_limit_exceeded"), {"Retry-After": "2"}

    def complete_chat(self) -> Any:
        body = request.get_json()
        self.record_request(type="chat", **body)
        if body["model"] == "unknown":
            return build_error(404, "The model `unknown` does not exist.", "model_not_found")
        if not is_strict(body.get("response_format")):
            message = "Strict schemas require every property and additionalProperties: false."
            return build_error(400, message, "invalid_json_schema")
        reply = self.take_reply() or {"content": build_default_reply(body), "finish_reason": "stop"}
        content = reply["content"]
        answer = {
            "role": "assistant",
            "content": json.dumps(content) if isinstance(content, dict) else content,
            "refusal": "I can't help with that." if content is None else None,
        }
        return {
            "id": f"chatcmpl-{uuid4().hex}",
            "object": "chat.completion",
            "model": body["model"],
            "choices": [{"index": 0, "message": answer, "finish_reason": reply["finish_reason"]}],
        }

    def transcribe_audio(self) -> Any:
        upload = request.files["file"]
        name, audio = upload.filename or "", upload.read()
        self.record_request(type="transcription", fileName=name, sizeBytes=len(audio))
        if len(audio) > MAX_AUDIO_BYTES:
            return build_error(413, "Maximum content size limit exceeded.", "file_too_large")
        if name.rpartition(".")[2] not in AUDIO_EXTENSIONS:
            return build_error(400, "Invalid file format.", "unsupported_value")
        if reply := self.take_reply():
            return {"text": reply["content"]}
        from dev.standins._speech import recognize_speech

        try:
            return {"text": recognize_speech(BytesIO(audio))}
        except ValueError:
            return build_error(400, "The audio file could not be decoded.", "invalid_value")


def start_standin() -> None:
    AiStandin(AI_PORT).start()
