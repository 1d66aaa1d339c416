from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.accounts.fields import StaffUserField
from onefold.contacts.models import Contact
from onefold.core.actors import Role
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    RecordSerializer,
    RelatedIdField,
)
from onefold.deals.models import Deal
from onefold.tasks.models import Task


class TaskSerializer(RecordSerializer, ColumnSerializer[Task]):
    contact_id = RelatedIdField(
        source="contact", queryset=Contact.objects, allow_null=True, required=False
    )
    contact_name = serializers.CharField(
        source="contact.display_name", read_only=True, allow_null=True
    )
    deal_id = RelatedIdField(source="deal", queryset=Deal.objects, allow_null=True, required=False)
    deal_title = serializers.CharField(source="deal.title", read_only=True, allow_null=True)
    assignee_id = StaffUserField(source="assignee", allow_null=True, required=False)

    class Meta:
        model = Task
        fields = (
            *RECORD_FIELDS,
            "title",
            "description",
            "due_at",
            "done",
            "completed_at",
            "recurrence",
            "recurrence_interval",
            "contact_id",
            "contact_name",
            "deal_id",
            "deal_title",
            "assignee_id",
        )

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if self.actor.role == Role.EDUCATOR:
            assignee_id = getattr(values.get("assignee"), "id", None)
            is_reassigned = "assignee" in values and assignee_id != self.actor.user_id
            if values.get("deal") or is_reassigned:
                message = _("Educators keep their own tasks, and cannot link them to deals.")
                raise serializers.ValidationError(message)
        return values
