"""Validates a visitor's answers, from a web page or from JSON, and renders their inputs."""

from functools import partial
from typing import Any

from django import forms
from django.utils.translation import gettext as _

from onefold.contacts.models import Contact
from onefold.contacts.normalization import normalize_email, normalize_phone
from onefold.core.serializers import Row
from onefold.forms.contact_mapping import FULL_NAME, TEXT_ATTRIBUTES
from onefold.forms.models import FieldType, Form

MAX_TEXT_LENGTH = 500
MAX_LONG_TEXT_LENGTH = 5000
MAX_FULL_NAME_LENGTH = 200
AUTOCOMPLETE_TOKENS = {
    FULL_NAME: "name",
    "firstName": "given-name",
    "lastName": "family-name",
    "email": "email",
    "phone": "tel",
    "company": "organization",
    "jobTitle": "organization-title",
    "website": "url",
}


class TypedTextField(forms.CharField):
    def to_python(self, value: Any) -> str | None:
        if isinstance(value, list | bool):
            raise forms.ValidationError(_("Enter text."))
        # Browsers count a line break as one character and send it as two.
        return super().to_python(value.replace("\r\n", "\n") if isinstance(value, str) else value)


class NativeDateInput(forms.TextInput):
    input_type = "date"


class ConsentCheckbox(forms.CheckboxInput):
    def value_from_datadict(self, data: Any, files: Any, name: str) -> bool:
        """Accept only an explicit yes, where Django accepts any text other than "false"."""
        return data.get(name) in (True, "true", "on")


def get_max_length(field: Row) -> int:
    if attribute := TEXT_ATTRIBUTES.get(field["contact_field"]):
        return int(Contact._meta.get_field(attribute).max_length)  # type: ignore[union-attr,arg-type]
    if field["contact_field"] == FULL_NAME:
        return MAX_FULL_NAME_LENGTH
    return MAX_LONG_TEXT_LENGTH if field["type"] == FieldType.LONG_TEXT else MAX_TEXT_LENGTH


def build_text_input(field: Row, country: str) -> forms.Field:
    """Build an input that checks the format of its text, and keeps the text as it was typed."""
    formats: dict[str, tuple[forms.Widget, Any]] = {
        FieldType.TEXT: (forms.TextInput(), None),
        FieldType.LONG_TEXT: (forms.Textarea({"rows": 4}), None),
        FieldType.EMAIL: (forms.EmailInput(), normalize_email),
        FieldType.PHONE: (forms.TelInput(), partial(normalize_phone, country=country)),
        FieldType.NUMBER: (forms.NumberInput({"step": "any"}), forms.DecimalField().clean),
        FieldType.DATE: (NativeDateInput(), forms.DateField(input_formats=["%Y-%m-%d"]).clean),
    }
    # A text field that fills the contact's email or phone takes that format.
    widget, validator = formats.get(field["contact_field"]) or formats[field["type"]]
    if token := AUTOCOMPLETE_TOKENS.get(field["contact_field"]):
        widget.attrs["autocomplete"] = token
    return TypedTextField(
        label=field["label"],
        required=field["required"],
        max_length=get_max_length(field),
        validators=[validator] if validator else [],
        widget=widget,
    )


def build_input(field: Row, country: str) -> forms.Field:
    options = {"label": field["label"], "required": field["required"]}
    choices = [(option, option) for option in field["options"]]
    match field["type"]:
        case FieldType.CONSENT:
            return forms.BooleanField(widget=ConsentCheckbox, **options)
        case FieldType.CHOICE:
            return forms.ChoiceField(choices=choices, widget=forms.RadioSelect, **options)
        case FieldType.MULTIPLE_CHOICE:
            widget = forms.CheckboxSelectMultiple
            return forms.MultipleChoiceField(choices=choices, widget=widget, **options)
    return build_text_input(field, country)


class AnswerForm(forms.BaseForm):
    """The inputs of `form`. `id_prefix` keeps element ids unique on a page with several forms."""

    base_fields: dict[str, forms.Field] = {}

    def __init__(self, form: Form, country: str, data: Any = None, id_prefix: str = "form") -> None:
        super().__init__(data, auto_id=f"{id_prefix}-%s")
        self.fields = {field["key"]: build_input(field, country) for field in form.fields}

    def clean(self) -> dict[str, Any]:
        if not self.errors and not any(self.cleaned_data.values()):
            raise forms.ValidationError(_("Fill in at least one field."))
        return self.cleaned_data
