"""Turns a campaign into one recipient's message."""

import html
import re
from collections.abc import Callable
from dataclasses import dataclass
from urllib.parse import quote

from django.template.loader import render_to_string
from django.utils import translation

from onefold.campaigns import links
from onefold.campaigns.models import Campaign, CampaignChannel, CampaignRecipient
from onefold.contacts.merge_fields import get_merge_values, render_merge_fields
from onefold.contacts.models import Contact
from onefold.core.colors import darken_for_contrast
from onefold.core.rich_text import convert_html_to_text
from onefold.inbox.models import Purpose
from onefold.inbox.sending import MessageContent

# The sanitizer writes every link in this form, and escapes "<" everywhere else.
WEB_LINK = re.compile(r'<a href="(https?:[^"]*)"', re.IGNORECASE)


@dataclass(frozen=True)
class PersonalizedCampaign:
    subject: str
    body: str


def replace_link_urls(body: str, replace_url: Callable[[str], str]) -> str:
    return WEB_LINK.sub(
        lambda link: f'<a href="{html.escape(replace_url(html.unescape(link[1])))}"', body
    )


def personalize_campaign(campaign: Campaign, contact: Contact | None) -> PersonalizedCampaign:
    values = get_merge_values(contact, campaign.organization)
    if campaign.channel == CampaignChannel.SMS:
        return PersonalizedCampaign("", render_merge_fields(campaign.body, values))
    body = replace_link_urls(
        campaign.body,
        lambda url: render_merge_fields(url, values, lambda value: quote(value, safe="")),
    )
    return PersonalizedCampaign(
        " ".join(render_merge_fields(campaign.subject, values).split()),
        render_merge_fields(body, values, html.escape),
    )


def render_content(
    campaign: Campaign, contact: Contact | None, recipient: CampaignRecipient | None = None
) -> MessageContent:
    """Render the message for `contact`. Without `recipient`, nothing in it is tracked."""
    personalized = personalize_campaign(campaign, contact)
    if campaign.channel == CampaignChannel.SMS:
        return MessageContent(campaign.channel, personalized.body, purpose=Purpose.MARKETING)
    organization, body = campaign.organization, personalized.body
    if recipient:
        body = replace_link_urls(body, lambda url: links.get_click_url(recipient, url))
    unsubscribe_url = links.get_unsubscribe_url(recipient)
    context = {
        "organization": organization,
        "brand_color": darken_for_contrast(organization.brand_color),
        "subject": personalized.subject,
        "body": body,
        "text": convert_html_to_text(personalized.body),
        "unsubscribe_url": unsubscribe_url,
        "open_url": links.get_open_url(recipient) if recipient else "",
    }
    with translation.override(organization.locale):
        return MessageContent(
            campaign.channel,
            body=render_to_string("campaigns/email.txt", context),
            subject=personalized.subject,
            html=render_to_string("campaigns/email.html", context),
            purpose=Purpose.MARKETING,
            headers={
                "List-Unsubscribe": f"<{unsubscribe_url}>",
                "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            },
        )
