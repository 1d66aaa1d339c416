import pytest
from django.utils import timezone

from onefold.bulk_actions.tests.factories import BulkActionFactory
from onefold.campaigns.tests.factories import CampaignFactory
from onefold.contacts.models import Contact, SavedFilter
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.models import Event
from onefold.core.tenancy import organization_scope
from onefold.forms.tests.factories import FormFactory
from onefold.imports.tests.factories import ContactImportFactory
from onefold.workflows.tests.factories import WorkflowFactory, WorkflowRunFactory
from tests.support import get_results


@pytest.fixture(autouse=True)
def contact(organization):
    return ContactFactory(tags=["buyer", "vip"])


def rename_tag(api, new_name="client", name="buyer"):
    return api.post("/tags/rename", {"name": name, "newName": new_name})


def delete_tag(api):
    return api.post("/tags/delete", {"name": "buyer"})


def reload_value(record, name):
    record.refresh_from_db()
    return getattr(record, name)


def build_steps(tag):
    return [
        {"type": "add_tag", "params": {"tag": tag}},
        {"type": "condition", "params": {"field": "contact.tags", "value": tag}},
        {"type": "condition", "params": {"field": "contact.company", "value": "buyer"}},
    ]


def test_usage_counts_undeleted_contacts(api):
    ContactFactory(tags=["buyer"])
    ContactFactory(tags=["buyer"], deleted_at=timezone.now())
    assert get_results(api, "/tags/usage", field="contactCount") == [2, 1]


def test_usage_lists_a_tag_that_only_a_form_has(api):
    FormFactory(tags=["enquiry"])
    [references] = get_results(api, "/tags/usage", {"search": "ENQ"}, "references")
    assert references == [{"kind": "form", "name": "Buyer enquiry", "blocksDeletion": False}]


def test_usage_continues_after_the_cursor(api):
    cursor = api.get("/tags/usage", {"limit": 1}).json()["nextCursor"]
    assert get_results(api, "/tags/usage", {"cursor": cursor}, "name") == ["vip"]


def test_rename_keeps_the_tags_index_in_a_contact(api, contact):
    rename_tag(api)
    assert reload_value(contact, "tags") == ["client", "vip"]


def test_rename_changes_the_suggestions(api):
    rename_tag(api)
    assert get_results(api, "/tags", field="name") == ["client", "vip"]


def test_rename_to_an_existing_tag_merges_them(api, contact):
    rename_tag(api, "vip")
    assert reload_value(contact, "tags") == ["vip"]


def test_rename_reaches_a_deleted_contact(api):
    deleted_contact = ContactFactory(tags=["buyer"], deleted_at=timezone.now())
    rename_tag(api)
    assert reload_value(deleted_contact, "tags") == ["client"]


def test_rename_reaches_a_campaign(api):
    campaign = CampaignFactory(status="scheduled")
    rename_tag(api)
    assert reload_value(campaign, "audience_tag") == "client"


def test_rename_reaches_a_form(api):
    form = FormFactory(tags=["buyer"])
    rename_tag(api)
    assert reload_value(form, "tags") == ["client"]


def test_rename_reaches_a_saved_filter(api):
    saved_filter = SavedFilter.objects.create(name="Buyers", filters={"tags": ["buyer"]})
    rename_tag(api)
    assert reload_value(saved_filter, "filters") == {"tags": ["client"]}


def test_rename_reaches_a_trigger_in_another_letter_case(api):
    workflow = WorkflowFactory(trigger={"type": "contact.tagged", "params": {"tag": "Buyer"}})
    rename_tag(api)
    assert reload_value(workflow, "trigger")["params"] == {"tag": "client"}


def test_rename_leaves_a_step_that_names_another_spelling_in_use(api):
    ContactFactory(tags=["Buyer"])
    workflow = WorkflowFactory(steps=build_steps("Buyer"))
    rename_tag(api)
    assert reload_value(workflow, "steps") == build_steps("Buyer")


def test_rename_reaches_a_workflows_steps(api):
    workflow = WorkflowFactory(steps=build_steps("buyer"))
    rename_tag(api)
    assert reload_value(workflow, "steps") == build_steps("client")


def test_rename_reaches_a_waiting_run(api):
    run = WorkflowRunFactory(steps=build_steps("buyer"), status="waiting", due_at=timezone.now())
    rename_tag(api)
    assert reload_value(run, "steps") == build_steps("client")


def test_rename_records_one_event(api):
    rename_tag(api)
    assert [event.type for event in Event.objects.exclude(resource="pipelines")] == ["tag.renamed"]


def test_rename_leaves_another_organization(api, other_organization):
    with organization_scope(other_organization.id):
        other_contact = ContactFactory(tags=["buyer"])
    rename_tag(api)
    assert reload_value(other_contact, "tags") == ["buyer"]


@pytest.mark.parametrize("new_name", [" ", "x" * 61])
def test_invalid_new_name_is_refused(api, new_name):
    assert list(rename_tag(api, new_name).json()["fields"]) == ["newName"]


def test_rename_is_refused_during_a_bulk_action_on_the_tag(api):
    BulkActionFactory(type="tag", tag="buyer", status="running")
    assert rename_tag(api).json()["code"] == "tag_in_use"


def test_rename_is_refused_during_an_import_with_the_tag(api):
    ContactImportFactory(tag="buyer", status="running")
    assert rename_tag(api).json()["code"] == "tag_in_use"


def test_rename_changes_the_tag_of_a_queued_import(api):
    queued_import = ContactImportFactory(tag="buyer", status="queued")
    rename_tag(api, "client")
    queued_import.refresh_from_db()
    assert queued_import.tag == "client"


def test_unknown_tag_answers_404(api):
    assert rename_tag(api, name="seller").status_code == 404


def test_delete_keeps_the_contact(api):
    delete_tag(api)
    assert Contact.objects.get().tags == ["vip"]


def test_delete_reaches_forms_and_draft_campaigns(api):
    FormFactory(tags=["buyer"])
    CampaignFactory()
    delete_tag(api)
    assert get_results(api, "/tags/usage", field="name") == ["vip"]


@pytest.mark.parametrize(
    "create_record",
    [
        lambda: CampaignFactory(status="scheduled"),
        lambda: WorkflowFactory(steps=build_steps("BUYER")),
        lambda: SavedFilter.objects.create(name="Buyers", filters={"tag": "buyer"}),
    ],
)
def test_delete_is_refused_while_a_record_depends_on_the_tag(api, create_record):
    create_record()
    assert delete_tag(api).json()["code"] == "tag_in_use"
