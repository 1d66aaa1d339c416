from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from django.utils import timezone
from PIL import Image

from onefold.core.actors import Actor, Role
from onefold.core.mail import EmailContent, build_email
from onefold.core.tenancy import organization_scope
from onefold.files.services import store_file
from tests.support import create_member


def store_png(actor):
    content = BytesIO()
    Image.new("RGBA", (1024, 512)).save(content, "png")
    return store_file(actor, "logo.png", content.getvalue())


@pytest.fixture
def logo_url(api, actor, organization):
    url = api.patch("/organization", {"logoId": str(store_png(actor).id)}).json()["logoUrl"]
    organization.refresh_from_db()
    return url


def get_account_url(api):
    return api.get("/organization/account-link").json()["url"]


def test_admin_edits_the_organization(api):
    values = {"name": "Quay", "brandColor": "#00aa55", "currency": "EUR", "locale": "es"}
    api.patch("/organization", values)
    assert values.items() <= api.get("/organization").json().items()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("brandColor", "red"),
        ("brandColor", "#12345"),
        ("brandColor", "#12345}"),
        ("country", "XX"),
        ("currency", "XXQ"),
        ("timeZone", "Mars"),
        ("name", ""),
    ],
)
def test_invalid_value_is_named(name, value, api):
    assert list(api.patch("/organization", {name: value}).json()["fields"]) == [name]


def test_plan_cannot_be_edited(api):
    assert api.patch("/organization", {"plan": "gold"}).json()["plan"] == "standard"


def test_logo_is_public_and_scaled_down(logo_url, visitor):
    assert Image.open(BytesIO(visitor.get(logo_url).getvalue())).size == (512, 256)


def test_logo_shows_on_public_pages(api, logo_url, organization):
    assert organization.logo_path in api.get(get_account_url(api)).text


def test_logo_shows_in_emails(logo_url, organization):
    message = build_email("a@example.com", EmailContent("Hello", []), organization)
    assert logo_url in message.alternatives[0].content


def test_removed_logo_is_no_longer_served(api, logo_url, visitor):
    api.patch("/organization", {"logoId": None})
    assert visitor.get(logo_url).status_code == 404


def test_logo_must_be_a_raster_image(api, actor):
    svg = store_file(actor, "logo.svg", b"<svg/>")
    assert list(api.patch("/organization", {"logoId": str(svg.id)}).json()["fields"]) == ["logoId"]


def test_logo_cannot_be_another_organizations_file(api, other_organization):
    with organization_scope(other_organization.id):
        file_id = str(store_png(Actor(other_organization)).id)
    assert api.patch("/organization", {"logoId": file_id}).status_code == 400


def test_account_page_shows_the_status_and_the_operator(api, organization, visitor, settings):
    settings.OPERATOR_EMAIL = "help@example.com"
    organization.subscription_status = "past_due"
    organization.save()
    page = visitor.get(get_account_url(api)).text
    assert ("Past due" in page, "mailto:help@example.com" in page) == (True, True)


def test_account_link_expires(api, visitor):
    url = get_account_url(api)
    with time_machine.travel(timezone.now() + timedelta(hours=2)):
        assert visitor.get(url).status_code == 410


@pytest.mark.parametrize("status", ["past_due", "inactive"])
@pytest.mark.parametrize(
    ("route", "expected_status_code"),
    [
        ("PATCH /organization", 403),
        ("POST /members", 403),
        ("POST /api-keys", 403),
        ("GET /members", 200),
        ("PATCH /me", 200),
        ("POST /exports", 201),
        ("POST /me/deletion-request", 202),
        ("POST /organization/deletion-request", 202),
        ("POST /auth/logout", 204),
    ],
)
def test_route_without_a_subscription(status, route, expected_status_code, api, organization):
    create_member(Role.OWNER)
    organization.subscription_status = status
    organization.save()
    response = api.generic(*route.split(), "{}", "application/json")
    assert response.status_code == expected_status_code


def test_api_docs_load_only_this_servers_files(visitor):
    response = visitor.get("/docs")
    assert ("swagger-ui-bundle.js" in response.text, "://" in response.text) == (True, False)


def test_openapi_file_is_served(visitor):
    assert visitor.get("/openapi.yaml").text.startswith("openapi:")


def test_countries_are_named_in_the_users_language(api):
    countries = api.get("/regions", headers={"Accept-Language": "es"}).json()["countries"]
    assert {"code": "ES", "name": "España"} in countries
