"""Reads one page of changes. PostgreSQL builds the JSON, which Python passes on unparsed."""

import json
from collections import defaultdict
from collections.abc import Iterator, Mapping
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
    literal,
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
from alongside.sync.scope import SCOPED_MODELS, ActorParameters, build_scope_condition
from alongside.sync.statements import get_table

PAGE_SIZE = 5000

#: Past this many changes in the church, a volunteer's rows are found through their people.
MAX_VOLUNTEER_SCAN_VERSIONS = 1000

_REMOVALS_KEY = "removals"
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

    version_count = end_version - start_version
    use_version_index = caller.is_manager or version_count <= MAX_VOLUNTEER_SCAN_VERSIONS

    if version_count > PAGE_SIZE:
        statement = _build_page_end_statement(caller.is_manager, use_version_index, PAGE_SIZE)
        page_end = session.scalar(statement, parameters | {"end_version": end_version})
        end_version = page_end or end_version

    rows_by_key: dict[str, list[str]] = defaultdict(list)
    if end_version > start_version:
        statement = _build_page_statement(caller.is_manager, use_version_index)
        result = session.connection().execute(statement, parameters | {"end_version": end_version})
        for key, row_json in result.all():
            rows_by_key[key].append(row_json)

    metadata = {
        "cursor": encode_cursor(caller, end_version),
        "hasMore": end_version < caller.last_version,
        "resetRequired": cursor_version is None,
        "progress": end_version / caller.last_version,
        "serverTime": format_time(get_current_time()),
    }
    return _encode_page(rows_by_key, metadata)


def _encode_page(rows_by_key: dict[str, list[str]], metadata: Mapping[str, object]) -> str:
    def encode_array(key: str) -> str:
        rows_json = ",".join(rows_by_key.get(key, []))
        return f'"{key}":[{rows_json}]'

    changes = ",".join(encode_array(row_type.table_name) for row_type in ROW_TYPES)
    properties = ",".join(f'"{key}":{json.dumps(value)}' for key, value in metadata.items())
    return f'{{"changes":{{{changes}}},{encode_array(_REMOVALS_KEY)},{properties}}}'


@cache
def _build_page_statement(is_manager: bool, use_version_index: bool) -> Executable:
    """Select the array key and the JSON of every row. One statement reads one snapshot."""
    return union_all(
        *(
            select(literal(key), _encode_row(query, omit_nulls=key == _REMOVALS_KEY))
            for key, query, _ in _build_change_queries(is_manager, use_version_index)
        )
    )


@cache
def _build_page_end_statement(
    is_manager: bool, use_version_index: bool, page_size: int
) -> Executable:
    """Select the version of the last row of a full page, or nothing if the page is not full."""
    versions = union_all(
        *(
            query.with_only_columns(version.label("row_version")).order_by(version).limit(page_size)
            for _, query, version in _build_change_queries(is_manager, use_version_index)
        )
    )
    return versions.order_by("row_version").offset(page_size - 1).limit(1)


def _build_change_queries(
    is_manager: bool, use_version_index: bool
) -> Iterator[tuple[str, Select[*tuple[Any, ...]], ColumnElement[int]]]:
    """Yield the array key, query and version expression of each table and of the removals."""
    actor = ActorParameters(church_id=_CHURCH_ID, member_id=_MEMBER_ID, is_manager=is_manager)
    queries = [
        (row_type.table_name, row_type.model, _select_wire_rows(row_type, actor))
        for row_type in ROW_TYPES
    ]
    queries.append((_REMOVALS_KEY, Removal, _select_removals(actor)))
    for key, model, query in queries:
        version: ColumnElement[int] = model.__table__.c.row_version
        if not use_version_index:
            # No index supports an expression.
            version += literal_column("0")
        elif not is_manager and issubclass(model, SCOPED_MODELS):
            # The index needs the church, in a form that a volunteer's scope condition avoids.
            query = query.where(model.church_id == _CHURCH_ID)
        yield key, query.where(version > _START_VERSION, version <= _END_VERSION), version


def _encode_row(query: Select[*tuple[Any, ...]], *, omit_nulls: bool) -> ColumnElement[str]:
    row_json = func.row_to_json(query.subquery().table_valued())
    return (func.json_strip_nulls(row_json) if omit_nulls else row_json).cast(Text)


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
