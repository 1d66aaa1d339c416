"""Ids that a row holds outside a foreign key."""

from typing import Any
from uuid import UUID

from django.db import models
from django.db.models.functions import Cast, Replace


def replace_id_in_json(rows: models.QuerySet[Any], column: str, old_id: UUID, new_id: UUID) -> None:
    text = Cast(column, models.TextField())
    replaced_text = Replace(text, models.Value(str(old_id)), models.Value(str(new_id)))
    matches = rows.alias(json_text=text).filter(json_text__contains=str(old_id))
    matches.update(**{column: Cast(replaced_text, models.JSONField())})
