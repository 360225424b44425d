"""Interprets a spreadsheet row as a person, without the database."""

from collections.abc import Mapping, Sequence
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
    group_column_indexes,
    has_name_field,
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
        self._indexes_by_field = group_column_indexes(headers, mapping)

    def parse_row(self, cells: list[str]) -> PersonRecord:
        first_name, last_name = self._parse_name(cells)
        phone, other_phone_indexes = self._parse_phone(cells)
        email, other_email_indexes = self._parse_email(cells)
        # A person has one number and one address, so the note keeps the others.
        note_lines = [cells[index] for index in self._list_filled_indexes(cells, "note")] + [
            f"{self._headers[index]}: {cells[index]}" if self._headers[index] else cells[index]
            for index in other_phone_indexes + other_email_indexes
        ]
        return PersonRecord(
            id=self._get_value(cells, "id").lower(),
            first_name=first_name,
            last_name=last_name,
            phone=phone,
            has_invalid_phone=not phone and bool(other_phone_indexes),
            email=email,
            social_handle=self._get_value(cells, "social_handle"),
            assignee=self._get_value(cells, "assignee"),
            categories=self._list_items(cells, "categories"),
            home_group=self._get_value(cells, "home_group"),
            department=self._get_value(cells, "department"),
            steps=self._list_items(cells, "steps"),
            note="\n".join(note_lines),
        )

    def _parse_name(self, cells: list[str]) -> tuple[str, str]:
        last_name = self._get_value(cells, "last_name")
        if first_name := self._get_value(cells, "first_name"):
            return first_name, last_name
        if full_name := self._get_value(cells, "full_name"):
            first_name, remaining_name = split_full_name(full_name)
            return first_name, remaining_name or last_name
        # A person requires a first name, so a last name alone takes its position.
        return last_name, ""

    def _parse_phone(self, cells: list[str]) -> tuple[str, list[int]]:
        numbers_by_index = {
            index: parse_phone_cell(cells[index], self._region)
            for index in self._list_filled_indexes(cells, "phone")
        }
        return _choose_first_value(numbers_by_index)

    def _parse_email(self, cells: list[str]) -> tuple[str, list[int]]:
        indexes = self._list_filled_indexes(cells, "email")
        return _choose_first_value({index: split_list(cells[index]) for index in indexes})

    def _get_value(self, cells: list[str], field: ImportField) -> str:
        indexes = self._list_filled_indexes(cells, field)
        return collapse_whitespace(cells[indexes[0]]) if indexes else ""

    def _list_items(self, cells: list[str], field: ImportField) -> tuple[str, ...]:
        indexes = self._list_filled_indexes(cells, field)
        return tuple(item for index in indexes for item in split_list(cells[index]))

    def _list_filled_indexes(self, cells: list[str], field: ImportField) -> list[int]:
        return [
            index
            for index in self._indexes_by_field[field]
            if index < len(cells) and cells[index] not in PLACEHOLDERS
        ]


def _choose_first_value(
    values_by_index: Mapping[int, Sequence[str | None]],
) -> tuple[str, list[int]]:
    """Return the first valid value, and the indexes of the cells that hold anything else."""
    first_value = next(filter(None, chain.from_iterable(values_by_index.values())), "")
    other_indexes = [
        index for index, values in values_by_index.items() if set(values) - {first_value}
    ]
    return first_value, other_indexes
