import pytest
from asgiref.sync import async_to_sync
from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from dev.standins.dns import start_dns_server
from onefold.core.tenancy import organization_scope
from onefold.sites.domains import get_record_name, get_record_value
from onefold.sites.tests.factories import HERO, SiteFactory, create_published_page

DOMAIN = "www.harbor.example"


@pytest.fixture
def dns_records(settings):
    """Maps a name to its TXT values in a DNS stand-in on loopback."""
    records = {}
    server = start_dns_server(0, lambda name: records.get(name, []))
    settings.DNS_RESOLVER = f"127.0.0.1:{server.server_address[1]}"
    yield records
    server.shutdown()
    server.server_close()


@pytest.fixture
def site(organization):
    return create_published_page(site__custom_domain=DOMAIN).site


@pytest.fixture
def verified_site(organization):
    return create_published_page(site__custom_domain=DOMAIN, site__domain_verified=True).site


def verify_domain(api, site):
    return api.post(f"/sites/{site.id}/verify-domain").json()


@pytest.mark.parametrize(
    ("text", "expected"),
    [("https://WWW.Harbor.example/about", DOMAIN), ("café.example", "xn--caf-dma.example")],
)
def test_domain_is_normalized(api, text, expected):
    assert (
        api.post("/sites", {"name": "A", "customDomain": text}).json()["customDomain"] == expected
    )


@pytest.mark.parametrize("text", ["crm.example", "10.0.0.1", "harbor", "a b.example", "[a"])
def test_invalid_or_server_domain_is_refused(api, settings, text):
    settings.PUBLIC_HOST = "crm.example"
    response = api.post("/sites", {"name": "A", "customDomain": text})
    assert list(response.json()["fields"]) == ["customDomain"]


def test_unverified_domain_serves_nothing(visitor, site):
    assert visitor.get("/", HTTP_HOST=DOMAIN).status_code == 400


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ([], "domain_not_verified"),
        (["onefold-verification=other"], "domain_not_verified"),
        (None, "dns_unavailable"),
    ],
)
def test_verification_needs_the_sites_record(api, site, dns_records, values, expected_code):
    dns_records[get_record_name(site)] = values
    assert verify_domain(api, site)["code"] == expected_code


def test_verified_domain_serves_the_site(api, visitor, site, dns_records):
    dns_records[get_record_name(site)] = ["v=spf1", get_record_value(site)]
    assert DOMAIN in verify_domain(api, site)["publicUrl"]
    assert HERO["heading"] in visitor.get("/", HTTP_HOST=DOMAIN).text


@pytest.mark.parametrize("path", ["/health", "/contacts", "/static/core/base.css", "/s/{}"])
def test_verified_domain_serves_nothing_else(api, verified_site, path):
    other_slug = create_published_page().site.slug
    assert api.get(path.format(other_slug), HTTP_HOST=DOMAIN).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_verified_domain_refuses_sockets(verified_site):
    async def connect():
        scope = {"type": "websocket", "path": "/ws", "headers": [(b"host", DOMAIN.encode())]}
        communicator = ApplicationCommunicator(application, scope)
        await communicator.send_input({"type": "websocket.connect"})
        return await communicator.receive_output(10)

    assert async_to_sync(connect)()["type"] == "websocket.close"


def test_changing_the_domain_needs_a_new_verification(api, verified_site):
    response = api.patch(f"/sites/{verified_site.id}", {"customDomain": "other.example"})
    assert not response.json()["domainVerified"]


def test_domain_moves_only_after_the_holders_record_is_removed(
    api, site, other_organization, dns_records
):
    with organization_scope(other_organization.id):
        holder = SiteFactory(custom_domain=DOMAIN, domain_verified=True)
    dns_records[get_record_name(site)] = [get_record_value(site), get_record_value(holder)]
    assert verify_domain(api, site)["code"] == "domain_in_use"
    dns_records[get_record_name(site)].pop()
    assert verify_domain(api, site)["domainVerified"]


@pytest.mark.parametrize(("domain", "expected_status"), [(DOMAIN, 200), ("other.example", 404)])
def test_proxy_check_admits_only_verified_domains(visitor, verified_site, domain, expected_status):
    assert visitor.get("/public/custom-domain", {"domain": domain}).status_code == expected_status
