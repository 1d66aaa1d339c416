"""What global search reads: for each result type, the matches that the actor may see.

The SQL is compiled once and cached, so a source must not read a row or the clock to build it.
"""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import Any, NamedTuple

from django.db.models import Case, F, Q, QuerySet, TextField, Value, When
from django.db.models.functions import Coalesce, NullIf

from onefold.attachments.models import Attachment
from onefold.contacts.models import Contact, Note
from onefold.core.actors import STAFF_ROLES, TEAM_ROLES, Actor, Role
from onefold.deals.models import Deal
from onefold.finance.models import Invoice, InvoiceStatus
from onefold.inbox.models import Message
from onefold.inbox.threads import list_visible_threads
from onefold.portal.models import PortalFile
from onefold.scheduling.models import Meeting
from onefold.scheduling.visibility import filter_visible
from onefold.search.terms import QueryShape
from onefold.tasks.models import Task

BLANK = Value("")
CONTACT_NAME = F("contact__display_name")
UNDELETED_CONTACT_NAME = Case(When(contact__deleted_at=None, then=CONTACT_NAME))


@dataclass(frozen=True)
class Matches:
    """Ordered rows, and the column or expression behind each field of a result."""

    rows: QuerySet[Any]
    title: Any
    subtitle: Any = BLANK
    # The text that the snippet is cut from.
    text: Any = BLANK
    time: str = "created_at"
    # The record that opens the result, where that is not the row itself.
    resource: str = ""
    record_id: str = "id"


def match_contacts(actor: Actor, shape: QueryShape) -> Iterator[Matches]:
    contacts = Contact.objects.order_by("sort_name", "id")
    # Names that start with the query come first.
    for condition in (shape.match_name_start(), shape.match_contact()):
        yield Matches(contacts.filter(condition), "display_name", "company", "email")


def match_deals(actor: Actor, shape: QueryShape) -> Iterator[Matches]:
    rows = Deal.objects.filter(shape.match_text("title")).order_by("-updated_at")
    yield Matches(rows, "title", UNDELETED_CONTACT_NAME, time="updated_at")


def match_tasks(actor: Actor, shape: QueryShape) -> Iterator[Matches]:
    rows = Task.objects.filter(shape.match_text("title")).order_by("-updated_at")
    if actor.role == Role.EDUCATOR:
        rows = rows.filter(assignee_id=actor.user_id)
    yield Matches(rows, "title", UNDELETED_CONTACT_NAME, time="updated_at")


def match_messages(actor: Actor, shape: QueryShape) -> Iterator[Matches]:
    rows = Message.objects.filter(
        shape.match_folded_text("search_text"), thread__in=list_visible_threads(actor)
    )
    title = Coalesce(
        "thread__contact__display_name",
        NullIf("thread__address_name", BLANK),
        NullIf("thread__address", BLANK),
        NullIf("thread__subject", BLANK),
        "author__display_name",
        output_field=TextField(),
    )
    yield Matches(
        rows.order_by("-sent_at"), title, "subject", "body", "sent_at", "threads", "thread_id"
    )


def match_notes(actor: Actor, shape: QueryShape) -> Iterator[Matches]:
    rows = Note.objects.filter(shape.match_text("body"), contact__deleted_at=None)
    yield Matches(rows.order_by("-created_at"), CONTACT_NAME, text="body")


def match_invoices(actor: Actor, shape: QueryShape) -> Iterator[Matches]:
    invoices = Invoice.objects.order_by("-created_at")
    client_name = Coalesce(NullIf("client_name", BLANK), UNDELETED_CONTACT_NAME)
    yield Matches(invoices.filter(shape.match_folded_text("search_text")), "number", client_name)
    # A draft has no copy of its client's name yet.
    clients = Contact.objects.filter(shape.match_contact())
    drafts = invoices.filter(status=InvoiceStatus.DRAFT, contact__in=clients)
    yield Matches(drafts, "number", CONTACT_NAME)


def match_files(actor: Actor, shape: QueryShape) -> Iterator[Matches]:
    is_match = shape.match_text("name") & Q(contact__deleted_at=None)
    attachments = Attachment.objects.filter(is_match, deal__deleted_at=None)
    parent_name = Coalesce(CONTACT_NAME, "deal__title", output_field=TextField())
    yield Matches(attachments.order_by("-created_at"), "name", parent_name)
    yield Matches(PortalFile.objects.filter(is_match).order_by("-created_at"), "name", CONTACT_NAME)


def match_transcripts(actor: Actor, shape: QueryShape) -> Iterator[Matches]:
    meetings = Meeting.objects.filter(shape.match_text("transcript"))
    rows = filter_visible(actor, meetings, "host").order_by("-start_at")
    yield Matches(rows, "title", text="transcript", time="start_at")


class Source(NamedTuple):
    roles: frozenset[Role]
    match: Callable[[Actor, QueryShape], Iterator[Matches]]


SOURCES = {
    "contacts": Source(TEAM_ROLES, match_contacts),
    "deals": Source(TEAM_ROLES, match_deals),
    "tasks": Source(STAFF_ROLES, match_tasks),
    "messages": Source(STAFF_ROLES, match_messages),
    "notes": Source(TEAM_ROLES, match_notes),
    "invoices": Source(TEAM_ROLES, match_invoices),
    "files": Source(TEAM_ROLES, match_files),
    "transcripts": Source(STAFF_ROLES, match_transcripts),
}
