from datetime import timedelta
from random import Random

from dev.demo._organizations import Demo
from onefold.campaigns.models import Campaign, CampaignRecipient, CampaignStatus, RecipientStatus
from onefold.campaigns.services import create_campaign
from onefold.campaigns.stats import update_stats
from onefold.contacts.models import Contact

LOAD_ORDER = 45

LISTINGS_BODY = (
    "<p>Hi {{firstName|there}},</p><h2>Three new homes by the water</h2>"
    "<ul><li><strong>14 Alder Lane</strong>, three bedrooms and a garden</li>"
    "<li><strong>88 Cedar Court</strong>, with a view of the harbour</li>"
    "<li><strong>Loft on 5th</strong>, newly renovated</li></ul>"
    '<p><a href="https://example.com/listings">See the listings</a>, or reply to visit one.</p>'
    "<p>Best wishes,<br>{{organizationName}}</p>"
)
MARKET_BODY = (
    "<p>Hi {{firstName|there}},</p><p>Homes in Portland sold in 19 days on average last quarter, "
    "and prices rose by 4%.</p><p>Reply for a free valuation of yours.</p>"
)
OPEN_HOUSE_TEXT = (
    "Hi {{firstName|there}}, open house at 88 Cedar Court this Saturday, 11:00 to 14:00. "
    "See you there? Reply STOP to opt out."
)
# Name, channel, tag, subject, body, status, day offset.
CAMPAIGNS = [
    ("Winter listings", "email", "buyer", "New homes for you", LISTINGS_BODY, "sent", -12),
    ("Open house reminder", "sms", "buyer", "", OPEN_HOUSE_TEXT, "sent", -4),
    (
        "Quarterly market report",
        "email",
        "seller",
        "Your market report",
        MARKET_BODY,
        "scheduled",
        6,
    ),
    ("Spring preview", "email", "buyer", "A first look at spring", LISTINGS_BODY, "draft", 0),
]


def add_recipients(campaign: Campaign) -> None:
    """Record an earlier send, from a time when every contact had the audience tag."""
    random, is_email = Random(3), campaign.channel == "email"
    for contact in Contact.objects.order_by("id")[:12]:
        address = contact.email if is_email else contact.phone
        recipient = CampaignRecipient(campaign=campaign, contact=contact, address=address)
        if address and campaign.started_at:
            recipient.status, recipient.sent_at = RecipientStatus.DELIVERED, campaign.started_at
            interest = random.random() if is_email else 0
            opened_at = campaign.started_at + timedelta(hours=random.uniform(0.2, 20))
            recipient.opened_at = opened_at if interest > 0.3 else None
            recipient.clicked_at = opened_at + timedelta(minutes=2) if interest > 0.6 else None
        else:
            recipient.status = RecipientStatus.SKIPPED
            recipient.reason = "no_email" if is_email else "no_phone"
        recipient.save()
    update_stats(campaign)


def load_data(demo: Demo) -> None:
    for *content, status, day_offset in CAMPAIGNS:
        names = ("name", "channel", "audience_tag", "subject", "body")
        campaign = create_campaign(demo.owner, dict(zip(names, content, strict=True)))
        campaign.status = status
        if status != CampaignStatus.DRAFT:
            campaign.scheduled_at = demo.get_time(day_offset, 10)
        if status == CampaignStatus.SENT:
            campaign.started_at = campaign.finished_at = campaign.scheduled_at
            add_recipients(campaign)
        campaign.save()
