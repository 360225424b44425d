"""Finds the table of people in a file: its sheet, its header and its data rows."""

from dataclasses import dataclass

from alongside.importing.cell_values import parse_phone_cell
from alongside.importing.columns import guess_mapping, has_name_field
from alongside.importing.errors import SpreadsheetError
from alongside.importing.file_formats import (
    MAX_HEADER_ROWS,
    SheetRow,
    read_sheets,
    require_row_count_within_limit,
)


@dataclass(frozen=True)
class Spreadsheet:
    #: One header for each column; empty where the column has none.
    headers: list[str]
    rows: list[SheetRow]
    #: The workbook's other non-empty sheets, which are not imported.
    ignored_sheet_names: list[str]

    @property
    def has_header(self) -> bool:
        return any(self.headers)


def read_spreadsheet(content: bytes, region: str, *, has_header: bool | None = None) -> Spreadsheet:
    """Return the first sheet with a name column, or else the first that is not empty.

    A `has_header` of None detects whether the table starts with a header or with a person.
    """
    sheets = {name: rows for name, rows in read_sheets(content, region).items() if rows}
    if not sheets:
        raise SpreadsheetError("empty_file", "the file has no rows")
    recognized_names = (name for name in sheets if _find_known_header(sheets[name]))
    rows = sheets.pop(next(recognized_names, next(iter(sheets))))

    header = _find_known_header(rows) or _find_first_table_row(rows)
    if has_header is None:
        has_header = not _is_person_row(header, region)
    data_rows = rows[rows.index(header) + 1 :] if has_header else rows
    if not data_rows:
        raise SpreadsheetError("empty_file", "the file has no rows below its header")
    require_row_count_within_limit(len(data_rows))

    headers = header.cells if has_header else []
    column_count = max(len(row.cells) for row in data_rows)
    return Spreadsheet(headers + [""] * (column_count - len(headers)), data_rows, list(sheets))


def _find_known_header(rows: list[SheetRow]) -> SheetRow | None:
    """Return the first row that names a name column, preferring one that names another too."""
    candidates = (row for row in rows[:MAX_HEADER_ROWS] if has_name_field(guess_mapping(row.cells)))
    return max(candidates, key=_has_several_known_fields, default=None)


def _has_several_known_fields(row: SheetRow) -> bool:
    return len(set(guess_mapping(row.cells)) - {None}) > 1


def _is_person_row(row: SheetRow, region: str) -> bool:
    has_contact = any("@" in cell or any(parse_phone_cell(cell, region)) for cell in row.cells)
    return has_contact and not has_name_field(guess_mapping(row.cells))


def _find_first_table_row(rows: list[SheetRow]) -> SheetRow:
    """Return the first row with several values: a title has only one."""
    table_rows = (row for row in rows[:MAX_HEADER_ROWS] if sum(map(bool, row.cells)) > 1)
    return next(table_rows, rows[0])
