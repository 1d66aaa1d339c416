"""Base viewsets for resources: read-only, editable, and editable with restore."""

from collections.abc import Callable
from functools import partial
from typing import Any, ClassVar, TypeVar

from django.db import models
from django.http import Http404
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.viewsets import GenericViewSet

from onefold.core.conflicts import find_conflicts
from onefold.core.cursors import prepare_statements
from onefold.core.errors import Conflict, EditConflict
from onefold.core.events import record_event
from onefold.core.filters import FilterBackend
from onefold.core.models import Record, RestorableRecord, TenantModel
from onefold.core.pagination import KeysetPagination, ReusableQuery, fetch_page, read_page
from onefold.core.serializers import ColumnSerializer, ModelSerializer, Row
from onefold.core.statements import Statement, select_by_id
from onefold.core.views import TenantView

TenantModelT = TypeVar("TenantModelT", bound=TenantModel)
RecordT = TypeVar("RecordT", bound=Record)
RestorableT = TypeVar("RestorableT", bound=RestorableRecord)

# The `http_method_names` of a RecordViewSet whose records cannot be edited.
METHODS_WITHOUT_PATCH = ["get", "post", "delete", "head", "options"]


def create_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)


class ListViewSet(TenantView, GenericViewSet[TenantModelT]):
    """Set `queryset = Model.objects.none()`. Override get_queryset() to narrow or annotate."""

    serializer_class: type[ModelSerializer[TenantModelT]]
    filter_backends = (FilterBackend,)
    pagination_class = KeysetPagination
    lookup_value_converter = "uuid"
    # Maps each value of the `ordering` parameter to a non-null column.
    orderings: ClassVar[dict[str, str]] = {"createdAt": "created_at"}
    default_ordering = "-createdAt"

    @property
    def model(self) -> type[TenantModelT]:
        return self.queryset.model  # type: ignore[union-attr]

    def get_queryset(self) -> models.QuerySet[TenantModelT]:
        return self.model.objects.all()

    def should_select_ids_first(self) -> bool:
        """See read_page(). Only a view whose rows need no annotation may return True."""
        return False

    def get_reusable_query(self) -> ReusableQuery | None:
        """Return an equivalent of this request's filtered queryset, for fetch_page()."""
        return None

    def list(self, request: Request, **kwargs: Any) -> Response:
        if query := self.get_reusable_query():
            read: Callable[..., Row] = partial(fetch_page, query)
        else:
            read = partial(read_page, self.filter_queryset(self.get_queryset()))
        paginator = KeysetPagination()
        page = read(
            self.serializer_class,
            paginator.get_order_by(request, self),
            paginator.get_limit(request),
            request.query_params.get("cursor", ""),
            self.get_serializer_context(),
            self.should_select_ids_first(),
        )
        return Response(page)


class ReadOnlyViewSet(ListViewSet[TenantModelT]):
    @property
    def shows_every_row(self) -> bool:
        return type(self).get_queryset is ListViewSet.get_queryset

    def retrieve(self, request: Request, pk: Any, **kwargs: Any) -> Response:
        return Response(self.read_row(pk))

    @prepare_statements()
    def read_row(self, pk: Any) -> Row:
        serializer_class, context = self.serializer_class, self.get_serializer_context()
        if self.shows_every_row and issubclass(serializer_class, ColumnSerializer):
            rows = list(serializer_class.read_rows_by_id([pk], context).values())
        else:
            rows = serializer_class.read_rows(self.get_queryset().filter(pk=pk), context)
        if not rows:
            raise NotFound
        return rows[0]

    @prepare_statements()
    def get_locked_object(self) -> TenantModelT:
        """Load the record that the path names, locked until the write commits."""
        if not self.shows_every_row:
            queryset = self.get_queryset().select_for_update(of=["self"], no_key=True)
            return get_object_or_404(queryset, pk=self.kwargs["pk"])
        statement: Statement[TenantModelT] = select_by_id(self.model, locks_row=True)
        record = statement.fetch_instance(id=self.kwargs["pk"])
        if record is None:
            raise Http404
        return record


class RecordViewSet(ReadOnlyViewSet[RecordT]):
    """Plain CRUD. A resource with rules overrides the *_record() methods to call services."""

    def create(self, request: Request, **kwargs: Any) -> Response:
        serializer = self.get_serializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        client_id = serializer.validated_data.get("id")
        if client_id and self.model._base_manager.filter(pk=client_id).exists():
            return self.replay_create(client_id)
        record = self.create_record(dict(serializer.validated_data))
        return Response(self.read_row(record.pk), status.HTTP_201_CREATED)

    def partial_update(self, request: Request, pk: Any, **kwargs: Any) -> Response:
        record = self.get_locked_object()
        serializer = self.get_serializer(record, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        if "baseValues" in request.data and (
            conflicts := find_conflicts(serializer, self.read_row(pk))
        ):
            raise EditConflict(conflicts)
        values = {name: value for name, value in serializer.validated_data.items() if name != "id"}
        self.update_record(record, values)
        return Response(self.read_row(record.pk))

    def destroy(self, request: Request, pk: Any, **kwargs: Any) -> Response:
        self.delete_record(self.get_locked_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    def replay_create(self, client_id: Any) -> Response:
        try:
            return Response(self.read_row(client_id))
        except NotFound:
            raise Conflict(_("This id is already in use."), "id_conflict") from None

    def create_record(self, values: Row) -> RecordT:
        record = self.model.objects.create(**values)
        record_event(self.actor, "created", record)
        return record

    def update_record(self, record: RecordT, values: Row) -> None:
        if record.assign_values(values):
            record.save()
            record_event(self.actor, "updated", record)

    def delete_record(self, record: RecordT) -> None:
        record_event(self.actor, "deleted", record)
        record.delete()


class RestorableViewSet(RecordViewSet[RestorableT]):
    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def restore(self, request: Request, pk: Any) -> Response:
        queryset = self.model.including_deleted.select_for_update(no_key=True)
        record = get_object_or_404(queryset, pk=pk)
        if record.deleted_at:
            self.restore_record(record)
        # A record outside get_queryset() raises NotFound here, which rolls the restore back.
        return Response(self.read_row(pk))

    def delete_record(self, record: RestorableT) -> None:
        record.set_deleted(True)
        record_event(self.actor, "deleted", record)

    def restore_record(self, record: RestorableT) -> None:
        record.set_deleted(False)
        record_event(self.actor, "restored", record)
