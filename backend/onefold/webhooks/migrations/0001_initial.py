import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
import onefold.core.models
import onefold.providers.encryption
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('contacts', '0004_opted_out_index'),
        ('core', '0004_requested_events'),
    ]

    operations = [
        migrations.CreateModel(
            name='Webhook',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('name', models.CharField(max_length=120, verbose_name='name')),
                ('url', models.CharField(max_length=2000, verbose_name='address')),
                ('event_types', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(), blank=True, default=list, size=None)),
                ('secret', onefold.providers.encryption.EncryptedField(default='', editable=False)),
                ('is_enabled', models.BooleanField(default=True)),
                ('disabled_reason', models.CharField(blank=True, choices=[('gone', 'Gone'), ('secret_missing', 'Secret Missing')], editable=False)),
                ('available_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='WebhookDelivery',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('event_type', models.CharField()),
                ('body', models.TextField()),
                ('status', models.CharField(choices=[('pending', 'Pending'), ('succeeded', 'Succeeded'), ('failed', 'Failed')], default='pending')),
                ('due_at', models.DateTimeField(null=True)),
                ('attempt_count', models.PositiveIntegerField(default=0)),
                ('attempted_at', models.DateTimeField(null=True)),
                ('failure', models.CharField(blank=True, choices=[('error_status', 'Error Status'), ('connection_failed', 'Connection Failed'), ('private_address', 'Private Address'), ('no_response', 'No Response'), ('disabled', 'Disabled')])),
                ('response_status', models.PositiveSmallIntegerField(null=True)),
                ('response_excerpt', models.TextField(blank=True)),
                ('duration_ms', models.PositiveIntegerField(null=True)),
                ('contact', models.ForeignKey(null=True, on_delete=django.db.models.deletion.CASCADE, related_name='+', to='contacts.contact')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('webhook', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='deliveries', to='webhooks.webhook')),
            ],
            options={
                'indexes': [models.Index(fields=['webhook', 'created_at', 'id'], name='webhook_delivery_log'), models.Index(condition=models.Q(('due_at__isnull', False)), fields=['webhook', 'due_at'], name='webhook_delivery_due')],
            },
        ),
    ]
