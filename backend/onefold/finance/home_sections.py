from rest_framework import serializers

from onefold.core.actors import TEAM_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import Row
from onefold.finance.models import Invoice, InvoiceStatus
from onefold.finance.serializers import InvoiceSerializer, list_invoice_rows

INVOICE_LIMIT = 5


@home_section("overdueInvoices", InvoiceSerializer(many=True, allow_null=True), TEAM_ROLES)
def read_overdue_invoices(actor: Actor) -> list[Row]:
    invoices = list_invoice_rows().filter(status=InvoiceStatus.OVERDUE)
    return InvoiceSerializer.read_rows(invoices.order_by("due_date", "id")[:INVOICE_LIMIT])


@home_section("overdueInvoiceCount", serializers.IntegerField(allow_null=True), TEAM_ROLES)
def count_overdue_invoices(actor: Actor) -> int:
    return Invoice.objects.filter(status=InvoiceStatus.OVERDUE).count()
