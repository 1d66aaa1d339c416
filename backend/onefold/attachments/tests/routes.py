from onefold.attachments.tests.factories import AttachmentFactory
from onefold.core.actors import TEAM_ROLES
from tests.route_table import list_resource_routes

ROUTES = list_resource_routes("/attachments", AttachmentFactory, TEAM_ROLES)
