from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('providers', '0002_mailbox_grant'),
    ]

    operations = [
        migrations.AlterField(
            model_name='provider',
            name='status',
            field=models.CharField(choices=[('untested', 'Untested'), ('working', 'Working'), ('refused', 'Refused'), ('failed', 'Failed')], default='untested'),
        ),
    ]
