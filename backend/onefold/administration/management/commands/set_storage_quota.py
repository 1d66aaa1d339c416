from typing import Any

from django.core.management.base import CommandError, CommandParser

from onefold.core.commands import OrganizationCommand
from onefold.core.models import Organization


class Command(OrganizationCommand):
    help = "Set an organization's storage quota."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        quota = parser.add_mutually_exclusive_group(required=True)
        quota.add_argument("--gigabytes", type=int, help="0 removes the quota.")
        quota.add_argument("--default", action="store_true", help="Use STORAGE_QUOTA_GB.")

    def handle_organization(self, organization: Organization, options: dict[str, Any]) -> None:
        if (options["gigabytes"] or 0) < 0:
            raise CommandError("--gigabytes must be 0 or more.")
        organization.storage_quota_gb = options["gigabytes"]
        organization.save(update_fields=["storage_quota_gb"])
