from rest_framework import serializers

from onefold.actions.serializers import ActionOptionSerializer
from onefold.commands.models import MAX_TEXT_LENGTH
from onefold.commands.parser import MAX_ACTION_COUNT
from onefold.core.serializers import AnyField, Serializer


class CommandInputSerializer(Serializer):
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class CommandActionSerializer(Serializer):
    type = serializers.CharField()
    params = serializers.DictField()


class CommandChoiceSerializer(Serializer):
    """A name that matches no record, or several. Its parameter is missing from params."""

    name = serializers.CharField()
    query = serializers.CharField()
    options = ActionOptionSerializer(many=True)


class CommandActionPreviewSerializer(CommandActionSerializer):
    choices = CommandChoiceSerializer(many=True)
    options = ActionOptionSerializer(many=True, help_text="The records that params can name.")

    def get_fields(self) -> dict[str, AnyField]:
        # A declared field named `errors` would hide the serializer's own property.
        messages = serializers.ListField(child=serializers.CharField())
        return {**super().get_fields(), "errors": serializers.DictField(child=messages)}


class CommandAnswerRowSerializer(ActionOptionSerializer):
    resource = serializers.CharField()


class CommandAnswerSerializer(Serializer):
    title = serializers.CharField()
    period = serializers.CharField()
    total = serializers.CharField()
    count = serializers.IntegerField(allow_null=True)
    rows = CommandAnswerRowSerializer(many=True)


class CommandPreviewSerializer(Serializer):
    id = serializers.UUIDField()
    source = serializers.ChoiceField(["rules", "ai"])  # type: ignore[assignment]
    notice = serializers.CharField(help_text="Why the AI provider was not used, if it failed.")
    actions = CommandActionPreviewSerializer(many=True)
    answer = CommandAnswerSerializer(allow_null=True)
    suggestions = serializers.ListField(child=serializers.CharField())


class CommandConfirmationSerializer(Serializer):
    actions = CommandActionSerializer(many=True, required=False, max_length=MAX_ACTION_COUNT)  # type: ignore[call-arg]
    confirm_delete = serializers.BooleanField(default=False)


class CommandResultSerializer(Serializer):
    type = serializers.CharField()
    resource = serializers.CharField(allow_null=True)
    id = serializers.UUIDField(allow_null=True)


class CommandOutcomeSerializer(Serializer):
    results = CommandResultSerializer(many=True)


class CommandHintsSerializer(Serializer):
    recent = serializers.ListField(child=serializers.CharField())
    examples = serializers.ListField(child=serializers.CharField())
