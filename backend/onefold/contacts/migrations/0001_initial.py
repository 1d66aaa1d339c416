import django.contrib.postgres.fields
import django.utils.timezone
import onefold.core.models
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='Contact',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('deleted_at', models.DateTimeField(editable=False, null=True)),
                ('first_name', models.CharField(blank=True, max_length=100, verbose_name='first name')),
                ('last_name', models.CharField(blank=True, max_length=100, verbose_name='last name')),
                ('company', models.CharField(blank=True, max_length=200, verbose_name='company')),
                ('job_title', models.CharField(blank=True, max_length=200, verbose_name='job title')),
                ('email', models.CharField(blank=True, max_length=254, verbose_name='email')),
                ('phone', models.CharField(blank=True, max_length=60, verbose_name='phone')),
                ('additional_emails', django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), blank=True, default=list, size=None)),
                ('additional_phones', django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), blank=True, default=list, size=None)),
                ('address', models.TextField(blank=True, max_length=500, verbose_name='address')),
                ('website', models.CharField(blank=True, max_length=500, verbose_name='website')),
                ('tags', django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), blank=True, default=list, size=None)),
                ('source', models.CharField(blank=True, default='manual', max_length=100, verbose_name='source')),
                ('email_subscribed', models.BooleanField(default=True)),
                ('sms_subscribed', models.BooleanField(default=True)),
                ('has_open_deal', models.BooleanField(default=False, editable=False)),
                ('last_reply_at', models.DateTimeField(editable=False, null=True)),
                ('last_submission_at', models.DateTimeField(editable=False, null=True)),
                ('last_activity_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('display_name', models.TextField(editable=False)),
                ('sort_name', models.TextField(db_collation='C', editable=False)),
                ('search_text', models.TextField(editable=False)),
                ('match_keys', django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), default=list, editable=False, size=None)),
                ('score', models.PositiveSmallIntegerField(default=0, editable=False)),
                ('score_reasons', django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), default=list, editable=False, size=None)),
                ('score_expires_at', models.DateTimeField(editable=False, null=True)),
            ],
        ),
        migrations.CreateModel(
            name='Note',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('body', models.TextField(max_length=20000, verbose_name='body')),
            ],
        ),
        migrations.CreateModel(
            name='Tag',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('name', models.TextField()),
            ],
        ),
    ]
