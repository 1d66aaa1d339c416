from typing import ClassVar, Self

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils.translation import gettext_lazy as _

from onefold.core.models import Record, UndeletedManager
from onefold.core.search import PENDING_LIST_KILOBYTES
from onefold.core.tenancy import TenantManager

MAX_FIELD_COUNT = 50
MAX_CHOICE_COUNT = 200
MAX_LABEL_LENGTH = 80
CUSTOM_PREFIX = "custom."


class RecordType(models.TextChoices):
    CONTACT = "contact"
    DEAL = "deal"


class ValueType(models.TextChoices):
    TEXT = "text"
    NUMBER = "number"
    MONEY = "money"
    DATE = "date"
    CHOICE = "choice"
    CHECKBOX = "checkbox"
    LINK = "link"


class CustomField(Record):
    """A definition. A deleted one keeps its row, so that its key is never assigned again."""

    resource_name = "custom-fields"

    record_type = models.CharField(choices=RecordType)
    key = models.CharField(editable=False)
    label = models.CharField(_("label"), max_length=MAX_LABEL_LENGTH)
    value_type = models.CharField(choices=ValueType)
    # [{"key", "label", "is_archived"}]. An archived choice remains valid, but is not offered.
    choices = models.JSONField(default=list, blank=True)
    order = models.PositiveSmallIntegerField(default=0, editable=False)
    deleted_at = models.DateTimeField(null=True, editable=False)
    # True from the deletion until a worker has removed the key from every record.
    is_purge_pending = models.BooleanField(default=False, editable=False)

    objects: ClassVar[UndeletedManager[Self]] = UndeletedManager()
    including_deleted: ClassVar[TenantManager[Self]] = TenantManager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organization", "record_type", "key"], name="custom_field_key_unique"
            )
        ]

    @property
    def reference(self) -> str:
        """The field's name in merge fields, form mappings and import mappings."""
        return CUSTOM_PREFIX + self.key


class CustomValuesModel(models.Model):
    """A record with custom values, keyed by CustomField.key. An empty value has no key."""

    custom_record_type: ClassVar[RecordType]

    custom_values = models.JSONField(default=dict, blank=True)

    class Meta:
        abstract = True


def create_values_index(name: str) -> GinIndex:
    return GinIndex(
        fields=["custom_values"], name=name, gin_pending_list_limit=PENDING_LIST_KILOBYTES
    )


def list_fields(record_type: str) -> list[CustomField]:
    return list(CustomField.objects.filter(record_type=record_type).order_by("order", "id"))


def load_fields_by_key(record_type: str) -> dict[str, CustomField]:
    """Include deleted fields, which queued edits and saved conditions may still name."""
    fields = CustomField.including_deleted.filter(record_type=record_type)
    return {field.key: field for field in fields}
