"""The contacts that were created in a range, by source."""

from django.db.models import Count

from onefold.contacts.models import Contact
from onefold.core.serializers import Row
from onefold.reports.date_ranges import DateRange

MAX_SOURCE_COUNT = 50


def read_leads(date_range: DateRange) -> Row:
    contacts = Contact.objects.filter(date_range.build_condition("created_at"))
    sources = list(
        contacts.values("source").annotate(count=Count("*")).order_by("-count", "source")
    )
    return {
        "count": sum(source["count"] for source in sources),
        "sources": sources[:MAX_SOURCE_COUNT],
        "createdAfter": date_range.start_at,
        "createdBefore": date_range.end_at,
    }
