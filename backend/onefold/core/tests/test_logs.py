import logging
from io import StringIO

import orjson
import pytest
from celery import shared_task
from django.db import IntegrityError, transaction

from onefold.accounts.tests.helpers import add_authenticator, sign_in_with_link
from onefold.core.actors import Role
from onefold.core.logs import JsonFormatter
from onefold.inbox.models import Message
from tests.support import create_member, sign_in

SECRET = "s3cr3t-value"
logger = logging.getLogger("onefold.sample")


@pytest.fixture
def log_output(caplog):
    caplog.set_level(logging.INFO, "onefold")
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(JsonFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def parse_lines(log_output):
    return [orjson.loads(line) for line in log_output.getvalue().splitlines()]


def raise_error(*args, **kwargs):
    raise ValueError(SECRET)


def test_request_is_logged_with_the_id_of_its_response(api, log_output):
    response = api.get("/contacts")
    assert parse_lines(log_output)[-1]["request_id"] == response["X-Request-Id"]


def test_client_cannot_choose_the_request_id(visitor):
    response = visitor.get("/health", headers={"X-Request-Id": "chosen"})
    assert response["X-Request-Id"] != "chosen"


@pytest.mark.parametrize(
    ("path", "route"),
    [
        (f"/invoice/{SECRET}", "/invoice/<slug:token>"),
        (f"/sign-in?token={SECRET}", "/sign-in"),
        (f"/mistyped/{SECRET}", "<unmatched>"),
    ],
)
def test_request_is_logged_by_route_instead_of_path(visitor, log_output, path, route):
    visitor.get(path)
    assert parse_lines(log_output)[-1]["route"] == route
    assert SECRET not in log_output.getvalue()


def test_server_error_is_logged_without_path_or_message(visitor, log_output, monkeypatch):
    monkeypatch.setattr("onefold.finance.public_views.open_document", raise_error)
    visitor.raise_request_exception = False
    visitor.get(f"/invoice/{SECRET}")
    assert parse_lines(log_output)[0]["exceptions"][0]["error"] == "ValueError"
    assert SECRET not in log_output.getvalue()


def test_database_error_is_logged_without_the_row(organization, log_output):
    try:
        with transaction.atomic():
            Message.objects.create(channel=None, body=SECRET)
    except IntegrityError:
        logger.exception("Saving failed.")
    assert "NotNullViolation" in log_output.getvalue()
    assert SECRET not in log_output.getvalue()


def test_connection_error_is_logged_with_its_message(log_output):
    logger.error("Sending failed: %s", ConnectionRefusedError("Connection refused"))
    assert parse_lines(log_output)[0]["message"].endswith("Connection refused")


@pytest.mark.parametrize("logger_name", ["gunicorn.error", "uvicorn.error", "urllib3"])
def test_library_cannot_log_an_address(log_output, logger_name):
    logging.getLogger(logger_name).error("%s %s", f"/invoice/{SECRET}", f"https://a.test/{SECRET}")
    assert parse_lines(log_output)[0]["message"] == "/invoice/<slug:token> <unmatched>"


def test_task_failure_is_logged_without_arguments_or_message(log_output):
    shared_task(name="sample_failure")(raise_error).apply([SECRET], throw=False)
    assert parse_lines(log_output)[0]["task"] == "sample_failure"
    assert SECRET not in log_output.getvalue()


def list_refusals(log_output):
    return [line for line in parse_lines(log_output) if line["logger"] == "onefold.security"]


def test_denied_request_names_its_caller(organization, log_output):
    member = create_member(Role.MEMBER)
    sign_in(member).get("/audit-log")
    [line] = list_refusals(log_output)
    assert (line["level"], line["event"]) == ("WARNING", "access_denied")
    assert (line["user_id"], line["organization_id"]) == (str(member.user_id), str(organization.id))


def test_rate_limited_request_names_its_client_address(visitor, settings, log_output):
    settings.SIGN_IN_LINKS_PER_CLIENT = 0
    visitor.post("/auth/magic", {"email": "ana@example.com"})
    [line] = list_refusals(log_output)
    assert (line["event"], line["client_address"]) == ("rate_limited", "127.0.0.1")


def test_wrong_sign_in_code_is_a_failed_authentication(visitor, log_output):
    visitor.post("/auth/magic/verify", {"email": "ana@example.com", "code": "123456"})
    assert [line["event"] for line in list_refusals(log_output)] == ["authentication_failed"]


def test_wrong_two_step_code_is_a_failed_authentication(visitor, owner, log_output):
    add_authenticator(owner.user)
    sign_in_with_link(visitor, owner.user, twoStepCode="wrong6")
    assert [line["event"] for line in list_refusals(log_output)] == ["authentication_failed"]


def test_validation_error_is_no_refusal(api, log_output):
    api.post("/contacts", {"email": "invalid"})
    assert list_refusals(log_output) == []
