import re

import pytest
from django.db import connection
from django.db.models import UniqueConstraint
from django.utils import timezone

from dev.demo import load_demo_data
from onefold.accounts.models import Member
from onefold.bulk_actions.tests.factories import BulkActionFactory
from onefold.campaigns.models import CampaignRecipient
from onefold.campaigns.tests.factories import CampaignFactory, RecipientFactory
from onefold.commands.models import Command
from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.core.events import record_event
from onefold.core.models import Event, Organization
from onefold.core.relations import list_organization_rows, list_references, list_tenant_models
from onefold.core.tenancy import organization_scope
from onefold.courses.models import Certificate, Enrollment, LessonCompletion
from onefold.courses.tests import factories as courses
from onefold.deals.tests.factories import DealFactory
from onefold.duplicates.models import DistinctPair
from onefold.inbox.models import Thread
from onefold.inbox.tests.factories import MessageFactory, ThreadFactory
from onefold.notifications.tests.factories import NotificationFactory
from onefold.scheduling.models import Attendee
from onefold.scheduling.tests.factories import MeetingFactory
from onefold.workflows.models import WorkflowRun
from onefold.workflows.tests.factories import WorkflowFactory, WorkflowRunFactory
from tests.support import get_results, sign_in

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# The columns that record the merge itself, or what was sent before it.
HISTORY_COLUMNS = {
    "contacts.ContactAlias.id",
    "core.IdempotencyRecord.response_body",
    "webhooks.WebhookDelivery.body",
}


def find_columns(ids):
    """Name each column, of any type in any tenant table, whose text contains one of `ids`."""
    texts = {str(each) for each in ids}
    columns = set()
    for model in list_tenant_models():
        for row in list_organization_rows(model).values():
            if model is Event and row["type"] == "contact.merged":
                del row["data"]["sourceId"]
            columns |= {
                f"{model._meta.label}.{name}"
                for name, value in row.items()
                if texts.intersection(UUID_PATTERN.findall(str(value)))
            }
    return columns - HISTORY_COLUMNS


def list_foreign_key_columns():
    return {f"{field.model._meta.label}.{field.attname}" for field in list_references(Contact)}


def test_merge_leaves_no_row_pointing_at_the_merged_contact(db):
    load_demo_data()
    with organization_scope(Organization.objects.get(name="Harbor Realty").id):
        client = sign_in(Member.objects.get(role=Role.OWNER))
        Contact.including_deleted.update(deleted_at=None)
        first_id, second_id, *_others = source_ids = list(
            Contact.objects.values_list("id", flat=True)
        )
        DistinctPair.objects.create(contact_id=first_id, other_contact_id=second_id)
        client.post(f"/contacts/{first_id}/merge", {"sourceId": ContactFactory().id})
        # A foreign key without a demo row would pass unchecked.
        assert list_foreign_key_columns() - find_columns(source_ids) == set()
        target = ContactFactory()
        for source_id in source_ids:
            Contact.objects.filter(id=target.id).update(additional_emails=[], additional_phones=[])
            response = client.post(f"/contacts/{target.id}/merge", {"sourceId": source_id})
            assert response.status_code == 200, response.content
        connection.check_constraints()
        assert find_columns(source_ids) == set()
        # The rows moved, and were not deleted with their contact.
        assert list_foreign_key_columns() - find_columns([target.id]) == {
            "duplicates.DistinctPair.contact_id",
            "duplicates.DistinctPair.other_contact_id",
        }


def test_each_unique_constraint_on_a_contact_has_a_merge_rule():
    labels = {
        field.model._meta.label
        for field in list_references(Contact)
        if field.unique
        or any(field.name in names for names in field.model._meta.unique_together)
        or any(
            isinstance(constraint, UniqueConstraint) and field.name in constraint.fields
            for constraint in field.model._meta.constraints
        )
    }
    assert labels == {"courses.Enrollment", "scheduling.Attendee"}


