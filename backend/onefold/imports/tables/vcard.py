"""vCard 2.1, 3.0 and 4.0, read one property at a time so that a bad card fails alone."""

import re
from collections import defaultdict
from collections.abc import Iterator
from functools import partial
from types import SimpleNamespace
from typing import IO

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from vobject.base import ContentLine, VObjectError, getLogicalLines, textLineToContentLine

from onefold.imports.contacts.cells import format_locality
from onefold.imports.tables.table import SourceRow, Table

COLUMNS = [
    "Full name",
    "First name",
    "Last name",
    "Company",
    "Job title",
    "Emails",
    "Phones",
    "Address",
    "Website",
    "Categories",
    "Note",
]
USED_PROPERTY = re.compile(
    r"([\w-]+\.)?(FN|N|ORG|TITLE|EMAIL|TEL|ADR|URL|CATEGORIES|NOTE)[;:]", re.IGNORECASE
)
CHARSET_PARAMETER = re.compile(r"[^:]*;CHARSET=([\w-]+)", re.IGNORECASE)
UNDECODED_BYTE = re.compile("[\udc80-\udcff]")
SOFT_LINE_BREAK = re.compile(r"=[ \t]+$")
ESCAPE_SEQUENCE = re.compile(r"\\(.)")
LOWEST_PREFERENCE = 100


def decode_line(line: str) -> str:
    """Decode the bytes of a character that a fold split, or of a property's own CHARSET."""
    if not UNDECODED_BYTE.search(line):
        return line
    charset = CHARSET_PARAMETER.match(line)
    try:
        return line.encode(errors="surrogateescape").decode(charset[1] if charset else "utf-8")
    except LookupError as error:
        raise UnicodeError("The CHARSET parameter names an unknown encoding.") from error


def iterate_cards(text: IO[str]) -> Iterator[SourceRow]:
    """Yield each card's first line number with the unfolded lines of the properties in use."""
    card: SourceRow | None = None
    # Spaces after a quoted-printable line's final = are padding, and the line still continues.
    lines = (SOFT_LINE_BREAK.sub("=", line) for line in text)
    source = SimpleNamespace(readline=partial(next, lines, ""))
    for line, line_number in getLogicalLines(source, allowQP=True):
        if line.strip().lstrip("\ufeff").upper() == "BEGIN:VCARD":
            if card:
                yield card
            card = (line_number, [])
        elif card and USED_PROPERTY.match(line):
            card[1].append(decode_line(line))
    if card:
        yield card


def unescape_text(text: str) -> str:
    text = ESCAPE_SEQUENCE.sub(lambda match: "\n" if match[1] in "nN" else match[1], text)
    return text.replace("\r\n", "\n").strip()


def split_value(text: str, separator: str, part_count: int = 0) -> list[str]:
    """Split at unescaped separators, then unescape. The result has at least `part_count` parts."""
    parts = re.findall(rf"((?:\\.|[^{separator}])*){separator}", text + separator, re.DOTALL)
    return [*map(unescape_text, parts), *[""] * (part_count - len(parts))]


def get_preference(line: ContentLine) -> int:
    types = ",".join([*line.singletonparams, *line.params.get("TYPE", ())]).upper().split(",")
    preference = "".join(line.params.get("PREF", ()))
    if preference.isdecimal():
        return int(preference)
    return 1 if "PREF" in types else LOWEST_PREFERENCE


def format_address(value: str) -> str:
    box, extension, street, city, region, postal_code, country, *_rest = split_value(value, ";", 7)
    locality = format_locality(city, region, postal_code)
    return "\n".join(filter(None, (street, extension, box, locality, country)))


def parse_card(lines: list[str]) -> list[str]:
    values: defaultdict[str, list[str]] = defaultdict(list)
    try:
        for line in sorted(map(textLineToContentLine, lines), key=get_preference):
            values[line.name].append(line.value.replace("\0", ""))
    except (VObjectError, LookupError, ValueError) as error:
        raise ValidationError(_("This card is damaged and cannot be read.")) from error

    def get_first(name: str) -> str:
        return next(filter(None, values[name]), "")

    family_name, given_name, additional_names, *_rest = split_value(get_first("N"), ";", 3)
    company = split_value(get_first("ORG"), ";")[0]
    full_name = unescape_text(get_first("FN"))
    emails, phones = (list(map(unescape_text, values[name])) for name in ("EMAIL", "TEL"))
    return [
        # FN is required, so a card without a name repeats another value there.
        "" if full_name in (company, *emails, *phones) else full_name,
        f"{given_name} {additional_names}".strip(),
        family_name,
        company,
        unescape_text(get_first("TITLE")),
        "\n".join(emails),
        "\n".join(phones),
        next(filter(None, map(format_address, values["ADR"])), ""),
        unescape_text(get_first("URL")),
        " ::: ".join(name for value in values["CATEGORIES"] for name in split_value(value, ",")),
        "\n\n".join(map(unescape_text, values["NOTE"])),
    ]


def read_vcard_table(text: IO[str]) -> Table:
    return Table(COLUMNS, iterate_cards(text), parse_card)
