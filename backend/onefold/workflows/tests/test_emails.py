import re

import pytest

from onefold.actions.catalog import ACTIONS
from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.workflows.recipes import build_step
from onefold.workflows.tests.support import enable_workflow, post_contact
from tests.support import get_results


def send_workflow_email(api, body="Hi {{firstName}}"):
    step = build_step("send_email", subject="Hello", body=body)
    workflow = enable_workflow(api, "contact.created", step)
    post_contact(api, email="ana@example.com")
    return workflow


def find_unsubscribe_path(text):
    return re.search(r'/public/campaigns/unsubscribe/[^"\s>]+', text)[0]


@pytest.mark.parametrize("part", ["text", "html"])
def test_footer_has_the_postal_address(api, email_standin, part):
    send_workflow_email(api)
    assert "12 Quay Street" in email_standin.received[0][part]


@pytest.mark.parametrize("part", ["text", "html"])
def test_footer_link_unsubscribes_the_contact(api, visitor, email_standin, part):
    send_workflow_email(api)
    visitor.generic("POST", find_unsubscribe_path(email_standin.received[0][part]))
    assert Contact.objects.get().email_subscribed is False


def test_footer_link_opens_the_unsubscribe_page(api, visitor, email_standin):
    send_workflow_email(api)
    response = visitor.get(find_unsubscribe_path(email_standin.received[0]["html"]))
    assert "Unsubscribe from our emails?" in response.content.decode()


def test_email_has_the_one_click_headers(api, email_standin, settings):
    settings.PUBLIC_URL = "https://crm.example.com"
    send_workflow_email(api)
    raw_email = " ".join(email_standin.received[0]["raw"].split())
    assert "List-Unsubscribe: <https://crm.example.com/public/campaigns/unsubscribe/" in raw_email
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in raw_email


def test_html_part_links_urls_and_escapes_markup(api, email_standin):
    send_workflow_email(api, "<b>Pay</b>\nhttps://example.com/pay?a=1&b=2")
    expected_html = '&lt;b&gt;Pay&lt;/b&gt;<br><a href="https://example.com/pay?a=1&amp;b=2">'
    assert expected_html in email_standin.received[0]["html"]


def test_thread_preview_omits_the_footer(api, email_standin):
    send_workflow_email(api)
    assert get_results(api, "/threads", field="preview") == ["Hi Ana"]


def test_email_that_a_member_sends_has_no_footer(actor, email_standin):
    contact = ContactFactory(email="ana@example.com")
    thread = ACTIONS["send_email"].run(actor, {"contactId": str(contact.id), "body": "Hello"})
    thread.refresh_from_db()
    assert (thread.last_message.body, thread.last_message.headers) == ("Hello", {})
