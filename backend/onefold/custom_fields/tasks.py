"""Removes a deleted field's values in batches, so that no record stays locked for long."""

from datetime import timedelta
from typing import Any

from celery import shared_task
from django.apps import apps
from django.db import transaction
from django.db.models import F, Func, JSONField, Q, Value

from onefold.core.jobs import periodic_task
from onefold.core.realtime import publish_change
from onefold.core.tenancy import list_organization_ids, organization_scope
from onefold.custom_fields.models import CustomField, CustomValuesModel

PURGE_BATCH_SIZE = 1000


class RemoveKey(Func):
    arg_joiner = " - "
    template = "(%(expressions)s::text)"
    output_field = JSONField()


def get_record_model(record_type: str) -> Any:
    return next(
        model
        for model in apps.get_models()
        if issubclass(model, CustomValuesModel) and model.custom_record_type == record_type
    )


def purge_field(field: CustomField) -> None:
    model = get_record_model(field.record_type)
    records = model.including_deleted.filter(custom_values__has_key=field.key)
    while record_ids := list(records.values_list("id", flat=True)[:PURGE_BATCH_SIZE]):
        records.filter(id__in=record_ids).update(
            custom_values=RemoveKey(F("custom_values"), Value(field.key))
        )
    with transaction.atomic():
        CustomField.including_deleted.filter(id=field.id).update(is_purge_pending=False)
        publish_change(model.resource_name)


@shared_task
def purge_deleted_values(organization_id: str) -> None:
    with organization_scope(organization_id):
        for field in CustomField.including_deleted.filter(is_purge_pending=True):
            purge_field(field)


@periodic_task(timedelta(minutes=10))
def sweep_deleted_fields() -> None:
    for organization_id in list_organization_ids(CustomField, Q(is_purge_pending=True)):
        purge_deleted_values.delay(str(organization_id))
