from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from onefold.commands.models import Command
from onefold.core.jobs import periodic_task
from onefold.core.tenancy import delete_matching_rows

RETENTION_PERIOD = timedelta(days=30)


@periodic_task(timedelta(hours=6))
def delete_expired_commands() -> None:
    is_expired = Q(created_at__lt=timezone.now() - RETENTION_PERIOD)
    delete_matching_rows(Command, is_expired)
