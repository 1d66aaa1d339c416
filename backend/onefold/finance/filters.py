from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from onefold.core.search import SearchFilter
from onefold.core.text import fold_text
from onefold.finance.models import UNPAID, ExpenseCategory, Invoice, InvoiceStatus, ProposalStatus


class DocumentFilters(filters.FilterSet):
    contactId = filters.UUIDFilter("contact_id")
    dealId = filters.UUIDFilter("deal_id")


class InvoiceFilters(DocumentFilters):
    search = filters.CharFilter(method="filter_search", max_length=200)
    status = filters.ChoiceFilter(choices=InvoiceStatus.choices)
    isUnpaid = filters.BooleanFilter(method="filter_unpaid")

    def filter_search(self, queryset: QuerySet[Invoice], name: str, text: str) -> QuerySet[Invoice]:
        term = fold_text(text)
        drafts = Invoice.objects.filter(
            status=InvoiceStatus.DRAFT, contact__search_text__contains=term
        )
        # With a list of ids in place of a subquery, PostgreSQL can use the trigram index.
        draft_ids = list(drafts.values_list("id", flat=True))
        return queryset.filter(Q(search_text__contains=term) | Q(id__in=draft_ids))

    def filter_unpaid(
        self, queryset: QuerySet[Invoice], name: str, is_unpaid: bool
    ) -> QuerySet[Invoice]:
        return queryset.filter(UNPAID if is_unpaid else ~UNPAID)


class ProposalFilters(DocumentFilters):
    search = SearchFilter("title", "contact__display_name", "contact__company")
    status = filters.ChoiceFilter(choices=ProposalStatus.choices)


class PaymentFilters(filters.FilterSet):
    search = SearchFilter("invoice__number", "invoice__client_name", "note")
    invoiceId = filters.UUIDFilter("invoice_id")


class ExpenseFilters(filters.FilterSet):
    search = SearchFilter("description", "vendor")
    category = filters.ChoiceFilter(choices=ExpenseCategory.choices)


class CatalogItemFilters(filters.FilterSet):
    search = SearchFilter("desc")
