from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('finance', '0001_initial'),
    ]

    operations = [
        migrations.AddField(
            model_name='invoice',
            name='search_text',
            field=models.TextField(default='', editable=False),
        ),
        migrations.RunSQL(
            "UPDATE finance_invoice SET search_text = "
            "trim(lower(unaccent(number || ' ' || client_name || ' ' || client_company)))",
            migrations.RunSQL.noop,
        ),
    ]
