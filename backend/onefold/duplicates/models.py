from django.db import models

from onefold.contacts.models import Contact
from onefold.core.models import TenantModel


class DistinctPair(TenantModel):
    """Two contacts, in either order, that a user marked as different people."""

    resource_name = "duplicates"

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="+")
    other_contact = models.ForeignKey(Contact, models.CASCADE, related_name="+")
