from onefold.attachments.models import Attachment

EXPORTED_MODELS = [Attachment]
