import logging
from datetime import timedelta

from django.utils import timezone

from onefold.accounts.models import User
from onefold.administration.account_deletion import delete_account_if_due
from onefold.administration.organization_deletion import delete_organization_if_due
from onefold.core.jobs import periodic_task
from onefold.core.models import Organization

logger = logging.getLogger(__name__)


@periodic_task(timedelta(hours=1))
def run_due_deletions() -> None:
    # Organizations go first, since their sole owner's account may be due at the same time.
    steps = ((Organization, delete_organization_if_due), (User, delete_account_if_due))
    for model, delete_if_due in steps:
        due_rows = model._default_manager.filter(deletion_due_at__lte=timezone.now())
        for row_id in list(due_rows.values_list("id", flat=True)):
            try:
                delete_if_due(row_id)
            except Exception:
                logger.exception("Deleting %s %s failed.", model.__name__, row_id)
