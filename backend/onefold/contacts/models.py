from datetime import timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from onefold.contacts.normalization import get_digits, get_phone_key
from onefold.contacts.scoring import compute_score
from onefold.core.models import Record, RestorableRecord, TenantModel
from onefold.core.search import (
    CJK_CHARACTER,
    PENDING_LIST_KILOBYTES,
    Characters,
    Folded,
    create_search_index,
)
from onefold.core.text import fold_text
from onefold.custom_fields.models import CustomValuesModel, RecordType, create_values_index

MAX_TAG_LENGTH = 60
MAX_TAG_COUNT = 50
MAX_ADDITIONAL_VALUE_COUNT = 20
# With sort_name, search_text must fit a B-tree entry of 2,704 bytes.
MAX_SEARCH_TEXT_BYTES = 1800
SCORE_COLUMNS = ["score", "score_reasons", "score_expires_at", "score_source", "ai_score_due_at"]
AI_SCORE_DELAY = timedelta(minutes=1)

UNDELETED = models.Q(deleted_at=None)
HAS_CJK_TEXT = models.Q(search_text__regex=CJK_CHARACTER)


class ScoreSource(models.TextChoices):
    RULES = "rules"
    AI = "ai"


class Contact(CustomValuesModel, RestorableRecord):
    resource_name = "contacts"
    custom_record_type = RecordType.CONTACT

    first_name = models.CharField(_("first name"), max_length=100, blank=True)
    last_name = models.CharField(_("last name"), max_length=100, blank=True)
    company = models.CharField(_("company"), max_length=200, blank=True)
    job_title = models.CharField(_("job title"), max_length=200, blank=True)
    email = models.CharField(_("email"), max_length=254, blank=True)
    phone = models.CharField(_("phone"), max_length=60, blank=True)
    additional_emails = ArrayField(models.TextField(), default=list, blank=True)
    additional_phones = ArrayField(models.TextField(), default=list, blank=True)
    address = models.TextField(_("address"), max_length=500, blank=True)
    website = models.CharField(_("website"), max_length=500, blank=True)
    tags = ArrayField(models.TextField(), default=list, blank=True)
    source = models.CharField(_("source"), max_length=100, default="manual", blank=True)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    email_subscribed = models.BooleanField(default=True)
    sms_subscribed = models.BooleanField(default=True)

    # Facts that other modules report through record_activity().
    has_open_deal = models.BooleanField(default=False, editable=False)
    last_reply_at = models.DateTimeField(null=True, editable=False)
    last_submission_at = models.DateTimeField(null=True, editable=False)
    last_activity_at = models.DateTimeField(default=timezone.now, editable=False)

    # Columns that update_derived_columns() computes.
    display_name = models.TextField(editable=False)
    sort_name = models.TextField(editable=False, db_collation="C")
    search_text = models.TextField(editable=False)
    match_keys = ArrayField(models.TextField(), default=list, editable=False)
    score = models.PositiveSmallIntegerField(default=0, editable=False)
    score_reasons = ArrayField(models.TextField(), default=list, editable=False)
    score_expires_at = models.DateTimeField(null=True, editable=False)
    score_source = models.CharField(choices=ScoreSource, default=ScoreSource.RULES, editable=False)
    # When a worker may request the AI's score. The worker moves it forward as its lease.
    ai_score_due_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        indexes = [
            *(
                models.Index(
                    fields=["organization", column, "id"],
                    condition=UNDELETED,
                    name=f"contact_{column}",
                )
                for column in ("score", "updated_at")
            ),
            models.Index(
                fields=["organization", "created_at", "id"],
                include=["source"],
                condition=UNDELETED,
                name="contact_created_at",
            ),
            # A search for a common term scans this index in order, without reading the table.
            models.Index(
                fields=["organization", "sort_name", "id"],
                include=["search_text"],
                condition=UNDELETED,
                name="contact_sort_name",
            ),
            models.Index(
                fields=["organization"],
                condition=models.Q(email_subscribed=False) | models.Q(sms_subscribed=False),
                name="contact_opted_out",
            ),
            *(
                models.Index(
                    fields=["organization", column], condition=UNDELETED, name=f"contact_{column}"
                )
                for column in ("source", "last_activity_at")
            ),
            models.Index(
                "organization", Folded("company"), condition=UNDELETED, name="contact_company"
            ),
            models.Index(fields=["score_expires_at"], name="contact_score_expiry"),
            models.Index(
                fields=["ai_score_due_at"],
                condition=models.Q(ai_score_due_at__isnull=False),
                name="contact_ai_score_due",
            ),
            models.Index(fields=["deleted_at"], condition=~UNDELETED, name="contact_deleted"),
            GinIndex(
                fields=["search_text"],
                opclasses=["gin_trgm_ops"],
                name="contact_search",
                gin_pending_list_limit=PENDING_LIST_KILOBYTES,
            ),
            # Serves a term of two CJK characters, which has no trigram.
            GinIndex(
                Characters("search_text"),
                condition=HAS_CJK_TEXT,
                name="contact_cjk_search",
                gin_pending_list_limit=64,
            ),
            # An import looks up thousands of keys, and each lookup would read the pending list.
            GinIndex(fields=["match_keys"], name="contact_match_keys", fastupdate=False),
            GinIndex(fields=["tags"], name="contact_tags", gin_pending_list_limit=64),
            create_values_index("contact_custom_values"),
        ]

    @classmethod
    def find_current_id(cls, former_id: UUID) -> UUID | None:
        aliases = ContactAlias.objects.filter(id=former_id)
        return aliases.values_list("contact_id", flat=True).first()

    @property
    def emails(self) -> list[str]:
        return [email for email in (self.email, *self.additional_emails) if email]

    @property
    def phones(self) -> list[str]:
        return [phone for phone in (self.phone, *self.additional_phones) if phone]

    def update_derived_columns(self) -> None:
        full_name = f"{self.first_name} {self.last_name}".strip()
        self.display_name = full_name or self.company or self.email or self.phone
        self.sort_name = fold_text(self.display_name)[:200]
        words = [full_name, self.company, *self.emails, *map(get_digits, self.phones)]
        # The leading space lets a short search term match the start of the first word.
        search_text = " " + fold_text(" ".join(filter(None, words)))
        self.search_text = search_text.encode()[:MAX_SEARCH_TEXT_BYTES].decode(errors="ignore")
        self.match_keys = [*self.emails, *map(get_phone_key, self.phones)]
        self.update_score()

    def update_score(self) -> None:
        score = compute_score(self, timezone.now())
        self.score = score.value
        self.score_reasons = score.rule_codes
        self.score_expires_at = score.expires_at
        self.score_source = ScoreSource.RULES
        self.ai_score_due_at = None

    def request_ai_score(self) -> None:
        """Call after update_score(). Each call postpones the request, which debounces it."""
        self.ai_score_due_at = timezone.now() + AI_SCORE_DELAY


