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
