"""What each member did in a range."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, Q, QuerySet
from django.db.models.functions import Left

from onefold.accounts.models import Member, MemberStatus
from onefold.contacts.models import Note
from onefold.core.actors import STAFF_ROLES, TEAM_ROLES
from onefold.core.models import TenantModel
from onefold.core.pagination import build_page, filter_after_cursor
from onefold.core.serializers import Row
from onefold.core.statements import Parameter, reuse_statement
from onefold.deals.models import Deal
from onefold.inbox.models import SENT_BY_MEMBER, Call, Message
from onefold.reports.date_ranges import Bound, DateRange, build_range_condition
from onefold.scheduling.models import Meeting, MeetingStatus
from onefold.tasks.models import Task

MAX_TEXT_LENGTH = 200


class ActivityKind(models.TextChoices):
    TASKS = "tasks"
    CALLS = "calls"
    MEETINGS = "meetings"
    MESSAGES = "messages"
    NOTES = "notes"
    DEALS = "deals"


@dataclass(frozen=True)
class ActivitySource:
    model: type[TenantModel]
    user_column: str
    time_column: str
    text_column: str
    # The resource that a row opens, and the column that holds its id.
    target: tuple[str, str]
    condition: Q = field(default_factory=Q)
    has_contact: bool = True

    def list_rows(self, start_at: Bound, end_at: Bound) -> QuerySet[Any]:
        in_range = build_range_condition(self.time_column, start_at, end_at)
        return self.model.objects.filter(self.condition, in_range)


SOURCES: dict[str, ActivitySource] = {
    ActivityKind.TASKS.value: ActivitySource(
        Task, "assignee_id", "completed_at", "title", ("tasks", "id"), Q(done=True)
    ),
    ActivityKind.CALLS.value: ActivitySource(
        Call, "author_id", "created_at", "notes", ("contacts", "contact_id")
    ),
    ActivityKind.MEETINGS.value: ActivitySource(
        Meeting,
        "host_id",
        "start_at",
        "title",
        ("meetings", "id"),
        ~Q(status=MeetingStatus.CANCELLED),
        has_contact=False,
    ),
    ActivityKind.MESSAGES.value: ActivitySource(
        Message, "author_id", "sent_at", "body", ("threads", "thread_id"), SENT_BY_MEMBER
    ),
    ActivityKind.NOTES.value: ActivitySource(
        Note, "author_id", "created_at", "body", ("contacts", "contact_id")
    ),
    ActivityKind.DEALS.value: ActivitySource(
        Deal, "owner_id", "created_at", "title", ("deals", "id")
    ),
}


def list_staff() -> QuerySet[Member]:
    """List present and former staff."""
    return Member.objects.filter(role__in=STAFF_ROLES)


@reuse_statement
def select_counts_by_user(kind: str) -> QuerySet[Any, Any]:
    source = SOURCES[kind]
    rows = source.list_rows(Parameter("start_at"), Parameter("end_at"))
    counts: QuerySet[Any, Any] = rows.values_list(source.user_column).annotate(count=Count("*"))
    return counts


def read_activity(date_range: DateRange) -> Row:
    bounds = {"start_at": date_range.start_at, "end_at": date_range.end_at}
    counts_by_kind = {
        kind: dict(select_counts_by_user(kind).fetch_rows(**bounds)) for kind in SOURCES
    }
    staff = list_staff().order_by("user__display_name")
    members: list[Row] = []
    for user_id, name, role, status in staff.values_list(
        "user_id", "user__display_name", "role", "status"
    ):
        counts = {kind: counts.get(user_id, 0) for kind, counts in counts_by_kind.items()}
        if any(counts.values()) or (role in TEAM_ROLES and status == MemberStatus.ACTIVE):
            members.append({"userId": user_id, "displayName": name, "counts": counts})
    totals = {kind: sum(member["counts"][kind] for member in members) for kind in SOURCES}
    return {"totals": totals, "members": members}


def read_activity_page(
    date_range: DateRange, kind: str, limit: int, user_id: UUID | None = None, cursor: str = ""
) -> Row:
    """Read one page of the rows that read_activity() counts, the latest first."""
    source = SOURCES[kind]
    staff = list_staff().filter(user_id=user_id) if user_id else list_staff()
    user_ids = list(staff.values_list("user_id", flat=True))
    rows = source.list_rows(date_range.start_at, date_range.end_at)
    rows = rows.filter(**{f"{source.user_column}__in": user_ids})
    order_by = f"-{source.time_column}"
    if cursor:
        rows = filter_after_cursor(rows, order_by, cursor)
    resource_name, target_column = source.target
    page_rows = rows.order_by(order_by, "-id").values(
        "id",
        text=Left(source.text_column, MAX_TEXT_LENGTH),
        contactName=models.F("contact__display_name") if source.has_contact else models.Value(""),
        occurredAt=models.F(source.time_column),
        resource=models.Value(resource_name),
        recordId=models.F(target_column),
    )
    return build_page([(row["occurredAt"], row) for row in page_rows[: limit + 1]], order_by, limit)
