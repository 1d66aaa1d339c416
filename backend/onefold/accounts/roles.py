from django.utils.translation import gettext as _
from rest_framework.exceptions import PermissionDenied

from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES, Actor, Role
from onefold.core.models import Organization

STAFF_ROLE_CHOICES = [role.value for role in Role if role in STAFF_ROLES]


def list_grantable_roles(role: str | None) -> frozenset[Role]:
    """List the roles that `role` may give to, or take from, a member or an API key."""
    if role == Role.OWNER:
        return STAFF_ROLES
    return STAFF_ROLES - {Role.OWNER} if role in ADMIN_ROLES else frozenset()


def check_grantable(actor: Actor, *roles: str) -> None:
    if not list_grantable_roles(actor.role).issuperset(roles):
        raise PermissionDenied(_("Only an owner can add, change or remove an owner."))


def needs_two_step(organization: Organization, role: str, has_two_step: bool) -> bool:
    """Return whether `role` is withheld until its user turns two-step verification on."""
    return organization.requires_two_step and not has_two_step and role in STAFF_ROLES
