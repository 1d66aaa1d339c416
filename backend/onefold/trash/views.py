from typing import Any, ClassVar

from django.db.models import Case, DateTimeField, F, OuterRef, QuerySet, Subquery, When
from django_filters import rest_framework as filters
from rest_framework import serializers

from onefold.contacts.models import Contact
from onefold.core.actors import TEAM_ROLES
from onefold.core.events import get_event_subject
from onefold.core.models import Event
from onefold.core.serializers import ColumnSerializer
from onefold.core.tenancy import reuse_queryset
from onefold.core.text import fold_text
from onefold.core.viewsets import ListViewSet
from onefold.deals.models import Deal
from onefold.tasks.models import Task
from onefold.trash.retention import RETENTION_PERIOD, build_signed_condition


class TrashEntrySerializer(ColumnSerializer[Any]):
    label = serializers.CharField()  # type: ignore[assignment]
    detail = serializers.CharField(
        allow_null=True, help_text="A contact's email, or the contact of a deal or a task."
    )
    deleted_at = serializers.DateTimeField()
    deleted_by_name = serializers.CharField(allow_null=True)
    purge_at = serializers.DateTimeField(
        allow_null=True, help_text="Null for a contact that is kept for a signed document."
    )

    class Meta:
        # Deals and tasks have the same columns and annotations.
        model = Contact
        fields = ("id", "label", "detail", "deleted_at", "deleted_by_name", "purge_at")


class TrashFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)

    def filter_search(self, records: QuerySet[Any], _name: str, query: str) -> QuerySet[Any]:
        for word in fold_text(query).split():
            records = records.filter(**{self.request.parser_context["view"].search_lookup: word})
        return records


class TrashViewSet(ListViewSet[Any]):
    roles = TEAM_ROLES
    serializer_class = TrashEntrySerializer
    filterset_class = TrashFilters
    orderings = {"deletedAt": "deleted_at"}
    default_ordering = "-deletedAt"
    label_column: ClassVar[str] = "title"
    detail_column: ClassVar[str] = "contact__display_name"
    search_lookup: ClassVar[str] = "title__folded__contains"

    @classmethod
    def build_purge_time(cls) -> Any:
        return F("deleted_at") + RETENTION_PERIOD

    def get_queryset(self) -> QuerySet[Any]:
        return self.list_entries(self.model)

    @classmethod
    @reuse_queryset
    def list_entries(cls, model: Any) -> QuerySet[Any]:
        deletions = Event.objects.filter(
            record_id=OuterRef("id"), contact=None, type=f"{get_event_subject(model)}.deleted"
        )
        records: QuerySet[Any] = model.including_deleted.annotate(
            label=F(cls.label_column),
            detail=F(cls.detail_column),
            deleted_by_name=Subquery(
                deletions.order_by("-created_at").values("actor__display_name")[:1]
            ),
            purge_at=cls.build_purge_time(),
        )
        return records.filter(deleted_at__isnull=False)


class ContactTrashViewSet(TrashViewSet):
    queryset = Contact.objects.none()
    label_column = "display_name"
    detail_column = "email"
    search_lookup = "search_text__contains"

    @classmethod
    def build_purge_time(cls) -> Any:
        return Case(
            When(build_signed_condition(), then=None),
            default=super().build_purge_time(),
            output_field=DateTimeField(),
        )


class DealTrashViewSet(TrashViewSet):
    queryset = Deal.objects.none()


class TaskTrashViewSet(TrashViewSet):
    queryset = Task.objects.none()
