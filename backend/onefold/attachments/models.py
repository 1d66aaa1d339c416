from django.db import models
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import Contact
from onefold.core.models import Record
from onefold.core.search import create_search_index
from onefold.deals.models import Deal
from onefold.files.models import MAX_NAME_LENGTH, StoredFile


class Attachment(Record):
    """A team-only file on one contact or one deal."""

    resource_name = "attachments"

    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH)
    file = models.ForeignKey(StoredFile, models.CASCADE, related_name="+")
    contact = models.ForeignKey(Contact, models.CASCADE, null=True, related_name="attachments")
    deal = models.ForeignKey(Deal, models.CASCADE, null=True, related_name="attachments")

    class Meta:
        indexes = [
            models.Index(fields=["organization", "created_at", "id"], name="attachment_created"),
            create_search_index("name", "attachment_search"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(contact=None) ^ models.Q(deal=None), name="attachment_one_parent"
            )
        ]
