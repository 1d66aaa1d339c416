from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.events import build_event, save_events
from onefold.core.models import Organization


def record_score_change(
    contact: Contact, previous_score: int, organization: Organization | None = None
) -> None:
    """Record `contact.score_changed` if it has a subscriber. `organization` saves a query."""
    if contact.score == previous_score:
        return
    actor = Actor(organization or contact.organization, source="system")
    event = build_event(
        actor, "score_changed", contact, previousScore=previous_score, score=contact.score
    )
    if event.is_pending:
        save_events([event])
