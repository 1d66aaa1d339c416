import pytest

from onefold.administration.erasure import erase_contact
from onefold.administration.organization_deletion import delete_organization
from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.contacts.visitors import upsert_visitor_contact
from onefold.core.actors import Actor
from onefold.core.models import Organization
from onefold.exports.restore import restore_archive
from onefold.exports.tests.archives import export_entries, pack_entries
from onefold.imports.tests.support import import_file
from onefold.inbox.consent import list_refusals
from onefold.inbox.models import Message
from onefold.inbox.texts import set_sms_consent
from onefold.trash.tests.test_trash import purge_contact

EMAIL, PHONE = "ana@example.com", "+12025550117"


@pytest.fixture(params=["purge", "erasure"])
def remove_contact(request, actor):
    return purge_contact if request.param == "purge" else lambda each: erase_contact(actor, each)


@pytest.fixture
def contact(organization):
    return ContactFactory(email=EMAIL, phone=PHONE, email_subscribed=False, sms_subscribed=False)


@pytest.fixture
def erased_stop(actor):
    contact = ContactFactory(phone=PHONE)
    set_sms_consent(actor, PHONE, False)
    erase_contact(actor, Contact.objects.get(id=contact.id))


def get_sms_refusal():
    return list_refusals([Message(channel="sms", address=PHONE)])[0]


def test_reimport_stays_unsubscribed(api, contact, remove_contact):
    remove_contact(contact)
    import_file(api, f"Email,Phone\n{EMAIL},{PHONE}\n".encode())
    imported = Contact.objects.get()
    assert (imported.email_subscribed, imported.sms_subscribed) == (False, False)


def test_opt_out_covers_only_its_channel(api, remove_contact):
    remove_contact(ContactFactory(email=EMAIL, phone=PHONE, email_subscribed=False))
    assert api.post("/contacts", {"email": EMAIL, "phone": PHONE}).json()["smsSubscribed"]


def test_visitor_stays_unsubscribed(actor, contact):
    purge_contact(contact)
    assert not upsert_visitor_contact(actor, {"email": EMAIL}).email_subscribed


def test_adding_the_address_to_a_contact_unsubscribes_it(api, contact):
    purge_contact(contact)
    response = api.patch(f"/contacts/{ContactFactory().id}", {"email": EMAIL})
    assert not response.json()["emailSubscribed"]


def test_remaining_duplicate_inherits_the_opt_out(contact, remove_contact):
    ContactFactory(email=EMAIL)
    remove_contact(contact)
    assert not Contact.objects.get().email_subscribed


def test_subscribing_again_ends_the_opt_out(api, contact):
    purge_contact(contact)
    contact_id = api.post("/contacts", {"email": EMAIL}).json()["id"]
    api.patch(f"/contacts/{contact_id}", {"emailSubscribed": True})
    assert api.post("/contacts", {"email": EMAIL}).json()["emailSubscribed"]


def test_opt_out_holds_no_readable_address(actor, contact):
    set_sms_consent(actor, PHONE, False)
    erase_contact(actor, contact)
    content = b"".join(export_entries().values()).decode()
    assert EMAIL not in content
    assert PHONE not in content


def test_opt_out_survives_export_and_restore(actor, contact):
    erase_contact(actor, contact)
    archive = pack_entries(export_entries())
    delete_organization(Organization.objects.get(id=actor.organization.id))
    restore_archive(archive)
    values = {"email": EMAIL, "owner": None}
    system_actor = Actor(Organization.objects.get(id=actor.organization.id))
    assert not upsert_visitor_contact(system_actor, values).email_subscribed


def test_staff_cannot_undo_an_erased_contacts_stop(api, erased_stop):
    contact_id = api.post("/contacts", {"phone": PHONE}).json()["id"]
    api.patch(f"/contacts/{contact_id}", {"smsSubscribed": True})
    assert get_sms_refusal() == "stopped"


def test_start_ends_an_erased_contacts_stop(actor, erased_stop):
    set_sms_consent(actor, PHONE, True)
    assert get_sms_refusal() is None