def test_ids_outside_foreign_keys_are_replaced(actor, target, source, merge):
    steps = [{"type": "create_task", "params": {"contactId": str(source.id)}}]
    record_event(actor, "restored", source)
    NotificationFactory(resource="contacts", record_id=source.id)
    WorkflowRunFactory(workflow=WorkflowFactory(steps=steps), steps=steps, contact=ContactFactory())
    WorkflowRunFactory(contact=source, trigger_key=f"day {source.id}", data={"id": str(source.id)})
    Command.objects.create(user_id=actor.user_id, actions=steps)
    columns = find_columns([source.id])
    merge()
    assert find_columns([source.id]) == set()
    assert columns <= find_columns([target.id])


def test_bulk_selection_of_the_source_does_not_select_the_survivor(target, source, merge):
    BulkActionFactory(status="running", contact_ids=[source.id])
    merge()
    assert "bulk_actions.BulkAction.contact_ids" not in find_columns([source.id, target.id])


def test_deleted_deal_moves(target, source, merge):
    deal = DealFactory(contact=source, deleted_at=timezone.now())
    merge()
    deal.refresh_from_db()
    assert deal.contact == target


def test_shared_meeting_keeps_one_attendee(target, source, merge):
    meeting = MeetingFactory()
    Attendee.objects.bulk_create(
        Attendee(meeting=meeting, contact=each) for each in (target, source)
    )
    merge()
    assert Attendee.objects.get().contact == target


def test_enrollments_combine_their_progress(api, target, source, merge):
    course = courses.CourseFactory()
    shared_lesson = courses.LessonFactory(course=course)
    for contact in (target, source):
        enrollment = courses.EnrollmentFactory(course=course, contact=contact)
        for lesson in (shared_lesson, courses.LessonFactory(course=course)):
            LessonCompletion.objects.create(enrollment=enrollment, lesson=lesson)
    merge()
    assert get_results(api, "/enrollments", field="progress") == [100]


def test_both_certificates_of_one_course_stay_valid(target, source, merge):
    course = courses.CourseFactory()
    for contact in (target, source):
        enrollment = courses.EnrollmentFactory(course=course, contact=contact)
        courses.CertificateFactory(enrollment=enrollment, contact=contact)
    merge()
    assert Certificate.objects.filter(contact=target, revoked_at=None).count() == 2
    assert Enrollment.objects.get().certificates.count() == 1


@pytest.mark.parametrize(
    ("statuses", "expected_statuses"),
    [
        (["pending", "delivered"], ["delivered"]),
        (["skipped", "pending"], ["pending"]),
        (["delivered", "delivered"], ["delivered", "delivered"]),
    ],
)
def test_campaign_keeps_the_attempted_recipient_rows(
    target, source, merge, statuses, expected_statuses
):
    campaign = CampaignFactory()
    for contact, status in zip((target, source), statuses, strict=True):
        RecipientFactory(campaign=campaign, contact=contact, status=status)
    merge()
    assert [row.status for row in CampaignRecipient.objects.all()] == expected_statuses


def test_portal_conversations_become_one(api, target, source, merge):
    for contact in (target, source):
        MessageFactory(thread=ThreadFactory(channel="chat", contact=contact), contact=contact)
    merge()
    assert len(get_results(api, f"/threads/{Thread.objects.get().id}/messages")) == 2


def test_notification_follows_a_combined_conversation(target, source, merge):
    kept, duplicate = (ThreadFactory(channel="chat", contact=each) for each in (target, source))
    notification = NotificationFactory(contact=source, record_id=duplicate.id)
    merge()
    notification.refresh_from_db()
    assert notification.record_id == kept.id


def test_survivor_continues_one_run_of_a_sequence(target, source, merge):
    values = {"workflow": WorkflowFactory(), "status": "waiting", "due_at": timezone.now()}
    for contact in (target, source):
        WorkflowRunFactory(contact=contact, trigger_key=f"day {contact.id}", **values)
    merge()
    assert sorted(run.status for run in WorkflowRun.objects.all()) == ["stopped", "waiting"]
