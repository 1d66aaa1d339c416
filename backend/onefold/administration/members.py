from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import translation
from django.utils.translation import gettext as _
from rest_framework.exceptions import NotFound, PermissionDenied, ValidationError

from onefold.accounts.api_keys import revoke_api_key
from onefold.accounts.models import ApiKey, Member, MemberStatus
from onefold.accounts.roles import check_grantable, list_grantable_roles
from onefold.accounts.sessions import get_or_create_user
from onefold.administration import ownership
from onefold.administration.reassignment import delete_personal_rows, reassign_records
from onefold.core.actors import STAFF_ROLES, Actor, Role
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.rate_limits import enforce_rate_limit
from onefold.core.realtime import reauthorize_sockets

INVITATIONS_PER_HOUR = 100


def list_staff() -> QuerySet[Member]:
    return Member.objects.filter(role__in=STAFF_ROLES).exclude(status=MemberStatus.REMOVED)


def lock_member(actor: Actor, **lookup: UUID | None) -> Member:
    """Load a staff member after every earlier change to the organization's staff commits."""
    ownership.lock_organization(actor.organization.id)
    member = list_staff().filter(**lookup).first()
    if member is None:
        raise NotFound
    return member


def send_invitation(actor: Actor, member: Member) -> None:
    """Record the event whose subscriber sends the email."""
    if member.status != MemberStatus.INVITED:
        raise Conflict(_("This person has already joined."), "already_joined")
    key = f"invitations:{actor.organization.id}"
    enforce_rate_limit(key, INVITATIONS_PER_HOUR, timedelta(hours=1))
    record_event(actor, "invited", member, role=member.role)


@transaction.atomic
def invite_member(actor: Actor, email: str, role: str) -> Member:
    check_grantable(actor, role)
    ownership.lock_organization(actor.organization.id)
    with translation.override(actor.organization.locale):
        user = get_or_create_user(email)
    member = Member.objects.filter(user=user, role__in=STAFF_ROLES).first()
    if member and member.status != MemberStatus.REMOVED:
        raise ValidationError({"email": _("This person is already a member.")})
    member = member or Member(user=user)
    member.assign_values({"role": role, "status": MemberStatus.INVITED})
    member.save()
    send_invitation(actor, member)
    return member


def revoke_api_keys(actor: Actor, member: Member, kept_roles: Iterable[Role] = ()) -> None:
    for api_key in ApiKey.objects.filter(creator=member.user_id).exclude(role__in=kept_roles):
        revoke_api_key(actor, api_key)


@transaction.atomic
def change_role(actor: Actor, member: Member, role: str) -> None:
    """Change the role of `member`, which the caller loaded with lock_member()."""
    check_grantable(actor, member.role, role)
    if member.role == role:
        return
    ownership.check_other_owner_remains(member)
    member.assign_values({"role": role})
    member.save()
    # A key never has more rights than its creator.
    revoke_api_keys(actor, member, list_grantable_roles(role))
    record_event(actor, "role_changed", member, role=role)
    reauthorize_sockets(member.user_id)


@transaction.atomic
def transfer_ownership(actor: Actor, member: Member) -> None:
    """Make `member` an owner, and `actor` an admin."""
    previous_owner = lock_member(actor, user_id=actor.user_id)
    if previous_owner.role != Role.OWNER:
        raise PermissionDenied(_("Only an owner can add, change or remove an owner."))
    if member == previous_owner or member.status != MemberStatus.ACTIVE:
        raise Conflict(_("Choose another member who has signed in."), "invalid_successor")
    change_role(actor, member, Role.OWNER)
    change_role(actor, previous_owner, Role.ADMIN)


def end_membership(actor: Actor, member: Member, successor_id: UUID | None = None) -> None:
    """End access, and reassign records to `successor_id`, the actor or the first owner."""
    member.assign_values({"status": MemberStatus.REMOVED})
    member.save()
    if successor_id is None and actor.user_id != member.user_id:
        successor_id = actor.user_id
    owner_ids = ownership.list_remaining_owners().values_list("user_id", flat=True)
    reassign_records(member.user_id, successor_id or owner_ids.first())
    delete_personal_rows(member.user_id)
    revoke_api_keys(actor, member)
    record_event(actor, "left" if actor.user_id == member.user_id else "removed", member)
    reauthorize_sockets(member.user_id)


@transaction.atomic
def remove_member(actor: Actor, member: Member, successor_id: UUID | None = None) -> None:
    """Remove `member`, which the caller loaded with lock_member(). Anyone may leave."""
    if actor.user_id != member.user_id:
        check_grantable(actor, member.role)
    if successor_id == member.user_id:
        raise ValidationError({"successorId": _("Choose another member.")})
    ownership.check_other_owner_remains(member)
    end_membership(actor, member, successor_id)
