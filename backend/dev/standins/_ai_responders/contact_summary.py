"""Summarizes a contact from its latest deal and its record counts."""

from typing import Any

import orjson


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    contact = orjson.loads(content)["contact"]
    name = contact["name"] or "This contact"
    deal = next(iter(contact["deals"]), None)
    status = f"is at {deal['stage__name']} on {deal['title']}" if deal else "has no deal yet"
    history = "You have been in touch recently." if contact["messages"] else "You have not spoken."
    return {"summary": f"{name} {status}. {history}", "nextStep": f"Call {name} to agree a date"}
