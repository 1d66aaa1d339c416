import secrets
from datetime import date

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import UNDELETED, Contact
from onefold.core.models import Organization, Record, RestorableRecord, TenantModel
from onefold.core.money import MoneyField, validate_currency
from onefold.core.search import PENDING_LIST_KILOBYTES
from onefold.deals.models import Deal


def generate_public_token() -> str:
    return secrets.token_urlsafe(18)


def get_today(organization: Organization) -> date:
    return timezone.localdate(timezone=organization.tzinfo)


def get_default_reminder_days() -> list[int]:
    return [1, 7, 14]


class InvoiceStatus(models.TextChoices):
    DRAFT = "draft", _("Draft")
    SENT = "sent", _("Awaiting payment")
    PAID = "paid", _("Paid")
    OVERDUE = "overdue", _("Overdue")
    VOID = "void", _("Void")


UNPAID_STATUSES = (InvoiceStatus.SENT, InvoiceStatus.OVERDUE)
UNPAID = models.Q(status__in=UNPAID_STATUSES)


class ProposalStatus(models.TextChoices):
    DRAFT = "draft"
    SENT = "sent"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class RepeatInterval(models.TextChoices):
    NEVER = "never"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"


class PaymentKind(models.TextChoices):
    PAYMENT = "payment", _("Payment")
    REFUND = "refund", _("Refund")


class PaymentMethod(models.TextChoices):
    BANK_TRANSFER = "bank_transfer", _("Bank transfer")
    CARD = "card", _("Card")
    CASH = "cash", _("Cash")
    CHECK = "check", _("Cheque")
    ONLINE = "online", _("Online payment")
    OTHER = "other", _("Other")


class ExpenseCategory(models.TextChoices):
    ADVERTISING = "advertising", _("Advertising")
    CONTRACTORS = "contractors", _("Contractors")
    EQUIPMENT = "equipment", _("Equipment")
    FEES = "fees", _("Fees and insurance")
    MEALS = "meals", _("Meals")
    OFFICE = "office", _("Office and rent")
    SOFTWARE = "software", _("Software")
    TRAVEL = "travel", _("Travel")
    OTHER = "other", _("Other")


class FinanceSettings(Record):
    """One row per organization. Its lock serializes invoice numbering."""

    resource_name = "finance"

    tax_id = models.CharField(_("tax id"), max_length=60, blank=True)
    bank_instructions = models.TextField(_("bank instructions"), max_length=1000, blank=True)
    default_terms = models.TextField(_("default terms"), max_length=5000, blank=True)
    default_due_days = models.PositiveSmallIntegerField(
        _("default due days"), default=14, validators=[MaxValueValidator(365)]
    )
    starting_number = models.PositiveIntegerField(
        _("starting number"),
        default=1,
        validators=[MinValueValidator(1), MaxValueValidator(99_999_999)],
    )
    # Days after the due date. A negative value is a reminder before it.
    reminder_days = ArrayField(models.SmallIntegerField(), default=get_default_reminder_days)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization"], name="finance_settings_unique")
        ]


class CatalogItem(Record):
    resource_name = "catalog-items"

    desc = models.CharField(_("desc"), max_length=500)
    unit_price = MoneyField(_("unit price"))
    tax_rate = MoneyField(_("tax rate"), default=0)


class PricedDocument(Record):
    """The fields that invoices and proposals share. totals.py defines the shape of a line."""

    lines = models.JSONField(_("lines"), default=list)
    currency = models.CharField(_("currency"), validators=[validate_currency])
    subtotal = MoneyField(editable=False)
    tax = MoneyField(editable=False)
    total = MoneyField(editable=False)
    deal = models.ForeignKey(Deal, models.SET_NULL, null=True, related_name="+")
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    public_token = models.CharField(default=generate_public_token, unique=True, editable=False)
    sent_at = models.DateTimeField(null=True, editable=False)

    # The first segment of the public page's path.
    public_path: str

    class Meta:
        abstract = True

    @classmethod
    def build_public_url(cls, public_token: str) -> str:
        return f"{settings.PUBLIC_URL}/{cls.public_path}/{public_token}"

    @property
    def public_url(self) -> str:
        return self.build_public_url(self.public_token)


