"""Conversations. They are stored as already delivered, so that no worker sends them."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import formataddr, make_msgid

from django.utils import timezone

from dev.demo._organizations import Demo
from dev.standins.mailbox import DEMO_ADDRESS
from onefold.contacts.models import Contact
from onefold.core.actors import Actor, Role
from onefold.core.models import Event
from onefold.files.services import store_file
from onefold.inbox import chat, threads
from onefold.inbox.calls import log_call
from onefold.inbox.mail.parsing import parse_email
from onefold.inbox.mail.storing import Arrival, store_email
from onefold.inbox.models import (
    Channel,
    FailureCode,
    Message,
    MessageStatus,
    SavedReply,
    Thread,
)
from onefold.inbox.sending import MessageContent, build_message
from onefold.inbox.texts import receive_text

LOAD_ORDER = 30

SAVED_REPLIES = {
    "Confirm a viewing": "Hi {{firstName|there}}, your viewing is confirmed. See you there!",
    "Documents we need": "To get started we need your ID and a pre-approval letter from your bank.",
    "Thank you": "Thank you, {{firstName|and welcome}}! We will get back to you today.",
}
VALUATION_REPLY = """Thanks, that is higher than we hoped. When can the photographer come?

On Monday, Maya Chen wrote:
> Hi Kenji, I would list the warehouse at $915,000."""
NEWSLETTER_HTML = """<img src="https://market.example/banner.png" alt="Chart of median prices">
<h2>Prices rose 1.8% in December</h2><p>Waterfront homes sold fastest, in <b>19 days</b>.</p>"""


def backdate_latest_message(hour_count: float) -> Thread:
    message = Message.objects.latest("id")
    sent_at = timezone.now() - timedelta(hours=hour_count)
    Message.objects.filter(id=message.id).update(sent_at=sent_at)
    Event.objects.filter(record_id=message.id).update(created_at=sent_at)
    Thread.objects.filter(last_message=message).update(last_message_at=sent_at)
    return Thread.objects.get(last_message=message)


def add_outbound(
    actor: Actor, contact: Contact, content: MessageContent, hour_count: float
) -> Message:
    message = build_message(actor, contact, content)
    is_sms = content.channel == Channel.SMS
    message.status = MessageStatus.DELIVERED if is_sms else MessageStatus.SENT
    thread = Thread.objects.create(
        contact=contact, channel=content.channel, subject=content.subject, address=message.address
    )
    threads.add_message(thread, message, content.files)
    threads.record_message_event(actor, "sent", message)
    backdate_latest_message(hour_count)
    return message


def add_inbound_text(demo: Demo, contact: Contact, body: str, hour_count: float) -> Thread:
    parameters = {"MessageSid": make_msgid(domain="sms"), "From": contact.phone, "Body": body}
    receive_text(Actor(demo.organization), parameters)
    return backdate_latest_message(hour_count)


def add_inbound_email(
    demo: Demo, headers: dict[str, str], body: str, hour_count: float, subtype: str = "plain"
) -> Thread:
    email = EmailMessage()
    for name, value in {"Message-ID": make_msgid(domain="example.com"), **headers}.items():
        email[name] = value
    email.set_content(body, subtype=subtype)
    arrival = Arrival(timezone.now(), DEMO_ADDRESS)
    store_email(Actor(demo.organization), parse_email(bytes(email)), arrival)
    return backdate_latest_message(hour_count)


def load_texts(demo: Demo) -> None:
    ana, leo = demo.get_contact("Ana"), demo.actors[Role.MEMBER]
    body = "Hi Ana, the sellers of 14 Alder Lane will look at offers on Monday."
    add_outbound(demo.owner, ana, MessageContent(Channel.SMS, body), 50)
    thread = add_inbound_text(demo, ana, "Good to know. We are talking to the bank today.", 49.6)
    chat.post_chat_message(leo, thread, "Their pre-approval goes up to $540,000.", is_note=True)
    backdate_latest_message(49.2)
    add_inbound_text(demo, ana, "The bank said yes!", 0.52)
    add_inbound_text(demo, ana, "Can we see it again on Saturday?", 0.5)
    threads.update_thread(leo, thread, {"assignee_id": demo.owner.user_id})
    add_outbound(
        demo.owner, demo.get_contact("Priya"), MessageContent(Channel.SMS, "See you at 10"), 74
    )
    content = MessageContent(Channel.SMS, "The plot survey is ready. Shall I email it?")
    failed = add_outbound(leo, demo.get_contact("Lucas"), content, 120)
    Message.objects.filter(id=failed.id).update(
        status=MessageStatus.FAILED, failure_code=FailureCode.UNDELIVERED
    )


def load_emails(demo: Demo) -> None:
    kenji = demo.get_contact("Kenji")
    body = "Hi Kenji, I would list the warehouse at $915,000."
    valuation = add_outbound(
        demo.owner, kenji, MessageContent(Channel.EMAIL, body, "Valuation"), 26
    )
    headers = {
        "From": formataddr((kenji.display_name, kenji.email)),
        "Subject": "Re: Valuation",
        "In-Reply-To": str(valuation.provider_id),
    }
    add_inbound_email(demo, headers, VALUATION_REPLY, 1.1)
    report = store_file(demo.owner, "Inspection report.txt", b"Roof: good. Boiler: replace.\n")
    body = "The inspection report is attached."
    content = MessageContent(Channel.EMAIL, body, "88 Cedar Court", files=[report])
    add_outbound(demo.owner, demo.get_contact("Dana"), content, 52)
    headers = {
        "From": "Market Watch <newsletter@market.example>",
        "Subject": "December in Portland",
    }
    thread = add_inbound_email(demo, headers, NEWSLETTER_HTML, 150, "html")
    for actor in demo.actors.values():
        threads.set_read_state(actor, thread, is_read=True)


def load_chats(demo: Demo) -> None:
    sales, leo = chat.create_team_thread("sales"), demo.actors[Role.MEMBER]
    educator = demo.actors[Role.EDUCATOR]
    direct = chat.get_or_create_direct_thread(
        {actor.user_id for actor in (demo.owner, educator) if actor.user_id}
    )
    for actor, thread, body, hour_count in [
        (demo.owner, sales, "Who can take the open house at Mill Road on Sunday?", 3),
        (demo.actors[Role.ADMIN], sales, "I have the keys and the signs.", 2.5),
        (leo, sales, "@Maya open house moved to 13:00", 1.4),
        (educator, direct, "The buyers' course is ready for you to review.", 27),
    ]:
        chat.post_chat_message(actor, thread, body)
        backdate_latest_message(hour_count)


def load_data(demo: Demo) -> None:
    load_texts(demo)
    load_emails(demo)
    load_chats(demo)
    for title, body in SAVED_REPLIES.items():
        SavedReply.objects.create(title=title, body=body)
    notes = "Wants the boiler replaced before closing."
    log_call(
        demo.owner, {"contact": demo.get_contact("Dana"), "duration_minutes": 6, "notes": notes}
    )
