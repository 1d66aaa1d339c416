"""Every trigger: its options, the records that it gives a run, and the events that match it."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TYPE_CHECKING

from django.utils.dates import WEEKDAYS
from django.utils.translation import gettext_lazy as _

from onefold.campaigns.models import Campaign
from onefold.contacts.models import Contact
from onefold.core.models import Event
from onefold.core.serializers import Row
from onefold.core.text import fold_text
from onefold.courses.models import Course
from onefold.deals.models import DealStatus, Stage
from onefold.forms.models import Form
from onefold.workflows.options import Choices, Option

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

MINUTES_PER_WEEK = 10_080
CONTACT_FIELDS = {
    "firstName": _("First name"),
    "lastName": _("Last name"),
    "email": _("Email"),
    "phone": _("Phone"),
    "company": _("Company"),
    "owner": _("Owner"),
}


@dataclass(frozen=True)
class Trigger:
    type: str
    label: "StrOrPromise"
    icon: str
    # The keys of RECORD_MODELS that a run starts with. A dry run asks for the first.
    records: tuple[str, ...] = ("contact",)
    options: tuple[Option, ...] = ()
    # Receives the event and the parsed options.
    matches: Callable[[Event, Row], bool] = lambda event, values: True
    # Defaults to the event named like the trigger. Empty for one that no event starts.
    sources: tuple[str, ...] | None = None

    @property
    def event_types(self) -> tuple[str, ...]:
        return (self.type,) if self.sources is None else self.sources


def list_stages() -> Choices:
    stages = Stage.objects.filter(kind=DealStatus.OPEN).order_by("pipeline__created_at", "order")
    rows = stages.values_list("id", "name", "pipeline__name")
    return [(stage_id, f"{name} · {pipeline_name}") for stage_id, name, pipeline_name in rows]


def match_tag(event: Event, values: Row) -> bool:
    tags = event.data.get("addedTags")
    if tags is None:
        tags = Contact.objects.filter(id=event.record_id).values_list("tags", flat=True).first()
    folded_tags = [fold_text(tag) for tag in tags or []]
    return fold_text(values["tag"]) in folded_tags if values["tag"] else bool(folded_tags)


def match_field(event: Event, values: Row) -> bool:
    names = {name.removesuffix("Id") for name in event.data.get("fields", [])}
    return values["field"] is None or values["field"] in names


def match_score(event: Event, values: Row) -> bool:
    previous, current = event.data["previousScore"], event.data["score"]
    low, high = (previous, current) if values["direction"] == "up" else (current, previous)
    return bool(low < values["score"] <= high)


def match_stage(event: Event, values: Row) -> bool:
    stages = Stage.objects.filter(id=values["stageId"], name=event.data["stageName"])
    return values["stageId"] is None or stages.filter(pipeline__deals=event.record_id).exists()


IMPORTS = Option("includesImports", "boolean", _("Also run for imported contacts"))
TAG = Option("tag", "text", _("Tag"))
FIELD = Option("field", "choice", _("Field"), list_choices=CONTACT_FIELDS.items)
SCORE = Option("score", "number", _("Score"), True, 70, minimum=1)
DIRECTIONS = {"up": _("Rises to it"), "down": _("Falls below it")}
DIRECTION = Option("direction", "choice", _("Direction"), True, "up", DIRECTIONS.items)
FORM = Option(
    "formId", "choice", _("Form"), list_choices=lambda: Form.objects.values_list("id", "name")
)
COURSE = Option(
    "courseId",
    "choice",
    _("Course"),
    list_choices=lambda: Course.objects.values_list("id", "title"),
)
CAMPAIGN = Option(
    "campaignId",
    "choice",
    _("Campaign"),
    list_choices=lambda: Campaign.objects.order_by("-created_at").values_list("id", "name"),
)
STAGE = Option("stageId", "choice", _("Stage"), list_choices=list_stages)
CHANNELS = {"email": _("Email"), "sms": _("SMS"), "chat": _("Chat")}
CHANNEL = Option("channel", "choice", _("Channel"), list_choices=CHANNELS.items)
LEAD_TIME = Option(
    "minutesBefore", "number", _("Minutes before"), True, 60, minimum=5, maximum=MINUTES_PER_WEEK
)
FREQUENCIES = {"daily": _("Every day"), "weekly": _("Every week"), "monthly": _("Every month")}
SCHEDULE_OPTIONS = (
    Option("frequency", "choice", _("Repeat"), True, "weekly", FREQUENCIES.items),
    Option("weekday", "choice", _("Day of the week"), True, "0", WEEKDAYS.items),
    Option("day", "number", _("Day of the month"), True, 1, minimum=1, maximum=31),
    Option("time", "time", _("Time"), True),
    Option("tag", "text", _("Run for each contact with this tag")),
)
DEAL, TASK = ("deal", "contact"), ("task", "contact")
INVOICE, MEETING = ("invoice", "contact"), ("contact", "meeting")

TRIGGERS = {
    trigger.type: trigger
    for trigger in [
        Trigger(
            "form.submitted",
            _("A form is submitted"),
            "form-select",
            options=(FORM,),
            matches=lambda event, values: values["formId"] in (None, str(event.record_id)),
        ),
        Trigger("contact.created", _("A contact is created"), "account-plus", options=(IMPORTS,)),
        Trigger(
            "contact.updated",
            _("A contact is changed"),
            "account-edit",
            options=(FIELD, IMPORTS),
            matches=match_field,
        ),
        Trigger(
            "contact.tagged",
            _("A contact is tagged"),
            "tag",
            options=(TAG, IMPORTS),
            matches=match_tag,
            sources=("contact.created", "contact.updated"),
        ),
        Trigger(
            "contact.score_changed",
            _("A score crosses a value"),
            "fire",
            options=(SCORE, DIRECTION),
            matches=match_score,
        ),
        Trigger("deal.created", _("A deal is created"), "briefcase-plus", DEAL),
        Trigger("deal.updated", _("A deal is changed"), "briefcase-edit", DEAL),
        Trigger(
            "deal.moved", _("A deal is moved"), "arrow-right-bold", DEAL, (STAGE,), match_stage
        ),
        Trigger("deal.won", _("A deal is won"), "trophy", DEAL),
        Trigger("deal.lost", _("A deal is lost"), "close-circle", DEAL),
        Trigger("task.completed", _("A task is completed"), "check-circle", TASK),
        Trigger("task.overdue", _("A task becomes overdue"), "clock-alert", TASK, sources=()),
        Trigger(
            "message.received",
            _("A message is received"),
            "message-text",
            options=(CHANNEL,),
            matches=lambda event, values: values["channel"] in (None, event.data["channel"]),
        ),
        Trigger(
            "campaign.clicked",
            _("A campaign link is clicked"),
            "cursor-default-click",
            options=(CAMPAIGN,),
            sources=(),
        ),
        Trigger("meeting.booked", _("A meeting is booked online"), "calendar-check", MEETING),
        Trigger("meeting.cancelled", _("A meeting is cancelled"), "calendar-remove", MEETING),
        Trigger(
            "meeting.starting",
            _("A meeting is about to start"),
            "calendar-clock",
            MEETING,
            (LEAD_TIME,),
            sources=(),
        ),
        Trigger("meeting.transcribed", _("A transcript is ready"), "text-box", MEETING),
        Trigger("invoice.sent", _("An invoice is sent"), "send", INVOICE),
        Trigger("invoice.paid", _("An invoice is paid"), "cash-check", INVOICE),
        Trigger("invoice.overdue", _("An invoice becomes overdue"), "cash-clock", INVOICE),
        Trigger(
            "proposal.accepted", _("A proposal is accepted"), "file-check", ("contact", "deal")
        ),
        Trigger("contract.signed", _("A contract is signed"), "file-sign"),
        Trigger(
            "enrollment.completed",
            _("A course is completed"),
            "school",
            options=(COURSE,),
            matches=lambda event, values: values["courseId"] in (None, event.data["courseId"]),
        ),
        Trigger("schedule", _("On a schedule"), "repeat", options=SCHEDULE_OPTIONS, sources=()),
        Trigger("webhook", _("Another tool calls a webhook"), "webhook", sources=()),
    ]
}
