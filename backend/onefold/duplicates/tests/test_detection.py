import pytest

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.tenancy import organization_scope
from tests.support import get_results

ANA = {"first_name": "Ana", "last_name": "Álvarez"}
PHONE = "+12025550117"


def list_reasons(api):
    return get_results(api, "/duplicates", field="reason")


def create_pair(email="ana@example.com"):
    return ContactFactory(email=email), ContactFactory(email=email)


@pytest.mark.parametrize(
    ("query", "expected_reasons"),
    [
        ({"email": " ANA@example.com"}, ["email"]),
        ({"phone": "(202) 555-0117"}, ["phone"]),
        ({"firstName": "ana", "lastName": "alvarez"}, ["name"]),
        ({"firstName": "Ana"}, []),
        ({"email": "ana@", "phone": "(2"}, []),
        ({}, []),
    ],
)
def test_draft_matches_an_existing_contact(api, query, expected_reasons):
    ContactFactory(**ANA, email="ana@example.com", phone=PHONE)
    assert get_results(api, "/duplicates/matches", query, "reason") == expected_reasons


@pytest.mark.parametrize(
    ("first", "second", "expected_reasons"),
    [
        ({"email": "a@x.com"}, {"email": "b@x.com", "additional_emails": ["a@x.com"]}, ["email"]),
        ({"phone": PHONE}, {"phone": PHONE}, ["phone"]),
        (ANA, {"first_name": "ana", "last_name": "Alvarez", "company": "Acme"}, ["name"]),
        ({**ANA, "phone": PHONE, "email": "a@x.com"},) * 2 + (["email"],),
        ({"phone": PHONE, "email": "a@x.com"}, {"phone": PHONE, "email": "b@x.com"}, []),
        ({**ANA, "company": "Acme"}, {**ANA, "company": "Globex"}, []),
        ({"first_name": "Ana"}, {"first_name": "Ana"}, []),
    ],
)
def test_pair_is_listed_under_its_strongest_reason(api, first, second, expected_reasons):
    ContactFactory(**first)
    ContactFactory(**second)
    assert list_reasons(api) == expected_reasons


def test_deleted_contact_is_not_paired(api):
    create_pair()[0].set_deleted(True)
    assert list_reasons(api) == []


def test_another_organizations_contact_is_not_paired(api, other_organization):
    ContactFactory(email="ana@example.com")
    with organization_scope(other_organization.id):
        ContactFactory(email="ana@example.com")
    assert list_reasons(api) == []


def test_cursor_continues_into_the_next_reason(api):
    create_pair()
    ContactFactory.create_batch(2, **ANA)
    cursor = api.get("/duplicates", {"limit": 1}).json()["nextCursor"]
    assert get_results(api, "/duplicates", {"cursor": cursor}, "reason") == ["name"]


def test_distinct_pair_leaves_the_list(api):
    first, second = create_pair()
    api.put(f"/duplicates/distinct/{second.id}/{first.id}")
    assert list_reasons(api) == []


def test_unmarking_a_distinct_pair_lists_it_again(api):
    first, second = create_pair()
    api.put(f"/duplicates/distinct/{second.id}/{first.id}")
    api.delete(f"/duplicates/distinct/{first.id}/{second.id}")
    assert list_reasons(api) == ["email"]


def test_survivor_inherits_a_distinct_pair(api, target, source, merge):
    namesake = ContactFactory(email=source.email)
    api.put(f"/duplicates/distinct/{source.id}/{namesake.id}")
    merge()
    assert list_reasons(api) == []
