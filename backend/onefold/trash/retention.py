"""Which deleted records are purged, and when."""

from datetime import timedelta
from typing import Any

from django.db import transaction
from django.db.models import Exists, OuterRef, Q

from onefold.contacts.models import Contact
from onefold.contacts.opt_outs import preserve_opt_outs
from onefold.core.models import RestorableRecord
from onefold.finance.models import Proposal, ProposalStatus
from onefold.portal.models import Contract, ContractStatus

BATCH_SIZE = 500
RETENTION_PERIOD = timedelta(days=30)


def build_signed_condition() -> Q:
    """Match the contacts whose purge would delete a signed contract or an accepted proposal."""
    contracts = Contract.objects.filter(contact=OuterRef("pk"), status=ContractStatus.SIGNED)
    proposals = Proposal.objects.filter(contact=OuterRef("pk"), status=ProposalStatus.ACCEPTED)
    return Q(Exists(contracts)) | Q(Exists(proposals))


@transaction.atomic
def purge_batch(model: type[RestorableRecord], is_expired: Q) -> int:
    """Delete up to BATCH_SIZE records. The lock keeps a concurrent restore from being undone."""
    expired = model.including_deleted.filter(is_expired)
    if model is Contact:
        expired = expired.exclude(build_signed_condition())
    records: list[Any] = list(expired.select_for_update(skip_locked=True)[:BATCH_SIZE])
    if model is Contact:
        preserve_opt_outs(records)
    model.including_deleted.filter(id__in=[record.id for record in records]).delete()
    return len(records)
