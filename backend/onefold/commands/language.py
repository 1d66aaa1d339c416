"""Loads the parser's keywords and rules from languages/<code>.toml."""

import re
import tomllib
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cache, cached_property
from itertools import product
from pathlib import Path
from typing import Any

from onefold.commands.folding import fold_command

LANGUAGE_DIRECTORY = Path(__file__).parent / "languages"
LANGUAGE_CODES = sorted(path.stem for path in LANGUAGE_DIRECTORY.glob("*.toml"))
DEFAULT_LANGUAGE_CODE = "en"
MACRO = re.compile(r"\{([a-z_.]+)\}")
# One to five words, as few as possible.
NAME_PATTERN = r"[^\s:,]+(?: [^\s:,]+){0,4}?"
ONES = range(1, 10)
TENS = (0, 20, 30, 40, 50)
# The expressions of [dates] that are the same in every language.
SHARED_DATE_EXPRESSIONS = {
    "end": "{end}",
    # A sign of a time that no `dates.time` expression read: "15:30", "Friday 15.30", "Friday 15h".
    "digital_time": r"\d:\d\d|{day_name} {hour}(?:\.[0-5]\d|h){end}",
    # What extends a delay, as in "in 1 hour 20".
    "delay_continuation": r"(?: \w{1,3})? {minute}(?![a-z])",
    # A fraction beside a time that was not read with it, unless a unit follows: "half an hour".
    "fraction_after": r"(?: \w{1,5})? {fraction}{end}",
    "fraction_before": r"(?<!\w){fraction}(?: \w{1,5})? $",
}


@dataclass(frozen=True)
class Rule:
    type: str
    expressions: list[str]
    # The values to remove from the clause before matching, such as "date".
    extract: tuple[str, ...]
    requires: str | None
    # The wording is too general to apply unless the name matches a record.
    requires_match: bool

    @cached_property
    def patterns(self) -> list[re.Pattern[str]]:
        return [re.compile(expression) for expression in self.expressions]


@dataclass(frozen=True)
class Language:
    code: str
    data: dict[str, Any]
    rules: list[Rule]
    examples: list[str]
    # False for a language that is written without spaces between words.
    has_spaces: bool

    def is_word(self, key: str, text: str) -> bool:
        return re.fullmatch(self.data[key], fold_command(text)) is not None

    def has_script(self, text: str) -> bool:
        return re.search(self.data.get("script", "[a-z]"), fold_command(text)) is not None


@cache
def compile_pattern(expression: str) -> re.Pattern[str]:
    """Cache without a limit: the languages have more expressions than the cache of `re` holds."""
    return re.compile(expression)


def find_choice(expressions: dict[str, str], text: str) -> str | None:
    """Return the key of `expressions` whose expression matches all of `text`."""
    folded_text = fold_command(text)
    keys = (
        key for key, each in expressions.items() if compile_pattern(each).fullmatch(folded_text)
    )
    return next(keys, None)


def join_expressions(expressions: dict[str, str], values: Iterable[int]) -> str:
    """Return the alternatives whose key is in `values`, the largest first: 十二 before 十."""
    keys = (str(value) for value in sorted(values, reverse=True))
    return "|".join(expressions[key] for key in keys if key in expressions)


def list_number_macros(dates: dict[str, Any]) -> dict[str, str]:
    numbers, compound = dates["numbers"], dates["compound_number"]
    return {
        "ones": join_expressions(numbers, ONES),
        "tens": join_expressions(numbers, TENS),
        "number_word": f"{compound}|{join_expressions(numbers, range(60))}",
        "number": r"\d{1,3}|{number_word}",
        "fraction": join_expressions(dates["fractions"], range(100)),
        "named_hour": "|".join(dates["named_hours"].values()),
        "hour": r"2[0-4]|[01]?\d|{named_hour}|{number_word}",
        # Most languages' word for 1 is also an article, as in "à 15h une réunion".
        "minute": rf"{{fraction}}|[0-5]?\d|{compound}|{join_expressions(numbers, range(2, 60))}",
        "round_minute": rf"[12]?[05]|{compound}|{join_expressions(numbers, (5, 10, 15, 20))}",
    }


