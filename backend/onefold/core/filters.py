from typing import Any

from django.db import models
from django_filters import rest_framework as filters
from rest_framework.request import Request


class FilterBackend(filters.DjangoFilterBackend):
    """Builds the view's FilterSet only for a request that names one of its filters."""

    def filter_queryset(
        self, request: Request, queryset: models.QuerySet[Any], view: Any
    ) -> models.QuerySet[Any]:
        filterset_class = getattr(view, "filterset_class", None)
        if filterset_class and not filterset_class.base_filters.keys().isdisjoint(
            request.query_params
        ):
            queryset = super().filter_queryset(request, queryset, view)
        return queryset
