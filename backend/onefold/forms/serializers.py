from typing import Any

from django.core.validators import URLValidator
from django.utils.html import format_html
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.accounts.fields import StaffUserField
from onefold.contacts.fields import UniqueListField
from onefold.contacts.models import MAX_TAG_COUNT, MAX_TAG_LENGTH
from onefold.core.json_lists import JsonListField
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    ModelSerializer,
    RecordSerializer,
    Row,
    Serializer,
    TextField,
)
from onefold.custom_fields.models import CUSTOM_PREFIX, RecordType, load_fields_by_key
from onefold.forms.contact_mapping import CONTACT_FIELDS, list_contact_fields
from onefold.forms.custom_mapping import VALUE_TYPES
from onefold.forms.models import FieldType, Form, Submission

MAX_FIELD_COUNT = 40
MAX_OPTION_COUNT = 30
CHOICE_TYPES = {FieldType.CHOICE, FieldType.MULTIPLE_CHOICE}
# Heights in CSS pixels, from which the embed snippet estimates the height of its frame.
FRAME_BASE_HEIGHT, FIELD_HEIGHT, LONG_TEXT_HEIGHT, OPTION_HEIGHT = 260, 96, 160, 52
STRING_SCHEMA = {"type": "string"}


class SubmittedFieldSerializer(Serializer):
    key = serializers.RegexField(r"^[A-Za-z][A-Za-z0-9_-]*\Z", max_length=60)
    label = TextField(max_length=300)  # type: ignore[assignment]
    type = serializers.ChoiceField(FieldType.values)


class FormFieldSerializer(SubmittedFieldSerializer):
    required = serializers.BooleanField(default=False)  # type: ignore[assignment]
    options = UniqueListField(
        child=TextField(max_length=120, allow_blank=True), max_length=MAX_OPTION_COUNT, default=list
    )
    contact_field = serializers.CharField(
        allow_blank=True,
        required=False,
        help_text=f"The contact field that the answer fills: {', '.join(CONTACT_FIELDS)}, or"
        " custom.<key>. Defaults to the one named like `key`.",
    )

    def validate(self, field: Row) -> Row:
        allowed_names = list_contact_fields(field["type"])
        field.setdefault("contact_field", field["key"] if field["key"] in allowed_names else "")
        if field["contact_field"].startswith(CUSTOM_PREFIX):
            allowed_names = [
                custom_field.reference
                for custom_field in load_fields_by_key(RecordType.CONTACT).values()
                if custom_field.value_type in VALUE_TYPES[field["type"]]
            ]
        if field["contact_field"] not in ["", *allowed_names]:
            message = _("This type of field cannot fill that contact field.")
            raise serializers.ValidationError({"contactField": message})
        if field["type"] not in CHOICE_TYPES:
            field["options"] = []
        elif not field["options"]:
            raise serializers.ValidationError({"options": _("Add at least one option.")})
        return field


class FormSerializer(RecordSerializer, ModelSerializer[Form]):
    fields = JsonListField(  # type: ignore[assignment]
        FormFieldSerializer, min_length=1, max_length=MAX_FIELD_COUNT, required=False
    )
    tags = UniqueListField(
        child=TextField(max_length=MAX_TAG_LENGTH, allow_blank=True),
        max_length=MAX_TAG_COUNT,
        required=False,
    )
    owner_id = StaffUserField(source="owner", allow_null=True, required=False)
    redirect_url = TextField(
        max_length=2000,
        allow_blank=True,
        required=False,
        validators=[
            URLValidator(
                ["https", "http"],
                message=gettext_lazy("Enter an address that starts with https://."),
            )
        ],
    )
    public_url = serializers.CharField(read_only=True)
    embed_code = serializers.SerializerMethodField()
    submission_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = Form
        fields = (
            *RECORD_FIELDS,
            "name",
            "description",
            "fields",
            "tags",
            "owner_id",
            "submit_label",
            "success_message",
            "redirect_url",
            "public_url",
            "embed_code",
            "submission_count",
        )

    def validate_fields(self, fields: list[Row]) -> list[Row]:
        keys = [field["key"] for field in fields]
        if len(set(keys)) < len(keys):
            raise serializers.ValidationError(_("Each field needs its own key."))
        contact_fields = [field["contact_field"] for field in fields if field["contact_field"]]
        if len(set(contact_fields)) < len(contact_fields):
            raise serializers.ValidationError(_("Two fields fill the same contact field."))
        return fields

    def get_embed_code(self, form: Form) -> str:
        height = FRAME_BASE_HEIGHT + sum(
            (LONG_TEXT_HEIGHT if field["type"] == FieldType.LONG_TEXT else FIELD_HEIGHT)
            + OPTION_HEIGHT * len(field["options"][1:])
            for field in form.fields
        )
        return format_html(
            '<iframe src="{}/embed" title="{}" width="100%" height="{}" style="border:0"></iframe>',
            form.public_url,
            form.name,
            height,
        )


@extend_schema_field(
    {"oneOf": [STRING_SCHEMA, {"type": "boolean"}, {"type": "array", "items": STRING_SCHEMA}]}
)
class AnswerField(serializers.JSONField):
    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, dict):
            raise serializers.ValidationError(_("Enter text."))
        return data


class SubmissionSerializer(ColumnSerializer[Submission]):
    form_id = serializers.UUIDField()
    form_name = serializers.CharField(source="form.name")
    contact_id = serializers.UUIDField(allow_null=True)
    contact_name = serializers.CharField(source="contact.display_name", allow_null=True)
    values = serializers.DictField(child=AnswerField())
    fields = SubmittedFieldSerializer(many=True)  # type: ignore[assignment]

    class Meta:
        model = Submission
        fields = (
            "id",
            "form_id",
            "form_name",
            "contact_id",
            "contact_name",
            "values",
            "fields",
            "page_title",
            "created_at",
        )


class AnswersSerializer(Serializer):
    values = serializers.DictField(child=AnswerField(allow_null=True))


class SubmissionReceiptSerializer(Serializer):
    id = serializers.UUIDField()
    success_message = serializers.CharField()
    redirect_url = serializers.CharField()


class CsvLinkSerializer(Serializer):
    url = serializers.CharField()
