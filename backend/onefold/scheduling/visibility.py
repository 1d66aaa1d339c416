from typing import TypeVar

from django.db.models import Model, QuerySet

from onefold.core.actors import Actor, Role

ModelT = TypeVar("ModelT", bound=Model)


def filter_visible(actor: Actor, rows: QuerySet[ModelT], user_lookup: str) -> QuerySet[ModelT]:
    """An educator sees only their own calendar. Other staff see the team's."""
    return rows.filter(**{user_lookup: actor.user_id}) if actor.role == Role.EDUCATOR else rows
