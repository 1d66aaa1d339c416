from datetime import date

from dateutil.relativedelta import relativedelta
from django.http import FileResponse
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import ADMIN_ROLES, TEAM_ROLES
from onefold.core.serializers import AnyField, Row, Serializer
from onefold.core.views import TenantView
from onefold.finance.accounting_csv import CSV_KINDS, build_accounting_csv
from onefold.finance.fields import BoundedDateField
from onefold.finance.models import ExpenseCategory, get_today
from onefold.finance.numbering import get_finance_settings, update_finance_settings
from onefold.finance.serializers import FinanceSettingsSerializer
from onefold.finance.summary import read_summary

DEFAULT_MONTH_COUNT = 6
MAX_YEAR_COUNT = 10


def build_amount_field() -> serializers.DecimalField:
    return serializers.DecimalField(max_digits=None, decimal_places=None)


class DateRangeSerializer(Serializer):
    def get_fields(self) -> dict[str, AnyField]:
        # "from" is a Python keyword, so it cannot be declared as an attribute.
        return super().get_fields() | {
            "from": BoundedDateField(source="start", required=False),
            "to": BoundedDateField(source="end", required=False),
        }

    def validate(self, attrs: Row) -> Row:
        end: date = attrs.get("end") or get_today(self.actor.organization)
        start = attrs.get("start") or end + relativedelta(months=1 - DEFAULT_MONTH_COUNT, day=1)
        if not start <= end < start + relativedelta(years=MAX_YEAR_COUNT):
            message = _("Pick an end date within %d years after the start.") % MAX_YEAR_COUNT
            raise serializers.ValidationError({"to": message})
        return {**attrs, "start": start, "end": end}


class AccountingCsvQuerySerializer(DateRangeSerializer):
    kind = serializers.ChoiceField(CSV_KINDS)


class FinanceMonthSerializer(Serializer):
    month = serializers.CharField(help_text="YYYY-MM")
    revenue = build_amount_field()
    expenses = build_amount_field()


class OverdueAgeSerializer(Serializer):
    from_day = serializers.IntegerField()
    to_day = serializers.IntegerField(allow_null=True)
    amount = build_amount_field()
    count = serializers.IntegerField()


class ExpenseCategoryTotalSerializer(Serializer):
    category = serializers.ChoiceField(ExpenseCategory.choices)
    amount = build_amount_field()


class CurrencySummarySerializer(Serializer):
    currency = serializers.CharField()
    revenue = build_amount_field()
    tax_collected = build_amount_field()
    expenses = build_amount_field()
    profit = build_amount_field()
    outstanding = build_amount_field()
    overdue = build_amount_field()
    aging = OverdueAgeSerializer(many=True)
    months = FinanceMonthSerializer(many=True)
    expense_categories = ExpenseCategoryTotalSerializer(many=True)


class FinanceSummarySerializer(DateRangeSerializer):
    currencies = CurrencySummarySerializer(many=True)


class SummaryView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(parameters=[DateRangeSerializer], responses=FinanceSummarySerializer)
    def get(self, request: Request) -> Response:
        """Summarize a period, by default the last six months. Amounts owed are today's."""
        query = self.validate_query(DateRangeSerializer)
        return Response(read_summary(self.actor.organization, **query))


class AccountingCsvView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(parameters=[AccountingCsvQuerySerializer], responses={(200, "text/csv"): bytes})
    def get(self, request: Request) -> FileResponse:
        return build_accounting_csv(self.actor, **self.validate_query(AccountingCsvQuerySerializer))


class FinanceSettingsView(TenantView):
    roles = TEAM_ROLES
    write_roles = ADMIN_ROLES
    serializer_class = FinanceSettingsSerializer

    def get(self, request: Request) -> Response:
        return Response(FinanceSettingsSerializer(get_finance_settings()).data)

    def patch(self, request: Request) -> Response:
        serializer = FinanceSettingsSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        finance_settings = update_finance_settings(self.actor, serializer.validated_data)
        return Response(FinanceSettingsSerializer(finance_settings).data)
