"""The first-run checklist of an organization. Its steps are derived from the data."""

from django.db.models import Exists

from onefold.accounts.models import Member, MemberStatus
from onefold.contacts.models import Contact
from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.models import Organization
from onefold.providers.models import Provider, ProviderKind, ProviderStatus
from onefold.scheduling.models import BookingPage

# Contacts with these sources are created by visitors, so they are no sign of an import.
VISITOR_SOURCES = ("booking", "email", "form", "sms")


def read_step_states(actor: Actor) -> dict[str, bool]:
    """Return whether each step is complete, with one query."""
    email_providers = Provider.objects.filter(kind=ProviderKind.EMAIL).exclude(
        status__in=[ProviderStatus.REFUSED, ProviderStatus.FAILED]
    )
    staff = Member.objects.filter(role__in=STAFF_ROLES).exclude(status=MemberStatus.REMOVED)
    states = Organization.objects.values(
        has_contacts=Exists(Contact.objects.exclude(source__in=VISITOR_SOURCES)),
        has_email=Exists(email_providers),
        has_booking_page=Exists(BookingPage.objects.filter(enabled=True)),
        has_team=Exists(staff.exclude(user=actor.user_id)),
    ).get(id=actor.organization.id)
    return {name: bool(is_complete) for name, is_complete in states.items()}


def close_checklist(organization: Organization) -> None:
    organization.shows_setup_checklist = False
    organization.save(update_fields=["shows_setup_checklist"])
