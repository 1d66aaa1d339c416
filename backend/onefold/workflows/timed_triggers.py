"""Triggers that the passing of time starts. Each scan covers the interval since the last one."""

from calendar import monthrange
from collections.abc import Iterator
from datetime import date, datetime, timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from onefold.campaigns.models import CampaignRecipient
from onefold.campaigns.tracking import SCANNER_WINDOW
from onefold.contacts.models import Contact, Tag
from onefold.core.events import get_cause_ids
from onefold.core.models import Event
from onefold.core.serializers import Row
from onefold.core.text import fold_text
from onefold.scheduling.models import Meeting, MeetingStatus
from onefold.tasks.models import Task
from onefold.workflows.models import Workflow, WorkflowRun
from onefold.workflows.options import parse_options
from onefold.workflows.runs import build_run, queue_runs
from onefold.workflows.triggers import TRIGGERS

# After a longer outage or an inactive subscription, older occurrences are dropped.
MAX_CATCH_UP_PERIOD = timedelta(days=1)

Runs = Iterator[WorkflowRun]


def build_overdue_runs(workflow: Workflow, values: Row, start: datetime, end: datetime) -> Runs:
    for task in Task.objects.filter(done=False, due_sort_key__gt=start, due_sort_key__lte=end):
        key = f"{task.id} {task.due_at}"
        yield build_run(workflow, key, task=task, contact_id=task.contact_id, deal_id=task.deal_id)


def build_meeting_runs(workflow: Workflow, values: Row, start: datetime, end: datetime) -> Runs:
    lead_time = timedelta(minutes=values["minutesBefore"])
    meetings = Meeting.objects.filter(
        status=MeetingStatus.SCHEDULED,
        start_at__gt=max(start + lead_time, end),
        start_at__lte=end + lead_time,
    )
    rows = meetings.values_list("id", "start_at", "attendees__contact")
    for meeting_id, start_at, contact_id in rows:
        key = f"{meeting_id} {start_at} {contact_id}"
        yield build_run(workflow, key, meeting_id=meeting_id, contact_id=contact_id)


def build_click_runs(workflow: Workflow, values: Row, start: datetime, end: datetime) -> Runs:
    # A mail scanner's click is withdrawn within SCANNER_WINDOW, so only older ones count.
    recipients = CampaignRecipient.objects.filter(
        clicked_at__gt=start - SCANNER_WINDOW, clicked_at__lte=end - SCANNER_WINDOW
    )
    if values["campaignId"]:
        recipients = recipients.filter(campaign=values["campaignId"])
    for recipient_id, contact_id, name in recipients.values_list("id", "contact", "campaign__name"):
        yield build_run(workflow, str(recipient_id), contact_id=contact_id, data={"name": name})


def is_scheduled_day(day: date, values: Row) -> bool:
    if values["frequency"] == "weekly":
        return day.weekday() == int(values["weekday"])
    if values["frequency"] == "monthly":
        return bool(day.day == min(values["day"], monthrange(day.year, day.month)[1]))
    return True


def build_schedule_runs(workflow: Workflow, values: Row, start: datetime, end: datetime) -> Runs:
    zone = workflow.organization.tzinfo
    for day in {start.astimezone(zone).date(), end.astimezone(zone).date()}:
        occurrence = datetime.combine(day, values["time"], zone)
        if not (is_scheduled_day(day, values) and start < occurrence <= end):
            continue
        if not values["tag"]:
            yield build_run(workflow, str(occurrence))
            continue
        names = Tag.objects.values_list("name", flat=True)
        tags = [name for name in names if fold_text(name) == fold_text(values["tag"])]
        for contact_id in Contact.objects.filter(tags__overlap=tags).values_list("id", flat=True):
            yield build_run(workflow, f"{occurrence} {contact_id}", contact_id=contact_id)


RUN_BUILDERS = {
    "task.overdue": build_overdue_runs,
    "meeting.starting": build_meeting_runs,
    "campaign.clicked": build_click_runs,
    "schedule": build_schedule_runs,
}


def inherit_cause_ids(runs: list[WorkflowRun]) -> None:
    """Give each run the chain of workflows that created its task or meeting."""
    record_ids = [record_id for run in runs if (record_id := run.task_id or run.meeting_id)]
    # The condition on the contact selects the indexes event_timeline and event_record.
    events = Event.objects.filter(
        Q(contact__in={run.contact_id for run in runs}) | Q(contact=None),
        type__in=["task.created", "meeting.created"],
        record_id__in=record_ids,
    )
    cause_ids = {event.record_id: get_cause_ids(event) for event in events}
    for run in runs:
        if record_id := run.task_id or run.meeting_id:
            run.cause_ids = cause_ids.get(record_id, [])


@transaction.atomic
def scan_timed_triggers() -> None:
    workflows = Workflow.objects.filter(enabled=True, trigger__type__in=list(RUN_BUILDERS))
    for workflow in workflows.select_for_update(skip_locked=True, no_key=True):
        trigger, end = TRIGGERS[workflow.trigger["type"]], timezone.now()
        start = max(workflow.listens_since, end - MAX_CATCH_UP_PERIOD)
        try:
            values = parse_options(trigger.options, workflow.trigger["params"])
        except ValidationError:
            # The campaign that the trigger names has been deleted.
            continue
        runs = list(RUN_BUILDERS[trigger.type](workflow, values, start, end))
        inherit_cause_ids(runs)
        queue_runs([run for run in runs if str(workflow.id) not in run.cause_ids])
        workflow.listens_since = end
        workflow.save(update_fields=["listens_since"])
