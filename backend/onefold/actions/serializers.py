from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.actions.parameters import Kind, Parameter
from onefold.actions.records import RECORD_SOURCES
from onefold.core.serializers import Serializer


class ActionOptionSerializer(Serializer):
    id = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    detail = serializers.CharField()
    currency = serializers.CharField(default="", help_text="Empty unless a deal or an invoice.")


class ActionParameterSerializer(Serializer):
    name = serializers.CharField(help_text="A key of params. values.title is params.values.title.")
    kind = serializers.ChoiceField([kind.value for kind in Kind])
    label = serializers.CharField()  # type: ignore[assignment]
    required = serializers.BooleanField()  # type: ignore[assignment]
    options = serializers.SerializerMethodField()

    @extend_schema_field(ActionOptionSerializer(many=True))
    def get_options(self, parameter: Parameter) -> list[dict[str, str]]:
        return [
            {"id": key, "label": str(label), "detail": "", "currency": ""}
            for key, label in parameter.choices
        ]


class ActionDefinitionSerializer(Serializer):
    type = serializers.CharField(source="name")
    label = serializers.CharField()  # type: ignore[assignment]
    icon = serializers.CharField()
    is_destructive = serializers.BooleanField()
    parameters = ActionParameterSerializer(many=True)


class ActionCatalogSerializer(Serializer):
    results = ActionDefinitionSerializer(many=True)


class ActionOptionQuerySerializer(Serializer):
    kind = serializers.ChoiceField(list(RECORD_SOURCES))
    search = serializers.CharField(max_length=200, allow_blank=True, default="")
    id = serializers.UUIDField(required=False)


class ActionOptionListSerializer(Serializer):
    results = ActionOptionSerializer(many=True)
