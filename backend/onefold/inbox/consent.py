"""Whether a contact may be messaged. An email opt-out blocks marketing only; the rest block all."""

import re
from collections.abc import Sequence

from django.db.models import Q

from onefold.contacts.models import Contact
from onefold.contacts.opt_outs import find_opted_out_keys, list_opt_outs
from onefold.core.realtime import publish_change
from onefold.inbox.models import Channel, FailureCode, Message, Purpose, Suppression

E164_NUMBER = re.compile(r"\+\d{7,15}")


def choose_address(contact: Contact | None, channel: str, preferred_address: str = "") -> str:
    """Return `preferred_address` while the contact still has it, or else their main address."""
    if contact is None:
        return preferred_address
    addresses = contact.emails if channel == Channel.EMAIL else contact.phones
    return preferred_address if preferred_address in addresses else next(iter(addresses), "")


def get_address_refusal(
    channel: str, address: str, purpose: str, suppressed: set[str], opted_out: set[str]
) -> FailureCode | None:
    is_sms = channel == Channel.SMS
    if is_sms and not E164_NUMBER.fullmatch(address):
        return FailureCode.NO_PHONE
    if not is_sms and "@" not in address:
        return FailureCode.NO_EMAIL
    if address in suppressed:
        return FailureCode.STOPPED if is_sms else FailureCode.SUPPRESSED
    if address in opted_out and (is_sms or purpose == Purpose.MARKETING):
        return FailureCode.UNSUBSCRIBED
    return None


def get_refusal(message: Message, suppressed: set[str], opted_out: set[str]) -> FailureCode | None:
    if message.contact and message.contact.deleted_at:
        return FailureCode.CONTACT_DELETED
    return get_address_refusal(
        message.channel, message.address, message.purpose, suppressed, opted_out
    )


def list_opted_out_addresses(addresses: list[str] | None = None) -> set[str]:
    """List the addresses that any contact, a duplicate or a deleted one too, has opted out.

    With `addresses`, only the contacts that have one of them are read.
    """
    contacts = Contact.including_deleted.filter(Q(email_subscribed=False) | Q(sms_subscribed=False))
    if addresses is not None:
        contacts = contacts.filter(match_keys__overlap=addresses)
    rows = contacts.values_list("match_keys", "email_subscribed", "sms_subscribed")
    return {
        address
        for match_keys, email_subscribed, sms_subscribed in rows
        for address in match_keys
        if not (email_subscribed if "@" in address else sms_subscribed)
    }


def list_refusals(messages: Sequence[Message]) -> list[FailureCode | None]:
    """Return why each outbound message may not be sent now, or None where it may."""
    addresses = [message.address for message in messages]
    suppressions = Suppression.objects.filter(address__in=addresses)
    suppressed = set(suppressions.values_list("address", flat=True))
    phones = [message.address for message in messages if message.channel == Channel.SMS]
    suppressed |= find_opted_out_keys(phones, is_stop_reply=True)
    opted_out = list_opted_out_addresses(addresses)
    return [get_refusal(message, suppressed, opted_out) for message in messages]


def suppress_address(channel: str, address: str) -> None:
    Suppression.objects.get_or_create(address=address, defaults={"channel": channel})
    publish_change(Suppression.resource_name)


def unsuppress_address(address: str) -> None:
    Suppression.objects.filter(address=address).delete()
    # A phone gets here only through its owner's START. An email's opt-out is not its bounce.
    if "@" not in address:
        list_opt_outs([address]).delete()
    publish_change(Suppression.resource_name)
