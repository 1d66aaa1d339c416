from datetime import timedelta

from django.utils import timezone

from dev.demo._organizations import Demo
from onefold.contacts.notes import create_note
from onefold.contacts.services import create_contact
from onefold.core.actors import Actor, Role
from onefold.core.events import record_event
from onefold.core.models import RestorableRecord
from onefold.deals.services import create_deal
from onefold.tasks.services import create_task

LOAD_ORDER = 90


def move_to_trash(actor: Actor, record: RestorableRecord, day_count: int) -> None:
    record.deleted_at = timezone.now() - timedelta(days=day_count)
    record.save(update_fields=["deleted_at"])
    record_event(actor, "deleted", record)


def load_duplicates(demo: Demo) -> None:
    values = {
        "first_name": "Anita",
        "last_name": "Álvarez",
        "company": "Alvarez Design Ltd",
        "email": "studio@alvarez.example",
        "additional_emails": [demo.get_contact("Ana").email],
        "email_subscribed": False,
    }
    duplicate = create_contact(demo.owner, values)
    create_note(demo.owner, {"contact": duplicate, "body": "Met at the open house on Alder Lane."})
    values = {"first_name": "L.", "last_name": "Meyer", "phone": demo.get_contact("Lucas").phone}
    create_contact(demo.owner, values)


def load_trash(demo: Demo) -> None:
    member = demo.actors[Role.MEMBER]
    for first_name, last_name, actor, day_count in [
        ("Marta", "Kowalska", member, 2),
        ("Felix", "Brandt", demo.owner, 28),
    ]:
        email = f"{first_name.lower()}@example.com"
        values = {"first_name": first_name, "last_name": last_name, "email": email}
        move_to_trash(actor, create_contact(actor, values), day_count)
    move_to_trash(member, create_deal(member, {"title": "Garage, Dock Street"}), 6)
    move_to_trash(member, create_task(member, {"title": "Reprint the flyers"}), 11)


def load_data(demo: Demo) -> None:
    load_duplicates(demo)
    load_trash(demo)
