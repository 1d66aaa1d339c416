"""Cash-basis figures for a period, and what is owed today. No sum mixes currencies."""

from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal

from dateutil.relativedelta import relativedelta
from django.db.models import Case, Count, F, Q, Sum, When
from django.db.models.functions import TruncMonth

from onefold.core.models import Organization
from onefold.core.money import MoneyField, round_money
from onefold.core.serializers import Row
from onefold.finance.models import UNPAID, Expense, Invoice, Payment, PaymentKind, get_today

# The first and last day of lateness in each group.
AGE_RANGES = [(1, 30), (31, 60), (61, 90), (91, None)]
SIGNED_AMOUNT = Case(
    When(kind=PaymentKind.REFUND, then=-F("amount")), default=F("amount"), output_field=MoneyField()
)


def list_months(start: date, end: date) -> list[date]:
    month_count = (end.year - start.year) * 12 + end.month - start.month + 1
    return [start + relativedelta(months=index, day=1) for index in range(month_count)]


def read_receivables(today: date) -> list[Row]:
    aggregates: Row = {"outstanding": Sum("balance")}
    for first_day, last_day in AGE_RANGES:
        condition = Q(due_date__lte=today - timedelta(days=first_day))
        if last_day:
            condition &= Q(due_date__gte=today - timedelta(days=last_day))
        aggregates[f"amount_{first_day}"] = Sum("balance", filter=condition, default=0)
        aggregates[f"count_{first_day}"] = Count("balance", filter=condition)
    rows = Invoice.objects.filter(UNPAID).values("currency").annotate(**aggregates)
    return [dict(row) for row in rows]


def summarize_currency(currency: str, months: list[date], groups: dict[str, list[Row]]) -> Row:
    def sum_column(source: str, column: str, **matches: object) -> Decimal:
        rows = (row for row in groups[source] if matches.items() <= row.items())
        return round_money(sum((row[column] for row in rows), Decimal(0)), currency)

    aging = [
        {
            "fromDay": first_day,
            "toDay": last_day,
            "amount": sum_column("invoices", f"amount_{first_day}"),
            "count": sum(row[f"count_{first_day}"] for row in groups["invoices"]),
        }
        for first_day, last_day in AGE_RANGES
    ]
    categories = {
        category: sum_column("expenses", "total", category=category)
        for category in sorted({row["category"] for row in groups["expenses"]})
    }
    revenue, tax = sum_column("payments", "total"), sum_column("payments", "total_tax")
    expenses = sum_column("expenses", "total")
    return {
        "currency": currency,
        "revenue": revenue,
        "taxCollected": tax,
        "expenses": expenses,
        "profit": revenue - tax - expenses,
        "outstanding": sum_column("invoices", "outstanding"),
        "overdue": sum(group["amount"] for group in aging),
        "aging": aging,
        "months": [
            {
                "month": f"{month:%Y-%m}",
                "revenue": sum_column("payments", "total", month=month),
                "expenses": sum_column("expenses", "total", month=month),
            }
            for month in months
        ],
        "expenseCategories": [
            {"category": category, "amount": categories[category]}
            for category in sorted(categories, key=categories.__getitem__, reverse=True)
        ],
    }


def read_summary(organization: Organization, start: date, end: date) -> Row:
    """Summarize each currency in use, the organization's own first."""
    month = TruncMonth("date")
    rows_by_source = {
        "payments": Payment.objects.filter(date__range=(start, end))
        .values("currency", month=month)
        .annotate(total=Sum(SIGNED_AMOUNT), total_tax=Sum("tax")),
        "expenses": Expense.objects.filter(date__range=(start, end))
        .values("currency", "category", month=month)
        .annotate(total=Sum("amount")),
        "invoices": read_receivables(get_today(organization)),
    }
    groups: defaultdict[str, dict[str, list[Row]]] = defaultdict(lambda: defaultdict(list))
    for source, rows in rows_by_source.items():
        for row in rows:
            groups[row["currency"]][source].append(dict(row))
    currencies = [organization.currency, *sorted(groups.keys() - {organization.currency})]
    months = list_months(start, end)
    return {
        "from": start,
        "to": end,
        "currencies": [summarize_currency(code, months, groups[code]) for code in currencies],
    }
