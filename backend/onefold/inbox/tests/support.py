from email.message import EmailMessage
from email.utils import make_msgid

from onefold.inbox.tasks import poll_mailboxes
from tests.support import get_results, run_as_new_process


def build_raw_email(body="Hello", **headers):
    """Build an email from Ana. Header names use underscores for hyphens."""
    defaults = {
        "From": "Ana Álvarez <ana@example.com>",
        "To": "hello@harbor.example",
        "Subject": "Viewing",
        "Message_ID": make_msgid(domain="example.com"),
    }
    email = EmailMessage()
    for name, value in (defaults | headers).items():
        email[name.replace("_", "-")] = value
    email.set_content(body)
    return email


def run_polling():
    with run_as_new_process():
        poll_mailboxes()


def receive_emails(standin, *emails, mailbox_name="INBOX"):
    for email in emails:
        standin.deliver_message(bytes(email), mailbox_name)
    run_polling()


def start_thread(api, contact, channel, body="Hello", **values):
    body = {"contactId": str(contact.id), "channel": channel, "body": body, **values}
    response = api.post("/threads", body)
    assert response.status_code == 201, response.content
    return response.json()["id"]


def post_message(api, thread_id, body="Hello", **values):
    return api.post(f"/threads/{thread_id}/messages", {"body": body, **values})


def list_messages(api, thread_id=None, field=None):
    """List a thread's messages from the oldest. The default thread is the only one."""
    if thread_id is None:
        [thread_id] = get_results(api, "/threads", field="id")
    return get_results(api, f"/threads/{thread_id}/messages", {"ordering": "sentAt"}, field)


def count_unread(api):
    return api.get("/threads/unread-count").json()["count"]
