from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('core', '0003_fold_text'),
    ]

    operations = [
        migrations.AddField(
            model_name='organization',
            name='requested_events',
            field=models.JSONField(blank=True, default=dict, editable=False),
        ),
    ]
