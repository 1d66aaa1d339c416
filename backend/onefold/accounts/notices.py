"""Emails that notify a user of a new device, or of a change to their second factor."""

import logging
from datetime import UTC, timedelta

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from onefold.accounts.models import NoticeKind, SecurityNotice, User
from onefold.core.jobs import enqueue_on_commit, periodic_task
from onefold.core.mail import EmailContent, build_email
from onefold.core.templatetags.local_dates import format_date_time

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=10)
SUBJECTS = {
    NoticeKind.NEW_DEVICE: _("New sign-in to your account"),
    NoticeKind.TWO_STEP_ENABLED: _("Two-step verification was turned on"),
    NoticeKind.TWO_STEP_DISABLED: _("Two-step verification was turned off"),
    NoticeKind.TWO_STEP_RESET: _("Your server’s operator turned off your two-step verification"),
    NoticeKind.RECOVERY_CODES_REPLACED: _("Your recovery codes were replaced"),
    NoticeKind.RECOVERY_CODE_USED: _("One of your recovery codes was used"),
}


def build_content(notice: SecurityNotice) -> EmailContent:
    with timezone.override(UTC):
        time_text = format_date_time(notice.created_at)
    details = [
        gettext("Account: %s") % notice.user.email,
        gettext("Time: %s UTC") % time_text,
    ]
    if notice.device_name:
        # The signing-in client chooses the name, so it may not add lines of its own.
        details.append(gettext("Device: %s") % " ".join(notice.device_name.split()))
    if notice.client_address:
        details.append(gettext("IP address: %s") % notice.client_address)
    instructions = gettext(
        "If this was not you, open Settings in the app, sign out the devices that you do not know, "
        "and check two-step verification. If you cannot sign in, contact your server’s operator."
    )
    return EmailContent(str(SUBJECTS[NoticeKind(notice.kind)]), ["\n".join(details), instructions])


@transaction.atomic
def send_next_notice() -> bool:
    """Return whether a notice was due."""
    due_notices = SecurityNotice.objects.filter(due_at__lte=timezone.now()).select_related("user")
    notice = due_notices.select_for_update(of=["self"], skip_locked=True).order_by("id").first()
    if notice is None:
        return False
    try:
        with translation.override(notice.user.language):
            build_email(notice.user.email, build_content(notice)).send()
    except (OSError, UnicodeError):
        logger.warning("Sending security notice %s through EMAIL_URL failed.", notice.id)
        notice.due_at = timezone.now() + RETRY_DELAY
        notice.save(update_fields=["due_at"])
    else:
        notice.delete()
    return True


@periodic_task(timedelta(minutes=1))
def send_due_notices() -> None:
    while send_next_notice():
        pass


def queue_notice(
    user: User, kind: NoticeKind, device_name: str = "", client_address: str = ""
) -> None:
    SecurityNotice.objects.create(
        user=user, kind=kind, device_name=device_name, client_address=client_address
    )
    enqueue_on_commit(send_due_notices)
