import pytest

from onefold.accounts.models import User
from onefold.imports.tests.support import (
    FIXTURE_DIRECTORY,
    import_sample,
    list_contacts,
    upload_file,
)
from tests.support import get_results

OUTLOOK = "outlook-semicolon-1252.csv"
MAILCHIMP = "unsubscribed_email_audience_export_0a1b2c3d4e.csv"


def test_google_export(api):
    import_sample(api, "google.csv")
    assert list_contacts(api, "displayName", "email", "additionalEmails", "phone", "tags") == [
        ("Ana Álvarez", "ana@example.com", ["ana.home@example.org"], "+12025550117", ["buyer"]),
        ("Northwind Studio", "", [], "+12025550148", []),
        ("健二 森", "kenji@example.com", [], "", ["seller"]),
    ]


def test_google_export_keeps_a_two_line_note(api):
    import_sample(api, "google.csv")
    assert get_results(api, "/notes", field="body") == ["Prefers texts.\nWants a garden."]


def test_outlook_export_asks_for_its_encoding(api):
    draft = upload_file(api, (FIXTURE_DIRECTORY / OUTLOOK).read_bytes()).json()
    assert draft["status"] == "needs_encoding"
    assert draft["encodingSamples"][0]["encoding"] == "windows-1252"
    assert "Chloé Martin" in draft["encodingSamples"][0]["text"]


def test_outlook_export(api):
    result = import_sample(api, OUTLOOK, encoding="windows-1252")
    assert result["errors"] == []
    assert list_contacts(api, "displayName", "email", "phone", "jobTitle", "tags") == [
        ("Chloé Martin", "chloe@example.com", "+33639981234", "Gérante", ["past client", "vip"]),
        ("Jürgen Weiß", "juergen@example.com", "+493023125100", "", []),
    ]


def test_hubspot_export(api):
    import_sample(api, "hubspot.csv")
    assert list_contacts(api, "displayName", "email", "phone", "company", "emailSubscribed") == [
        ("Dana Whitfield", "dana@example.com", "+12025550161", "Whitfield, Inc.", True),
        ("Haddad Legal", "omar@example.com", "", "Haddad Legal", False),
    ]


def test_hubspot_export_reports_the_invalid_address_with_its_line(api):
    assert import_sample(api, "hubspot.csv")["errors"] == [
        {"line": 5, "message": "“tom(at)example.com” is not a valid email address."}
    ]


def test_mailchimp_export(api):
    import_sample(api, MAILCHIMP)
    assert list_contacts(api, "displayName", "emailSubscribed", "tags") == [
        ("Priya Raman", False, ["Customer", "VIP"])
    ]


def test_linkedin_export(api):
    import_sample(api, "linkedin.csv")
    assert list_contacts(api, "displayName", "company", "jobTitle") == [
        ("Lucas Meyer", "Meyer Bau", "Owner"),
        ("Noor Saleh", "Saleh, Reed & Co", "Partner"),
    ]


def test_phone_export(api):
    import_sample(api, "phone.vcf")
    assert list_contacts(api, "displayName", "company", "phone") == [
        ("José Muñoz", "", "+12025550172"),
        ("Madhu", "", "+12025550194"),
        ("Siobhán O'Neil", "O'Neil, Park & Co", "+12025550183"),
    ]


@pytest.mark.parametrize(
    "name", ["google.csv", "hubspot.csv", "linkedin.csv", "phone.vcf", MAILCHIMP, OUTLOOK]
)
def test_second_import_changes_nothing(api, name):
    options = {"encoding": "windows-1252"} if name == OUTLOOK else {}
    import_sample(api, name, **options)
    result = import_sample(api, name, **options)
    assert (result["createdCount"], result["unchangedCount"]) == (0, result["updatedCount"])


def test_row_errors_are_in_the_language_of_the_upload(api):
    User.objects.update(language="es")

    (error,) = import_sample(api, "hubspot.csv")["errors"]

    assert "correo" in error["message"]
