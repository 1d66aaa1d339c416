from datetime import date
from decimal import Decimal

import pytest

from onefold.contacts.models import Contact
from onefold.custom_fields.tests.factories import CustomFieldFactory
from onefold.deals.models import Deal
from onefold.deals.tests.factories import get_stage
from onefold.imports.tests.support import FIXTURE_DIRECTORY, import_deals, upload_deals
from onefold.workflows.tests.support import CREATE_TASK, enable_workflow, list_task_titles
from tests.support import create_member

HUBSPOT = (FIXTURE_DIRECTORY / "hubspot-deals.csv").read_bytes()
PIPEDRIVE = (FIXTURE_DIRECTORY / "pipedrive-deals.csv").read_bytes()


def list_deals(*lookups):
    return list(Deal.objects.order_by("title").values_list(*lookups))


def test_hubspot_export_imports_as_it_is(api):
    import_deals(api, HUBSPOT)
    assert list_deals("title", "stage__name", "value", "currency", "contact__email") == [
        ("Café refit", "Won", Decimal("12500.50"), "EUR", "jose@example.com"),
        ("Garden flat", "Lost", 0, "USD", None),
        ("Harbour loft", "Qualified", 640000, "USD", "ana@example.com"),
        ("Office lease", "New", 90000, "USD", "ana@example.com"),
    ]


def test_pipedrive_status_overrides_the_stage(api):
    import_deals(api, PIPEDRIVE)
    assert list_deals("stage__name", "status", "lost_reason", "contact__display_name") == [
        ("Won", "won", "", "Sam Okafor"),
        ("Lost", "lost", "No budget", "Hill & Co"),
        ("Proposal", "open", "", "Priya Shah"),
    ]


def test_old_win_keeps_its_date(api):
    import_deals(api, PIPEDRIVE)
    deal = Deal.objects.get(status="won")
    assert (deal.created_at.date(), deal.stage_entered_at.date()) == (
        date(2025, 3, 10),
        date(2025, 3, 21),
    )


def test_draft_lists_each_stage_with_its_guess(api):
    stages = upload_deals(api, "Deal,Status\nA,Ganada\nB,Not qualified\nC,Ganada")["stages"]
    assert stages == [
        {"value": "Ganada", "id": str(get_stage("Won").id)},
        {"value": "Not qualified", "id": None},
    ]


def test_chosen_stage_replaces_the_guess(api):
    import_deals(api, "Deal,Stage\nLoft,Demo", stageIds={"Demo": get_stage("Proposal").id})
    assert list_deals("stage__name") == [("Proposal",)]


def test_stage_of_another_pipeline_is_rejected(api):
    pipeline = api.post("/pipelines", {"name": "Rentals"}).json()
    path = f"/deal-imports/{upload_deals(api, HUBSPOT)['id']}/start"
    body = {"pipelineId": pipeline["id"], "stageIds": {"Closed Won": get_stage("Won").id}}
    assert api.post(path, body).status_code == 400


def test_deals_go_to_the_chosen_pipeline(api):
    pipeline = api.post("/pipelines", {"name": "Rentals"}).json()
    import_deals(api, HUBSPOT, pipelineId=pipeline["id"])
    assert set(list_deals("pipeline__name", "stage__pipeline__name")) == {("Rentals", "Rentals")}


def test_owner_is_matched_or_else_is_the_importer(api, owner):
    maya = create_member("admin").user
    import_deals(api, f"Deal,Owner\nA,{maya.email}\nB,TEST ADMIN\nC,Nobody")
    assert list_deals("owner_id") == [(maya.id,), (maya.id,), (owner.user_id,)]


def test_one_unambiguous_cell_settles_the_whole_file(api):
    import_deals(api, "Deal;Amount;Close date\nA;1.234;03/04/2027\nB;10,5;25/04/2027")
    assert list_deals("value", "close_date")[0] == (1234, date(2027, 4, 3))


def test_ambiguous_file_does_not_start(api):
    draft = upload_deals(api, "Deal,Close date\nA,2027-01-01\nB,03/04/2027")
    (message,) = api.post(f"/deal-imports/{draft['id']}/start").json()["fields"]["dateOrder"]
    assert message.startswith("Line 3: “03/04/2027” can be read day first or month first.")


def test_chosen_formats_settle_an_ambiguous_file(api):
    content = "Deal,Amount,Close date\nA,1.234,03/04/2027"
    import_deals(api, content, dateOrder="month_first", decimalSeparator="comma")
    assert list_deals("value", "close_date") == [(1234, date(2027, 3, 4))]


def test_header_can_name_the_currency(api):
    import_deals(api, "Deal,Amount (JPY)\nLoft,1500")
    assert list_deals("value", "currency") == [(1500, "JPY")]


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("A,lots,,", "Amount: “lots” is not an amount."),
        ("A,-5,,", "Amount: A deal’s value cannot be negative."),
        ("A,€5,USD,", "Amount: “€5” does not match"),
        ("A,5,Doubloons,", "“Doubloons” is not a currency."),
        ("A,5,,soon", "Close date: “soon” is not a date."),
        ("Total,5,,", "This row is a total, not a deal."),
        (",5,,", "This row has neither a title nor a contact."),
    ],
)
def test_bad_row_fails_alone(api, row, cause):
    result = import_deals(api, f"Deal,Amount,Currency,Close date\n{row}\nB,5,,")
    (error,) = result["errors"]
    assert (result["createdCount"], error["line"], error["message"][: len(cause)]) == (1, 2, cause)


def test_custom_money_takes_the_rows_currency(api):
    CustomFieldFactory(record_type="deal", key="fee", value_type="money")
    import_deals(api, "Deal - Title,Deal - Currency,Deal - Fee\nLoft,GBP,20")
    assert list_deals("custom_values") == [({"fee": {"amount": "20.00", "currency": "GBP"}},)]


def test_open_deal_counts_for_its_contacts_score(api):
    import_deals(api, HUBSPOT)
    assert list(Contact.objects.filter(has_open_deal=True).values_list("email")) == [
        ("ana@example.com",)
    ]


def test_import_starts_no_workflow(api):
    enable_workflow(api, "deal.created", CREATE_TASK)
    import_deals(api, HUBSPOT)
    assert list_task_titles() == []
