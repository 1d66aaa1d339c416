from django.db.models import Sum
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.contacts.models import Contact
from onefold.core.actors import STAFF_ROLES, TEAM_ROLES
from onefold.core.views import TenantView
from onefold.deals.models import Deal, DealStatus
from onefold.search import serializers
from onefold.search.results import search_records
from onefold.search.sources import SOURCES


class SearchView(TenantView):
    roles = STAFF_ROLES

    @extend_schema(
        parameters=[serializers.SearchQuerySerializer],
        responses=serializers.SearchResponseSerializer,
    )
    def get(self, request: Request) -> Response:
        """Search every record that the caller may see, ignoring case and accents."""
        values = self.validate_query(serializers.SearchQuerySerializer)
        type_names = [values["type"]] if "type" in values else list(SOURCES)
        return Response(search_records(self.actor, values["query"], type_names, values["limit"]))


class CompanySummaryView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(
        parameters=[serializers.CompanyQuerySerializer],
        responses=serializers.CompanySummarySerializer,
    )
    def get(self, request: Request) -> Response:
        """Count the contacts whose company is `name`, and sum their deals."""
        name = self.validate_query(serializers.CompanyQuerySerializer)["name"]
        contacts = Contact.objects.filter(company__folded=name)
        deals = Deal.objects.filter(contact__in=contacts).order_by("currency")
        sums = deals.values_list("status", "currency").annotate(Sum("value"))
        open_totals, won_totals = (
            [
                {"amount": amount, "currency": currency}
                for status, currency, amount in sums
                if status == expected_status
            ]
            for expected_status in (DealStatus.OPEN, DealStatus.WON)
        )
        return Response(
            {"contactCount": contacts.count(), "openTotals": open_totals, "wonTotals": won_totals}
        )
