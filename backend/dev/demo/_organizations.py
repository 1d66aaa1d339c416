"""The demo organizations and users. dev/demoAccounts.json lists the same addresses for the app."""

import os
from dataclasses import dataclass
from datetime import datetime, time, timedelta

from django.utils import timezone

from onefold.accounts.models import Member
from onefold.accounts.sessions import accept_invitations, get_or_create_user
from onefold.administration.organizations import create_organization
from onefold.contacts.models import Contact
from onefold.contacts.services import create_contact
from onefold.core.actors import Actor, Role
from onefold.core.models import Organization, SubscriptionStatus
from onefold.core.tenancy import organization_scope

OWNER_EMAIL = "maya@harbor.example"
STAFF = {
    Role.OWNER: (OWNER_EMAIL, "Maya Chen"),
    Role.ADMIN: ("sam@harbor.example", "Sam Okafor"),
    Role.MEMBER: ("leo@harbor.example", "Leo Novak"),
    Role.EDUCATOR: ("ines@harbor.example", "Inés Duarte"),
}
OTHER_ORGANIZATIONS = [
    ("Blank Slate Studio", "nia@blankslate.example", "Nia Brooks", SubscriptionStatus.ACTIVE),
    ("Fern Coaching", "paul@fern.example", "Paul Adler", SubscriptionStatus.PAST_DUE),
    ("Oakline Plumbing", "rita@oakline.example", "Rita Sousa", SubscriptionStatus.INACTIVE),
]


@dataclass(frozen=True)
class Demo:
    organization: Organization
    actors: dict[Role, Actor]

    @property
    def owner(self) -> Actor:
        return self.actors[Role.OWNER]

    def get_contact(self, first_name: str) -> Contact:
        return Contact.objects.filter(first_name=first_name).earliest("created_at")

    def get_time(self, day_offset: int, hour: int = 9, minute: int = 0) -> datetime:
        day = timezone.localdate() + timedelta(days=day_offset)
        return datetime.combine(day, time(hour, minute), self.organization.tzinfo)


def create_demo_organizations() -> Demo:
    for name, email, owner_name, status in OTHER_ORGANIZATIONS:
        other = create_organization(email, owner_name, name=name, subscription_status=status)
        if not other.is_active:
            with organization_scope(other.id):
                values = {"first_name": "Jo", "last_name": "Park", "email": "jo@example.com"}
                create_contact(Actor(other), values)
    organization = create_organization(
        *STAFF[Role.OWNER],
        name="Harbor Realty",
        address="12 Quay Street\nPortland, ME 04101",
        time_zone=os.environ.get("DEMO_TIME_ZONE", "UTC"),
    )
    actors = {}
    with organization_scope(organization.id):
        for role, (email, name) in STAFF.items():
            user = get_or_create_user(email, name)
            Member.objects.get_or_create(user=user, role=role)
            accept_invitations(user.id)
            actors[role] = Actor(organization, user.id, role)
    return Demo(organization, actors)
