from django.db import models


class DealField(models.TextChoices):
    """What a column of a deal file can be imported as."""

    TITLE = "title"
    VALUE = "value"
    CURRENCY = "currency"
    STAGE = "stage"
    # Open, won or lost. Pipedrive keeps a closed deal in its last open stage.
    STATUS = "status"
    CLOSE_DATE = "closeDate"
    OUTCOME_DATE = "outcomeDate"
    CREATED_DATE = "createdDate"
    LOST_REASON = "lostReason"
    OWNER = "owner"
    CONTACT_NAME = "contactName"
    CONTACT_FIRST_NAME = "contactFirstName"
    CONTACT_LAST_NAME = "contactLastName"
    CONTACT_EMAIL = "contactEmail"
    CONTACT_PHONE = "contactPhone"
    COMPANY = "company"
    EXTERNAL_ID = "externalId"
