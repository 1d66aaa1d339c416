from onefold.core.actors import ADMIN_ROLES, TEAM_ROLES
from onefold.finance.tests.factories import (
    CatalogItemFactory,
    ExpenseFactory,
    InvoiceFactory,
    PaymentFactory,
    ProposalFactory,
)
from tests.route_table import PUBLIC, Route, list_read_routes, list_resource_routes

ROUTES = [
    *list_resource_routes("/invoices", InvoiceFactory, TEAM_ROLES),
    Route("GET", "/invoices/{}/pdf", TEAM_ROLES, InvoiceFactory),
    Route("POST", "/invoices/{}/send", TEAM_ROLES, InvoiceFactory),
    Route("POST", "/invoices/{}/duplicate", TEAM_ROLES, InvoiceFactory),
    *list_resource_routes("/proposals", ProposalFactory, TEAM_ROLES),
    Route("GET", "/proposals/{}/pdf", TEAM_ROLES, ProposalFactory),
    Route("POST", "/proposals/{}/send", TEAM_ROLES, ProposalFactory),
    Route("POST", "/proposals/{}/convert", TEAM_ROLES, ProposalFactory),
    *list_read_routes("/payments", PaymentFactory, TEAM_ROLES),
    Route("POST", "/payments", TEAM_ROLES),
    Route("DELETE", "/payments/{}", TEAM_ROLES, PaymentFactory),
    *list_resource_routes("/expenses", ExpenseFactory, TEAM_ROLES),
    Route("POST", "/expenses/{}/restore", TEAM_ROLES, ExpenseFactory),
    *list_resource_routes("/catalog-items", CatalogItemFactory, TEAM_ROLES),
    Route("GET", "/finance/summary", TEAM_ROLES),
    Route("GET", "/finance/csv", TEAM_ROLES),
    Route("GET", "/finance/settings", TEAM_ROLES),
    Route("PATCH", "/finance/settings", ADMIN_ROLES),
    Route("POST", "/public/payments-webhooks/{}", PUBLIC),
]
