from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.contacts.services import lock_contact, record_activity
from onefold.core.actors import Actor
from onefold.core.bulk import update_columns
from onefold.core.events import build_event, record_event, save_events
from onefold.core.models import Event
from onefold.core.money import round_money
from onefold.deals.lost_reasons import resolve_lost_reason
from onefold.deals.models import Deal, DealStatus, Pipeline, Stage
from onefold.notifications.assignments import notify_assignee

STAGE_VALUE_NAMES = {"stage", "pipeline_id", "status", "stage_entered_at", "closed_from_stage_id"}


def choose_stage(values: dict[str, Any], deal: Deal | None = None) -> Stage | None:
    """Return the stage that `stage`, `pipeline` and `status` imply, or None to keep the deal's."""
    stage, pipeline, status = (values.get(name) for name in ("stage", "pipeline", "status"))
    if stage:
        if pipeline and pipeline.id != stage.pipeline_id:
            raise ValidationError({"stageId": _("Choose a stage of this pipeline.")})
        if status in (None, stage.kind):
            return stage  # type: ignore[no-any-return]
        pipeline_id = stage.pipeline_id
    elif pipeline:
        pipeline_id = pipeline.id
    else:
        pipeline_id = deal.pipeline_id if deal else Pipeline.objects.earliest("created_at").id
    status = status or (deal.status if deal else DealStatus.OPEN)
    if deal and (deal.pipeline_id, deal.status) == (pipeline_id, status):
        return None
    return Stage.objects.filter(pipeline_id=pipeline_id, kind=status)[0]


def get_closed_from_stage_id(deal: Deal | None, stage: Stage) -> UUID | None:
    """Return the value of `closed_from_stage_id` after `deal` moves to `stage`."""
    if deal is None or stage.kind == DealStatus.OPEN or stage.pipeline_id != deal.pipeline_id:
        return None
    return deal.stage_id if deal.status == DealStatus.OPEN else deal.closed_from_stage_id


def resolve_stage_values(values: dict[str, Any], deal: Deal | None = None) -> dict[str, Any]:
    """Replace `stage`, `pipeline` and `status` in `values` with three that agree."""
    stage = choose_stage(values, deal)
    values = {name: values[name] for name in values.keys() - {"stage", "pipeline", "status"}}
    if stage is None or (deal and deal.stage_id == stage.id):
        return values
    # For a closed deal this is the time of the outcome, which a change of pipeline must keep.
    if not (deal and deal.status == stage.kind != DealStatus.OPEN):
        values.setdefault("stage_entered_at", timezone.now())
    return values | {
        "stage": stage,
        "pipeline_id": stage.pipeline_id,
        "status": stage.kind,
        "closed_from_stage_id": get_closed_from_stage_id(deal, stage),
    }


def update_contact_facts(contact_id: UUID | None, is_imported: bool = False) -> None:
    if contact_id is None:
        return
    # The lock comes first, so the second query sees a concurrent change to another deal.
    lock_contact(contact_id)
    open_deals = Deal.objects.filter(contact_id=contact_id, status=DealStatus.OPEN)
    record_activity(contact_id, is_imported, has_open_deal=open_deals.exists())


def build_deal_event(actor: Actor, verb: str, deal: Deal) -> Event:
    return build_event(
        actor,
        verb,
        deal,
        deal.contact_id,
        title=deal.title,
        value=deal.value,
        currency=deal.currency,
        stageName=deal.stage.name,
        **({"lostReason": deal.lost_reason} if deal.lost_reason else {}),
    )


def record_deal_event(actor: Actor, verb: str, deal: Deal) -> None:
    save_events([build_deal_event(actor, verb, deal)])


@transaction.atomic(savepoint=False)
def create_deal(actor: Actor, values: dict[str, Any]) -> Deal:
    values = resolve_lost_reason(resolve_stage_values(values))
    deal = Deal(**{"currency": actor.organization.currency, **values})
    if "owner" not in values:
        deal.owner_id = actor.user_id
    deal.value = round_money(Decimal(deal.value), deal.currency)
    deal.save()
    record_deal_event(actor, "created", deal)
    notify_assignee(actor, deal.owner_id, deal, deal.title, deal.contact_id)
    update_contact_facts(deal.contact_id)
    return deal


@transaction.atomic(savepoint=False)
def update_deal(actor: Actor, deal: Deal, values: dict[str, Any]) -> None:
    """Apply `values` to `deal`, which the caller loaded with select_for_update()."""
    previous_contact_id = deal.contact_id
    changed_names = deal.assign_values(
        resolve_lost_reason(resolve_stage_values(values, deal), deal)
    )
    if not changed_names:
        return
    deal.value = round_money(deal.value, deal.currency)
    update_columns(deal, [*changed_names, "value", "updated_at"])
    if {"owner", "owner_id"} & set(changed_names):
        notify_assignee(actor, deal.owner_id, deal, deal.title, deal.contact_id)
    if "stage" in changed_names:
        record_deal_event(actor, "moved" if deal.status == DealStatus.OPEN else deal.status, deal)
    move_names = (
        STAGE_VALUE_NAMES | {"lost_reason"} if "status" in changed_names else STAGE_VALUE_NAMES
    )
    if set(changed_names) - move_names:
        record_event(actor, "updated", deal)
    is_imported = actor.source == "import"
    if {"status", "contact"} & set(changed_names):
        for contact_id in sorted({previous_contact_id, deal.contact_id}, key=str):
            update_contact_facts(contact_id, is_imported)
    elif not is_imported:
        record_activity(deal.contact_id, organization=actor.organization)


@transaction.atomic
def set_deal_deleted(actor: Actor, deal: Deal, is_deleted: bool) -> None:
    deal.set_deleted(is_deleted)
    record_event(actor, "deleted" if is_deleted else "restored", deal)
    update_contact_facts(deal.contact_id)
