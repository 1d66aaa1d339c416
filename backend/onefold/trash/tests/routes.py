from functools import partial

from django.utils import timezone

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import TEAM_ROLES
from onefold.deals.tests.factories import DealFactory
from onefold.tasks.tests.factories import TaskFactory
from tests.route_table import Route

FACTORIES = {"contacts": ContactFactory, "deals": DealFactory, "tasks": TaskFactory}
ROUTES = [
    Route("GET", f"/trash/{name}", TEAM_ROLES, None, partial(factory, deleted_at=timezone.now()))
    for name, factory in FACTORIES.items()
]
