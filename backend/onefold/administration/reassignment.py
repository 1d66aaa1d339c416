"""Hands a departing member's records to another member, in every module."""

from contextlib import suppress
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import CASCADE, QuerySet
from django.utils import timezone

from onefold.accounts.models import Member, User
from onefold.core.models import Record
from onefold.core.realtime import publish_change
from onefold.core.relations import list_organization_rows, list_references

RESPONSIBILITY_FIELDS = {"owner", "assignee", "host"}
PERSONAL_FIELDS = {"user", "recipient"}


def update_rows(rows: QuerySet[Any], values: dict[str, Any]) -> None:
    """Update `rows`, except those whose new values would violate a constraint."""
    try:
        with transaction.atomic():
            rows.update(**values)
    except IntegrityError:
        for row_id in rows.values_list("pk", flat=True):
            with suppress(IntegrityError), transaction.atomic():
                rows.filter(pk=row_id).update(**values)


def reassign_records(user_id: UUID, successor_id: UUID | None) -> None:
    for field in list_references(User):
        if field.name in RESPONSIBILITY_FIELDS and (successor_id or field.null):
            values: dict[str, Any] = {field.attname: successor_id}
            if issubclass(field.model, Record):
                values["updated_at"] = timezone.now()
            update_rows(list_organization_rows(field.model).filter(**{field.name: user_id}), values)
            if resource_name := getattr(field.model, "resource_name", None):
                publish_change(resource_name)


def delete_personal_rows(user_id: UUID) -> None:
    """Delete the rows that serve this user alone, such as notifications and calendar feeds."""
    for field in list_references(User):
        is_personal = field.name in PERSONAL_FIELDS and field.remote_field.on_delete is CASCADE
        if is_personal and field.model is not Member:
            list_organization_rows(field.model).filter(**{field.name: user_id}).delete()
