"""Wraps the request in a greeting and a call to action."""

from typing import Any

import orjson


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    request = orjson.loads(content)["request"]
    paragraphs = ["Hi {{firstName|there}},", request, "Reply to this message to find out more."]
    return {"subject": request[:60], "body": "\n\n".join(paragraphs)}
