import factory

from onefold.custom_fields.models import CustomField

TIERS = [
    {"key": "gold", "label": "Gold", "is_archived": False},
    {"key": "silver", "label": "Silver", "is_archived": False},
]


class CustomFieldFactory(factory.django.DjangoModelFactory):
    record_type = "contact"
    key = factory.Sequence("field_{}".format)
    label = factory.LazyAttribute(lambda field: field.key.replace("_", " ").capitalize())
    value_type = "text"
    order = factory.Sequence(lambda number: number % 1000)

    class Meta:
        model = CustomField


def create_field_of_each_type(record_type="contact"):
    types_by_key = {
        "area": "text",
        "bedrooms": "number",
        "budget": "money",
        "move_date": "date",
        "tier": "choice",
        "approved": "checkbox",
        "listing": "link",
    }
    return {
        key: CustomFieldFactory(
            record_type=record_type,
            key=key,
            value_type=value_type,
            choices=TIERS if value_type == "choice" else [],
        )
        for key, value_type in types_by_key.items()
    }
