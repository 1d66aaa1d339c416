"""Answers an AI draft with a fixed page whose heading repeats the request."""

from typing import Any

import orjson

OPENING_WORD_COUNT = 9


def build_item(title: str, text: str, icon: str = "check") -> dict[str, Any]:
    return {"title": title, "text": text, "detail": "", "icon": icon, "highlighted": False}


def build_block(block_type: str, heading: str, **values: Any) -> dict[str, Any]:
    blank = dict.fromkeys(["eyebrow", "text", "artwork", "buttonLabel", "buttonLink"], "")
    return {"type": block_type, "heading": heading, "items": [], **blank, **values}


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    source = orjson.loads(content)
    heading = " ".join(source["request"].split()[:OPENING_WORD_COUNT]).rstrip(".,")[:80]
    text = f"{source['business']} guides you from the first question to the finished result."
    features = [
        build_item("Personal advice", "One person looks after you throughout.", "people"),
        build_item("Clear prices", "You know the cost before we begin.", "shield"),
        build_item("Quick answers", "Ask at any time and hear back promptly.", "clock"),
    ]
    button = {"buttonLabel": "Get in touch", "buttonLink": "#form"}
    blocks = [
        build_block("hero", heading, text=text, artwork="shapes", **button),
        build_block("features", "What to expect", items=features),
        build_block("faq", "Questions", items=[build_item("How do I start?", "Send the form.")]),
        build_block("form", "Tell us what you need"),
    ]
    return {"title": heading, "description": text, "blocks": blocks}
