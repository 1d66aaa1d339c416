from django.conf import settings
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import UNDELETED, Contact
from onefold.core.models import Record, RestorableRecord, TenantModel
from onefold.core.money import MoneyField, validate_currency
from onefold.core.search import create_search_index
from onefold.custom_fields.models import CustomValuesModel, RecordType, create_values_index

MAX_LOST_REASON_LENGTH = 100
MAX_OPEN_STAGE_COUNT = 18
FIGURE_COLUMNS = ["pipeline", "stage", "status", "currency", "value"]


class DealStatus(models.TextChoices):
    OPEN = "open"
    WON = "won"
    LOST = "lost"


class Pipeline(Record):
    resource_name = "pipelines"

    name = models.CharField(_("name"), max_length=100)


class Stage(TenantModel):
    pipeline = models.ForeignKey(Pipeline, models.CASCADE, related_name="stages")
    name = models.CharField(_("name"), max_length=60)
    order = models.PositiveSmallIntegerField()
    probability = models.PositiveSmallIntegerField(
        _("probability"), default=0, validators=[MaxValueValidator(100)]
    )
    # The status of every deal in this stage. A pipeline has one won and one lost stage.
    kind = models.CharField(choices=DealStatus, default=DealStatus.OPEN)

    class Meta:
        ordering = ["order"]


class Deal(CustomValuesModel, RestorableRecord):
    resource_name = "deals"
    custom_record_type = RecordType.DEAL

    title = models.CharField(_("title"), max_length=200)
    contact = models.ForeignKey(Contact, models.SET_NULL, null=True, related_name="deals")
    pipeline = models.ForeignKey(Pipeline, models.RESTRICT, related_name="deals")
    stage = models.ForeignKey(Stage, models.RESTRICT, related_name="deals")
    value = MoneyField(_("value"), default=0, validators=[MinValueValidator(0)])
    currency = models.CharField(_("currency"), validators=[validate_currency])
    status = models.CharField(_("status"), choices=DealStatus, default=DealStatus.OPEN)
    close_date = models.DateField(_("close date"), null=True, blank=True)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    stage_entered_at = models.DateTimeField(default=timezone.now, editable=False)
    lost_reason = models.CharField(_("lost reason"), max_length=MAX_LOST_REASON_LENGTH, blank=True)
    # The open stage from which the deal was won or lost. Null while it is open, or if unknown.
    closed_from_stage = models.ForeignKey(
        Stage, models.SET_NULL, null=True, related_name="+", db_index=False, editable=False
    )
    # The tasks module maintains this, so that reading a deal needs no subquery.
    has_open_task = models.BooleanField(default=False, editable=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["stage", "stage_entered_at", "id"], condition=UNDELETED, name="deal_column"
            ),
            models.Index(
                fields=["organization", "updated_at", "id"],
                condition=UNDELETED,
                name="deal_updated",
            ),
            models.Index(
                fields=["organization", "pipeline", "stage", "currency"],
                include=["value", "status"],
                condition=UNDELETED,
                name="deal_totals",
            ),
            models.Index(
                fields=["organization", "currency"],
                include=["value", "close_date", "pipeline", "stage"],
                condition=UNDELETED & models.Q(status=DealStatus.OPEN.value),
                name="deal_open_totals",
            ),
            # These three cover the funnel, forecast and outcome reports.
            models.Index(
                fields=["organization", "created_at", "id"],
                include=[*FIGURE_COLUMNS, "closed_from_stage", "owner"],
                condition=UNDELETED,
                name="deal_created",
            ),
            models.Index(
                fields=["organization", "close_date"],
                include=[*FIGURE_COLUMNS, "created_at", "id"],
                condition=UNDELETED & models.Q(status=DealStatus.OPEN.value),
                name="deal_forecast",
            ),
            models.Index(
                fields=["organization", "stage_entered_at", "id"],
                include=[*FIGURE_COLUMNS, "lost_reason"],
                condition=UNDELETED & ~models.Q(status=DealStatus.OPEN.value),
                name="deal_outcome",
            ),
            models.Index(
                fields=["organization", "lost_reason"],
                condition=UNDELETED & ~models.Q(lost_reason=""),
                name="deal_lost_reason",
            ),
            models.Index(fields=["deleted_at"], condition=~UNDELETED, name="deal_deleted"),
            create_search_index("title", "deal_search"),
            create_values_index("deal_custom_values"),
        ]
