import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from onefold.core.jobs import enqueue_on_commit, periodic_task
from onefold.core.tenancy import list_organization_ids, organization_scope
from onefold.portal import sign_in_links  # noqa: F401  # Registers its task with the worker.
from onefold.portal.models import Contract
from onefold.portal.signed_files import email_signed_file, store_signed_file

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(minutes=10)


def build_due_condition() -> Q:
    return Q(signed_file_due_at__lte=timezone.now())


@transaction.atomic
def claim_contract() -> Contract | None:
    """Postpone one due contract, so that a failed or interrupted attempt is repeated."""
    due_contracts = Contract.objects.filter(build_due_condition())
    contract = due_contracts.select_for_update(skip_locked=True).first()
    if contract:
        contract.signed_file_due_at = timezone.now() + RETRY_INTERVAL
        contract.save(update_fields=["signed_file_due_at"])
    return contract


@shared_task
def build_signed_files(organization_id: str) -> None:
    with organization_scope(organization_id):
        while contract := claim_contract():
            try:
                with transaction.atomic():
                    store_signed_file(contract)
                    email_signed_file(contract)
            except Exception:
                logger.exception("Building the signed file of contract %s failed.", contract.id)


@periodic_task(timedelta(minutes=1))
def enqueue_due_signed_files() -> None:
    for organization_id in list_organization_ids(Contract, build_due_condition()):
        enqueue_on_commit(build_signed_files, str(organization_id))
