from collections.abc import Iterable
from typing import Any

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.accounts.fields import StaffUserField
from onefold.accounts.models import Member, User
from onefold.contacts.merge_fields import validate_merge_fields
from onefold.contacts.models import Contact
from onefold.core.actors import TEAM_ROLES
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    ConvertedField,
    RecordSerializer,
    RelatedIdField,
    Row,
    Serializer,
    TextField,
)
from onefold.files.fields import FileIdField, FileSerializer
from onefold.files.models import StoredFile
from onefold.inbox.chat import check_chat_name
from onefold.inbox.models import (
    MAX_BODY_LENGTH,
    MAX_SUBJECT_LENGTH,
    Channel,
    FailureCode,
    Message,
    MessageStatus,
    SavedReply,
    Suppression,
    Thread,
    ThreadKind,
)
from onefold.inbox.threads import flatten_body

MAX_FILE_COUNT = 10
# Base64 makes this 24 MB, just under the limit of most mail servers.
MAX_TOTAL_FILE_MEGABYTES = 18
MAX_PARTICIPANT_COUNT = 20


@extend_schema_field(serializers.CharField())
class PreviewField(ConvertedField):
    def to_representation(self, value: str | None) -> str:
        return flatten_body(value or "")


class ThreadSerializer(RecordSerializer, ColumnSerializer[Thread]):
    contact_id = serializers.UUIDField(read_only=True, allow_null=True)
    contact_name = serializers.CharField(
        source="contact.display_name", read_only=True, allow_null=True
    )
    assignee_id = StaffUserField(source="assignee", allow_null=True, required=False)
    participant_ids = serializers.ListField(child=serializers.UUIDField(), read_only=True)
    participant_names = serializers.ListField(
        child=serializers.CharField(), read_only=True, help_text="Everyone except the caller."
    )
    unread_by = serializers.ListField(child=serializers.UUIDField(), read_only=True)
    is_unread = serializers.BooleanField(read_only=True, help_text="For the caller.")
    preview = PreviewField()
    last_author_id = serializers.UUIDField(
        source="last_message.author_id", read_only=True, allow_null=True
    )
    last_author_name = serializers.CharField(
        source="last_message.author.display_name", read_only=True, allow_null=True
    )
    last_message_status = serializers.ChoiceField(
        MessageStatus.choices, source="last_message.status", read_only=True, allow_null=True
    )

    class Meta:
        model = Thread
        read_only_fields = ("kind", "channel", "address", "address_name", "last_message_at")
        fields = (
            *RECORD_FIELDS,
            *read_only_fields,
            "subject",
            "status",
            "contact_id",
            "contact_name",
            "assignee_id",
            "participant_ids",
            "participant_names",
            "unread_by",
            "is_unread",
            "preview",
            "last_author_id",
            "last_author_name",
            "last_message_status",
        )

    def validate_assigneeId(self, user: User | None) -> User | None:  # noqa: N802
        if user and not Member.objects.filter(user=user, role__in=TEAM_ROLES).exists():
            raise serializers.ValidationError(_("Educators cannot answer contacts."))
        return user

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        thread: Thread = self.instance  # type: ignore[assignment]
        if thread.kind != ThreadKind.EXTERNAL and {"assignee", "status"} & values.keys():
            raise serializers.ValidationError(_("Team chats cannot be assigned or closed."))
        if thread.kind == ThreadKind.TEAM and "subject" in values:
            check_chat_name(values["subject"], thread.id)
        return values


