"""Two-step verification: time-based codes (RFC 6238) and single-use recovery codes."""

import secrets
from base64 import b32decode, b32encode
from hashlib import sha256
from textwrap import wrap
from uuid import UUID

from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.twofactor.totp import TOTP
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework.exceptions import PermissionDenied

from onefold.accounts import sessions
from onefold.accounts.codes import CODE_LENGTH, InvalidCode, count_attempt
from onefold.accounts.models import Authenticator, NoticeKind, User
from onefold.accounts.notices import queue_notice
from onefold.core.errors import Conflict
from onefold.core.realtime import reauthorize_sockets

KEY_BYTE_COUNT = 20
TIME_STEP_SECONDS = 30
# The codes before and after the current one allow for clock drift and typing.
TIME_STEP_OFFSETS = (1, 0, -1)
RECOVERY_CODE_COUNT = 10
# 79 bits, without the characters that look alike.
RECOVERY_CODE_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
RECOVERY_CODE_LENGTH = 16
WRONG_CODE_MESSAGE = gettext_lazy("That code is wrong or was already used. Try the next one.")


class TwoStepRequired(PermissionDenied):
    default_code = "two_step_required"
    default_detail = gettext_lazy("Enter the code from your authenticator app to sign in.")


def create_totp(key: str) -> TOTP:
    # Authenticator apps commonly ignore any other algorithm.
    return TOTP(b32decode(key), CODE_LENGTH, SHA1(), TIME_STEP_SECONDS)


def find_time_step(authenticator: Authenticator, code: str) -> int | None:
    """Return the unused time step of `code`. A key that no ENCRYPTION_KEY decrypts has none."""
    if not authenticator.key:
        return None
    totp = create_totp(authenticator.key)
    current_step = int(timezone.now().timestamp()) // TIME_STEP_SECONDS
    for step in (current_step + offset for offset in TIME_STEP_OFFSETS):
        expected_code = totp.generate(step * TIME_STEP_SECONDS)
        if step > authenticator.last_time_step and constant_time_compare(expected_code, code):
            return step
    return None


def get_recovery_digest(authenticator: Authenticator, code: str) -> str:
    """The salt is the row's id, so that recovery codes outlive the rotation of any key."""
    return sha256(authenticator.id.bytes + code.encode()).hexdigest()


def lock_state(user: User, is_enabled: bool) -> None:
    """Serialize changes to the user's second factor, and raise unless its state is `is_enabled`."""
    users = User.objects.select_for_update(no_key=True)
    if users.get(id=user.id).has_two_step != is_enabled:
        if is_enabled:
            raise Conflict(_("Two-step verification is off."), "two_step_off")
        raise Conflict(_("Two-step verification is already on."), "two_step_on")


def lock_enabled_authenticator(user: User) -> Authenticator:
    lock_state(user, is_enabled=True)
    return Authenticator.objects.get(user=user)


@transaction.atomic
def redeem_code(user: User, code: str) -> bool:
    authenticator = lock_enabled_authenticator(user)
    if len(code) != CODE_LENGTH:
        # A recovery code cannot be guessed, so it also works while wrong codes lock the user out.
        digest = get_recovery_digest(authenticator, code)
        if digest not in authenticator.recovery_digests:
            return False
        authenticator.recovery_digests.remove(digest)
        authenticator.save(update_fields=["recovery_digests"])
        queue_notice(user, NoticeKind.RECOVERY_CODE_USED)
        return True
    step = find_time_step(authenticator, code)
    message = _("Too many wrong codes. Use a recovery code, or try again tomorrow.")
    count_attempt(f"two-step:{user.id}", step is not None, InvalidCode(message))
    if step is None:
        return False
    authenticator.last_time_step = step
    authenticator.save(update_fields=["last_time_step"])
    return True


def check_second_factor(user: User, code: str) -> None:
    """Consume an authenticator code or a recovery code, as normalize_code() returns it."""
    if not code:
        raise TwoStepRequired
    if not redeem_code(user, code):
        raise InvalidCode(WRONG_CODE_MESSAGE)


@transaction.atomic
def create_authenticator(user: User) -> Authenticator:
    """Start the setup with a new key, which has no effect until enable_two_step()."""
    lock_state(user, is_enabled=False)
    Authenticator.objects.filter(user=user).delete()
    key = b32encode(secrets.token_bytes(KEY_BYTE_COUNT)).decode()
    return Authenticator.objects.create(user=user, key=key)


def store_recovery_codes(authenticator: Authenticator) -> list[str]:
    codes = [
        get_random_string(RECOVERY_CODE_LENGTH, RECOVERY_CODE_ALPHABET)
        for _index in range(RECOVERY_CODE_COUNT)
    ]
    authenticator.recovery_digests = [get_recovery_digest(authenticator, code) for code in codes]
    authenticator.save(update_fields=["recovery_digests"])
    return ["-".join(wrap(code, 4)) for code in codes]


@transaction.atomic
def enable_two_step(user: User, code: str, session_id: UUID) -> list[str]:
    """Return the recovery codes. Every other session ends, since it passed only one factor."""
    lock_state(user, is_enabled=False)
    authenticator = Authenticator.objects.filter(user=user).first()
    if authenticator is None or (step := find_time_step(authenticator, code)) is None:
        raise InvalidCode(WRONG_CODE_MESSAGE)
    authenticator.last_time_step = step
    authenticator.save(update_fields=["last_time_step"])
    User.objects.filter(id=user.id).update(has_two_step=True)
    sessions.end_other_sessions(user.id, session_id)
    queue_notice(user, NoticeKind.TWO_STEP_ENABLED)
    return store_recovery_codes(authenticator)


@transaction.atomic
def replace_recovery_codes(user: User) -> list[str]:
    codes = store_recovery_codes(lock_enabled_authenticator(user))
    queue_notice(user, NoticeKind.RECOVERY_CODES_REPLACED)
    return codes


@transaction.atomic
def disable_two_step(user: User, notice_kind: NoticeKind = NoticeKind.TWO_STEP_DISABLED) -> None:
    lock_enabled_authenticator(user).delete()
    User.objects.filter(id=user.id).update(has_two_step=False)
    # An organization that requires two-step verification no longer admits the user.
    reauthorize_sockets(user.id)
    queue_notice(user, notice_kind)


@transaction.atomic
def reset_two_step(user: User) -> None:
    """The phone that a locked-out user has lost may hold a session, so all of them end."""
    disable_two_step(user, NoticeKind.TWO_STEP_RESET)
    sessions.end_other_sessions(user.id, None)
