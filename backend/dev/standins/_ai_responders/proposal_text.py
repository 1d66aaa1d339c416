"""Answers with three fixed sections, the first of which repeats the request."""

from typing import Any

import orjson


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    source = orjson.loads(content)
    sections = {
        "What you need": source["request"],
        "Our approach": f"{source['business']} agrees a plan with you and reports each week.",
        "Next steps": "Accept this proposal, and we will be in touch to set a start date.",
    }
    return {"sections": [{"heading": name, "text": text} for name, text in sections.items()]}
