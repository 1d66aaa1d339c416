"""Reads a time of day from the named groups of the language's `dates.time` expressions."""

import re
from datetime import timedelta

from onefold.commands.clause import Clause
from onefold.commands.language import Language, compile_pattern, find_choice
from onefold.commands.numbers import read_count, read_minute_count

# The parts of the day, as keys of `dates.hours` and `dates.day_parts`.
AM_HOUR = 0
NOON_HOUR = 12
EVENING_HOUR = 18
MIDNIGHT_HOUR = 24
# An hour up to this one, without "am" or a leading zero, is in the afternoon.
LAST_AFTERNOON_HOUR = 7
# "Friday at 2 at night" is on Friday or on Saturday.
AMBIGUOUS_NIGHT_HOURS = range(1, 5)
TIME_ZONE = re.compile(r"\b(?:UTC|GMT|[ECMP][SD]T|[EP]T|CES?T|MES?Z|BST|JST)\b")


class AmbiguousTime(Exception):
    """The clause names a time that the rules cannot read with certainty."""


def has_phrase(expressions: list[str], clause: Clause) -> bool:
    """Unlike Clause.find_matches(), this also matches beside a digit or a hyphen."""
    patterns = (f"(?<![a-z])(?:{expression})(?![a-z])" for expression in expressions)
    return any(compile_pattern(pattern).search(clause.folded_text) for pattern in patterns)


def find_named_hour(match: re.Match[str], language: Language) -> str | None:
    return find_choice(language.data["dates"]["named_hours"], match["hour"])


def is_explicit_time(match: re.Match[str], language: Language) -> bool:
    """Whether `match` can only be a time, as "3:30", "3pm" and "noon" can, and "at 3" cannot."""
    has_marker = any(map(match.groupdict().get, ("marker", "day_part", "half_before")))
    return has_marker or ":" in match[0] or find_named_hour(match, language) is not None


def is_quantity(match: re.Match[str], clause: Clause, language: Language) -> bool:
    """Whether the last number of `match` may count what follows, as in "at three branches"."""
    dates, groups = language.data["dates"], match.groupdict()
    following_text = clause.folded_text[match.end() :]
    if not language.has_spaces or re.match(dates["end"], following_text):
        return False
    for name in ("minute", "minute_before"):
        if groups.get(name) and match.end(name) == match.end():
            is_attached = match.string[match.start(name) - 1] != " "
            return not is_attached and find_choice(dates["fractions"], match[name]) is None
    if is_explicit_time(match, language) or match.end("hour") < match.end():
        return False
    has_unit = re.match(rf" (?:{'|'.join(dates['units'].values())})\b", following_text)
    return bool(has_unit) or not match["hour"].isdigit() or clause.is_part_of_name(match)


def list_time_matches(clause: Clause, language: Language) -> list[re.Match[str]]:
    """List the matches of `dates.time`, without those that lie inside a longer one."""
    matches = [
        match
        for pattern in language.data["dates"]["time"]
        for match in clause.find_matches(pattern)
    ]
    longest_matches: list[re.Match[str]] = []
    for match in sorted(matches, key=lambda each: -len(each[0])):
        if not any(
            each.start() <= match.start() and match.end() <= each.end() for each in longest_matches
        ):
            longest_matches.append(match)
    return longest_matches


def find_time_match(clause: Clause, language: Language) -> re.Match[str] | None:
    """Raises AmbiguousTime for several times, or for one that may be another kind of number."""
    certain_matches, has_uncertain_match = [], False
    for match in list_time_matches(clause, language):
        groups, is_explicit = match.groupdict(), is_explicit_time(match, language)
        if (is_explicit or groups.get("at")) and not is_quantity(match, clause, language):
            certain_matches.append(match)
        elif is_explicit:
            raise AmbiguousTime
        elif groups.get("at") or (groups.get("minute") or "").isalpha():
            has_uncertain_match = True
    if len(certain_matches) > 1 or (has_uncertain_match and not certain_matches):
        raise AmbiguousTime
    return certain_matches[0] if certain_matches else None


def has_unread_qualifier(match: re.Match[str], clause: Clause, language: Language) -> bool:
    """Whether a fraction of an hour or a time zone beside `match` would change its time."""
    dates, text = language.data["dates"], clause.folded_text
    return bool(
        re.search(dates["fraction_before"], text[: match.start()])
        or re.match(dates["fraction_after"], text[match.end() :])
        or TIME_ZONE.search(clause.get_text(match.end()))
    )


def convert_to_24_hours(hour: int, part_hour: int) -> int:
    """Return `hour` in the part of the day whose key is `part_hour`. Twelve at night is 24."""
    if hour > NOON_HOUR:
        if part_hour < NOON_HOUR:
            raise AmbiguousTime
        return hour
    if part_hour >= EVENING_HOUR and hour in AMBIGUOUS_NIGHT_HOURS:
        raise AmbiguousTime
    if part_hour >= EVENING_HOUR and hour % NOON_HOUR == 0:
        return MIDNIGHT_HOUR
    if part_hour > NOON_HOUR:
        return hour % NOON_HOUR + NOON_HOUR
    return hour % NOON_HOUR if part_hour == AM_HOUR else hour


def read_hour(match: re.Match[str], part_hour: int, clause: Clause, language: Language) -> int:
    if named_hour := find_named_hour(match, language):
        return int(named_hour)
    dates, groups = language.data["dates"], match.groupdict()
    hour = read_count(match["hour"], language)
    if groups.get("half_before"):
        hour = hour - 1 or NOON_HOUR
    if groups.get("day_part"):
        part_hour = int(find_choice(dates["day_parts"], match["day_part"]) or part_hour)
    if part_hour != NOON_HOUR or hour > NOON_HOUR or match["hour"].startswith("0"):
        return convert_to_24_hours(hour, part_hour)
    # "Dinner at 8" contradicts the default, which is the morning.
    if has_phrase([dates["day_part_hints"]], clause):
        raise AmbiguousTime
    is_afternoon = 0 < hour <= dates.get("last_afternoon_hour", LAST_AFTERNOON_HOUR)
    return hour + NOON_HOUR if is_afternoon else hour


def read_time_offset(match: re.Match[str], hour: int, language: Language) -> timedelta:
    groups = match.groupdict()
    minute, minute_before = (
        read_minute_count(groups.get(name), language) for name in ("minute", "minute_before")
    )
    if not 0 <= hour <= MIDNIGHT_HOUR or max(minute, minute_before) >= 60:
        raise AmbiguousTime
    minute += 30 * bool(groups.get("half_before")) - minute_before
    offset = timedelta(hours=hour, minutes=minute)
    # "A quarter to 12am" is at the end of the named day.
    return offset + timedelta(days=offset < timedelta())


def take_time_offset(clause: Clause, part_hour: int, language: Language) -> timedelta | None:
    """Remove the time of day, and return its offset from the start of the named day.

    `part_hour` is the default hour of the named part of the day, or else NOON_HOUR. Raises
    AmbiguousTime, and then leaves `clause` unchanged.
    """
    if has_phrase(language.data["dates"]["ambiguous"], clause):
        raise AmbiguousTime
    match = find_time_match(clause, language)
    if match is None:
        return None
    if has_unread_qualifier(match, clause, language):
        raise AmbiguousTime
    offset = read_time_offset(match, read_hour(match, part_hour, clause, language), language)
    clause.remove_match(match)
    return offset
