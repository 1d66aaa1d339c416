from django.db import migrations

# An event names its stage. The latest one that names an open stage of the deal's pipeline counts.
DERIVE_CLOSED_FROM_STAGE = """
UPDATE deals_deal SET closed_from_stage_id = history.stage_id
FROM (
    SELECT DISTINCT ON (deal.id) deal.id AS deal_id, stage.id AS stage_id
    FROM deals_deal deal
    JOIN core_event event ON event.record_id = deal.id
    JOIN deals_stage stage
        ON stage.pipeline_id = deal.pipeline_id AND stage.name = event.data ->> 'stageName'
    WHERE deal.status <> 'open'
        AND stage.kind = 'open'
        AND event.type IN ('deal.created', 'deal.moved')
    ORDER BY deal.id, event.created_at DESC
) history
WHERE id = history.deal_id
"""


class Migration(migrations.Migration):
    dependencies = [("deals", "0003_outcome_and_open_task")]

    operations = [migrations.RunSQL(DERIVE_CLOSED_FROM_STAGE, migrations.RunSQL.noop)]
