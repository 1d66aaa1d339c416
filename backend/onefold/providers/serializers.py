from copy import copy
from typing import Any
from urllib.parse import urlsplit

from django.core.exceptions import ValidationError as DjangoValidationError
from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.core.serializers import RECORD_FIELDS, ModelSerializer, RecordSerializer
from onefold.core.text import to_camel_case
from onefold.providers.models import Provider, ProviderKind
from onefold.providers.oauth import MAIL_SERVER_FIELDS
from onefold.providers.rules import clean_text, find_errors
from onefold.providers.services import get_webhook_url


class ProviderSerializer(RecordSerializer, ModelSerializer[Provider]):
    provider = serializers.SerializerMethodField(help_text="The host name of the provider.")
    has_secret = serializers.SerializerMethodField()
    has_webhook_secret = serializers.SerializerMethodField()
    webhook_url = serializers.SerializerMethodField()

    class Meta:
        model = Provider
        fields = (
            *RECORD_FIELDS,
            "kind",
            "provider",
            "status",
            "checked_at",
            "base_url",
            "username",
            "secret",
            "has_secret",
            "webhook_secret",
            "has_webhook_secret",
            "webhook_url",
            "chat_model",
            "transcription_model",
            "bucket_name",
            "region",
            *MAIL_SERVER_FIELDS,
            "from_address",
            "from_name",
            "sends_per_minute",
        )
        read_only_fields = ("status", "checked_at")
        extra_kwargs = {"secret": {"write_only": True}, "webhook_secret": {"write_only": True}}

    def get_provider(self, provider: Provider) -> str:
        return provider.smtp_host or urlsplit(provider.base_url).hostname or ""

    def get_has_secret(self, provider: Provider) -> bool:
        return bool(provider.secret)

    def get_has_webhook_secret(self, provider: Provider) -> bool:
        return bool(provider.webhook_secret)

    def get_webhook_url(self, provider: Provider) -> str | None:
        has_webhook = provider.kind in {ProviderKind.SMS, ProviderKind.PAYMENTS}
        return get_webhook_url(provider) if has_webhook else None

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        provider = copy(self.instance) if self.instance else Provider(kind=values["kind"])
        errors: dict[str, Any] = {}
        if values.get("kind", provider.kind) != provider.kind:
            raise serializers.ValidationError({"kind": _("A provider's kind cannot change.")})
        for name, value in values.items():
            if value and isinstance(value, str):
                try:
                    country = self.actor.organization.country
                    values[name] = clean_text(provider.kind, name, value, country)
                except DjangoValidationError as error:
                    errors[name] = error.messages
        errors = dict(find_errors(provider, provider.assign_values(values), values)) | errors
        if errors:
            raise serializers.ValidationError(
                {to_camel_case(name): errors[name] for name in errors}
            )
        return values
