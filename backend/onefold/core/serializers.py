"""Base serializers. Declare fields in snake_case: the API shows them in camelCase."""

from collections.abc import Callable, Hashable, Iterable
from copy import deepcopy
from functools import cache
from operator import itemgetter
from typing import Any, NamedTuple, Self, TypeVar
from uuid import UUID

from django.db import models
from rest_framework import serializers
from rest_framework.fields import Field, empty

from onefold.core.actors import Actor
from onefold.core.cursors import prepare_statements
from onefold.core.instants import InstantField
from onefold.core.lookups import AnyOf
from onefold.core.models import TenantModel
from onefold.core.statements import ID_PARAMETER, Parameter, reuse_statement, select_by_id
from onefold.core.tenancy import TenantManager
from onefold.core.text import to_camel_case

ModelT = TypeVar("ModelT", bound=models.Model)
Row = dict[str, Any]
AnyField = Field[Any, Any, Any, Any]


class Serializer(serializers.Serializer[Any]):
    @property
    def actor(self) -> Actor:
        actor: Actor = self.context["actor"]
        return actor

    def get_fields(self) -> dict[str, AnyField]:
        fields = {}
        for name, field in super().get_fields().items():
            api_name = to_camel_case(name)
            if api_name != name:
                field.source = field.source or name
                if isinstance(field, serializers.SerializerMethodField):
                    field.method_name = field.method_name or f"get_{name}"
            fields[api_name] = field
        return fields


class TextField(serializers.CharField):
    """Text in which null means blank, since text columns are never null."""

    def run_validation(self, data: Any = empty) -> Any:
        is_blank = data is None and self.allow_blank and not self.allow_null
        return super().run_validation("" if is_blank else data)


class RelatedIdField(serializers.PrimaryKeyRelatedField[Any]):
    """The id of a related row. Pass `queryset=Model.objects`, which applies the tenant scope."""

    def __init__(self, **options: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **options)

    @prepare_statements()
    def to_internal_value(self, data: Any) -> Any:
        """Follow the id of a merged row, which an edit that was queued earlier still names."""
        row_id = self.pk_field.to_internal_value(data)  # type: ignore[union-attr]
        row = self.find_row(row_id)
        if row is None:
            model = self.get_queryset().model  # type: ignore[union-attr]
            if issubclass(model, TenantModel) and (current_id := model.find_current_id(row_id)):
                row = self.find_row(current_id)
        return row or self.fail("does_not_exist", pk_value=row_id)

    def find_row(self, row_id: UUID) -> Any:
        is_narrowed = type(self).get_queryset is not RelatedIdField.get_queryset
        if isinstance(self.queryset, TenantManager) and not is_narrowed:
            return select_by_id(self.queryset.model).fetch_instance(id=row_id)
        return self.get_queryset().filter(pk=row_id).first()  # type: ignore[union-attr]


class ModelSerializer(Serializer, serializers.ModelSerializer[ModelT]):
    """Serializes model instances. Use it for responses with nested or computed fields."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: TextField,
        models.DateTimeField: InstantField,
        models.TextField: TextField,
    }

    # Whether to_representation() needs the context. If not, requests share one instance.
    reads_context = False

    @classmethod
    @cache
    def get_shared_instance(cls) -> Self:
        """Return an instance without context. Building its fields takes longer than a query."""
        return cls()

    @classmethod
    def read_keyed_rows(
        cls, queryset: models.QuerySet[ModelT], key_column: str, context: Row | None = None
    ) -> list[tuple[Any, Row]]:
        """Return each row's `key_column` value with its representation."""
        serializer = cls(context=context or {}) if cls.reads_context else cls.get_shared_instance()
        return [(getattr(row, key_column), serializer.to_representation(row)) for row in queryset]

    @classmethod
    def read_rows(cls, queryset: models.QuerySet[ModelT], context: Row | None = None) -> list[Row]:
        return [row for _key, row in cls.read_keyed_rows(queryset, "id", context)]


