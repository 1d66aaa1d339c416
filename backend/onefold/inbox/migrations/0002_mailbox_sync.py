import django.db.models.deletion
import django.utils.timezone
import onefold.core.models
from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('core', '0002_organization_settings'),
        ('inbox', '0001_initial'),
        ('providers', '0002_mailbox_grant'),
    ]

    operations = [
        migrations.DeleteModel(name='MailboxCursor'),
        migrations.CreateModel(
            name='MailboxSync',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('account', models.TextField()),
                ('connected_at', models.DateTimeField()),
                ('backfill_from', models.DateTimeField(null=True)),
                ('leased_until', models.DateTimeField(null=True)),
                ('synced_at', models.DateTimeField(null=True)),
                ('error', models.TextField(blank=True)),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('provider', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='+', to='providers.provider')),
            ],
        ),
        migrations.CreateModel(
            name='MailboxCursor',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('mailbox_name', models.TextField()),
                ('is_backfill', models.BooleanField(default=False)),
                ('uid_validity', models.BigIntegerField()),
                ('last_uid', models.BigIntegerField(default=0)),
                ('attempt_count', models.PositiveSmallIntegerField(default=0)),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('sync', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='inbox.mailboxsync')),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.AddConstraint(
            model_name='mailboxsync',
            constraint=models.UniqueConstraint(fields=('provider', 'account'), name='mailbox_sync_unique'),
        ),
    ]
