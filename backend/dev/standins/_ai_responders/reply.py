"""Greets the customer by name and proposes a call."""

from typing import Any

import orjson


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    greeting = f"Hi {orjson.loads(content)['customerName']}".strip()
    return {"text": f"{greeting}, thanks for your message. What time suits you for a quick call?"}
