from functools import lru_cache
from typing import Any

from django.db import models
from django_filters import rest_framework as filters
from django_filters.utils import translate_validation
from rest_framework.request import Request


@lru_cache(maxsize=256)
def narrow_filterset(filterset_class: Any, model: Any, names: frozenset[str]) -> Any:
    """Return a subclass with only the filters in `names`, and the required ones."""
    subclass: Any = type(filterset_class.__name__, (filterset_class,), {})
    subclass.base_filters = {
        name: declared_filter
        for name, declared_filter in filterset_class.base_filters.items()
        if name in names or declared_filter.extra["required"]
    }
    # django-filter would define the form class again for each request.
    form_class = subclass(queryset=model.objects.none()).get_form_class()
    subclass.get_form_class = lambda _self: form_class
    return subclass


class FilterBackend(filters.DjangoFilterBackend):
    """Builds only the filters that the request names, since each is copied twice a request."""

    def filter_queryset(
        self, request: Request, queryset: models.QuerySet[Any], view: Any
    ) -> models.QuerySet[Any]:
        filterset_class = getattr(view, "filterset_class", None)
        names = filterset_class and filterset_class.base_filters.keys() & request.query_params
        if not names:
            return queryset
        model: Any = queryset.model
        filterset_class = narrow_filterset(filterset_class, model, frozenset(names))
        filterset = filterset_class(request.query_params, queryset, request=request)
        if not filterset.is_valid():
            raise translate_validation(filterset.errors)
        return filterset.filter_queryset(queryset)  # type: ignore[no-any-return]
