"""Completes an action step's params with the run's records, merge fields and relative dates."""

import re
from copy import deepcopy
from datetime import timedelta
from typing import Any

from django.utils import formats, timezone
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import ValidationError

from onefold.actions.base import Action
from onefold.actions.parameters import VALUES_PREFIX, Kind, set_param
from onefold.contacts.merge_fields import get_merge_values, render_merge_fields
from onefold.core.exception_handler import flatten_errors
from onefold.core.models import Organization
from onefold.core.serializers import Row
from onefold.custom_fields.display import format_values
from onefold.custom_fields.models import RecordType, list_fields
from onefold.finance.formatting import format_money
from onefold.workflows.models import RECORD_MODELS, WorkflowRun

RELATIVE_DATE = re.compile(r"\+(?P<count>[0-9]{1,4})(?P<unit>[hd])")
DATE_KINDS = {Kind.DATE, Kind.DATE_TIME}
TEMPLATE_KINDS = {Kind.TEXT, Kind.LONG_TEXT, Kind.EMAIL, Kind.PHONE, Kind.MONEY}
# When a step omits one of these, it names the contact's owner, or else the workflow's author.
OWNER_PARAMETERS = {
    "create_task": "assigneeId",
    "create_deal": "ownerId",
    "notify_member": "userId",
}
# Maps each merge field beyond the contact's to its record kind and its label.
RECORD_MERGE_FIELDS = {
    "dealTitle": ("deal", _("Deal title")),
    "dealValue": ("deal", _("Deal value")),
    "taskTitle": ("task", _("Task title")),
    "invoiceNumber": ("invoice", _("Invoice number")),
    "invoiceTotal": ("invoice", _("Invoice total")),
    "invoiceUrl": ("invoice", _("Invoice link")),
    "meetingTitle": ("meeting", _("Meeting title")),
    "meetingTime": ("meeting", _("Meeting time")),
}
MISSING_RECORD_MESSAGES = {
    "contact": _("This step needs a contact, and there is none at this point."),
    "deal": _("This step needs a deal, and there is none at this point."),
    "task": _("This step needs a task, and there is none at this point."),
    "invoice": _("This step needs an invoice, and there is none at this point."),
    "meeting": _("This step needs a meeting, and there is none at this point."),
}


def get_param(params: Row, name: str) -> Any:
    parent = params.get("values") if name.startswith(VALUES_PREFIX) else params
    value = parent.get(name.removeprefix(VALUES_PREFIX)) if isinstance(parent, dict) else None
    return None if value == "" else value


def is_template(kind: Kind, value: Any) -> bool:
    return kind in TEMPLATE_KINDS and isinstance(value, str) and "{{" in value


def resolve_relative_date(kind: Kind, value: Any) -> str | None:
    """Turn `+2d` or `+3h` into an ISO date or instant. Return None for any other `value`."""
    match = RELATIVE_DATE.fullmatch(str(value)) if kind in DATE_KINDS else None
    if match is None:
        return None
    count = int(match["count"])
    if match["unit"] == "d":
        instant = timezone.localtime() + timedelta(days=count)
    else:
        instant = timezone.localtime(timezone.now() + timedelta(hours=count))
    return (instant.date() if kind == Kind.DATE else instant).isoformat()


def load_merge_values(run: WorkflowRun, organization: Organization) -> dict[str, str]:
    values = get_merge_values(run.load_record("contact"), organization)
    values |= {f"data.{key}": text for key, text in run.data.items()}
    if deal := run.load_record("deal"):
        values |= {"dealTitle": deal.title, "dealValue": format_money(deal.value, deal.currency)}
        custom_texts = format_values(list_fields(RecordType.DEAL), deal.custom_values)
        values |= {f"deal.{reference}": text for reference, text in custom_texts.items()}
    if task := run.load_record("task"):
        values["taskTitle"] = task.title
    if invoice := run.load_record("invoice"):
        values["invoiceNumber"], values["invoiceUrl"] = invoice.number, invoice.public_url
        values["invoiceTotal"] = format_money(invoice.total, invoice.currency)
    if meeting := run.load_record("meeting"):
        start_at = timezone.localtime(meeting.start_at)
        values["meetingTitle"] = meeting.title
        values["meetingTime"] = (
            f"{formats.date_format(start_at, 'DATETIME_FORMAT')} {start_at.tzname()}"
        )
    return values


def build_params(run: WorkflowRun, organization: Organization, action: Action, params: Row) -> Row:
    params, merge_values = deepcopy(params), None
    for parameter in action.parameters:
        name, kind = parameter.name, parameter.kind
        value = get_param(params, name)
        if value is None and kind in RECORD_MODELS:
            if record := run.load_record(kind):
                set_param(params, name, str(record.id))
            elif parameter.required:
                raise ValidationError(str(MISSING_RECORD_MESSAGES[kind]))
        elif value is None and OWNER_PARAMETERS.get(action.name) == name:
            owner_id = getattr(run.load_record("contact"), "owner_id", None)
            set_param(params, name, str(owner_id or run.author_id))
        elif is_template(kind, value):
            merge_values = merge_values or load_merge_values(run, organization)
            text = render_merge_fields(value, merge_values)
            if name.startswith(VALUES_PREFIX) and not text.strip():
                # A missing merge value must not erase the record's own.
                del params["values"][name.removeprefix(VALUES_PREFIX)]
            else:
                set_param(params, name, text)
        elif date := resolve_relative_date(kind, value):
            set_param(params, name, date)
    return params


def describe_error(error: ValidationError, labels: dict[str, Any]) -> str:
    """Return the first message of `error`, after the label of its parameter."""
    path, message = next(flatten_errors(error.detail))
    label = labels.get(path)
    if label is None:
        return message
    return gettext("%(label)s: %(message)s") % {"label": label, "message": message}
