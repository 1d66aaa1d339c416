from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from onefold.core.models import Organization
from onefold.core.tenancy import organization_scope


class OrganizationCommand(BaseCommand):
    """A management command that runs in the scope and time zone of its --organization."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--organization", required=True, type=UUID)

    def handle(self, *args: Any, **options: Any) -> None:
        organization = Organization.objects.filter(id=options["organization"]).first()
        if organization is None:
            raise CommandError(f"No organization has the id {options['organization']}.")
        with organization_scope(organization.id), timezone.override(organization.tzinfo):
            self.handle_organization(organization, options)

    def handle_organization(self, organization: Organization, options: dict[str, Any]) -> None:
        raise NotImplementedError
