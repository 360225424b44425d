from typing import Any

from alongside.errors import ConflictError
from alongside.sync.rows import PersonRow, TaskRow
from alongside.sync.rules.base import TableRules
from alongside.sync.scope import is_row_in_scope, is_row_visible


class TaskRules(TableRules[TaskRow]):
    row_type = TaskRow
    immutable_fields = frozenset({"created_at"})

    def get_default_values(self, values: dict[str, Any]) -> dict[str, Any]:
        return {"assignee_id": self.actor.member_id, "created_at": self.write_time}

    def check_write(self, row: TaskRow, previous: TaskRow | None, changed_fields: set[str]) -> None:
        if row.person_id:
            self.get_visible_row(PersonRow, row.person_id)
        if changed_fields & {"assignee_id", "person_id"}:
            self._check_assignee(row)

    def apply_effects(self, row: TaskRow, previous: TaskRow | None) -> None:
        if previous and previous.done and not row.done:
            # Reassignment moves open tasks only, so a reopened one can have lost its assignee.
            try:
                self._check_assignee(row)
            except ConflictError:
                row.assignee_id = self.actor.member_id

        # A task has the scope of its person or, without one, of its assignee.
        has_new_scope = previous is not None and (
            (row.person_id or row.assignee_id) != (previous.person_id or previous.assignee_id)
        )
        if has_new_scope or not is_row_visible(self.writer, self.actor, row):
            self.writer.record_removal(TaskRow, row.id)

    def _check_assignee(self, task: TaskRow) -> None:
        if not is_row_in_scope(self.writer, self.get_active_member(task.assignee_id), task):
            message = f"member {task.assignee_id} cannot see person {task.person_id}"
            raise ConflictError(message, code="assignee_out_of_scope")
