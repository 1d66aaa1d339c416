"""The values that a document's public page and its PDF both show, in the active language."""

from decimal import Decimal

from django.utils import translation
from django.utils.translation import gettext as _

from onefold.core.money import round_money
from onefold.core.pdf import render_pdf
from onefold.core.serializers import Row
from onefold.files.logos import embed_logo
from onefold.finance import formatting
from onefold.finance.models import (
    UNPAID_STATUSES,
    Invoice,
    Payment,
    PaymentKind,
    PricedDocument,
    Proposal,
)
from onefold.finance.numbering import get_finance_settings
from onefold.finance.parties import read_current_parties, read_invoice_parties
from onefold.finance.totals import Line, compute_line_amount


def describe_line(line: Line, currency: str) -> Row:
    discount_rate = Decimal(line["discountRate"])
    amount = round_money(compute_line_amount(line), currency)
    return {
        "description": line["desc"],
        "quantity": formatting.format_quantity(Decimal(line["qty"])),
        "unit_price": formatting.format_money(Decimal(line["unitPrice"]), currency),
        "tax_rate": formatting.format_rate(Decimal(line["taxRate"])),
        "discount_rate": formatting.format_rate(discount_rate) if discount_rate else "",
        "amount": formatting.format_money(amount, currency),
    }


def describe_prices(document: PricedDocument) -> Row:
    tax_rates = {Decimal(line["taxRate"]) for line in document.lines}
    tax_label = _("Tax")
    if len(tax_rates) == 1 and any(tax_rates):
        tax_label += f" {formatting.format_rate(max(tax_rates))}"
    return {
        "lines": [describe_line(line, document.currency) for line in document.lines],
        "has_tax": any(tax_rates),
        "tax_label": tax_label,
        **{
            name: formatting.format_money(getattr(document, name), document.currency)
            for name in ("subtotal", "tax", "total")
        },
    }


def describe_payment(payment: Payment) -> Row:
    amount = payment.amount if payment.kind == PaymentKind.REFUND else -payment.amount
    return {
        "label": f"{payment.get_kind_display()} · {formatting.format_date(payment.date)}",
        "amount": formatting.format_money(amount, payment.currency),
    }


def describe_invoice(invoice: Invoice) -> Row:
    payments = Payment.objects.filter(invoice=invoice).order_by("date", "created_at")
    return {
        **describe_prices(invoice),
        "invoice": invoice,
        "title": _("Invoice %s") % invoice.number,
        "parties": read_invoice_parties(invoice),
        "dates": [
            (_("Issue date"), formatting.format_date(invoice.issue_date)),
            (_("Due date"), formatting.format_date(invoice.due_date)),
        ],
        "due_date": formatting.format_date(invoice.due_date),
        "payments": [describe_payment(payment) for payment in payments],
        "balance": formatting.format_money(invoice.balance, invoice.currency),
        "is_unpaid": invoice.status in UNPAID_STATUSES,
        "bank_instructions": get_finance_settings().bank_instructions if invoice.balance else "",
    }


def describe_proposal(proposal: Proposal) -> Row:
    organization = proposal.organization
    valid_until, responded_at = proposal.valid_until, proposal.responded_at
    return {
        **describe_prices(proposal),
        "proposal": proposal,
        "title": proposal.title,
        "parties": read_current_parties(organization, proposal.contact),
        "dates": [(_("Valid until"), formatting.format_date(valid_until))] if valid_until else [],
        "responded_at": responded_at
        and formatting.format_instant(responded_at, organization.tzinfo),
    }


def render_document_pdf(document: Invoice | Proposal) -> tuple[bytes, str]:
    """Return the PDF in the organization's language, and its file name."""
    with translation.override(document.organization.locale):
        if isinstance(document, Invoice):
            context, name = describe_invoice(document), document.number
        else:
            context, name = describe_proposal(document), _("Proposal")
        context["logo_url"] = embed_logo(document.organization)
        return render_pdf("finance/pdf.html", context, document.organization), f"{name}.pdf"
