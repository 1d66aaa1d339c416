from django.utils.translation import gettext_lazy as _

from onefold.actions.base import Action, nest_parameters
from onefold.actions.parameters import CURRENCY, OPTIONAL_CONTACT, TITLE, Kind, Parameter
from onefold.actions.records import lock_record
from onefold.core.actors import Actor
from onefold.core.serializers import Row
from onefold.deals import services
from onefold.deals.models import MAX_LOST_REASON_LENGTH, Deal, DealStatus
from onefold.deals.serializers import DealSerializer

DEAL = Parameter("dealId", Kind.DEAL, _("Deal"), required=True)
LOST_REASON = Parameter("lostReason", Kind.TEXT, _("Reason"), max_length=MAX_LOST_REASON_LENGTH)
FIELDS = (
    TITLE,
    Parameter("value", Kind.MONEY, _("Value")),
    CURRENCY,
    Parameter("closeDate", Kind.DATE, _("Close date")),
    Parameter("ownerId", Kind.MEMBER, _("Owner")),
)


def change_deal(actor: Actor, deal: Deal, changes: Row) -> Deal:
    deal = lock_record(deal)
    services.update_deal(actor, deal, changes)
    return deal


def lose_deal(actor: Actor, values: Row) -> Deal:
    return change_deal(actor, values.pop("deal"), {**values, "status": DealStatus.LOST})


def delete_deal(actor: Actor, values: Row) -> Deal:
    deal: Deal = lock_record(values["deal"])
    services.set_deal_deleted(actor, deal, True)
    return deal


ACTIONS = [
    Action(
        "create_deal",
        _("Create a deal"),
        "briefcase-plus-outline",
        (*FIELDS, OPTIONAL_CONTACT, Parameter("stageId", Kind.STAGE, _("Stage"))),
        services.create_deal,
        serializer_class=DealSerializer,
    ),
    Action(
        "update_deal",
        _("Update a deal"),
        "briefcase-edit-outline",
        (DEAL, *nest_parameters(FIELDS)),
        lambda actor, values: change_deal(actor, values["deal"], values["values"]),
        serializer_class=DealSerializer,
    ),
    Action(
        "delete_deal",
        _("Delete a deal"),
        "briefcase-remove-outline",
        (DEAL,),
        delete_deal,
        is_destructive=True,
    ),
    Action(
        "move_deal",
        _("Move a deal"),
        "arrow-right-bold-outline",
        (DEAL, Parameter("stageId", Kind.STAGE, _("Stage"), required=True)),
        lambda actor, values: change_deal(actor, values["deal"], {"stage": values["stage"]}),
    ),
    Action(
        "win_deal",
        _("Mark a deal won"),
        "trophy-outline",
        (DEAL,),
        lambda actor, values: change_deal(actor, values["deal"], {"status": DealStatus.WON}),
    ),
    Action(
        "lose_deal",
        _("Mark a deal lost"),
        "close-circle-outline",
        (DEAL, LOST_REASON),
        lose_deal,
    ),
]