class ContactAlias(TenantModel):
    """Its id is that of a contact that was merged into `contact`."""

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="+")


class OptOut(TenantModel):
    """An opted-out email or phone of a purged or erased contact. See opt_outs.py."""

    digest = models.CharField(max_length=64)
    # The number replied STOP, so only its START ends the opt-out.
    is_stop_reply = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization", "digest"], name="opt_out_unique")
        ]


class Tag(TenantModel):
    """Each tag name that a contact has carried, so that listing tags scans no contacts."""

    resource_name = "tags"

    name = models.TextField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["organization", "name"], name="tag_unique")]


class Note(Record):
    resource_name = "notes"

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="notes")
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    body = models.TextField(_("body"), max_length=20_000)

    class Meta:
        indexes = [
            models.Index(
                fields=["organization", "created_at", "id"], include=["author"], name="note_created"
            ),
            create_search_index("body", "note_search"),
        ]


class SavedFilter(Record):
    """Named parameters of GET /contacts, which the whole team shares."""

    resource_name = "saved-filters"

    name = models.CharField(_("name"), max_length=60)
    # Every parameter except ownerId, which restoring an archive must be able to remap.
    filters = models.JSONField(default=dict)
    contact_owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, null=True, related_name="+"
    )

    @property
    def filter_values(self) -> dict[str, Any]:
        owner_values = {"ownerId": str(self.contact_owner_id)} if self.contact_owner_id else {}
        return {**self.filters, **owner_values}

    @filter_values.setter
    def filter_values(self, values: dict[str, Any]) -> None:
        self.filters = dict(values)
        self.contact_owner_id = self.filters.pop("ownerId", None)
