"""Conditions on custom values, as queries. List filters and workflows share them."""

from decimal import Decimal
from typing import Any

import orjson
from django.db import models
from django.db.models import F, Q, Value
from django.db.models.fields.json import KeyTextTransform
from django.db.models.lookups import Contains, Exact
from django.utils.translation import gettext as _
from django_filters import rest_framework as filters
from rest_framework.exceptions import ParseError, ValidationError

from onefold.core.json import check_storable
from onefold.core.search import Folded
from onefold.custom_fields.models import CustomField, ValueType, load_fields_by_key
from onefold.custom_fields.values import TEXT, clean_value

MAX_CONDITION_COUNT = 10
MAX_PARAMETER_LENGTH = 4000

PRESENCE_OPERATORS = ("is_set", "is_empty")
TEXT_OPERATORS = ("contains", "not_contains", "equals", "not_equals", *PRESENCE_OPERATORS)
RANGE_OPERATORS = ("gte", "lte", "equals", "not_equals", *PRESENCE_OPERATORS)
OPERATORS_BY_TYPE: dict[str, tuple[str, ...]] = {
    ValueType.TEXT: TEXT_OPERATORS,
    ValueType.LINK: ("contains", "not_contains", *PRESENCE_OPERATORS),
    ValueType.NUMBER: RANGE_OPERATORS,
    ValueType.MONEY: RANGE_OPERATORS,
    ValueType.DATE: RANGE_OPERATORS,
    ValueType.CHOICE: ("equals", "not_equals", *PRESENCE_OPERATORS),
    ValueType.CHECKBOX: PRESENCE_OPERATORS,
}
JSON_PATH_COMPARISONS = {"gte": ">=", "lte": "<="}


class JsonPathExists(models.Func):
    """Unlike a cast, a JSON path does not fail on another organization's value of another type."""

    arg_joiner = " @? "
    template = "(%(expressions)s::jsonpath)"
    output_field = models.BooleanField()


def build_range_query(field: CustomField, operator: str, value: Any) -> Q:
    # `value` is cleaned, so the path holds only a number, an ISO date or a currency code.
    comparison = JSON_PATH_COMPARISONS[operator]
    if field.value_type == ValueType.MONEY:
        predicate = (
            f'@.currency == "{value["currency"]}"'
            f" && @.amount.double() {comparison} {value['amount']}"
        )
    elif field.value_type == ValueType.DATE:
        predicate = f'@ {comparison} "{value}"'
    else:
        predicate = f"@ {comparison} {Decimal(str(value)):f}"
    path = f"$.{orjson.dumps(field.key).decode()} ? ({predicate})"
    return Q(JsonPathExists(F("custom_values"), Value(path)))


def build_text_query(field: CustomField, operator: str, text: str) -> Q:
    lookup = Contains if operator == "contains" else Exact
    return Q(lookup(Folded(KeyTextTransform(field.key, "custom_values")), text))


def clean_operand(field: CustomField, operator: Any, value: Any) -> Any:
    operators = OPERATORS_BY_TYPE[field.value_type]
    if operator not in operators:
        raise ValidationError(_("Use one of: %s.") % ", ".join(operators))
    if operator in PRESENCE_OPERATORS:
        return None
    if field.value_type == ValueType.LINK:
        return TEXT.run_validation(value)
    currency = field.organization.currency if field.value_type == ValueType.MONEY else ""
    operand = clean_value(field, value, currency)
    if operand is None:
        raise ValidationError(_("This field is required."))
    return operand


def build_condition(field: CustomField, operator: str, operand: Any) -> Q:
    """`operand` comes from clean_operand(). A negative operator matches empty values too."""
    has_key = Q(custom_values__has_key=field.key)
    comparison = operator.removeprefix("not_")
    if operator in PRESENCE_OPERATORS:
        query = has_key
    elif comparison in JSON_PATH_COMPARISONS:
        query = has_key & build_range_query(field, comparison, operand)
    elif field.value_type in (ValueType.TEXT, ValueType.LINK):
        query = has_key & build_text_query(field, comparison, operand)
    else:
        query = Q(custom_values__contains={field.key: operand})
    return ~query if operator == "is_empty" or operator.startswith("not_") else query


def parse_conditions(record_type: str, text: str) -> Q:
    """Parse a JSON list of {"key", "operator", "value"}, all of which a record has to meet."""
    try:
        conditions = orjson.loads(text)
        check_storable(conditions)
    except (orjson.JSONDecodeError, ParseError):
        conditions = None
    is_list = isinstance(conditions, list) and all(isinstance(item, dict) for item in conditions)
    if not is_list or len(conditions) > MAX_CONDITION_COUNT:
        raise ValidationError(_("Send a JSON list of up to %d conditions.") % MAX_CONDITION_COUNT)
    fields_by_key = load_fields_by_key(record_type)
    query = Q()
    for condition in conditions:
        key, operator = str(condition.get("key")), condition.get("operator")
        if key not in fields_by_key:
            raise ValidationError(_("There is no custom field “%s”.") % key)
        operand = clean_operand(fields_by_key[key], operator, condition.get("value"))
        query &= build_condition(fields_by_key[key], operator, operand)
    return query


class CustomValuesFilter(filters.CharFilter):
    """Declare it as `custom` in the FilterSet of a CustomValuesModel."""

    def __init__(self, **options: Any) -> None:
        help_text = 'A JSON list of conditions on custom fields: [{"key", "operator", "value"}].'
        super().__init__(max_length=MAX_PARAMETER_LENGTH, help_text=help_text, **options)

    def filter(self, queryset: models.QuerySet[Any], text: str) -> models.QuerySet[Any]:
        if not text:
            return queryset
        try:
            return queryset.filter(parse_conditions(queryset.model.custom_record_type, text))
        except ValidationError as error:
            raise ValidationError({"custom": error.detail}) from error
