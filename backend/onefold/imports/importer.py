"""What the import flow needs from each kind of record."""

from abc import ABC, abstractmethod
from collections import deque
from collections.abc import Iterable, Sequence
from typing import Any, ClassVar, Generic, TypeVar

from onefold.core.actors import Actor
from onefold.core.serializers import Row
from onefold.custom_fields.models import list_fields
from onefold.imports.contacts.fields import Mapping
from onefold.imports.models import MAX_STORED_ERROR_COUNT, Import
from onefold.imports.tables.table import SourceRow, Table
from onefold.imports.values.custom_cells import CustomCellParser
from onefold.imports.values.formats import Formats

ImportT = TypeVar("ImportT", bound=Import)
# Maps a field to its columns' distinct cells, and each cell to the line of its first use.
DistinctCells = dict[str, dict[str, int]]


class Importer(ABC, Generic[ImportT]):
    # The built-in values of a mapping.
    field_names: ClassVar[Sequence[str]]
    # The built-in fields whose column goes to a custom field of the same name.
    replaceable_fields: ClassVar[Sequence[str]] = ()
    # The built-in fields whose distinct cells are read before the start, with their ValueType.
    scanned_types: ClassVar[dict[str, str]] = {}

    def __init__(self, job: ImportT, table: Table) -> None:
        self.job = job
        self.table = table
        self.actor = Actor(job.organization, job.user_id, source="import")
        self.formats = Formats(
            job.date_order or job.detected_formats.get("date_order", ""),
            job.decimal_separator or job.detected_formats.get("decimal_separator", ""),
        )
        fields = list_fields(job.record_type)
        self.custom_parser = CustomCellParser(table.columns, job.mapping, fields, self.formats)

    @staticmethod
    @abstractmethod
    def is_known_column(column: str) -> bool: ...

    @staticmethod
    @abstractmethod
    def suggest_mapping(
        columns: Sequence[str], sample_rows: Sequence[Sequence[str]]
    ) -> Mapping: ...

    @staticmethod
    @abstractmethod
    def apply_options(job: ImportT, values: Row, cells: DistinctCells | None) -> None:
        """Set this kind's own options. `cells` is None if the mapping has not changed."""

    @abstractmethod
    def parse_row(self, row: SourceRow) -> Any:
        """Runs in a second thread, so it must not query the database."""

    @abstractmethod
    def preview_row(self, source_row: SourceRow) -> Row: ...

    @abstractmethod
    def write_batch(self, rows: Sequence[Any]) -> None:
        """Write the valid `rows`, and count every row on the unsaved import."""

    def skip_rows(self, rows: Iterable[SourceRow]) -> None:
        """Pass the rows that were committed before the job was resumed."""
        deque(rows, maxlen=0)

    def count_errors(self, rows: Sequence[Any]) -> None:
        errors = [{"line": row.line, "message": row.error} for row in rows if row.error]
        self.job.skipped_count += len(errors)
        self.job.errors = (self.job.errors + errors)[:MAX_STORED_ERROR_COUNT]
