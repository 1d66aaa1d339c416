import re
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet
from django.db.models.functions import Coalesce
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.exceptions import PermissionDenied
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.contacts.merge_fields import get_merge_values, render_merge_fields
from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES, TEAM_ROLES
from onefold.core.cursors import prepare_statements
from onefold.core.errors import Conflict
from onefold.core.rich_text import sanitize_html
from onefold.core.serializers import CountSerializer, Row
from onefold.core.tenancy import reuse_queryset
from onefold.core.viewsets import ListViewSet, ReadOnlyViewSet, RecordViewSet
from onefold.inbox import conversations, filters, serializers, threads
from onefold.inbox.consent import unsuppress_address
from onefold.inbox.models import (
    Channel,
    FailureCode,
    Message,
    MessageAttachment,
    SavedReply,
    Suppression,
    Thread,
)
from onefold.inbox.sending import retry_message
from onefold.inbox.thread_rows import list_thread_rows

# The sanitizer writes each attribute in double quotes, and escapes those inside a value.
IMAGE_TAG = re.compile(r'<img(?: [a-z]+="[^"]*")*>')


@reuse_queryset
def list_message_rows() -> QuerySet[Message]:
    """List messages with the annotations that MessageSerializer reads."""
    attachments = MessageAttachment.objects.filter(message=OuterRef("id")).order_by("id")
    return Message.objects.annotate(
        has_html=~Q(html=""),
        file_ids=ArraySubquery(attachments.values("file_id")),
        shown_sender_name=Coalesce("author__display_name", "sender_name"),
    )


class ThreadViewSet(RecordViewSet[Thread]):
    roles = STAFF_ROLES
    queryset = Thread.objects.none()
    serializer_class = serializers.ThreadSerializer
    filterset_class = filters.ThreadFilters
    orderings = {"lastMessageAt": "last_message_at"}
    default_ordering = "-lastMessageAt"

    def get_queryset(self) -> QuerySet[Thread]:
        return list_thread_rows(self.actor)

    @extend_schema(request=serializers.ThreadInputSerializer)
    def create(self, request: Request, **kwargs: Any) -> Response:
        """Start an email or SMS thread (contactId), a team chat (subject) or a direct message."""
        values = self.validate_body(serializers.ThreadInputSerializer)
        thread = conversations.start_thread(self.actor, values)
        return Response(self.read_row(thread.id), status.HTTP_201_CREATED)

    def update_record(self, record: Thread, values: Row) -> None:
        threads.update_thread(self.actor, record, values)

    def destroy(self, request: Request, pk: Any, **kwargs: Any) -> Response:
        if self.actor.role not in ADMIN_ROLES:
            raise PermissionDenied(_("Only an owner or admin can delete a conversation."))
        return super().destroy(request, pk)

    def delete_record(self, record: Thread) -> None:
        threads.delete_thread(self.actor, record)

    @extend_schema(responses=CountSerializer)
    @action(detail=False, url_path="unread-count")
    def unread_count(self, request: Request) -> Response:
        return Response({"count": threads.count_unread_threads(self.actor)})

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], requires_active_subscription=False)
    def read(self, request: Request, pk: Any) -> Response:
        return self.set_read_state(pk, is_read=True)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], requires_active_subscription=False)
    def unread(self, request: Request, pk: Any) -> Response:
        return self.set_read_state(pk, is_read=False)

    def set_read_state(self, pk: Any, is_read: bool) -> Response:
        thread = get_object_or_404(threads.list_visible_threads(self.actor), pk=pk)
        threads.set_read_state(self.actor, thread, is_read)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ThreadMessageViewSet(ListViewSet[Message]):
    roles = STAFF_ROLES
    queryset = Message.objects.none()
    serializer_class = serializers.MessageSerializer
    filterset_class = filters.MessageFilters
    orderings = {"sentAt": "sent_at"}
    default_ordering = "-sentAt"

    def get_queryset(self) -> QuerySet[Message]:
        return list_message_rows()

    @prepare_statements()
    def get_thread(self) -> Thread:
        return get_object_or_404(threads.list_visible_threads(self.actor), pk=self.kwargs["id"])

    def filter_queryset(self, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return super().filter_queryset(queryset.filter(thread=self.get_thread()))

    @extend_schema(request=serializers.MessageInputSerializer)
    def create(self, request: Request, **kwargs: Any) -> Response:
        """Add a chat message or a note, or queue an email or an SMS."""
        thread = self.get_thread()
        values = self.validate_body(serializers.MessageInputSerializer)
        message = conversations.post_message(self.actor, thread, values)
        rows = self.serializer_class.read_rows(self.get_queryset().filter(id=message.id))
        return Response(rows[0], status.HTTP_201_CREATED)


class MessageViewSet(ReadOnlyViewSet[Message]):
    roles = STAFF_ROLES
    write_roles = TEAM_ROLES
    queryset = Message.objects.none()
    serializer_class = serializers.MessageSerializer

    def list_messages(self) -> QuerySet[Message]:
        return Message.objects.filter(thread__in=threads.list_visible_threads(self.actor))

    def get_queryset(self) -> QuerySet[Message]:
        return list_message_rows().filter(thread__in=threads.list_visible_threads(self.actor))

    @extend_schema(request=None)
    def retry(self, request: Request, pk: Any) -> Response:
        messages = self.list_messages().select_for_update(of=["self"], no_key=True)
        retry_message(get_object_or_404(messages, pk=pk))
        return Response(self.read_row(pk))

    @extend_schema(
        parameters=[serializers.MessageHtmlQuerySerializer],
        responses=serializers.MessageHtmlSerializer,
    )
    def read_html(self, request: Request, pk: Any) -> Response:
        """Return an email's sanitized HTML. Remote images are removed unless showImages is true."""
        message = get_object_or_404(self.list_messages(), pk=pk)
        html, blocked_count = sanitize_html(message.html), 0
        if not self.validate_query(serializers.MessageHtmlQuerySerializer)["show_images"]:
            html, blocked_count = IMAGE_TAG.subn("", html)
        return Response({"html": html, "blockedImageCount": blocked_count})


class SavedReplyViewSet(RecordViewSet[SavedReply]):
    roles = TEAM_ROLES
    queryset = SavedReply.objects.none()
    serializer_class = serializers.SavedReplySerializer
    filterset_class = filters.SavedReplyFilters
    orderings = {"title": "title"}
    default_ordering = "title"

    @extend_schema(
        parameters=[serializers.SavedReplyQuerySerializer],
        responses=serializers.SavedReplyTextSerializer,
    )
    @action(detail=True)
    def text(self, request: Request, pk: Any) -> Response:
        """Return the body with its merge fields filled in for contactId."""
        contact = self.validate_query(serializers.SavedReplyQuerySerializer).get("contact")
        values = get_merge_values(contact, self.actor.organization)
        return Response({"text": render_merge_fields(self.read_row(pk)["body"], values)})


class SuppressionViewSet(ListViewSet[Suppression]):
    roles = TEAM_ROLES
    queryset = Suppression.objects.none()
    serializer_class = serializers.SuppressionSerializer
    filterset_class = filters.SuppressionFilters

    def destroy(self, request: Request, pk: Any) -> Response:
        """Allow email to an address that bounced. Only the number's owner can undo a STOP."""
        suppression = get_object_or_404(self.get_queryset(), pk=pk)
        if suppression.channel == Channel.SMS:
            raise Conflict(str(FailureCode.STOPPED.label), "opted_out")
        unsuppress_address(suppression.address)
        return Response(status=status.HTTP_204_NO_CONTENT)
