"""Six months of leads, deals and activity, written as rows so that they can lie in the past."""

from datetime import datetime, timedelta
from decimal import Decimal
from itertools import product
from random import Random
from typing import Any, TypeVar

from django.utils import timezone

from dev.demo._organizations import Demo
from onefold.contacts.models import Contact
from onefold.contacts.services import build_contact
from onefold.core.actors import Actor, Role
from onefold.core.events import build_event
from onefold.core.models import Event
from onefold.deals.models import Deal, DealStatus, Pipeline, Stage
from onefold.inbox.models import Call
from onefold.scheduling.models import Meeting
from onefold.tasks.models import Task
from onefold.tasks.services import create_task

# After the modules that address every contact, or pick a contact's first deal.
LOAD_ORDER = 900
LEAD_COUNT = 140
DAY_COUNT = 185

Choice = TypeVar("Choice")

FIRST_NAMES = [
    "Beth",
    "Caleb",
    "Elena",
    "Farid",
    "Imani",
    "Jonas",
    "Keira",
    "Malik",
    "Rosa",
    "Yuki",
]
LAST_NAMES = [
    *("Abbott", "Barros", "Conway", "Dubois", "Ekström", "Fontaine", "Gallagher"),
    *("Hassan", "Ibarra", "Jensen", "Kowalski", "Lowell", "Mendes", "Nakamura"),
]
STREETS = ["Birch Road", "Ferry Lane", "Granite Street", "Orchard Way", "Spring Hill", "Wharf Row"]
SOURCE_WEIGHTS = {
    "form": 34,
    "Referral": 22,
    "Open house": 16,
    "booking": 12,
    "manual": 9,
    "email": 7,
}
OWNER_WEIGHTS = {Role.OWNER: 5, Role.MEMBER: 4, Role.ADMIN: 2}
REASON_WEIGHTS = {
    "Price": 9,
    "Outbid": 6,
    "Chose a competitor": 4,
    "Financing fell through": 4,
    "No response": 3,
    "": 1,
}
# The chance that a deal leaves each open stage forward, and the task that is done there.
STAGE_STEPS = [
    (0.8, "Send listings"),
    (0.68, "Confirm the viewing"),
    (0.78, "Prepare the offer"),
    (0.92, "Check the closing papers"),
]


