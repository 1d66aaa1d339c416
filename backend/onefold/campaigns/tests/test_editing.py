import pytest

from onefold.campaigns.export_rules import skip_overdue_work
from onefold.campaigns.tests.factories import BuyerFactory, CampaignFactory, SmsCampaignFactory
from onefold.campaigns.tests.support import read_campaign, run_action
from onefold.inbox.consent import suppress_address
from tests.support import get_results


def test_create_rejects_an_sms_of_500_characters(api):
    response = api.post("/campaigns", {"channel": "sms", "body": "a" * 500})

    assert response.status_code == 400
    assert "480" in response.json()["fields"]["body"][0]


def test_create_accepts_an_sms_of_480_characters_as_plain_text(api):
    body = "<3 & " + "😀" * 475

    assert api.post("/campaigns", {"channel": "sms", "body": body}).json()["body"] == body


def test_changing_the_channel_applies_the_sms_limit(api):
    campaign = CampaignFactory(body="a" * 500)

    assert api.patch(f"/campaigns/{campaign.id}", {"channel": "sms"}).status_code == 400


def test_create_sanitizes_an_email_body(api):
    response = api.post("/campaigns", {"body": "<p onclick='run()'>Hi</p><script>run()</script>"})

    assert response.json()["body"] == "<p>Hi</p>"


@pytest.mark.parametrize("field", ["subject", "body"])
def test_create_rejects_an_unknown_merge_field(api, field):
    response = api.post("/campaigns", {field: "Hi {{nickname}}"})

    assert list(response.json()["fields"]) == [field]


def test_update_rejects_a_campaign_that_has_started(api):
    campaign = CampaignFactory(status="paused")

    assert api.patch(f"/campaigns/{campaign.id}", {"subject": "New"}).status_code == 409


def test_delete_rejects_a_sending_campaign(api):
    assert api.delete(f"/campaigns/{CampaignFactory(status='sending').id}").status_code == 409


def test_duplicate_creates_a_draft_with_the_same_content(api):
    campaign = CampaignFactory(status="sent", stats={"sent": 4})

    copy = run_action(api, campaign, "duplicate")

    assert (copy["name"], copy["status"]) == ("Copy of Spring listings", "draft")
    assert (copy["subject"], copy["stats"]["sent"]) == (campaign.subject, 0)


def test_search_matches_the_name_without_accents(api):
    CampaignFactory(name="Campaña")
    CampaignFactory(name="Other")

    assert get_results(api, "/campaigns", {"search": "campana"}, "name") == ["Campaña"]


def test_audience_names_who_is_excluded_and_why(api):
    BuyerFactory(email="ana@example.com")
    BuyerFactory(email="ana@example.com")
    BuyerFactory(tags=["seller"])
    BuyerFactory(first_name="Lucas", email="")
    BuyerFactory(email_subscribed=False)
    suppress_address("email", BuyerFactory().email)

    audience = api.get("/campaigns/audience", {"channel": "email", "tag": "buyer"}).json()

    exclusions = {each["reason"]: each for each in audience["exclusions"]}
    assert audience["recipientCount"] == 1
    assert exclusions.keys() == {"duplicate", "no_email", "unsubscribed", "suppressed"}
    assert exclusions["no_email"]["contacts"][0]["displayName"] == "Lucas"


def test_preview_escapes_a_contacts_values(api):
    BuyerFactory(first_name="<b>Ana")

    preview = api.get(f"/campaigns/{CampaignFactory().id}/preview").json()

    assert preview["subject"] == "New homes, <b>Ana"
    assert preview["body"].startswith("<p>Hi &lt;b&gt;Ana,")


def test_preview_percent_encodes_a_value_in_a_link(api):
    BuyerFactory(company="A&B #1")
    campaign = CampaignFactory(body='<a href="https://example.com/?c={{company}}">Go</a>')

    assert "?c=A%26B%20%231" in api.get(f"/campaigns/{campaign.id}/preview").json()["body"]


@pytest.mark.parametrize("language", ["en", "es"])
def test_every_starter_template_can_be_saved(api, language):
    response = api.get("/campaigns/templates", headers={"Accept-Language": language})

    templates = [{**each, "id": None} for each in response.json()["results"]]
    bodies = [{name: value for name, value in each.items() if value} for each in templates]
    assert {api.post("/campaigns", body).status_code for body in bodies} == {201}


def test_test_email_goes_to_the_caller_only(api, owner, campaign, email_standin):
    BuyerFactory(first_name="Ana")

    run_action(api, campaign, "test")

    (email,) = email_standin.received
    assert (email["to"], email["subject"]) == ([owner.user.email], "[Test] New homes, Ana")
    assert read_campaign(api, campaign)["status"] == "draft"


def test_test_sms_goes_to_a_number_in_national_format(api, sms_campaign, sms_standin):
    run_action(api, sms_campaign, "test", {"to": "(202) 555-0117"})

    (text,) = sms_standin.received
    assert (text["To"], text["Body"]) == ("+12025550117", "Hi there & family")


def test_test_reports_a_refused_key(api, campaign, email_standin):
    email_standin.fail_next("refused")

    assert api.post(f"/campaigns/{campaign.id}/test").json()["code"] == "provider_refused"


def test_restore_stops_campaigns_that_could_send_again(api, actor):
    campaigns = [CampaignFactory(status="scheduled"), SmsCampaignFactory(status="sending")]

    skip_overdue_work(actor)

    assert [read_campaign(api, each)["status"] for each in campaigns] == ["draft", "paused"]
