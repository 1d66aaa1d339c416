from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.http import Http404
from django.utils import timezone

from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.tenancy import find_organization_id, organization_scope
from onefold.core.text import to_camel_case
from onefold.providers.errors import NOT_CONFIGURED_MESSAGES, ProviderNotConfigured
from onefold.providers.models import Bucket, Provider, ProviderKind, ProviderStatus

DEFAULT_REGION = "us-east-1"


def find_provider(kind: ProviderKind) -> Provider | None:
    return Provider.objects.filter(kind=kind).first()


def get_provider(kind: ProviderKind) -> Provider:
    provider = find_provider(kind)
    if provider is None:
        raise ProviderNotConfigured(NOT_CONFIGURED_MESSAGES[kind])
    return provider


def get_webhook_url(provider: Provider) -> str:
    """Return the URL that an SMS or payments provider calls."""
    return f"{settings.PUBLIC_URL}/public/{provider.kind}-webhooks/{provider.id}"


@contextmanager
def enter_webhook_scope(kind: ProviderKind, provider_id: UUID) -> Iterator[Provider]:
    """Activate the organization of the provider that a webhook URL names, or raise Http404."""
    organization_id = find_organization_id(Provider, id=provider_id, kind=kind)
    if organization_id is None:
        raise Http404
    with organization_scope(organization_id):
        yield get_provider(kind)


def save_bucket(provider: Provider) -> Bucket:
    bucket, _is_new = Bucket.objects.update_or_create(
        organization_id=provider.organization_id,
        base_url=provider.base_url,
        name=provider.bucket_name,
        defaults={
            "region": provider.region or DEFAULT_REGION,
            "access_key_id": provider.username,
            "secret": provider.secret,
        },
    )
    return bucket


@transaction.atomic(savepoint=False)
def save_provider(actor: Actor, provider: Provider, values: dict[str, Any]) -> Provider:
    """Apply `values` to a new or stored `provider`. The event names fields, never values."""
    is_new = provider._state.adding
    changed_names = provider.assign_values(values)
    if not (changed_names or is_new):
        return provider
    provider.status, provider.checked_at = ProviderStatus.UNTESTED, None
    provider.updated_at = timezone.now()
    if provider.kind == ProviderKind.STORAGE:
        provider.bucket = save_bucket(provider)
    provider.save()
    verb = "created" if is_new else "updated"
    fields = list(map(to_camel_case, changed_names))
    record_event(actor, verb, provider, kind=provider.kind, fields=fields)
    return provider
