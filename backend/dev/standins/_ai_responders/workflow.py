"""Answers a workflow draft with a fixed follow-up whose name repeats the request."""

from typing import Any

import orjson

NAME_WORD_COUNT = 6


def build_item(item_type: str, **params: str) -> dict[str, Any]:
    pairs = [{"name": name, "value": value} for name, value in params.items()]
    return {"type": item_type, "params": pairs}


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    words = orjson.loads(content)["request"].split()
    steps = [
        build_item("send_email", subject="Thank you", body="Hi {{firstName|there}}, thank you."),
        build_item("wait", amount="2", unit="days", stopOnReply="true"),
        build_item("create_task", title="Call {{fullName}}", dueAt="+1d"),
    ]
    return {
        "name": " ".join(words[:NAME_WORD_COUNT]).rstrip(".,")[:80],
        "trigger": build_item("form.submitted"),
        "steps": [step | {"branch": ""} for step in steps],
    }
