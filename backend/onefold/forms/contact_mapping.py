"""Which contact attribute a form field may fill, and the values that a submission gives."""

from typing import Any

from onefold.contacts.normalization import normalize_email, normalize_phone
from onefold.contacts.visitors import FILLABLE_FIELDS, split_full_name
from onefold.core.serializers import Row
from onefold.core.text import to_camel_case
from onefold.forms.models import FieldType

FULL_NAME = "fullName"
SUBSCRIPTION_ATTRIBUTES = {"emailSubscribed": "email_subscribed", "smsSubscribed": "sms_subscribed"}
# Maps each value of a field's `contactField` to the attribute of Contact.
TEXT_ATTRIBUTES = {to_camel_case(name): name for name in FILLABLE_FIELDS}
CONTACT_FIELDS = [FULL_NAME, *TEXT_ATTRIBUTES, *SUBSCRIPTION_ATTRIBUTES]
IDENTIFYING_ATTRIBUTES = {"first_name", "last_name", "company", "email", "phone"}


def list_contact_fields(field_type: str) -> list[str]:
    """List the values of `contactField` that a field of `field_type` accepts."""
    contact_fields: dict[str, list[str]] = {
        FieldType.TEXT: [FULL_NAME, *TEXT_ATTRIBUTES],
        FieldType.LONG_TEXT: ["address"],
        FieldType.EMAIL: ["email"],
        FieldType.PHONE: ["phone"],
        FieldType.CONSENT: list(SUBSCRIPTION_ATTRIBUTES),
    }
    return contact_fields.get(field_type, [])


def get_contact_values(fields: list[Row], values: Row, country: str) -> dict[str, Any]:
    """Return the normalized contact attributes in a submission's validated `values`."""
    contact_values: dict[str, Any] = {}
    for field in fields:
        contact_field, value = field["contact_field"], values[field["key"]]
        if contact_field in SUBSCRIPTION_ATTRIBUTES:
            contact_values[SUBSCRIPTION_ATTRIBUTES[contact_field]] = value
        elif not (value and contact_field in CONTACT_FIELDS):
            continue
        elif contact_field == FULL_NAME:
            contact_values = split_full_name(value) | contact_values
        elif contact_field == "email":
            contact_values["email"] = normalize_email(value)
        elif contact_field == "phone":
            contact_values["phone"] = normalize_phone(value, country)
        else:
            contact_values[TEXT_ATTRIBUTES[contact_field]] = value
    return contact_values
