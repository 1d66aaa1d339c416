"""The table of routes and roles. Each module lists its own ROUTES in tests/routes.py."""

from collections.abc import Callable
from dataclasses import dataclass
from importlib import import_module
from importlib.util import find_spec

from django.conf import settings

# Access levels of routes that no organization role guards.
PUBLIC = "public"
SIGNED_IN = "signed in"


@dataclass(frozen=True)
class Route:
    method: str
    # The path with each parameter written as {}.
    path: str
    roles: frozenset | str
    # Returns the record whose id fills the path, or a tuple of values for several parameters.
    create_target: Callable | None = None
    # For a paginated list: adds one row. It receives the target, where the path has one.
    create_row: Callable | None = None

    def __str__(self):
        return f"{self.method} {self.path}"

    def build_url(self, target):
        values = target if isinstance(target, tuple) else (target,)
        return self.path.format(*(getattr(value, "pk", value) for value in values))


def list_read_routes(path, factory, roles):
    return [
        Route("GET", path, roles, create_row=factory),
        Route("GET", path + "/{}", roles, factory),
    ]


def list_resource_routes(path, factory, roles, write_roles=None):
    write_roles = write_roles or roles
    return [
        *list_read_routes(path, factory, roles),
        Route("POST", path, write_roles),
        Route("PATCH", path + "/{}", write_roles, factory),
        Route("DELETE", path + "/{}", write_roles, factory),
    ]


def load_routes():
    module_names = [f"{module}.tests.routes" for module in settings.ONEFOLD_MODULES]
    return [
        route for name in module_names if find_spec(name) for route in import_module(name).ROUTES
    ]
