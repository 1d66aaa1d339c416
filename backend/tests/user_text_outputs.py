"""Every output that holds a user's text. Each function returns one, with TEXT in its fields."""

from functools import partial

from onefold.accounts.sessions import get_cookie_name
from onefold.campaigns.tests.factories import BuyerFactory, CampaignFactory
from onefold.campaigns.tests.support import run_action
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.courses.tests.factories import CertificateFactory, CourseFactory
from onefold.exports.tests.archives import export_entries
from onefold.files.links import get_file_path
from onefold.files.services import store_file
from onefold.files.tests.factories import StoredFileFactory
from onefold.finance.tests.factories import (
    LINES,
    ExpenseFactory,
    InvoiceFactory,
    ProposalFactory,
    get_system_actor,
)
from onefold.forms.tests.factories import FormFactory, SubmissionFactory
from onefold.inbox.models import Message
from onefold.inbox.tests.support import start_thread
from onefold.portal.notices import get_portal_path
from onefold.portal.signed_files import build_signed_pdf
from onefold.portal.tests.factories import ContractFactory, PortalFileFactory
from onefold.scheduling.tests.factories import BookingPageFactory, MeetingFactory
from onefold.scheduling.tests.support import book_slot, get_time
from onefold.sites.tests.factories import create_published_page
from onefold.workflows.recipes import build_step
from onefold.workflows.tests.support import enable_workflow, post_contact
from tests.support import ApiClient, create_member, sign_in

# A formula, markup, template, merge and format syntax, and line breaks before a header.
TEXT = "=1+1\"'><u id=x>{{7*7}}{%x%}{{email}}{0}%s\r\nX-Evil:1\rX-Evil:2"
FIELDS = [
    {
        "key": "answer",
        "label": TEXT,
        "type": "text",
        "required": False,
        "options": [],
        "contact_field": None,
    }
]
QUESTIONS = [{"key": "answer", "label": TEXT, "required": False}]


def fetch_content(url, client=None, **query):
    response = (client or ApiClient()).get(url, query)
    assert response.status_code == 200, response.content
    return response.getvalue()


def create_document(factory, **values):
    lines = [{**LINES[0], "desc": TEXT}]
    contact = {"contact__first_name": TEXT, "contact__company": TEXT}
    return factory(**{"status": "sent", "lines": lines, **contact, **values})


def create_certificate():
    return CertificateFactory(learner_name=TEXT, course_title=TEXT)


def create_booking_page():
    return BookingPageFactory(title=TEXT, description=TEXT, location=TEXT, questions=QUESTIONS)


def book_meeting():
    response = book_slot(ApiClient(), create_booking_page(), name=TEXT, answers={"answer": TEXT})
    return response.json()


def render_site(api):
    values = {"heading": TEXT, "text": TEXT}
    items = [{"title": TEXT, "text": TEXT}]
    blocks = [
        *({"type": name, **values} for name in ("hero", "text", "cta")),
        *({"type": name, **values, "items": items} for name in ("faq", "features", "pricing")),
        {"type": "testimonial", "items": items},
        {"type": "form", "formId": str(FormFactory(fields=FIELDS).id)},
    ]
    page = create_published_page(blocks, title=TEXT, description=TEXT, site__name=TEXT)
    return fetch_content(page.public_url)


def render_refused_form(api):
    form = FormFactory()
    return ApiClient().post(f"/f/{form.id}", {"name": TEXT, "email": TEXT}, "multipart").content


def render_portal_page(name, api):
    guest = create_member(Role.CLIENT)
    guest_api, browser = sign_in(guest), ApiClient()
    guest_api.post("/portal/messages", {"body": TEXT})
    PortalFileFactory(contact=guest.contact, name=TEXT)
    contract = ContractFactory(contact=guest.contact, title=TEXT)
    browser.cookies[get_cookie_name(guest.organization_id)] = guest_api.token
    return fetch_content(get_portal_path(guest.organization_id, name.format(contract.id)), browser)


def send_inbox_email(api):
    file_ids = [StoredFileFactory(name=TEXT.replace("\r", "").replace("\n", "")).id]
    contact = ContactFactory(first_name=TEXT, email="ana@example.com")
    start_thread(api, contact, "email", TEXT, subject=TEXT, fileIds=file_ids)


def send_document(factory, api):
    document = create_document(factory)
    api.post(f"/{document.resource_name}/{document.id}/send", {"message": TEXT})


def send_campaign(api):
    BuyerFactory(first_name=TEXT)
    run_action(api, CampaignFactory(), "schedule")


def send_workflow_email(api):
    step = build_step("send_email", subject="Hi {{firstName}}", body="Hi {{firstName}}")
    enable_workflow(api, "contact.created", step)
    post_contact(api, firstName=TEXT, email="ana@example.com")


