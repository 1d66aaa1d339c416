"""The rule-based lead score, as a pure function of facts stored on the contact."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from django.utils.translation import gettext_noop

HOT_SCORE = 70
REPLY_PERIOD = timedelta(days=14)
INACTIVITY_PERIOD = timedelta(days=60)

# Maps each rule's code to its points and its untranslated reason.
SCORE_RULES = {
    "open_deal": (25, gettext_noop("Open deal")),
    "recent_reply": (25, gettext_noop("Replied in the last 14 days")),
    "form_submission": (15, gettext_noop("Sent a form")),
    "email": (10, gettext_noop("Has an email address")),
    "phone": (10, gettext_noop("Has a phone number")),
    "inactive": (-20, gettext_noop("No activity for over 60 days")),
}


class ScoreFacts(Protocol):
    email: str
    phone: str
    has_open_deal: bool
    last_reply_at: datetime | None
    last_submission_at: datetime | None
    last_activity_at: datetime


@dataclass(frozen=True)
class Score:
    value: int
    rule_codes: list[str]
    # When the passing of time alone next changes the score.
    expires_at: datetime | None


def compute_score(facts: ScoreFacts, now: datetime) -> Score:
    reply_expires_at = facts.last_reply_at + REPLY_PERIOD if facts.last_reply_at else None
    inactive_at = facts.last_activity_at + INACTIVITY_PERIOD
    matches = {
        "open_deal": facts.has_open_deal,
        "recent_reply": reply_expires_at is not None and now <= reply_expires_at,
        "form_submission": facts.last_submission_at is not None,
        "email": bool(facts.email),
        "phone": bool(facts.phone),
        "inactive": now > inactive_at,
    }
    rule_codes = [code for code, is_match in matches.items() if is_match]
    point_total = sum(SCORE_RULES[code][0] for code in rule_codes)
    deadlines = [time for time in (reply_expires_at, inactive_at) if time and time >= now]
    return Score(max(0, min(100, point_total)), rule_codes, min(deadlines, default=None))
