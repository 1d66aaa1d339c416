"""Read-only commands: questions and searches. Each answer is a title and some records."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from typing import TYPE_CHECKING, Any

from dateutil.relativedelta import relativedelta
from django.db.models import QuerySet, Sum
from django.utils import formats, timezone
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from onefold.actions.records import describe_record, list_visible_records, search_records
from onefold.commands.clause import Context
from onefold.contacts.scoring import HOT_SCORE
from onefold.core.actors import STAFF_ROLES, TEAM_ROLES, Role
from onefold.core.instants import get_day_start
from onefold.core.serializers import Row
from onefold.deals.models import DealStatus
from onefold.finance.formatting import format_date, format_money
from onefold.finance.models import UNPAID, get_today
from onefold.finance.summary import read_summary
from onefold.scheduling.models import Meeting, MeetingStatus

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

MAX_ROW_COUNT = 20
MAX_MATCHES_PER_KIND = 5
PERIOD_OFFSETS = {"last": -1, "this": 0, "next": 1}
PERIODS = [
    "today",
    "tomorrow",
    *(f"{offset}_{unit}" for offset in PERIOD_OFFSETS for unit in ("week", "month", "year")),
]

# The first day, and the day after the last.
Period = tuple[date, date]


def get_period(name: str, today: date) -> Period:
    if name in ("today", "tomorrow"):
        start = today + timedelta(days=name == "tomorrow")
        return start, start + timedelta(days=1)
    offset_name, unit = name.split("_")
    offset = PERIOD_OFFSETS[offset_name]
    if unit == "week":
        start = today + timedelta(days=7 * offset - today.weekday())
        return start, start + timedelta(days=7)
    month_count = 12 if unit == "year" else 1
    first_day = today.replace(day=1, month=1 if unit == "year" else today.month)
    start = first_day + relativedelta(months=offset * month_count)
    return start, start + relativedelta(months=month_count)


def describe_rows(kind: str, records: Iterable[Any]) -> list[Row]:
    return [{**describe_record(kind, each), "resource": each.resource_name} for each in records]


def describe_records(kind: str, records: QuerySet[Any], amount_column: str = "") -> Row:
    answer: Row = {"rows": describe_rows(kind, records[:MAX_ROW_COUNT]), "count": records.count()}
    if amount_column:
        totals = records.order_by("currency").values_list("currency").annotate(Sum(amount_column))
        answer["total"] = " + ".join(format_money(amount, code) for code, amount in totals)
    return answer


def read_unpaid_invoices(context: Context, _period: Period) -> Row:
    invoices = list_visible_records(context.actor, "invoice").filter(UNPAID)
    return describe_records("invoice", invoices.order_by("due_date"), "balance")


def read_overdue_invoices(context: Context, _period: Period) -> Row:
    today = get_today(context.actor.organization)
    invoices = list_visible_records(context.actor, "invoice").filter(UNPAID, due_date__lt=today)
    return describe_records("invoice", invoices.order_by("due_date"), "balance")


def read_hot_leads(context: Context, _period: Period) -> Row:
    contacts = list_visible_records(context.actor, "contact").filter(score__gte=HOT_SCORE)
    return describe_records("contact", contacts.order_by("-score", "-id"))


def read_closing_deals(context: Context, period: Period) -> Row:
    deals = list_visible_records(context.actor, "deal").filter(
        status=DealStatus.OPEN, close_date__gte=period[0], close_date__lt=period[1]
    )
    return describe_records("deal", deals.order_by("close_date"), "value")


def read_revenue(context: Context, period: Period) -> Row:
    summary = read_summary(context.actor.organization, period[0], period[1] - timedelta(days=1))
    own, *others = summary["currencies"]
    rows = [own, *(row for row in others if row["revenue"])]
    return {"total": " + ".join(format_money(row["revenue"], row["currency"]) for row in rows)}


def read_due_tasks(context: Context, period: Period) -> Row:
    tasks = list_visible_records(context.actor, "task").filter(
        assignee_id=context.actor.user_id, done=False, due_sort_key__lt=get_day_start(period[1])
    )
    # A period that has begun also holds the tasks that are overdue.
    if period[0] > context.now.date():
        tasks = tasks.filter(due_sort_key__gte=get_day_start(period[0]))
    return describe_records("task", tasks)


def read_meetings(context: Context, period: Period) -> Row:
    meetings = Meeting.objects.exclude(status=MeetingStatus.CANCELLED).filter(
        host_id=context.actor.user_id,
        start_at__gte=get_day_start(period[0]),
        start_at__lt=get_day_start(period[1]),
    )
    rows = [
        {
            "id": meeting.id,
            "resource": meeting.resource_name,
            "label": meeting.title,
            "detail": formats.localize(timezone.localtime(meeting.start_at)),
            "currency": "",
        }
        for meeting in meetings.order_by("start_at")[:MAX_ROW_COUNT]
    ]
    return {"rows": rows, "count": meetings.count()}


@dataclass(frozen=True)
class Question:
    title: "StrOrPromise"
    read_answer: Callable[[Context, Period], Row]
    roles: frozenset[Role] = TEAM_ROLES
    # None for a question about the present.
    default_period: str | None = None


QUESTIONS = {
    "overdue_invoices": Question(_("Overdue invoices"), read_overdue_invoices),
    "unpaid_invoices": Question(_("Unpaid invoices"), read_unpaid_invoices),
    "hot_leads": Question(_("Hot leads"), read_hot_leads),
    "closing_deals": Question(_("Deals closing"), read_closing_deals, TEAM_ROLES, "this_month"),
    "revenue": Question(_("Revenue"), read_revenue, TEAM_ROLES, "this_month"),
    "due_tasks": Question(_("Your tasks"), read_due_tasks, STAFF_ROLES, "today"),
    "meetings": Question(_("Your meetings"), read_meetings, STAFF_ROLES, "today"),
}
EMPTY_ANSWER: Row = {"period": "", "total": "", "count": None, "rows": []}


def answer_question(question: Question, period_name: str | None, context: Context) -> Row:
    period = get_period(period_name or question.default_period or "today", context.now.date())
    answer = {**EMPTY_ANSWER, "title": str(question.title), **question.read_answer(context, period)}
    if question.default_period:
        days = dict.fromkeys([period[0], period[1] - timedelta(days=1)])
        answer["period"] = " – ".join(map(format_date, days))
    return answer


def find_records(query: str, context: Context) -> Row:
    rows = [
        row
        for kind in ("contact", "deal", "task", "invoice", "course")
        for row in describe_rows(
            kind, search_records(context.actor, kind, query)[:MAX_MATCHES_PER_KIND]
        )
    ]
    title = gettext("Matches for “%s”") % query
    return {**EMPTY_ANSWER, "title": title, "rows": rows, "count": len(rows)}
