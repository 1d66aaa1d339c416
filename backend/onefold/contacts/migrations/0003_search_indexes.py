import django.contrib.postgres.indexes
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('contacts', '0002_initial'),
        ('core', '0003_fold_text'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name='contact',
            name='contact_sort_name',
        ),
        migrations.RemoveIndex(
            model_name='contact',
            name='contact_search',
        ),
        migrations.RemoveIndex(
            model_name='contact',
            name='contact_match_keys',
        ),
        migrations.RemoveIndex(
            model_name='contact',
            name='contact_tags',
        ),
        migrations.AddIndex(
            model_name='contact',
            index=models.Index(condition=models.Q(('deleted_at', None)), fields=['organization', 'sort_name', 'id'], include=('search_text',), name='contact_sort_name'),
        ),
        migrations.AddIndex(
            model_name='contact',
            index=django.contrib.postgres.indexes.GinIndex(fields=['search_text'], gin_pending_list_limit=512, name='contact_search', opclasses=['gin_trgm_ops']),
        ),
        migrations.AddIndex(
            model_name='contact',
            index=django.contrib.postgres.indexes.GinIndex(fastupdate=False, fields=['match_keys'], name='contact_match_keys'),
        ),
        migrations.AddIndex(
            model_name='contact',
            index=django.contrib.postgres.indexes.GinIndex(fields=['tags'], gin_pending_list_limit=64, name='contact_tags'),
        ),
    ]
