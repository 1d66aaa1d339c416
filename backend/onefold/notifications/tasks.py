import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Q
from django.utils import timezone, translation
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from onefold.accounts.models import Member
from onefold.core.jobs import periodic_task
from onefold.core.mail import EmailContent, build_email
from onefold.core.tenancy import delete_matching_rows, list_organization_ids, organization_scope
from onefold.notifications.models import Notification
from onefold.notifications.services import list_active_memberships

logger = logging.getLogger(__name__)

DIGEST_ITEM_LIMIT = 20
RETENTION_PERIOD = timedelta(days=90)


def describe_notification(notification: Notification) -> tuple[str, str]:
    heading = filter(None, (notification.title, getattr(notification.actor, "display_name", "")))
    return " · ".join(heading), notification.body


def send_digest(member: Member, notifications: list[Notification]) -> None:
    with translation.override(member.user.language):
        subject = ngettext(
            "%(count)d unread notification", "%(count)d unread notifications", len(notifications)
        )
        content = EmailContent(
            subject=subject % {"count": len(notifications)},
            paragraphs=[],
            entries=[describe_notification(each) for each in notifications[:DIGEST_ITEM_LIMIT]],
            action_label=_("Open notifications"),
            action_url=f"{settings.APP_URL}notifications",
        )
        build_email(member.user.email, content, member.organization).send()


@transaction.atomic
def email_pending_notifications(user_id: UUID) -> None:
    """Send one email for all of the user's unread notifications that no email has listed."""
    pending = Notification.objects.filter(recipient_id=user_id, email_due_at__isnull=False)
    pending = pending.select_for_update(of=["self"], skip_locked=True).select_related("actor")
    notifications = list(pending.order_by("-created_at"))
    member = list_active_memberships(user_id).first()
    if notifications and member:
        try:
            send_digest(member, notifications)
        except SMTPRecipientsRefused as error:
            # A 4xx reply is temporary, so the next run sends the email again.
            if any(code < 500 for code, _text in error.recipients.values()):
                raise
            logger.warning("The SMTP server refused the address of user %s.", user_id)
    Notification.objects.filter(id__in=[each.id for each in notifications]).update(
        email_due_at=None
    )


@periodic_task(timedelta(minutes=1))
def email_unread_notifications() -> None:
    is_due = Q(email_due_at__lte=timezone.now())
    for organization_id in list_organization_ids(Notification, is_due):
        with organization_scope(organization_id):
            due = Notification.objects.filter(is_due)
            for user_id in list(due.values_list("recipient_id", flat=True).distinct()):
                try:
                    email_pending_notifications(user_id)
                except OSError:
                    logger.warning("Emailing notifications to user %s failed.", user_id)


@periodic_task(timedelta(hours=6))
def purge_old_notifications() -> None:
    is_expired = Q(created_at__lt=timezone.now() - RETENTION_PERIOD)
    delete_matching_rows(Notification, is_expired)
