from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, TypeVar

from django.http import Http404
from django.shortcuts import get_object_or_404

from onefold.core.models import TenantModel
from onefold.core.tenancy import find_organization_id, organization_scope

TenantModelT = TypeVar("TenantModelT", bound=TenantModel)


@contextmanager
def open_public_record(
    model: type[TenantModelT], *related_names: str, **lookup: Any
) -> Iterator[TenantModelT]:
    """Yield the row that a public link names, in its organization's scope, or raise Http404."""
    organization_id = find_organization_id(model, **lookup)
    if organization_id is None:
        raise Http404
    with organization_scope(organization_id):
        rows = model.objects.select_related("organization", *related_names)
        yield get_object_or_404(rows, **lookup)
