from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from onefold.administration.organizations import set_subscription_status
from onefold.core.models import Organization, SubscriptionStatus


class Command(BaseCommand):
    help = "Set an organization's subscription status. Only an active organization can write."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--organization", required=True, type=UUID)
        parser.add_argument("--status", required=True, choices=SubscriptionStatus.values)

    def handle(self, *args: Any, **options: Any) -> None:
        organization = Organization.objects.filter(id=options["organization"]).first()
        if organization is None:
            raise CommandError(f"No organization has the id {options['organization']}.")
        set_subscription_status(organization, options["status"])
