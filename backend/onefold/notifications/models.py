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
    # These three apply the preference that the recipient had when the row was created.
    email_due_at = models.DateTimeField(null=True)
    is_listed = models.BooleanField(db_default=True, default=True)
    alerts_phone = models.BooleanField(db_default=False, default=False)

    class Meta:
        indexes = [
            models.Index(fields=["recipient", "created_at", "id"], name="notification_recipient"),
            models.Index(
                fields=["email_due_at"],
                condition=models.Q(email_due_at__isnull=False),
                name="notification_email_due",
            ),
        ]


class NotificationPreference(TenantModel):
    """The channels on which one member receives one kind. Without a row, the defaults apply."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    kind = models.CharField()
    in_app = models.BooleanField(default=True)
    email = models.BooleanField(default=True)
    phone = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organization", "user", "kind"], name="notification_preference_unique"
            )
        ]
