from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES, TEAM_ROLES
from onefold.inbox.tests.factories import ThreadFactory
from onefold.scheduling.tests.factories import MeetingFactory
from tests.route_table import Route

ROUTES = [
    Route("GET", "/ai/settings", STAFF_ROLES),
    Route("PATCH", "/ai/settings", ADMIN_ROLES),
    Route("POST", "/ai/threads/{}/reply", TEAM_ROLES, ThreadFactory),
    Route("POST", "/ai/contacts/{}/summary", TEAM_ROLES, ContactFactory),
    Route("POST", "/ai/meetings/{}/summary", STAFF_ROLES, MeetingFactory),
    Route("POST", "/ai/campaign-text", TEAM_ROLES),
    Route("POST", "/ai/proposal-text", TEAM_ROLES),
    Route("POST", "/ai/course-outline", STAFF_ROLES),
]
