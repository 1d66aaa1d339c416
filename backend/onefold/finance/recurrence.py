from datetime import date

from dateutil.relativedelta import relativedelta

from onefold.finance.models import Invoice, InvoiceStatus, RepeatInterval

PERIODS: dict[str, relativedelta] = {
    RepeatInterval.WEEKLY: relativedelta(weeks=1),
    RepeatInterval.MONTHLY: relativedelta(months=1),
    RepeatInterval.QUARTERLY: relativedelta(months=3),
    RepeatInterval.YEARLY: relativedelta(years=1),
}


def get_next_repeat_date(invoice: Invoice, after: date) -> date | None:
    """Return the first repeat later than `after`. Each counts from the issue date: none drifts."""
    is_issued = invoice.status not in (InvoiceStatus.DRAFT, InvoiceStatus.VOID)
    if not is_issued or invoice.repeat_interval == RepeatInterval.NEVER:
        return None
    index = 1
    while (day := invoice.issue_date + PERIODS[invoice.repeat_interval] * index) <= after:
        index += 1
    return None if invoice.repeat_until and day > invoice.repeat_until else day
