from typing import Any

from django.core.management import BaseCommand, CommandParser
from django.db import transaction
from django.utils import timezone, translation

from onefold.core.actors import Actor
from onefold.core.models import Organization
from onefold.core.tenancy import organization_scope
from onefold.finance.models import UNPAID, Invoice
from onefold.finance.sending import send_reminder
from onefold.notifications.models import Notification
from onefold.notifications.tasks import email_unread_notifications
from onefold.scheduling.models import Booking
from onefold.scheduling.tasks import send_booking_reminders


class Command(BaseCommand):
    help = "Send an organization's reminders and notification digests now, before they are due."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("organization_id")

    def handle(self, *args: Any, **options: Any) -> None:
        organization = Organization.objects.get(id=options["organization_id"])
        with organization_scope(organization.id), translation.override(organization.locale):
            with transaction.atomic():
                for invoice in Invoice.objects.filter(UNPAID).exclude(sent_channel=""):
                    send_reminder(Actor(organization, source="schedule"), invoice)
            Booking.objects.update(reminder_due_at=timezone.now())
            Notification.objects.filter(read_at=None).update(email_due_at=timezone.now())
        send_booking_reminders(str(organization.id))
        email_unread_notifications()
