from django.db import models


class ContactField(models.TextChoices):
    """What a column can be imported as."""

    FULL_NAME = "fullName"
    FIRST_NAME = "firstName"
    MIDDLE_NAME = "middleName"
    LAST_NAME = "lastName"
    COMPANY = "company"
    JOB_TITLE = "jobTitle"
    EMAIL = "email"
    # Outlook's "Name (address)", which holds the email of an Exchange contact.
    EMAIL_DISPLAY_NAME = "emailDisplayName"
    PHONE = "phone"
    WEBSITE = "website"
    ADDRESS = "address"
    STREET = "street"
    CITY = "city"
    REGION = "region"
    POSTAL_CODE = "postalCode"
    COUNTRY = "country"
    TAGS = "tags"
    NOTE = "note"
    SOURCE = "source"
    EMAIL_SUBSCRIBED = "emailSubscribed"
    EMAIL_UNSUBSCRIBED = "emailUnsubscribed"
    SMS_SUBSCRIBED = "smsSubscribed"
    SMS_UNSUBSCRIBED = "smsUnsubscribed"


# Maps a column's name to its field. A column that is absent or null is not imported.
Mapping = dict[str, str | None]
