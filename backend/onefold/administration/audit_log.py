"""The audit log: the event table, with each record's current name."""

from collections import defaultdict
from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet, TextField, Value
from django.db.models.fields.json import KT
from django.db.models.functions import Cast, Coalesce
from django_filters import rest_framework as filters
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts.models import Member
from onefold.core.actors import ADMIN_ROLES
from onefold.core.events import get_event_subject
from onefold.core.models import Event
from onefold.core.relations import AnyModel, list_organization_rows, list_tenant_models
from onefold.core.serializers import ColumnSerializer, Row
from onefold.core.tenancy import reuse_queryset
from onefold.core.viewsets import ListViewSet

# The first of these columns that a model has names its rows.
NAME_COLUMNS = ("display_name", "number", "title", "name")


@cache
def get_name_lookups() -> dict[str, tuple[AnyModel, str]]:
    """Map the subject of an event type, such as `deal`, to its model and naming column."""
    lookups: dict[str, tuple[AnyModel, str]] = {"member": (Member, "user__display_name")}
    for model in list_tenant_models():
        columns = {field.name for field in model._meta.concrete_fields}
        if column := next((column for column in NAME_COLUMNS if column in columns), None):
            lookups[get_event_subject(model)] = (model, column)
    return lookups


@reuse_queryset
def list_audit_entries() -> QuerySet[Event]:
    stored_name = Coalesce(KT("data__name"), Value(""), output_field=TextField())
    return Event.objects.annotate(record_name=stored_name, role=KT("data__role"))


@reuse_queryset
def list_record_names(subject: str) -> QuerySet[Any, tuple[UUID, str]]:
    model, column = get_name_lookups()[subject]
    return list_organization_rows(model).order_by().values_list("id", Cast(column, TextField()))


def add_record_names(entries: list[Row]) -> None:
    """Read names at request time, so that the log keeps no name of an erased person."""
    record_ids: defaultdict[str, set[UUID]] = defaultdict(set)
    for entry in entries:
        record_ids[entry["type"].partition(".")[0]].add(entry["recordId"])
    queries = [
        list_record_names(subject).filter(id__in=ids)
        for subject, ids in record_ids.items()
        if subject in get_name_lookups()
    ]
    names = dict(queries[0].union(*queries[1:], all=True)) if queries else {}
    for entry in entries:
        entry["recordName"] = names.get(entry["recordId"]) or entry["recordName"]


class AuditEntrySerializer(ColumnSerializer[Event]):
    actor_id = serializers.UUIDField(allow_null=True)
    actor_name = serializers.CharField(source="actor.display_name", allow_null=True)
    record_name = serializers.CharField()
    role = serializers.CharField(allow_null=True, help_text="The role that the event granted.")

    class Meta:
        model = Event
        fields = (
            "id",
            "type",
            "resource",
            "record_id",
            "record_name",
            "role",
            "actor_id",
            "actor_name",
            "source",
            "created_at",
        )


class AuditFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)
    actorId = filters.UUIDFilter("actor_id")
    resource = filters.BaseInFilter("resource")

    def filter_search(self, events: QuerySet[Event], _name: str, query: str) -> QuerySet[Event]:
        members = Member.objects.filter(user__display_name__unaccent__icontains=query)
        return events.filter(Q(type__icontains=query) | Q(actor__in=members.values("user")))


class AuditLogViewSet(ListViewSet[Event]):
    roles = ADMIN_ROLES
    queryset = Event.objects.none()
    serializer_class = AuditEntrySerializer
    filterset_class = AuditFilters

    def get_queryset(self) -> QuerySet[Event]:
        return list_audit_entries()

    def list(self, request: Request, **kwargs: Any) -> Response:
        response = super().list(request)
        add_record_names(response.data["results"])
        return response
