"""Statements that read or write many rows of a table at once.

Rows travel as one JSON parameter, so the cost per row is spent in PostgreSQL and not in Python.
"""

from collections.abc import Collection, Iterable
from datetime import datetime
from functools import cache
from typing import Any, TypeVar, cast
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Executable,
    Table,
    TableValuedAlias,
    Text,
    Uuid,
    any_,
    bindparam,
    column,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from alongside.models import FormerAssignment
from alongside.sync.rows import Row, WritableRow

RowT = TypeVar("RowT", bound=Row)


def get_table(row_type: type[Row]) -> Table:
    return cast(Table, row_type.model.__table__)


def encode_json(values: Collection[object]) -> str:
    return to_json(list(values)).decode()


def build_array_elements(parameter_name: str) -> ColumnElement[str]:
    """Return the elements of the parameter `parameter_name`, which comes from `encode_json`."""
    return func.json_array_elements_text(bindparam(parameter_name, type_=Text).cast(JSON))


def load_rows(session: Session, row_type: type[RowT], row_ids: Collection[UUID]) -> list[RowT]:
    result = session.scalars(_build_select(get_table(row_type)), {"row_ids": encode_json(row_ids)})
    return [row_type.model_validate_json(row_json) for row_json in result.all()]


def insert_rows(session: Session, row_type: type[Row], rows: Collection[WritableRow]) -> None:
    if rows:
        session.execute(_build_insert(get_table(row_type)), _build_parameters(rows))


def update_rows(session: Session, row_type: type[Row], rows: Collection[WritableRow]) -> None:
    if rows:
        session.execute(_build_update(get_table(row_type)), _build_parameters(rows))


def renumber_person_rows(
    session: Session, row_type: type[Row], person_ids: Collection[UUID], last_version: int
) -> int:
    """Give the rows of `person_ids` consecutive versions after `last_version`; return the count."""
    table = get_table(row_type)
    numbered = (
        select(table.c.id, func.row_number().over(order_by=table.c.row_version).label("number"))
        .where(table.c.person_id.in_(person_ids))
        .subquery()
    )
    statement = (
        update(table)
        .where(table.c.id == numbered.c.id)
        .values(row_version=numbered.c.number + last_version)
    )
    return session.connection().execute(statement).rowcount


def upsert_former_assignments(
    session: Session, person_and_member_ids: Collection[tuple[UUID, UUID]], ended_at: datetime
) -> None:
    if not person_and_member_ids:
        return
    statement = insert(FormerAssignment)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["person_id", "member_id"],
            set_={"ended_at": statement.excluded.ended_at},
        ),
        [
            {"person_id": person_id, "member_id": member_id, "ended_at": ended_at}
            for person_id, member_id in person_and_member_ids
        ],
    )


def _build_parameters(rows: Iterable[WritableRow]) -> dict[str, Any]:
    # `vars` includes the fields that are excluded from the wire format.
    return {"rows": encode_json([vars(row) for row in rows])}


def _build_recordset(table: Table) -> TableValuedAlias:
    return (
        func.json_to_recordset(bindparam("rows", type_=Text).cast(JSON))
        .table_valued(*(column(item.name, item.type) for item in table.columns))
        .render_derived(with_types=True)
    )


@cache
def _build_select(table: Table) -> Executable:
    row_ids = select(build_array_elements("row_ids").cast(Uuid)).scalar_subquery()
    row_json = func.row_to_json(table.table_valued()).cast(Text)
    return select(row_json).where(table.c.id == any_(func.array(row_ids)))


@cache
def _build_insert(table: Table) -> Insert:
    return insert(table).from_select(list(table.columns), select(_build_recordset(table)))


@cache
def _build_update(table: Table) -> Executable:
    # Every row conflicts, and is found by its key. An UPDATE's join can be planned as a full scan.
    statement = _build_insert(table)
    values = {item.name: item for item in statement.excluded if not item.primary_key}
    return statement.on_conflict_do_update(index_elements=[table.c.id], set_=values)
