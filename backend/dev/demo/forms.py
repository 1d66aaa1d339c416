from datetime import timedelta

from django.utils import timezone

from dev.demo._organizations import Demo
from onefold.core.actors import Actor
from onefold.forms.models import FieldType, Submission
from onefold.forms.services import build_contact_fields, build_field, create_form, submit_form

LOAD_ORDER = 40

# Contact, index of the form, answer to the choice, message, hours since the submission.
SUBMISSIONS = [
    ("Ana", 0, "Up to $600,000", "We would love a garden and a quiet street.", 190),
    ("Grace", 0, "Up to $400,000", "Is the Harbor View condo still available?", 52),
    ("Kenji", 1, "Within 3 months", "We are moving the workshop out of town.", 27),
    ("Noor", 1, "This year", "Townhouse on Mill Road, three bedrooms.", 5),
]
# Name, tag, question, options.
FORMS = [
    ("Buyer enquiry", "buyer", "Budget", ["Up to $400,000", "Up to $600,000", "More"]),
    ("Free valuation", "seller", "When do you plan to sell?", ["Within 3 months", "This year"]),
]


def load_data(demo: Demo) -> None:
    forms = []
    for name, tag, question, options in FORMS:
        fields = [
            *build_contact_fields(),
            build_field("choice", question, FieldType.CHOICE, options=options),
            build_field("message", "Anything we should know?", FieldType.LONG_TEXT),
        ]
        forms.append(create_form(demo.owner, {"name": name, "tags": [tag], "fields": fields}))
    visitor = Actor(demo.organization, source="form")
    for first_name, form_index, choice, message, hour_count in SUBMISSIONS:
        contact = demo.get_contact(first_name)
        values = {
            "name": contact.display_name,
            "email": contact.email,
            "phone": contact.phone,
            "choice": choice,
            "message": message,
        }
        submission, _is_new = submit_form(visitor, forms[form_index], values, "", "Spring listings")
        created_at = timezone.now() - timedelta(hours=hour_count)
        Submission.objects.filter(id=submission.id).update(created_at=created_at)
