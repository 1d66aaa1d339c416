from typing import Any

from django.db.models import Count
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.deals.models import Deal, DealStatus

MAX_SUGGESTION_COUNT = 30


def resolve_lost_reason(values: dict[str, Any], deal: Deal | None = None) -> dict[str, Any]:
    """Add `lost_reason` to `values`, whose `status` is resolved. Only a lost deal has one."""
    current_reason = deal.lost_reason if deal else ""
    reason = " ".join(values.get("lost_reason", current_reason).split())
    if values.get("status", deal and deal.status) == DealStatus.LOST:
        return values | {"lost_reason": reason}
    if reason not in ("", current_reason):
        raise ValidationError({"lostReason": _("Only a lost deal can have a lost reason.")})
    return values | {"lost_reason": ""}


def list_lost_reasons() -> list[str]:
    reasons = Deal.objects.exclude(lost_reason="").values("lost_reason").annotate(count=Count("*"))
    groups = reasons.order_by("-count", "lost_reason")[:MAX_SUGGESTION_COUNT]
    return [group["lost_reason"] for group in groups]
