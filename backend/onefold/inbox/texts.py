"""Inbound SMS and delivery statuses, which the provider posts to a signed webhook."""

from collections.abc import Mapping
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest, HttpResponseForbidden
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from onefold.accounts.authentication import parse_uuid
from onefold.contacts.locks import lock_match_keys
from onefold.contacts.models import Contact
from onefold.contacts.normalization import normalize_phone
from onefold.contacts.services import update_contact
from onefold.contacts.visitors import upsert_visitor_contact
from onefold.core.actors import Actor
from onefold.inbox import statuses, threads
from onefold.inbox.consent import E164_NUMBER, suppress_address, unsuppress_address
from onefold.inbox.mail.decoding import clean_text
from onefold.inbox.models import (
    Channel,
    Direction,
    FailureCode,
    Message,
    MessageStatus,
    Suppression,
    Thread,
)
from onefold.inbox.receiving import announce_inbound, record_reply
from onefold.inbox.routing import find_answered_campaign_text, find_sms_thread
from onefold.providers import sms
from onefold.providers.models import ProviderKind
from onefold.providers.services import enter_webhook_scope

STOP_KEYWORDS = {"STOP", "STOPALL", "UNSUBSCRIBE", "CANCEL", "END", "QUIT", "REVOKE", "OPTOUT"}
START_KEYWORDS = {"START", "UNSTOP"}
# The provider treats YES as START, but only a number that has stopped means it that way.
RESUME_KEYWORDS = START_KEYWORDS | {"YES"}
MAX_MEDIA_COUNT = 10

Parameters = Mapping[str, str]


def set_sms_consent(actor: Actor, phone: str, is_subscribed: bool) -> None:
    if is_subscribed:
        unsuppress_address(phone)
    else:
        suppress_address(Channel.SMS, phone)
    contacts = Contact.including_deleted.filter(match_keys__contains=[phone])
    for contact in contacts.select_for_update(no_key=True):
        update_contact(actor, contact, {"sms_subscribed": is_subscribed})


def read_consent(phone: str, parameters: Parameters) -> bool | None:
    """Return the consent that the text gives or withdraws, or None for an ordinary text."""
    keyword = parameters.get("OptOutType") or parameters.get("Body", "").strip(" \n.!").upper()
    if keyword in STOP_KEYWORDS:
        return False
    has_stopped = keyword in RESUME_KEYWORDS and Suppression.objects.filter(address=phone).exists()
    return True if keyword in START_KEYWORDS or has_stopped else None


def read_sender(parameters: Parameters, country: str) -> str:
    """Return the sender in E.164 format. A short code or a sender name stays as it is."""
    sender = clean_text(parameters.get("From", ""))[:60]
    try:
        return normalize_phone(sender, country)
    except ValidationError:
        return sender


def read_body(parameters: Parameters) -> str:
    links = (parameters.get(f"MediaUrl{index}", "") for index in range(MAX_MEDIA_COUNT))
    return clean_text("\n".join(filter(None, [parameters.get("Body", ""), *links])))


def choose_thread(message: Message) -> Thread:
    contact = message.contact
    if contact is None:
        thread = Thread.objects.filter(
            contact=None, channel=Channel.SMS, address=message.address
        ).first()
    else:
        thread = find_sms_thread(contact)
    thread = thread or Thread.objects.create(channel=Channel.SMS, contact=contact)
    # A contact with several numbers is answered on the one that they last used.
    Thread.objects.filter(id=thread.id).update(address=message.address)
    if contact and (campaign_text := find_answered_campaign_text(contact, message.sent_at)):
        threads.add_message(thread, campaign_text)
    return thread


@transaction.atomic
def receive_text(actor: Actor, parameters: Parameters) -> None:
    phone = read_sender(parameters, actor.organization.country)
    lock_match_keys(actor, [phone])
    if Message.objects.filter(provider_id=parameters["MessageSid"]).exists():
        return
    is_person = E164_NUMBER.fullmatch(phone) is not None
    consent = read_consent(phone, parameters)
    message = Message(
        channel=Channel.SMS,
        direction=Direction.IN,
        status=MessageStatus.DELIVERED,
        # STOP is not a reply: it must neither raise the score nor start a workflow.
        is_automated=not is_person or consent is False,
        address=phone,
        body=read_body(parameters),
        provider_id=parameters["MessageSid"],
    )
    if is_person:
        message.contact = upsert_visitor_contact(actor, {"phone": phone, "source": "sms"})
    if consent is not None:
        set_sms_consent(actor, phone, consent)
    record_reply(message)
    thread = choose_thread(message)
    threads.add_message(thread, message)
    announce_inbound(actor, thread, message)


@transaction.atomic
def receive_status(actor: Actor, message_id: UUID | None, parameters: Parameters) -> None:
    provider_id, status = parameters["MessageSid"], parameters["MessageStatus"]
    lookup = {"id": message_id} if message_id else {"provider_id": provider_id}
    texts = Message.objects.filter(channel=Channel.SMS, direction=Direction.OUT, **lookup)
    message = texts.select_for_update(no_key=True).first()
    # Another id belongs to an attempt from before a retry.
    if message is None or message.provider_id not in (None, provider_id):
        return
    message.provider_id = provider_id
    error_code = parameters.get("ErrorCode", "")
    if status in ("delivered", "read"):
        statuses.mark_delivered(message)
    elif error_code == sms.OPTED_OUT_CODE:
        set_sms_consent(actor, message.address, False)
        statuses.mark_failed(message, FailureCode.STOPPED)
    elif status in ("undelivered", "failed"):
        statuses.mark_failed(message, FailureCode.UNDELIVERED, error_code)


@csrf_exempt
@require_POST
def handle_sms_webhook(request: HttpRequest, provider_id: UUID) -> HttpResponse:
    with enter_webhook_scope(ProviderKind.SMS, provider_id) as provider:
        if not sms.has_valid_signature(provider, request):
            return HttpResponseForbidden("X-Twilio-Signature does not match the request.")
        parameters = {name: str(value) for name, value in request.POST.dict().items()}
        if not parameters.get("MessageSid"):
            return HttpResponseBadRequest("The MessageSid parameter is missing.")
        actor = Actor(provider.organization, source="sms")
        if parameters.get("MessageStatus", "received") in ("received", "receiving"):
            receive_text(actor, parameters)
        else:
            receive_status(actor, parse_uuid(request.GET.get("messageId", "")), parameters)
    return HttpResponse("<Response/>", content_type="text/xml")
