from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from onefold.accounts.models import User
from onefold.accounts.two_step import reset_two_step


class Command(BaseCommand):
    help = "Turn off a user's two-step verification, end their sessions, and notify them by email."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        email = options["email"].strip().lower()
        user = User.objects.filter(email=email, has_two_step=True).first()
        if user is None:
            raise CommandError(f"No user with the email {email} has two-step verification.")
        reset_two_step(user)
        self.stdout.write(f"Two-step verification is off for {email}.")
