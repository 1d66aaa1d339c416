from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("core", "0010_activation_and_quota")]

    # The planner inlines fold_text(), so ASCII text needs no function call. unaccent() changes no
    # ASCII character, so every result and every index entry stays the same.
    operations = [
        migrations.RunSQL(
            """
            CREATE FUNCTION fold_unicode_text(text) RETURNS text
            LANGUAGE sql IMMUTABLE PARALLEL SAFE
            RETURN lower(unaccent('unaccent', $1));

            CREATE OR REPLACE FUNCTION fold_text(text) RETURNS text
            LANGUAGE sql IMMUTABLE PARALLEL SAFE
            RETURN CASE
                WHEN octet_length($1) = length($1) THEN lower($1) ELSE fold_unicode_text($1)
            END;
            """,
            """
            CREATE OR REPLACE FUNCTION fold_text(text) RETURNS text
            LANGUAGE sql IMMUTABLE PARALLEL SAFE
            RETURN lower(unaccent('unaccent', $1));

            DROP FUNCTION fold_unicode_text;
            """,
        ),
        # An open connection, such as a pooler's, caches each index's expression and would no longer
        # match it with the inlined one. RESET changes no option here, but invalidates that cache.
        migrations.RunSQL(
            """
            DO $$
            DECLARE index_name regclass;
            BEGIN
                FOR index_name IN
                    SELECT DISTINCT indexrelid FROM pg_index JOIN pg_depend ON objid = indexrelid
                    WHERE refobjid = 'fold_text'::regproc
                LOOP
                    EXECUTE 'ALTER INDEX ' || index_name || ' RESET (fillfactor)';
                END LOOP;
            END $$
            """,
            migrations.RunSQL.noop,
        ),
    ]
