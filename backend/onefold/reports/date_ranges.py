"""A report's range of days, in the request's time zone, and its division into periods."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from dateutil.relativedelta import MO, relativedelta
from django.db import models
from django.db.models.functions import Trunc

from onefold.core.instants import get_day_start
from onefold.core.statements import Parameter

ONE_DAY = timedelta(days=1)

Bound = datetime | Parameter


class PeriodUnit(models.TextChoices):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


# The longest range that each unit divides. A longer one is divided into years.
MAX_DAY_COUNTS = {PeriodUnit.DAY: 14, PeriodUnit.WEEK: 62, PeriodUnit.MONTH: 731}
# What to add to a day for the first day of its period, and to that for the next period's.
PERIOD_OFFSETS = {
    PeriodUnit.DAY: (relativedelta(), relativedelta(days=1)),
    PeriodUnit.WEEK: (relativedelta(weekday=MO(-1)), relativedelta(weeks=1)),
    PeriodUnit.MONTH: (relativedelta(day=1), relativedelta(months=1)),
    PeriodUnit.YEAR: (relativedelta(month=1, day=1), relativedelta(years=1)),
}


def build_range_condition(column: str, start_at: Bound, end_at: Bound) -> models.Q:
    return models.Q(**{f"{column}__gte": start_at, f"{column}__lt": end_at})


@dataclass(frozen=True)
class DateRange:
    """The days from `first_day` to `last_day`, both included."""

    first_day: date
    last_day: date

    @property
    def start_at(self) -> datetime:
        return get_day_start(self.first_day)

    @property
    def end_at(self) -> datetime:
        """The first instant after the range."""
        return get_day_start(self.last_day + ONE_DAY)

    @property
    def unit(self) -> PeriodUnit:
        day_count = (self.last_day - self.first_day).days + 1
        units = (unit for unit, max_count in MAX_DAY_COUNTS.items() if day_count <= max_count)
        return next(units, PeriodUnit.YEAR)

    def build_condition(self, column: str) -> models.Q:
        """Select the rows whose datetime `column` lies in the range."""
        return build_range_condition(column, self.start_at, self.end_at)

    def build_period_key(self, column: str) -> Trunc:
        """Build the expression whose values are the keys of split_periods()."""
        return Trunc(column, self.unit, output_field=models.DateField())

    def split_periods(self) -> dict[date, dict[str, date]]:
        """Map each calendar period's first day to its `from` and `to`, clipped to the range."""
        start_offset, length = PERIOD_OFFSETS[self.unit]
        start = self.first_day + start_offset
        periods = {}
        while start <= self.last_day:
            end = start + length - ONE_DAY
            periods[start] = {"from": max(start, self.first_day), "to": min(end, self.last_day)}
            start += length
        return periods
