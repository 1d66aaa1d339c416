import os
from functools import partial
from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser

from onefold.core.commands import OrganizationCommand
from onefold.core.models import Organization
from onefold.exports.selection import select_all_rows
from onefold.exports.writer import write_archive
from onefold.providers.errors import ProviderError


class Command(OrganizationCommand):
    help = "Write an organization to a new archive, with every member's direct messages."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("archive", type=Path)

    def handle_organization(self, organization: Organization, options: dict[str, Any]) -> None:
        try:
            with open(options["archive"], "xb", opener=partial(os.open, mode=0o600)) as output:
                manifest = write_archive(output, select_all_rows)
        except (OSError, ProviderError) as error:
            raise CommandError(f"The export failed. {error}") from error
        if missing_ids := manifest["missingFileIds"]:
            self.stderr.write(f"The storage has lost these files: {', '.join(missing_ids)}.")
