"""The CSV files for an accountant. Each maps its column titles to lookups."""

from datetime import date

from django.db.models import QuerySet
from django.http import FileResponse
from django.utils.translation import gettext as _

from onefold.core.actors import Actor
from onefold.core.csv_files import build_csv_response
from onefold.core.events import build_organization_event, save_events
from onefold.finance.models import Expense, Invoice, Payment
from onefold.finance.summary import SIGNED_AMOUNT

CSV_KINDS = ("invoices", "payments", "expenses")
Table = tuple[QuerySet[Invoice] | QuerySet[Payment] | QuerySet[Expense], dict[str, str]]


def build_invoice_table(start: date, end: date) -> Table:
    # Drafts and void invoices are listed too, so that the file explains every number.
    invoices = Invoice.objects.filter(issue_date__range=(start, end)).order_by("year", "sequence")
    return invoices, {
        _("Number"): "number",
        _("Status"): "status",
        _("Issue date"): "issue_date",
        _("Due date"): "due_date",
        _("Client"): "client_name",
        _("Company"): "client_company",
        _("Tax ID"): "client_tax_id",
        _("Currency"): "currency",
        _("Subtotal"): "subtotal",
        _("Tax"): "tax",
        _("Total"): "total",
        _("Amount paid"): "amount_paid",
        _("Amount refunded"): "amount_refunded",
        _("Balance due"): "balance",
    }


def build_payment_table(start: date, end: date) -> Table:
    payments = Payment.objects.filter(date__range=(start, end)).order_by("date", "id")
    return payments.annotate(signed_amount=SIGNED_AMOUNT), {
        _("Date"): "date",
        _("Invoice"): "invoice__number",
        _("Client"): "invoice__client_name",
        _("Type"): "kind",
        _("Method"): "method",
        _("Currency"): "currency",
        _("Amount"): "signed_amount",
        _("Tax"): "tax",
        _("Note"): "note",
    }


def build_expense_table(start: date, end: date) -> Table:
    return Expense.objects.filter(date__range=(start, end)).order_by("date", "id"), {
        _("Date"): "date",
        _("Category"): "category",
        _("Vendor"): "vendor",
        _("Description"): "description",
        _("Currency"): "currency",
        _("Amount"): "amount",
        _("Receipt"): "receipt__name",
    }


def build_accounting_csv(actor: Actor, kind: str, start: date, end: date) -> FileResponse:
    builders = (build_invoice_table, build_payment_table, build_expense_table)
    queryset, columns = builders[CSV_KINDS.index(kind)](start, end)
    rows = queryset.values_list(*columns.values()).iterator()
    file_name = f"{kind}-{start}-{end}.csv"
    event = build_organization_event(actor, "accounting_csv.downloaded", "finance", name=file_name)
    save_events([event], publishes_change=False)
    return build_csv_response(file_name, list(columns), rows)
