from django.conf import settings
from django.db import models

from onefold.core.models import TenantModel


class TagChange(TenantModel):
    """A rename or deletion that reaches too many contacts for a request, until a worker runs it."""

    name = models.TextField()
    # Blank for a deletion.
    new_name = models.TextField(blank=True)
    requester = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    # The Actor.source of the request, which the event repeats.
    source = models.CharField()
