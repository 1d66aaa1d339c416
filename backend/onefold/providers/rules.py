"""The settings that each kind of provider needs, and their validation."""

import re
from collections.abc import Iterator
from typing import Any

import phonenumbers
from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.utils.translation import gettext as _

from onefold.core.outgoing_http import is_allowed_private_host, validate_host, validate_url
from onefold.providers.models import Provider, ProviderKind, Security
from onefold.providers.oauth import MAIL_SERVER_FIELDS

REQUIRED_FIELDS = {
    ProviderKind.AI: ("base_url", "secret", "chat_model"),
    ProviderKind.STORAGE: ("base_url", "bucket_name", "username", "secret"),
    ProviderKind.EMAIL: ("smtp_host", "from_address"),
    ProviderKind.SMS: ("base_url", "username", "secret", "from_address"),
    ProviderKind.PAYMENTS: ("base_url", "secret"),
}
# The fields that decide who receives the secret.
ADDRESS_FIELDS = ("base_url", *MAIL_SERVER_FIELDS)
HOST_PATTERN = re.compile(r"[a-z0-9]([a-z0-9.-]*[a-z0-9])?")
BUCKET_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9._-]*")
REGION_PATTERN = re.compile(r"[a-z0-9]*[a-z]([a-z0-9-]*[a-z0-9])?")


def clean_base_url(url: str) -> str:
    validate_url(url)
    if not re.fullmatch(r"[!-~]+", url) or re.search(r"[?#]", url):
        raise ValidationError(_("Enter the address without spaces, accents, ? or #."))
    return url.rstrip("/")


def clean_host(host: str) -> str:
    if not HOST_PATTERN.fullmatch(host.lower()):
        raise ValidationError(_("Enter a server name such as mail.example.com."))
    validate_host(host)
    return host.lower()


def clean_phone_number(text: str, country: str) -> str:
    """Return E.164. A short code or an alphanumeric sender id stays as typed."""
    if re.fullmatch(r"[0-9]{3,6}|[A-Za-z][A-Za-z0-9 ]{0,10}", text):
        return text
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        number = None
    if not (number and phonenumbers.is_possible_number(number)):
        raise ValidationError(_("Enter a phone number such as +1 207 555 0100."))
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def clean_text(kind: str, name: str, text: str, country: str) -> str:
    """Return the canonical form of the non-blank field `name`, or raise ValidationError."""
    # The key and user name of an HTTP provider go into a header.
    is_header_value = name in {"secret", "username"} and kind != ProviderKind.EMAIL
    if not text.isprintable() or (is_header_value and not text.isascii()):
        raise ValidationError(_("This has a hidden or unsupported character. Copy it again."))
    if name == "base_url":
        return clean_base_url(text)
    if name in {"smtp_host", "imap_host"}:
        return clean_host(text)
    if name == "from_address" and kind == ProviderKind.SMS:
        return clean_phone_number(text, country)
    if name == "from_address":
        validate_email(text if text.isascii() else "")
        return text.lower()
    if name == "bucket_name" and not BUCKET_PATTERN.fullmatch(text):
        raise ValidationError(_("Enter the bucket's name alone, without an address or folder."))
    if name == "region" and not REGION_PATTERN.fullmatch(text):
        raise ValidationError(_("Enter a region such as us-east-1."))
    return text


def list_required_fields(provider: Provider) -> tuple[str, ...]:
    names = REQUIRED_FIELDS[ProviderKind(provider.kind)]
    return (*names, "username") if provider.imap_host else names


def find_errors(
    provider: Provider, changed_names: list[str], values: dict[str, Any]
) -> Iterator[tuple[str, str]]:
    """Yield (field name, message) for `provider`, to which `values` have been applied."""
    for name in list_required_fields(provider):
        if not getattr(provider, name):
            yield name, _("Fill this in.")
    has_new_address = any(name in changed_names for name in ADDRESS_FIELDS)
    if has_new_address and provider.secret and "secret" not in values:
        yield "secret", _("Enter the key again, because the address has changed.")
    for protocol in ("smtp", "imap"):
        host = getattr(provider, f"{protocol}_host")
        is_plain_text = getattr(provider, f"{protocol}_security") == Security.NONE
        if host and is_plain_text and not is_allowed_private_host(host):
            yield f"{protocol}_security", _("A server on the internet needs TLS or STARTTLS.")
