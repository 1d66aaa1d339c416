from onefold.providers import ai, email, payments, sms, storage
from onefold.providers.errors import ProviderError, ProviderRefused
from onefold.providers.models import Provider, ProviderKind, ProviderStatus
from onefold.providers.status import get_version, store_status

CHECKS_BY_KIND = {
    ProviderKind.AI: ai.check_connection,
    ProviderKind.STORAGE: storage.check_connection,
    ProviderKind.EMAIL: email.check_connection,
    ProviderKind.SMS: sms.check_connection,
    ProviderKind.PAYMENTS: payments.check_connection,
}


def check_provider(provider: Provider) -> None:
    """Make a real call that sends nothing to a contact. Raises ProviderError."""
    try:
        CHECKS_BY_KIND[ProviderKind(provider.kind)](provider)
    except ProviderError as error:
        if not isinstance(error, ProviderRefused):
            store_status(*get_version(provider), ProviderStatus.FAILED)
        raise
    store_status(*get_version(provider), ProviderStatus.WORKING)
