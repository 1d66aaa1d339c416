from typing import Any

from django.utils.translation import gettext_lazy as _
from rest_framework import exceptions


class SubscriptionInactive(exceptions.APIException):
    status_code = 403
    default_code = "subscription_inactive"
    default_detail = _("Subscription inactive")


class TwoStepSetupRequired(exceptions.PermissionDenied):
    default_code = "two_step_setup_required"
    default_detail = _("This organisation requires two-step verification. Turn it on to continue.")


class Conflict(exceptions.APIException):
    """The request is valid but the record's state refuses it. Pass a message and a code."""

    status_code = 409
    default_code = "conflict"


class EditConflict(Conflict):
    default_code = "edit_conflict"
    default_detail = _("Someone else changed this while you were editing.")

    def __init__(self, current_values: dict[str, Any]) -> None:
        super().__init__()
        self.current_values = current_values


class LengthRequired(exceptions.APIException):
    status_code = 411
    default_code = "length_required"
    default_detail = _("Send the Content-Length header.")


class RequestTooLarge(exceptions.APIException):
    status_code = 413
    default_code = "request_too_large"
