from uuid import UUID, uuid4

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import Contact
from onefold.core.models import RestorableRecord, TenantModel


class FieldType(models.TextChoices):
    TEXT = "text"
    LONG_TEXT = "long_text"
    EMAIL = "email"
    PHONE = "phone"
    NUMBER = "number"
    DATE = "date"
    CHOICE = "choice"
    MULTIPLE_CHOICE = "multiple_choice"
    CONSENT = "consent"


def build_form_url(form_id: UUID) -> str:
    return f"{settings.PUBLIC_URL}/f/{form_id}"


class Form(RestorableRecord):
    resource_name = "forms"

    # The id is random because it is the form's public address.
    id = models.UUIDField(primary_key=True, default=uuid4)
    name = models.CharField(_("name"), max_length=120)
    description = models.TextField(_("description"), max_length=1000, blank=True)
    # A list in the shape of FormFieldSerializer's validated data.
    fields = models.JSONField(_("fields"), default=list)
    tags = ArrayField(models.TextField(), default=list, blank=True)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    submit_label = models.CharField(_("submit label"), max_length=40, blank=True)
    success_message = models.TextField(_("success message"), max_length=1000, blank=True)
    redirect_url = models.CharField(_("redirect url"), max_length=2000, blank=True)

    @property
    def public_url(self) -> str:
        return build_form_url(self.id)


class Submission(TenantModel):
    resource_name = "submissions"

    form = models.ForeignKey(Form, models.CASCADE, related_name="submissions", db_index=False)
    contact = models.ForeignKey(Contact, models.CASCADE, null=True, related_name="submissions")
    # Maps each field's key to what the visitor typed.
    values = models.JSONField()
    # The key, label and type of each field at the time, which outlive edits to the form.
    fields = models.JSONField()
    page_title = models.CharField(blank=True)
    # A keyed hash of the values and the client's address, which identifies a repeated request.
    fingerprint = models.CharField(blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["form", "created_at", "id"], name="submission_created"),
            models.Index(fields=["form", "organization"], name="submission_count"),
        ]
