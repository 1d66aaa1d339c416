"""Opt-outs that outlive their contact, stored as keyed digests of the addresses."""

import hmac
from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from django.db.models import F, QuerySet

from onefold.contacts.models import Contact, OptOut
from onefold.core.lookups import AnyOf
from onefold.core.tenancy import get_active_organization_id


def compute_digest(match_key: str) -> str:
    """The key is the organization id, which a restore preserves, unlike a server secret."""
    # hmac.digest() would release the GIL at each call, to an import's parsing thread.
    return hmac.new(get_active_organization_id().bytes, match_key.encode(), "sha256").hexdigest()


def get_subscription_field(match_key: str) -> str:
    return "email_subscribed" if "@" in match_key else "sms_subscribed"


def list_opt_outs(match_keys: Iterable[str]) -> QuerySet[OptOut]:
    return OptOut.objects.filter(digest__in=[compute_digest(key) for key in match_keys])


def find_opted_out_keys(match_keys: Iterable[str], **conditions: bool) -> set[str]:
    keys_by_digest = {compute_digest(key): key for key in match_keys}
    opt_outs = OptOut.objects.filter(AnyOf(F("digest"), list(keys_by_digest)), **conditions)
    return {keys_by_digest[digest] for digest in opt_outs.values_list("digest", flat=True)}


def find_subscribed_contact_ids(digest: str) -> list[UUID]:
    """Find the holders of the email with `digest`. This hashes every subscribed address."""
    contacts = Contact.including_deleted.filter(email_subscribed=True)
    rows = contacts.values_list("id", "email", "additional_emails")
    return [
        contact_id
        for contact_id, email, other_emails in rows.iterator()
        if digest in map(compute_digest, (email, *other_emails))
    ]


def store_opt_outs(match_keys: Collection[str], is_stop_reply: bool = False) -> None:
    """Store the digest of each of `match_keys`, and unsubscribe the contacts that have one."""
    opt_outs = [OptOut(digest=compute_digest(key)) for key in sorted(match_keys)]
    OptOut.objects.bulk_create(opt_outs, ignore_conflicts=True)
    if is_stop_reply:
        list_opt_outs(match_keys).update(is_stop_reply=True)
    for field in {get_subscription_field(key) for key in match_keys}:
        keys = [key for key in match_keys if get_subscription_field(key) == field]
        contacts = Contact.including_deleted.filter(match_keys__overlap=keys, **{field: True})
        contacts.update(**{field: False})


def preserve_opt_outs(contacts: Iterable[Contact]) -> None:
    """Call before the rows of `contacts` are deleted."""
    store_opt_outs(
        {
            key
            for contact in contacts
            for key in contact.match_keys
            if not getattr(contact, get_subscription_field(key))
        }
    )


def apply_opt_outs(contacts: Sequence[Contact]) -> None:
    """Unsubscribe, in memory, each of `contacts` that has an address with a stored opt-out."""
    opted_out_keys = find_opted_out_keys(key for each in contacts for key in each.match_keys)
    for contact in contacts:
        for key in opted_out_keys.intersection(contact.match_keys):
            setattr(contact, get_subscription_field(key), False)


def update_opt_outs(contact: Contact, previous_keys: list[str], changed_names: list[str]) -> None:
    """Delete the opt-outs that an edit revokes, and apply those of the addresses that it adds."""
    resubscribed_keys = [
        key
        for key in contact.match_keys
        if (field := get_subscription_field(key)) in changed_names and getattr(contact, field)
    ]
    list_opt_outs(resubscribed_keys).filter(is_stop_reply=False).delete()
    for key in find_opted_out_keys(set(contact.match_keys) - set(previous_keys)):
        setattr(contact, get_subscription_field(key), False)