def send_contract(api):
    contact_id = create_member(Role.CLIENT).contact_id
    values = {"contactId": contact_id, "fileId": StoredFileFactory().id, "title": TEXT}
    api.post("/contracts", values)


def send_course_invitation(api):
    values = {"courseId": CourseFactory(title=TEXT).id, "contactId": BuyerFactory().id}
    api.post("/enrollments", values)


def send_portal_link(api):
    guest = create_member(Role.CLIENT)
    path = get_portal_path(guest.organization_id, "sign-in")
    ApiClient().post(path, {"email": guest.user.email}, "multipart")


def build_calendar_feed(api):
    MeetingFactory(title=TEXT, description=TEXT, location=TEXT)
    return fetch_content(api.post("/calendar-feed").json()["url"])


def build_calendar_invitation(api):
    book_meeting()
    return Message.objects.exclude(calendar="").get().calendar.encode()


def export_contacts(api):
    ContactFactory(first_name=TEXT, company=TEXT, tags=[TEXT])
    return export_entries()["csv/contacts.csv"]


def export_selected_contacts(api):
    values = {"type": "export", "ids": [ContactFactory(first_name=TEXT).id]}
    return fetch_content(f"/bulk-actions/{api.post('/bulk-actions', values).json()['id']}/csv", api)


def get_csv_url(api, form):
    return api.get(f"/forms/{form.id}/csv-link").json()["url"]


def export_submissions(api):
    form = FormFactory(fields=FIELDS)
    SubmissionFactory(form=form, fields=FIELDS, values={"answer": TEXT}, page_title=TEXT)
    return fetch_content(get_csv_url(api, form))


def export_accounts(kind, api):
    create_document(InvoiceFactory, status="paid")
    ExpenseFactory(vendor=TEXT, description=TEXT)
    return fetch_content("/finance/csv", api, kind=kind)


def download_file(api):
    stored_file = store_file(get_system_actor(), TEXT, b"x", "text/plain\r\nX-Evil: 1")
    return ApiClient().get(get_file_path(stored_file.id))


PAGES = {
    "booking": lambda api: fetch_content(book_meeting()["manageUrl"]),
    "booking form": lambda api: fetch_content(
        f"/book/{create_booking_page().id}", startAt=get_time("11:00")
    ),
    "booking slots": lambda api: fetch_content(f"/book/{create_booking_page().id}"),
    "certificate": lambda api: fetch_content(f"/certificate/{create_certificate().code}"),
    "form": lambda api: fetch_content(f"/f/{FormFactory(name=TEXT, fields=FIELDS).id}"),
    "invoice": lambda api: fetch_content(create_document(InvoiceFactory, notes=TEXT).public_url),
    "portal contract": partial(render_portal_page, "contracts/{}"),
    "portal contracts": partial(render_portal_page, "contracts"),
    "portal files": partial(render_portal_page, "files"),
    "portal messages": partial(render_portal_page, "messages"),
    "proposal": lambda api: fetch_content(create_document(ProposalFactory, title=TEXT).public_url),
    "refused form": render_refused_form,
    "site": render_site,
}
# These functions send their email, and return nothing.
EMAILS = {
    "booking": lambda api: book_meeting(),
    "campaign": send_campaign,
    "contract": send_contract,
    "course invitation": send_course_invitation,
    "inbox": send_inbox_email,
    "invoice": partial(send_document, InvoiceFactory),
    "member invitation": lambda api: api.post(
        "/members", {"email": "new@example.com", "role": "member"}
    ),
    "portal link": send_portal_link,
    "workflow": send_workflow_email,
}
PDFS = {
    "certificate": lambda api: fetch_content(f"/certificate/{create_certificate().code}/pdf"),
    "invoice": lambda api: fetch_content(f"{create_document(InvoiceFactory).public_url}/pdf"),
    "proposal": lambda api: fetch_content(f"{create_document(ProposalFactory).public_url}/pdf"),
    "signed contract": lambda api: build_signed_pdf(ContractFactory(title=TEXT, signed_name=TEXT)),
}
CALENDARS = {"feed": build_calendar_feed, "invitation": build_calendar_invitation}
CSV_FILES = {
    "archive": export_contacts,
    "expenses": partial(export_accounts, "expenses"),
    "invoices": partial(export_accounts, "invoices"),
    "payments": partial(export_accounts, "payments"),
    "selected contacts": export_selected_contacts,
    "submissions": export_submissions,
}
FILE_RESPONSES = {
    "download": download_file,
    "proposal": lambda api: ApiClient().get(
        f"{create_document(ProposalFactory, title=TEXT).public_url}/pdf"
    ),
    "submissions": lambda api: ApiClient().get(get_csv_url(api, FormFactory(name=TEXT))),
}
