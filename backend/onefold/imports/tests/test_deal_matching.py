from datetime import date

import pytest

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.deals.models import Deal
from onefold.deals.tests.factories import DealFactory, get_stage
from onefold.exports.tests.archives import export_entries
from onefold.imports import job
from onefold.imports.models import DealImport
from onefold.imports.tests.support import FIXTURE_DIRECTORY, import_deals, upload_deals

HEADER = "Deal,Contact,Email,Phone,Company\n"
REPEATED_JOBS = "Deal,Contact,Amount\nService,Ana Ruiz,80\nService,Ana Ruiz,80"


def create_ana(**values):
    return ContactFactory(**{"first_name": "Ana", "last_name": "Ruiz", "email": "", **values})


@pytest.mark.parametrize(
    "row", ["Loft,A. R.,ANA@example.com,,", "Loft,,,(202) 555-0117,", "Loft,ana RUÍZ,,,"]
)
def test_contact_is_matched_by_email_phone_or_name(api, row):
    contact = create_ana(email="ana@example.com", phone="+12025550117")
    import_deals(api, HEADER + row)
    assert (Deal.objects.get().contact, Contact.objects.get().first_name) == (contact, "Ana")


def test_namesake_with_another_email_is_a_new_contact(api):
    create_ana(email="ana@example.com")
    result = import_deals(api, HEADER + "Loft,Ana Ruiz,other@example.com,,")
    assert result["createdContactCount"] == 1


def test_ambiguous_name_is_a_row_error(api):
    create_ana(), create_ana()
    (error,) = import_deals(api, HEADER + "Loft,Ana Ruiz,,,")["errors"]
    assert error["message"].startswith("Several contacts are called “Ana Ruiz”.")


def test_company_distinguishes_contacts_with_the_same_name(api):
    _other, expected = create_ana(company="Globex"), create_ana(company="Acme")
    import_deals(api, HEADER + "Loft,Ana Ruiz,,,ACME")
    assert Deal.objects.get().contact == expected


def test_new_contact_inherits_a_deleted_contacts_opt_out(api):
    create_ana(email="ana@example.com", email_subscribed=False).set_deleted(True)
    import_deals(api, HEADER + "Loft,Ana Ruiz,ana@example.com,,")
    assert not Contact.objects.get().email_subscribed


@pytest.mark.parametrize(
    "content",
    [(FIXTURE_DIRECTORY / "hubspot-deals.csv").read_bytes(), REPEATED_JOBS],
    ids=["with ids", "identical rows"],
)
def test_same_file_adds_nothing(api, content):
    row_count = import_deals(api, content)["rowCount"]
    result = import_deals(api, content)
    assert (Deal.objects.count(), result["unchangedCount"]) == (row_count, row_count)


def test_later_export_changes_only_the_cells_that_changed(api):
    import_deals(api, "ID,Deal,Stage,Amount\n7,Loft,New,100")
    api.patch(f"/deals/{Deal.objects.get().id}", {"stageId": get_stage("Proposal").id})
    import_deals(api, "ID,Deal,Stage,Amount\n7,Loft,New,250")
    assert list(Deal.objects.values_list("stage__name", "value")) == [("Proposal", 250)]


def test_later_export_closes_a_deal_on_its_won_date(api):
    import_deals(api, "ID,Deal,Status,Won time\n7,Loft,Open,")
    import_deals(api, "ID,Deal,Status,Won time\n7,Loft,Won,2024-03-14")
    assert Deal.objects.get().stage_entered_at.date() == date(2024, 3, 14)


def test_changed_amount_keeps_the_files_currency(api):
    import_deals(api, "ID,Deal,Amount,Currency\n7,Loft,100,EUR")
    api.patch(f"/deals/{Deal.objects.get().id}", {"value": "16000", "currency": "JPY"})
    import_deals(api, "ID,Deal,Amount,Currency\n7,Loft,250,EUR")
    assert list(Deal.objects.values_list("value", "currency")) == [(250, "EUR")]


@pytest.mark.parametrize("row", ["7,Loft,Ana Ruiz,Open,250", "7,Loft,Ana Ruiz,Won,100"])
def test_later_export_requests_no_ai_score(api, row):
    header = "ID,Deal,Contact,Status,Amount\n"
    import_deals(api, header + "7,Loft,Ana Ruiz,Open,100")
    import_deals(api, header + row)
    assert Contact.objects.get().ai_score_due_at is None


def test_same_id_with_another_title_is_another_deal(api):
    import_deals(api, "ID,Deal\n1,Loft")
    import_deals(api, "ID,Deal\n1,Garage")
    assert Deal.objects.count() == 2


def test_deleted_deal_is_imported_anew(api):
    import_deals(api, "Deal,Amount\nLoft,5")
    Deal.objects.get().set_deleted(True)
    assert import_deals(api, "Deal,Amount\nLoft,5")["createdCount"] == 1


def test_own_export_adds_nothing(api):
    DealFactory(value=5)
    result = import_deals(api, export_entries()["csv/deals.csv"])
    assert (result["unchangedCount"], Deal.objects.count(), Contact.objects.count()) == (1, 1, 1)


def test_resumed_job_imports_a_repeated_row(api):
    import_deals(api, REPEATED_JOBS.rpartition("\n")[0])
    draft = DealImport.objects.get(id=upload_deals(api, REPEATED_JOBS)["id"])
    DealImport.objects.filter(id=draft.id).update(created_count=1, due_at=draft.created_at)
    job.run_import(draft.id)
    assert Deal.objects.count() == 2
