"""The signed copy of a contract: its pages, followed by an audit page."""

from io import BytesIO
from zoneinfo import ZoneInfo

from django.utils import translation
from django.utils.translation import gettext_lazy as _

from onefold.core.actors import Actor
from onefold.core.pdf import PDF_CONTENT_TYPE, render_pdf
from onefold.core.realtime import publish_change
from onefold.files.services import read_content, store_file
from onefold.finance.formatting import format_instant
from onefold.portal.models import Contract
from onefold.portal.notices import email_client, publish_portal_change

MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024


def render_audit_page(contract: Contract, is_embedded: bool) -> bytes:
    time_zone = ZoneInfo("UTC")
    context = {
        "contract": contract,
        "is_embedded": is_embedded,
        "sent_time": format_instant(contract.created_at, time_zone),
        "signed_time": contract.signed_at and format_instant(contract.signed_at, time_zone),
    }
    return render_pdf("portal/audit_page.html", context, contract.organization)


def build_signed_pdf(contract: Contract) -> bytes:
    """A file that is not a readable PDF is embedded as an attachment of the audit page."""
    from pypdf import PdfWriter

    content = read_content(contract.file)
    try:
        writer, is_embedded = PdfWriter(clone_from=BytesIO(content)), False
    # pypdf raises built-in exceptions as well as its own on a malformed file.
    except Exception:
        writer, is_embedded = PdfWriter(), True
        writer.add_attachment(contract.file.name, content)
    writer.append(BytesIO(render_audit_page(contract, is_embedded)))
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def store_signed_file(contract: Contract) -> None:
    actor = Actor(contract.organization, source="system")
    with translation.override(contract.organization.locale):
        name = _("%s (signed).pdf") % contract.title.replace("/", "-")
        signed_file = store_file(actor, name, build_signed_pdf(contract), PDF_CONTENT_TYPE)
    contract.assign_values({"signed_file": signed_file, "signed_file_due_at": None})
    contract.save()
    publish_change(Contract.resource_name, contract.id)
    publish_portal_change(contract.contact_id)


def email_signed_file(contract: Contract) -> None:
    file = contract.signed_file
    email_client(
        Actor(contract.organization, source="system"),
        contract.contact_id,
        _("Signed: {title}"),
        _("Thank you for signing “{title}”. Your signed copy is in your portal."),
        f"contracts/{contract.id}",
        contract.title,
        [file] if file and file.size_bytes <= MAX_ATTACHMENT_BYTES else [],
    )
