from io import BytesIO

from pypdf import PdfReader

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.models import Event
from onefold.finance.tests.factories import LINES


def post_invoice(api, **values):
    return api.post("/invoices", {"contactId": str(ContactFactory().id), "lines": LINES, **values})


def post_payment(api, invoice, **values):
    return api.post("/payments", {"invoiceId": str(invoice.id), **values})


def get_fields(api, record, *names):
    row = api.get(f"/{record.resource_name}/{record.id}").json()
    return tuple(row[name] for name in names)


def count_events(event_type):
    return Event.objects.filter(type=event_type).count()


def read_pdf_pages(content):
    return [page.extract_text() for page in PdfReader(BytesIO(content)).pages]


def update_organization(organization, **values):
    for name, value in values.items():
        setattr(organization, name, value)
    organization.save()
