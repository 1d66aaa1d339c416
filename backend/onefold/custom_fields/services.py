from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.jobs import enqueue_on_commit
from onefold.core.models import Organization
from onefold.core.realtime import publish_change
from onefold.core.serializers import Row
from onefold.core.text import fold_text
from onefold.custom_fields.keys import generate_key
from onefold.custom_fields.models import MAX_FIELD_COUNT, CustomField, ValueType, list_fields
from onefold.custom_fields.tasks import purge_deleted_values


def lock_definitions(actor: Actor) -> None:
    Organization.objects.select_for_update(no_key=True).get(id=actor.organization.id)


def check_label(field: CustomField) -> None:
    """Labels are unique, since an import and a CSV export identify a column by its label."""
    others = [other for other in list_fields(field.record_type) if other.id != field.id]
    if fold_text(field.label) in {fold_text(other.label) for other in others}:
        raise ValidationError({"label": _("Another field already has this name.")})


def build_choices(field: CustomField, sent_choices: list[Row]) -> list[Row]:
    """Match `sent_choices` with the stored ones by key or label, and archive those left out."""
    if field.value_type != ValueType.CHOICE:
        return []
    active_choices = [choice for choice in sent_choices if not choice.get("is_archived")]
    if not active_choices:
        raise ValidationError({"choices": _("Add at least one choice.")})
    if len({fold_text(choice["label"]) for choice in active_choices}) < len(active_choices):
        raise ValidationError({"choices": _("Each choice needs a different name.")})
    unmatched = {choice["key"]: choice for choice in field.choices}
    sent_keys = {choice.get("key") for choice in active_choices}
    keys_by_label = {
        fold_text(choice["label"]): key for key, choice in unmatched.items() if key not in sent_keys
    }
    used_keys = set(unmatched)
    choices = []
    for choice in active_choices:
        key = choice.get("key") or keys_by_label.get(fold_text(choice["label"]))
        if unmatched.pop(key, None) is None:
            key = generate_key(choice["label"], used_keys, "choice")
            used_keys.add(key)
        choices.append({"key": key, "label": choice["label"], "is_archived": False})
    return choices + [{**choice, "is_archived": True} for choice in unmatched.values()]


@transaction.atomic(savepoint=False)
def create_field(actor: Actor, values: Row) -> CustomField:
    lock_definitions(actor)
    field = CustomField(**{**values, "choices": []})
    siblings = list(CustomField.including_deleted.filter(record_type=field.record_type))
    orders = [sibling.order for sibling in siblings if not sibling.deleted_at]
    if len(orders) >= MAX_FIELD_COUNT:
        raise ValidationError(_("You can have up to %d custom fields here.") % MAX_FIELD_COUNT)
    check_label(field)
    field.key = generate_key(field.label, {sibling.key for sibling in siblings}, "field")
    field.order = max(orders, default=-1) + 1
    field.choices = build_choices(field, values.get("choices", []))
    field.save()
    record_event(actor, "created", field, name=field.label)
    return field


@transaction.atomic(savepoint=False)
def update_field(actor: Actor, field: CustomField, values: Row) -> None:
    lock_definitions(actor)
    for name, api_name in (("record_type", "recordType"), ("value_type", "valueType")):
        if values.get(name, getattr(field, name)) != getattr(field, name):
            raise ValidationError({api_name: _("This cannot be changed. Add a new field instead.")})
    if "choices" in values:
        values = {**values, "choices": build_choices(field, values["choices"])}
    if field.assign_values(values):
        check_label(field)
        field.save()
        record_event(actor, "updated", field, name=field.label)


@transaction.atomic(savepoint=False)
def reorder_fields(record_type: str, field_ids: list[UUID]) -> None:
    """Put the fields of `field_ids` first, in that order. The others follow in theirs."""
    indexes = {field_id: index for index, field_id in enumerate(field_ids)}
    fields = sorted(list_fields(record_type), key=lambda each: indexes.get(each.id, len(field_ids)))
    for order, field in enumerate(fields):
        field.assign_values({"order": order})
    CustomField.objects.bulk_update(fields, ["order", "updated_at"])
    publish_change(CustomField.resource_name)


@transaction.atomic(savepoint=False)
def delete_field(actor: Actor, field: CustomField) -> None:
    field.assign_values({"deleted_at": timezone.now(), "is_purge_pending": True})
    field.save()
    record_event(actor, "deleted", field, name=field.label)
    enqueue_on_commit(purge_deleted_values, str(field.organization_id))
