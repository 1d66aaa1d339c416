from django.conf import settings
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.core.json_lists import JsonListField
from onefold.core.serializers import (
    RECORD_FIELDS,
    ModelSerializer,
    RecordSerializer,
    RelatedIdField,
    Row,
    Serializer,
    TextField,
)
from onefold.files.fields import FileIdField, FileUrlField
from onefold.sites import domains
from onefold.sites.blocks import MAX_BLOCK_COUNT, BlockSerializer
from onefold.sites.models import Page, Site, Theme
from onefold.sites.page_templates import PAGE_TEMPLATES
from onefold.sites.pages import normalize_path

MAX_POSITION = 1_000_000


class DomainField(TextField):
    def to_internal_value(self, data: object) -> str:
        return domains.normalize_domain(super().to_internal_value(data))  # type: ignore[arg-type]


class TemplatedSerializer(RecordSerializer):
    template = serializers.ChoiceField(
        list(PAGE_TEMPLATES), write_only=True, required=False, help_text="Applies to a create only."
    )

    def validate(self, values: Row) -> Row:
        if self.instance:
            values.pop("template", None)
        return values


class DnsRecordSerializer(Serializer):
    type = serializers.CharField()
    name = serializers.CharField()
    value = serializers.CharField()


class SiteSerializer(TemplatedSerializer, ModelSerializer[Site]):
    slug = serializers.RegexField(
        r"^[a-z0-9]+(-[a-z0-9]+)*\Z",
        max_length=60,
        required=False,
        error_messages={"invalid": gettext_lazy("Use lowercase letters, digits and hyphens.")},
    )
    color = serializers.RegexField(
        r"^#[0-9A-Fa-f]{6}\Z",
        required=False,
        error_messages={"invalid": gettext_lazy("Use a colour such as #1565C0.")},
    )
    logo_id = FileIdField(source="logo", allow_null=True, required=False)
    logo_url = FileUrlField(source="logo_id", allow_null=True)
    custom_domain = DomainField(max_length=300, allow_blank=True, required=False)
    dns_records = serializers.SerializerMethodField()
    public_url = serializers.CharField(read_only=True)
    page_count = serializers.IntegerField(read_only=True)
    published_page_count = serializers.IntegerField(read_only=True)
    view_count = serializers.IntegerField(read_only=True)
    submission_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = Site
        fields = (
            *RECORD_FIELDS,
            "name",
            "slug",
            "published",
            "template",
            "theme",
            "font",
            "color",
            "logo_id",
            "logo_url",
            "footer_text",
            "custom_domain",
            "domain_verified",
            "dns_records",
            "public_url",
            "page_count",
            "published_page_count",
            "view_count",
            "submission_count",
        )
        validators = ()

    @extend_schema_field(DnsRecordSerializer(many=True))
    def get_dns_records(self, site: Site) -> list[Row]:
        if not site.custom_domain:
            return []
        name, value = domains.get_record_name(site), domains.get_record_value(site)
        return [
            {"type": "TXT", "name": name, "value": value},
            {"type": "CNAME", "name": site.custom_domain, "value": settings.PUBLIC_HOST},
        ]


class PageSerializer(TemplatedSerializer, ModelSerializer[Page]):
    site_id = RelatedIdField(source="site", queryset=Site.objects)
    path = TextField(max_length=100, allow_blank=True, required=False)
    title = TextField(max_length=120, required=False)
    position = serializers.IntegerField(
        min_value=-MAX_POSITION, max_value=MAX_POSITION, required=False
    )
    social_image_id = FileIdField(source="social_image", allow_null=True, required=False)
    social_image_url = FileUrlField(source="social_image_id", allow_null=True)
    blocks = JsonListField(BlockSerializer, max_length=MAX_BLOCK_COUNT, required=False)
    published = serializers.BooleanField(required=False)
    has_unpublished_changes = serializers.BooleanField(read_only=True)
    public_url = serializers.CharField(read_only=True)

    class Meta:
        model = Page
        fields = (
            *RECORD_FIELDS,
            "site_id",
            "path",
            "title",
            "description",
            "navigation_label",
            "position",
            "social_image_id",
            "social_image_url",
            "template",
            "blocks",
            "published",
            "has_unpublished_changes",
            "public_url",
            "view_count",
            "submission_count",
        )
        validators = ()

    def validate_path(self, path: str) -> str:
        return normalize_path(normalize_path(path)[:120])

    def validate_blocks(self, blocks: list[Row]) -> list[Row]:
        if len({block["id"] for block in blocks}) < len(blocks):
            raise serializers.ValidationError(_("Each block needs its own id."))
        return blocks

    def validate(self, values: Row) -> Row:
        if self.instance and "site" in values and values["site"].id != self.instance.site_id:
            raise serializers.ValidationError({"siteId": _("A page cannot move to another site.")})
        return super().validate(values)


class PageTemplateSerializer(Serializer):
    id = serializers.ChoiceField(list(PAGE_TEMPLATES))
    name = serializers.CharField()
    summary = serializers.CharField()
    headline = serializers.CharField()
    theme = serializers.ChoiceField(Theme.values)
    color = serializers.CharField()


class PageTemplateListSerializer(Serializer):
    results = PageTemplateSerializer(many=True)
    ai_available = serializers.BooleanField(help_text="Whether an AI provider is configured.")


class PageDraftSourceSerializer(Serializer):
    prompt = TextField(max_length=2000, required=False)
    template = serializers.ChoiceField(list(PAGE_TEMPLATES), required=False)

    def validate(self, values: Row) -> Row:
        if len(values) != 1:
            raise serializers.ValidationError(_("Describe the page, or choose a template."))
        return values


class PageDraftSerializer(Serializer):
    title = serializers.CharField()
    description = serializers.CharField()
    blocks = BlockSerializer(many=True)


class PreviewLinkSerializer(Serializer):
    url = serializers.CharField()
