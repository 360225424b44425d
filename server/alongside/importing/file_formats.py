"""Reads the cells of a CSV or .xlsx file as text."""

import csv
import io
import math
import re
import zipfile
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing, suppress
from itertools import islice
from typing import NamedTuple

import charset_normalizer
import openpyxl

from alongside.importing.errors import SpreadsheetError

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_DATA_ROWS = 50_000
MAX_COLUMNS = 500
#: The header is one of the first non-blank rows, below any title.
MAX_HEADER_ROWS = 30

CSV_DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 64 * 1024

#: The code page in which Excel saves a CSV file, for the regions where it is not Windows-1252.
CODE_PAGES_BY_REGION = {
    region: code_page
    for code_page, regions in {
        "cp1250": "AL BA CZ HR HU PL RO SI SK",
        "cp1251": "BG BY KZ MK RU UA",
        "cp1253": "CY GR",
        "cp1254": "AZ TR",
        "cp1255": "IL",
        "cp1256": "EG IQ IR JO LB SY",
        "cp1257": "EE LT LV",
        "cp932": "JP",
        "cp949": "KR",
        "cp950": "HK TW",
        "gb18030": "CN",
    }.items()
    for region in regions.split()
}

_ZIP_SIGNATURE = b"PK\x03\x04"
_PDF_SIGNATURE = "%PDF"
# An export writes an apostrophe before text that a spreadsheet would evaluate as a formula.
_FORMULA_ESCAPE = re.compile(r"^'(?=[=+\-@\t\r0-9])")


class SheetRow(NamedTuple):
    """A non-blank row, without its trailing empty cells."""

    #: The number that a spreadsheet program shows beside the row.
    number: int
    cells: list[str]


def read_sheets(content: bytes, region: str) -> dict[str, list[SheetRow]]:
    """Return the rows of each visible sheet, by name. A CSV file has one unnamed sheet."""
    _require_size_within_limit(len(content))
    if content.startswith(_ZIP_SIGNATURE):
        return _read_workbook(content)
    return {"": _collect_rows(_parse_csv(_decode_text(content, region)))}


def require_row_count_within_limit(data_row_count: int) -> None:
    if data_row_count > MAX_DATA_ROWS:
        raise SpreadsheetError("too_many_rows", f"the file must have <= {MAX_DATA_ROWS} rows")


def _require_size_within_limit(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        message = f"the file must be <= {MAX_FILE_BYTES} bytes, also when unpacked"
        raise SpreadsheetError("file_too_large", message)


def _build_unsupported_file_error(cause: str) -> SpreadsheetError:
    message = f"the file {cause}; save it as CSV UTF-8, or as .xlsx without a password"
    return SpreadsheetError("unsupported_file", message)


def _read_workbook(content: bytes) -> dict[str, list[SheetRow]]:
    stream = io.BytesIO(content)
    try:
        # zipfile never returns more than a member's declared size.
        with zipfile.ZipFile(stream) as archive:
            _require_size_within_limit(sum(member.file_size for member in archive.infolist()))
        with closing(openpyxl.load_workbook(stream, read_only=True, data_only=True)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            for sheet in sheets:
                # Some exporters declare the range A1:A1, which would hide every other cell.
                sheet.reset_dimensions()
            return {sheet.title: _collect_rows(sheet.values) for sheet in sheets}
    except SpreadsheetError:
        raise
    except Exception as error:
        # openpyxl has no base exception: a damaged file raises whatever its parsers raise.
        raise _build_unsupported_file_error("is not a readable workbook") from error


def _decode_text(content: bytes, region: str) -> str:
    # A list of names is too unlike prose to rank encodings by, so the first that decodes is used.
    encodings = ["utf_8", "utf_16", CODE_PAGES_BY_REGION.get(region, "cp1252")]
    matches = charset_normalizer.from_bytes(content, cp_isolation=encodings, threshold=math.inf)
    if not matches:
        raise _build_unsupported_file_error(f"is not text in any of {', '.join(encodings)}")
    text = str(min(matches, key=lambda match: encodings.index(match.encoding)))
    if text.startswith(_PDF_SIGNATURE):
        raise _build_unsupported_file_error("is a PDF document")
    if "\x00" in text:
        raise _build_unsupported_file_error("contains a NUL character")
    return text


def _parse_csv(text: str) -> Iterator[list[str]]:
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    delimiter = max(CSV_DELIMITERS, key=lambda candidate: _score_delimiter(sample, candidate))
    return _split_csv(text, delimiter)


def _score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Return how many rows `delimiter` splits, and their most frequent cell count.

    `csv.Sniffer` requires rows of equal length, which a title above the header breaks.
    """
    row_counts_by_width: Counter[int] = Counter()
    with suppress(SpreadsheetError):
        for cells in islice(_split_csv(sample, delimiter), 2 * MAX_HEADER_ROWS):
            if len(cells) > 1:
                row_counts_by_width[len(cells)] += 1
    [(width, _)] = row_counts_by_width.most_common(1) or [(1, 0)]
    return row_counts_by_width.total(), width


def _split_csv(text: str, delimiter: str) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline="")
    row_number = 1
    try:
        # Without `strict`, an unclosed quote would merge all later rows into one cell.
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield cells
            row_number += 1
    except csv.Error as error:
        message = f"row {row_number} has a misplaced or unclosed quotation mark ({error})"
        raise SpreadsheetError("malformed_row", message, row_number) from None


def _collect_rows(raw_rows: Iterable[Sequence[object]]) -> list[SheetRow]:
    rows = []
    cell_count = 0
    for number, values in enumerate(raw_rows, start=1):
        # A workbook stores no empty cell or row, so each counts as the byte it would take in CSV.
        cell_count += len(values) or 1
        _require_size_within_limit(cell_count)
        if not any(values):
            continue
        cells = [_format_cell(value) for value in values]
        while cells and not cells[-1]:
            cells.pop()
        if len(cells) > MAX_COLUMNS:
            message = f"row {number} must have <= {MAX_COLUMNS} columns, received {len(cells)}"
            raise SpreadsheetError("too_many_columns", message, number)
        if cells:
            rows.append(SheetRow(number, cells))
            require_row_count_within_limit(len(rows) - MAX_HEADER_ROWS)
    return rows


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    return _FORMULA_ESCAPE.sub("", str(value).strip()).strip()
