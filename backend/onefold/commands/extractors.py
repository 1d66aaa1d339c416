"""Each extractor removes one kind of value from a clause, and returns it under generic names."""

import re
from collections.abc import Callable
from decimal import Decimal

from babel.numbers import get_currency_symbol

from onefold.commands.clause import Clause, Context
from onefold.commands.dates import take_instant
from onefold.commands.language import find_choice

Values = dict[str, str]

GROUPED_NUMBER = re.compile(r"[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*")
NUMBER_PATTERN = r"(?:[1-9]\d{0,2}(?:[.,]\d{3})+|\d{1,12})(?:[.,]\d\d?)?"


def parse_number(text: str) -> Decimal:
    """Read 1,250.50 or 1.250,50. A separator before exactly three digits groups thousands."""
    if GROUPED_NUMBER.fullmatch(text) or text.isdigit():
        return Decimal(re.sub(r"\D", "", text))
    *groups, fraction = re.split(r"[.,]", text)
    return Decimal(f"{''.join(groups)}.{fraction}")


def extract_amount(clause: Clause, context: Context) -> Values:
    amounts = context.language.data["amounts"]
    units, multipliers = ("|".join(amounts[key].values()) for key in ("currencies", "multipliers"))
    matches = clause.find_matches(
        rf"(?P<preposition>{amounts['preposition']})(?:(?P<prefix>{units}) ?)?"
        rf"(?P<number>{NUMBER_PATTERN})(?: ?(?P<multiplier>{multipliers}))?"
        rf"(?: ?(?P<suffix>{units}))?"
    )
    marked = [each for each in matches if each["prefix"] or each["suffix"] or each["multiplier"]]
    unmarked = [each for each in matches if not clause.is_before_capital(each)]
    matches = marked or [each for each in unmarked if each["preposition"]] or unmarked
    if not matches:
        return {}
    match = matches[-1]
    clause.remove_match(match)
    multiplier = int(find_choice(amounts["multipliers"], match["multiplier"] or "") or 1)
    amount = parse_number(match["number"]) * multiplier
    values = {"amount": f"{amount.normalize() if multiplier > 1 else amount:f}"}
    currency = find_choice(amounts["currencies"], match["prefix"] or match["suffix"] or "")
    if currency == "$":
        own_symbol = get_currency_symbol(context.actor.organization.currency, "en")
        is_own = "$" in own_symbol or own_symbol.isalpha()
        currency = None if is_own else "USD"
    return values | ({"currency": currency} if currency else {})


def extract_date(clause: Clause, context: Context) -> Values:
    instant = take_instant(clause, context)
    return {"date": instant.isoformat()} if instant else {}


def extract_duration(clause: Clause, context: Context) -> Values:
    match = clause.take_match(context.language.data["dates"]["duration"])
    if match is None:
        return {}
    count = int(match["count"]) if match["count"].isdigit() else 1
    return {"durationMin": str(count * 60 if match["hours"] else count)}


def extract_email(clause: Clause, _context: Context) -> Values:
    match = clause.take_match(r"[\w.+'-]+@[\w.-]+\.\w+")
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
