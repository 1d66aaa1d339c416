import re
from dataclasses import dataclass, field
from datetime import datetime

from onefold.commands.language import Language, fold_characters
from onefold.core.actors import Actor


@dataclass(frozen=True)
class Context:
    actor: Actor
    language: Language
    # The current time in the user's time zone.
    now: datetime


@dataclass
class Intent:
    """What the rules or the model read. A record parameter's value is a name, not an id."""

    type: str
    values: dict[str, str] = field(default_factory=dict)


class Clause:
    """Text from which extractors remove what they have read."""

    def __init__(self, text: str) -> None:
        self.set_text(text)

    def set_text(self, text: str) -> None:
        self.text = " ".join(text.split()).strip(" ,")
        self.folded_text = fold_characters(self.text)

    def find_matches(self, pattern: str) -> list[re.Match[str]]:
        """Match `pattern` against whole words of the folded text."""
        return list(re.finditer(rf"(?<![\w/:#-])(?:{pattern})(?![\w/:'-])", self.folded_text))

    def remove_match(self, match: re.Match[str]) -> None:
        self.set_text(f"{self.text[: match.start()]} {self.text[match.end() :]}")

    def take_match(self, pattern: str) -> re.Match[str] | None:
        """Remove and return the last match of `pattern`."""
        matches = self.find_matches(pattern)
        if not matches:
            return None
        self.remove_match(matches[-1])
        return matches[-1]

    def is_before_capital(self, match: re.Match[str]) -> bool:
        """Whether a capitalized word follows, as after the number in "14 Alder Lane"."""
        return self.text[match.end() :].lstrip()[:1].isupper()
