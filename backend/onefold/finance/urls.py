from django.urls import path

from onefold.core.viewsets import create_router
from onefold.finance import public_views, summary_views, views
from onefold.finance.models import Invoice, Proposal

router = create_router()
router.register("invoices", views.InvoiceViewSet)
router.register("proposals", views.ProposalViewSet)
router.register("payments", views.PaymentViewSet)
router.register("expenses", views.ExpenseViewSet)
router.register("catalog-items", views.CatalogItemViewSet)

urlpatterns = [
    *router.urls,
    path("finance/summary", summary_views.SummaryView.as_view()),
    path("finance/csv", summary_views.AccountingCsvView.as_view()),
    path("finance/settings", summary_views.FinanceSettingsView.as_view()),
    path("invoice/<slug:token>", public_views.show_invoice),
    path("invoice/<slug:token>/pdf", public_views.download_pdf, {"model": Invoice}),
    path("invoice/<slug:token>/pay", public_views.pay_invoice),
    path("proposal/<slug:token>", public_views.show_proposal),
    path("proposal/<slug:token>/pdf", public_views.download_pdf, {"model": Proposal}),
    path("public/payments-webhooks/<uuid:provider_id>", public_views.PaymentWebhookView.as_view()),
]
