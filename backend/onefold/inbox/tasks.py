from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from onefold.core.jobs import periodic_task
from onefold.core.tenancy import list_organization_ids
from onefold.inbox.delivery import deliver_due_messages
from onefold.inbox.models import Message


@periodic_task(timedelta(seconds=15))
def sweep_due_messages() -> None:
    for organization_id in list_organization_ids(Message, Q(due_at__lte=timezone.now())):
        deliver_due_messages.delay(str(organization_id))
