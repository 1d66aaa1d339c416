import pytest
from rest_framework.exceptions import ValidationError

from onefold.campaigns.rendering import CampaignRenderer
from onefold.campaigns.tests.factories import CampaignFactory
from onefold.contacts.merge_fields import get_merge_values, validate_merge_fields
from onefold.contacts.tests.factories import ContactFactory

pytestmark = pytest.mark.usefixtures("fields")


@pytest.mark.parametrize(
    ("key", "value", "expected"),
    [
        ("bedrooms", 1250.5, "1,250.5"),
        ("budget", {"amount": "1200.00", "currency": "EUR"}, "€1,200.00"),
        ("move_date", "2027-03-04", "March 4, 2027"),
        ("tier", "gold", "Gold"),
        ("approved", True, "Yes"),
    ],
)
def test_value_is_formatted_for_people(organization, key, value, expected):
    values = get_merge_values(ContactFactory(custom_values={key: value}), organization)
    assert values[f"custom.{key}"] == expected


def test_campaign_escapes_a_value_and_uses_the_fallback_of_an_empty_one():
    renderer = CampaignRenderer(CampaignFactory(body="<p>{{custom.area}}, {{custom.tier|new}}</p>"))
    content = renderer.render_content(ContactFactory(custom_values={"area": "<b>Docks"}))
    assert "<p>&lt;b&gt;Docks, new</p>" in content.html


def test_campaign_runs_no_query_for_a_recipient(django_assert_num_queries):
    renderer = CampaignRenderer(CampaignFactory(body="<p>{{custom.area}}</p>"))
    contact = ContactFactory(custom_values={"area": "Docks"})
    with django_assert_num_queries(0):
        renderer.render_content(contact)


def test_unknown_key_is_rejected():
    with pytest.raises(ValidationError, match=r"custom\.colour"):
        validate_merge_fields("{{custom.area}} {{custom.colour}}")
