from onefold.finance import models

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
