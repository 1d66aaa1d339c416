"""What a merge would do, without doing it."""

from django.apps import apps

from onefold.contacts.models import Contact
from onefold.core.serializers import Row
from onefold.duplicates.values import combine_values, list_conflicting_fields
from onefold.guests.services import list_merged_guests

# The models that the preview lists. Rows of other models move too.
COUNTED_MODELS = {
    "deals": "deals.Deal",
    "tasks": "tasks.Task",
    "notes": "contacts.Note",
    "messages": "inbox.Message",
    "calls": "inbox.Call",
    "meetings": "scheduling.Attendee",
    "invoices": "finance.Invoice",
    "proposals": "finance.Proposal",
    "contracts": "portal.Contract",
    "portalFiles": "portal.PortalFile",
    "attachments": "attachments.Attachment",
    "submissions": "forms.Submission",
    "campaigns": "campaigns.CampaignRecipient",
    "enrollments": "courses.Enrollment",
    "certificates": "courses.Certificate",
    "workflowRuns": "workflows.WorkflowRun",
    "timeline": "core.Event",
}


def count_moved_records(source: Contact) -> list[Row]:
    counts = {
        kind: apps.get_model(label).objects.filter(contact=source).count()
        for kind, label in COUNTED_MODELS.items()
    }
    return [{"kind": kind, "count": count} for kind, count in counts.items() if count]


def describe_guests(target: Contact, source: Contact) -> list[Row]:
    return [
        {"email": guest.user.email, "role": guest.role, "keeps_access": keeps_access}
        for guest, keeps_access in list_merged_guests(target, source)
    ]


def build_preview(target: Contact, source: Contact) -> Row:
    values = combine_values(target, source, ())
    return {
        "conflicting_fields": list_conflicting_fields(target, source),
        "email_subscribed": values["email_subscribed"],
        "sms_subscribed": values["sms_subscribed"],
        "moved_records": count_moved_records(source),
        "guests": describe_guests(target, source),
    }
