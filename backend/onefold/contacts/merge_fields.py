"""Merge fields: {{firstName}}, or {{firstName|there}} with a fallback for a blank value."""

import re
from collections.abc import Callable, Iterable, Mapping

from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.contacts.models import Contact
from onefold.core.models import Organization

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


def get_merge_values(contact: Contact | None, organization: Organization) -> dict[str, str]:
    """Return each field's value. Without `contact`, its fields are blank and use fallbacks."""
    values = {name: getattr(contact, column, "") for name, column in CONTACT_COLUMNS.items()}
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
    for match in MERGE_FIELD.finditer(template):
        if match["name"] not in known_names:
            message = _("“%(name)s” is not a merge field. Use one of: %(names)s.")
            raise ValidationError(
                message % {"name": match["name"], "names": ", ".join(known_names)}
            )
    if "{{" in MERGE_FIELD.sub("", template):
        raise ValidationError(
            _("A merge field is incomplete or partly formatted. Write it as {{firstName|there}}.")
        )
