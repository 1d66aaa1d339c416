from onefold.core.actors import Actor
from onefold.finance import models
from onefold.finance.tasks import HAS_CONTACT, SENDS_REMINDERS, repeat_invoice

EXPORTED_MODELS = [
    models.CatalogItem,
    models.Expense,
    models.FinanceSettings,
    models.Invoice,
    models.Payment,
    models.Proposal,
]
EXCLUDED_MODELS = {models.Checkout: "temporary sessions at the payment provider"}
EXCLUDED_FIELDS = {models.Invoice: ["public_token"], models.Proposal: ["public_token"]}
HTML_FIELDS = {models.Proposal: ["body"]}
CSV_FILES = {
    models.Invoice: {
        "Number": "number",
        "Status": "status",
        "Contact": "contact__display_name",
        "Issued to": "client_name",
        "Issue date": "issue_date",
        "Due date": "due_date",
        "Currency": "currency",
        "Subtotal": "subtotal",
        "Tax": "tax",
        "Total": "total",
        "Balance": "balance",
    },
    models.Payment: {
        "Invoice": "invoice__number",
        "Date": "date",
        "Kind": "kind",
        "Method": "method",
        "Currency": "currency",
        "Amount": "amount",
        "Note": "note",
    },
    models.Expense: {
        "Date": "date",
        "Vendor": "vendor",
        "Description": "description",
        "Category": "category",
        "Currency": "currency",
        "Amount": "amount",
    },
}


def skip_overdue_work(actor: Actor) -> None:
    """Count due reminders as sent. A due repeat becomes a draft, so that no charge is lost."""
    today = models.get_today(actor.organization)
    models.Invoice.objects.filter(SENDS_REMINDERS).update(last_message_date=today)
    while invoice := models.Invoice.objects.filter(
        HAS_CONTACT, next_repeat_date__lte=today
    ).first():
        repeat_invoice(actor, invoice, may_send=False)
