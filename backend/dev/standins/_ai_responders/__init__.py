"""Realistic AI replies. The module named after a request's JSON schema answers that request.

Each has `build_reply(instructions: str, content: str) -> dict[str, Any]`.
"""
