"""An action's parameters. A parameter's kind selects its serializer field and the app's input."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import TYPE_CHECKING

from django.utils.text import camel_case_to_spaces
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from onefold.actions.records import RECORD_SOURCES, list_visible_records
from onefold.core.actors import Actor
from onefold.core.instants import InstantField
from onefold.core.money import validate_currency
from onefold.core.serializers import AnyField, RelatedIdField, Row
from onefold.finance.fields import AmountField, BoundedDateField

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

VALUES_PREFIX = "values."
MAX_MINUTE_COUNT = 1440


class Kind(StrEnum):
    TEXT = "text"
    LONG_TEXT = "longText"
    EMAIL = "email"
    PHONE = "phone"
    MONEY = "money"
    CURRENCY = "currency"
    MINUTES = "minutes"
    DATE = "date"
    DATE_TIME = "dateTime"
    CHOICE = "choice"
    CONTACT = "contact"
    DEAL = "deal"
    TASK = "task"
    INVOICE = "invoice"
    STAGE = "stage"
    MEMBER = "member"
    COURSE = "course"
    WEBHOOK = "webhook"


@dataclass(frozen=True)
class Parameter:
    # A camelCase key of `params`, or `values.<key>` for a key of an update's params["values"].
    name: str
    kind: Kind
    label: "StrOrPromise"
    required: bool = False
    max_length: int = 200
    choices: tuple[tuple[str, "StrOrPromise"], ...] = ()

    @property
    def is_record(self) -> bool:
        return self.kind in RECORD_SOURCES

    @property
    def attribute_name(self) -> str:
        """The key of the validated value: `contact` for contactId, `due_at` for dueAt."""
        return camel_case_to_spaces(self.name).removesuffix(" id").replace(" ", "_")

    def build_field(self, actor: Actor) -> AnyField:
        options: Row = {"required": self.required}
        if self.attribute_name != self.name:
            options["source"] = self.attribute_name
        if self.is_record:
            return RelatedIdField(queryset=list_visible_records(actor, self.kind), **options)
        match self.kind:
            case Kind.MONEY:
                return AmountField(min_value=Decimal(0), **options)
            case Kind.MINUTES:
                return serializers.IntegerField(min_value=1, max_value=MAX_MINUTE_COUNT, **options)
            case Kind.DATE:
                return BoundedDateField(**options)
            case Kind.DATE_TIME:
                return InstantField(**options)
            case Kind.CHOICE:
                return serializers.ChoiceField(self.choices, **options)
            case Kind.CURRENCY:
                return serializers.CharField(validators=[validate_currency], **options)
        return serializers.CharField(max_length=self.max_length, **options)


def set_param(params: Row, name: str, value: object) -> None:
    target = params.setdefault("values", {}) if name.startswith(VALUES_PREFIX) else params
    target[name.removeprefix(VALUES_PREFIX)] = value


CONTACT = Parameter("contactId", Kind.CONTACT, _("Contact"), required=True)
OPTIONAL_CONTACT = Parameter("contactId", Kind.CONTACT, _("Contact"))
TITLE = Parameter("title", Kind.TEXT, _("Title"), required=True)
CURRENCY = Parameter("currency", Kind.CURRENCY, _("Currency"))
CHANNEL = Parameter(
    "channel", Kind.CHOICE, _("Channel"), choices=(("email", _("Email")), ("sms", _("SMS")))
)
