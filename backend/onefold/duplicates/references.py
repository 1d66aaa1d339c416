"""Repoints every reference to a contact: foreign keys, bare UUID columns and ids inside JSON."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import models

from onefold.contacts.models import Contact
from onefold.core.realtime import publish_change
from onefold.core.references import replace_id_in_json
from onefold.core.relations import (
    AnyModel,
    list_organization_rows,
    list_references,
    list_tenant_models,
)

# Large tables without a foreign key to a contact, whose UUID and JSON columns name none.
UNSCANNED_MODELS = {"contacts.Contact", "core.IdempotencyRecord", "scheduling.Recording"}


def list_columns(model: AnyModel, field_class: type[Any]) -> list[str]:
    fields = model._meta.concrete_fields
    return [each.name for each in fields if isinstance(each, field_class) and not each.primary_key]


def replace_bare_ids(source: Contact, new_ids: Mapping[UUID, UUID]) -> None:
    """Replace each key of `new_ids` with its value. Call it before move_foreign_keys().

    In a table with a foreign key to a contact, the rows of other contacts are not read.
    """
    link_names = {field.model: field.name for field in list_references(Contact)}
    for model in list_tenant_models():
        if model._meta.label in UNSCANNED_MODELS:
            continue
        rows = linked_rows = list_organization_rows(model)
        if link_name := link_names.get(model):
            linked_rows = rows.filter(**{link_name: source})
            rows = rows.filter(models.Q(**{link_name: source}) | models.Q(**{link_name: None}))
        for old_id, new_id in new_ids.items():
            for column in list_columns(model, models.UUIDField):
                rows.filter(**{column: old_id}).update(**{column: new_id})
            for column in list_columns(model, models.JSONField):
                replace_id_in_json(linked_rows, column, old_id, new_id)


def move_foreign_keys(target: Contact, source: Contact) -> None:
    for field in list_references(Contact):
        rows = list_organization_rows(field.model).filter(**{field.name: source})
        if rows.update(**{field.name: target}) and hasattr(field.model, "resource_name"):
            publish_change(field.model.resource_name)
