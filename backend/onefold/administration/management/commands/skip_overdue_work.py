from typing import Any

from django.core.management.base import BaseCommand

from onefold.administration.organizations import skip_overdue_work
from onefold.core.models import Organization


class Command(BaseCommand):
    help = "After restoring a backup, skip the sends that the server may have made since."

    def handle(self, *args: Any, **options: Any) -> None:
        for organization in Organization.objects.all():
            skip_overdue_work(organization)
