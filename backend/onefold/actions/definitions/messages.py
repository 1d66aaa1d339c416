from functools import partial

from django.utils.html import linebreaks
from django.utils.translation import gettext_lazy as _

from onefold.actions.base import Action
from onefold.actions.parameters import CHANNEL, CONTACT, Kind, Parameter
from onefold.campaigns import services as campaigns
from onefold.campaigns.layout import render_marketing_email
from onefold.campaigns.models import MAX_NAME_LENGTH, Campaign
from onefold.contacts.models import MAX_TAG_LENGTH
from onefold.core.actors import Actor
from onefold.core.serializers import Row
from onefold.inbox.models import MAX_SMS_LENGTH, Channel, Purpose, Thread
from onefold.inbox.sending import MessageContent, send_message

SUBJECT = Parameter("subject", Kind.TEXT, _("Subject"))


def send_to_contact(channel: Channel, actor: Actor, values: Row) -> Thread | None:
    # An automated message must respect an opt-out. A person's own message is a reply.
    purpose = Purpose.MARKETING if actor.source == "workflow" else Purpose.TRANSACTIONAL
    contact, subject, body = values["contact"], values.get("subject", ""), values["body"]
    if channel == Channel.EMAIL and purpose == Purpose.MARKETING:
        content = render_marketing_email(actor.organization, contact, subject, body)
    else:
        content = MessageContent(channel, body, subject, purpose=purpose)
    return send_message(actor, contact, content).thread


def create_campaign(actor: Actor, values: Row) -> Campaign:
    values.setdefault("channel", Channel.EMAIL)
    if values["channel"] == Channel.EMAIL and "body" in values:
        values["body"] = linebreaks(values["body"], autoescape=True)
    return campaigns.create_campaign(actor, values)


def build_body_parameter(max_length: int, required: bool = True) -> Parameter:
    return Parameter("body", Kind.LONG_TEXT, _("Message"), required, max_length)


ACTIONS = [
    Action(
        "send_email",
        _("Send an email"),
        "email-outline",
        (CONTACT, SUBJECT, build_body_parameter(20_000)),
        partial(send_to_contact, Channel.EMAIL),
    ),
    Action(
        "send_sms",
        _("Send an SMS"),
        "message-text-outline",
        (CONTACT, build_body_parameter(MAX_SMS_LENGTH)),
        partial(send_to_contact, Channel.SMS),
    ),
    Action(
        "create_campaign",
        _("Draft a campaign"),
        "bullhorn-outline",
        (
            Parameter("name", Kind.TEXT, _("Name"), max_length=MAX_NAME_LENGTH),
            CHANNEL,
            Parameter("audienceTag", Kind.TEXT, _("Audience tag"), max_length=MAX_TAG_LENGTH),
            SUBJECT,
            build_body_parameter(20_000, required=False),
        ),
        create_campaign,
    ),
]
