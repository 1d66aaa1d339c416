from typing import Any, TypeVar

from django.db.models import QuerySet
from django.http import HttpResponse
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import TEAM_ROLES
from onefold.core.errors import Conflict
from onefold.core.pdf import PDF_CONTENT_TYPE, build_pdf_response
from onefold.core.serializers import Row
from onefold.core.viewsets import METHODS_WITHOUT_PATCH, RecordViewSet, RestorableViewSet
from onefold.finance import filters, invoices, payments, proposals, sending, serializers
from onefold.finance.documents import render_document_pdf
from onefold.finance.expenses import complete_expense_values
from onefold.finance.models import CatalogItem, Expense, Invoice, Payment, Proposal

DocumentT = TypeVar("DocumentT", Invoice, Proposal)


class DocumentViewSet(RecordViewSet[DocumentT]):
    roles = TEAM_ROLES

    @extend_schema(responses={(200, PDF_CONTENT_TYPE): bytes})
    @action(detail=True)
    def pdf(self, request: Request, pk: Any) -> HttpResponse:
        document = get_object_or_404(self.model.objects, pk=pk)
        return build_pdf_response(*render_document_pdf(document))

    @extend_schema(request=serializers.SendDocumentSerializer)
    @action(detail=True, methods=["post"])
    def send(self, request: Request, pk: Any) -> Response:
        """Message the contact with the link. An email also attaches the PDF."""
        document = self.get_locked_object()
        values = self.validate_body(serializers.SendDocumentSerializer)
        sending.send_document(self.actor, document, **values)
        return Response(self.read_row(pk))


def read_invoice(invoice: Invoice) -> Row:
    rows = serializers.list_invoice_rows().filter(id=invoice.id)
    return serializers.InvoiceSerializer.read_rows(rows)[0]


class InvoiceViewSet(DocumentViewSet[Invoice]):
    queryset = Invoice.objects.none()
    serializer_class = serializers.InvoiceSerializer
    filterset_class = filters.InvoiceFilters
    orderings = {"createdAt": "created_at", "dueDate": "due_date"}

    def get_queryset(self) -> QuerySet[Invoice]:
        return serializers.list_invoice_rows()

    def create_record(self, values: Row) -> Invoice:
        new_status = values.pop("status", None)
        invoice = invoices.create_invoice(self.actor, values)
        payments.change_invoice_status(self.actor, invoice, new_status or invoice.status)
        return invoice

    def update_record(self, record: Invoice, values: Row) -> None:
        new_status = values.pop("status", record.status)
        is_status_change = new_status != record.status
        invoices.update_invoice(self.actor, record, values)
        if is_status_change:
            payments.change_invoice_status(self.actor, record, new_status)

    def delete_record(self, record: Invoice) -> None:
        message = _("A numbered invoice cannot be deleted. Void it instead.")
        raise Conflict(message, "invoice_numbered")

    @extend_schema(
        request=serializers.DuplicateInvoiceSerializer,
        responses={201: serializers.InvoiceSerializer},
    )
    @action(detail=True, methods=["post"])
    def duplicate(self, request: Request, pk: Any) -> Response:
        invoice = self.get_locked_object()
        values = self.validate_body(serializers.DuplicateInvoiceSerializer)
        duplicate = invoices.duplicate_invoice(self.actor, invoice, **values)
        return Response(read_invoice(duplicate), status.HTTP_201_CREATED)


class ProposalViewSet(DocumentViewSet[Proposal]):
    queryset = Proposal.objects.none()
    serializer_class = serializers.ProposalSerializer
    filterset_class = filters.ProposalFilters

    def create_record(self, values: Row) -> Proposal:
        new_status = values.pop("status", None)
        proposal = proposals.create_proposal(self.actor, values)
        proposals.change_proposal_status(self.actor, proposal, new_status or proposal.status)
        return proposal

    def update_record(self, record: Proposal, values: Row) -> None:
        new_status = values.pop("status", record.status)
        proposals.update_proposal(self.actor, record, values)
        proposals.change_proposal_status(self.actor, record, new_status)

    def delete_record(self, record: Proposal) -> None:
        proposals.delete_proposal(self.actor, record)

    @extend_schema(
        request=serializers.ConvertProposalSerializer, responses=serializers.InvoiceSerializer
    )
    @action(detail=True, methods=["post"])
    def convert(self, request: Request, pk: Any) -> Response:
        """Win the accepted proposal's deal and return its invoice, which is created once."""
        proposal = self.get_locked_object()
        values = self.validate_body(serializers.ConvertProposalSerializer)
        return Response(read_invoice(proposals.convert_proposal(self.actor, proposal, **values)))


class PaymentViewSet(RecordViewSet[Payment]):
    roles = TEAM_ROLES
    http_method_names = METHODS_WITHOUT_PATCH
    queryset = Payment.objects.none()
    serializer_class = serializers.PaymentSerializer
    filterset_class = filters.PaymentFilters
    orderings = {"date": "date"}
    default_ordering = "-date"

    def create_record(self, values: Row) -> Payment:
        invoice = invoices.lock_invoice(values.pop("invoice").id)
        return payments.record_payment(self.actor, invoice, values)

    def get_locked_object(self) -> Payment:
        # Every write to an invoice's payments locks the invoice first.
        invoices.lock_invoice(self.read_row(self.kwargs["pk"])["invoiceId"])
        return super().get_locked_object()

    def delete_record(self, record: Payment) -> None:
        payments.delete_payment(self.actor, record.invoice, record)


class ExpenseViewSet(RestorableViewSet[Expense]):
    roles = TEAM_ROLES
    queryset = Expense.objects.none()
    serializer_class = serializers.ExpenseSerializer
    filterset_class = filters.ExpenseFilters
    orderings = {"date": "date"}
    default_ordering = "-date"

    def create_record(self, values: Row) -> Expense:
        return super().create_record(complete_expense_values(self.actor, values))

    def update_record(self, record: Expense, values: Row) -> None:
        super().update_record(record, complete_expense_values(self.actor, values, record))


class CatalogItemViewSet(RecordViewSet[CatalogItem]):
    roles = TEAM_ROLES
    queryset = CatalogItem.objects.none()
    serializer_class = serializers.CatalogItemSerializer
    filterset_class = filters.CatalogItemFilters
    orderings = {"desc": "desc"}
    default_ordering = "desc"