class Invoice(PricedDocument):
    resource_name = "invoices"
    public_path = "invoice"

    contact = models.ForeignKey(Contact, models.SET_NULL, null=True, related_name="invoices")
    year = models.PositiveSmallIntegerField(editable=False)
    sequence = models.PositiveIntegerField(editable=False)
    number = models.CharField(editable=False)
    status = models.CharField(_("status"), choices=InvoiceStatus, default=InvoiceStatus.DRAFT)
    issue_date = models.DateField(_("issue date"))
    due_date = models.DateField(_("due date"))
    notes = models.TextField(_("notes"), max_length=5000, blank=True)
    terms = models.TextField(_("terms"), max_length=5000, blank=True)
    client_tax_id = models.CharField(_("client tax id"), max_length=60, blank=True)

    # Both parties' details, copied when the invoice is issued.
    client_name = models.TextField(editable=False)
    client_company = models.TextField(editable=False)
    client_address = models.TextField(editable=False)
    seller_name = models.TextField(editable=False)
    seller_address = models.TextField(editable=False)
    seller_tax_id = models.TextField(editable=False)
    # The folded number and, once the invoice is issued, the client's name and company.
    search_text = models.TextField(default="", editable=False)

    amount_paid = MoneyField(editable=False)
    amount_refunded = MoneyField(editable=False)
    balance = MoneyField(editable=False)
    paid_date = models.DateField(null=True, editable=False)

    # The channel of the last send, which reminders and repeats use. Blank after a shared link.
    sent_channel = models.CharField(blank=True, editable=False)
    last_message_date = models.DateField(null=True, editable=False)
    sends_reminders = models.BooleanField(default=True)
    repeat_interval = models.CharField(choices=RepeatInterval, default=RepeatInterval.NEVER)
    repeat_until = models.DateField(_("repeat until"), null=True, blank=True)
    sends_repeats = models.BooleanField(default=True)
    next_repeat_date = models.DateField(null=True, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organization", "year", "sequence"], name="invoice_number_unique"
            )
        ]
        indexes = [
            models.Index(fields=["organization", "created_at", "id"], name="invoice_created"),
            models.Index(fields=["organization", "due_date", "id"], name="invoice_due"),
            GinIndex(
                fields=["search_text"],
                opclasses=["gin_trgm_ops"],
                name="invoice_search",
                gin_pending_list_limit=PENDING_LIST_KILOBYTES,
            ),
            models.Index(
                fields=["organization", "status", "created_at", "id"], name="invoice_status"
            ),
            models.Index(
                fields=["organization", "due_date"],
                include=["status", "currency", "balance"],
                condition=UNPAID,
                name="invoice_unpaid",
            ),
            models.Index(
                fields=["next_repeat_date"],
                condition=models.Q(next_repeat_date__isnull=False),
                name="invoice_repeat",
            ),
        ]


class Payment(Record):
    resource_name = "payments"

    invoice = models.ForeignKey(Invoice, models.CASCADE, related_name="payments")
    kind = models.CharField(choices=PaymentKind, default=PaymentKind.PAYMENT)
    amount = MoneyField(_("amount"))
    currency = models.CharField(editable=False)
    date = models.DateField(_("date"))
    method = models.CharField(_("method"), choices=PaymentMethod, default=PaymentMethod.OTHER)
    note = models.CharField(_("note"), max_length=500, blank=True)
    # For a refund: the client owes the amount again, as after a returned transfer.
    reopens_balance = models.BooleanField(default=False)
    # The share of the invoice's tax in this amount. It is negative for a refund.
    tax = MoneyField(default=0, editable=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["organization", "date", "id"],
                include=["currency", "kind", "amount", "tax"],
                name="payment_date",
            )
        ]


class CheckoutStatus(models.TextChoices):
    OPEN = "open"
    # The balance has changed, and the provider has yet to expire the session.
    STALE = "stale"
    CLOSED = "closed"
    PAID = "paid"


class Checkout(TenantModel):
    """A session at the payment provider, with the amount that its webhook must report."""

    invoice = models.ForeignKey(Invoice, models.CASCADE, related_name="checkouts")
    session_id = models.CharField(db_index=True)
    url = models.TextField()
    amount = MoneyField()
    status = models.CharField(choices=CheckoutStatus, default=CheckoutStatus.OPEN)
    payment = models.OneToOneField(Payment, models.SET_NULL, null=True, related_name="checkout")

    class Meta:
        indexes = [
            models.Index(
                fields=["organization"], condition=models.Q(status="stale"), name="checkout_stale"
            )
        ]


class Proposal(PricedDocument):
    resource_name = "proposals"
    public_path = "proposal"

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="proposals")
    title = models.CharField(_("title"), max_length=200)
    body = models.TextField(_("body"), blank=True)
    status = models.CharField(_("status"), choices=ProposalStatus, default=ProposalStatus.DRAFT)
    valid_until = models.DateField(_("valid until"), null=True, blank=True)
    responded_at = models.DateTimeField(null=True, editable=False)
    signed_name = models.CharField(blank=True, editable=False)
    decline_reason = models.TextField(blank=True, editable=False)
    invoice = models.OneToOneField(Invoice, models.SET_NULL, null=True, related_name="proposal")

    class Meta:
        indexes = [
            models.Index(fields=["organization", "created_at", "id"], name="proposal_created")
        ]


class Expense(RestorableRecord):
    resource_name = "expenses"

    description = models.CharField(_("description"), max_length=200, blank=True)
    vendor = models.CharField(_("vendor"), max_length=200, blank=True)
    category = models.CharField(
        _("category"), choices=ExpenseCategory, default=ExpenseCategory.OTHER
    )
    amount = MoneyField(_("amount"))
    currency = models.CharField(_("currency"), validators=[validate_currency])
    date = models.DateField(_("date"))
    receipt = models.ForeignKey("files.StoredFile", models.SET_NULL, null=True, related_name="+")

    class Meta:
        indexes = [
            models.Index(
                fields=["organization", "date", "id"], condition=UNDELETED, name="expense_date"
            )
        ]
