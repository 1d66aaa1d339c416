from django.conf import settings
from django.db import models

from onefold.core.models import TenantModel

MAX_TEXT_LENGTH = 600


class Command(TenantModel):
    """What one user typed, its preview and, once confirmed, its results."""

    resource_name = "commands"

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False
    )
    text = models.TextField()
    actions = models.JSONField(default=list)
    results = models.JSONField(default=list)

    class Meta:
        indexes = [models.Index(fields=["user", "created_at"], name="command_recent")]
