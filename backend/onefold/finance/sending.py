"""Messages that carry an invoice or a proposal to its contact, in the organization's language."""

from dataclasses import replace

from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.mail import EmailContent
from onefold.core.pdf import PDF_CONTENT_TYPE
from onefold.files.services import store_file
from onefold.finance.documents import render_document_pdf
from onefold.finance.formatting import format_date, format_money
from onefold.finance.invoices import issue_invoice
from onefold.finance.models import Invoice, InvoiceStatus, Proposal, ProposalStatus, get_today
from onefold.finance.proposals import change_proposal_status, check_sendable
from onefold.inbox.models import MAX_SMS_LENGTH, Channel
from onefold.inbox.sending import (
    MessageContent,
    build_message,
    check_consent,
    render_email,
    send_message,
)
from onefold.providers.models import ProviderKind
from onefold.providers.services import get_provider


def build_invoice_content(invoice: Invoice, is_reminder: bool = False) -> EmailContent:
    values = {
        "number": invoice.number,
        "seller": invoice.seller_name,
        "amount": format_money(invoice.balance, invoice.currency),
        "date": format_date(invoice.due_date),
    }
    if invoice.status == InvoiceStatus.PAID:
        summary = _("Invoice %(number)s is paid in full. Thank you!")
    elif invoice.status == InvoiceStatus.OVERDUE:
        summary = _("Invoice %(number)s was due on %(date)s. The balance is %(amount)s.")
    else:
        summary = _("Invoice %(number)s is due on %(date)s. The balance is %(amount)s.")
    if is_reminder:
        subject = _("Reminder: invoice %(number)s from %(seller)s")
    else:
        subject = _("Invoice %(number)s from %(seller)s")
    return EmailContent(subject % values, [summary % values], _("View invoice"), invoice.public_url)


def build_proposal_content(proposal: Proposal) -> EmailContent:
    values = {"title": proposal.title, "seller": proposal.organization.name}
    return EmailContent(
        _("Proposal from %(seller)s: %(title)s") % values,
        [_("Your proposal “%(title)s” is ready to read and answer online.") % values],
        _("View proposal"),
        proposal.public_url,
    )


def deliver_content(
    actor: Actor, document: Invoice | Proposal, channel: str, content: EmailContent
) -> None:
    if channel == Channel.SMS:
        text = " ".join([f"{actor.organization.name}:", *content.paragraphs, content.action_url])
        if len(text) > MAX_SMS_LENGTH:
            error = _("With the link, a text can have at most %d characters.") % MAX_SMS_LENGTH
            raise ValidationError({"message": error})
        message_content = MessageContent(Channel.SMS, text)
    else:
        # Checking first avoids rendering and storing a PDF that cannot be sent.
        get_provider(ProviderKind.EMAIL)
        check_consent(build_message(actor, document.contact, MessageContent(Channel.EMAIL, "")))
        pdf, file_name = render_document_pdf(document)
        attachment = store_file(actor, file_name, pdf, PDF_CONTENT_TYPE)
        with translation.override(actor.organization.locale):
            message_content = render_email(actor.organization, content, [attachment])
    send_message(actor, document.contact, message_content)


@transaction.atomic(savepoint=False)
def send_document(
    actor: Actor, document: Invoice | Proposal, channel: str = Channel.EMAIL, message: str = ""
) -> None:
    """Issue the locked `document` and queue its message. A refusal leaves a draft a draft."""
    if document.contact and document.contact.deleted_at:
        raise Conflict(_("This contact has been deleted."), "contact_deleted")
    if isinstance(document, Invoice):
        issue_invoice(actor, document)
        document.sent_channel = channel
        document.last_message_date = get_today(actor.organization)
        document.save(update_fields=["sent_channel", "last_message_date"])
        record_event(actor, "updated", document)
    else:
        check_sendable(document)
        change_proposal_status(actor, document, ProposalStatus.SENT)
    with translation.override(actor.organization.locale):
        if isinstance(document, Invoice):
            content = build_invoice_content(document)
        else:
            content = build_proposal_content(document)
    if message:
        content = replace(content, paragraphs=[message, *content.paragraphs])
    deliver_content(actor, document, channel, content)


def send_reminder(actor: Actor, invoice: Invoice) -> None:
    content = build_invoice_content(invoice, is_reminder=True)
    deliver_content(actor, invoice, invoice.sent_channel, content)
