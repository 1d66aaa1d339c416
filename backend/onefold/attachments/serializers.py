from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.attachments.models import Attachment
from onefold.contacts.models import Contact
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    RecordSerializer,
    RelatedIdField,
)
from onefold.deals.models import Deal
from onefold.files.fields import FileIdField, FileUrlField


class AttachmentSerializer(RecordSerializer, ColumnSerializer[Attachment]):
    file_id = FileIdField(source="file")
    url = FileUrlField(source="file_id")
    content_type = serializers.CharField(source="file.content_type", read_only=True)
    size_bytes = serializers.IntegerField(source="file.size_bytes", read_only=True)
    uploader_name = serializers.CharField(
        source="file.uploader.display_name", read_only=True, allow_null=True
    )
    contact_id = RelatedIdField(
        source="contact", queryset=Contact.objects, allow_null=True, required=False
    )
    deal_id = RelatedIdField(source="deal", queryset=Deal.objects, allow_null=True, required=False)

    class Meta:
        model = Attachment
        fields = (
            *RECORD_FIELDS,
            "name",
            "file_id",
            "url",
            "content_type",
            "size_bytes",
            "uploader_name",
            "contact_id",
            "deal_id",
        )
        extra_kwargs = {"name": {"required": False}}

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if self.instance:
            if not all(
                self.instance.has_value(name, values[name]) for name in values.keys() - {"name"}
            ):
                raise serializers.ValidationError(_("Only an attachment's name can change."))
            return values
        if bool(values.get("contact")) == bool(values.get("deal")):
            raise serializers.ValidationError(_("Choose either a contact or a deal."))
        return {"name": values["file"].name, **values}
