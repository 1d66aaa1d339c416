"""The comparison that `condition` and `branch` steps make, on the records' current values."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal, InvalidOperation
from typing import TYPE_CHECKING, Any

from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import ValidationError

from onefold.core.serializers import Row
from onefold.core.text import fold_text
from onefold.custom_fields.models import ValueType
from onefold.workflows import custom_conditions
from onefold.workflows.models import RECORD_MODELS, WorkflowRun
from onefold.workflows.options import Choices, Option, parse_options

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

OPERATORS = {
    "gte": _("is at least"),
    "lte": _("is at most"),
    "equals": _("is"),
    "not_equals": _("is not"),
    "contains": _("contains"),
    "not_contains": _("does not contain"),
    "is_set": _("is filled in"),
    "is_empty": _("is empty"),
}
NUMBER_OPERATORS = ("gte", "lte", "equals", "not_equals")
TEXT_OPERATORS = ("equals", "not_equals", "contains", "not_contains", "is_set", "is_empty")
DEAL_STATUSES = {"open": _("Open"), "won": _("Won"), "lost": _("Lost")}
INVOICE_STATUSES = {"sent": _("Sent"), "overdue": _("Overdue"), "paid": _("Paid")}


@dataclass(frozen=True)
class ConditionField:
    # `<record kind>.<attribute>`, or `data` for a key of the run's data.
    name: str
    label: "StrOrPromise"
    operators: tuple[str, ...] = TEXT_OPERATORS
    values: "Mapping[str, StrOrPromise] | None" = None
    is_date: bool = False

    @property
    def record(self) -> str:
        return self.name.partition(".")[0] if "." in self.name else ""

    @property
    def choices(self) -> list[Row]:
        return [{"value": key, "label": str(label)} for key, label in (self.values or {}).items()]


FIELDS = {
    field.name: field
    for field in [
        ConditionField("contact.score", _("Score"), NUMBER_OPERATORS),
        ConditionField("contact.tags", _("Tag list"), TEXT_OPERATORS[2:]),
        ConditionField("contact.source", _("Source")),
        ConditionField("contact.company", _("Company")),
        ConditionField("contact.email", _("Email")),
        ConditionField("contact.phone", _("Phone")),
        ConditionField("contact.address", _("Address")),
        ConditionField("contact.owner", _("Owner"), TEXT_OPERATORS[4:]),
        ConditionField("deal.value", _("Deal value"), NUMBER_OPERATORS),
        ConditionField("deal.title", _("Deal title")),
        ConditionField("deal.status", _("Deal status"), TEXT_OPERATORS[:2], DEAL_STATUSES),
        ConditionField("invoice.total", _("Invoice total"), NUMBER_OPERATORS),
        ConditionField("invoice.status", _("Invoice status"), TEXT_OPERATORS[:2], INVOICE_STATUSES),
        ConditionField("task.title", _("Task title")),
        ConditionField("meeting.title", _("Meeting title")),
        ConditionField("data", _("Received value"), (*TEXT_OPERATORS, "gte", "lte")),
    ]
}


def list_condition_fields() -> list[ConditionField]:
    custom_fields = [
        ConditionField(
            custom_conditions.get_field_name(field),
            custom_conditions.get_field_label(field),
            custom_conditions.list_operators(field),
            custom_conditions.get_value_labels(field),
            field.value_type == ValueType.DATE,
        )
        for field in custom_conditions.list_custom_fields()
    ]
    return [*FIELDS.values(), *custom_fields]


def list_field_labels() -> Choices:
    return [(field.name, field.label) for field in list_condition_fields()]


OPTIONS = (
    Option("field", "choice", _("Field"), True, "contact.score", list_field_labels),
    Option("key", "text", _("Key")),
    Option("operator", "choice", _("Comparison"), True, "gte", OPERATORS.items),
    Option("value", "text", _("Value")),
)


def parse_number(value: Any) -> Decimal | None:
    try:
        number = Decimal(str(value))
    except InvalidOperation:
        return None
    return number if number.is_finite() else None


def parse_condition(params: Row) -> Row:
    values = parse_options(OPTIONS, params)
    field, operator = FIELDS[values["field"]], values["operator"]
    if operator not in field.operators:
        raise ValidationError({"operator": gettext("Choose one from the list.")})
    if field.name == "data" and not values["key"]:
        raise ValidationError({"key": gettext("This field is required.")})
    if values["value"] is None and operator not in ("is_set", "is_empty"):
        raise ValidationError({"value": gettext("This field is required.")})
    is_numeric = field.operators == NUMBER_OPERATORS or operator in ("gte", "lte")
    if is_numeric and parse_number(values["value"]) is None:
        raise ValidationError({"value": gettext("Enter a number such as 20 or 1500.50.")})
    return values


def check_condition(params: Row) -> str:
    """Raise ValidationError for invalid `params`, or return the record kind that they read."""
    if custom_field := custom_conditions.find_field(params.get("field")):
        custom_conditions.build_query(custom_field, params)
        return custom_field.record_type
    return FIELDS[parse_condition(params)["field"]].record


def compare_values(actual: Any, operator: str, expected: str) -> bool:
    if operator in ("is_set", "is_empty"):
        return (actual in (None, "", [])) == (operator == "is_empty")
    if operator in ("gte", "lte"):
        number = parse_number(actual)
        if number is None:
            return False
        return number >= Decimal(expected) if operator == "gte" else number <= Decimal(expected)
    if isinstance(actual, list):
        is_match = fold_text(expected) in map(fold_text, actual)
    elif isinstance(actual, int | Decimal):
        is_match = actual == parse_number(expected)
    elif operator.endswith("contains"):
        is_match = fold_text(expected) in fold_text(actual or "")
    else:
        is_match = fold_text(expected) == fold_text(actual or "")
    return is_match != operator.startswith("not_")


def evaluate_condition(run: WorkflowRun, params: Row) -> bool:
    if custom_field := custom_conditions.find_field(params.get("field")):
        record_type = custom_field.record_type
        records = RECORD_MODELS[record_type].objects.filter(id=getattr(run, f"{record_type}_id"))
        return bool(records.filter(custom_conditions.build_query(custom_field, params)).exists())
    values = parse_condition(params)
    kind, _separator, attribute = values["field"].rpartition(".")
    actual = (
        getattr(run.load_record(kind), attribute, None) if kind else run.data.get(values["key"])
    )
    return compare_values(actual, values["operator"], values["value"])
