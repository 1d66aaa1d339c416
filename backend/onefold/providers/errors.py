"""What a provider call can raise. Each is an API error, and str() is a message for the user."""

from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import APIException

from onefold.providers.models import ProviderKind

NOT_CONFIGURED_MESSAGES = {
    ProviderKind.AI: _("Add an AI provider in Settings."),
    ProviderKind.STORAGE: _("Add a storage provider in Settings."),
    ProviderKind.EMAIL: _("Add an email provider in Settings."),
    ProviderKind.SMS: _("Add an SMS provider in Settings."),
    ProviderKind.PAYMENTS: _("Add a payment provider in Settings."),
}


class ProviderError(APIException):
    status_code = 502
    default_code = "provider_failed"


class ProviderNotConfigured(ProviderError):
    status_code = 409
    default_code = "provider_not_configured"


class ProviderRefused(ProviderError):
    """The provider refused the key, or the account has no credit."""

    default_code = "provider_refused"
    default_detail = _("Provider refused: check key in Settings")


class ProviderRejected(ProviderError):
    """The provider will never accept this request, for example because of its recipient."""

    status_code = 422
    default_code = "provider_rejected"

    def __init__(self, reason: str, provider_code: str = "") -> None:
        super().__init__(_("The provider did not accept this: %s") % reason)
        self.reason = reason
        self.provider_code = provider_code


class RecipientRejected(ProviderRejected):
    """The SMTP server permanently rejected every recipient."""


class ProviderUnavailable(ProviderError):
    """The request had no effect, and can be sent again."""

    status_code = 503
    default_code = "provider_unavailable"
    default_detail = _("The provider is not responding. Try again in a moment.")

    def __init__(self, message: str | None = None, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ProviderOutcomeUnknown(ProviderError):
    """The provider may have acted on the request, so sending it again could duplicate it."""

    status_code = 504
    default_code = "provider_outcome_unknown"
    default_detail = _("The provider did not confirm this. Check before you send it again.")


class InvalidProviderResponse(ProviderError):
    """The provider answered with a success status and an unusable body."""

    default_code = "provider_invalid_response"
    default_detail = _("The provider's answer could not be used. Try again.")


class AiLimitReached(ProviderError):
    status_code = 429
    default_code = "ai_limit_reached"
    default_detail = _("Today's AI limit is used up. An admin can raise it in Settings.")
