from importlib import import_module

import pytest
from django.db import connection

from onefold.deals.tests.factories import DealFactory
from onefold.tasks.export_rules import finish_restore
from onefold.tasks.tests.factories import TaskFactory


@pytest.fixture
def deal(organization):
    return DealFactory()


def create_task(api, deal):
    return "/tasks/" + api.post("/tasks", {"title": "Call", "dealId": str(deal.id)}).json()["id"]


def has_open_task(api, deal):
    return api.get(f"/deals/{deal.id}").json()["hasOpenTask"]


def run_migration():
    migration = import_module("onefold.tasks.migrations.0004_derive_has_open_task")
    connection.cursor().execute(migration.DERIVE_HAS_OPEN_TASK)


def test_deal_has_an_open_task_until_the_last_is_done(api, deal):
    first_url, second_url = create_task(api, deal), create_task(api, deal)
    api.patch(first_url, {"done": True})
    assert has_open_task(api, deal)
    api.patch(second_url, {"done": True})
    assert not has_open_task(api, deal)


def test_deleted_task_counts_only_after_its_restore(api, deal):
    url = create_task(api, deal)
    api.delete(url)
    assert not has_open_task(api, deal)
    api.post(f"{url}/restore")
    assert has_open_task(api, deal)


def test_changing_a_tasks_deal_updates_both(api, deal):
    other_deal = DealFactory()
    api.patch(create_task(api, deal), {"dealId": str(other_deal.id)})
    assert [has_open_task(api, deal), has_open_task(api, other_deal)] == [False, True]


@pytest.mark.parametrize("derive_values", [run_migration, finish_restore])
def test_open_task_is_derived_for_existing_deals(api, derive_values):
    deals = [TaskFactory(deal=DealFactory(), done=done).deal for done in (False, True)]
    derive_values()
    assert [has_open_task(api, deal) for deal in deals] == [True, False]
