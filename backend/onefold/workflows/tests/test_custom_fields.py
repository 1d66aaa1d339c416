import pytest

from onefold.custom_fields.tests.factories import CustomFieldFactory, create_field_of_each_type
from onefold.workflows.recipes import build_step
from onefold.workflows.tests.support import (
    CREATE_TASK,
    enable_workflow,
    list_task_titles,
    post_contact,
    post_record,
)


@pytest.fixture(autouse=True)
def fields(organization):
    return create_field_of_each_type()


def build_condition(key, operator, value=None):
    return build_step("condition", field=f"contact.custom.{key}", operator=operator, value=value)


@pytest.mark.parametrize(
    ("condition", "is_met"),
    [
        (("budget", "gte", "1000"), True),
        (("budget", "gte", "2000"), False),
        (("tier", "equals", "gold"), True),
        (("approved", "equals", "false"), True),
        (("approved", "equals", "true"), False),
    ],
)
def test_condition_reads_the_contacts_value(api, condition, is_met):
    enable_workflow(api, "contact.created", build_condition(*condition), CREATE_TASK)
    post_contact(api, customValues={"budget": "1500", "tier": "gold"})
    assert bool(list_task_titles()) == is_met


def test_invalid_operand_keeps_the_workflow_from_being_enabled(api):
    steps = [build_condition("move_date", "gte", "soon")]
    trigger = {"type": "contact.created", "params": {}}
    body = {"name": "Test", "enabled": True, "trigger": trigger, "steps": steps}
    assert api.post("/workflows", body).status_code == 400


def test_deleted_field_is_read_as_empty(api, fields):
    enable_workflow(api, "contact.created", build_condition("area", "is_empty"), CREATE_TASK)
    api.delete(f"/custom-fields/{fields['area'].id}")
    post_contact(api)
    assert list_task_titles() == ["Call Ana"]


def test_step_merges_the_deals_value(api):
    CustomFieldFactory(record_type="deal", key="referrer")
    step = build_step("create_task", title="Thank {{deal.custom.referrer}}")
    enable_workflow(api, "deal.created", step)
    post_record(api, "/deals", title="Loft", customValues={"referrer": "Ben"})
    assert list_task_titles() == ["Thank Ben"]


def test_catalog_offers_the_choices(api):
    fields = api.get("/workflow-catalog").json()["conditionFields"]
    tier = next(field for field in fields if field["name"] == "contact.custom.tier")
    assert (tier["record"], tier["choices"][0]) == ("contact", {"value": "gold", "label": "Gold"})
