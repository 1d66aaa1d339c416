from decimal import Decimal
from io import BytesIO

import pytest
from pypdf import PdfReader

from onefold.files.tests.factories import StoredFileFactory, build_image
from onefold.finance.tests.factories import InvoiceFactory, PaymentFactory, ProposalFactory
from onefold.finance.tests.support import get_fields, read_pdf_pages, update_organization


def get_pdf_pages(api, document):
    return read_pdf_pages(api.get(f"/{document.resource_name}/{document.id}/pdf").content)


def test_api_page_and_pdf_show_the_same_total(api, visitor):
    lines = [{"desc": "Audit", "unitPrice": "138.66", "taxRate": "0.19"}]
    invoice = InvoiceFactory(lines=lines, status="sent")
    assert get_fields(api, invoice, "total") == ("165.01",)
    assert "$165.01" in visitor.get(invoice.public_url).text
    assert "$165.01" in read_pdf_pages(visitor.get(f"{invoice.public_url}/pdf").content)[0]


def test_pdf_is_legible_in_other_scripts(api):
    words = ["a你b", "한글", "ひらがな", "Привет", "Ελλάδα"]
    invoice = InvoiceFactory(lines=[{"desc": word, "unitPrice": "1"} for word in words])
    text = "".join(get_pdf_pages(api, invoice)[0].split())
    assert [word for word in words if word not in text] == []


def test_long_pdf_repeats_the_table_header(api):
    invoice = InvoiceFactory(lines=[{"desc": "Item", "unitPrice": "1"}] * 30)
    assert ["Quantity" in page for page in get_pdf_pages(api, invoice)] == [True, True]


def test_pdf_has_the_logo(api, organization):
    logo = StoredFileFactory(content=build_image(), content_type="image/png")
    update_organization(organization, logo=logo)
    content = api.get(f"/invoices/{InvoiceFactory().id}/pdf").content
    assert len(PdfReader(BytesIO(content)).pages[0].images) == 1


def test_proposal_pdf_has_its_text(api):
    assert "Three rooms." in get_pdf_pages(api, ProposalFactory())[0]


@pytest.mark.parametrize("status", ["draft", "void"])
def test_invoice_that_was_never_sent_has_no_public_page(organization, visitor, status):
    assert visitor.get(InvoiceFactory(status=status).public_url).status_code == 404


def test_payment_link_is_stable(api):
    invoice = InvoiceFactory()
    draft_link = get_fields(api, invoice, "paymentLink")
    PaymentFactory(invoice=invoice)
    assert get_fields(api, invoice, "paymentLink") == draft_link


def test_page_shows_the_balance_and_bank_instructions(api, visitor):
    api.patch("/finance/settings", {"bankInstructions": "IBAN DE89"})
    page = visitor.get(PaymentFactory(amount=Decimal(40)).invoice.public_url).text
    assert "$70.00" in page
    assert "IBAN DE89" in page


def test_page_keeps_the_sellers_details_from_the_time_of_sending(organization, visitor):
    update_organization(organization, address="12 Quay Street")
    invoice = InvoiceFactory(status="sent")
    update_organization(organization, address="1 New Road")
    assert "12 Quay Street" in visitor.get(invoice.public_url).text


def test_page_escapes_a_lines_text(organization, visitor):
    invoice = InvoiceFactory(lines=[{"desc": "<b>x</b>", "unitPrice": "1"}], status="sent")
    assert "&lt;b&gt;x" in visitor.get(invoice.public_url).text


def test_arabic_page_keeps_the_order_of_digit_groups(api, organization, visitor):
    update_organization(organization, locale="ar")
    api.patch("/finance/settings", {"bankInstructions": "1234 5678"})
    html = visitor.get(InvoiceFactory(status="sent").public_url).text
    assert '<bdi dir="ltr">1234 5678</bdi>' in html


def test_page_uses_the_organizations_language(organization, visitor):
    update_organization(organization, locale="es")
    page = visitor.get(InvoiceFactory(status="sent", currency="EUR").public_url).text
    assert "Factura" in page
    assert "110,00\xa0€" in page
