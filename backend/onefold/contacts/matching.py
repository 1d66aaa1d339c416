"""Finds the existing contact that each row of a batch describes."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from django.db import connection
from django.db.models import F

from onefold.contacts.models import Contact
from onefold.contacts.normalization import get_phone_key
from onefold.core.lookups import AnyOf
from onefold.core.tenancy import get_active_organization_id
from onefold.core.text import fold_text

# OFFSET 0 keeps the organization out of the inner query, so it can only use the match_keys index.
# During a first import the statistics show an empty organization, which PostgreSQL would
# otherwise scan once for each key.
MATCH_QUERY = """
    SELECT DISTINCT contact.id FROM unnest(%s::text[]) AS key, LATERAL (
        SELECT id, organization_id FROM contacts_contact WHERE match_keys @> ARRAY[key] OFFSET 0
    ) AS contact WHERE contact.organization_id = %s
"""


def get_name_key(contact: Contact) -> str:
    return fold_text(f"{contact.first_name} {contact.last_name}".strip())


def is_different_person(row: Contact, contact: Contact) -> bool:
    """Tell two people who share a phone number apart: both their emails and names differ."""
    names = (get_name_key(row), get_name_key(contact))
    return bool(row.email and contact.email) and all(names) and names[0] != names[1]


def has_other_first_name(row: Contact, contact: Contact) -> bool:
    """A blank name, an initial or a prefix such as "Rob" for "Robert" is not another name."""
    names = [fold_text(each.first_name).rstrip(".") for each in (row, contact)]
    shorter_name, longer_name = sorted(names, key=len)
    return not longer_name.startswith(shorter_name)


def is_same_name_and_company(row: Contact, contact: Contact) -> bool:
    """Compare two contacts with one display name. Profile pages, where both have one, decide."""
    if row.website and contact.website:
        return row.website == contact.website
    return fold_text(row.company) == fold_text(contact.company)


class ContactIndex:
    """The locked contacts that a batch may match, oldest first, and those that it adds."""

    def __init__(self, rows: Sequence[Contact]) -> None:
        self.contacts_by_key: defaultdict[str, list[Contact]] = defaultdict(list)
        self.contacts_by_name: defaultdict[str, list[Contact]] = defaultdict(list)
        keys = [key for row in rows for key in row.match_keys]
        with connection.cursor() as cursor:
            # The planner expects hundreds of rows for each key, and would compile the query.
            cursor.execute("SET LOCAL jit = off")
            cursor.execute(MATCH_QUERY, [keys, get_active_organization_id()])
            ids = [contact_id for (contact_id,) in cursor.fetchall()]
        names = [row.sort_name for row in rows if not row.match_keys]
        ids += Contact.objects.filter(sort_name__in=names).values_list("id", flat=True)
        contacts = Contact.including_deleted.filter(AnyOf(F("id"), ids))
        for contact in contacts.select_for_update(no_key=True).order_by("created_at", "id"):
            self.add_contact(contact)

    def add_contact(self, contact: Contact) -> None:
        for key in contact.match_keys:
            self.contacts_by_key[key].append(contact)
        self.contacts_by_name[contact.sort_name].append(contact)

    def list_by_keys(self, keys: Iterable[str], is_deleted: bool = False) -> list[Contact]:
        return [
            contact
            for key in keys
            for contact in self.contacts_by_key.get(key, ())
            if bool(contact.deleted_at) == is_deleted
        ]

    def find_match(self, row: Contact) -> Contact | None:
        """Match on email, then phone, then name and company for a row with neither."""
        if row.match_keys:
            matches = self.list_by_keys(row.emails) or [
                contact
                for contact in self.list_by_keys(map(get_phone_key, row.phones))
                # A match replaces the name, and a household can share a number without emails.
                if not (is_different_person(row, contact) or has_other_first_name(row, contact))
            ]
        else:
            matches = [
                contact
                for contact in self.contacts_by_name.get(row.sort_name, ())
                if not contact.deleted_at and is_same_name_and_company(row, contact)
            ]
        return matches[0] if matches else None
