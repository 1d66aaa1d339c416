from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django.utils.text import format_lazy
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from onefold.accounts.models import Member
from onefold.contacts.models import Contact
from onefold.contacts.services import record_activity
from onefold.contacts.visitors import upsert_visitor_contact
from onefold.core.actors import Actor, Role
from onefold.core.events import record_event
from onefold.core.json import dump_json
from onefold.core.serializers import Row
from onefold.forms.contact_mapping import IDENTIFYING_ATTRIBUTES, get_contact_values
from onefold.forms.custom_mapping import get_custom_values
from onefold.forms.models import FieldType, Form, Submission
from onefold.notifications.services import notify_member

REPEAT_PERIOD = timedelta(minutes=10)


def build_field(key: str, label: str, field_type: str, **values: Any) -> Row:
    defaults = {"required": False, "options": [], "contact_field": ""}
    return {"key": key, "label": label, "type": field_type, **defaults, **values}


def build_contact_fields() -> list[Row]:
    """Build the name, email and phone fields that most forms start with."""
    return [
        build_field("name", _("Name"), FieldType.TEXT, required=True, contact_field="fullName"),
        build_field("email", _("Email"), FieldType.EMAIL, required=True, contact_field="email"),
        build_field("phone", _("Phone"), FieldType.PHONE, contact_field="phone"),
    ]


@transaction.atomic(savepoint=False)
def create_form(actor: Actor, values: Row) -> Form:
    form = Form(**{"fields": build_contact_fields(), **values})
    if "owner" not in values:
        form.owner_id = actor.user_id
    form.save()
    record_event(actor, "created", form)
    return form


def get_success_message(form: Form) -> str:
    return form.success_message or _("We have your message and will be in touch soon.")


def upsert_submitter(actor: Actor, form: Form, values: Row) -> Contact | None:
    """Return the contact for `values`, or None when they hold no name, company, email or phone."""
    contact_values = get_contact_values(form.fields, values, actor.organization.country)
    if IDENTIFYING_ATTRIBUTES.isdisjoint(contact_values):
        return None
    contact_values["custom_values"] = get_custom_values(
        form.fields, values, actor.organization.currency
    )
    defaults = {"source": "form", "owner_id": form.owner_id, "tags": form.tags}
    contact = upsert_visitor_contact(actor, contact_values | defaults)
    record_activity(contact.id, last_submission_at=timezone.now())
    return contact


def notify_owners(actor: Actor, submission: Submission) -> None:
    """Notify the owners of the form and of the contact, or else the organization's owners."""
    form, contact = submission.form, submission.contact
    user_ids = {form.owner_id, contact.owner_id if contact else None} - {None}
    owners = Member.objects.filter(role=Role.OWNER).values_list("user_id", flat=True)
    title = format_lazy(gettext_lazy("New submission: {form}"), form=form.name)
    body = contact.display_name if contact else ""
    for user_id in user_ids or owners:
        notify_member(
            actor, user_id, "form_submitted", title, body, submission, submission.contact_id
        )


@transaction.atomic
def submit_form(
    actor: Actor, form: Form, values: Row, client_address: str, page_title: str = ""
) -> tuple[Submission, bool]:
    """Store the `values` that AnswerForm cleaned, and return the submission and whether it is new.

    The same values from the same `client_address` within REPEAT_PERIOD are stored once.
    """
    fingerprint = salted_hmac(
        "submission", dump_json([client_address, values]), algorithm="sha256"
    ).hexdigest()
    # The lock makes the second request of a double click wait for the first.
    Form.objects.select_for_update(no_key=True).filter(id=form.id).exists()
    recent = Submission.objects.filter(form=form, created_at__gte=timezone.now() - REPEAT_PERIOD)
    if repeated := recent.filter(fingerprint=fingerprint).first():
        return repeated, False
    submission = Submission.objects.create(
        form=form,
        contact=upsert_submitter(actor, form, values),
        values=values,
        fields=[{name: field[name] for name in ("key", "label", "type")} for field in form.fields],
        page_title=page_title,
        fingerprint=fingerprint,
    )
    record_event(
        actor,
        "submitted",
        form,
        submission.contact_id,
        name=form.name,
        pageTitle=page_title,
        submissionId=submission.id,
    )
    notify_owners(actor, submission)
    return submission, True
