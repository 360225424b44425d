"""Decides what an import does with each row. It reads the database and writes nothing."""

from dataclasses import dataclass, field
from functools import cache
from typing import Any, Literal, NamedTuple
from uuid import UUID, uuid4

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.importing.columns import ColumnMapping, build_header_key
from alongside.importing.duplicates import DuplicateDetector, DuplicateReason
from alongside.importing.file_formats import SheetRow
from alongside.importing.records import PersonRecord, RecordParser
from alongside.importing.references import ReferenceResolver
from alongside.importing.spreadsheet import Spreadsheet
from alongside.models import Step
from alongside.sync import rows

SkipReason = Literal["missing_name", "value_too_long", "not_a_person"]
WarningReason = Literal["invalid_phone", "unknown_assignee", "unknown_step", "unlabeled_value"]
RowReason = DuplicateReason | SkipReason | WarningReason

_NIL_ID = UUID(int=0)
_TOTAL_ROW_KEYS = frozenset({"total", "totals", "subtotal", "grandtotal", "totalgeneral"})


class RowReport(NamedTuple):
    row_number: int
    name: str
    reason: RowReason


@dataclass(frozen=True, slots=True)
class PlannedPerson:
    id: UUID
    record: PersonRecord
    #: The values of the new `PersonRow`, by attribute name.
    values: dict[str, Any]
    steps: list[Step]


@dataclass
class ImportPlan:
    """Every data row is in exactly one of `people`, `duplicates` and `skipped_rows`."""

    new_classifications: dict[type[rows.ClassificationRow], dict[UUID, str]]
    people: list[PlannedPerson] = field(default_factory=list)
    duplicates: list[RowReport] = field(default_factory=list)
    skipped_rows: list[RowReport] = field(default_factory=list)
    #: The rows of `people` that are imported without one of their values.
    warnings: list[RowReport] = field(default_factory=list)


@dataclass(frozen=True)
class ImportRequest:
    spreadsheet: Spreadsheet
    mapping: ColumnMapping
    #: The country in which national phone numbers are read.
    region: str


def plan_import(session: Session, actor: Actor, request: ImportRequest) -> ImportPlan:
    actor.require_manager()
    headers = request.spreadsheet.headers
    parser = RecordParser(headers, request.mapping, request.region)
    detector = DuplicateDetector(session, actor.church_id)
    resolver = ReferenceResolver(session, actor)
    plan = ImportPlan(resolver.new_classifications)

    for row in request.spreadsheet.rows:
        record = parser.parse_row(row.cells)
        if skip_reason := _find_skip_reason(row, headers, record):
            plan.skipped_rows.append(RowReport(row.number, record.full_name, skip_reason))
        elif duplicate_reason := detector.register_record(record):
            plan.duplicates.append(RowReport(row.number, record.full_name, duplicate_reason))
        else:
            person = _plan_person(resolver, record)
            plan.people.append(person)
            for warning in _list_warnings(request, row, person):
                plan.warnings.append(RowReport(row.number, record.full_name, warning))
    return plan


def _find_skip_reason(row: SheetRow, headers: list[str], record: PersonRecord) -> SkipReason | None:
    if not any(character.isalpha() for character in record.full_name):
        return "missing_name"
    is_repeated_header = row.cells == headers[: len(row.cells)]
    if is_repeated_header or build_header_key(record.full_name) in _TOTAL_ROW_KEYS:
        return "not_a_person"
    return None if _is_within_field_limits(record) else "value_too_long"


def _is_within_field_limits(record: PersonRecord) -> bool:
    try:
        for name in ("first_name", "last_name", "email", "social_handle"):
            if value := getattr(record, name):
                _get_field_adapter(rows.PersonRow, name).validate_python(value)
        for name in filter(None, (*record.categories, record.home_group, record.department)):
            _get_field_adapter(rows.ClassificationRow, "name").validate_python(name)
        placeholder_ids = [_NIL_ID] * len(record.categories)
        _get_field_adapter(rows.PersonRow, "category_ids").validate_python(placeholder_ids)
        _get_field_adapter(rows.NoteRow, "text").validate_python(record.note)
    except ValidationError:
        return False
    return True


@cache
def _get_field_adapter(row_type: type[rows.Row], field_name: str) -> TypeAdapter[Any]:
    return TypeAdapter(row_type.model_fields[field_name].rebuild_annotation())


def _plan_person(resolver: ReferenceResolver, record: PersonRecord) -> PlannedPerson:
    resolve_classification = resolver.resolve_classification
    category_ids = (resolve_classification(rows.CategoryRow, name) for name in record.categories)
    values = {
        "first_name": record.first_name,
        "last_name": record.last_name or None,
        "phone": record.phone or None,
        "email": record.email or None,
        "social_handle": record.social_handle or None,
        "assignee_id": resolver.find_member_id(record.assignee),
        "category_ids": list(dict.fromkeys(category_ids)),
        "home_group_id": resolve_classification(rows.HomeGroupRow, record.home_group),
        "department_id": resolve_classification(rows.DepartmentRow, record.department),
        "imported": True,
        "created_by": None,
    }
    # A person is in at most one step of a pipeline.
    steps = {step.pipeline_id: step for step in map(resolver.find_step, record.steps) if step}
    return PlannedPerson(uuid4(), record, values, list(steps.values()))


def _list_warnings(
    request: ImportRequest, row: SheetRow, person: PlannedPerson
) -> list[WarningReason]:
    warnings: list[WarningReason] = []
    if person.record.has_invalid_phone:
        warnings.append("invalid_phone")
    if person.record.assignee and person.values["assignee_id"] is None:
        warnings.append("unknown_assignee")
    if len(person.steps) < len(person.record.steps):
        warnings.append("unknown_step")
    # An unquoted delimiter within a cell shifts the last value past the last header.
    last_index = len(row.cells) - 1
    is_labeled = request.spreadsheet.headers[last_index] or request.mapping[last_index]
    if request.spreadsheet.has_header and not is_labeled:
        warnings.append("unlabeled_value")
    return warnings
