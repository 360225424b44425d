"""Checked writes. A push, the console and the command line all write through these functions."""

from datetime import datetime
from typing import Any
from uuid import UUID

from alongside.auth.caller import Actor
from alongside.errors import ForbiddenError, InvalidInputError
from alongside.sync.rows import ChurchRow, MemberRow, WritableRow
from alongside.sync.rules import configuration, enrollments, people, tasks, timeline
from alongside.sync.rules.base import TableRules
from alongside.sync.writer import ChurchWriter

_RULES_TYPES: list[type[TableRules[Any]]] = [
    configuration.CategoryRules,
    configuration.DepartmentRules,
    configuration.HomeGroupRules,
    configuration.PipelineRules,
    configuration.StepRules,
    enrollments.EnrollmentRules,
    enrollments.StepChangeRules,
    people.PersonRules,
    tasks.TaskRules,
    timeline.InteractionRules,
    timeline.NoteRules,
    timeline.VoiceNoteRules,
]
_RULES_TYPES_BY_TABLE = {rules_type.row_type.table_name: rules_type for rules_type in _RULES_TYPES}


def get_rules_type(table_name: str) -> type[TableRules[Any]]:
    if table_name in (ChurchRow.table_name, MemberRow.table_name):
        raise ForbiddenError(f"table {table_name} is pull-only")
    if table_name not in _RULES_TYPES_BY_TABLE:
        raise InvalidInputError(f"table {table_name!r} does not exist")
    return _RULES_TYPES_BY_TABLE[table_name]


def create_row(
    writer: ChurchWriter,
    actor: Actor,
    row_type: type[WritableRow],
    row_id: UUID,
    values: dict[str, Any],
    write_time: datetime | None = None,
) -> None:
    """Create a row as a push by `actor` would. `values` is keyed by attribute name."""
    rules = get_rules_type(row_type.table_name)(writer, actor, write_time or writer.now)
    rules.create_row(row_id, values)


def update_row(
    writer: ChurchWriter,
    actor: Actor,
    row_type: type[WritableRow],
    row_id: UUID,
    values: dict[str, Any],
) -> None:
    """Update a row as a push by `actor` would. `values` is keyed by attribute name."""
    get_rules_type(row_type.table_name)(writer, actor, writer.now).update_row(row_id, values)
