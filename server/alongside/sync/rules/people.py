from typing import Any
from uuid import UUID

from alongside.audit.service import record_audit_event
from alongside.errors import InvalidInputError
from alongside.media.references import discard_media_file, require_media_file
from alongside.people.phone_numbers import is_possible_phone_number
from alongside.people.search_text import normalize_search_text
from alongside.sync.fields import override_field
from alongside.sync.rows import CategoryRow, DepartmentRow, HomeGroupRow, PersonRow
from alongside.sync.rules.base import TableRules

# Normalization can expand one character to 18, and an index entry is limited to 2,704 bytes.
MAX_SEARCH_NAME_LENGTH = 600


class PersonRules(TableRules[PersonRow]):
    row_type = PersonRow
    immutable_fields = frozenset({"created_at", "imported"})

    def create_row(self, row_id: UUID, values: dict[str, Any]) -> None:
        if not self.actor.is_manager and values.get("assignee_id") is None:
            values = values | {"assignee_id": self.actor.member_id}
        super().create_row(row_id, values)

    def update_row(self, row_id: UUID, values: dict[str, Any]) -> None:
        super().update_row(row_id, values)
        photo_key = values.get("photo_key")
        if photo_key and photo_key != self.writer.get_row(PersonRow, row_id).photo_key:
            # The photo lost to a later one, so no row will ever reference its file.
            discard_media_file(self.writer.session, photo_key)

    def delete_row(self, row_id: UUID) -> None:
        super().delete_row(row_id)
        if not self.writer.get_row(PersonRow, row_id).deleted:
            # The deletion lost to a restoration, but its device has already deleted the timeline.
            self.writer.republish_person_rows(row_id)

    def get_default_values(self, values: dict[str, Any]) -> dict[str, Any]:
        return {
            "assignee_id": self.actor.member_id,
            "created_by": self.actor.member_id,
            "created_at": self.write_time,
            "updated_at": self.write_time,
        }

    def check_write(
        self, row: PersonRow, previous: PersonRow | None, changed_fields: set[str]
    ) -> None:
        former_assignee_id = previous.assignee_id if previous else self.actor.member_id
        if row.deleted or row.assignee_id != former_assignee_id:
            self.actor.require_manager()
        if row.assignee_id and row.assignee_id != former_assignee_id:
            self.get_active_member(row.assignee_id)
        if row.phone and "phone" in changed_fields and not is_possible_phone_number(row.phone):
            raise InvalidInputError("phone has an invalid length for its country code")
        if row.photo_key is not None and "photo_key" in changed_fields:
            require_media_file(self.writer.session, row.photo_key, row.id, "photo")
        if row.home_group_id:
            self.writer.get_row(HomeGroupRow, row.home_group_id)
        if row.department_id:
            self.writer.get_row(DepartmentRow, row.department_id)
        for category_id in row.category_ids:
            self.writer.get_row(CategoryRow, category_id)

    def merge_row(self, current: PersonRow, requested: PersonRow, names: set[str]) -> PersonRow:
        if not self.actor.is_manager:
            # Repeating the current values must not defeat a manager's earlier offline write.
            names = names - {"assignee_id", "deleted"}
        return super().merge_row(current, requested, names)

    def apply_effects(self, row: PersonRow, previous: PersonRow | None) -> None:
        search_name = normalize_search_text(f"{row.first_name} {row.last_name or ''}")
        row.search_name = search_name[:MAX_SEARCH_NAME_LENGTH]
        if previous is None:
            return
        row.updated_at = max(row.updated_at, self.write_time)
        if previous.photo_key and previous.photo_key != row.photo_key:
            discard_media_file(self.writer.session, previous.photo_key)
        if row.assignee_id != previous.assignee_id:
            self._apply_reassignment(row, previous.assignee_id)
        if row.deleted:
            self.writer.record_removal(PersonRow, row.id)
            record_audit_event(
                self.writer, self.actor.member_id, "person_deleted", person_id=row.id
            )

    def _apply_reassignment(self, person: PersonRow, former_assignee_id: UUID | None) -> None:
        writer = self.writer
        writer.republish_person_rows(person.id)
        record_audit_event(
            writer,
            self.actor.member_id,
            "person_reassigned",
            person_id=person.id,
            member_id=person.assignee_id,
        )
        if former_assignee_id is None:
            return

        writer.record_removal(PersonRow, person.id, member_id=former_assignee_id)
        writer.record_former_assignment(person.id, former_assignee_id)
        # A task always has an assignee, so an unassigned person's tasks go to the actor.
        assignee_id = person.assignee_id or self.actor.member_id
        for task in writer.list_person_tasks(person.id):
            if task.assignee_id == former_assignee_id and not task.done:
                writer.save_row(override_field(task, "assignee_id", assignee_id, self.write_time))
