from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.realtime import publish_change
from onefold.finance.models import Invoice


def prepare_contact_erasure(actor: Actor, contact: Contact) -> None:
    """End the contact's repeats. Only an issued invoice keeps the person's details."""
    invoices = Invoice.objects.filter(contact=contact)
    invoices.update(next_repeat_date=None)
    invoices.filter(sent_at=None).update(client_tax_id="", notes="")
    publish_change(Invoice.resource_name)
