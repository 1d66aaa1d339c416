from functools import cache
from zoneinfo import available_timezones

from babel.numbers import get_territory_currencies
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from phonenumbers import SUPPORTED_REGIONS

get_time_zone_names = cache(available_timezones)


def validate_country(code: str) -> None:
    if code not in SUPPORTED_REGIONS:
        raise ValidationError(_("Choose a country such as US or ES."))


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise ValidationError(_("Choose a time zone such as America/New_York."))


def get_country_currency(country: str) -> str:
    return next(iter(get_territory_currencies(country)), "USD")
