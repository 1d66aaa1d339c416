from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy as _

from onefold.accounts.models import ApiKey
from onefold.core.actors import Actor
from onefold.core.realtime import reauthorize_sockets
from onefold.notifications.services import notify_member


def build_due_condition() -> Q:
    return Q(expiry_check_at__lte=timezone.now())


def notify_creator(api_key: ApiKey) -> None:
    notify_member(
        Actor(api_key.organization, source="system"),
        api_key.creator_id,
        "api_key",
        format_lazy(_("The API key “{name}” expires soon"), name=api_key.name),
        _("Create a new key and enter it in the tool that uses this one."),
        api_key,
    )


@transaction.atomic
def check_expiring_keys() -> None:
    """Warn of each key that expires soon, and close the sockets of each that has expired."""
    for api_key in ApiKey.objects.filter(build_due_condition()).select_for_update(skip_locked=True):
        if api_key.expires_at and api_key.expires_at > timezone.now():
            notify_creator(api_key)
            api_key.expiry_check_at = api_key.expires_at
        else:
            reauthorize_sockets(api_key.creator_id)
            api_key.expiry_check_at = None
        api_key.save(update_fields=["expiry_check_at"])
