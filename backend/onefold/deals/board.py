from collections import defaultdict
from typing import Any
from uuid import UUID

from django.db.models import Count, QuerySet, Sum

from onefold.core.pagination import build_page
from onefold.core.serializers import Row
from onefold.custom_fields.conditions import CustomValuesFilter
from onefold.deals.models import Deal, Pipeline
from onefold.deals.serializers import DealSerializer

CARDS_PER_STAGE = 20
COLUMN_ORDER = "-stage_entered_at"


def read_first_cards(
    deals: QuerySet[Deal], stage_ids: list[UUID]
) -> defaultdict[UUID, list[tuple[Any, Row]]]:
    """Read each stage's first page, and the row after it, in one query."""
    ids = deals.order_by(COLUMN_ORDER, "-id").values("id")
    pages = [ids.filter(stage_id=each)[: CARDS_PER_STAGE + 1] for each in stage_ids]
    card_ids = pages[0].union(*pages[1:], all=True) if pages else ids.none()
    cards = Deal.objects.filter(id__in=card_ids).order_by(COLUMN_ORDER, "-id")
    cards_by_stage = defaultdict(list)
    for key, row in DealSerializer.read_keyed_rows(cards, COLUMN_ORDER.removeprefix("-")):
        cards_by_stage[row["stageId"]].append((key, row))
    return cards_by_stage


def read_board(pipeline: Pipeline, owner_id: UUID | None = None, custom: str = "") -> Row:
    """Return each stage with its count, its total per currency and its first page of deals."""
    deals = Deal.objects.filter(owner_id=owner_id) if owner_id else Deal.objects.all()
    deals = CustomValuesFilter().filter(deals, custom)
    counts: defaultdict[UUID, int] = defaultdict(int)
    totals: defaultdict[UUID, list[Row]] = defaultdict(list)
    groups = deals.filter(pipeline=pipeline).values_list("stage_id", "currency")
    for stage_id, currency, count, amount in groups.annotate(
        count=Count("*"), amount=Sum("value")
    ).order_by("stage_id", "currency"):
        counts[stage_id] += count
        totals[stage_id].append({"amount": amount, "currency": currency})
    stage_rows = list(pipeline.stages.values("id", "name", "order", "probability", "kind"))
    cards = read_first_cards(deals, [stage["id"] for stage in stage_rows])
    stages = []
    for stage in stage_rows:
        stage_id = stage["id"]
        page = build_page(cards[stage_id], COLUMN_ORDER, CARDS_PER_STAGE)
        stages.append(
            {
                **stage,
                "count": counts[stage_id],
                "totals": totals[stage_id],
                "deals": page["results"],
                "nextCursor": page["nextCursor"],
            }
        )
    return {"id": pipeline.id, "name": pipeline.name, "stages": stages}
