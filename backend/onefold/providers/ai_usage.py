"""Counts an organization's AI calls per day, and enforces its limit."""

from datetime import date, timedelta
from typing import Any

from django.db import transaction
from django.db.models import F, Sum
from django.utils import timezone

from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.models import Organization
from onefold.core.text import to_camel_case
from onefold.providers.errors import AiLimitReached
from onefold.providers.models import AiSettings, AiUsage

# Background calls stop at this share of the limit, which leaves the rest for users' requests.
BACKGROUND_LIMIT_RATIO = 0.8
USAGE_PERIOD_DAYS = 30


def get_ai_settings() -> AiSettings:
    return AiSettings.objects.first() or AiSettings()


@transaction.atomic
def update_ai_settings(actor: Actor, values: dict[str, Any]) -> None:
    ai_settings, _is_new = AiSettings.objects.select_for_update().get_or_create()
    if changed_names := ai_settings.assign_values(values):
        ai_settings.save()
        record_event(actor, "updated", ai_settings, fields=list(map(to_camel_case, changed_names)))


def get_local_date(organization: Organization) -> date:
    return timezone.localdate(timezone=organization.tzinfo)


def count_calls(organization: Organization, day_count: int) -> int:
    """Count the calls of the last `day_count` days, today included."""
    rows = AiUsage.objects.filter(date__gt=get_local_date(organization) - timedelta(day_count))
    return int(rows.aggregate(total=Sum("call_count", default=0))["total"])


def reserve_call(organization: Organization, is_background: bool = False) -> None:
    """Count one call, or raise AiLimitReached. A rollback of the caller undoes the count."""
    limit = get_ai_settings().daily_call_limit
    if is_background:
        limit = int(limit * BACKGROUND_LIMIT_RATIO)
    usage, _is_new = AiUsage.objects.get_or_create(date=get_local_date(organization))
    below_limit = AiUsage.objects.filter(id=usage.id, call_count__lt=limit)
    if not below_limit.update(call_count=F("call_count") + 1):
        raise AiLimitReached
