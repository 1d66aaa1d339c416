from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("core", "0002_organization_settings")]

    operations = [
        migrations.RunSQL(
            """
            CREATE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
            RETURN lower(unaccent('unaccent', $1))
            """,
            "DROP FUNCTION fold_text",
        )
    ]
