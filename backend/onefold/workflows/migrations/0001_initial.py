import django.db.models.deletion
import django.utils.timezone
import onefold.core.models
import onefold.workflows.models
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('contacts', '0004_opted_out_index'),
        ('core', '0004_requested_events'),
        ('deals', '0002_search_indexes'),
        ('finance', '0003_search_index'),
        ('scheduling', '0002_recordings'),
        ('tasks', '0002_search_indexes'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='Workflow',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('deleted_at', models.DateTimeField(editable=False, null=True)),
                ('name', models.CharField(max_length=120, verbose_name='name')),
                ('enabled', models.BooleanField(default=False)),
                ('trigger', models.JSONField(default=onefold.workflows.models.build_empty_trigger, verbose_name='trigger')),
                ('steps', models.JSONField(default=list, verbose_name='steps')),
                ('problems', models.JSONField(default=list, editable=False)),
                ('token', models.CharField(default=onefold.workflows.models.generate_token, editable=False, unique=True)),
                ('listens_since', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('author', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='Rotation',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('step_index', models.PositiveSmallIntegerField()),
                ('assignment_count', models.PositiveBigIntegerField(default=0)),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('workflow', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='+', to='workflows.workflow')),
            ],
            options={
                'constraints': [models.UniqueConstraint(fields=('workflow', 'step_index'), name='rotation_unique')],
            },
        ),
        migrations.CreateModel(
            name='WorkflowRun',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('trigger_key', models.CharField()),
                ('cause_ids', models.JSONField(default=list)),
                ('data', models.JSONField(default=dict)),
                ('steps', models.JSONField()),
                ('results', models.JSONField(default=list)),
                ('branch', models.CharField(blank=True)),
                ('status', models.CharField(choices=[('queued', 'Queued'), ('waiting', 'Waiting'), ('ok', 'Ok'), ('failed', 'Failed'), ('stopped', 'Stopped')], default='queued')),
                ('stop_reason', models.TextField(blank=True)),
                ('due_at', models.DateTimeField(null=True)),
                ('awaits_reply_since', models.DateTimeField(null=True)),
                ('advanced_at', models.DateTimeField(null=True)),
                ('author', models.ForeignKey(db_index=False, null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('contact', models.ForeignKey(null=True, on_delete=django.db.models.deletion.CASCADE, related_name='+', to='contacts.contact')),
                ('deal', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='deals.deal')),
                ('invoice', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='finance.invoice')),
                ('meeting', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='scheduling.meeting')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('task', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='tasks.task')),
                ('workflow', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='runs', to='workflows.workflow')),
            ],
            options={
                'indexes': [models.Index(fields=['workflow', 'created_at', 'id'], name='run_log'), models.Index(fields=['organization', 'advanced_at'], name='run_rate'), models.Index(condition=models.Q(('status', 'failed')), fields=['workflow'], name='run_failed'), models.Index(condition=models.Q(('due_at__isnull', False)), fields=['organization', 'due_at'], name='run_due')],
                'constraints': [models.UniqueConstraint(fields=('workflow', 'trigger_key'), name='run_trigger_unique')],
            },
        ),
    ]