class History:
    """Collects the unsaved rows of each lead."""

    def __init__(self, demo: Demo) -> None:
        self.demo = demo
        self.random = Random(7)
        self.now = timezone.now()
        self.rows: list[Any] = []

    def choose_weighted(self, weights: dict[Choice, int]) -> Choice:
        return self.random.choices(list(weights), list(weights.values()))[0]

    def add_event(self, actor: Actor, verb: str, record: Contact | Deal, time: datetime) -> None:
        if isinstance(record, Deal):
            data = {name: getattr(record, name) for name in ("title", "value", "currency")}
            event = build_event(
                actor, verb, record, record.contact_id, stageName=record.stage.name, **data
            )
        else:
            event = build_event(actor, verb, record, record.id, source=record.source)
        event.created_at, event.is_pending = time, False
        self.rows.append(event)

    def add_lead(self, index: int, first_name: str, last_name: str) -> tuple[Actor, Contact]:
        actor = self.demo.actors[self.choose_weighted(OWNER_WEIGHTS)]
        # The exponent makes later months busier.
        day_offset = -1 - int(DAY_COUNT * self.random.random() ** 1.1)
        time = self.demo.get_time(day_offset, self.random.randrange(9, 17))
        values = {
            "first_name": first_name,
            "last_name": last_name,
            "phone": f"+1{(207, 603)[index // 100]}55501{index % 100:02}",
            "source": self.choose_weighted(SOURCE_WEIGHTS),
            **dict.fromkeys(("created_at", "updated_at", "last_activity_at"), time),
        }
        contact = build_contact(actor, values)
        self.rows.append(contact)
        self.add_event(actor, "created", contact, time)
        if self.random.random() < 0.7:
            self.rows.append(
                Call(contact=contact, author_id=actor.user_id, duration_minutes=8, created_at=time)
            )
        return actor, contact

    def add_task(self, deal: Deal, title: str, time: datetime) -> None:
        completed_at = time if time < self.now else None
        task = Task(title=title, deal=deal, contact=deal.contact, assignee_id=deal.owner_id)
        task.due_at, task.completed_at, task.done = time, completed_at, bool(completed_at)
        task.created_at = task.updated_at = deal.stage_entered_at
        deal.has_open_task = not task.done
        self.rows.append(task)

    def add_viewing(self, deal: Deal) -> None:
        start_at = deal.stage_entered_at
        end_at = start_at + timedelta(minutes=45)
        title = f"Viewing, {deal.title}"
        self.rows.append(
            Meeting(title=title, host_id=deal.owner_id, start_at=start_at, end_at=end_at)
        )

    def add_deal(self, actor: Actor, contact: Contact, stages: list[Stage], value: int) -> None:
        """Move a deal through `stages` until it is won or lost, or the present is reached."""
        random, time = self.random, contact.created_at
        deal = Deal(
            title=f"{random.randrange(2, 200)} {random.choice(STREETS)}",
            contact=contact,
            owner_id=actor.user_id,
            pipeline_id=stages[0].pipeline_id,
            stage=stages[0],
            value=Decimal(f"{value}.00"),
            currency=actor.organization.currency,
            created_at=time,
            stage_entered_at=time,
        )
        self.rows.append(deal)
        self.add_event(actor, "created", deal, time)
        for index, (chance, task_title) in enumerate(STAGE_STEPS):
            time += timedelta(days=random.randrange(2, 16))
            if time < self.now or random.random() < 0.7:
                self.add_task(deal, task_title, time)
            if time >= self.now:
                day_count = random.randrange(5, 35) * (len(STAGE_STEPS) - index)
                deal.close_date = (time + timedelta(days=day_count)).date()
                break
            deal.stage = stages[index + 1] if random.random() < chance else stages[-1]
            deal.status, deal.stage_entered_at = deal.stage.kind, time
            self.add_event(actor, "moved" if deal.status == "open" else deal.status, deal, time)
            if deal.status != DealStatus.OPEN:
                deal.closed_from_stage, deal.close_date = stages[index], time.date()
                break
            if index == 0:
                self.add_viewing(deal)
        if deal.status == DealStatus.LOST:
            deal.lost_reason = self.choose_weighted(REASON_WEIGHTS)
        deal.updated_at = contact.last_activity_at = deal.stage_entered_at
        contact.has_open_deal = deal.status == DealStatus.OPEN
        contact.update_score()


def backdate_current_deals() -> None:
    """Give the deals of crm.py some days in their stages, keeping their order on the board."""
    for index, deal in enumerate(Deal.objects.order_by("-stage_entered_at")):
        deal.stage_entered_at -= timedelta(days=index // 2)
        deal.created_at -= timedelta(days=12 + index)
        deal.lost_reason = "Outbid" if deal.status == DealStatus.LOST else ""
        deal.save()


def load_data(demo: Demo) -> None:
    backdate_current_deals()
    history = History(demo)
    random = history.random
    sale_stages, rental_stages = (
        list(Pipeline.objects.get(name=name).stages.all()) for name in ("Buyers", "Rentals")
    )
    names = random.sample(list(product(FIRST_NAMES, LAST_NAMES)), LEAD_COUNT)
    for index, (first_name, last_name) in enumerate(names):
        actor, contact = history.add_lead(index, first_name, last_name)
        draw = random.random()
        if draw < 0.5:
            history.add_deal(actor, contact, sale_stages, random.randrange(36, 150) * 5000)
        elif draw < 0.65:
            history.add_deal(actor, contact, rental_stages, random.randrange(14, 40) * 1200)
    for model in (Contact, Deal, Task, Call, Meeting, Event):
        rows: list[Any] = [row for row in history.rows if type(row) is model]
        model.objects.bulk_create(rows)
    values = {"title": "Review the pipeline", "due_at": demo.get_time(2), "recurrence": "weekly"}
    create_task(demo.owner, values)
