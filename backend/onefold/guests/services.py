"""Guest memberships: a user who signs in as one contact, with the role client or learner.

A membership belongs to the user who was invited. Only another invitation moves it to another
address, whatever happens to the contact's email.
"""

from collections.abc import Sequence
from urllib.parse import urlencode
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import translation
from django.utils.translation import gettext as _

from onefold.accounts.models import Member, MemberStatus
from onefold.accounts.sessions import get_or_create_user
from onefold.contacts.models import Contact
from onefold.core.actors import Actor, Role
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.mail import EmailContent
from onefold.core.realtime import reauthorize_sockets
from onefold.files.models import StoredFile
from onefold.inbox.sending import render_email, send_notice

GUEST_ROLES = (Role.CLIENT, Role.LEARNER)


def list_guests(role: Role) -> QuerySet[Member]:
    """List the invited and active memberships with `role`."""
    return Member.objects.filter(role=role).exclude(status=MemberStatus.REMOVED)


def find_guest(contact_id: UUID, role: Role) -> Member | None:
    return list_guests(role).filter(contact=contact_id).select_related("user", "contact").first()


def end_guest_membership(actor: Actor, member: Member) -> None:
    member.assign_values({"status": MemberStatus.REMOVED})
    member.save()
    record_event(actor, "guest_revoked", member, member.contact_id, role=member.role)
    reauthorize_sockets(member.user_id)


@transaction.atomic
def invite_guest(actor: Actor, contact: Contact, role: Role) -> Member:
    """Grant `role` to the user with the contact's current email, and revoke any earlier user.

    Sends nothing: call email_guest(). Raises Conflict with `no_email` or `email_in_use`.
    """
    if not contact.email:
        raise Conflict(_("Add an email address to this contact first."), "no_email")
    # The lock serializes concurrent invitations of one contact.
    Contact.objects.select_for_update(no_key=True).filter(id=contact.id).exists()
    with translation.override(actor.organization.locale):
        user = get_or_create_user(contact.email, contact.display_name)
    namesakes = list_guests(role).filter(user=user, contact__deleted_at=None)
    if namesakes.exclude(contact=contact).exists():
        raise Conflict(_("Another contact already signs in with this email."), "email_in_use")
    for previous_member in list_guests(role).filter(contact=contact).exclude(user=user):
        end_guest_membership(actor, previous_member)
    member = Member.objects.filter(user=user, role=role).first() or Member(user=user, role=role)
    if member.contact_id != contact.id or member.status == MemberStatus.REMOVED:
        member.assign_values({"contact": contact, "status": MemberStatus.INVITED})
        member.save()
        record_event(actor, "guest_invited", member, contact.id, role=role)
    return member


@transaction.atomic
def revoke_guest(actor: Actor, contact_id: UUID, role: Role) -> None:
    if member := find_guest(contact_id, role):
        end_guest_membership(actor, member)


def list_merged_guests(target: Contact, source: Contact) -> list[tuple[Member, bool]]:
    """List the guests of both contacts, each with whether it keeps its access after their merge.

    It does only if the other contact is the same login: that contact's main email is the guest's,
    and no other user was ever its guest.
    """
    members = list(
        Member.objects.filter(contact__in=[target, source], role__in=GUEST_ROLES)
        .select_related("user")
        .order_by("role", "created_at")
    )

    def is_same_login(guest: Member) -> bool:
        other_contact = source if guest.contact_id == target.id else target
        user_ids = {each.user_id for each in members if each.contact_id == other_contact.id}
        return other_contact.email == guest.user.email and user_ids <= {guest.user_id}

    return [(each, is_same_login(each)) for each in members if each.status != MemberStatus.REMOVED]


def prepare_guest_merge(actor: Actor, target: Contact, source: Contact) -> None:
    """Revoke each guest who could gain another person's records. Call it before any change."""
    for guest, keeps_access in list_merged_guests(target, source):
        if keeps_access:
            # A socket's audience holds the id of the guest's contact.
            reauthorize_sockets(guest.user_id)
        else:
            end_guest_membership(actor, guest)


def get_app_invitation_url(member: Member) -> str:
    """Return the page that opens the app's sign-in with the guest's email. It is no credential."""
    return f"{settings.PUBLIC_URL}/join?{urlencode({'email': member.user.email})}"


def email_guest(
    actor: Actor, member: Member, content: EmailContent, files: Sequence[StoredFile] = ()
) -> bool:
    """Queue a notice to the address that `member` signs in with. Return whether it was queued.

    Build `content` inside translation.override(member.user.language).
    """
    address, contact = member.user.email, member.contact
    # Given a contact that no longer has `address`, send_notice() would use its new email.
    recipient = contact if contact and address in contact.emails else None
    email = render_email(actor.organization, content, files)
    return send_notice(actor, recipient, email, address) is not None
