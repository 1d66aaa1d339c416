from typing import Any

from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _

from onefold.accounts.models import Member
from onefold.accounts.sessions import get_or_create_user
from onefold.contacts.normalization import normalize_email
from onefold.core.actors import Actor, Role
from onefold.core.models import Organization
from onefold.core.realtime import publish_event
from onefold.core.regions import get_country_currency
from onefold.core.tenancy import organization_scope
from onefold.deals.pipelines import create_pipeline


@transaction.atomic
def create_organization(owner_email: str, owner_name: str = "", **values: Any) -> Organization:
    """Create an active organization with its owner and its default pipeline."""
    organization = Organization(**values)
    if "currency" not in values:
        organization.currency = get_country_currency(organization.country)
    organization.full_clean()
    with organization_scope(organization.id), translation.override(organization.locale):
        organization.save()
        owner = get_or_create_user(normalize_email(owner_email), owner_name)
        Member.objects.create(user=owner, role=Role.OWNER)
        create_pipeline(Actor(organization, owner.id, source="system"), {"name": _("Sales")})
    return organization


def set_subscription_status(organization: Organization, status: str) -> None:
    organization.subscription_status = status
    organization.save(update_fields=["subscription_status"])
    with organization_scope(organization.id):
        change = {"type": "record.changed", "resource": "organization", "id": organization.id}
        publish_event(change, roles=Role)
