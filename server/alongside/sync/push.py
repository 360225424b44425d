"""Applies a batch of mutations, each with its own result."""

from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.clock import get_current_time, normalize_time
from alongside.errors import ApiError, ErasedError, InvalidInputError
from alongside.sync import push_history
from alongside.sync.actor_writer import open_actor_writer
from alongside.sync.fields import describe_validation_error, parse_fields, parse_row_id
from alongside.sync.mutations import get_rules_type
from alongside.sync.rows import PersonRow, WritableRow
from alongside.sync.rules.base import TableRules
from alongside.sync.schemas import Mutation, MutationId, MutationResult, PushResponse
from alongside.sync.scope import is_row_visible
from alongside.sync.writer import ChurchWriter

EARLIEST_WRITE_TIME = datetime(1970, 1, 1, tzinfo=UTC)

_MUTATION_ID_ADAPTER: TypeAdapter[str] = TypeAdapter(MutationId)


@dataclass(slots=True)
class ParsedMutation:
    mutation: Mutation
    rules_type: type[TableRules[Any]]
    row_id: UUID
    person_id: UUID | None
    error: ApiError | None = None


@dataclass(slots=True)
class MalformedMutation:
    item: dict[str, Any]
    error: ApiError


def push_mutations(session: Session, caller: Actor, items: Sequence[object]) -> PushResponse:
    entries = [_parse_mutation(item) for item in items]
    parsed_mutations = [entry for entry in entries if isinstance(entry, ParsedMutation)]
    with open_actor_writer(session, caller) as (writer, actor):
        _preload_rows(writer, parsed_mutations)
        _apply_mutations(writer, actor, parsed_mutations)
    results = [_build_result(writer, actor, entry) for entry in entries]
    return PushResponse(results=results, server_time=get_current_time())


def _parse_mutation(item: object) -> ParsedMutation | MalformedMutation:
    if not isinstance(item, dict):
        return MalformedMutation({}, InvalidInputError("a mutation must be an object"))
    try:
        mutation = Mutation.model_validate(item)
        person_id = mutation.fields.get("personId")
        return ParsedMutation(
            mutation=mutation,
            rules_type=get_rules_type(mutation.table),
            row_id=parse_row_id(mutation.fields.get("id")),
            person_id=None if person_id is None else parse_row_id(person_id, "personId"),
        )
    except ValidationError as error:
        return MalformedMutation(item, InvalidInputError(describe_validation_error(error)))
    except ApiError as error:
        return MalformedMutation(item, error)


def _preload_rows(writer: ChurchWriter, entries: list[ParsedMutation]) -> None:
    ids_by_row_type: dict[type[WritableRow], list[UUID]] = defaultdict(list)
    for entry in entries:
        ids_by_row_type[entry.rules_type.row_type].append(entry.row_id)
        if entry.person_id:
            ids_by_row_type[PersonRow].append(entry.person_id)
    for row_type, row_ids in ids_by_row_type.items():
        writer.preload_rows(row_type, row_ids)


def _apply_mutations(writer: ChurchWriter, actor: Actor, entries: list[ParsedMutation]) -> None:
    """Apply each entry that is not a replay, and set `error` on those that are rejected."""
    session = writer.session
    mutation_ids = [entry.mutation.id for entry in entries]
    unapplied_ids = push_history.claim_mutation_ids(session, actor, mutation_ids)
    erased_ids = push_history.list_erased_ids(session, actor.church_id)
    for entry in entries:
        if entry.mutation.id not in unapplied_ids:
            continue
        try:
            if entry.row_id in erased_ids or entry.person_id in erased_ids:
                raise ErasedError("the person was erased")
            _apply_mutation(writer, actor, entry)
            unapplied_ids.remove(entry.mutation.id)
        except ApiError as error:
            entry.error = error
    push_history.release_mutation_ids(session, actor, unapplied_ids)


def _apply_mutation(writer: ChurchWriter, actor: Actor, entry: ParsedMutation) -> None:
    mutation = entry.mutation
    write_time = normalize_time(max(EARLIEST_WRITE_TIME, min(mutation.client_time, writer.now)))
    rules = entry.rules_type(writer, actor, write_time)
    match mutation.op:
        case "create":
            rules.create_row(entry.row_id, parse_fields(rules.row_type, mutation.fields))
        case "update":
            rules.update_row(entry.row_id, parse_fields(rules.row_type, mutation.fields))
        case "delete":
            rules.delete_row(entry.row_id)


def _build_result(
    writer: ChurchWriter, actor: Actor, entry: ParsedMutation | MalformedMutation
) -> MutationResult:
    if isinstance(entry, MalformedMutation):
        return _build_rejection(writer, actor, entry.item, entry.error)
    if entry.error:
        return _build_rejection(writer, actor, vars(entry.mutation), entry.error)
    return MutationResult(id=entry.mutation.id, status_code=200)


def _build_rejection(
    writer: ChurchWriter, actor: Actor, item: dict[str, Any], error: ApiError
) -> MutationResult:
    """Identify as much of `item` as is valid: without `serverRow`, a device deletes its row."""
    result = MutationResult(
        id=None, status_code=error.status_code, error_code=error.code, message=error.message
    )
    with suppress(ValidationError):
        result.id = _MUTATION_ID_ADAPTER.validate_python(item.get("id"))
    match item:
        case {"table": str(table_name), "fields": {"id": row_id}}:
            with suppress(ApiError):
                row = writer.get_row(get_rules_type(table_name).row_type, parse_row_id(row_id))
                if is_row_visible(writer, actor, row):
                    result.server_row = row.model_dump(mode="json")
    return result
