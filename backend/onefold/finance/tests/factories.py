from decimal import Decimal

import factory

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Actor
from onefold.core.models import Organization
from onefold.core.tenancy import get_active_organization_id
from onefold.finance import invoices, payments, proposals
from onefold.finance.models import CatalogItem, Expense, Invoice, Payment, Proposal, get_today

# 2 x 50 at 10% tax: 110.00.
LINES = [{"desc": "Consultation", "qty": "2", "unitPrice": "50", "taxRate": "0.10"}]


def get_system_actor():
    return Actor(Organization.objects.get(id=get_active_organization_id()))


class InvoiceFactory(factory.django.DjangoModelFactory):
    contact = factory.SubFactory(ContactFactory, email=factory.Sequence("c{}@example.com".format))
    lines = LINES

    class Meta:
        model = Invoice

    @classmethod
    def _create(cls, model_class, status="draft", **values):
        actor = get_system_actor()
        invoice = invoices.create_invoice(actor, values)
        payments.change_invoice_status(actor, invoice, status)
        return invoice


class ProposalFactory(factory.django.DjangoModelFactory):
    contact = factory.SubFactory(ContactFactory, email=factory.Sequence("p{}@example.com".format))
    title = "Staging plan"
    body = "<p>Three rooms.</p>"
    lines = LINES

    class Meta:
        model = Proposal

    @classmethod
    def _create(cls, model_class, status="draft", **values):
        actor = get_system_actor()
        proposal = proposals.create_proposal(actor, values)
        proposals.change_proposal_status(actor, proposal, status)
        return proposal


class PaymentFactory(factory.django.DjangoModelFactory):
    invoice = factory.SubFactory(InvoiceFactory)

    class Meta:
        model = Payment

    @classmethod
    def _create(cls, model_class, invoice, **values):
        return payments.record_payment(get_system_actor(), invoice, values)


class ExpenseFactory(factory.django.DjangoModelFactory):
    amount = Decimal("20.00")
    currency = "USD"
    date = factory.LazyFunction(lambda: get_today(get_system_actor().organization))

    class Meta:
        model = Expense


class CatalogItemFactory(factory.django.DjangoModelFactory):
    desc = factory.Sequence("Item {}".format)
    unit_price = Decimal(50)

    class Meta:
        model = CatalogItem
