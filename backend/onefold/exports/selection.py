"""Selects the rows that an archive holds."""

from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from onefold.accounts.models import User
from onefold.core.models import Organization
from onefold.core.relations import (
    AnyModel,
    list_foreign_keys,
    list_hooks,
    list_organization_rows,
    list_references,
)
from onefold.core.tenancy import get_active_organization_id
from onefold.exports import rules
from onefold.files.models import StoredFile

RowsByModel = dict[AnyModel, QuerySet[Any]]


def list_referenced_users() -> QuerySet[User]:
    exported_models = rules.list_exported_models()
    user_ids: set[UUID] = set()
    for field in list_references(User):
        if field.model in exported_models:
            rows = list_organization_rows(field.model).exclude(**{field.name: None}).order_by()
            user_ids.update(rows.values_list(field.attname, flat=True).distinct())
    return User.objects.filter(id__in=user_ids)


def list_exported_rows(model: AnyModel) -> QuerySet[Any]:
    if model is Organization:
        return Organization.objects.filter(id=get_active_organization_id())
    if model is User:
        return list_referenced_users()
    if model is StoredFile:
        return StoredFile.objects.filter(is_export=False)
    return list_organization_rows(model)


def select_all_rows() -> RowsByModel:
    return {model: list_exported_rows(model) for model in rules.list_exported_models()}


def find_linked_file_ids(rows_by_model: RowsByModel) -> set[UUID]:
    file_ids: set[UUID] = set()
    for model, rows in rows_by_model.items():
        for field in list_foreign_keys(model):
            if field.related_model is StoredFile:
                file_ids.update(
                    rows.exclude(**{field.name: None}).values_list(field.name, flat=True)
                )
    return file_ids


def select_readable_rows(reader_id: UUID | None) -> RowsByModel:
    """Leave out the rows that are private to other users, and the files that only those link."""
    rows_by_model = select_all_rows()
    private_file_ids: set[UUID] = set()
    for list_private_rows in list_hooks("export_rules", "list_private_rows"):
        private_rows_by_model = list_private_rows(reader_id)
        private_file_ids |= find_linked_file_ids(private_rows_by_model)
        for model, private_rows in private_rows_by_model.items():
            is_private = Exists(private_rows.filter(pk=OuterRef("pk")))
            rows_by_model[model] = rows_by_model[model].filter(~is_private)
    if private_file_ids:
        private_file_ids -= find_linked_file_ids(rows_by_model)
        rows_by_model[StoredFile] = rows_by_model[StoredFile].exclude(id__in=private_file_ids)
    return rows_by_model
