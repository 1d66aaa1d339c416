from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.contacts.models import MAX_TAG_LENGTH
from onefold.core.serializers import ModelSerializer, Serializer, TextField
from onefold.custom_fields.models import RecordType
from onefold.imports.models import ContactImport, Import
from onefold.imports.tables.reader import ENCODINGS
from onefold.imports.values.formats import COMMA, DAY_FIRST, MONTH_FIRST, POINT


class MappingField(serializers.DictField):
    """Maps a column's name to a built-in field, to custom.<key>, or to null."""

    child = serializers.CharField(allow_null=True)


class EncodingField(serializers.ChoiceField):
    def __init__(self, required: bool = True) -> None:
        super().__init__(ENCODINGS, required=required)


class ImportUploadSerializer(Serializer):
    file = serializers.FileField()
    name = serializers.CharField(required=False, help_text="Replaces the file part's own name.")
    encoding = EncodingField(required=False)


class BaseImportOptionsSerializer(Serializer):
    encoding = EncodingField(required=False)
    mapping = MappingField(required=False)
    date_order = serializers.ChoiceField([DAY_FIRST, MONTH_FIRST], required=False)
    decimal_separator = serializers.ChoiceField([POINT, COMMA], required=False)


class ImportOptionsSerializer(BaseImportOptionsSerializer):
    tag = TextField(max_length=MAX_TAG_LENGTH, allow_blank=True, required=False)


class EncodingSampleSerializer(Serializer):
    encoding = EncodingField()
    text = serializers.CharField()


class ImportColumnSerializer(Serializer):
    name = serializers.CharField()
    samples = serializers.ListField(child=serializers.CharField())


class ImportRowErrorSerializer(Serializer):
    line = serializers.IntegerField()
    message = serializers.CharField()


class AmbiguousCellSerializer(Serializer):
    line = serializers.IntegerField()
    text = serializers.CharField()


class ContactPreviewSerializer(Serializer):
    line = serializers.IntegerField()
    display_name = serializers.CharField()
    company = serializers.CharField()
    email = serializers.CharField()
    phone = serializers.CharField()
    tags = serializers.ListField(child=serializers.CharField())
    email_subscribed = serializers.BooleanField()
    error = serializers.CharField()


@extend_schema_field(ContactPreviewSerializer(many=True))
class PreviewField(serializers.JSONField):
    """The stored preview already has the API's names."""


SUMMARY_FIELDS = (
    "id",
    "record_type",
    "created_at",
    "status",
    "file_name",
    "row_count",
    "processed_count",
    "created_count",
    "updated_count",
    "unchanged_count",
    "skipped_count",
    "failure_message",
)
DETAIL_FIELDS = (
    *SUMMARY_FIELDS,
    "encoding",
    "encoding_samples",
    "columns",
    "mapping",
    "date_order",
    "decimal_separator",
    "ambiguous_date",
    "ambiguous_number",
    "preview",
    "errors",
)


class ImportSummarySerializer(ModelSerializer[Import]):
    record_type = serializers.ChoiceField(RecordType.values)
    processed_count = serializers.IntegerField()


class ImportDetailSerializer(ImportSummarySerializer):
    encoding = EncodingField()
    encoding_samples = EncodingSampleSerializer(many=True)
    columns = ImportColumnSerializer(many=True)
    mapping = MappingField()
    ambiguous_date = AmbiguousCellSerializer(source="ambiguous_cells.date_order", allow_null=True)
    ambiguous_number = AmbiguousCellSerializer(
        source="ambiguous_cells.decimal_separator", allow_null=True
    )
    errors = ImportRowErrorSerializer(many=True)  # type: ignore[assignment]


class ContactImportSummarySerializer(ImportSummarySerializer):
    class Meta:
        model = ContactImport
        fields = SUMMARY_FIELDS


class ContactImportSerializer(ImportDetailSerializer):
    preview = PreviewField()

    class Meta:
        model = ContactImport
        fields = (*DETAIL_FIELDS, "tag")
