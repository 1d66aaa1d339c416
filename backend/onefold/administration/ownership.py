"""The rule that an organization always keeps an owner."""

from uuid import UUID

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from onefold.accounts.models import Member, MemberStatus
from onefold.core.actors import Role
from onefold.core.errors import Conflict
from onefold.core.models import Organization


def lock_organization(organization_id: UUID) -> Organization:
    """Serialize changes of ownership, so that two owners cannot both leave."""
    return Organization.objects.select_for_update(no_key=True).get(id=organization_id)


def list_remaining_owners() -> QuerySet[Member]:
    """List the owners who have signed in and have not asked to be deleted."""
    return Member.objects.filter(
        role=Role.OWNER, status=MemberStatus.ACTIVE, user__deletion_due_at=None
    ).order_by("created_at")


def check_other_owner_remains(member: Member) -> None:
    if member.role == Role.OWNER and not list_remaining_owners().exclude(id=member.id).exists():
        message = _("%s would have no owner. Transfer ownership first.")
        raise Conflict(message % member.organization.name, "sole_owner")
