"""Date filters on Babel, since Django has no date-time format for Arabic."""

from datetime import datetime

from babel import dates
from django import template
from django.utils import timezone

from onefold.core.regions import get_active_locale

register = template.Library()


@register.filter
def format_date_time(instant: datetime) -> str:
    """Format `instant` in the current time zone and language, without seconds."""
    locale, local_time = get_active_locale(), timezone.localtime(instant)
    pattern = str(dates.get_datetime_format("medium", locale)).replace("'", "")
    return pattern.format(
        dates.format_time(local_time, "short", locale=locale),
        dates.format_date(local_time, "medium", locale),
    )


@register.filter
def format_date(instant: datetime, width: str = "medium") -> str:
    """Format the date of `instant` in the current time zone and language."""
    return dates.format_date(timezone.localtime(instant), width, get_active_locale())
