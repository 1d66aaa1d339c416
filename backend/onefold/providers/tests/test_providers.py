import pytest
from cryptography.fernet import Fernet
from django.db import connection, transaction

from onefold.core.models import Event
from onefold.providers import ai, status
from onefold.providers.errors import ProviderNotConfigured, ProviderRefused
from onefold.providers.models import Provider
from onefold.providers.services import get_provider, save_provider

KINDS = ["ai", "storage", "email", "sms", "payments"]
AI_BODY = {"kind": "ai", "baseUrl": "http://127.0.0.1/v1/", "secret": "sk-1", "chatModel": "small"}
EMAIL_BODY = {"kind": "email", "smtpHost": "127.0.0.1", "fromAddress": "hello@harbor.example"}
SMS_BODY = {**AI_BODY, "kind": "sms", "username": "AC1", "fromAddress": "(207) 555-0100"}


@pytest.fixture(params=KINDS)
def standin(request):
    return request.getfixturevalue(f"{request.param}_standin")


def post_test(api, provider):
    return api.post(f"/providers/{provider.id}/test")


def test_secret_is_never_returned(api):
    created = api.post("/providers", {**AI_BODY, "webhookSecret": "sk-1"})
    assert created.json()["hasSecret"]
    assert b"sk-1" not in created.content + api.get("/providers").content


def test_secret_is_encrypted_in_the_database(api):
    api.post("/providers", AI_BODY)
    with connection.cursor() as cursor:
        cursor.execute("SELECT secret FROM providers_provider")
        assert cursor.fetchone()[0].startswith("gAAAA")
    assert Provider.objects.get().secret == "sk-1"


def test_event_holds_no_secret(api):
    api.post("/providers", AI_BODY)
    assert "sk-1" not in str(Event.objects.get(type="provider.created").data)


def test_secret_under_another_encryption_key_reads_as_missing(api, settings):
    api.post("/providers", AI_BODY)
    settings.ENCRYPTION_KEY = Fernet.generate_key().decode()
    assert api.get("/providers").json()["results"][0]["hasSecret"] is False


def test_second_provider_of_a_kind_conflicts(api):
    api.post("/providers", AI_BODY)
    assert api.post("/providers", AI_BODY).json()["code"] == "provider_exists"


def test_create_names_each_missing_field(api):
    fields = api.post("/providers", {"kind": "storage"}).json()["fields"]
    assert set(fields) == {"baseUrl", "bucketName", "username", "secret"}


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({**AI_BODY, "baseUrl": "localhost/v1"}, "baseUrl"),
        ({**AI_BODY, "baseUrl": "http://user:key@127.0.0.1"}, "baseUrl"),
        ({**AI_BODY, "baseUrl": "http://127.0.0.1/v1?key=1"}, "baseUrl"),
        ({**AI_BODY, "secret": "sk-1\r\nX: 1"}, "secret"),
        ({**AI_BODY, "secret": "sk-…"}, "secret"),
        ({**EMAIL_BODY, "smtpHost": "smtp://127.0.0.1"}, "smtpHost"),
        ({**EMAIL_BODY, "smtpPort": 70000}, "smtpPort"),
        ({**EMAIL_BODY, "fromAddress": "hello"}, "fromAddress"),
        ({**SMS_BODY, "fromAddress": "+1 55"}, "fromAddress"),
    ],
)
def test_invalid_value_is_reported_on_its_field(api, body, field):
    assert list(api.post("/providers", body).json()["fields"]) == [field]


def test_sender_number_is_normalized(api):
    assert api.post("/providers", SMS_BODY).json()["fromAddress"] == "+12075550100"


@pytest.mark.parametrize(("body", "field"), [(AI_BODY, "baseUrl"), (EMAIL_BODY, "smtpHost")])
def test_private_address_cannot_be_saved(api, settings, body, field):
    settings.ALLOWED_PRIVATE_HOSTS = []
    assert "private network" in api.post("/providers", body).json()["fields"][field][0]


def test_new_address_needs_the_key_again(api):
    path = f"/providers/{api.post('/providers', AI_BODY).json()['id']}"
    address = {"baseUrl": "http://localhost/v1"}
    assert list(api.patch(path, address).json()["fields"]) == ["secret"]
    assert api.patch(path, {**address, "secret": "sk-1"}).status_code == 200


def test_other_change_keeps_the_key(api):
    path = f"/providers/{api.post('/providers', AI_BODY).json()['id']}"
    api.patch(path, {"chatModel": "large", "baseUrl": AI_BODY["baseUrl"]})
    assert Provider.objects.values_list("chat_model", "secret").get() == ("large", "sk-1")


def test_missing_provider_is_named(organization):
    with pytest.raises(ProviderNotConfigured, match="SMS provider in Settings"):
        get_provider("sms")


def test_passing_test_marks_the_provider_working(api, standin):
    assert post_test(api, standin.provider).json()["status"] == "working"


def test_refused_test_answers_502_and_marks_the_provider(api, standin):
    standin.fail_next("refused")
    response = post_test(api, standin.provider)
    assert response.status_code == 502
    assert response.json()["message"] == "Provider refused: check key in Settings"
    assert Provider.objects.get().status == "refused"


def test_rate_limited_test_marks_the_provider_failed(api, ai_standin):
    ai_standin.fail_next("rate-limited")
    assert post_test(api, ai_standin.provider).status_code == 503
    assert Provider.objects.get().status == "failed"


def test_guard_applies_at_each_call(api, standin, settings):
    settings.ALLOWED_PRIVATE_HOSTS = []
    assert "private network" in post_test(api, standin.provider).json()["message"]
    assert not standin.received


def test_missing_bucket_names_the_cause(api, actor, storage_standin):
    save_provider(actor, storage_standin.provider, {"bucket_name": "missing"})
    assert "bucket does not exist" in post_test(api, storage_standin.provider).json()["message"]


def test_refusal_outlives_the_callers_rollback(ai_standin, monkeypatch):
    enqueued = []
    monkeypatch.setattr(status.store_status, "apply_async", lambda args, **_: enqueued.append(args))
    ai_standin.fail_next("refused")
    with pytest.raises(ProviderRefused), transaction.atomic():
        ai.check_connection(ai_standin.provider)
    status.store_status(*enqueued[0])
    assert Provider.objects.get().status == "refused"


def test_late_refusal_does_not_mark_a_new_key(actor, ai_standin):
    save_provider(actor, Provider.objects.get(), {"secret": "new-key"})
    status.record_refusal(ai_standin.provider)
    assert Provider.objects.get().status == "untested"
