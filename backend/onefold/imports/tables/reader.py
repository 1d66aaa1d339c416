from collections.abc import Iterator
from contextlib import contextmanager
from io import TextIOWrapper
from typing import IO

from django.utils.translation import gettext as _

from onefold.imports.tables.delimited import read_delimited_table
from onefold.imports.tables.spreadsheet import read_spreadsheet_table
from onefold.imports.tables.table import IsKnownColumn, Table, UnreadableFile
from onefold.imports.tables.vcard import read_vcard_table

# The encodings that a user may choose, by their IANA names.
ENCODINGS = [
    "utf-8",
    "windows-1252",
    "utf-16",
    "macintosh",
    "windows-1250",
    "windows-1251",
    "windows-1253",
    "windows-1254",
    "windows-1255",
    "windows-1256",
    "shift_jis",
    "gb18030",
    "big5",
    "euc-kr",
]
ZIP_SIGNATURE = b"PK\x03\x04"
OTHER_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF", b"\x89PNG", b"\xff\xd8\xff", b"\x1f\x8b")
SNIFFED_BYTE_COUNT = 4096


def iterate_text_lines(text: IO[str]) -> Iterator[str]:
    for line in text:
        yield line.lstrip("\ufeff").replace("\0", "")


@contextmanager
def open_table(file: IO[bytes], encoding: str, is_known_column: IsKnownColumn) -> Iterator[Table]:
    """Open `file` by its content. Opening or iterating raises UnreadableFile or UnicodeError."""
    file.seek(0)
    first_bytes = file.read(SNIFFED_BYTE_COUNT)
    file.seek(0)
    if first_bytes.startswith(OTHER_SIGNATURES):
        raise UnreadableFile(_("Save the file as CSV, XLSX or vCard, without a password."))
    if first_bytes.startswith(ZIP_SIGNATURE):
        yield read_spreadsheet_table(file, is_known_column)
        return
    first_text = first_bytes.decode(encoding, "ignore").lstrip("\ufeff").lstrip()
    if first_text.count("\0") > len(first_text) // 4:
        raise UnicodeError(
            "Text that is mostly NUL characters was decoded with the wrong encoding."
        )
    is_vcard = first_text.upper().startswith("BEGIN:VCARD")
    text = TextIOWrapper(file, encoding, "surrogateescape" if is_vcard else "strict")
    try:
        if is_vcard:
            yield read_vcard_table(text)
        else:
            yield read_delimited_table(iterate_text_lines(text), is_known_column)
    finally:
        # The wrapper would otherwise close `file`.
        text.detach()
