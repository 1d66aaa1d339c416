from dataclasses import dataclass, fields

from onefold.contacts.models import Contact
from onefold.core.models import Organization
from onefold.finance.models import Invoice
from onefold.finance.numbering import get_finance_settings


@dataclass(frozen=True)
class Parties:
    """The details that a document prints. Invoice has a column of the same name for each."""

    client_name: str
    client_company: str
    client_address: str
    seller_name: str
    seller_address: str
    seller_tax_id: str


def read_current_parties(organization: Organization, contact: Contact | None) -> Parties:
    contact = contact or Contact()
    return Parties(
        client_name=contact.display_name,
        client_company=contact.company,
        client_address=contact.address,
        seller_name=organization.name,
        seller_address=organization.address,
        seller_tax_id=get_finance_settings().tax_id,
    )


def read_invoice_parties(invoice: Invoice) -> Parties:
    """Return the frozen details of an issued invoice, or the current ones for a draft."""
    if invoice.sent_at is None:
        return read_current_parties(invoice.organization, invoice.contact)
    return Parties(**{field.name: getattr(invoice, field.name) for field in fields(Parties)})
