from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from onefold.actions.base import Action
from onefold.actions.parameters import CHANNEL, CONTACT, CURRENCY, Kind, Parameter
from onefold.core.actors import Actor
from onefold.core.serializers import Row
from onefold.finance import invoices, payments
from onefold.finance.models import Invoice
from onefold.finance.sending import send_document
from onefold.inbox.models import Channel

INVOICE = Parameter("invoiceId", Kind.INVOICE, _("Invoice"), required=True)


def create_invoice(actor: Actor, values: Row) -> Invoice:
    """Draft an invoice of one line, which defaults to the title and the value of the deal."""
    deal = values.get("deal")
    description = values.pop("description", deal.title if deal else gettext("Services"))
    amount = values.pop("amount", deal.value if deal else None)
    if deal:
        values.setdefault("currency", deal.currency)
    lines = [] if amount is None else [{"desc": description, "unitPrice": amount}]
    return invoices.create_invoice(actor, {**values, "lines": lines})


def send_invoice(actor: Actor, values: Row) -> Invoice:
    invoice = invoices.lock_invoice(values["invoice"].id)
    send_document(actor, invoice, values.get("channel", Channel.EMAIL))
    return invoice


def record_payment(actor: Actor, values: Row) -> Invoice:
    invoice = invoices.lock_invoice(values.pop("invoice").id)
    payments.record_payment(actor, invoice, values)
    return invoice


ACTIONS = [
    Action(
        "create_invoice",
        _("Draft an invoice"),
        "file-document-plus-outline",
        (
            CONTACT,
            Parameter("description", Kind.TEXT, _("Description"), max_length=500),
            Parameter("amount", Kind.MONEY, _("Amount")),
            CURRENCY,
            Parameter("dueDate", Kind.DATE, _("Due")),
            Parameter("dealId", Kind.DEAL, _("Deal")),
        ),
        create_invoice,
    ),
    Action("send_invoice", _("Send an invoice"), "send-outline", (INVOICE, CHANNEL), send_invoice),
    Action(
        "record_payment",
        _("Record a payment"),
        "cash-check",
        (INVOICE, Parameter("amount", Kind.MONEY, _("Amount, if not the whole balance"))),
        record_payment,
    ),
]
