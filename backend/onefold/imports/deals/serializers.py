from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.core.serializers import RelatedIdField, Serializer
from onefold.deals.models import DealStatus, Pipeline
from onefold.imports.models import DealImport
from onefold.imports.serializers import (
    DETAIL_FIELDS,
    SUMMARY_FIELDS,
    BaseImportOptionsSerializer,
    ImportDetailSerializer,
    ImportSummarySerializer,
)


class DealImportOptionsSerializer(BaseImportOptionsSerializer):
    pipeline_id = RelatedIdField(source="pipeline", queryset=Pipeline.objects, required=False)
    stage_ids = serializers.DictField(
        child=serializers.UUIDField(allow_null=True),
        required=False,
        help_text="Maps values of `stages` to stages. Null is the pipeline's first stage.",
    )
    owner_ids = serializers.DictField(
        child=serializers.UUIDField(allow_null=True),
        required=False,
        help_text="Maps values of `owners` to users. Null is the user who uploaded the file.",
    )


class ImportAssignmentSerializer(Serializer):
    value = serializers.CharField()
    id = serializers.UUIDField(allow_null=True)


class DealPreviewSerializer(Serializer):
    line = serializers.IntegerField()
    title = serializers.CharField()
    contact_name = serializers.CharField()
    value = serializers.DecimalField(max_digits=None, decimal_places=None)
    currency = serializers.CharField()
    stage_name = serializers.CharField()
    status = serializers.ChoiceField(DealStatus.values)
    close_date = serializers.DateField(allow_null=True)
    error = serializers.CharField()


@extend_schema_field(DealPreviewSerializer(many=True))
class DealPreviewField(serializers.JSONField):
    """The stored preview already has the API's names."""


class DealImportSummarySerializer(ImportSummarySerializer):
    class Meta:
        model = DealImport
        fields = SUMMARY_FIELDS


class DealImportSerializer(ImportDetailSerializer):
    preview = DealPreviewField()
    user_id = serializers.UUIDField(allow_null=True)
    pipeline_id = serializers.UUIDField(allow_null=True)
    stages = ImportAssignmentSerializer(many=True)
    owners = ImportAssignmentSerializer(many=True)

    class Meta:
        model = DealImport
        fields = (
            *DETAIL_FIELDS,
            "user_id",
            "pipeline_id",
            "stages",
            "owners",
            "created_contact_count",
        )
