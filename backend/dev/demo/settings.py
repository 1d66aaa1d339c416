from datetime import timedelta

from django.utils import timezone

from dev.demo._organizations import Demo
from onefold.accounts.api_keys import create_api_key
from onefold.accounts.models import Member, MemberStatus, User
from onefold.accounts.sessions import get_or_create_user
from onefold.accounts.two_step import create_authenticator, store_recovery_codes
from onefold.core.actors import Role
from onefold.core.events import record_event
from onefold.core.models import Event

LOAD_ORDER = 90


def create_member_with_two_step() -> None:
    """No demo account has it, so that each signs in with one tap."""
    user = get_or_create_user("tomas@harbor.example", "Tomas Berg")
    Member.objects.create(user=user, role=Role.MEMBER, status=MemberStatus.ACTIVE)
    store_recovery_codes(create_authenticator(user))
    User.objects.filter(id=user.id).update(has_two_step=True)


def load_data(demo: Demo) -> None:
    member = Member.objects.create(user=get_or_create_user("noor@harbor.example"), role=Role.MEMBER)
    record_event(demo.owner, "invited", member, role=member.role)
    # The invitation is history: no email goes out for it.
    Event.objects.filter(record_id=member.id).update(is_pending=False)
    create_member_with_two_step()
    create_api_key(
        demo.owner, "Listings website", Role.MEMBER, timezone.now() + timedelta(days=200)
    )
