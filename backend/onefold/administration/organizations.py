from typing import Any

from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _

from onefold.accounts.models import Member
from onefold.accounts.sessions import get_or_create_user
from onefold.contacts.normalization import normalize_email
from onefold.core.actors import ALL_ROLES, STAFF_ROLES, Actor, Role
from onefold.core.events import build_organization_event, save_events
from onefold.core.models import Organization, SubscriptionStatus
from onefold.core.realtime import publish_change, reauthorize_sockets
from onefold.core.regions import get_country_currency
from onefold.core.relations import list_hooks
from onefold.core.tenancy import organization_scope
from onefold.core.text import to_camel_case
from onefold.deals.pipelines import create_pipeline
from onefold.files.cleanup import release_files


@transaction.atomic
def create_organization(owner_email: str, owner_name: str = "", **values: Any) -> Organization:
    """Create an active organization with its owner and its default pipeline."""
    organization = Organization(**values, shows_setup_checklist=True)
    if "currency" not in values:
        organization.currency = get_country_currency(organization.country)
    organization.full_clean()
    with organization_scope(organization.id), translation.override(organization.locale):
        organization.save()
        owner = get_or_create_user(normalize_email(owner_email), owner_name)
        Member.objects.create(user=owner, role=Role.OWNER)
        create_pipeline(Actor(organization, owner.id, source="system"), {"name": _("Sales")})
    return organization


def record_organization_event(actor: Actor, verb: str, **data: Any) -> None:
    save_events([build_organization_event(actor, f"organization.{verb}", "organization", **data)])
    # Guests also show the organization's name and subscription status.
    publish_change("organization", actor.organization.id, roles=ALL_ROLES - STAFF_ROLES)


@transaction.atomic
def update_organization(actor: Actor, values: dict[str, Any]) -> None:
    organization = actor.organization
    changed_names = [name for name in values if getattr(organization, name) != values[name]]
    if changed_names:
        previous_logo_id = organization.logo_id
        for name in changed_names:
            setattr(organization, name, values[name])
        organization.save(update_fields=changed_names)
        if previous_logo_id and "logo" in changed_names:
            release_files([previous_logo_id])
        if "requires_two_step" in changed_names:
            staff = Member.objects.filter(role__in=STAFF_ROLES, user__has_two_step=False)
            for user_id in staff.values_list("user_id", flat=True):
                reauthorize_sockets(user_id)
        record_organization_event(actor, "updated", fields=list(map(to_camel_case, changed_names)))


@transaction.atomic
def skip_overdue_work(organization: Organization) -> None:
    """Skip what fell due since an export or a backup was made: the original may have done it."""
    with organization_scope(organization.id), translation.override(organization.locale):
        for skip_module_work in list_hooks("export_rules", "skip_overdue_work"):
            skip_module_work(Actor(organization, source="system"))


@transaction.atomic
def set_subscription_status(organization: Organization, status: str) -> None:
    if organization.awaits_activation and status == SubscriptionStatus.ACTIVE:
        skip_overdue_work(organization)
        organization.awaits_activation = False
    organization.subscription_status = status
    organization.save(update_fields=["subscription_status", "awaits_activation"])
    with organization_scope(organization.id):
        actor = Actor(organization, source="system")
        record_organization_event(actor, "subscription_changed", status=status)
