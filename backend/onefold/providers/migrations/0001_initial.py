import django.core.validators
import django.db.models.deletion
import django.utils.timezone
import onefold.providers.encryption
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('core', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='Bucket',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ('organization_id', models.UUIDField()),
                ('base_url', models.CharField()),
                ('name', models.CharField()),
                ('region', models.CharField()),
                ('access_key_id', models.CharField()),
                ('secret', onefold.providers.encryption.EncryptedField()),
            ],
            options={
                'constraints': [models.UniqueConstraint(fields=('organization_id', 'base_url', 'name'), name='bucket_unique')],
            },
        ),
        migrations.CreateModel(
            name='Provider',
            fields=[
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('id', models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ('kind', models.CharField(choices=[('ai', 'Ai'), ('storage', 'Storage'), ('email', 'Email'), ('sms', 'Sms'), ('payments', 'Payments')], verbose_name='kind')),
                ('status', models.CharField(choices=[('untested', 'Untested'), ('working', 'Working'), ('refused', 'Refused')], default='untested')),
                ('checked_at', models.DateTimeField(null=True)),
                ('base_url', models.CharField(blank=True, max_length=500, verbose_name='base url')),
                ('username', models.CharField(blank=True, max_length=320, verbose_name='username')),
                ('secret', onefold.providers.encryption.EncryptedField(blank=True, max_length=2000, verbose_name='secret')),
                ('webhook_secret', onefold.providers.encryption.EncryptedField(blank=True, max_length=2000, verbose_name='webhook secret')),
                ('chat_model', models.CharField(blank=True, max_length=200, verbose_name='chat model')),
                ('transcription_model', models.CharField(blank=True, max_length=200, verbose_name='transcription model')),
                ('bucket_name', models.CharField(blank=True, max_length=255, verbose_name='bucket name')),
                ('region', models.CharField(blank=True, max_length=63, verbose_name='region')),
                ('smtp_host', models.CharField(blank=True, max_length=253, verbose_name='smtp host')),
                ('smtp_port', models.IntegerField(default=587, validators=[django.core.validators.MinValueValidator(1), django.core.validators.MaxValueValidator(65535)], verbose_name='smtp port')),
                ('smtp_security', models.CharField(choices=[('tls', 'Tls'), ('starttls', 'Starttls'), ('none', 'None')], default='starttls', verbose_name='smtp security')),
                ('imap_host', models.CharField(blank=True, max_length=253, verbose_name='imap host')),
                ('imap_port', models.IntegerField(default=993, validators=[django.core.validators.MinValueValidator(1), django.core.validators.MaxValueValidator(65535)], verbose_name='imap port')),
                ('imap_security', models.CharField(choices=[('tls', 'Tls'), ('starttls', 'Starttls'), ('none', 'None')], default='tls', verbose_name='imap security')),
                ('from_address', models.CharField(blank=True, max_length=254, verbose_name='from address')),
                ('from_name', models.CharField(blank=True, max_length=120, verbose_name='from name')),
                ('sends_per_minute', models.IntegerField(default=60, validators=[django.core.validators.MinValueValidator(1), django.core.validators.MaxValueValidator(1000000)], verbose_name='sends per minute')),
                ('bucket', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='providers', to='providers.bucket')),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
            ],
            options={
                'constraints': [models.UniqueConstraint(fields=('organization', 'kind'), name='provider_kind_unique')],
            },
        ),
    ]
