"""The records that an action's parameter can name, as each actor may see them."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar

from django.db.models import Model, QuerySet

from onefold.accounts.fields import StaffUserField
from onefold.contacts.models import Contact
from onefold.contacts.search import search_contacts
from onefold.core.actors import ADMIN_ROLES, Actor, Role
from onefold.core.events import record_event
from onefold.core.models import RestorableRecord
from onefold.core.text import fold_text
from onefold.courses.models import Course
from onefold.deals.models import Deal, Stage
from onefold.finance.formatting import format_money
from onefold.finance.models import Invoice
from onefold.tasks.models import Task
from onefold.webhooks.models import Webhook

RecordT = TypeVar("RecordT", bound=Model)


@dataclass(frozen=True)
class RecordSource:
    list_records: Callable[[], QuerySet[Any]]
    label_attribute: str
    get_detail: Callable[[Any], str]
    ordering: tuple[str, ...]
    related_names: tuple[str, ...] = ()


def describe_amount(record: Deal | Invoice) -> str:
    amount = record.value if isinstance(record, Deal) else record.total
    name = record.contact.display_name if record.contact else ""
    parts = [name, format_money(amount, record.currency)]
    return " · ".join(filter(None, parts))


RECORD_SOURCES = {
    "contact": RecordSource(
        lambda: Contact.objects.all(),
        "display_name",
        lambda contact: contact.company or contact.email or contact.phone,
        ("sort_name",),
    ),
    "deal": RecordSource(
        lambda: Deal.objects.all(), "title", describe_amount, ("-updated_at",), ("contact",)
    ),
    "task": RecordSource(
        lambda: Task.objects.all(),
        "title",
        lambda task: task.contact.display_name if task.contact else "",
        ("done", "due_sort_key"),
        ("contact",),
    ),
    "invoice": RecordSource(
        lambda: Invoice.objects.all(), "number", describe_amount, ("-created_at",), ("contact",)
    ),
    "stage": RecordSource(
        lambda: Stage.objects.all(),
        "name",
        lambda stage: stage.pipeline.name,
        ("pipeline__created_at", "order"),
        ("pipeline",),
    ),
    "member": RecordSource(
        lambda: StaffUserField().get_queryset(),
        "display_name",
        lambda user: user.email,
        ("display_name",),
    ),
    "course": RecordSource(lambda: Course.objects.all(), "title", lambda _course: "", ("title",)),
    "webhook": RecordSource(lambda: Webhook.objects.all(), "name", lambda _webhook: "", ("name",)),
}


def list_visible_records(actor: Actor, kind: str) -> QuerySet[Any]:
    source = RECORD_SOURCES[kind]
    records = source.list_records().order_by(*source.ordering)
    if source.related_names:
        records = records.select_related(*source.related_names)
    if kind == "webhook" and actor.role not in {*ADMIN_ROLES, None}:
        return records.none()
    if actor.role != Role.EDUCATOR:
        return records
    if kind == "task":
        return records.filter(assignee_id=actor.user_id)
    return records.none() if kind in {"deal", "invoice", "stage"} else records


def search_records(actor: Actor, kind: str, query: str) -> QuerySet[Any]:
    """List the records whose label contains each word of `query`, ignoring case and accents."""
    records = list_visible_records(actor, kind)
    if kind == "contact":
        return search_contacts(records, query)
    lookup = f"{RECORD_SOURCES[kind].label_attribute}__folded__contains"
    for word in fold_text(query).split():
        records = records.filter(**{lookup: word})
    return records


def describe_record(kind: str, record: Model) -> dict[str, str]:
    source = RECORD_SOURCES[kind]
    return {
        "id": str(record.pk),
        "label": getattr(record, source.label_attribute),
        "detail": source.get_detail(record),
        "currency": record.currency if isinstance(record, Deal | Invoice) else "",
    }


def lock_record(record: RecordT) -> RecordT:
    manager = type(record)._default_manager
    return manager.select_for_update(no_key=True).get(pk=record.pk)


def delete_record(actor: Actor, record: RestorableRecord) -> RestorableRecord:
    record = lock_record(record)
    record.set_deleted(True)
    record_event(actor, "deleted", record)
    return record
