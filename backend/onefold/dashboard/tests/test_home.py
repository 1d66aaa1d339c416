from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.deals.tests.factories import DealFactory, get_stage
from onefold.tasks.tests.factories import TaskFactory
from tests.support import create_member, sign_in


def test_hot_leads_are_the_top_five_from_70(api):
    for score in (69, 70, 71, 72, 73, 74, 75):
        Contact.objects.filter(id=ContactFactory().id).update(score=score)
    assert [lead["score"] for lead in api.get("/home").json()["hotLeads"]] == [75, 74, 73, 72, 71]


def test_today_lists_my_open_tasks_that_are_due(api, owner):
    now = timezone.now()
    TaskFactory(title="Today", assignee=owner.user, due_at=now)
    TaskFactory(title="Overdue", assignee=owner.user, due_at=now - timedelta(days=2))
    TaskFactory(assignee=owner.user, due_at=now + timedelta(days=2))
    TaskFactory(assignee=owner.user, due_at=now, done=True)
    TaskFactory(due_at=now)
    titles = [task["title"] for task in api.get("/home").json()["todayTasks"]]
    assert titles == ["Overdue", "Today"]


def test_open_deal_value_omits_won_deals(api):
    DealFactory(value=Decimal("100.00"))
    DealFactory(value=Decimal("900.00"), stage=get_stage("Won"))
    expected = {"count": 1, "totals": [{"amount": "100.00", "currency": "USD"}]}
    assert api.get("/home").json()["openDeals"] == expected


def test_educator_sees_no_sales_sections(organization):
    home = sign_in(create_member(Role.EDUCATOR)).get("/home").json()
    assert (home["openDeals"], home["hotLeads"]) == (None, None)
