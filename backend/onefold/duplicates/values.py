"""The field values of the contact that survives a merge."""

from collections.abc import Collection

from django.utils.translation import gettext as _

from onefold.contacts.models import MAX_ADDITIONAL_VALUE_COUNT, MAX_TAG_COUNT, Contact
from onefold.contacts.normalization import remove_duplicates
from onefold.contacts.upsert import SUBSCRIPTION_FIELDS, TEXT_FIELDS
from onefold.core.errors import Conflict
from onefold.core.serializers import Row
from onefold.core.text import to_camel_case

# For `email` and `phone` the choice is of the main address. The other becomes an additional one.
CHOOSABLE_FIELDS = (*TEXT_FIELDS, "email", "phone", "owner_id", "source")
CUSTOM_PREFIX = "customValues."
LATEST_TIME_FIELDS = ("last_reply_at", "last_submission_at", "last_activity_at")


def read_choosable_values(contact: Contact) -> Row:
    """Return the non-blank values of which a merge keeps one, by API name."""
    values = {to_camel_case(name): getattr(contact, name) for name in CHOOSABLE_FIELDS}
    values |= {CUSTOM_PREFIX + key: value for key, value in contact.custom_values.items()}
    return {name: value for name, value in values.items() if value not in (None, "")}


def list_conflicting_fields(target: Contact, source: Contact) -> list[str]:
    source_values = read_choosable_values(source)
    target_values = read_choosable_values(target)
    return [
        name for name, value in target_values.items() if source_values.get(name, value) != value
    ]


def combine_consent(target: Contact, source: Contact) -> dict[str, bool]:
    return {name: getattr(target, name) and getattr(source, name) for name in SUBSCRIPTION_FIELDS}


def combine_lists(target: Contact, source: Contact, email: str, phone: str) -> Row:
    emails = remove_duplicates([email, *target.emails, *source.emails])[1:]
    phones = remove_duplicates([phone, *target.phones, *source.phones])[1:]
    tags = remove_duplicates([*target.tags, *source.tags])
    if max(len(emails), len(phones)) > MAX_ADDITIONAL_VALUE_COUNT or len(tags) > MAX_TAG_COUNT:
        message = _("Together they have too many tags, emails or phone numbers. Remove some first.")
        raise Conflict(message, "too_many_values")
    return {"additional_emails": emails, "additional_phones": phones, "tags": tags}


def combine_values(target: Contact, source: Contact, source_fields: Collection[str]) -> Row:
    """`target`'s value stays, unless it is blank or `source_fields` has the field's API name."""
    source_values = read_choosable_values(source)
    chosen = source_values | read_choosable_values(target)
    chosen |= {name: value for name, value in source_values.items() if name in source_fields}
    values = {
        name: chosen.get(to_camel_case(name), getattr(target, name)) for name in CHOOSABLE_FIELDS
    }
    for name in LATEST_TIME_FIELDS:
        values[name] = max(
            filter(None, (getattr(target, name), getattr(source, name))), default=None
        )
    return {
        **values,
        **combine_lists(target, source, values["email"], values["phone"]),
        **combine_consent(target, source),
        "custom_values": {
            name.removeprefix(CUSTOM_PREFIX): value
            for name, value in chosen.items()
            if name.startswith(CUSTOM_PREFIX)
        },
        "has_open_deal": target.has_open_deal or source.has_open_deal,
        "created_at": min(target.created_at, source.created_at),
    }
