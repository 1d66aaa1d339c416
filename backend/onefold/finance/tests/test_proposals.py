from datetime import date

import pytest

from onefold.contacts.tests.factories import ContactFactory
from onefold.deals.tests.factories import DealFactory
from onefold.finance.models import Invoice, Proposal
from onefold.finance.public_views import get_version
from onefold.finance.tests.factories import ProposalFactory
from onefold.finance.tests.support import count_events, get_fields
from onefold.notifications.models import Notification


@pytest.fixture
def proposal(owner):
    return ProposalFactory(status="sent", owner_id=owner.user_id)


def post_response(visitor, proposal, response="accepted", **values):
    body = {"response": response, "version": get_version(proposal), "signed_name": "한글", **values}
    return visitor.post(proposal.public_url, body, format="multipart")


def post_proposal(api, **values):
    return api.post("/proposals", {"contactId": str(ContactFactory().id), **values}).json()


def test_body_is_sanitized(api):
    assert post_proposal(api, body="<p>Hi</p><script>x()</script>")["body"] == "<p>Hi</p>"


def test_total_without_lines_becomes_one_line(api):
    proposal = post_proposal(api, total="500")
    assert (proposal["total"], len(proposal["lines"])) == ("500.00", 1)


def test_sent_proposal_is_frozen(api, proposal):
    assert api.patch(f"/proposals/{proposal.id}", {"title": "x"}).status_code == 409


def test_draft_has_no_public_page(organization, visitor):
    assert visitor.get(ProposalFactory().public_url).status_code == 404


def test_accepting_keeps_the_name_and_time(api, visitor, proposal):
    post_response(visitor, proposal)
    status, name, responded_at = get_fields(api, proposal, "status", "signedName", "respondedAt")
    assert (status, name, bool(responded_at)) == ("accepted", "한글", True)


def test_accepting_notifies_the_owner(visitor, proposal):
    post_response(visitor, proposal)
    assert Notification.objects.get().record_id == proposal.id


def test_accepting_needs_a_name(api, visitor, proposal):
    post_response(visitor, proposal, signed_name=" ")
    assert get_fields(api, proposal, "status") == ("sent",)


def test_declining_keeps_the_reason(api, visitor, proposal):
    post_response(visitor, proposal, "declined", decline_reason="Too soon")
    assert get_fields(api, proposal, "status", "declineReason") == ("declined", "Too soon")


def test_first_response_is_final(api, visitor, proposal):
    for response in ("accepted", "accepted", "declined"):
        post_response(visitor, proposal, response)
    assert get_fields(api, proposal, "status") == ("accepted",)
    assert count_events("proposal.accepted") == 1


def test_expired_proposal_cannot_be_accepted(api, visitor, proposal):
    Proposal.objects.update(valid_until=date(2020, 1, 1))
    assert "has expired" in post_response(visitor, proposal).text
    assert get_fields(api, proposal, "status") == ("sent",)


def test_page_from_before_a_revision_cannot_accept(api, visitor, proposal):
    api.patch(f"/proposals/{proposal.id}", {"status": "draft"})
    api.patch(f"/proposals/{proposal.id}", {"title": "Larger plan", "status": "sent"})
    assert "has changed" in post_response(visitor, proposal).text
    assert get_fields(api, proposal, "status") == ("sent",)


def test_converting_wins_the_deal_and_creates_an_invoice(api):
    proposal = ProposalFactory(status="accepted", deal=DealFactory())
    invoice = api.post(f"/proposals/{proposal.id}/convert", {}).json()
    assert (invoice["status"], invoice["total"]) == ("draft", "110.00")
    assert get_fields(api, proposal.deal, "status") == ("won",)


def test_converting_can_leave_the_deal_open(api):
    proposal = ProposalFactory(status="accepted", deal=DealFactory())
    api.post(f"/proposals/{proposal.id}/convert", {"winDeal": False})
    assert get_fields(api, proposal.deal, "status") == ("open",)


def test_converting_twice_creates_one_invoice(api):
    proposal = ProposalFactory(status="accepted")
    for _ in range(2):
        api.post(f"/proposals/{proposal.id}/convert", {})
    assert Invoice.objects.count() == 1


def test_unanswered_proposal_cannot_be_converted(api, proposal):
    assert api.post(f"/proposals/{proposal.id}/convert", {}).status_code == 409


def test_accepted_proposal_cannot_be_deleted(api):
    assert api.delete(f"/proposals/{ProposalFactory(status='accepted').id}").status_code == 409
