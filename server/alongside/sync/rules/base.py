from datetime import datetime
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel

from alongside.auth.caller import Actor
from alongside.clock import convert_to_epoch_ms
from alongside.errors import ConflictError, ForbiddenError, NotFoundError
from alongside.sync.fields import (
    CREATION_TIME_KEY,
    list_changed_fields,
    merge_fields,
    validate_row,
)
from alongside.sync.rows import MemberRow, WritableRow
from alongside.sync.scope import is_row_deleted, is_row_in_scope, is_row_visible
from alongside.sync.writer import ChurchWriter

RowT = TypeVar("RowT", bound=WritableRow)
OtherRowT = TypeVar("OtherRowT", bound=WritableRow)


class TableRules(Generic[RowT]):
    """Applies one mutation to one table. A subclass overrides the hooks that its table needs.

    Every check runs before the first write, so a rejected mutation needs no rollback.
    """

    row_type: type[RowT]
    immutable_fields: ClassVar[frozenset[str]] = frozenset()

    def __init__(self, writer: ChurchWriter, actor: Actor, write_time: datetime) -> None:
        self.writer = writer
        self.actor = actor
        self.write_time = write_time

    def create_row(self, row_id: UUID, values: dict[str, Any]) -> None:
        if self.writer.is_id_taken(self.row_type, row_id):
            self.get_writable_row(row_id)
            raise ConflictError(f"{self.row_type.table_name} already has a row {row_id}")

        all_values = {
            **self.get_default_values(values),
            **values,
            "id": row_id,
            "church_id": self.actor.church_id,
            "field_times": {CREATION_TIME_KEY: convert_to_epoch_ms(self.write_time)},
        }
        row = validate_row(self.row_type, all_values, self.writer.now)
        self.check_write(row, None, list_changed_fields(row, None))
        self.apply_effects(row, None)
        self.writer.save_row(row)

    def update_row(self, row_id: UUID, values: dict[str, Any]) -> None:
        current = self.get_writable_row(row_id)
        requested = validate_row(self.row_type, vars(current) | values, self.writer.now)
        requested_fields = list_changed_fields(requested, current)
        if names := requested_fields & self.immutable_fields:
            raise ForbiddenError(f"{to_camel(min(names))} cannot be changed", code="not_editable")
        self.check_write(requested, current, requested_fields)

        merged = self.merge_row(current, requested, set(values))
        winning_fields = requested_fields & list_changed_fields(merged, current)
        if winning_fields != requested_fields:
            # The winning fields must also be valid together with the later values that remain.
            self.check_write(merged, current, winning_fields)
        self.apply_effects(merged, current)
        # A losing write gets a new version too, so that its author pulls the winning values.
        self.writer.save_row(merged)

    def delete_row(self, row_id: UUID) -> None:
        row = self.writer.find_row(self.row_type, row_id)
        if row and is_row_deleted(row) and is_row_in_scope(self.writer, self.actor, row):
            return
        if "deleted" not in vars(self.get_writable_row(row_id)):
            message = f"rows of {self.row_type.table_name} cannot be deleted"
            raise ForbiddenError(message, code="not_editable")
        self.update_row(row_id, {"deleted": True})

    def get_writable_row(self, row_id: UUID) -> RowT:
        return self.get_visible_row(self.row_type, row_id)

    def get_default_values(self, values: dict[str, Any]) -> dict[str, Any]:
        """Hook: return the values of a new row that `values` need not or cannot provide."""
        return {}

    def check_write(self, row: RowT, previous: RowT | None, changed_fields: set[str]) -> None:
        """Hook: raise an `ApiError` unless the actor may turn `previous` into `row`."""

    def merge_row(self, current: RowT, requested: RowT, names: set[str]) -> RowT:
        """Hook: return a copy of `current` with those of the fields `names` that win."""
        return merge_fields(current, requested, names, self.write_time)

    def apply_effects(self, row: RowT, previous: RowT | None) -> None:
        """Hook: set the derived fields of `row`, and write what follows from it. Never raises."""

    def get_visible_row(self, row_type: type[OtherRowT], row_id: UUID) -> OtherRowT:
        row = self.writer.find_row(row_type, row_id)
        if row is None or not is_row_visible(self.writer, self.actor, row):
            raise NotFoundError(f"{row_type.table_name} has no row {row_id}")
        return row

    def get_active_member(self, member_id: UUID) -> Actor:
        member = self.writer.get_row(MemberRow, member_id)
        if not member.active:
            raise ConflictError(f"member {member_id} is inactive", code="member_inactive")
        return Actor(member_id=member.id, church_id=member.church_id, role=member.role)
