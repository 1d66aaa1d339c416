"""The active organization, and the only generic lookups that cross organizations."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import lru_cache, wraps
from typing import TYPE_CHECKING, Any, ClassVar, ParamSpec, TypeVar
from uuid import UUID

from django.db import models
from django_scopes import ScopedManager, ScopeError, get_scope, scope, scopes_disabled

ModelT = TypeVar("ModelT", bound=models.Model)
Parameters = ParamSpec("Parameters")
QuerySetT = TypeVar("QuerySetT", bound="models.QuerySet[Any, Any]")

if TYPE_CHECKING:
    BaseScopedManager = models.Manager
else:
    BaseScopedManager = type(ScopedManager(organization="organization"))


@lru_cache(maxsize=1024)
def build_scoped_queryset(
    model: type[models.Model], organization_id: UUID, condition: models.Q
) -> models.QuerySet[Any]:
    """Build a queryset that is only ever copied, so it holds filters and never rows."""
    return models.QuerySet(model).filter(organization=organization_id).filter(condition)


class TenantManager(BaseScopedManager[ModelT]):
    """Filters by the active organization, and raises ScopeError when there is none."""

    condition: ClassVar[models.Q] = models.Q()

    def get_queryset(self) -> models.QuerySet[ModelT]:
        active_scope = get_scope()
        if active_scope.get("_enabled"):
            # A copy takes a tenth of the time that resolving the filters again would.
            organization_id = get_active_organization_id()
            return build_scoped_queryset(self.model, organization_id, self.condition).all()
        queryset = super().get_queryset()
        # Outside a scope, DRF still inspects the disabled queryset, and filter() would raise.
        return queryset.filter(self.condition) if type(queryset) is models.QuerySet else queryset


@contextmanager
def organization_scope(organization_id: UUID | str) -> Iterator[None]:
    # UUID() rejects None, which django-scopes would read as "all organizations".
    with scope(organization=UUID(str(organization_id))):
        yield


def get_active_organization_id() -> UUID:
    organization_id: UUID | None = get_scope().get("organization")
    if organization_id is None:
        raise ScopeError("No organization is active: enter organization_scope() first.")
    return organization_id


def reuse_queryset(build: Callable[Parameters, QuerySetT]) -> Callable[Parameters, QuerySetT]:
    """Call `build` once for each organization and arguments, and return copies of its queryset.

    This saves resolving annotations again, and keeps no rows. `build` must run no query, and must
    not read the time or an attribute of the organization.
    """

    @lru_cache(maxsize=128)
    def build_in_scope(organization_id: UUID, *args: Any, **kwargs: Any) -> QuerySetT:
        with organization_scope(organization_id):
            return build(*args, **kwargs)

    @wraps(build)
    def copy_queryset(*args: Any, **kwargs: Any) -> QuerySetT:
        return build_in_scope(get_active_organization_id(), *args, **kwargs).all()

    return copy_queryset


def find_organization_id(model: type[models.Model], **lookup: Any) -> UUID | None:
    """Resolve a public link or a webhook to the organization of the row matching `lookup`."""
    with scopes_disabled():
        rows = model._default_manager.filter(**lookup)
        return rows.values_list("organization_id", flat=True).first()


def list_organization_ids(model: type[models.Model], condition: models.Q) -> list[UUID]:
    """List the organizations that have a row matching `condition`, for periodic tasks."""
    rows = model._base_manager.filter(condition).order_by()
    return list(rows.values_list("organization_id", flat=True).distinct())


def delete_matching_rows(model: type[models.Model], condition: models.Q) -> None:
    """Delete the rows matching `condition` in every organization, for periodic tasks."""
    for organization_id in list_organization_ids(model, condition):
        with organization_scope(organization_id):
            model._default_manager.filter(condition).delete()
