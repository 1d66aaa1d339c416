import django.contrib.postgres.indexes
import onefold.core.search
from django.conf import settings
from django.db import migrations


class Migration(migrations.Migration):

    dependencies = [
        ('contacts', '0003_search_indexes'),
        ('core', '0003_fold_text'),
        ('deals', '0001_initial'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name='deal',
            index=django.contrib.postgres.indexes.GinIndex(django.contrib.postgres.indexes.OpClass(onefold.core.search.Folded('title'), 'gin_trgm_ops'), gin_pending_list_limit=512, name='deal_search'),
        ),
    ]