class MessageInputSerializer(Serializer):
    id = serializers.UUIDField(required=False)
    body = TextField(max_length=MAX_BODY_LENGTH, allow_blank=True, default="")
    subject = TextField(max_length=MAX_SUBJECT_LENGTH, allow_blank=True, default="")
    channel = serializers.ChoiceField(
        Channel.choices, required=False, help_text="Defaults to the thread's."
    )
    is_note = serializers.BooleanField(default=False)
    file_ids = FileIdField(source="files", many=True, default=list)

    def validate_fileIds(self, files: list[StoredFile]) -> list[StoredFile]:  # noqa: N802
        total_bytes = sum(file.size_bytes for file in files)
        if len(files) > MAX_FILE_COUNT or total_bytes > MAX_TOTAL_FILE_MEGABYTES * 1024 * 1024:
            limits = {"count": MAX_FILE_COUNT, "size": MAX_TOTAL_FILE_MEGABYTES}
            message = _("Attach at most %(count)d files, of %(size)d MB in all.")
            raise serializers.ValidationError(message % limits)
        return files


class ThreadInputSerializer(MessageInputSerializer):
    """With `body` or `fileIds`, the thread starts with that message, and `id` is the message's."""

    channel = serializers.ChoiceField(Channel.choices)
    contact_id = RelatedIdField(
        source="contact", queryset=Contact.objects, allow_null=True, default=None
    )
    participant_ids = StaffUserField(source="participants", many=True, default=list)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if values["channel"] != Channel.CHAT and values["contact"] is None:
            raise serializers.ValidationError({"contactId": _("Choose a contact.")})
        if len(values["participants"]) > MAX_PARTICIPANT_COUNT:
            message = _("Choose at most %d people.") % MAX_PARTICIPANT_COUNT
            raise serializers.ValidationError({"participantIds": message})
        return values


@extend_schema_field(serializers.CharField())
class FailureReasonField(ConvertedField):
    def to_representation(self, value: str) -> str:
        return str(FailureCode(value).label) if value else ""


class MessageSerializer(ColumnSerializer[Message]):
    thread_id = serializers.UUIDField()
    author_id = serializers.UUIDField(allow_null=True)
    sender_name = serializers.CharField(source="shown_sender_name", read_only=True)
    failure_reason = FailureReasonField(source="failure_code")
    has_html = serializers.BooleanField()
    attachments = FileSerializer(source="file_ids", many=True, read_only=True)

    class Meta:
        model = Message
        fields = (
            "id",
            "thread_id",
            "channel",
            "direction",
            "is_note",
            "is_automated",
            "author_id",
            "sender_name",
            "address",
            "subject",
            "body",
            "quoted_body",
            "has_html",
            "attachments",
            "status",
            "failure_code",
            "failure_reason",
            "failure_detail",
            "provider_id",
            "sent_at",
        )

    @classmethod
    def build_keyed_rows(
        cls, value_rows: Iterable[tuple[Any, ...]], key_column: str, context: Row | None
    ) -> list[tuple[Any, Row]]:
        """Replace the file ids in `attachments` with the files."""
        keyed_rows = super().build_keyed_rows(value_rows, key_column, context)
        if file_ids := [file_id for _key, row in keyed_rows for file_id in row["attachments"]]:
            files = StoredFile.objects.filter(id__in=file_ids)
            files_by_id = dict(FileSerializer.read_keyed_rows(files, "id"))
            for _key, row in keyed_rows:
                row["attachments"] = [
                    files_by_id[file_id] for file_id in row["attachments"] if file_id in files_by_id
                ]
        return keyed_rows


class MessageHtmlQuerySerializer(Serializer):
    show_images = serializers.BooleanField(default=False)


class MessageHtmlSerializer(Serializer):
    html = serializers.CharField()
    blocked_image_count = serializers.IntegerField()


class SavedReplySerializer(RecordSerializer, ColumnSerializer[SavedReply]):
    class Meta:
        model = SavedReply
        fields = (*RECORD_FIELDS, "title", "body")
        extra_kwargs = {"body": {"validators": [validate_merge_fields]}}


class SavedReplyQuerySerializer(Serializer):
    contact_id = RelatedIdField(source="contact", queryset=Contact.objects, required=False)


class SavedReplyTextSerializer(Serializer):
    text = serializers.CharField()


class SuppressionSerializer(ColumnSerializer[Suppression]):
    class Meta:
        model = Suppression
        fields = ("id", "channel", "address", "created_at")
