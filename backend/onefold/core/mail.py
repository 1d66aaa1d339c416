"""Branded email with a text and an HTML part."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from onefold.core.colors import darken_for_contrast
from onefold.core.models import Organization


@dataclass(frozen=True)
class EmailContent:
    """Plain text values, which the HTML template escapes."""

    subject: str
    paragraphs: Sequence[str]
    action_label: str = ""
    action_url: str = ""
    code: str = ""
    footnote: str = ""
    # Further (label, URL) pairs, shown as links after the action.
    links: Sequence[tuple[str, str]] = ()
    # (heading, detail) pairs, shown as a list after the paragraphs.
    entries: Sequence[tuple[str, str]] = ()


def build_email(
    recipient: str, content: EmailContent, organization: Organization | None = None
) -> EmailMultiAlternatives:
    """Build the message. Its send() uses the server's EMAIL_URL, and raises OSError on failure."""
    organization = organization or Organization(name="Onefold")
    context = {
        "content": content,
        "organization": organization,
        "brand_color": darken_for_contrast(organization.brand_color),
    }
    subject = " ".join(content.subject.split())
    message = EmailMultiAlternatives(
        subject, render_to_string("core/email.txt", context).strip(), to=[recipient]
    )
    message.attach_alternative(render_to_string("core/email.html", context), "text/html")
    return message
