from functools import cache
from zoneinfo import available_timezones

from babel import Locale, UnknownLocaleError
from babel.numbers import get_territory_currencies
from django.conf import settings
from django.core.exceptions import ValidationError
from django.utils import translation
from django.utils.translation import gettext as _
from phonenumbers import SUPPORTED_REGIONS

from onefold.core.text import fold_text

get_time_zone_names = cache(available_timezones)


def validate_country(code: str) -> None:
    if code not in SUPPORTED_REGIONS:
        raise ValidationError(_("Choose a country such as US or ES."))


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise ValidationError(_("Choose a time zone such as America/New_York."))


def get_country_currency(country: str) -> str:
    return next(iter(get_territory_currencies(country)), "USD")


@cache
def get_first_weekday(country: str) -> int:
    """Return the day that starts a week in `country`, where Monday is 0."""
    try:
        return Locale.parse(f"und_{country}").first_week_day
    except UnknownLocaleError:
        # Babel has no locale for a few territories, such as Ascension Island.
        return 0


def get_active_locale() -> Locale:
    return Locale.parse(translation.to_locale(translation.get_language() or "en"))


def list_supported_locales() -> list[Locale]:
    return [Locale.parse(translation.to_locale(language)) for language, _name in settings.LANGUAGES]


def get_currency_codes() -> set[str]:
    """Return the currencies that a country uses today."""
    return {code for country in SUPPORTED_REGIONS for code in get_territory_currencies(country)}


def list_countries() -> list[tuple[str, str]]:
    names = get_active_locale().territories
    choices = [(code, names.get(code, code)) for code in SUPPORTED_REGIONS]
    return sorted(choices, key=lambda choice: fold_text(choice[1]))


def list_currencies() -> list[tuple[str, str]]:
    names = get_active_locale().currencies
    return [(code, names.get(code, code)) for code in sorted(get_currency_codes())]


def list_time_zones() -> list[tuple[str, str]]:
    names = [name for name in get_time_zone_names() if "/" in name and not name.startswith("Etc/")]
    return [(name, name.replace("_", " ")) for name in ["UTC", *sorted(names)]]
