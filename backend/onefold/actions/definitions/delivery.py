"""Courses, the client portal and webhooks."""

from django.utils.translation import gettext_lazy as _

from onefold.actions.base import Action
from onefold.actions.parameters import CONTACT, OPTIONAL_CONTACT, Kind, Parameter
from onefold.contacts.models import Contact
from onefold.contacts.serializers import ContactSerializer
from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES, Actor
from onefold.core.serializers import Row
from onefold.courses import enrollments
from onefold.courses.models import Course
from onefold.deals.models import Deal
from onefold.deals.serializers import DealSerializer
from onefold.portal import access
from onefold.webhooks.services import queue_delivery


def enroll_learner(actor: Actor, values: Row) -> Course:
    course: Course = values["course"]
    enrollments.enroll_learner(actor, course, values["contact"])
    return course


def invite_client(actor: Actor, values: Row) -> Contact:
    contact: Contact = values["contact"]
    access.invite_client(actor, contact)
    return contact


def call_webhook(actor: Actor, values: Row) -> None:
    data: Row = {"message": values.get("message", ""), "contact": None, "deal": None}
    contact_id = None
    if deal := values.get("deal"):
        data["deal"] = DealSerializer.read_rows(Deal.objects.filter(id=deal.id))[0]
        contact_id = deal.contact_id
    if contact := values.get("contact"):
        data["contact"] = ContactSerializer.read_rows(Contact.objects.filter(id=contact.id))[0]
        contact_id = contact.id
    queue_delivery(values["webhook"], "workflow.called", data, contact_id)


ACTIONS = [
    Action(
        "enroll_learner",
        _("Enrol in a course"),
        "school-outline",
        (CONTACT, Parameter("courseId", Kind.COURSE, _("Course"), required=True)),
        enroll_learner,
        STAFF_ROLES,
    ),
    Action(
        "invite_client", _("Invite to the portal"), "account-key-outline", (CONTACT,), invite_client
    ),
    Action(
        "call_webhook",
        _("Call a webhook"),
        "webhook",
        (
            Parameter("webhookId", Kind.WEBHOOK, _("Webhook"), required=True),
            Parameter("message", Kind.LONG_TEXT, _("Message"), max_length=2000),
            OPTIONAL_CONTACT,
            Parameter("dealId", Kind.DEAL, _("Deal")),
        ),
        call_webhook,
        ADMIN_ROLES,
    ),
]
