"""The parameters of triggers and of the steps that are not catalog actions."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import TYPE_CHECKING, Any, Literal

from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.core.instants import InstantField
from onefold.core.serializers import AnyField, Row, Serializer

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

OptionKind = Literal["text", "number", "boolean", "choice", "choices", "time", "dateTime"]
Choices = Iterable[tuple[Any, "StrOrPromise"]]


@dataclass(frozen=True)
class Option:
    name: str
    kind: OptionKind
    label: "StrOrPromise"
    required: bool = False
    default: Any = None
    list_choices: Callable[[], Choices] = list
    minimum: int = 0
    maximum: int = 100

    @property
    def choices(self) -> list[Row]:
        return [{"value": str(value), "label": str(label)} for value, label in self.list_choices()]

    def build_field(self) -> AnyField:
        is_required = self.required and self.default is None
        match self.kind:
            case "number":
                return serializers.IntegerField(
                    min_value=self.minimum, max_value=self.maximum, required=is_required
                )
            case "boolean":
                return serializers.BooleanField(required=False)
            case "time":
                return serializers.TimeField(required=is_required)
            case "dateTime":
                return InstantField(required=is_required)
            case "choice":
                return serializers.ChoiceField(
                    [choice["value"] for choice in self.choices],
                    required=is_required,
                    error_messages={"invalid_choice": _("Choose one from the list.")},
                )
            case "choices":
                return serializers.ListField(child=serializers.UUIDField(), required=is_required)
        return serializers.CharField(max_length=200, required=is_required)


def parse_options(options: Iterable[Option], params: Row) -> Row:
    """Validate `params`, and return the value or the default of each of `options`."""
    data = {name: value for name, value in params.items() if value not in (None, "")}
    serializer = Serializer(data=data)
    defaults = {}
    for option in options:
        defaults[option.name] = option.default
        if option.name in data or option.required:
            serializer.fields[option.name] = option.build_field()
    serializer.is_valid(raise_exception=True)
    return {**defaults, **serializer.validated_data}
