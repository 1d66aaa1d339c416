import django.db.models.deletion
import django.utils.timezone
import onefold.core.models
import onefold.providers.encryption
from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('core', '0001_initial'),
        ('files', '0001_initial'),
        ('scheduling', '0001_initial'),
    ]

    operations = [
        migrations.RemoveField(
            model_name='linkedcalendar',
            name='encrypted_url',
        ),
        migrations.RemoveField(
            model_name='linkedcalendar',
            name='error_code',
        ),
        migrations.AddField(
            model_name='linkedcalendar',
            name='error',
            field=models.TextField(blank=True),
        ),
        migrations.AddField(
            model_name='linkedcalendar',
            name='url',
            field=onefold.providers.encryption.EncryptedField(default=''),
            preserve_default=False,
        ),
        migrations.CreateModel(
            name='Recording',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('duration_seconds', models.PositiveIntegerField(default=0)),
                ('transcript_status', models.CharField(choices=[('none', 'None'), ('processing', 'Processing'), ('ready', 'Ready'), ('failed', 'Failed')], default='processing', editable=False)),
                ('segments', models.JSONField(default=list, editable=False)),
                ('error', models.TextField(blank=True, editable=False)),
                ('language', models.CharField(default='en', editable=False)),
                ('attempt_count', models.PositiveSmallIntegerField(default=0, editable=False)),
                ('transcription_due_at', models.DateTimeField(db_index=True, editable=False, null=True)),
                ('file', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='files.storedfile')),
                ('meeting', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='recordings', to='scheduling.meeting')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
            options={
                'abstract': False,
            },
        ),
    ]
