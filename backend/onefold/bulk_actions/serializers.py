from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.accounts.fields import StaffUserField
from onefold.bulk_actions.models import BulkAction, BulkActionType
from onefold.contacts.filter_serializers import ContactFilterValuesSerializer
from onefold.contacts.filters import apply_filter_values
from onefold.contacts.models import MAX_TAG_LENGTH, Contact
from onefold.core.serializers import ColumnSerializer, Row, Serializer

MAX_ID_COUNT = 5000
REQUESTABLE_TYPES = [value for value in BulkActionType.values if value != BulkActionType.RESTORE]


class BulkActionSerializer(ColumnSerializer[BulkAction]):
    class Meta:
        model = BulkAction
        fields = (
            "id",
            "type",
            "status",
            "total_count",
            "processed_count",
            "changed_count",
            "skipped_count",
            "created_at",
        )


class BulkActionInputSerializer(Serializer):
    """Selects contacts by `ids` or by `filters`, where an empty object selects all of them."""

    type = serializers.ChoiceField(REQUESTABLE_TYPES)
    ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_ID_COUNT, required=False
    )
    filters = ContactFilterValuesSerializer(required=False)
    excluded_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_ID_COUNT, required=False
    )
    tag = serializers.CharField(
        max_length=MAX_TAG_LENGTH, required=False, help_text="For `tag` and `untag`."
    )
    owner_id = StaffUserField(
        source="new_owner", allow_null=True, required=False, help_text="For `assign`."
    )

    def validate(self, values: Row) -> Row:
        if ("ids" in values) == ("filters" in values):
            raise serializers.ValidationError(_("Send either ids or filters."))
        required_message = self.error_messages["required"]
        if values["type"] in {BulkActionType.TAG, BulkActionType.UNTAG} and "tag" not in values:
            raise serializers.ValidationError({"tag": required_message})
        if values["type"] == BulkActionType.ASSIGN and "new_owner" not in values:
            raise serializers.ValidationError({"ownerId": required_message})
        contacts = Contact.objects.exclude(id__in=values.pop("excluded_ids", []))
        if "ids" in values:
            contacts = contacts.filter(id__in=values.pop("ids"))
        else:
            contacts = apply_filter_values(contacts, values.pop("filters"))
        return {**values, "contacts": contacts}