def list_compound_numbers(dates: dict[str, Any]) -> dict[str, str]:
    """Return `dates.numbers` with an entry for each compound, such as 25 or "oh five"."""
    numbers = dict(dates["numbers"])
    for tens, ones in product(TENS, ONES):
        macros = {"tens": dates["numbers"][str(tens)], "ones": dates["numbers"][str(ones)]}
        key, compound = str(tens + ones), expand_macros(dates["compound_number"], macros)
        numbers[key] = f"{numbers[key]}|{compound}" if key in numbers else compound
    return numbers


def list_macros(data: dict[str, Any]) -> dict[str, str]:
    dates = data["dates"]
    followers = "|".join([dates["time_followers"], *dates["hours"].values(), "{day_name}"])
    macros = {
        "name": NAME_PATTERN,
        **list_number_macros(dates),
        "weekdays": "|".join(dates["weekdays"]),
        "months": "|".join(dates["months"]),
        "day_name": "|".join([*dates["offsets"].values(), *dates["weekdays"]]),
        "day_part": "|".join(dates["day_parts"].values()),
        "units": "|".join(dates["units"].values()),
        "time_unit": f"{dates['units']['hours']}|{dates['units']['minutes']}",
        "end": rf"(?=$|[,.;:!?](?!\d)| (?:{followers})(?!\w))",
        **data["words"],
    }
    for name, expressions in data["choices"].items():
        macros[f"choice.{name}"] = "|".join(expressions.values())
        macros |= {f"choice.{name}.{key}": each for key, each in expressions.items()}
    return macros


def expand_macros(pattern: str, macros: dict[str, str]) -> str:
    return MACRO.sub(lambda match: f"(?:{expand_macros(macros[match[1]], macros)})", pattern)


def expand_expressions(value: Any, macros: dict[str, str], has_spaces: bool) -> Any:
    """Expand the macros of each string in `value`. Unless `has_spaces`, a space is optional."""
    if isinstance(value, dict):
        return {key: expand_expressions(each, macros, has_spaces) for key, each in value.items()}
    if isinstance(value, list):
        return [expand_expressions(each, macros, has_spaces) for each in value]
    if not isinstance(value, str):
        return value
    expression = expand_macros(value, macros)
    return expression if has_spaces else expression.replace(" ", " ?")


@cache
def load_language(code: str) -> Language:
    data = tomllib.loads((LANGUAGE_DIRECTORY / f"{code}.toml").read_text(encoding="utf-8"))
    examples, has_spaces = data.pop("examples"), data.pop("has_spaces", True)
    macros = list_macros(data)
    data["dates"] |= {"numbers": list_compound_numbers(data["dates"]), **SHARED_DATE_EXPRESSIONS}
    data = expand_expressions(data, macros, has_spaces)
    rules = [
        Rule(
            rule["type"],
            rule["patterns"],
            tuple(rule.get("extract", ())),
            rule.get("requires"),
            rule.get("requires_match", False),
        )
        for rule in data.pop("rules")
    ]
    return Language(code, data, rules, examples, has_spaces)


def get_language(code: str | None) -> Language:
    """Return the language of a code such as "zh-hans" or "pt-br", or English if it has no rules."""
    codes = [code or "", (code or "")[:2], DEFAULT_LANGUAGE_CODE]
    return load_language(next(each for each in codes if each in LANGUAGE_CODES))


def iterate_other_languages(language: Language) -> Iterator[Language]:
    """Yield English, Spanish and then the rest. Each is loaded only when it is reached."""
    codes = dict.fromkeys([DEFAULT_LANGUAGE_CODE, "es", *LANGUAGE_CODES])
    return (load_language(code) for code in codes if code != language.code)
