from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db.models import Count, Exists, Func, OuterRef, Q, QuerySet, TextField
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.contacts import filters, notes, serializers, services
from onefold.contacts.aliases import AliasingViewSet
from onefold.contacts.filter_serializers import ContactSourcesSerializer, SavedFilterSerializer
from onefold.contacts.models import Contact, Note, SavedFilter, Tag
from onefold.contacts.search import get_search_terms, parametrize_terms, select_matches
from onefold.core.actors import STAFF_ROLES, TEAM_ROLES
from onefold.core.models import Event
from onefold.core.pagination import ReusableQuery
from onefold.core.serializers import CountSerializer, Row
from onefold.core.viewsets import ListViewSet, RecordViewSet

TAG_SAMPLE_SIZE = 100
MAX_SOURCE_COUNT = 200


class ContactViewSet(AliasingViewSet):
    # Educators read contacts in order to enroll them.
    roles = STAFF_ROLES
    write_roles = TEAM_ROLES
    queryset = Contact.objects.none()
    serializer_class = serializers.ContactSerializer
    filterset_class = filters.ContactFilters
    orderings = {
        "name": "sort_name",
        "score": "score",
        "updatedAt": "updated_at",
        "createdAt": "created_at",
    }
    default_ordering = "name"

    def should_select_ids_first(self) -> bool:
        query = self.request.query_params
        return bool(query.get("search")) and query.get("ordering", "name").endswith("name")

    def get_reusable_query(self) -> ReusableQuery | None:
        """The whole list and a plain search are the most frequent requests."""
        query = self.request.query_params
        search = query.get("search", "")
        filter_names = self.filterset_class.base_filters.keys() & query
        if filter_names - {"search"} or len(search) > filters.MAX_SEARCH_LENGTH:
            return None
        return ReusableQuery(select_matches, *parametrize_terms(get_search_terms(search)))

    def create_record(self, values: Row) -> Contact:
        # A create that is sent again after a merge must not recreate the merged contact.
        if "id" in values and (survivor_id := Contact.find_current_id(values["id"])):
            return Contact.including_deleted.get(id=survivor_id)
        return services.create_contact(self.actor, values)

    def update_record(self, record: Contact, values: Row) -> None:
        services.update_contact(self.actor, record, values)

    @extend_schema(responses=CountSerializer, filters=True)
    @action(detail=False)
    def count(self, request: Request) -> Response:
        return Response({"count": self.filter_queryset(self.get_queryset()).count()})

    @extend_schema(responses=ContactSourcesSerializer)
    @action(detail=False)
    def sources(self, request: Request) -> Response:
        """List the 200 most frequent sources."""
        groups = Contact.objects.exclude(source="").values("source").annotate(count=Count("*"))
        rows = groups.order_by("-count", "source")[:MAX_SOURCE_COUNT]
        return Response({"sources": [row["source"] for row in rows]})


class SavedFilterViewSet(RecordViewSet[SavedFilter]):
    roles = TEAM_ROLES
    queryset = SavedFilter.objects.none()
    serializer_class = SavedFilterSerializer
    filterset_class = filters.SavedFilterFilters
    default_ordering = "createdAt"


class TimelineViewSet(ListViewSet[Event]):
    roles = TEAM_ROLES
    queryset = Event.objects.none()
    serializer_class = serializers.TimelineEntrySerializer

    def list(self, request: Request, **kwargs: Any) -> Response:
        if not Contact.objects.filter(id=kwargs["id"]).exists():
            raise NotFound
        return super().list(request)

    def filter_queryset(self, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(contact_id=self.kwargs["id"])


class TagViewSet(ListViewSet[Tag]):
    roles = STAFF_ROLES
    queryset = Tag.objects.none()
    serializer_class = serializers.TagSerializer
    filterset_class = filters.TagFilters
    orderings = {"name": "name"}
    default_ordering = "name"

    def get_queryset(self) -> QuerySet[Tag]:
        names = Func(
            OuterRef("name"),
            template="ARRAY[%(expressions)s]",
            output_field=ArrayField(TextField()),
        )
        # The index returns every contact with a tag, so common tags are looked for in a sample.
        sample = Contact.objects.order_by("sort_name").values("id")[:TAG_SAMPLE_SIZE]
        common_names = Contact.objects.filter(id__in=sample).values(
            name=Func("tags", function="unnest", output_field=TextField())
        )
        is_in_use = Exists(Contact.objects.filter(tags__contains=names))
        return Tag.objects.filter(Q(name__in=common_names) | is_in_use)


class NoteViewSet(RecordViewSet[Note]):
    roles = TEAM_ROLES
    queryset = Note.objects.none()
    serializer_class = serializers.NoteSerializer
    filterset_class = filters.NoteFilters

    def get_queryset(self) -> QuerySet[Note]:
        return Note.objects.filter(contact__deleted_at=None)

    def create_record(self, values: Row) -> Note:
        return notes.create_note(self.actor, values)

    def update_record(self, record: Note, values: Row) -> None:
        notes.update_note(self.actor, record, values.get("body", record.body))

    def delete_record(self, record: Note) -> None:
        notes.delete_note(self.actor, record)
