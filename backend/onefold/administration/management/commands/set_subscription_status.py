from typing import Any

from django.core.management.base import CommandParser

from onefold.administration.organizations import set_subscription_status
from onefold.core.commands import OrganizationCommand
from onefold.core.models import Organization, SubscriptionStatus


class Command(OrganizationCommand):
    help = "Set an organization's subscription status. Only an active organization can write."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--status", required=True, choices=SubscriptionStatus.values)

    def handle_organization(self, organization: Organization, options: dict[str, Any]) -> None:
        set_subscription_status(organization, options["status"])
