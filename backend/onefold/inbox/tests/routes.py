from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES, TEAM_ROLES
from onefold.files.tests.factories import StoredFileFactory
from onefold.inbox.models import MessageAttachment
from onefold.inbox.tests.factories import (
    CallFactory,
    MessageFactory,
    SavedReplyFactory,
    SuppressionFactory,
    ThreadFactory,
)
from tests.route_table import Route, list_read_routes, list_resource_routes


def add_message(thread):
    message = MessageFactory(thread=thread)
    MessageAttachment.objects.create(message=message, file=StoredFileFactory())


ROUTES = [
    *list_read_routes("/threads", ThreadFactory, STAFF_ROLES),
    Route("POST", "/threads", STAFF_ROLES),
    Route("PATCH", "/threads/{}", STAFF_ROLES, ThreadFactory),
    Route("DELETE", "/threads/{}", ADMIN_ROLES, ThreadFactory),
    Route("GET", "/threads/unread-count", STAFF_ROLES),
    Route("POST", "/threads/{}/read", STAFF_ROLES, ThreadFactory),
    Route("POST", "/threads/{}/unread", STAFF_ROLES, ThreadFactory),
    Route("GET", "/threads/{}/messages", STAFF_ROLES, ThreadFactory, add_message),
    Route("POST", "/threads/{}/messages", STAFF_ROLES, ThreadFactory),
    Route("GET", "/messages/{}", STAFF_ROLES, MessageFactory),
    Route("GET", "/messages/{}/html", STAFF_ROLES, MessageFactory),
    Route("POST", "/messages/{}/retry", TEAM_ROLES, MessageFactory),
    *list_resource_routes("/saved-replies", SavedReplyFactory, TEAM_ROLES),
    Route("GET", "/saved-replies/{}/text", TEAM_ROLES, SavedReplyFactory),
    Route("GET", "/suppressions", TEAM_ROLES, create_row=SuppressionFactory),
    Route("DELETE", "/suppressions/{}", TEAM_ROLES, SuppressionFactory),
    *list_resource_routes("/calls", CallFactory, TEAM_ROLES),
    Route("POST", "/calls/dial", TEAM_ROLES),
    Route("GET", "/mailbox", TEAM_ROLES),
    Route("POST", "/mailbox/backfill", ADMIN_ROLES),
    Route("POST", "/mailbox/authorization", ADMIN_ROLES),
    Route("POST", "/mailbox/connection", ADMIN_ROLES),
]
