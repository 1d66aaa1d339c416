from onefold.notifications.models import Notification

EXPORTED_MODELS: list[type] = []
EXCLUDED_MODELS = {Notification: "Private to one member, and repeats text of exported records."}
