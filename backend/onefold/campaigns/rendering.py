"""Turns a campaign into one recipient's message."""

import html
import re
from collections.abc import Callable
from dataclasses import dataclass
from urllib.parse import quote

from onefold.campaigns import links
from onefold.campaigns.layout import MarketingLayout
from onefold.campaigns.models import Campaign, CampaignChannel, CampaignRecipient
from onefold.contacts.merge_fields import (
    get_merge_values,
    list_merged_custom_fields,
    render_merge_fields,
)
from onefold.contacts.models import Contact
from onefold.core.rich_text import convert_html_to_text
from onefold.custom_fields.models import CustomField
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


def personalize_campaign(
    campaign: Campaign, contact: Contact | None, custom_fields: list[CustomField] | None = None
) -> PersonalizedCampaign:
    values = get_merge_values(contact, campaign.organization, custom_fields)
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


class CampaignRenderer:
    """Loads once what the messages of all recipients share."""

    def __init__(self, campaign: Campaign) -> None:
        self.campaign = campaign
        self.custom_fields = list_merged_custom_fields(campaign.subject + campaign.body)
        self.layout = MarketingLayout(campaign.organization)

    def render_content(
        self, contact: Contact | None, recipient: CampaignRecipient | None = None
    ) -> MessageContent:
        """Render the message for `contact`. Without `recipient`, nothing in it is tracked."""
        channel = self.campaign.channel
        personalized = personalize_campaign(self.campaign, contact, self.custom_fields)
        if channel == CampaignChannel.SMS:
            return MessageContent(channel, personalized.body, purpose=Purpose.MARKETING)
        body = personalized.body
        if recipient:
            body = replace_link_urls(body, lambda url: links.get_click_url(recipient, url))
            body += f'\n<img src="{links.get_open_url(recipient)}" alt="" width="1" height="1">'
        text = convert_html_to_text(personalized.body)
        unsubscribe_url = links.get_unsubscribe_url(recipient)
        return self.layout.render_email(personalized.subject, body, text, unsubscribe_url)
