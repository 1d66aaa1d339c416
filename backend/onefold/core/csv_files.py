"""CSV that spreadsheets open safely: UTF-8 with a byte order mark, and no live formulas."""

import csv
from collections.abc import AsyncIterator, Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from io import TextIOWrapper
from tempfile import TemporaryFile
from typing import IO, Any

from asgiref.sync import sync_to_async
from django.http import FileResponse
from django.utils import timezone

FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")


def format_cell(value: Any) -> str:
    """Convert `value` to text. Instants use the active time zone, and numbers stay numbers."""
    if value is None:
        return ""
    if isinstance(value, bool):
        return "true" if value else "false"
    if isinstance(value, Decimal):
        return f"{value:f}"
    if isinstance(value, int | float):
        return str(value)
    if isinstance(value, datetime):
        return timezone.localtime(value).isoformat(sep=" ", timespec="seconds")
    text = "; ".join(map(str, value)) if isinstance(value, list) else str(value)
    is_formula = text.startswith(("\t", "\r")) or text.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{text}" if is_formula else text


def write_csv(output: IO[bytes], header: Sequence[Any], rows: Iterable[Sequence[Any]]) -> None:
    """Write `rows` to `output` one at a time, and leave `output` open."""
    text_output = TextIOWrapper(output, encoding="utf-8-sig", newline="")
    writer = csv.writer(text_output)
    writer.writerow(map(format_cell, header))
    writer.writerows(map(format_cell, row) for row in rows)
    text_output.detach()


class ChunkedFileResponse(FileResponse):
    """Under ASGI, reads one block at a time, where FileResponse reads the whole file."""

    block_size = 256 * 1024

    async def __aiter__(self) -> AsyncIterator[bytes]:
        blocks = iter(self)
        read_block = sync_to_async(lambda: next(blocks, b""), thread_sensitive=False)
        while block := await read_block():
            yield block


def build_csv_response(
    filename: str, header: Sequence[Any], rows: Iterable[Sequence[Any]]
) -> FileResponse:
    """Consume `rows` now, inside the view's scope, and stream them from a temporary file."""
    output = TemporaryFile()  # noqa: SIM115  # The response closes it.
    write_csv(output, header, rows)
    output.seek(0)
    return ChunkedFileResponse(
        output, as_attachment=True, filename=filename, content_type="text/csv; charset=utf-8"
    )
