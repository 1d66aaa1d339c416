from django.conf import settings
from django.db import models

from onefold.core.models import TenantModel


class Notification(TenantModel):
    resource_name = "notifications"

    recipient = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    actor = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    # The contact that the text is about, so that erasing the contact erases the text.
    contact = models.ForeignKey("contacts.Contact", models.CASCADE, null=True, related_name="+")
    kind = models.CharField()
    title = models.TextField()
    body = models.TextField(blank=True)
    resource = models.CharField(blank=True)
    record_id = models.UUIDField(null=True)
    read_at = models.DateTimeField(null=True)
    email_due_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["recipient", "created_at", "id"], name="notification_recipient"),
            models.Index(
                fields=["email_due_at"],
                condition=models.Q(email_due_at__isnull=False),
                name="notification_email_due",
            ),
        ]
