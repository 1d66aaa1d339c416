import pytest

from onefold.accounts.models import User
from onefold.contacts.services import create_contact
from onefold.core.actors import Role
from onefold.courses.tests.factories import CourseFactory
from onefold.deals.tests.factories import DealFactory
from onefold.finance.models import Invoice
from onefold.finance.tests.factories import InvoiceFactory
from onefold.tasks.tests.factories import TaskFactory
from tests.support import create_member

CONTACT_NAMES = [
    *("Ana Álvarez", "Ana Kowalski", "Dana Whitfield", "Kenji Mori", "Priya Raman"),
    *("Tom Becker", "José Núñez", "María García", "May Chen", "Omar Haddad"),
]
DEAL_CONTACTS = {
    "Alder Lane": "Ana Álvarez",
    "Cedar Court": "Dana Whitfield",
    "Website redesign": "Kenji Mori",
    "Ático centro": "José Núñez",
}
INVOICE_STATUSES = {"Kenji Mori": "sent", "Priya Raman": "draft", "José Núñez": "sent"}


@pytest.fixture
def records(actor):
    contacts = {}
    for name in CONTACT_NAMES:
        first_name, last_name = name.split()
        contacts[name] = create_contact(actor, {"first_name": first_name, "last_name": last_name})
    for title, name in DEAL_CONTACTS.items():
        DealFactory(title=title, contact=contacts[name])
    for title in ("Send comparables", "Order signs", "Revisar contrato"):
        TaskFactory(title=title)
    for name, status in INVOICE_STATUSES.items():
        invoice = InvoiceFactory(contact=contacts[name], status=status)
        number = f"INV-2027-{invoice.sequence:04}"
        Invoice.objects.filter(id=invoice.id).update(year=2027, number=number)
    CourseFactory(title="Home buying basics")
    user = User.objects.create(email="leo@example.com", display_name="Leo Park")
    create_member(Role.MEMBER, user=user)
