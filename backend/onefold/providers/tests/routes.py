from itertools import count

from onefold.core.actors import ADMIN_ROLES
from onefold.providers.models import Provider
from onefold.providers.tests.factories import ProviderFactory
from tests.route_table import Route

kind_indexes = count()


def create_list_row():
    # The query count test needs 50 rows, and an organization has one provider of each kind.
    if not Provider.objects.exists():
        return ProviderFactory()
    return ProviderFactory(kind=f"kind-{next(kind_indexes)}")


ROUTES = [
    Route("GET", "/providers", ADMIN_ROLES, create_row=create_list_row),
    Route("POST", "/providers", ADMIN_ROLES),
    Route("GET", "/providers/{}", ADMIN_ROLES, ProviderFactory),
    Route("PATCH", "/providers/{}", ADMIN_ROLES, ProviderFactory),
    Route("DELETE", "/providers/{}", ADMIN_ROLES, ProviderFactory),
    Route("POST", "/providers/{}/test", ADMIN_ROLES, ProviderFactory),
]
