"""Records whether a provider accepts its key, which Settings shows."""

from celery import shared_task
from django.db import connection
from django.utils import timezone

from onefold.core.jobs import enqueue_task
from onefold.core.realtime import publish_change
from onefold.core.tenancy import organization_scope
from onefold.providers.errors import ProviderRefused
from onefold.providers.models import Provider, ProviderStatus


@shared_task
def store_status(organization_id: str, provider_id: str, updated_at: str, status: str) -> None:
    """Store `status`, unless the provider was edited after `updated_at`."""
    with organization_scope(organization_id):
        providers = Provider.objects.filter(id=provider_id, updated_at=updated_at)
        if providers.update(status=status, checked_at=timezone.now()):
            publish_change(Provider.resource_name)


def get_version(provider: Provider) -> tuple[str, str, str]:
    return str(provider.organization_id), str(provider.id), provider.updated_at.isoformat()


def record_success(provider: Provider) -> None:
    if provider.status != ProviderStatus.WORKING:
        provider.status = ProviderStatus.WORKING
        store_status(*get_version(provider), provider.status)


def record_refusal(provider: Provider) -> ProviderRefused:
    """Mark `provider` as refused, and return the error for the caller to raise."""
    provider.status = ProviderStatus.REFUSED
    arguments = (*get_version(provider), provider.status)
    store_status(*arguments)
    if connection.in_atomic_block:
        # The error usually rolls the caller's transaction back, so a worker repeats the write.
        enqueue_task(store_status, *arguments)
    return ProviderRefused()
