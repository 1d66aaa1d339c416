from collections import defaultdict
from uuid import UUID

from django.db.models import Count, Sum

from onefold.core.pagination import read_page
from onefold.core.serializers import Row
from onefold.deals.models import Deal, Pipeline
from onefold.deals.serializers import DealSerializer

CARDS_PER_STAGE = 20
COLUMN_ORDER = "-stage_entered_at"


def read_board(pipeline: Pipeline, owner_id: UUID | None = None) -> Row:
    """Return each stage with its count, its total per currency and its first page of deals."""
    deals = Deal.objects.filter(owner_id=owner_id) if owner_id else Deal.objects.all()
    counts: defaultdict[UUID, int] = defaultdict(int)
    totals: defaultdict[UUID, list[Row]] = defaultdict(list)
    groups = deals.filter(pipeline=pipeline).values_list("stage_id", "currency")
    for stage_id, currency, count, amount in groups.annotate(
        count=Count("*"), amount=Sum("value")
    ).order_by("stage_id", "currency"):
        counts[stage_id] += count
        totals[stage_id].append({"amount": amount, "currency": currency})
    stages = []
    for stage in pipeline.stages.values("id", "name", "order", "probability", "kind"):
        stage_id = stage["id"]
        column = deals.filter(stage_id=stage_id)
        page = read_page(column, DealSerializer, COLUMN_ORDER, CARDS_PER_STAGE)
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
