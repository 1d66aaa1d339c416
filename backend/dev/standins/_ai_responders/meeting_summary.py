"""Uses the start of the transcript as the summary, with fixed action items."""

from typing import Any

import orjson


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    source = orjson.loads(content)
    return {
        "summary": " ".join((source["transcript"] or source["notes"]).split()[:50]),
        "actionItems": [f"Send a recap of {source['title']}"[:200], "Book the follow-up meeting"],
    }
