from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory, NoteFactory
from onefold.deals.tests.factories import DealFactory
from onefold.finance.tests.factories import InvoiceFactory, ProposalFactory
from onefold.portal.models import Contract
from onefold.portal.tests.factories import ContractFactory
from onefold.tasks.tests.factories import TaskFactory
from onefold.trash.tasks import purge_deleted_records
from onefold.trash.tests.routes import FACTORIES
from tests.support import get_results, run_as_new_process


def purge_contact(contact):
    Contact.objects.filter(id=contact.id).update(deleted_at=timezone.now() - timedelta(days=31))
    with run_as_new_process():
        purge_deleted_records()


@pytest.mark.parametrize("name", FACTORIES)
def test_entry_names_who_deleted_it(api, name):
    FACTORIES[name]()
    api.delete(f"/{name}/{FACTORIES[name]().id}")
    assert get_results(api, f"/trash/{name}", field="deletedByName") == ["Test owner"]


def test_entry_is_purged_30_days_after_its_deletion(api):
    contact = ContactFactory(deleted_at=timezone.now())
    [purge_at] = get_results(api, "/trash/contacts", field="purgeAt")
    assert datetime.fromisoformat(purge_at) == contact.deleted_at + timedelta(days=30)


def test_contact_search_ignores_accents(api):
    for name in ("Álvaro", "Ben"):
        ContactFactory(first_name=name, deleted_at=timezone.now())
    assert get_results(api, "/trash/contacts", {"search": "alva"}, "label") == ["Álvaro"]


def test_deal_search_reads_the_title(api):
    for title in ("Loft", "Plot"):
        DealFactory(title=title, deleted_at=timezone.now())
    assert get_results(api, "/trash/deals", {"search": "loft"}, "label") == ["Loft"]


def test_restored_records_have_their_links(api):
    deal = DealFactory()
    task = TaskFactory(deal=deal, contact=deal.contact)
    NoteFactory(contact=deal.contact)
    paths = [f"/contacts/{deal.contact_id}", f"/deals/{deal.id}", f"/tasks/{task.id}"]
    for path in paths:
        api.delete(path)
    for path in reversed(paths):
        api.post(f"{path}/restore")
    query = {"contactId": deal.contact_id}
    assert get_results(api, "/tasks", query, "dealId") == get_results(api, "/deals", query, "id")
    assert len(get_results(api, "/notes", query)) == 1


def test_purge_removes_only_records_deleted_over_30_days_ago(organization):
    recent = ContactFactory(deleted_at=timezone.now() - timedelta(days=29))
    purge_contact(DealFactory().contact)
    assert list(Contact.including_deleted.all()) == [recent]


def test_signed_contract_survives_the_purge(organization):
    contract = ContractFactory(status="signed")
    purge_contact(contract.contact)
    assert Contract.objects.get() == contract


def test_unsigned_contract_is_purged(organization):
    purge_contact(ContractFactory().contact)
    assert not Contract.objects.exists()


def test_contact_with_an_accepted_proposal_stays_in_the_trash(api):
    purge_contact(ProposalFactory(status="accepted").contact)
    assert get_results(api, "/trash/contacts", field="purgeAt") == [None]


def test_issued_invoice_survives_the_purge_with_the_clients_name(api):
    invoice = InvoiceFactory(status="sent", contact__first_name="Ana")
    purge_contact(invoice.contact)
    assert get_results(api, "/invoices", field="contactName") == ["Ana"]
