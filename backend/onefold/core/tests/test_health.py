from rest_framework.test import APIClient


def test_health_needs_no_database():
    assert APIClient().get("/health").json() == {"status": "ok"}


def test_ready_succeeds_with_postgresql_and_redis(visitor):
    assert visitor.get("/ready").status_code == 200


def test_ready_fails_without_redis(visitor, settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"
    assert visitor.get("/ready").status_code == 503
