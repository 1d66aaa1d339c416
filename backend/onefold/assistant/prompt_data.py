"""The record data that prompts contain. Settings states it to users, so change both together."""

from django.db.models import QuerySet
from django.db.models.functions import Left

from onefold.contacts.models import Contact, Note
from onefold.core.serializers import Row
from onefold.deals.models import Deal
from onefold.inbox.models import Direction, Message, MessageStatus, ThreadKind
from onefold.tasks.models import Task

MAX_MESSAGE_COUNT = 20
MAX_RECORD_COUNT = 10
MAX_TEXT_LENGTH = 2000


def describe_messages(messages: QuerySet[Message]) -> list[Row]:
    """Describe the latest `messages` that the customer has sent or been sent, oldest first."""
    exchanged = messages.filter(thread__kind=ThreadKind.EXTERNAL, is_note=False)
    latest = exchanged.exclude(status=MessageStatus.FAILED).order_by("-sent_at", "-id")
    rows = latest.values_list("direction", "sent_at", "subject", Left("body", MAX_TEXT_LENGTH))
    return [
        {
            "from": "customer" if direction == Direction.IN else "business",
            "sentAt": sent_at,
            "subject": subject[:MAX_TEXT_LENGTH],
            "text": text,
        }
        for direction, sent_at, subject, text in reversed(rows[:MAX_MESSAGE_COUNT])
    ]


def describe_contact(contact: Contact) -> Row:
    """Describe `contact` for an answer that only the team reads. It includes team-only notes."""
    deals = Deal.objects.filter(contact=contact).order_by("-updated_at")
    deal_rows = deals.values("title", "value", "currency", "status", "stage__name", "close_date")
    notes = Note.objects.filter(contact=contact).order_by("-created_at")
    note_rows = notes.values("created_at", text=Left("body", MAX_TEXT_LENGTH))
    tasks = Task.objects.filter(contact=contact, done=False).order_by("due_sort_key")
    return {
        "name": f"{contact.first_name} {contact.last_name}".strip(),
        "company": contact.company,
        "jobTitle": contact.job_title,
        "tags": contact.tags,
        "source": contact.source,
        "hasEmail": bool(contact.email),
        "hasPhone": bool(contact.phone),
        "lastActivityAt": contact.last_activity_at,
        "lastFormAt": contact.last_submission_at,
        "deals": list(deal_rows[:MAX_RECORD_COUNT]),
        "notes": list(note_rows[:MAX_RECORD_COUNT]),
        "openTasks": list(tasks.values("title", "due_at")[:MAX_RECORD_COUNT]),
        "messages": describe_messages(Message.objects.filter(thread__contact=contact)),
    }
