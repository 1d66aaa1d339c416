"""Repeats the rule-based score, with reasons taken from the contact's records."""

from typing import Any

import orjson


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    source = orjson.loads(content)
    contact = source["contact"]
    has_replied = any(message["from"] == "customer" for message in contact["messages"])
    matches = {
        "Has a deal in progress": any(deal["status"] == "open" for deal in contact["deals"]),
        "Answers your messages": has_replied,
        "Got in touch through a form": contact["lastFormAt"],
        "Easy to reach": contact["hasEmail"] and contact["hasPhone"],
    }
    reasons = [reason for reason, is_match in matches.items() if is_match]
    return {"score": source["ruleScore"], "reasons": reasons or ["No sign of interest yet"]}
