"""The layout and headers of marketing email, which campaigns and workflows share."""

import html
import re

from django.template.loader import render_to_string
from django.utils import translation
from django.utils.html import linebreaks, urlize

from onefold.campaigns.links import get_contact_unsubscribe_url
from onefold.campaigns.models import CampaignReason
from onefold.contacts.models import Contact
from onefold.core.colors import darken_for_contrast
from onefold.core.errors import Conflict
from onefold.core.models import Organization
from onefold.inbox.models import Channel, Purpose
from onefold.inbox.sending import MessageContent

# PostgreSQL text cannot hold NUL, so no stored value can contain a slot marker.
SLOT = re.compile(r"\0(\w+)\0")
SLOT_NAMES = ("title", "body", "text", "unsubscribe_url")


def require_postal_address(organization: Organization) -> None:
    if not organization.address.strip():
        reason = CampaignReason.NO_POSTAL_ADDRESS
        raise Conflict(str(reason.label), reason.value)


def fill_layout(layout: str, values: dict[str, str]) -> str:
    return SLOT.sub(lambda slot: values[slot[1]], layout)


class MarketingLayout:
    """Renders the templates once, with slots that each recipient's values then fill."""

    def __init__(self, organization: Organization) -> None:
        context = {
            "organization": organization,
            "brand_color": darken_for_contrast(organization.brand_color),
            **{name: f"\0{name}\0" for name in SLOT_NAMES},
        }
        with translation.override(organization.locale):
            self.text_layout = render_to_string("campaigns/email.txt", context)
            self.html_layout = render_to_string("campaigns/email.html", context)

    def render_email(
        self, subject: str, html_body: str, text_body: str, unsubscribe_url: str
    ) -> MessageContent:
        values = {
            "title": html.escape(subject),
            "body": html_body,
            "text": text_body,
            "unsubscribe_url": unsubscribe_url,
        }
        return MessageContent(
            Channel.EMAIL,
            body=fill_layout(self.text_layout, values),
            subject=subject,
            html=fill_layout(self.html_layout, values),
            purpose=Purpose.MARKETING,
            headers={
                "List-Unsubscribe": f"<{unsubscribe_url}>",
                "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            },
        )


def render_marketing_email(
    organization: Organization, contact: Contact, subject: str, text: str
) -> MessageContent:
    """Lay out the plain `text` as an email to `contact` that belongs to no campaign.

    Raises Conflict with `no_postal_address`.
    """
    require_postal_address(organization)
    html_body = linebreaks(urlize(text, autoescape=True))
    unsubscribe_url = get_contact_unsubscribe_url(contact)
    return MarketingLayout(organization).render_email(subject, html_body, text, unsubscribe_url)
