from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.commands import serializers
from onefold.commands.confirmation import confirm_command
from onefold.commands.model_parser import READ_TYPES
from onefold.commands.models import Command
from onefold.commands.previews import list_examples, preview_command
from onefold.core.actors import STAFF_ROLES
from onefold.core.views import TenantView

RECENT_COUNT = 4
RECENT_SCAN_COUNT = 50


class CommandView(TenantView):
    roles = STAFF_ROLES
    has_atomic_writes = False
    # A preview only reads, and its confirmation checks the subscription.
    requires_active_subscription = False

    @extend_schema(
        operation_id="commands_preview",
        tags=["commands"],
        request=serializers.CommandInputSerializer,
        responses=serializers.CommandPreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        """Read a command, and preview its actions or answer it. No record changes."""
        text = self.validate_body(serializers.CommandInputSerializer)["text"]
        return Response(preview_command(self.actor, text))


class CommandConfirmationView(TenantView):
    roles = STAFF_ROLES

    @extend_schema(
        operation_id="commands_confirm",
        tags=["commands"],
        request=serializers.CommandConfirmationSerializer,
        responses=serializers.CommandOutcomeSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Run a previewed command once. A repeated request returns the first results."""
        commands = Command.objects.select_for_update().filter(user_id=self.credentials.user_id)
        command = get_object_or_404(commands, id=id)
        values = self.validate_body(serializers.CommandConfirmationSerializer)
        edits, is_delete_confirmed = values.get("actions"), values["confirm_delete"]
        return Response(
            {"results": confirm_command(self.actor, command, edits, is_delete_confirmed)}
        )


class CommandHintsView(TenantView):
    roles = STAFF_ROLES

    @extend_schema(
        operation_id="commands_hints",
        tags=["commands"],
        responses=serializers.CommandHintsSerializer,
    )
    def get(self, request: Request) -> Response:
        """List examples, and the caller's last commands that were confirmed or answered."""
        commands = Command.objects.filter(user_id=self.credentials.user_id).order_by("-created_at")
        texts = dict.fromkeys(
            command.text
            for command in commands[:RECENT_SCAN_COUNT]
            if command.results or any(action["type"] in READ_TYPES for action in command.actions)
        )
        return Response({"recent": list(texts)[:RECENT_COUNT], "examples": list_examples()})
