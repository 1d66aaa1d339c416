from datetime import timedelta

import pytest
from django.db.models import F

from onefold.core.actors import Role
from onefold.notifications.models import Notification
from onefold.workflows.models import WorkflowRun
from onefold.workflows.recipes import build_step
from onefold.workflows.tests.support import CREATE_TASK, enable_workflow, list_runs, post_contact
from tests.support import create_member, sign_in

# It fails, since these tests configure no email provider.
FAILING_STEP = build_step("send_email", body="Hi")


def test_failed_run_notifies_the_author(api):
    author = create_member(Role.MEMBER)
    workflow = enable_workflow(sign_in(author), "contact.created", FAILING_STEP)
    post_contact(api, email="ana@example.com")
    notification = Notification.objects.get(kind="workflow")
    assert notification.recipient_id == author.user_id
    assert [str(notification.record_id)] == list_runs(api, workflow, "id")


def test_failed_run_notifies_the_owners_once_the_author_has_lost_access(api, owner):
    author = create_member(Role.MEMBER)
    enable_workflow(sign_in(author), "contact.created", CREATE_TASK)
    api.patch(f"/members/{author.id}", {"role": "educator"})
    post_contact(api)
    assert Notification.objects.get(kind="workflow").recipient_id == owner.user_id


@pytest.mark.parametrize(("day_count", "expected_count"), [(0, 1), (2, 2)])
def test_only_the_first_failure_of_a_day_notifies(api, day_count, expected_count):
    enable_workflow(api, "contact.created", FAILING_STEP)
    post_contact(api, email="ana@example.com")
    WorkflowRun.objects.update(advanced_at=F("advanced_at") - timedelta(days=day_count))
    post_contact(api, email="ben@example.com")
    assert Notification.objects.filter(kind="workflow").count() == expected_count
