from datetime import UTC, datetime

import pytest
from django.db import connection

from onefold.core.cursors import prepare_statements

pytestmark = pytest.mark.django_db


def count_prepared_statements(text):
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_prepared_statements WHERE statement = %s", [text])
        return cursor.rowcount


def execute_repeatedly(statement):
    for number in range(5):
        with connection.cursor() as cursor:
            cursor.execute(statement, [number])


def test_statement_in_the_block_is_prepared():
    with prepare_statements():
        execute_repeatedly("SELECT %s AS inside")
    assert count_prepared_statements("SELECT $1 AS inside") == 1


def test_statement_after_the_block_is_not_prepared():
    with prepare_statements():
        execute_repeatedly("SELECT %s AS inside")
    execute_repeatedly("SELECT %s AS outside")
    assert count_prepared_statements("SELECT $1 AS outside") == 0


def test_timestamp_is_loaded_in_utc():
    with connection.cursor() as cursor:
        cursor.execute("SELECT timestamptz '2027-03-01 12:00+02'")
        (value,) = cursor.fetchone()
    assert (value, value.tzinfo) == (datetime(2027, 3, 1, 10, tzinfo=UTC), UTC)
