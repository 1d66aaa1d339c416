import re
from io import StringIO

import pytest
from django.core import mail
from django.core.management import CommandError, call_command

from onefold.core.models import Organization
from onefold.core.tenancy import organization_scope
from onefold.deals.models import Stage

SIGN_UP_VALUES = {
    "name": "Casa <b>Sol</b>",
    "owner_name": "Inés",
    "owner_email": "ines@example.com",
    "country": "ES",
    "time_zone": "Europe/Madrid",
}


def create_with_command(**options):
    output = StringIO()
    call_command("create_organization", name="N", owner_email="a@b.co", stdout=output, **options)
    return Organization.objects.get(id=output.getvalue().strip())


def test_new_organization_has_the_defaults(db):
    created = create_with_command()
    expected = (True, "US", "USD", "UTC")
    assert (created.is_active, created.country, created.currency, created.time_zone) == expected


def test_default_pipeline_is_in_the_organizations_language(db):
    with organization_scope(create_with_command(locale="es").id):
        assert Stage.objects.get(kind="won").name == "Ganada"


def test_command_names_an_invalid_time_zone(db):
    with pytest.raises(CommandError, match="time zone"):
        create_with_command(time_zone="Mars")


def test_subscription_status_command(api, organization):
    call_command(
        "set_subscription_status", f"--organization={organization.id}", "--status=inactive"
    )
    assert api.get("/organization").json()["subscriptionStatus"] == "inactive"


def test_sign_up_is_off_unless_the_operator_allows_it(visitor, settings):
    settings.ALLOW_SIGN_UP = False
    assert visitor.post("/sign-up", SIGN_UP_VALUES, format="multipart").status_code == 404


def test_sign_up_creates_the_organization_and_emails_its_owner(visitor):
    visitor.post("/sign-up", SIGN_UP_VALUES, format="multipart")
    assert (Organization.objects.get().currency, mail.outbox[0].to) == ("EUR", ["ines@example.com"])


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [
        ("Europe/Madrid", ["ES", "Europe/Madrid"]),
        ("Asia/Kolkata", ["IN", "Asia/Kolkata"]),
        ("Asia/Calcutta", ["IN", "Asia/Calcutta"]),
        ("UTC", ["US", "UTC"]),
        ("Mars/Olympus", ["US", "UTC"]),
    ],
)
def test_sign_up_preselects_the_detected_time_zone_and_its_country(visitor, time_zone, expected):
    html = visitor.get("/sign-up", {"timeZone": time_zone}).text
    assert re.findall(r'value="([^"]+)" selected', html) == expected


def test_sign_up_detects_the_time_zone_only_once(visitor):
    assert "data-detect" in visitor.get("/sign-up").text
    assert "data-detect" not in visitor.get("/sign-up?timeZone=Mars/Olympus").text


def test_sign_up_keeps_escaped_input_after_an_error(visitor):
    response = visitor.post("/sign-up", {**SIGN_UP_VALUES, "owner_email": "x"}, format="multipart")
    assert 'value="Casa &lt;b&gt;Sol&lt;/b&gt;"' in response.text
