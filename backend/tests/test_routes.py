"""Tests that enumerate every route, so that a new module cannot skip them."""

import re

import pytest
from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext
from django.urls import get_resolver, resolve

from onefold.core.actors import Role
from onefold.core.tenancy import organization_scope
from onefold.core.viewsets import ListViewSet
from tests.route_table import PUBLIC, SIGNED_IN, load_routes
from tests.support import create_member, create_test_organization, sign_in

ROUTES = load_routes()
GUARDED_ROUTES = [route for route in ROUTES if route.roles != PUBLIC]
TENANT_ROUTES = [route for route in GUARDED_ROUTES if route.roles != SIGNED_IN]
UNUSED_ID = "00000000-0000-4000-8000-000000000000"


def iterate_api_handlers(patterns=None, prefix="/"):
    """Yield ("METHOD /path/{}", view class, handler name) for every DRF route."""
    for pattern in get_resolver().url_patterns if patterns is None else patterns:
        path = prefix + re.sub(r"<[^>]+>", "{}", str(pattern.pattern))
        if hasattr(pattern, "url_patterns"):
            yield from iterate_api_handlers(pattern.url_patterns, path)
        elif view_class := getattr(pattern.callback, "cls", None):
            actions = getattr(pattern.callback, "actions", None)
            for method in set(view_class.http_method_names) - {"head", "options"}:
                handler_name = actions.get(method, "") if actions else method
                if hasattr(view_class, handler_name):
                    yield f"{method.upper()} {path}", view_class, handler_name


def create_members():
    return {role: create_member(role) for role in Role}


def create_target(route):
    return route.create_target() if route.create_target else ()


def send_request(client, route, url):
    with transaction.atomic():
        response = client.generic(route.method, url, "{}", "application/json")
        transaction.set_rollback(True)
    return response


def test_every_api_route_is_in_the_table():
    assert {name for name, *_ in iterate_api_handlers()} == {str(route) for route in ROUTES}


def test_every_paginated_list_has_a_row_factory():
    list_names = {
        name
        for name, view_class, handler_name in iterate_api_handlers()
        if issubclass(view_class, ListViewSet) and handler_name == "list"
    }
    assert list_names <= {str(route) for route in ROUTES if route.create_row}


@pytest.mark.parametrize("route", GUARDED_ROUTES, ids=str)
def test_route_requires_a_session(route, visitor):
    url = route.path.replace("{}", UNUSED_ID)
    if route.create_target:
        with organization_scope(create_test_organization().id):
            create_members()
            url = route.build_url(create_target(route))
    assert send_request(visitor, route, url).status_code == 401


@pytest.mark.parametrize("route", TENANT_ROUTES, ids=str)
def test_route_admits_exactly_its_roles(route, organization):
    members = create_members()
    url = route.build_url(create_target(route))
    status_codes = {
        role: send_request(sign_in(member), route, url).status_code
        for role, member in members.items()
    }
    assert {role for role, code in status_codes.items() if code != 403} == route.roles


@pytest.mark.parametrize("route", [each for each in TENANT_ROUTES if each.create_target], ids=str)
def test_route_hides_another_organizations_record(route, organization, other_organization):
    create_members()
    url = route.build_url(create_target(route))
    with organization_scope(other_organization.id):
        outsider = create_member(next(role for role in Role if role in route.roles))
    assert send_request(sign_in(outsider), route, url).status_code == 404


@pytest.mark.parametrize("route", [each for each in ROUTES if each.create_row], ids=str)
def test_list_query_count_is_the_same_for_1_and_50_rows(route, organization):
    members = create_members()
    client = sign_in(members[next(role for role in Role if role in route.roles)])
    target = create_target(route)
    query_counts = []
    for added_row_count in (1, 49):
        for _ in range(added_row_count):
            route.create_row(*([target] if route.create_target else []))
        with CaptureQueriesContext(connection) as queries:
            response = client.get(route.build_url(target))
        query_counts.append(len(queries))
    assert len(response.json()["results"]) == 50
    assert query_counts[0] == query_counts[1]


def has_search_filter(route):
    view_class = resolve(route.path.replace("{}", UNUSED_ID)).func.cls
    return "search" in getattr(getattr(view_class, "filterset_class", None), "base_filters", {})


@pytest.mark.parametrize(
    "route", [each for each in ROUTES if each.create_row and has_search_filter(each)], ids=str
)
def test_list_search_omits_a_row_without_the_text(route, organization):
    client = sign_in(create_member(next(role for role in Role if role in route.roles)))
    target = create_target(route)
    route.create_row(*([target] if route.create_target else []))
    assert client.get(route.build_url(target), {"search": "qzxw"}).json()["results"] == []
