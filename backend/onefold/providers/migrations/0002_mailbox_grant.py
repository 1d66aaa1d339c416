import django.db.models.deletion
import django.utils.timezone
import onefold.core.models
import onefold.providers.encryption
from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('core', '0002_organization_settings'),
        ('providers', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='MailboxGrant',
            fields=[
                ('id', models.UUIDField(default=onefold.core.models.generate_id, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('server_name', models.CharField()),
                ('access_token', onefold.providers.encryption.EncryptedField()),
                ('refresh_token', onefold.providers.encryption.EncryptedField()),
                ('expires_at', models.DateTimeField()),
                ('organization', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='core.organization')),
                ('provider', models.OneToOneField(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='providers.provider')),
            ],
            options={
                'abstract': False,
            },
        ),
    ]
