import re
from dataclasses import dataclass, field
from datetime import datetime

from onefold.commands.folding import fold_command, list_source_indexes
from onefold.commands.language import Language, compile_pattern
from onefold.core.actors import Actor

WORD_BOUNDARIES = (r"(?<![\w/:#-])", r"(?![\w/:'-])")
# Without spaces, a match may start and end anywhere but inside a Latin word or a number.
UNSPACED_BOUNDARIES = (
    r"(?!(?<=[a-z0-9/#.-])[a-z0-9]|(?<=\d:)\d)",
    r"(?!(?<=[a-z0-9])(?:[a-z0-9/-]|:\d))",
)
SPACE_AND_COMMAS = " ,\u3001\uff0c\u060c"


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
    # The date-time parameters that the command names ambiguously. They have no value.
    ambiguous_names: list[str] = field(default_factory=list)


class Clause:
    """Text from which extractors remove what they have read. Matches index `folded_text`."""

    def __init__(self, text: str, language: Language) -> None:
        self.has_spaces = language.has_spaces
        self.set_text(text)

    def set_text(self, text: str) -> None:
        self.text = " ".join(text.split()).strip(SPACE_AND_COMMAS)
        self.folded_text = fold_command(self.text)
        self.source_indexes = list_source_indexes(self.text)

    def get_text(self, start: int = 0, end: int = -1) -> str:
        """Return the text as it was typed, between two indexes of `folded_text`."""
        return self.text[self.source_indexes[start] : self.source_indexes[end]]

    def find_matches(self, pattern: str) -> list[re.Match[str]]:
        """Match `pattern` against whole words of the folded text."""
        start, end = WORD_BOUNDARIES if self.has_spaces else UNSPACED_BOUNDARIES
        return list(compile_pattern(f"{start}(?:{pattern}){end}").finditer(self.folded_text))

    def remove_match(self, match: re.Match[str]) -> None:
        separator = " " if self.has_spaces else ""
        self.set_text(self.get_text(0, match.start()) + separator + self.get_text(match.end()))

    def take_match(self, pattern: str) -> re.Match[str] | None:
        """Remove and return the last match of `pattern`."""
        matches = self.find_matches(pattern)
        if not matches:
            return None
        self.remove_match(matches[-1])
        return matches[-1]

    def is_part_of_name(self, match: re.Match[str]) -> bool:
        """Whether a capitalized or attached word follows, as in "14 Alder Lane" or "3号楼"."""
        following_text = self.get_text(match.end())
        return following_text[:1].isalpha() or following_text.lstrip()[:1].isupper()
