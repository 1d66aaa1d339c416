from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from onefold.core.models import Hosting
from onefold.exports.archive_format import InvalidArchive
from onefold.exports.restore import restore_archive


class Command(BaseCommand):
    help = "Restore an export archive as a new, inactive organization, and print its id."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("archive", type=Path)
        parser.add_argument("--hosting", choices=Hosting.values, default=Hosting.SELF)

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            organization = restore_archive(options["archive"], options["hosting"])
        except (InvalidArchive, OSError) as error:
            raise CommandError(f"Nothing was restored. {error}") from error
        self.stdout.write(str(organization.id))
        self.stderr.write(
            "The organization is read-only and sends nothing. Stop the original, then run:\n"
            f"manage.py set_subscription_status --organization {organization.id} --status active",
            self.style.WARNING,
        )
