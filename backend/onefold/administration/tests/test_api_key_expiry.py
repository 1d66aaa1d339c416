from datetime import timedelta

import pytest
from django.utils import timezone

from onefold.administration.tasks import check_api_key_expiry
from onefold.notifications.models import Notification
from tests.support import ApiClient, run_as_new_process


def create_key(api, day_count):
    expires_at = timezone.now() + timedelta(days=day_count)
    return api.post("/api-keys", {"name": "Shop", "expiresAt": expires_at})


def run_check():
    with run_as_new_process():
        check_api_key_expiry()


def test_key_without_the_field_never_expires(api):
    assert api.post("/api-keys", {"name": "Shop"}).json()["expiresAt"] is None


def test_past_expiry_is_refused(api):
    assert list(create_key(api, -1).json()["fields"]) == ["expiresAt"]


@pytest.mark.parametrize(("day_count", "status_code"), [(29, 200), (31, 401)])
def test_key_works_until_it_expires(api, time_machine, day_count, status_code):
    headers = {"Authorization": f"Bearer {create_key(api, 30).json()['key']}"}
    time_machine.move_to(timezone.now() + timedelta(days=day_count))
    assert ApiClient().get("/contacts", headers=headers).status_code == status_code


@pytest.mark.parametrize(("day_count", "notification_count"), [(15, 0), (13, 1)])
def test_creator_is_warned_once_in_the_last_two_weeks(api, owner, day_count, notification_count):
    create_key(api, day_count)
    run_check()
    run_check()
    assert Notification.objects.filter(recipient=owner.user).count() == notification_count


def test_expiry_makes_the_keys_sockets_authorize_again(api, time_machine, published_events):
    create_key(api, 1)
    run_check()
    time_machine.move_to(timezone.now() + timedelta(days=2))
    run_check()
    assert published_events[-1]["type"] == "reauthorize.socket"


def test_key_cannot_create_a_key_that_outlives_it(api):
    expires_at = timezone.now() + timedelta(days=30)
    parent = api.post(
        "/api-keys", {"name": "Shop", "role": "admin", "expiresAt": expires_at}
    ).json()
    headers = {"Authorization": f"Bearer {parent['key']}"}
    child = ApiClient().post("/api-keys", {"name": "Copy"}, headers=headers).json()
    assert child["expiresAt"] == parent["expiresAt"]
