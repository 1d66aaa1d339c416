"""Finds the contact that each deal of a batch belongs to, and collects the missing ones."""

from collections.abc import Sequence

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from onefold.contacts.matching import ContactIndex
from onefold.contacts.models import Contact
from onefold.contacts.opt_outs import apply_opt_outs
from onefold.contacts.upsert import inherit_opt_outs
from onefold.core.text import fold_text


def is_contradicted(row: Contact, contact: Contact) -> bool:
    """Tell a namesake by another email or, where one of them has no email, another company."""
    if row.email and contact.email:
        return True
    return bool(row.company and contact.company) and (
        fold_text(row.company) != fold_text(contact.company)
    )


class ContactResolver:
    """It never changes a contact that exists."""

    def __init__(self, rows: Sequence[Contact]) -> None:
        apply_opt_outs(rows)
        self.index = ContactIndex(rows)
        self.new_contacts: list[Contact] = []
        names = {row.sort_name for row in rows if row.match_keys}
        for contact in Contact.objects.filter(sort_name__in=names):
            if contact not in self.index.contacts_by_name[contact.sort_name]:
                self.index.add_contact(contact)

    def find_by_name(self, row: Contact) -> Contact | None:
        namesakes = [
            contact
            for contact in self.index.contacts_by_name.get(row.sort_name, ())
            if not contact.deleted_at and not is_contradicted(row, contact)
        ]
        with_company = [contact for contact in namesakes if row.company and contact.company]
        matches = with_company or namesakes
        if len(matches) > 1 and not row.match_keys:
            message = _("Several contacts are called “%s”. Add an email or a phone to this row.")
            raise ValidationError(message % row.display_name)
        return matches[0] if len(matches) == 1 else None

    def resolve_contact(self, row: Contact) -> Contact:
        """Match on email, then phone, then an unambiguous name, or else queue `row` as new."""
        match = (self.index.find_match(row) if row.match_keys else None) or self.find_by_name(row)
        if match:
            return match
        inherit_opt_outs(row, self.index.list_by_keys(row.match_keys, is_deleted=True))
        self.index.add_contact(row)
        self.new_contacts.append(row)
        return row
