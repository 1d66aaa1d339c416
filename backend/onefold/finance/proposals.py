"""A proposal's lifecycle. Pass each function a proposal loaded with select_for_update()."""

from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.text import format_lazy
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework.exceptions import ValidationError

from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.deals.models import Deal, DealStatus
from onefold.deals.services import update_deal
from onefold.finance.invoices import create_invoice
from onefold.finance.models import Invoice, InvoiceStatus, Proposal, ProposalStatus, get_today
from onefold.finance.totals import normalize_line, update_totals
from onefold.notifications.services import notify_member

FROZEN_NAMES = {"contact", "title", "body", "lines", "currency"}
RESPONSE_TITLES = {
    ProposalStatus.ACCEPTED: gettext_lazy("{name} accepted a proposal"),
    ProposalStatus.DECLINED: gettext_lazy("{name} declined a proposal"),
}


def record_proposal_event(actor: Actor, verb: str, proposal: Proposal) -> None:
    record_event(
        actor,
        verb,
        proposal,
        proposal.contact_id,
        title=proposal.title,
        total=proposal.total,
        currency=proposal.currency,
        dealId=proposal.deal_id,
    )


def is_expired(proposal: Proposal) -> bool:
    return bool(proposal.valid_until and proposal.valid_until < get_today(proposal.organization))


@transaction.atomic(savepoint=False)
def create_proposal(actor: Actor, values: dict[str, Any]) -> Proposal:
    """Save a draft. `values` needs `contact`, and a `total` without `lines` becomes one line."""
    deal = values.get("deal")
    defaults = {
        "title": deal.title if deal else _("Proposal"),
        "currency": deal.currency if deal else actor.organization.currency,
        "owner_id": actor.user_id,
    }
    proposal = Proposal(**defaults | values)
    if "total" in values and not proposal.lines:
        proposal.lines = [{"desc": proposal.title, "unitPrice": values["total"]}]
    update_totals(proposal)
    proposal.save()
    record_event(actor, "created", proposal)
    return proposal


@transaction.atomic(savepoint=False)
def update_proposal(actor: Actor, proposal: Proposal, values: dict[str, Any]) -> None:
    if "lines" in values:
        values = {**values, "lines": [normalize_line(line) for line in values["lines"]]}
    elif values.get("total", proposal.total) != proposal.total:
        raise ValidationError({"total": _("Change the items to change the total.")})
    changed_names = set(proposal.assign_values(values))
    if not changed_names:
        return
    if proposal.status != ProposalStatus.DRAFT and changed_names & FROZEN_NAMES:
        message = _("Only a draft proposal can change. Revise it first.")
        raise Conflict(message, "proposal_frozen")
    update_totals(proposal)
    proposal.save()
    record_event(actor, "updated", proposal)


@transaction.atomic(savepoint=False)
def change_proposal_status(
    actor: Actor, proposal: Proposal, status: str, **response_values: str
) -> None:
    """Move `proposal` to `status`. `response_values` is `signed_name` or `decline_reason`."""
    if status == proposal.status:
        return
    if proposal.status == ProposalStatus.ACCEPTED:
        raise Conflict(_("This proposal has been accepted."), "proposal_accepted")
    if status == ProposalStatus.SENT:
        check_sendable(proposal)
    now = timezone.now()
    values = {
        "status": status,
        "sent_at": None if status == ProposalStatus.DRAFT else proposal.sent_at or now,
        "responded_at": now if status in RESPONSE_TITLES else None,
        "decline_reason": "",
    }
    proposal.assign_values(values | response_values)
    proposal.save()
    if status == ProposalStatus.DRAFT:
        record_event(actor, "updated", proposal)
        return
    record_proposal_event(actor, status, proposal)
    record_activity(proposal.contact_id)
    if status in RESPONSE_TITLES:
        title = format_lazy(
            RESPONSE_TITLES[ProposalStatus(status)], name=proposal.contact.display_name
        )
        notify_member(
            actor,
            proposal.owner_id,
            "signature",
            title,
            proposal.title,
            proposal,
            proposal.contact_id,
        )


def check_sendable(proposal: Proposal) -> None:
    if not proposal.body and not proposal.lines:
        raise ValidationError({"body": _("Write the proposal or add an item.")})
    if is_expired(proposal):
        raise ValidationError({"validUntil": _("This date has passed. Pick a later one.")})


@transaction.atomic(savepoint=False)
def convert_proposal(actor: Actor, proposal: Proposal, win_deal: bool = True) -> Invoice:
    """Return the invoice of an accepted proposal, and create it as a draft if there is none."""
    if proposal.status != ProposalStatus.ACCEPTED:
        message = _("Only an accepted proposal can become an invoice.")
        raise Conflict(message, "proposal_not_accepted")
    deals = Deal.objects.select_for_update(no_key=True)
    if win_deal and proposal.deal_id and (deal := deals.filter(id=proposal.deal_id).first()):
        update_deal(actor, deal, {"status": DealStatus.WON})
    if proposal.invoice is None or proposal.invoice.status == InvoiceStatus.VOID:
        values = {
            name: getattr(proposal, name) for name in ("contact", "deal", "lines", "currency")
        }
        proposal.invoice = create_invoice(actor, values)
        proposal.updated_at = timezone.now()
        proposal.save()
        record_event(actor, "updated", proposal)
    return proposal.invoice


def delete_proposal(actor: Actor, proposal: Proposal) -> None:
    if proposal.status == ProposalStatus.ACCEPTED:
        raise Conflict(_("This proposal has been accepted."), "proposal_accepted")
    record_event(actor, "deleted", proposal)
    proposal.delete()
