import pytest

from onefold.contacts.tests.factories import ContactFactory
from onefold.contacts.visitors import split_full_name, upsert_visitor_contact
from onefold.core.actors import Actor

EMAIL = "ana@example.com"
PHONE = "+12025550117"


@pytest.fixture
def upsert(organization):
    return lambda **values: upsert_visitor_contact(Actor(organization), values)


def test_unknown_visitor_becomes_a_contact(upsert):
    contact = upsert(first_name="Ana", email=EMAIL, source="form")
    assert (contact.display_name, contact.source) == ("Ana", "form")


def test_email_match_takes_priority_over_phone_match(upsert):
    ContactFactory(phone=PHONE)
    expected = ContactFactory(email=EMAIL)
    assert upsert(email=EMAIL, phone=PHONE) == expected


def test_visitor_fills_only_empty_fields(upsert):
    ContactFactory(first_name="Ana", email=EMAIL, phone=PHONE)
    contact = upsert(first_name="Eve", email="eve@example.com", phone=PHONE, company="Acme")
    assert (contact.first_name, contact.emails, contact.company) == ("Ana", [EMAIL], "Acme")


@pytest.mark.parametrize("first_name", ["Ana", "Ana Ruiz"])
def test_last_name_is_filled_without_repeating_it(upsert, first_name):
    ContactFactory(first_name=first_name, last_name="", email=EMAIL)
    assert upsert(first_name="Ana", last_name="Ruiz", email=EMAIL).display_name == "Ana Ruiz"


def test_visitor_cannot_copy_another_contacts_phone(upsert):
    ContactFactory(phone=PHONE)
    ContactFactory(email=EMAIL)
    assert upsert(email=EMAIL, phone=PHONE).phone == ""


def test_tags_are_added_to_existing_tags(upsert):
    ContactFactory(email=EMAIL, tags=["buyer"])
    assert upsert(email=EMAIL, tags=["Buyer", "web"]).tags == ["buyer", "web"]


@pytest.mark.parametrize("is_deleted", [False, True])
def test_visitor_cannot_undo_an_opt_out(upsert, is_deleted):
    ContactFactory(email=EMAIL, email_subscribed=False).set_deleted(is_deleted)
    assert not upsert(email=EMAIL, email_subscribed=True).email_subscribed


def test_full_name_splits_at_the_first_space():
    assert split_full_name(" Ana  de Luca ") == {"first_name": "Ana", "last_name": "de Luca"}
