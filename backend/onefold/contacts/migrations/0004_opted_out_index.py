from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('contacts', '0003_search_indexes'),
        ('core', '0003_fold_text'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name='contact',
            index=models.Index(condition=models.Q(('email_subscribed', False), ('sms_subscribed', False), _connector='OR'), fields=['organization'], name='contact_opted_out'),
        ),
    ]
