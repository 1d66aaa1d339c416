"""Merge fields: {{firstName}}, or {{firstName|there}} with a fallback for a blank value."""

import re
from collections.abc import Callable, Iterable, Mapping, Sequence

from django.utils import translation
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.contacts.models import Contact
from onefold.core.models import Organization
from onefold.custom_fields.display import format_values
from onefold.custom_fields.models import (
    CUSTOM_PREFIX,
    CustomField,
    RecordType,
    list_fields,
    load_fields_by_key,
)

MERGE_FIELD = re.compile(r"\{\{\s*(?P<name>[\w.]+)\s*(?:\|(?P<fallback>[^{}<>]*))?\}\}")
CONTACT_COLUMNS = {
    "firstName": "first_name",
    "lastName": "last_name",
    "fullName": "display_name",
    "company": "company",
    "jobTitle": "job_title",
    "email": "email",
    "phone": "phone",
}
MERGE_FIELD_NAMES = (*CONTACT_COLUMNS, "organizationName")


def list_merged_custom_fields(template: str) -> list[CustomField]:
    """List the custom fields that `template` names, to load them once for many contacts."""
    if CUSTOM_PREFIX not in template:
        return []
    names = {match["name"] for match in MERGE_FIELD.finditer(template)}
    return [field for field in list_fields(RecordType.CONTACT) if field.reference in names]


def get_merge_values(
    contact: Contact | None,
    organization: Organization,
    custom_fields: Sequence[CustomField] | None = None,
) -> dict[str, str]:
    """Return each field's value. Without `contact`, its fields are blank and use fallbacks."""
    values = {name: getattr(contact, column, "") for name, column in CONTACT_COLUMNS.items()}
    custom_values = contact.custom_values if contact else {}
    if custom_values and custom_fields is None:
        custom_fields = list_fields(RecordType.CONTACT)
    if custom_values and custom_fields:
        with translation.override(organization.locale):
            values |= format_values(custom_fields, custom_values)
    return {**values, "organizationName": organization.name}


def render_merge_fields(
    template: str, values: Mapping[str, str], escape_value: Callable[[str], str] = str
) -> str:
    """Fill `template` in one pass. For an HTML template, pass html.escape as `escape_value`."""

    def render_field(match: re.Match[str]) -> str:
        value = values.get(match["name"], "").strip()
        return escape_value(value) if value else (match["fallback"] or "").strip()

    return MERGE_FIELD.sub(render_field, template)


def validate_merge_fields(template: str, extra_names: Iterable[str] = ()) -> None:
    """Raise ValidationError for an unknown or incomplete field, which a recipient would see."""
    known_names = [*MERGE_FIELD_NAMES, *extra_names]
    fields = load_fields_by_key(RecordType.CONTACT).values() if CUSTOM_PREFIX in template else ()
    known_names += [field.reference for field in fields if not field.deleted_at]
    # A deleted field renders its fallback, so that a saved message stays valid.
    deleted_names = [field.reference for field in fields if field.deleted_at]
    for match in MERGE_FIELD.finditer(template):
        if match["name"] not in known_names + deleted_names:
            message = _("“%(name)s” is not a merge field. Use one of: %(names)s.")
            raise ValidationError(
                message % {"name": match["name"], "names": ", ".join(known_names)}
            )
    if "{{" in MERGE_FIELD.sub("", template):
        raise ValidationError(
            _("A merge field is incomplete or partly formatted. Write it as {{firstName|there}}.")
        )
