"""Reads one page of changes. PostgreSQL builds the JSON, which Python passes on unparsed."""

import json
from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    Executable,
    Select,
    Text,
    Uuid,
    and_,
    bindparam,
    exists,
    false,
    func,
    literal_column,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from alongside.auth.caller import Caller
from alongside.clock import format_time, get_current_time
from alongside.models import Removal
from alongside.sync.cursor import decode_cursor, encode_cursor
from alongside.sync.rows import ROW_TYPES, PersonRow, Row, TaskRow
from alongside.sync.scope import ActorParameters, build_scope_condition
from alongside.sync.statements import get_table

PAGE_SIZE = 5000

_ISO_TIME_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)
_CHURCH_ID = bindparam("church_id", type_=Uuid)
_MEMBER_ID = bindparam("member_id", type_=Uuid)
_START_VERSION = bindparam("start_version", type_=BigInteger)
_END_VERSION = bindparam("end_version", type_=BigInteger)


def pull_changes(session: Session, caller: Caller, cursor: str | None) -> str:
    """Return the `PullResponse` that follows `cursor`, as JSON."""
    cursor_version = decode_cursor(caller, cursor) if cursor else 0
    start_version = cursor_version or 0
    # Ending at `caller.last_version` excludes rows written after the caller's role was read.
    end_version = caller.last_version
    parameters = {
        "church_id": caller.church_id,
        "member_id": caller.member_id,
        "start_version": start_version,
    }

    if end_version - start_version > PAGE_SIZE:
        statement = _build_page_end_statement(caller.is_manager, PAGE_SIZE)
        page_end = session.scalar(statement, parameters | {"end_version": end_version})
        end_version = page_end or end_version

    arrays: list[str | None] = [None] * (len(ROW_TYPES) + 1)
    if end_version > start_version:
        statement = _build_page_statement(caller.is_manager)
        arrays = list(session.execute(statement, parameters | {"end_version": end_version}).one())

    *table_arrays, removals = (array or "[]" for array in arrays)
    table_names = (row_type.table_name for row_type in ROW_TYPES)
    return _join_json_object(
        changes=_join_json_object(**dict(zip(table_names, table_arrays, strict=True))),
        removals=removals,
        cursor=json.dumps(encode_cursor(caller, end_version)),
        hasMore=json.dumps(end_version < caller.last_version),
        resetRequired=json.dumps(cursor_version is None),
        progress=json.dumps(end_version / caller.last_version),
        serverTime=json.dumps(format_time(get_current_time())),
    )


def _join_json_object(**encoded_values: str) -> str:
    return "{" + ",".join(f'"{key}":{value}' for key, value in encoded_values.items()) + "}"


@cache
def _build_page_statement(is_manager: bool) -> Executable:
    """Select one JSON array per table, then the removals. One statement reads one snapshot."""
    subqueries = (query.subquery() for query, _ in _build_change_queries(is_manager))
    *table_arrays, removals = (
        select(func.json_agg(subquery.table_valued())).scalar_subquery() for subquery in subqueries
    )
    return select(*(array.cast(Text) for array in [*table_arrays, func.json_strip_nulls(removals)]))


@cache
def _build_page_end_statement(is_manager: bool, page_size: int) -> Executable:
    """Select the version of the last row of a full page, or nothing if the page is not full."""
    versions = union_all(
        *(
            query.with_only_columns(version).order_by(version).limit(page_size)
            for query, version in _build_change_queries(is_manager)
        )
    )
    return versions.order_by("row_version").offset(page_size - 1).limit(1)


def _build_change_queries(is_manager: bool) -> list[tuple[Select[*tuple[Any, ...]], Any]]:
    """Return the query and the version column of each table, and then of the removals."""
    actor = ActorParameters(church_id=_CHURCH_ID, member_id=_MEMBER_ID, is_manager=is_manager)
    queries: list[tuple[Select[*tuple[Any, ...]], Any]] = [
        (_select_wire_rows(row_type, actor), get_table(row_type).c.row_version)
        for row_type in ROW_TYPES
    ]
    queries.append((_select_removals(actor), Removal.row_version))
    return [
        (query.where(version > _START_VERSION, version <= _END_VERSION), version)
        for query, version in queries
    ]


def _select_wire_rows(row_type: type[Row], actor: ActorParameters) -> Select[*tuple[Any, ...]]:
    table = get_table(row_type)
    columns = (
        _format_column(table.c[name]).label(to_camel(name))
        for name, field in row_type.model_fields.items()
        if not field.exclude
    )
    return select(*columns).where(build_scope_condition(row_type.model, actor))


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone(literal_column("'UTC'"), column), _ISO_TIME_FORMAT)
    return column


def _select_removals(actor: ActorParameters) -> Select[*tuple[Any, ...]]:
    is_out_of_scope = or_(
        *(
            and_(
                Removal.table_name == row_type.table_name,
                ~exists().where(
                    row_type.model.id == Removal.row_id,
                    build_scope_condition(row_type.model, actor),
                ),
            )
            for row_type in (PersonRow, TaskRow)
        )
    )
    return select(
        Removal.table_name.label("table"),
        Removal.row_id.label("id"),
        func.nullif(Removal.erased, false()).label("erased"),
    ).where(
        Removal.church_id == actor.church_id,
        or_(Removal.member_id.is_(None), Removal.member_id == actor.member_id),
        # A device that starts from the beginning has no rows, but its outbox can name a person.
        or_(_START_VERSION > 0, Removal.erased),
        is_out_of_scope,
    )
