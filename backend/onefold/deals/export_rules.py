from onefold.core.models import Event
from onefold.deals.models import Deal, DealStatus, Pipeline, Stage

EXPORTED_MODELS = [Pipeline, Stage, Deal]
CSV_FILES = {
    Deal: {
        "ID": "id",
        "Title": "title",
        "Contact": "contact__display_name",
        "Pipeline": "pipeline__name",
        "Stage": "stage__name",
        "Status": "status",
        "Value": "value",
        "Currency": "currency",
        "Close date": "close_date",
        "Owner": "owner__email",
        "Created": "created_at",
        "Lost reason": "lost_reason",
    }
}


def finish_restore() -> None:
    """Derive `closed_from_stage` from the events, where the archive has no such column."""
    closed_deals = Deal.including_deleted.exclude(status=DealStatus.OPEN)
    deals = closed_deals.filter(closed_from_stage=None).only("pipeline_id").in_bulk()
    open_stages = Stage.objects.filter(kind=DealStatus.OPEN)
    stage_ids = {(stage.pipeline_id, stage.name): stage.id for stage in open_stages}
    events = Event.objects.filter(type__in=["deal.created", "deal.moved"]).order_by("created_at")
    changed_deals = {}
    for deal_id, data in events.values_list("record_id", "data").iterator():
        deal = deals.get(deal_id)
        if deal and (stage_id := stage_ids.get((deal.pipeline_id, data.get("stageName")))):
            deal.closed_from_stage_id = stage_id
            changed_deals[deal_id] = deal
    Deal.including_deleted.bulk_update(changed_deals.values(), ["closed_from_stage"], 500)
