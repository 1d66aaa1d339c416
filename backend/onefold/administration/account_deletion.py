"""A user's request to be deleted, and its execution."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from onefold.accounts.models import MagicLink, Member, User
from onefold.administration import members, ownership
from onefold.core.actors import Actor
from onefold.core.realtime import reauthorize_sockets
from onefold.core.tenancy import list_organization_ids, organization_scope

# Two days short of the promised 30, so that a worker outage does not break the promise.
DELETION_DELAY = timedelta(days=28)


def list_user_organization_ids(user: User) -> list[UUID]:
    # The order keeps two transactions from locking the same organizations crosswise.
    return sorted(list_organization_ids(Member, Q(user=user)))


@transaction.atomic
def request_account_deletion(user: User) -> None:
    if user.deletion_due_at:
        return
    for organization_id in list_user_organization_ids(user):
        if ownership.lock_organization(organization_id).deletion_due_at is None:
            with organization_scope(organization_id):
                for member in members.list_staff().filter(user=user):
                    ownership.check_other_owner_remains(member)
    user.deletion_due_at = timezone.now() + DELETION_DELAY
    user.save(update_fields=["deletion_due_at"])


def cancel_account_deletion(user: User) -> None:
    user.deletion_due_at = None
    user.save(update_fields=["deletion_due_at"])


@transaction.atomic
def delete_account_if_due(user_id: UUID) -> None:
    """Delete the user. Their organizations keep their records, reassigned to an owner."""
    due_users = User.objects.filter(id=user_id, deletion_due_at__lte=timezone.now())
    user = due_users.select_for_update(skip_locked=True).first()
    if user is None:
        return
    for organization_id in list_user_organization_ids(user):
        actor = Actor(ownership.lock_organization(organization_id), source="system")
        with organization_scope(organization_id):
            for member in members.list_staff().filter(user=user):
                members.end_membership(actor, member)
    MagicLink.objects.filter(email=user.email).delete()
    reauthorize_sockets(user.id)
    user.delete()


def delete_unused_accounts(user_ids: list[UUID]) -> None:
    """End these users' lost access, and delete those with no membership and no session."""
    for user_id in user_ids:
        reauthorize_sockets(user_id)
    User.objects.filter(id__in=user_ids, memberships=None, sessions=None).delete()
