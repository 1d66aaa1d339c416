import django.db.models.deletion
import django.utils.timezone
import onefold.core.models
from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('core', '0004_requested_events'),
        ('providers', '0003_failed_status'),
    ]

    operations = [
        migrations.CreateModel(
            name='AiSettings',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('daily_call_limit', models.PositiveIntegerField(default=500)),
                ('scores_leads', models.BooleanField(default=True)),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
            options={
                'constraints': [models.UniqueConstraint(fields=('organization',), name='ai_settings_unique')],
            },
        ),
        migrations.CreateModel(
            name='AiUsage',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('date', models.DateField()),
                ('call_count', models.PositiveIntegerField(default=0)),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
            options={
                'constraints': [models.UniqueConstraint(fields=('organization', 'date'), name='ai_usage_unique')],
            },
        ),
    ]
