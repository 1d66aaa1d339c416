"""The event table. A module reacts to events in its subscribers.py, which runs in a worker."""

import logging
from collections import defaultdict
from collections.abc import Callable, Sequence
from functools import cache
from typing import Any
from uuid import UUID

import orjson
from celery import shared_task
from django.db import transaction
from django.utils.text import camel_case_to_spaces

from onefold.core.actors import Actor
from onefold.core.bulk import copy_rows
from onefold.core.jobs import enqueue_on_commit
from onefold.core.json import dump_json
from onefold.core.models import Event, TenantModel
from onefold.core.realtime import publish_change
from onefold.core.tenancy import organization_scope

Subscriber = Callable[[Event], None]

logger = logging.getLogger(__name__)
subscribers_by_type: defaultdict[str, list[Subscriber]] = defaultdict(list)

DISPATCH_BATCH_SIZE = 100


def subscribe(*event_types: str) -> Callable[[Subscriber], Subscriber]:
    """Call the function once for each event of these types, in the event's organization."""

    def register_subscriber(subscriber: Subscriber) -> Subscriber:
        for event_type in event_types:
            subscribers_by_type[event_type].append(subscriber)
        return subscriber

    return register_subscriber


@cache
def get_event_subject(model: type) -> str:
    """Return the part of an event type that names `model`, such as `booking_page`."""
    return camel_case_to_spaces(model.__name__).replace(" ", "_")


def build_event(
    actor: Actor, verb: str, record: TenantModel, contact_id: UUID | None = None, **data: Any
) -> Event:
    """Build an unsaved `<model>.<verb>` event. With `contact_id` it shows on that timeline."""
    event_type = f"{get_event_subject(type(record))}.{verb}"
    return Event(
        organization_id=record.organization_id,
        type=event_type,
        resource=record.resource_name,
        record_id=record.pk,
        actor_id=actor.user_id,
        source=actor.source,
        contact_id=contact_id,
        data=orjson.loads(dump_json(data)),
        is_pending=event_type in subscribers_by_type,
    )


def save_events(events: Sequence[Event]) -> None:
    """Store events of one resource in the current transaction, and announce them after it."""
    if not events:
        return
    copy_rows(events)
    publish_change(events[0].resource, events[0].record_id if len(events) == 1 else None)
    if any(event.is_pending for event in events):
        enqueue_on_commit(dispatch_events, str(events[0].organization_id))


def record_event(
    actor: Actor, verb: str, record: TenantModel, contact_id: UUID | None = None, **data: Any
) -> None:
    save_events([build_event(actor, verb, record, contact_id, **data)])


def notify_subscribers(event: Event) -> None:
    for subscriber in subscribers_by_type.get(event.type, ()):
        try:
            with transaction.atomic():
                subscriber(event)
        except Exception:
            logger.exception("Subscriber %s failed on event %s.", subscriber.__name__, event.id)


@shared_task
def dispatch_events(organization_id: str) -> None:
    with organization_scope(organization_id), transaction.atomic():
        pending = Event.objects.filter(is_pending=True).select_for_update(skip_locked=True)
        events = list(pending.order_by("created_at")[:DISPATCH_BATCH_SIZE])
        for event in events:
            notify_subscribers(event)
        Event.objects.filter(id__in=[event.id for event in events]).update(is_pending=False)
        if len(events) == DISPATCH_BATCH_SIZE:
            enqueue_on_commit(dispatch_events, organization_id)
