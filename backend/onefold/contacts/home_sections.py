from django.db.models import QuerySet

from onefold.contacts.models import Contact
from onefold.contacts.scoring import HOT_SCORE
from onefold.contacts.serializers import ContactSerializer
from onefold.core.actors import TEAM_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import Row

HOT_LEAD_COUNT = 5


def list_hot_leads() -> QuerySet[Contact]:
    return Contact.objects.filter(score__gte=HOT_SCORE).order_by("-score", "-id")[:HOT_LEAD_COUNT]


@home_section("hotLeads", ContactSerializer(many=True, allow_null=True), TEAM_ROLES)
def read_hot_leads(actor: Actor) -> list[Row]:
    return ContactSerializer.fetch_rows(list_hot_leads)
