from collections.abc import Iterable
from typing import Any

from rest_framework import serializers

from onefold.accounts.fields import StaffUserField
from onefold.contacts.fields import (
    EmailField,
    PhoneField,
    ScorePointsField,
    ScoreReasonsField,
    UniqueListField,
)
from onefold.contacts.models import (
    MAX_ADDITIONAL_VALUE_COUNT,
    MAX_TAG_COUNT,
    MAX_TAG_LENGTH,
    Contact,
    Note,
    ScoreSource,
    Tag,
)
from onefold.core.actors import Role
from onefold.core.models import Event
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    RecordSerializer,
    RelatedIdField,
    Row,
    TextField,
)
from onefold.custom_fields.fields import CustomValuesField
from onefold.custom_fields.models import RecordType


class ContactSerializer(RecordSerializer, ColumnSerializer[Contact]):
    email = EmailField(max_length=254, allow_blank=True, required=False)
    phone = PhoneField(max_length=60, allow_blank=True, required=False)
    additional_emails = UniqueListField(
        child=EmailField(allow_blank=True), max_length=MAX_ADDITIONAL_VALUE_COUNT, required=False
    )
    additional_phones = UniqueListField(
        child=PhoneField(allow_blank=True), max_length=MAX_ADDITIONAL_VALUE_COUNT, required=False
    )
    tags = UniqueListField(
        child=TextField(max_length=MAX_TAG_LENGTH, allow_blank=True),
        max_length=MAX_TAG_COUNT,
        required=False,
    )
    owner_id = StaffUserField(source="owner", allow_null=True, required=False)
    custom_values = CustomValuesField(RecordType.CONTACT)
    score_reasons = ScoreReasonsField()
    score_points = ScorePointsField(source="score_reasons")

    class Meta:
        model = Contact
        fields = (
            *RECORD_FIELDS,
            "display_name",
            "first_name",
            "last_name",
            "company",
            "job_title",
            "email",
            "phone",
            "additional_emails",
            "additional_phones",
            "address",
            "website",
            "tags",
            "source",
            "owner_id",
            "email_subscribed",
            "sms_subscribed",
            "custom_values",
            "score",
            "score_reasons",
            "score_points",
            "score_source",
            "last_activity_at",
        )

    @classmethod
    def build_keyed_rows(
        cls, value_rows: Iterable[tuple[Any, ...]], key_column: str, context: Row | None
    ) -> list[tuple[Any, Row]]:
        """Hide the AI's reasons from educators, who may not read the records behind them."""
        keyed_rows = super().build_keyed_rows(value_rows, key_column, context)
        actor = (context or {}).get("actor")
        if actor and actor.role == Role.EDUCATOR:
            for _key, row in keyed_rows:
                if row["scoreSource"] == ScoreSource.AI:
                    row.update(scoreReasons=[], scorePoints=[])
        return keyed_rows


class TagSerializer(ColumnSerializer[Tag]):
    class Meta:
        model = Tag
        fields = ("id", "name")


class NoteSerializer(RecordSerializer, ColumnSerializer[Note]):
    contact_id = RelatedIdField(source="contact", queryset=Contact.objects)
    author_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Note
        fields = (*RECORD_FIELDS, "contact_id", "author_id", "body")


class TimelineEntrySerializer(ColumnSerializer[Event]):
    actor_name = serializers.CharField(source="actor.display_name", allow_null=True)
    data = serializers.DictField()  # type: ignore[assignment]

    class Meta:
        model = Event
        fields = (
            "id",
            "type",
            "resource",
            "record_id",
            "actor_name",
            "source",
            "data",
            "created_at",
        )
