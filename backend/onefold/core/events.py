"""The event table. A module reacts to events in its subscribers.py, which runs in a worker."""

import logging
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import contextmanager
from contextvars import ContextVar
from functools import cache
from typing import Any
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils.text import camel_case_to_spaces

from onefold.core.actors import Actor
from onefold.core.bulk import copy_rows
from onefold.core.database_outages import is_transient_database_error
from onefold.core.jobs import enqueue_on_commit
from onefold.core.json import to_json_value
from onefold.core.models import Event, Organization, TenantModel
from onefold.core.realtime import publish_change
from onefold.core.tenancy import get_active_organization_id, organization_scope

Subscriber = Callable[[Event], None]

logger = logging.getLogger(__name__)
# Each subscriber is paired with the one source that it receives, or with "" for all.
subscribers_by_type: defaultdict[str, list[tuple[Subscriber, str]]] = defaultdict(list)
subscribers_by_module: dict[str, Subscriber] = {}
active_cause_ids: ContextVar[Sequence[str]] = ContextVar("active_cause_ids", default=())

ALL_EVENTS = "*"
DISPATCH_BATCH_SIZE = 100


def subscribe(*event_types: str, source: str = "") -> Callable[[Subscriber], Subscriber]:
    """Call the function once for each event of these types, in the event's organization.

    With `source`, writes from any other Actor.source queue no work for it.
    """

    def register_subscriber(subscriber: Subscriber) -> Subscriber:
        for event_type in event_types:
            subscribers_by_type[event_type].append((subscriber, source))
        return subscriber

    return register_subscriber


def subscribe_on_request(module_name: str) -> Callable[[Subscriber], Subscriber]:
    """Call the function once for each event of a type that request_events() stored."""

    def register_subscriber(subscriber: Subscriber) -> Subscriber:
        subscribers_by_module[module_name] = subscriber
        return subscriber

    return register_subscriber


@transaction.atomic(savepoint=False)
def request_events(module_name: str, list_event_types: Callable[[], Iterable[str]]) -> None:
    """Replace the event types that `module_name` receives in the active organization.

    `list_event_types` runs under the organization's row lock, so concurrent changes all count.
    It may return ALL_EVENTS. An Organization instance loaded earlier keeps the previous types.
    """
    organizations = Organization.objects.filter(id=get_active_organization_id())
    requested_events = organizations.select_for_update(no_key=True).get().requested_events
    requested_events[module_name] = sorted(set(list_event_types()))
    organizations.update(requested_events=requested_events)


def list_subscribers(organization: Organization, event_type: str, source: str) -> list[Subscriber]:
    subscribers = [
        subscriber
        for subscriber, expected_source in subscribers_by_type.get(event_type, ())
        if expected_source in ("", source)
    ]
    return subscribers + [
        subscribers_by_module[module_name]
        for module_name, event_types in organization.requested_events.items()
        if event_type in event_types or ALL_EVENTS in event_types
    ]


@contextmanager
def attribute_events_to(cause_ids: Sequence[str]) -> Iterator[None]:
    """Mark each event built in the block with `cause_ids`, the chain of workflows behind it."""
    token = active_cause_ids.set(cause_ids)
    try:
        yield
    finally:
        active_cause_ids.reset(token)


def get_cause_ids(event: Event) -> list[str]:
    return list(event.data.get("causeIds", ()))


@cache
def get_event_subject(model: type) -> str:
    """Return the part of an event type that names `model`, such as `booking_page`."""
    return camel_case_to_spaces(model.__name__).replace(" ", "_")


def build_event(
    actor: Actor, verb: str, record: TenantModel, contact_id: UUID | None = None, **data: Any
) -> Event:
    """Build an unsaved `<model>.<verb>` event. With `contact_id` it shows on that timeline."""
    event_type = f"{get_event_subject(type(record))}.{verb}"
    if cause_ids := active_cause_ids.get():
        data["causeIds"] = cause_ids
    return Event(
        organization_id=record.organization_id,
        type=event_type,
        resource=record.resource_name,
        record_id=record.pk,
        actor_id=actor.user_id,
        source=actor.source,
        contact_id=contact_id,
        data=to_json_value(data),
        is_pending=bool(list_subscribers(actor.organization, event_type, actor.source)),
    )


def save_events(events: Sequence[Event], publishes_change: bool = True) -> None:
    """Store events of one resource in the current transaction, and announce them after it.

    A job of many batches passes `publishes_change=False`, and calls publish_change() at its end.
    """
    if not events:
        return
    copy_rows(events)
    if publishes_change:
        publish_change(events[0].resource, events[0].record_id if len(events) == 1 else None)
    if any(event.is_pending for event in events):
        enqueue_on_commit(dispatch_events, str(events[0].organization_id))


def record_event(
    actor: Actor, verb: str, record: TenantModel, contact_id: UUID | None = None, **data: Any
) -> None:
    save_events([build_event(actor, verb, record, contact_id, **data)])


def record_download(actor: Actor, record: TenantModel) -> None:
    """Audit a download of personal data. No record changes, so no socket event is sent."""
    save_events([build_event(actor, "downloaded", record)], publishes_change=False)


def build_organization_event(actor: Actor, event_type: str, resource: str, **data: Any) -> Event:
    """Build an unsaved event that concerns the organization, and no single record."""
    return Event(
        type=event_type,
        resource=resource,
        record_id=actor.organization.id,
        actor_id=actor.user_id,
        source=actor.source,
        data=data,
        is_pending=bool(list_subscribers(actor.organization, event_type, actor.source)),
    )


def notify_subscribers(event: Event) -> None:
    for subscriber in list_subscribers(event.organization, event.type, event.source):
        try:
            with transaction.atomic():
                subscriber(event)
        except Exception as error:
            if is_transient_database_error(error):
                # The batch rolls back, and its events stay pending for the next sweep.
                raise
            logger.exception("Subscriber %s failed on event %s.", subscriber.__name__, event.id)


def lock_pending_events() -> list[Event]:
    """Lock the oldest batch, and the events that would otherwise wait behind a whole import."""
    pending = Event.objects.filter(is_pending=True).select_for_update(skip_locked=True)
    events = list(pending.order_by("created_at")[:DISPATCH_BATCH_SIZE])
    if len(events) == DISPATCH_BATCH_SIZE and events[-1].source == "import":
        later = pending.filter(created_at__gt=events[-1].created_at).exclude(source="import")
        events += later.order_by("created_at")[:DISPATCH_BATCH_SIZE]
    return events


@shared_task
def dispatch_events(organization_id: str) -> None:
    with organization_scope(organization_id), transaction.atomic():
        events = lock_pending_events()
        if not events:
            return
        organization = Organization.objects.get(id=organization_id)
        for event in events:
            event.organization = organization
            notify_subscribers(event)
        Event.objects.filter(id__in=[event.id for event in events]).update(is_pending=False)
        if len(events) >= DISPATCH_BATCH_SIZE:
            enqueue_on_commit(dispatch_events, organization_id)
