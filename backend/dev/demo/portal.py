from dev.demo._organizations import Demo
from dev.demo.files import draw_floor_plan
from onefold.accounts.sessions import accept_invitations
from onefold.contacts.models import Contact
from onefold.core.actors import Actor, Role
from onefold.core.pdf import convert_html_to_pdf
from onefold.files.services import store_file
from onefold.guests.services import invite_guest
from onefold.inbox.chat import get_or_create_portal_thread, post_chat_message
from onefold.inbox.threads import set_read_state
from onefold.portal.contracts import send_contract, sign_contract
from onefold.portal.models import Contract
from onefold.portal.sharing import share_file
from onefold.portal.signed_files import store_signed_file

LOAD_ORDER = 70

TERMS = """
    <body style="font-family: sans-serif; line-height: 1.6"><h1>{title}</h1>
    <p>Between Harbor Realty and {name}.</p>
    <ol><li>Harbor Realty acts for the client for six months from the date of signature.</li>
    <li>The fee is 2% of the price, due at closing.</li>
    <li>Either side may end this agreement with 14 days' written notice.</li></ol></body>
"""


def add_contract(demo: Demo, contact: Contact, title: str) -> Contract:
    content = convert_html_to_pdf(TERMS.format(title=title, name=contact.display_name))
    file = store_file(demo.owner, f"{title}.pdf", content)
    return send_contract(demo.owner, contact, file, title=title)


def load_data(demo: Demo) -> None:
    ana, kenji = demo.get_contact("Ana"), demo.get_contact("Kenji")
    add_contract(demo, kenji, "Listing agreement")
    signed_contract = add_contract(demo, ana, "Buyer agency agreement")
    add_contract(demo, ana, "Purchase offer")
    for name, image_format in [("Floor plan.png", "png"), ("Inspection report.pdf", "pdf")]:
        share_file(demo.owner, ana, store_file(demo.owner, name, draw_floor_plan(image_format)))

    invite_guest(demo.owner, kenji, Role.CLIENT)
    member = invite_guest(demo.owner, ana, Role.CLIENT)
    accept_invitations(member.user_id)
    client = Actor(demo.organization, member.user_id, Role.CLIENT, ana.id)
    sign_contract(client, signed_contract, "Ana Álvarez", "192.0.2.17")
    store_signed_file(signed_contract)
    share_file(client, ana, store_file(client, "Mortgage approval.txt", b"Approved in principle."))
    thread = get_or_create_portal_thread(ana)
    post_chat_message(client, thread, "I have uploaded the bank's approval. What comes next?")
    post_chat_message(demo.owner, thread, "Her limit leaves room for a counteroffer.", is_note=True)
    post_chat_message(demo.owner, thread, "Thank you! The offer is ready to sign under Contracts.")
    set_read_state(demo.owner, thread, is_read=True)
