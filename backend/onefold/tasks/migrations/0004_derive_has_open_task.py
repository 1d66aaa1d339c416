from django.db import migrations

DERIVE_HAS_OPEN_TASK = """
UPDATE deals_deal SET has_open_task = true
WHERE id IN (SELECT deal_id FROM tasks_task WHERE NOT done AND deleted_at IS NULL)
"""


class Migration(migrations.Migration):
    dependencies = [("deals", "0003_outcome_and_open_task"), ("tasks", "0003_recurrence")]

    operations = [migrations.RunSQL(DERIVE_HAS_OPEN_TASK, migrations.RunSQL.noop)]
