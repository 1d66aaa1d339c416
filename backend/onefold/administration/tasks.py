import logging
from datetime import timedelta

from django.utils import timezone

from onefold.accounts.models import ApiKey, User
from onefold.administration import api_key_expiry
from onefold.administration.account_deletion import delete_account_if_due
from onefold.administration.organization_deletion import delete_organization_if_due
from onefold.core.jobs import periodic_task
from onefold.core.models import Organization
from onefold.core.tenancy import list_organization_ids, organization_scope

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


@periodic_task(timedelta(minutes=5))
def check_api_key_expiry() -> None:
    for organization_id in list_organization_ids(ApiKey, api_key_expiry.build_due_condition()):
        with organization_scope(organization_id):
            api_key_expiry.check_expiring_keys()
