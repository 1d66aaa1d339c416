"""Loads the parser's keywords and rules from languages/<code>.toml."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from onefold.core.text import fold_text

LANGUAGE_DIRECTORY = Path(__file__).parent / "languages"
LANGUAGE_CODES = sorted(path.stem for path in LANGUAGE_DIRECTORY.glob("*.toml"))
DEFAULT_LANGUAGE_CODE = "en"
MACRO = re.compile(r"\{([a-z_.]+)\}")
# One to five words, as few as possible.
NAME_PATTERN = r"[^\s:,]+(?: [^\s:,]+){0,4}?"


@dataclass(frozen=True)
class Rule:
    type: str
    patterns: list[re.Pattern[str]]
    # The values to remove from the clause before matching, such as "date".
    extract: list[str]
    requires: str | None
    # The wording is too general to apply unless the name matches a record.
    requires_match: bool


@dataclass(frozen=True)
class Language:
    code: str
    data: dict[str, Any]
    rules: list[Rule]

    def is_word(self, key: str, text: str) -> bool:
        return re.fullmatch(self.data[key], fold_text(text)) is not None


def fold_characters(text: str) -> str:
    """Like fold_text(), but each character keeps its index."""
    return "".join(fold_text(character)[:1] or " " for character in text)


def find_choice(expressions: dict[str, str], text: str) -> str | None:
    """Return the key of `expressions` whose expression matches all of `text`."""
    folded_text = fold_text(text)
    return next((key for key, each in expressions.items() if re.fullmatch(each, folded_text)), None)


def expand_macros(pattern: str, macros: dict[str, str]) -> str:
    return MACRO.sub(lambda match: f"(?:{expand_macros(macros[match[1]], macros)})", pattern)


@cache
def load_language(code: str) -> Language:
    data = tomllib.loads((LANGUAGE_DIRECTORY / f"{code}.toml").read_text(encoding="utf-8"))
    macros = {"name": NAME_PATTERN, **data["words"]}
    for name, expressions in data["choices"].items():
        macros[f"choice.{name}"] = "|".join(expressions.values())
        macros |= {f"choice.{name}.{key}": each for key, each in expressions.items()}
    dates = data["dates"]
    date_macros = {"weekdays": "|".join(dates["weekdays"]), "months": dates["months"]}
    dates |= {key: expand_macros(dates[key], date_macros) for key in ("weekday", "day")}
    rules = [
        Rule(
            rule["type"],
            [re.compile(expand_macros(pattern, macros)) for pattern in rule["patterns"]],
            rule.get("extract", []),
            rule.get("requires"),
            rule.get("requires_match", False),
        )
        for rule in data["rules"]
    ]
    return Language(code, data, rules)


def list_languages(preferred_code: str | None) -> list[Language]:
    """List every language that has rules, `preferred_code` first and English next."""
    codes = dict.fromkeys([(preferred_code or "")[:2], DEFAULT_LANGUAGE_CODE, *LANGUAGE_CODES])
    return [load_language(code) for code in codes if code in LANGUAGE_CODES]
