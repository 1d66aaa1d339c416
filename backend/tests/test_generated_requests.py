"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml, in process.

FUZZ_SEED and FUZZ_EXAMPLES choose another run. FUZZ_PATHS is a regular expression for the paths.
"""

import os
import re
import socket
from contextlib import suppress
from pathlib import Path
from unittest import SkipTest

import hypothesis
import pytest
import schemathesis
import yaml
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from django.utils.text import camel_case_to_spaces
from hypothesis.errors import Unsatisfiable
from schemathesis.specs.openapi import checks

from onefold.accounts.models import Member
from onefold.core.actors import Role
from onefold.deals.models import Stage
from tests.network_isolation import isolate_network
from tests.route_table import load_routes
from tests.support import create_member, run_as_new_process, sign_in

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.yaml"
SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "2"))
RESPONSE_CHECKS = [
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
PARAMETER_PATTERN = re.compile("{([^}]+)}")
ROUTES = {str(route): route for route in load_routes()}
USER_FIELD_NAMES = ("assignee", "host", "owner", "user")
FILE_FIELD_NAMES = ("cover", "file", "image", "logo", "receipt")


@pytest.fixture(autouse=True)
def isolated_network(monkeypatch):
    """Generated hosts and URLs must never be contacted."""
    isolate_network(monkeypatch)


@pytest.fixture
def application(settings):
    """The WSGI application, without the signals that would close the test's connection."""
    settings.DEBUG_PROPAGATE_EXCEPTIONS = True
    handler = WSGIHandler()

    def handle_request(environ, start_response):
        with run_as_new_process():
            return handler(environ, start_response)

    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield handle_request
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def api_schema(application):
    schema = schemathesis.openapi.from_dict(yaml.load(OPENAPI_PATH.read_bytes(), yaml.CSafeLoader))
    schema.app = application
    return schema.include(path_regex=os.environ.get("FUZZ_PATHS", "."))


def find_row_id(field_name):
    """Return the id of a row that a field such as `contactId` can name, creating it if needed."""
    name = camel_case_to_spaces(re.sub("Ids?$", "", field_name)).replace(" ", "-")
    if name in USER_FIELD_NAMES:
        return Member.objects.get(role=Role.OWNER).user_id
    if name in {"pipeline", "stage"}:
        # PipelineFactory creates no stages, which the API always does.
        stage = Stage.objects.earliest("id")
        return stage.id if name == "stage" else stage.pipeline_id
    route = ROUTES.get(f"GET /{'file' if name in FILE_FIELD_NAMES else name}s/{{}}")
    return getattr(route.create_target(), "pk", None) if route else None


def replace_ids(value, key=""):
    """Point generated ids at existing rows, since a random id gets no further than 400 or 404."""
    if isinstance(value, dict):
        return {name: replace_ids(child, name) for name, child in value.items()}
    if isinstance(value, list):
        return [replace_ids(child, key) for child in value]
    is_id = isinstance(value, str) and UUID_PATTERN.fullmatch(value)
    return str(find_row_id(key) or value) if is_id else value


def find_route(operation):
    return ROUTES[f"{operation.method.upper()} {PARAMETER_PATTERN.sub('{}', operation.path)}"]


def create_rows(case):
    """Create what `case` reads or edits, and put the ids in it."""
    route = find_route(case.operation)
    targets = [route.create_target()] if route.create_target else []
    if targets:
        values = targets[0] if isinstance(targets[0], tuple) else targets
        texts = [str(getattr(value, "pk", value)) for value in values]
        case.path_parameters = dict(zip(PARAMETER_PATTERN.findall(case.path), texts, strict=True))
    if route.create_row:
        route.create_row(*targets)
    case.query, case.body = replace_ids(case.query), replace_ids(case.body)


@pytest.fixture
def headers_by_role(organization):
    return {
        role: {
            "Authorization": f"Bearer {sign_in(create_member(role)).token}",
            "X-Organization-Id": str(organization.id),
        }
        for role in Role
    }


def check_response(case, headers):
    with transaction.atomic():
        create_rows(case)
        response = case.call(headers=headers)
        transaction.set_rollback(True)
    assert response.status_code != 500
    case.validate_response(response, checks=RESPONSE_CHECKS)


def check_operation(operation, mode, headers):
    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=hypothesis.HealthCheck,
    )
    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    def check_generated_case(case):
        check_response(case, headers)

    # An operation without input has no invalid request.
    with suppress(SkipTest, Unsatisfiable):
        check_generated_case()


@pytest.mark.timeout(300 * EXAMPLE_COUNT)
def test_every_response_matches_the_schema(api_schema, headers_by_role, subtests):
    for result in api_schema.get_all_operations():
        operation = result.ok()
        roles = find_route(operation).roles
        role = next(role for role in Role if isinstance(roles, str) or role in roles)
        for mode in schemathesis.GenerationMode:
            with subtests.test(f"{operation.label}, {mode.value}"):
                check_operation(operation, mode, headers_by_role[role])


def test_network_isolation_refuses_a_connection():
    with socket.create_server(("127.0.0.1", 0)) as listener, socket.socket() as client:
        address = listener.getsockname()
        with pytest.raises(ConnectionRefusedError, match="The test refuses"):
            client.connect(address)
