from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("campaigns", "0002_recipient_statuses")]

    # With room on the row's page, recording an attempt, an open or a click updates no index.
    operations = [
        migrations.RunSQL(
            "ALTER TABLE campaigns_campaignrecipient SET (fillfactor = 50)",
            "ALTER TABLE campaigns_campaignrecipient RESET (fillfactor)",
        )
    ]
