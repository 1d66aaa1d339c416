from onefold.core.actors import ADMIN_ROLES
from onefold.webhooks.tests.factories import WebhookDeliveryFactory, WebhookFactory
from tests.route_table import Route, list_read_routes, list_resource_routes

ROUTES = [
    *list_resource_routes("/webhooks", WebhookFactory, ADMIN_ROLES),
    Route("GET", "/webhooks/event-types", ADMIN_ROLES),
    Route("POST", "/webhooks/{}/secret", ADMIN_ROLES, WebhookFactory),
    Route("POST", "/webhooks/{}/test", ADMIN_ROLES, WebhookFactory),
    *list_read_routes("/webhook-deliveries", WebhookDeliveryFactory, ADMIN_ROLES),
    Route("POST", "/webhook-deliveries/{}/resend", ADMIN_ROLES, WebhookDeliveryFactory),
]