class ColumnSerializer(ModelSerializer[ModelT]):
    """Reads with values_list(), without model instances. This is the default for resources.

    Every readable field's source must be a column, a path through foreign keys or an
    annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
    """

    @classmethod
    @cache
    def get_field_templates(cls) -> dict[str, AnyField]:
        return super().get_fields(cls())

    def get_fields(self) -> dict[str, AnyField]:
        """To validate a body, build only the fields that it sends, requires or defaults."""
        body = getattr(self, "initial_data", None)
        if type(body) is not dict:
            return super().get_fields()
        fields = {}
        for name, template in self.get_field_templates().items():
            is_implied = template.required or template.default is not empty
            if name in body or (is_implied and not self.partial):
                # A copy has only the constructor's arguments, and not the camelCase name's source.
                fields[name] = deepcopy(template)
                fields[name].source = template.source
        return fields

    @classmethod
    @cache
    def get_columns(cls, key_column: str) -> "Columns":
        fields = {name: field for name, field in cls().fields.items() if not field.write_only}
        lookups = [*("__".join(field.source_attrs) for field in fields.values()), key_column]
        unique_lookups = list(dict.fromkeys(lookups))
        return Columns(
            list(fields),
            unique_lookups,
            itemgetter(*map(unique_lookups.index, lookups)),
            {name: field for name, field in fields.items() if isinstance(field, ConvertedField)},
        )

    @classmethod
    def read_keyed_rows(
        cls, queryset: models.QuerySet[ModelT], key_column: str, context: Row | None = None
    ) -> list[tuple[Any, Row]]:
        value_rows = queryset.values_list(*cls.get_columns(key_column).lookups)
        return cls.build_keyed_rows(value_rows, key_column, context)

    @classmethod
    @reuse_statement
    def select_columns(cls, is_single: bool) -> models.QuerySet[ModelT, tuple[Any, ...]]:
        rows: models.QuerySet[ModelT] = cls.Meta.model.objects.all()  # type: ignore[attr-defined]
        # PostgreSQL keeps no plan for an array that mostly has one element.
        condition = (
            models.Q(id=ID_PARAMETER) if is_single else AnyOf(models.F("id"), Parameter("ids"))
        )
        return rows.filter(condition).values_list(*cls.get_columns("id").lookups)

    @classmethod
    @prepare_statements()
    def read_rows_by_id(cls, ids: list[Any], context: Row | None = None) -> dict[Any, Row]:
        """Read through the model's manager, so no field's source may be an annotation."""
        rows = cls.select_columns(len(ids) == 1).fetch_rows(id=ids[0], ids=ids)
        return dict(cls.build_keyed_rows(rows, "id", context))

    @classmethod
    @reuse_statement
    def select_values(
        cls, build: Callable[..., models.QuerySet[ModelT]], *arguments: Hashable
    ) -> models.QuerySet[ModelT, tuple[Any, ...]]:
        return build(*arguments).values_list(*cls.get_columns("id").lookups)

    @classmethod
    def fetch_rows(
        cls, build: Callable[..., models.QuerySet[ModelT]], *arguments: Hashable, **values: Any
    ) -> list[Row]:
        """Like read_rows(), but `build(*arguments)` is compiled once, as by reuse_statement()."""
        value_rows = cls.select_values(build, *arguments).fetch_rows(**values)
        return [row for _id, row in cls.build_keyed_rows(value_rows, "id", None)]

    @classmethod
    def build_keyed_rows(
        cls, value_rows: Iterable[tuple[Any, ...]], key_column: str, context: Row | None
    ) -> list[tuple[Any, Row]]:
        names, _lookups, get_values, converted_fields = cls.get_columns(key_column)
        converters = [(name, field.get_converter()) for name, field in converted_fields.items()]
        keyed_rows = []
        for values in map(get_values, value_rows):
            row = dict(zip(names, values, strict=False))
            for name, convert in converters:
                row[name] = convert(row[name])
            keyed_rows.append((values[-1], row))
        return keyed_rows


class ConvertedField(serializers.ReadOnlyField):
    """A field of a ColumnSerializer whose to_representation() converts the column's value."""

    def get_converter(self) -> Callable[[Any], Any]:
        """Called once for each query. Override it to do work that every row shares."""
        return self.to_representation


class Columns(NamedTuple):
    names: list[str]
    # The arguments of values_list(), without repetitions.
    lookups: list[str]
    # Maps a row of values_list() to one value for each name, followed by the key.
    get_values: Callable[[tuple[Any, ...]], tuple[Any, ...]]
    converted_fields: dict[str, ConvertedField]


class RecordSerializer(Serializer):
    """The fields of every record. List it first: `class X(RecordSerializer, ColumnSerializer)`."""

    id = serializers.UUIDField(required=False)
    org_id = serializers.UUIDField(source="organization_id", read_only=True)


RECORD_FIELDS = ("id", "org_id", "created_at", "updated_at")


class MoneySerializer(Serializer):
    amount = serializers.DecimalField(max_digits=None, decimal_places=None)
    currency = serializers.CharField()


class CountSerializer(Serializer):
    count = serializers.IntegerField()
