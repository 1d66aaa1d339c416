from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('contacts', '0004_opted_out_index'),
        ('core', '0004_requested_events'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name='contact',
            name='ai_score_due_at',
            field=models.DateTimeField(editable=False, null=True),
        ),
        migrations.AddField(
            model_name='contact',
            name='score_source',
            field=models.CharField(choices=[('rules', 'Rules'), ('ai', 'Ai')], default='rules', editable=False),
        ),
        migrations.AddIndex(
            model_name='contact',
            index=models.Index(condition=models.Q(('ai_score_due_at__isnull', False)), fields=['ai_score_due_at'], name='contact_ai_score_due'),
        ),
    ]
