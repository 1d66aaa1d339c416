from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from dev.demo._organizations import Demo
from onefold.contacts.notes import create_note
from onefold.contacts.services import create_contact, record_activity
from onefold.core.actors import Role
from onefold.deals.models import Deal, Pipeline
from onefold.deals.pipelines import create_pipeline, update_pipeline
from onefold.deals.services import create_deal, update_deal
from onefold.tasks.services import create_task

LOAD_ORDER = 10

# First name, last name, company, email, phone, tags.
CONTACTS = [
    ("Ana", "Álvarez", "Álvarez Design", "ana@example.com", "+12025550117", ["buyer"]),
    ("Kenji", "Mori", "Mori & Sons", "kenji@example.com", "+12025550126", ["seller"]),
    ("Dana", "Whitfield", "", "dana@example.com", "+12025550161", ["buyer"]),
    ("Omar", "Haddad", "Haddad Legal", "omar@example.com", "+12025550139", ["investor"]),
    ("Priya", "Raman", "Northwind Studio", "priya@example.com", "+12025550152", ["buyer"]),
    ("Lucas", "Meyer", "", "", "+12025550148", []),
    ("Chloé", "Martin", "Atelier Martin", "chloe@example.com", "+33639981234", ["past client"]),
    ("Tom", "Becker", "", "tom@example.com", "", []),
    ("Noor", "Saleh", "Saleh, Reed & Co", "noor@example.com", "+12025550109", ["seller"]),
    ("Grace", "Osei", "Osei Bakery", "grace@example.com", "+12025550171", ["buyer"]),
    ("Hugo", "Lindqvist", "", "hugo@example.com", "+12025550186", ["past client"]),
    ("Siobhán", "O'Neil", "O'Neil, Park & Co", "siobhan@example.com", "", ["investor"]),
]
# Title, contact, stage, value, days until the close date.
DEALS = [
    ("Harbor View condo", "Grace", "Enquiry", 295_000, 45),
    ("Mill Road townhouse", "Noor", "Enquiry", 470_000, 38),
    ("Lakeside plot", "Lucas", "Viewing", 185_000, 8),
    ("Loft on 5th", "Priya", "Viewing", 410_000, 21),
    ("Duplex, Pine Street", "Omar", "Viewing", 780_000, 4),
    ("88 Cedar Court", "Dana", "Viewing", 640_000, 0),
    ("14 Alder Lane", "Ana", "Offer", 520_000, 12),
    ("Warehouse conversion", "Kenji", "Closing", 915_000, 6),
    ("Studio on Bay Street", "Chloé", "Won", 240_000, -9),
    ("Cottage, Elm Row", "Hugo", "Lost", 330_000, -20),
]
# Title, contact, day offset, hour.
TASKS = [
    ("Send comparables to Ana", "Ana", -1, 16),
    ("Call about the inspection", "Dana", 0, 17),
    ("Draft the listing text", "Kenji", 1, 10),
    ("Book the photographer", "Noor", 3, 9),
    ("Ask for a review", "Chloé", 6, 9),
]


def load_contacts(demo: Demo) -> None:
    names = ("first_name", "last_name", "company", "email", "phone", "tags")
    for index, values in enumerate(CONTACTS):
        actor = demo.actors[Role.MEMBER] if index % 3 == 2 else demo.owner
        create_contact(actor, dict(zip(names, values, strict=True)))
    replied_at = timezone.now() - timedelta(hours=2)
    for first_name in ("Ana", "Kenji", "Dana", "Omar"):
        record_activity(demo.get_contact(first_name).id, last_reply_at=replied_at)
    body = "Wants a garden and a quiet street. Pre-approved up to $540,000."
    create_note(demo.owner, {"contact": demo.get_contact("Ana"), "body": body})


def load_deals(demo: Demo) -> None:
    pipeline = Pipeline.objects.get()
    probabilities = {"Enquiry": 10, "Viewing": 40, "Offer": 70, "Closing": 90}
    stages = [{"name": name, "probability": value} for name, value in probabilities.items()]
    update_pipeline(demo.owner, pipeline, {"name": "Buyers", "stages": stages})
    create_pipeline(demo.owner, {"name": "Rentals"})
    for title, first_name, stage_name, value, day_offset in DEALS:
        values = {
            "title": title,
            "contact": demo.get_contact(first_name),
            "value": Decimal(value),
            "close_date": demo.get_time(day_offset).date(),
        }
        deal = create_deal(demo.owner, values)
        update_deal(demo.owner, deal, {"stage": pipeline.stages.get(name=stage_name)})


def load_tasks(demo: Demo) -> None:
    for title, first_name, day_offset, hour in TASKS:
        contact = demo.get_contact(first_name)
        values = {
            "title": title,
            "contact": contact,
            "deal": Deal.objects.filter(contact=contact).first(),
            "due_at": demo.get_time(day_offset, hour),
        }
        create_task(demo.owner, values)
    create_task(demo.owner, {"title": "Order yard signs", "done": True})


def load_data(demo: Demo) -> None:
    load_contacts(demo)
    load_deals(demo)
    load_tasks(demo)
