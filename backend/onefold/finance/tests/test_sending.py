import pytest

from onefold.finance.tests.factories import InvoiceFactory, ProposalFactory
from onefold.finance.tests.support import count_events, get_fields

PHONE = "+12025550117"


def send_document(api, document, **values):
    return api.post(f"/{document.resource_name}/{document.id}/send", values)


def test_email_has_the_link_and_the_pdf(api, email_standin):
    invoice = InvoiceFactory()
    assert send_document(api, invoice, message="Thanks, Ana").json()["status"] == "sent"
    [email] = email_standin.received
    assert "Thanks, Ana" in email["text"]
    assert invoice.public_url in email["text"]
    assert f"{invoice.number}.pdf" in str(email["attachments"])


@pytest.mark.parametrize("factory", [InvoiceFactory, ProposalFactory])
def test_sms_has_the_link(api, sms_standin, factory):
    document = factory(contact__phone=PHONE)
    send_document(api, document, channel="sms")
    assert document.public_url in sms_standin.received[0]["Body"]


def test_long_sms_is_refused(api, sms_standin):
    invoice = InvoiceFactory(contact__phone=PHONE)
    response = send_document(api, invoice, channel="sms", message="x" * 400)
    assert "480" in response.json()["fields"]["message"][0]


def test_send_without_a_provider_leaves_a_draft(api):
    invoice = InvoiceFactory()
    assert send_document(api, invoice).json()["code"] == "provider_not_configured"
    assert get_fields(api, invoice, "status") == ("draft",)


def test_contact_without_an_address_is_refused(api, email_standin):
    response = send_document(api, InvoiceFactory(contact__email=""))
    assert response.json()["code"] == "message_refused"


def test_void_invoice_cannot_be_sent(api):
    assert send_document(api, InvoiceFactory(status="void")).json()["code"] == "invoice_void"


def test_sending_again_records_no_second_sent_event(api, sms_standin):
    invoice = InvoiceFactory(contact__phone=PHONE)
    for _ in range(2):
        send_document(api, invoice, channel="sms")
    assert (len(sms_standin.received), count_events("invoice.sent")) == (2, 1)
