import django.contrib.postgres.indexes
from django.conf import settings
from django.db import migrations


class Migration(migrations.Migration):

    dependencies = [
        ('contacts', '0004_opted_out_index'),
        ('core', '0003_fold_text'),
        ('deals', '0002_search_indexes'),
        ('finance', '0002_search_text'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name='invoice',
            index=django.contrib.postgres.indexes.GinIndex(fields=['search_text'], gin_pending_list_limit=512, name='invoice_search', opclasses=['gin_trgm_ops']),
        ),
    ]
