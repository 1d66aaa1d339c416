"""Each extractor removes one kind of value from a clause, and returns it under generic names."""

import re
from collections.abc import Callable
from decimal import Decimal

from babel.numbers import get_currency_symbol

from onefold.commands.clause import Clause, Context
from onefold.commands.dates import take_instant
from onefold.commands.language import find_choice
from onefold.commands.numbers import read_length

Values = dict[str, str]

AMBIGUOUS_TIME_KEY = "ambiguous_time"
GROUPED_NUMBER = re.compile(r"[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*")


def parse_number(text: str) -> Decimal:
    """Read 1,250.50 or 1.250,50. A separator before exactly three digits groups thousands."""
    text = re.sub("[ ']", "", text)
    if GROUPED_NUMBER.fullmatch(text) or text.isdigit():
        return Decimal(re.sub(r"\D", "", text))
    *groups, fraction = re.split(r"[.,]", text)
    return Decimal(f"{''.join(groups)}.{fraction}")


def read_amount(match: re.Match[str], multipliers: dict[str, str]) -> Decimal:
    """Read 12k, or a compound such as 1万5千, 1万5000 or 1万5, each of which is 15,000."""
    multiplier, remainder_multiplier = (
        int(find_choice(multipliers, match[name] or "") or 1)
        for name in ("multiplier", "remainder_multiplier")
    )
    if multiplier == 1:
        return parse_number(match["number"])
    remainder = match["remainder"] or "0"
    if len(remainder) == 1 and remainder_multiplier == 1:
        remainder_multiplier = multiplier // 10
    amount = parse_number(match["number"]) * multiplier + int(remainder) * remainder_multiplier
    return amount.normalize()


def extract_amount(clause: Clause, context: Context) -> Values:
    amounts = context.language.data["amounts"]
    units, multipliers = ("|".join(amounts[key].values()) for key in ("currencies", "multipliers"))
    grouping = amounts.get("grouping", "[.,]")
    matches = clause.find_matches(
        rf"(?P<preposition>{amounts['preposition']})(?:(?P<prefix>{units}) ?)?"
        rf"(?P<number>(?:[1-9]\d{{0,2}}(?:{grouping}\d{{3}})+|\d{{1,12}})(?:[.,]\d\d?)?)"
        rf"(?: ?(?P<multiplier>{multipliers})"
        rf"(?:(?P<remainder>\d{{1,4}})(?P<remainder_multiplier>{multipliers})?)?)?"
        rf"(?: ?(?P<suffix>{units}))?(?P<postposition>{amounts.get('postposition', '')})"
    )
    marked = [
        each
        for each in matches
        if any(each.group("prefix", "suffix", "multiplier", "postposition"))
    ]
    unmarked = [each for each in matches if not clause.is_part_of_name(each)]
    matches = marked or [each for each in unmarked if each["preposition"]] or unmarked
    if not matches:
        return {}
    match = matches[-1]
    clause.remove_match(match)
    values = {"amount": f"{read_amount(match, amounts['multipliers']):f}"}
    currency = find_choice(amounts["currencies"], match["prefix"] or match["suffix"] or "")
    if currency == "$":
        own_symbol = get_currency_symbol(context.actor.organization.currency, "en")
        is_own = "$" in own_symbol or own_symbol.isalpha()
        currency = None if is_own else "USD"
    return values | ({"currency": currency} if currency else {})


def extract_date(clause: Clause, context: Context) -> Values:
    reading = take_instant(clause, context)
    values = {"date": reading.instant.isoformat()} if reading.instant else {}
    return values | ({AMBIGUOUS_TIME_KEY: "true"} if reading.is_time_ambiguous else {})


def extract_duration(clause: Clause, context: Context) -> Values:
    match = clause.take_match(context.language.data["dates"]["duration"])
    return {"durationMin": str(read_length(match, context.language))} if match else {}


def extract_email(clause: Clause, _context: Context) -> Values:
    match = clause.take_match(r"(?a:[\w.+'-]+@[\w.-]+\.\w+)")
    return {"email": match[0]} if match else {}


def extract_phone(clause: Clause, _context: Context) -> Values:
    match = clause.take_match(r"\+?\(?\d[\d ().-]{5,}\d")
    return {"phone": match[0]} if match else {}


EXTRACTORS: dict[str, Callable[[Clause, Context], Values]] = {
    "amount": extract_amount,
    "date": extract_date,
    "duration": extract_duration,
    "email": extract_email,
    "phone": extract_phone,
}
