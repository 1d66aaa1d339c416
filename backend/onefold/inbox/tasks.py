from datetime import timedelta

from django.conf import settings
from django.db.models import Q
from django.utils import timezone

from onefold.core.jobs import periodic_task
from onefold.core.tenancy import list_organization_ids
from onefold.inbox.delivery import deliver_due_messages
from onefold.inbox.mail.polling import poll_mailbox
from onefold.inbox.models import Message
from onefold.providers.models import Provider

# A poll that has waited this long is dropped, since later ones are queued behind it.
POLL_EXPIRY_SECONDS = 120


@periodic_task(timedelta(seconds=15))
def sweep_due_messages() -> None:
    for organization_id in list_organization_ids(Message, Q(due_at__lte=timezone.now())):
        deliver_due_messages.delay(str(organization_id))


@periodic_task(timedelta(seconds=settings.MAILBOX_POLL_SECONDS))
def poll_mailboxes() -> None:
    for organization_id in list_organization_ids(Provider, ~Q(imap_host="")):
        poll_mailbox.apply_async((str(organization_id),), expires=POLL_EXPIRY_SECONDS)
