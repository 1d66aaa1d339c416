from typing import Literal, get_args

NotificationKind = Literal[
    "assignment",
    "mention",
    "lead",
    "form_submitted",
    "booking",
    "signature",
    "payment",
    "portal",
    "workflow",
    "message_failed",
    "campaign_stopped",
    "api_key",
]

NOTIFICATION_KINDS: tuple[NotificationKind, ...] = get_args(NotificationKind)
