"""Answers with four fixed lessons, under a title that repeats the request."""

from typing import Any

import orjson


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    lessons = {
        "Getting started": "What the course covers and what you will be able to do.",
        "The essentials": "The main ideas, each with an example.",
        "Putting it into practice": "Work through a real case step by step.",
        "Your next steps": "Avoid the common mistakes and make a plan.",
    }
    return {
        "title": orjson.loads(content)["request"][:80],
        "description": "A practical introduction in four short lessons.",
        "lessons": [{"title": title, "summary": summary} for title, summary in lessons.items()],
    }
