from django.db.models import Case, F, QuerySet, When
from rest_framework import serializers

from onefold.contacts.models import Contact
from onefold.core.rich_text import RichTextField
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    ModelSerializer,
    RecordSerializer,
    RelatedIdField,
    Serializer,
    TextField,
)
from onefold.core.tenancy import reuse_queryset
from onefold.deals.models import Deal
from onefold.files.fields import FileIdField, FileUrlField
from onefold.finance.fields import (
    AmountField,
    BoundedDateField,
    PublicUrlField,
    RateField,
    build_lines_field,
)
from onefold.finance.models import (
    CatalogItem,
    Expense,
    FinanceSettings,
    Invoice,
    Payment,
    Proposal,
)

MAX_REMINDER_COUNT = 10
DOCUMENT_FIELDS = (
    *RECORD_FIELDS,
    *("contact_id", "contact_name", "contact_company", "deal_id", "deal_title", "owner_id"),
    *("status", "lines", "currency", "subtotal", "tax", "total", "sent_at", "public_url"),
)


@reuse_queryset
def list_invoice_rows() -> QuerySet[Invoice]:
    """List invoices with their client's names: a draft's are current, the others' frozen."""
    return Invoice.objects.annotate(
        contact_name=Case(
            When(sent_at=None, then=F("contact__display_name")), default=F("client_name")
        ),
        contact_company=Case(
            When(sent_at=None, then=F("contact__company")),
            default=F("client_company"),
            output_field=Invoice._meta.get_field("client_company"),
        ),
    )


class DocumentSerializer(RecordSerializer):
    contact_id = RelatedIdField(source="contact", queryset=Contact.objects)
    deal_id = RelatedIdField(source="deal", queryset=Deal.objects, allow_null=True, required=False)
    deal_title = serializers.CharField(source="deal.title", read_only=True, allow_null=True)
    owner_id = serializers.UUIDField(read_only=True, allow_null=True)
    lines = build_lines_field()


class InvoiceSerializer(DocumentSerializer, ColumnSerializer[Invoice]):
    """contactId becomes null once the contact is erased."""

    contact_id = RelatedIdField(source="contact", queryset=Contact.objects, allow_null=True)
    contact_name = serializers.CharField(read_only=True, allow_null=True)
    contact_company = serializers.CharField(read_only=True, allow_null=True)
    issue_date = BoundedDateField(required=False)
    due_date = BoundedDateField(required=False)
    public_url = PublicUrlField(Invoice)
    payment_link = PublicUrlField(Invoice)

    class Meta:
        model = Invoice
        fields = (
            *DOCUMENT_FIELDS,
            *("number", "issue_date", "due_date", "notes", "terms", "client_tax_id"),
            *("amount_paid", "amount_refunded", "balance", "paid_date", "payment_link"),
            *("sent_channel", "sends_reminders"),
            *("repeat_interval", "repeat_until", "sends_repeats", "next_repeat_date"),
        )
        extra_kwargs = {"currency": {"required": False}}

    def validate_contactId(self, contact: Contact | None) -> Contact:  # noqa: N802
        if contact is None:
            self.fields["contactId"].fail("null")
        return contact


class ProposalSerializer(DocumentSerializer, ColumnSerializer[Proposal]):
    contact_name = serializers.CharField(source="contact.display_name", read_only=True)
    contact_company = serializers.CharField(source="contact.company", read_only=True)
    deal_status = serializers.CharField(source="deal.status", read_only=True, allow_null=True)
    body = RichTextField(allow_blank=True, required=False)
    total = AmountField(required=False, help_text="On a create without lines, this adds one line.")
    invoice_id = serializers.UUIDField(read_only=True, allow_null=True)
    invoice_number = serializers.CharField(source="invoice.number", read_only=True, allow_null=True)
    public_url = PublicUrlField(Proposal)

    class Meta:
        model = Proposal
        fields = (
            *DOCUMENT_FIELDS,
            *("title", "body", "valid_until", "responded_at", "signed_name", "decline_reason"),
            *("deal_status", "invoice_id", "invoice_number"),
        )
        extra_kwargs = {"currency": {"required": False}, "title": {"required": False}}


class PaymentSerializer(RecordSerializer, ColumnSerializer[Payment]):
    invoice_id = RelatedIdField(source="invoice", queryset=Invoice.objects)
    invoice_number = serializers.CharField(source="invoice.number", read_only=True)
    amount = AmountField(required=False, help_text="Default: the balance, or all that was paid.")
    date = BoundedDateField(required=False)
    checkout_id = serializers.UUIDField(
        source="checkout.id", read_only=True, allow_null=True, help_text="Set if paid online."
    )

    class Meta:
        model = Payment
        fields = (
            *RECORD_FIELDS,
            *("invoice_id", "invoice_number", "kind", "amount", "currency", "date", "method"),
            *("note", "reopens_balance", "checkout_id"),
        )


class ExpenseSerializer(RecordSerializer, ColumnSerializer[Expense]):
    amount = AmountField()
    date = BoundedDateField(required=False)
    receipt_id = FileIdField(source="receipt", allow_null=True, required=False)
    receipt_url = FileUrlField(source="receipt_id", allow_null=True)

    class Meta:
        model = Expense
        fields = (
            *RECORD_FIELDS,
            *("description", "vendor", "category", "amount", "currency", "date"),
            *("receipt_id", "receipt_url"),
        )
        extra_kwargs = {"currency": {"required": False}}


class CatalogItemSerializer(RecordSerializer, ColumnSerializer[CatalogItem]):
    unit_price = AmountField()
    tax_rate = RateField(required=False)

    class Meta:
        model = CatalogItem
        fields = (*RECORD_FIELDS, "desc", "unit_price", "tax_rate")


class FinanceSettingsSerializer(ModelSerializer[FinanceSettings]):
    reminder_days = serializers.ListField(
        child=serializers.IntegerField(min_value=-60, max_value=365),
        max_length=MAX_REMINDER_COUNT,
        help_text="Days after the due date. A negative number is a reminder before it.",
    )
    has_invoices = serializers.SerializerMethodField()

    class Meta:
        model = FinanceSettings
        fields = (
            *("tax_id", "bank_instructions", "default_terms", "default_due_days"),
            *("starting_number", "reminder_days", "has_invoices"),
        )

    def get_has_invoices(self, finance_settings: FinanceSettings) -> bool:
        return Invoice.objects.exists()


class SendDocumentSerializer(Serializer):
    channel = serializers.ChoiceField(["email", "sms"], default="email")
    message = TextField(max_length=1000, allow_blank=True, default="")


class DuplicateInvoiceSerializer(Serializer):
    void_original = serializers.BooleanField(default=False)


class ConvertProposalSerializer(Serializer):
    win_deal = serializers.BooleanField(default=True)
