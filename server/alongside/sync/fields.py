"""Parses a mutation's `fields`, and merges them into a row by last-writer-wins."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel

from alongside.clock import convert_to_epoch_ms
from alongside.errors import InvalidInputError
from alongside.sync.rows import WritableRow

RowT = TypeVar("RowT", bound=WritableRow)

#: Fields that come from the session or stay on the device. A client's values are dropped.
IGNORED_FIELDS = frozenset(
    {"id", "churchId", "rowVersion", "createdBy", "byMemberId", "retractedBy", "updatedAt"}
    | {"photoLocalUri", "localUri", "uploadState", "calendarEventId"}
)

#: Fields that record when something happened, and so cannot be in the future.
EVENT_TIME_FIELDS = frozenset(
    {"at", "created_at", "done_at", "entered_step_at", "occurred_at", "retracted_at"}
)

#: The key in `field_times` that applies to every field without an entry of its own.
CREATION_TIME_KEY = "*"

_UUID_ADAPTER = TypeAdapter(UUID)


def parse_row_id(value: object, field_name: str = "id") -> UUID:
    try:
        return _UUID_ADAPTER.validate_python(value)
    except ValidationError:
        raise InvalidInputError(f"fields.{field_name} must be a UUID") from None


def parse_fields(row_type: type[WritableRow], fields: Mapping[str, Any]) -> dict[str, Any]:
    """Return `fields` keyed by attribute name. An unknown field is an error, not a silent loss."""
    names_by_alias = _get_names_by_alias(row_type)
    try:
        return {names_by_alias[key]: fields[key] for key in fields if key not in IGNORED_FIELDS}
    except KeyError as error:
        raise InvalidInputError(
            f"{row_type.table_name} has no field {error.args[0]!a:.80}"
        ) from None


def validate_row(row_type: type[RowT], values: dict[str, Any], now: datetime) -> RowT:
    try:
        row = row_type.model_validate(values)
    except ValidationError as error:
        raise InvalidInputError(describe_validation_error(error)) from None
    for name in EVENT_TIME_FIELDS.intersection(vars(row)):
        if (event_time := getattr(row, name)) is not None and event_time > now:
            setattr(row, name, now)
    return row


def describe_validation_error(error: ValidationError) -> str:
    problem = error.errors(include_input=False)[0]
    field_name = to_camel(str(problem["loc"][0])) if problem["loc"] else "mutation"
    return f"{field_name}: {problem['msg']}"


def merge_fields(
    current: RowT, requested: RowT, names: Iterable[str], write_time: datetime
) -> RowT:
    """Return `current` with each of `names` from `requested`, unless a later write has set it."""
    write_time_ms = convert_to_epoch_ms(write_time)
    creation_time_ms = get_creation_time_ms(current)
    winning_values = {
        name: getattr(requested, name)
        for name in names
        if write_time_ms >= current.field_times.get(name, creation_time_ms)
    }
    field_times = current.field_times | dict.fromkeys(winning_values, write_time_ms)
    return current.model_copy(update={**winning_values, "field_times": field_times})


def override_field(row: RowT, name: str, value: object, write_time: datetime) -> RowT:
    """Return `row` with `name` set to `value`, even if a later write has set it."""
    field_time_ms = max(convert_to_epoch_ms(write_time), row.field_times.get(name, 0))
    field_times = row.field_times | {name: field_time_ms}
    return row.model_copy(update={name: value, "field_times": field_times})


def get_creation_time_ms(row: WritableRow) -> int:
    return row.field_times[CREATION_TIME_KEY]


def list_changed_fields(row: RowT, previous: RowT | None) -> set[str]:
    """Return the fields that differ from `previous`, or all the non-null fields of a new row."""
    if previous is None:
        return {name for name, value in vars(row).items() if value is not None}
    previous_items = vars(previous).items()
    return {name for name, value in vars(row).items() if (name, value) not in previous_items}


@cache
def _get_names_by_alias(row_type: type[WritableRow]) -> dict[str, str]:
    fields = row_type.model_fields
    return {to_camel(name): name for name, field in fields.items() if not field.exclude}
