"""The signed URLs in a marketing email. Each carries what it needs to outlive its campaign."""

from typing import Any

from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.http import Http404

from onefold.campaigns.models import CampaignRecipient
from onefold.contacts.models import Contact
from onefold.contacts.opt_outs import compute_digest


def get_signer(action: str) -> Signer:
    return Signer(salt=f"campaigns.{action}", sep=".")


def build_signed_url(action: str, *values: str | None) -> str:
    token = get_signer(action).sign_object(values)
    return f"{settings.PUBLIC_URL}/public/campaigns/{action}/{token}"


def read_token(action: str, token: str) -> Any:
    try:
        return get_signer(action).unsign_object(token)
    except BadSignature:
        raise Http404 from None


def get_open_url(recipient: CampaignRecipient) -> str:
    return build_signed_url("open", recipient.id.hex)


def get_click_url(recipient: CampaignRecipient, target_url: str) -> str:
    return build_signed_url("click", recipient.id.hex, target_url)


def get_contact_unsubscribe_url(contact: Contact, recipient_id: str | None = None) -> str:
    # The digest lets the address opt out after its contact has been erased.
    digest = compute_digest(contact.email)
    organization_id = contact.organization_id.hex
    return build_signed_url("unsubscribe", organization_id, recipient_id, contact.id.hex, digest)


def get_unsubscribe_url(recipient: CampaignRecipient | None) -> str:
    """Without `recipient`, return the link for a test, which unsubscribes no contact."""
    if recipient is None:
        return build_signed_url("unsubscribe")
    return get_contact_unsubscribe_url(recipient.contact, recipient.id.hex)
