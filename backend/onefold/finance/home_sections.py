from django.db.models import QuerySet
from rest_framework import serializers

from onefold.core.actors import TEAM_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import Row
from onefold.core.statements import reuse_statement
from onefold.finance.models import Invoice, InvoiceStatus
from onefold.finance.serializers import InvoiceSerializer, list_invoice_rows

INVOICE_LIMIT = 5


def list_oldest_overdue_invoices() -> QuerySet[Invoice]:
    invoices = list_invoice_rows().filter(status=InvoiceStatus.OVERDUE)
    return invoices.order_by("due_date", "id")[:INVOICE_LIMIT]


@reuse_statement
def select_overdue_invoices() -> QuerySet[Invoice]:
    return Invoice.objects.filter(status=InvoiceStatus.OVERDUE)


@home_section("overdueInvoices", InvoiceSerializer(many=True, allow_null=True), TEAM_ROLES)
def read_overdue_invoices(actor: Actor) -> list[Row]:
    return InvoiceSerializer.fetch_rows(list_oldest_overdue_invoices)


@home_section("overdueInvoiceCount", serializers.IntegerField(allow_null=True), TEAM_ROLES)
def count_overdue_invoices(actor: Actor) -> int:
    return select_overdue_invoices().fetch_count()
