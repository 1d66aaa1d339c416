from onefold.notifications.models import Notification, NotificationPreference

EXPORTED_MODELS = [NotificationPreference]
EXCLUDED_MODELS = {Notification: "Private to one member, and repeats text of exported records."}
