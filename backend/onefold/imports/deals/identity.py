"""Recognizes a row that an earlier import wrote, and what has changed in it since."""

from collections import Counter
from hashlib import blake2b
from typing import Any

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from onefold.contacts.models import Contact
from onefold.core.json import dump_json
from onefold.core.serializers import Row
from onefold.core.text import fold_text
from onefold.custom_fields.models import CUSTOM_PREFIX


def compute_digest(value: Any) -> str:
    return blake2b(dump_json(getattr(value, "pk", value)), digest_size=12).hexdigest()


def get_contact_key(contact: Contact | None) -> str:
    return next(iter(contact.match_keys), contact.sort_name) if contact else ""


def compute_digests(values: Row, custom_changes: Row, contact: Contact | None) -> dict[str, str]:
    """Digests, and not values, so that no copy of a contact's details outlives its erasure."""
    cells = values | {CUSTOM_PREFIX + key: value for key, value in custom_changes.items()}
    if contact:
        cells["contact"] = get_contact_key(contact)
    return {name: compute_digest(value) for name, value in cells.items()}


class RowKeys:
    """Assigns each row of a file a key, which the same row gets in any later file."""

    def __init__(self) -> None:
        self.counts: Counter[str] = Counter()

    def assign_key(self, external_id: str, values: Row, contact: Contact | None) -> str:
        title = fold_text(values["title"])
        # The title keeps apart the deals of two systems that both number from 1.
        details = (
            [external_id]
            if external_id
            else [
                get_contact_key(contact),
                *(values.get(name) for name in ("value", "currency", "close_date")),
            ]
        )
        digest = compute_digest([title, *details])
        self.counts[digest] += 1
        if external_id and self.counts[digest] > 1:
            raise ValidationError(_("An earlier row has the same ID, “%s”.") % external_id[:100])
        # Identical rows without an ID are separate deals, such as a repeated job.
        return f"{digest}:{self.counts[digest]}"
