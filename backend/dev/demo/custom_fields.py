from datetime import timedelta

from django.utils import timezone

from dev.demo._organizations import Demo
from onefold.contacts.services import update_contact
from onefold.custom_fields.models import RecordType, ValueType
from onefold.custom_fields.services import create_field
from onefold.deals.models import Deal
from onefold.deals.services import update_deal

LOAD_ORDER = 15

# Record type, label, value type, choices.
FIELDS = [
    (RecordType.CONTACT, "Price limit", ValueType.MONEY, []),
    (RecordType.CONTACT, "Looking for", ValueType.CHOICE, ["House", "Flat", "Land"]),
    (RecordType.CONTACT, "Bedrooms", ValueType.NUMBER, []),
    (RecordType.CONTACT, "Move by", ValueType.DATE, []),
    (RecordType.CONTACT, "Mortgage approved", ValueType.CHECKBOX, []),
    (RecordType.DEAL, "Listing", ValueType.LINK, []),
    (RecordType.DEAL, "Referred by", ValueType.TEXT, []),
]
# Contact, price limit, choice, bedrooms, days until the move.
BUYERS = [
    ("Ana", "600000.00", "house", 3, 90),
    ("Dana", "700000.00", "house", 4, 30),
    ("Priya", "450000.00", "flat", 2, 150),
    ("Grace", "320000.00", "flat", 1, 60),
]


def load_data(demo: Demo) -> None:
    for record_type, label, value_type, labels in FIELDS:
        values = {"record_type": record_type, "label": label, "value_type": value_type}
        create_field(demo.owner, {**values, "choices": [{"label": each} for each in labels]})
    for first_name, amount, choice, bedroom_count, day_count in BUYERS:
        custom_values = {
            "price_limit": {"amount": amount, "currency": demo.organization.currency},
            "looking_for": choice,
            "bedrooms": bedroom_count,
            "move_by": (timezone.localdate() + timedelta(day_count)).isoformat(),
            **({"mortgage_approved": True} if day_count <= 90 else {}),
        }
        update_contact(demo.owner, demo.get_contact(first_name), {"custom_values": custom_values})
    deal_values = {"listing": "https://harbor.example/14-alder-lane", "referred_by": "Chloé Martin"}
    update_deal(demo.owner, Deal.objects.get(title="14 Alder Lane"), {"custom_values": deal_values})
