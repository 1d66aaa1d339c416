from collections.abc import Mapping
from datetime import datetime
from typing import Any

from onefold.core.json import dump_json
from onefold.core.models import Event

# These keys of Event.data hold the text of a message or a note.
CONTENT_KEYS = frozenset({"excerpt", "subject"})


def describe_event(event: Event) -> dict[str, Any]:
    return {
        "eventId": event.id,
        "orgId": event.organization_id,
        "resource": event.resource,
        "recordId": event.record_id,
        "contactId": event.contact_id,
        "actorId": event.actor_id,
        "source": event.source,
        "details": {key: value for key, value in event.data.items() if key not in CONTENT_KEYS},
    }


def build_body(event_type: str, occurred_at: datetime, data: Mapping[str, Any]) -> str:
    return dump_json({"type": event_type, "timestamp": occurred_at, "data": dict(data)}).decode()
