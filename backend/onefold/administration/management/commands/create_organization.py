from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from onefold.administration.organizations import create_organization

OPTIONAL_FIELDS = ("owner_name", "country", "currency", "time_zone", "locale", "hosting")


class Command(BaseCommand):
    help = "Create an organization and print its id. The owner then signs in by email."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--owner-email", required=True)
        for name in OPTIONAL_FIELDS:
            parser.add_argument(f"--{name.replace('_', '-')}")

    def handle(self, *args: Any, **options: Any) -> None:
        values = {name: options[name] for name in OPTIONAL_FIELDS if options[name]}
        try:
            organization = create_organization(
                options["owner_email"], name=options["name"], **values
            )
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error
        self.stdout.write(str(organization.id))
