"""Interprets a spreadsheet row as a person, without the database."""

from collections import defaultdict
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain

from alongside.importing.cell_values import (
    collapse_whitespace,
    parse_phone_cell,
    split_full_name,
    split_list,
)
from alongside.importing.columns import (
    ColumnMapping,
    ImportField,
    has_name_field,
    sort_mapped_columns,
)
from alongside.importing.errors import SpreadsheetError

#: What people and exporters write in a cell that has no value.
PLACEHOLDERS = frozenset({"", "-", "--", "–", "—", "?", "n/a", "N/A", "#N/A", "NULL"})


@dataclass(frozen=True, slots=True)
class PersonRecord:
    """The values of one row. A missing value is an empty string."""

    id: str
    first_name: str
    last_name: str
    phone: str
    has_invalid_phone: bool
    email: str
    social_handle: str
    assignee: str
    categories: tuple[str, ...]
    home_group: str
    department: str
    #: Each is `Pipeline:Step`.
    steps: tuple[str, ...]
    note: str

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()


class RecordParser:
    def __init__(self, headers: list[str], mapping: ColumnMapping, region: str) -> None:
        if len(mapping) != len(headers) or not has_name_field(mapping):
            message = f"map one of the columns {headers} to first_name, last_name or full_name"
            raise SpreadsheetError("mapping_required", message)
        self._headers = headers
        self._region = region
        self._columns = sort_mapped_columns(headers, mapping)

    def parse_row(self, cells: list[str]) -> PersonRecord:
        cells_by_field: dict[ImportField, dict[int, str]] = defaultdict(dict)
        values: dict[ImportField, str] = defaultdict(str)
        for index, field in self._columns:
            if index < len(cells) and cells[index] not in PLACEHOLDERS:
                cells_by_field[field][index] = cells[index]
                values.setdefault(field, collapse_whitespace(cells[index]))

        first_name, last_name = _parse_name(values)
        phone, other_phone_indexes = _choose_first_value(
            cells_by_field["phone"], self._parse_phones
        )
        email, other_email_indexes = _choose_first_value(cells_by_field["email"], split_list)
        # A person has one number and one address, so the note keeps the others.
        note_lines = list(cells_by_field["note"].values())
        for index in other_phone_indexes + other_email_indexes:
            header = self._headers[index]
            note_lines.append(f"{header}: {cells[index]}" if header else cells[index])

        return PersonRecord(
            id=values["id"].lower(),
            first_name=first_name,
            last_name=last_name,
            phone=phone,
            has_invalid_phone=not phone and bool(other_phone_indexes),
            email=email,
            social_handle=values["social_handle"],
            assignee=values["assignee"],
            categories=_split_cells(cells_by_field["categories"]),
            home_group=values["home_group"],
            department=values["department"],
            steps=_split_cells(cells_by_field["steps"]),
            note="\n".join(note_lines),
        )

    def _parse_phones(self, cell: str) -> list[str | None]:
        return parse_phone_cell(cell, self._region)


def _parse_name(values: Mapping[ImportField, str]) -> tuple[str, str]:
    if values["first_name"]:
        return values["first_name"], values["last_name"]
    if values["full_name"]:
        first_name, last_name = split_full_name(values["full_name"])
        return first_name, last_name or values["last_name"]
    # A person requires a first name, so a last name alone takes its position.
    return values["last_name"], ""


def _split_cells(cells_by_index: Mapping[int, str]) -> tuple[str, ...]:
    return tuple(chain.from_iterable(map(split_list, cells_by_index.values())))


def _choose_first_value(
    cells_by_index: Mapping[int, str], parse_cell: Callable[[str], Sequence[str | None]]
) -> tuple[str, list[int]]:
    """Return the first valid value, and the indexes of the cells that hold anything else."""
    first_value = ""
    other_indexes = []
    for index, cell in cells_by_index.items():
        values = parse_cell(cell)
        first_value = first_value or next(filter(None, values), "")
        if set(values) - {first_value}:
            other_indexes.append(index)
    return first_value, other_indexes
