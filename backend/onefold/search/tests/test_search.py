import pytest

from onefold.attachments.tests.factories import AttachmentFactory
from onefold.contacts.tests.factories import ContactFactory, NoteFactory
from onefold.core.actors import Role
from onefold.core.tenancy import organization_scope
from onefold.deals.tests.factories import DealFactory
from onefold.finance.tests.factories import InvoiceFactory
from onefold.inbox.models import Message, ThreadParticipant
from onefold.inbox.tests.factories import ThreadFactory
from onefold.inbox.threads import add_message
from onefold.portal.tests.factories import PortalFileFactory
from onefold.scheduling.tests.factories import MeetingFactory
from onefold.search.snippets import build_snippet
from onefold.search.sources import SOURCES
from onefold.tasks.tests.factories import TaskFactory
from tests.support import create_member, get_results, sign_in


def search(client, query, **parameters):
    response = client.get("/search", {"query": query, **parameters})
    assert response.status_code == 200, response.content
    return {group["type"]: group["results"] for group in response.json()["groups"]}


def create_message(body, **thread_values):
    thread = ThreadFactory(**thread_values)
    add_message(thread, Message(channel=thread.channel, direction="in", body=body))
    return thread


def create_record_of_each_type():
    contact = ContactFactory(first_name="Álvaro")
    deal = DealFactory(title="Flat for Álvaro")
    task = TaskFactory(title="Call Álvaro")
    create_message("Álvaro here", contact=contact)
    NoteFactory(contact=contact, body="Met Álvaro")
    InvoiceFactory(contact=contact)
    AttachmentFactory(contact=contact, name="Álvaro.pdf")
    PortalFileFactory(contact=contact, name="Álvaro signed.pdf")
    MeetingFactory(transcript="Thanks, Álvaro.")
    return contact, deal, task


@pytest.mark.parametrize("query", ["alvaro", "ÁLVARO", "al"])
def test_finds_every_type_ignoring_case_and_accents(api, query):
    create_record_of_each_type()
    assert list(search(api, query)) == list(SOURCES)


def test_omits_deleted_records_and_those_of_deleted_contacts(api):
    for record in create_record_of_each_type():
        record.set_deleted(True)
    assert list(search(api, "alvaro")) == ["transcripts"]


def test_omits_other_organizations(api, other_organization):
    with organization_scope(other_organization.id):
        create_record_of_each_type()
    assert search(api, "alvaro") == {}


def test_educator_finds_only_own_records(organization):
    educator = create_member(Role.EDUCATOR)
    create_record_of_each_type()
    TaskFactory(title="Teach Álvaro", assignee=educator.user)
    groups = search(sign_in(educator), "alvaro")
    assert [row["title"] for rows in groups.values() for row in rows] == ["Teach Álvaro"]


def test_only_participant_finds_direct_message(api):
    member = create_member(Role.MEMBER)
    thread = create_message("Salary review", kind="direct", channel="chat", contact=None)
    ThreadParticipant.objects.create(thread=thread, user=member.user)
    assert search(api, "salary") == {}
    assert search(sign_in(member), "salary")["messages"][0]["recordId"] == str(thread.id)


def test_former_participant_no_longer_finds_direct_message(api, owner):
    thread = create_message("Salary review", kind="direct", channel="chat", contact=None)
    participant = ThreadParticipant.objects.create(thread=thread, user=owner.user)
    assert search(api, "salary")
    participant.delete()
    assert search(api, "salary") == {}


def test_queries_of_one_shape_have_their_own_results(api):
    DealFactory(title="Loft")
    TaskFactory(title="Call")
    assert [list(search(api, query)) for query in ("loft", "call")] == [["deals"], ["tasks"]]


def test_punctuation_alone_does_not_match_every_contact(api):
    ContactFactory()
    assert search(api, ",") == {}


def test_words_match_in_any_order(api):
    DealFactory(title="14 Alder Lane")
    assert list(search(api, "lane alder")) == ["deals"]


def test_digits_with_punctuation_match_text(api):
    create_message("Reference 2027-0042")
    assert list(search(api, "2027-0042")) == ["messages"]


def test_two_character_word_matches_inside_unspaced_text(api):
    TaskFactory(title="明日山田さんに電話")
    ContactFactory(first_name="山田太郎")
    assert list(search(api, "山田")) == ["contacts", "tasks"]


@pytest.mark.parametrize("query", ["(", "\\", ".", "c+"])
def test_short_word_is_not_a_regular_expression(api, query):
    create_record_of_each_type()
    assert "tasks" not in search(api, query)


def test_sql_wildcards_are_text(api):
    create_record_of_each_type()
    assert search(api, "a%o") == {}


def test_name_that_starts_with_query_is_first(api):
    for name in ("Adriana", "Alana", "Ana"):
        ContactFactory(first_name=name)
    assert search(api, "ana", limit=1)["contacts"][0]["title"] == "Ana"


def test_group_reports_rows_past_limit(api):
    TaskFactory.create_batch(2, title="Call back")
    (group,) = api.get("/search", {"query": "call", "limit": 1}).json()["groups"]
    assert (len(group["results"]), group["hasMore"]) == (1, True)


def test_type_narrows_to_one_group(api):
    create_record_of_each_type()
    assert list(search(api, "alvaro", type="notes")) == ["notes"]


def test_blank_query_finds_nothing(api):
    ContactFactory()
    assert search(api, " ") == {}


def test_search_is_one_query_after_authentication(api, django_assert_num_queries):
    with django_assert_num_queries(2):
        search(api, "alvaro")


def test_matching_company_is_listed_once(api):
    ContactFactory.create_batch(2, company="Northwind")
    ContactFactory(first_name="North", company="Acme")
    assert api.get("/search", {"query": "north"}).json()["companies"] == ["Northwind"]


@pytest.mark.parametrize("filler", ["word ", "Straße ", "e\u0301 ", "山田"])
def test_snippet_contains_match_deep_in_text(filler):
    snippet = build_snippet(filler * 500 + "Álvaro " + filler * 500, ["alvaro"])
    assert "Álvaro" in snippet[:40]


def test_company_summary_sums_each_currency(api):
    contact = ContactFactory(company="Álvarez")
    DealFactory(contact=contact, value=100, currency="USD")
    DealFactory(contact=ContactFactory(company="ALVAREZ"), value=100, currency="JPY")
    DealFactory(value=5)
    summary = api.get("/companies/summary", {"name": "alvarez"}).json()
    assert summary["contactCount"] == 2
    assert [total["currency"] for total in summary["openTotals"]] == ["JPY", "USD"]


def test_deals_filter_by_company(api):
    deal = DealFactory(contact=ContactFactory(company="Álvarez"))
    DealFactory()
    assert get_results(api, "/deals", {"company": "alvarez"}, "id") == [str(deal.id)]
