"""Serializer fields for modules that link files."""

from typing import Any
from uuid import UUID

from django.db import models
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.core.serializers import ConvertedField, ModelSerializer, RelatedIdField
from onefold.files.links import get_caller_file_url
from onefold.files.models import StoredFile
from onefold.files.services import list_accessible_files


class FileIdField(RelatedIdField):
    """The id of a file that the caller may read, or that the edited record already links."""

    def __init__(self, **options: Any) -> None:
        super().__init__(**{"queryset": StoredFile.objects, **options})

    def list_linked_ids(self) -> list[UUID]:
        is_many = isinstance(self.parent, serializers.ManyRelatedField)
        field: Any = self.parent if is_many else self
        record = getattr(field.parent, "instance", None)
        if not isinstance(record, models.Model):
            return []
        if is_many:
            return list(getattr(record, field.source).values_list("id", flat=True))
        file_id = getattr(record, f"{field.source}_id", None)
        return [file_id] if file_id else []

    def get_queryset(self) -> models.QuerySet[StoredFile]:
        actor = self.context.get("actor")
        if actor is None:
            return StoredFile.objects.none()
        linked_files = StoredFile.objects.filter(id__in=self.list_linked_ids())
        return list_accessible_files(actor) | linked_files


@extend_schema_field(OpenApiTypes.URI)
class FileUrlField(ConvertedField):
    """A signed URL for the file id in `source`, such as "receipt_id"."""

    def to_representation(self, value: UUID | None) -> str | None:
        return get_caller_file_url(value) if value else None


class FileSerializer(ModelSerializer[StoredFile]):
    url = FileUrlField(source="id")

    class Meta:
        model = StoredFile
        fields = (
            "id",
            "url",
            "name",
            "content_type",
            "size_bytes",
            "width",
            "height",
            "created_at",
        )
        read_only_fields = fields
