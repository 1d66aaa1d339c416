from typing import Any


def build_reply(instructions: str, content: str) -> dict[str, Any]:
    """Propose nothing, so that the server's rules read the command."""
    return {"actions": []}
