from collections.abc import Iterable, Iterator, Mapping
from typing import Any

from django.db.models import QuerySet

from onefold.custom_fields.display import list_csv_columns
from onefold.custom_fields.models import CustomValuesModel

BATCH_SIZE = 2000


def read_csv_rows(
    records: QuerySet[Any], lookups_by_heading: Mapping[str, str]
) -> tuple[list[str], Iterable[tuple[Any, ...]]]:
    """Return the header and rows of `records`, with a column for each custom field they have."""
    header, lookups = list(lookups_by_heading), list(lookups_by_heading.values())
    if not issubclass(records.model, CustomValuesModel):
        return header, records.values_list(*lookups).iterator(BATCH_SIZE)
    columns = list_csv_columns(records.model.custom_record_type)

    def iterate_rows() -> Iterator[tuple[Any, ...]]:
        for *cells, values in records.values_list(*lookups, "custom_values").iterator(BATCH_SIZE):
            yield (*cells, *(get_cell(values) for _heading, get_cell in columns))

    return [*header, *(heading for heading, _get_cell in columns)], iterate_rows()
