from calendar import monthrange
from datetime import date, timedelta

from onefold.finance.models import Invoice, InvoiceStatus, RepeatInterval

MONTHS_PER_INTERVAL: dict[str, int] = {
    RepeatInterval.MONTHLY: 1,
    RepeatInterval.QUARTERLY: 3,
    RepeatInterval.YEARLY: 12,
}


def add_months(start: date, month_count: int) -> date:
    """Add `month_count` months, and use the last day of a month that lacks the day of `start`."""
    year, month_index = divmod(start.year * 12 + start.month - 1 + month_count, 12)
    return date(year, month_index + 1, min(start.day, monthrange(year, month_index + 1)[1]))


def get_occurrence(start: date, interval: str, index: int) -> date:
    if interval == RepeatInterval.WEEKLY:
        return start + timedelta(weeks=index)
    return add_months(start, index * MONTHS_PER_INTERVAL[interval])


def get_next_repeat_date(invoice: Invoice, after: date) -> date | None:
    """Return the first repeat later than `after`. Each counts from the issue date: none drifts."""
    is_issued = invoice.status not in (InvoiceStatus.DRAFT, InvoiceStatus.VOID)
    if not is_issued or invoice.repeat_interval == RepeatInterval.NEVER:
        return None
    index = 1
    while (day := get_occurrence(invoice.issue_date, invoice.repeat_interval, index)) <= after:
        index += 1
    return None if invoice.repeat_until and day > invoice.repeat_until else day
