"""Writes the active organization to a ZIP file, holding one batch of rows in memory."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from io import BufferedWriter
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

import orjson
from django.db import connection, transaction
from django.db.models import QuerySet, Sum
from django.utils import timezone
from django.utils.text import slugify

from onefold.core.csv_files import write_csv
from onefold.core.relations import AnyModel
from onefold.custom_fields.csv_rows import read_csv_rows
from onefold.exports import archive_format, rules
from onefold.exports.progress import Progress
from onefold.exports.selection import RowsByModel
from onefold.files.models import StoredFile
from onefold.files.services import clean_file_name, iterate_content

BATCH_SIZE = 500
BUFFER_BYTES = 256 * 1024
BYTES_PER_PROGRESS_UNIT = 1024


@contextmanager
def open_snapshot() -> Iterator[None]:
    """Make every query in the block see the database as of the first one."""
    has_outer_transaction = connection.in_atomic_block
    with transaction.atomic():
        if not has_outer_transaction:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")
        yield


class ArchiveWriter:
    def __init__(self, archive: ZipFile, progress: Progress) -> None:
        self.archive = archive
        self.progress = progress

    def open_entry(self, path: str, compression: int = ZIP_DEFLATED) -> IO[bytes]:
        entry = ZipInfo(path, timezone.localtime().timetuple()[:6])
        entry.compress_type = compression
        stream = self.archive.open(entry, "w", force_zip64=True)
        return BufferedWriter(stream, BUFFER_BYTES)

    def count_rows(self, rows: Iterable[tuple[Any, ...]]) -> Iterator[tuple[Any, ...]]:
        for values in rows:
            self.progress.done_count += 1
            yield values

    def write_model(self, model: AnyModel, rows: QuerySet[Any]) -> None:
        names = [field.attname for field in rules.list_exported_columns(model)]
        with self.open_entry(archive_format.get_data_path(model)) as output:
            for values in self.count_rows(
                rows.order_by("pk").values_list(*names).iterator(BATCH_SIZE)
            ):
                output.write(archive_format.encode_row(dict(zip(names, values, strict=True))))

    def write_list(self, model: AnyModel, lookups_by_heading: dict[str, str]) -> None:
        header, rows = read_csv_rows(model._default_manager.order_by("pk"), lookups_by_heading)
        with self.open_entry(f"csv/{slugify(str(model._meta.verbose_name_plural))}.csv") as output:
            write_csv(output, header, self.count_rows(rows))

    def write_files(self, stored_files: QuerySet[StoredFile]) -> list[str]:
        """Copy each file's content, and return the ids of those that the storage has lost."""
        missing_ids = []
        for stored_file in stored_files.select_related("bucket").order_by("pk").iterator():
            try:
                chunks = iterate_content(stored_file)
            except FileNotFoundError:
                missing_ids.append(str(stored_file.id))
                continue
            path = f"files/{stored_file.id}/{clean_file_name(stored_file.name)}"
            # Photos, audio and PDFs are compressed already.
            with self.open_entry(path, ZIP_STORED) as output:
                for chunk in chunks:
                    output.write(chunk)
                    self.progress.done_count += len(chunk) // BYTES_PER_PROGRESS_UNIT
        return missing_ids

    def write_organization(self, rows_by_model: RowsByModel) -> dict[str, Any]:
        row_counts = {model: rows.count() for model, rows in rows_by_model.items()}
        csv_files = rules.collect_rules("CSV_FILES")
        file_bytes = rows_by_model[StoredFile].aggregate(total=Sum("size_bytes", default=0))
        self.progress.total_count = (
            sum(row_counts.values())
            + sum(row_counts[model] for model in csv_files)
            + int(file_bytes["total"]) // BYTES_PER_PROGRESS_UNIT
        )
        for model, rows in rows_by_model.items():
            self.write_model(model, rows)
        for model, lookups_by_heading in csv_files.items():
            self.write_list(model, lookups_by_heading)
        manifest = {
            "format": archive_format.FORMAT_NAME,
            "version": archive_format.FORMAT_VERSION,
            "createdAt": timezone.now(),
            "rowCounts": {model._meta.label_lower: count for model, count in row_counts.items()},
            "missingFileIds": self.write_files(rows_by_model[StoredFile]),
        }
        with self.open_entry(archive_format.MANIFEST_PATH) as output:
            output.write(orjson.dumps(manifest, option=orjson.OPT_INDENT_2 | orjson.OPT_UTC_Z))
        return manifest


def write_archive(
    output: IO[bytes], select_rows: Callable[[], RowsByModel], progress: Progress | None = None
) -> dict[str, Any]:
    """Write the rows that `select_rows` finds in one snapshot, and return the manifest."""
    with open_snapshot(), ZipFile(output, "w") as archive:
        return ArchiveWriter(archive, progress or Progress()).write_organization(select_rows())
