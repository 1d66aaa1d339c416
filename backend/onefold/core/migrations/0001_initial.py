import django.db.models.deletion
import django.utils.timezone
import onefold.core.models
import onefold.core.money
import onefold.core.regions
from django.conf import settings
from django.contrib.postgres.operations import TrigramExtension, UnaccentExtension
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('contacts', '0001_initial'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        TrigramExtension(),
        UnaccentExtension(),
        migrations.CreateModel(
            name='Organization',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('name', models.CharField(max_length=120, verbose_name='name')),
                ('plan', models.CharField(default='standard', max_length=40)),
                ('subscription_status', models.CharField(choices=[('active', 'Active'), ('past_due', 'Past Due'), ('inactive', 'Inactive')], default='active')),
                ('hosting', models.CharField(choices=[('cloud', 'Cloud'), ('self', 'Self')], default='self')),
                ('locale', models.CharField(choices=[('en', 'English'), ('es', 'Español')], default='en')),
                ('country', models.CharField(default='US', validators=[onefold.core.regions.validate_country], verbose_name='country')),
                ('currency', models.CharField(default='USD', validators=[onefold.core.money.validate_currency], verbose_name='currency')),
                ('time_zone', models.CharField(default='UTC', validators=[onefold.core.regions.validate_time_zone], verbose_name='time zone')),
                ('brand_color', models.CharField(default='#1565C0', max_length=7)),
                ('address', models.TextField(blank=True, max_length=500, verbose_name='address')),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
            ],
        ),
        migrations.CreateModel(
            name='RateLimitCounter',
            fields=[
                ('key', models.CharField(primary_key=True, serialize=False)),
                ('request_count', models.PositiveIntegerField()),
                ('expires_at', models.DateTimeField(db_index=True)),
            ],
        ),
        migrations.CreateModel(
            name='IdempotencyRecord',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('user_id', models.UUIDField()),
                ('key', models.CharField()),
                ('request_digest', models.CharField()),
                ('status_code', models.PositiveSmallIntegerField(null=True)),
                ('response_body', models.BinaryField(default=b'')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
            options={
                'constraints': [models.UniqueConstraint(fields=('organization', 'user_id', 'key'), name='idempotency_key_unique')],
            },
        ),
        migrations.CreateModel(
            name='Event',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('type', models.CharField()),
                ('resource', models.CharField()),
                ('record_id', models.UUIDField()),
                ('source', models.CharField()),
                ('data', models.JSONField(default=dict)),
                ('is_pending', models.BooleanField(default=False)),
                ('actor', models.ForeignKey(db_index=False, null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('contact', models.ForeignKey(db_index=False, null=True, on_delete=django.db.models.deletion.CASCADE, related_name='+', to='contacts.contact')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
            options={
                'indexes': [models.Index(fields=['contact', 'created_at', 'id'], name='event_timeline'), models.Index(condition=models.Q(('is_pending', True)), fields=['organization', 'created_at'], name='event_pending')],
            },
        ),
    ]
