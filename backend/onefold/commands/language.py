"""Loads the parser's keywords and rules from languages/<code>.toml."""

import re
import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache, cached_property
from pathlib import Path
from typing import Any

from onefold.commands.folding import fold_command

LANGUAGE_DIRECTORY = Path(__file__).parent / "languages"
LANGUAGE_CODES = sorted(path.stem for path in LANGUAGE_DIRECTORY.glob("*.toml"))
DEFAULT_LANGUAGE_CODE = "en"
MACRO = re.compile(r"\{([a-z_.]+)\}")
# One to five words, as few as possible.
NAME_PATTERN = r"[^\s:,]+(?: [^\s:,]+){0,4}?"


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


def find_choice(expressions: dict[str, str], text: str) -> str | None:
    """Return the key of `expressions` whose expression matches all of `text`."""
    folded_text = fold_command(text)
    return next((key for key, each in expressions.items() if re.fullmatch(each, folded_text)), None)


def list_macros(data: dict[str, Any]) -> dict[str, str]:
    dates = data["dates"]
    macros = {
        "name": NAME_PATTERN,
        "number": "|".join([r"\d{1,3}", *dates["numbers"].values()]),
        "weekdays": "|".join(dates["weekdays"]),
        "months": "|".join(dates["months"]),
        "units": "|".join(dates["units"].values()),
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
    data = expand_expressions(data, list_macros(data), has_spaces)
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
