"""Uses the first three sentences of the transcript as the summary, with fixed action items."""

import re
from typing import Any

import orjson


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    source = orjson.loads(content)
    sentences = re.split(r"(?<=[.!?])\s+", source["transcript"] or source["notes"])
    return {
        "summary": " ".join(sentences[:3])[:500],
        "actionItems": [f"Send a recap of {source['title']}"[:200], "Book the follow-up meeting"],
    }
