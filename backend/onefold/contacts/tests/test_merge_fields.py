import html

import pytest
from rest_framework.exceptions import ValidationError

from onefold.contacts.merge_fields import (
    get_merge_values,
    render_merge_fields,
    validate_merge_fields,
)
from onefold.contacts.tests.factories import ContactFactory


def test_render_uses_the_contact_and_the_organization(organization):
    values = get_merge_values(ContactFactory(first_name="Ana"), organization)

    text = render_merge_fields("{{ firstName | there }} at {{organizationName}}", values)

    assert text == "Ana at Harbor Realty"


def test_render_uses_the_fallback_for_a_blank_value():
    assert render_merge_fields("Hi {{firstName|there}}", {"firstName": ""}) == "Hi there"


def test_render_escapes_values_in_html():
    text = render_merge_fields("<p>{{company}}</p>", {"company": "<b>A&B"}, html.escape)

    assert text == "<p>&lt;b&gt;A&amp;B</p>"


def test_render_does_not_expand_a_field_inside_a_value():
    values = {"firstName": "{{phone}}", "phone": "555"}

    assert render_merge_fields("{{firstName}}", values) == "{{phone}}"


@pytest.mark.parametrize("template", ["{{nickname}}", "{{firstName", "{{first<b>Name</b>}}"])
def test_validate_rejects_a_field_that_would_not_render(template):
    with pytest.raises(ValidationError, match="merge field"):
        validate_merge_fields(template)
