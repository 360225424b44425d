"""Interactions, notes and voice notes, which are append-only apart from the edits listed here."""

from typing import Any, ClassVar, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel

from alongside.clock import convert_to_epoch_ms
from alongside.errors import ForbiddenError, InvalidInputError, NotFoundError
from alongside.media.references import discard_media_file, require_media_file
from alongside.models import FormerAssignment, MediaFile
from alongside.sync.fields import get_creation_time_ms, validate_row
from alongside.sync.rows import (
    InteractionRow,
    NoteRow,
    PersonRow,
    RetractableRow,
    TimelineRow,
    VoiceNoteRow,
)
from alongside.sync.rules.base import TableRules
from alongside.sync.scope import is_row_visible

EntryT = TypeVar("EntryT", bound=TimelineRow)
RetractableT = TypeVar("RetractableT", bound=RetractableRow)


class EntryRules(TableRules[EntryT]):
    #: Fields that the author may set for as long as they are empty.
    fillable_fields: ClassVar[frozenset[str]] = frozenset()

    def get_writable_row(self, row_id: UUID) -> EntryT:
        row = self.writer.find_row(self.row_type, row_id)
        return row if row and self._is_late_entry(row) else super().get_writable_row(row_id)

    def check_write(self, row: EntryT, previous: EntryT | None, changed_fields: set[str]) -> None:
        if previous is None:
            self.require_access_at_write_time(row.person_id)
            return

        is_author = previous.by_member_id == self.actor.member_id
        for name in changed_fields:
            is_empty = getattr(previous, name) in (None, "")
            if not (name in self.fillable_fields and is_author and is_empty):
                raise ForbiddenError(f"{to_camel(name)} cannot be changed", code="not_editable")

    def merge_row(self, current: EntryT, requested: EntryT, names: set[str]) -> EntryT:
        # A field is filled once, so that write has no competitor and its time is irrelevant.
        filled_values = {name: getattr(requested, name) for name in self.fillable_fields}
        return super().merge_row(current, requested, names).model_copy(update=filled_values)

    def apply_effects(self, row: EntryT, previous: EntryT | None) -> None:
        if not is_row_visible(self.writer, self.actor, row):
            # The author's device holds this late entry even if it has pulled the first removal.
            self.writer.record_removal(PersonRow, row.person_id, member_id=self.actor.member_id)

    def require_access_at_write_time(self, person_id: UUID) -> None:
        try:
            self.get_visible_row(PersonRow, person_id)
        except NotFoundError:
            if not self._has_lost_access_since(person_id, convert_to_epoch_ms(self.write_time)):
                raise

    def _is_late_entry(self, row: EntryT) -> bool:
        """Return whether the actor wrote `row` before a reassignment ended their access."""
        is_author = row.by_member_id == self.actor.member_id
        return is_author and self._has_lost_access_since(row.person_id, get_creation_time_ms(row))

    def _has_lost_access_since(self, person_id: UUID, time_ms: int) -> bool:
        person = self.writer.find_row(PersonRow, person_id)
        if person is None or person.deleted or is_row_visible(self.writer, self.actor, person):
            return False
        assignment = self.writer.session.get(FormerAssignment, (person.id, self.actor.member_id))
        return assignment is not None and time_ms < convert_to_epoch_ms(assignment.ended_at)


class InteractionRules(EntryRules[InteractionRow]):
    row_type = InteractionRow
    fillable_fields = frozenset({"summary", "duration_min", "call_outcome"})

    def get_default_values(self, values: dict[str, Any]) -> dict[str, Any]:
        return {"by_member_id": self.actor.member_id, "occurred_at": self.write_time}


class RetractableRules(EntryRules[RetractableT]):
    #: The values that a retraction leaves in the content fields.
    cleared_values: ClassVar[dict[str, str | None]]

    def get_default_values(self, values: dict[str, Any]) -> dict[str, Any]:
        return {"by_member_id": self.actor.member_id, "created_at": self.write_time}

    def update_row(self, row_id: UUID, values: dict[str, Any]) -> None:
        # A retraction is final, so it takes no part in last-writer-wins.
        current = self.get_writable_row(row_id)
        if current.retracted_at is not None:
            self.writer.save_row(current)
        elif values.get("retracted_at") is not None:
            self._retract_row(current)
        else:
            super().update_row(row_id, values)

    def check_write(
        self, row: RetractableT, previous: RetractableT | None, changed_fields: set[str]
    ) -> None:
        super().check_write(row, previous, changed_fields)
        if row.retracted_at is not None:
            raise InvalidInputError("retractedAt must be null in a new row")

    def _retract_row(self, current: RetractableT) -> None:
        self.require_access_at_write_time(current.person_id)
        if current.by_member_id != self.actor.member_id:
            self.actor.require_manager()
        retraction = {"retracted_at": self.write_time, "retracted_by": self.actor.member_id}
        row = current.model_copy(update={**retraction, **self.cleared_values})
        self.apply_effects(row, current)
        self.writer.save_row(row)


class NoteRules(RetractableRules[NoteRow]):
    row_type = NoteRow
    cleared_values: ClassVar = {"text": "", "prayer_status": None}

    def get_writable_row(self, row_id: UUID) -> NoteRow:
        # A note has no field to fill, which is all that a former assignee may still do.
        note = super().get_writable_row(row_id)
        self.require_access_at_write_time(note.person_id)
        return note

    def check_write(self, row: NoteRow, previous: NoteRow | None, changed_fields: set[str]) -> None:
        super().check_write(row, previous, changed_fields - {"prayer_status"})
        if not row.text.strip():
            raise InvalidInputError("text must not be blank")
        if row.kind != "prayer" and row.prayer_status is not None:
            raise InvalidInputError(f"prayerStatus requires kind prayer, received {row.kind}")

    def apply_effects(self, row: NoteRow, previous: NoteRow | None) -> None:
        super().apply_effects(row, previous)
        if row.kind == "prayer" and row.prayer_status is None and row.retracted_at is None:
            row.prayer_status = "open"


class VoiceNoteRules(RetractableRules[VoiceNoteRow]):
    row_type = VoiceNoteRow
    fillable_fields = frozenset({"media_key"})
    cleared_values: ClassVar = {"media_key": None, "caption": None}

    def update_row(self, row_id: UUID, values: dict[str, Any]) -> None:
        current = self.get_writable_row(row_id)
        if current.retracted_at is not None:
            # The upload of a retracted voice note can finish after the retraction.
            requested = validate_row(VoiceNoteRow, vars(current) | values, self.writer.now)
            if requested.media_key is not None:
                self._require_own_recording(requested.media_key, current.person_id)
                discard_media_file(self.writer.session, requested.media_key)
        super().update_row(row_id, values)

    def check_write(
        self, row: VoiceNoteRow, previous: VoiceNoteRow | None, changed_fields: set[str]
    ) -> None:
        super().check_write(row, previous, changed_fields)
        if row.media_key is not None and "media_key" in changed_fields:
            self._require_own_recording(row.media_key, row.person_id)

    def apply_effects(self, row: VoiceNoteRow, previous: VoiceNoteRow | None) -> None:
        super().apply_effects(row, previous)
        if previous and previous.media_key and row.media_key is None:
            discard_media_file(self.writer.session, previous.media_key)

    def _require_own_recording(self, media_key: str, person_id: UUID) -> None:
        """Refuse another member's file, which a retraction of this row would discard."""
        require_media_file(self.writer.session, media_key, person_id, "voice")
        if self.writer.session.get_one(MediaFile, media_key).uploaded_by != self.actor.member_id:
            raise ForbiddenError("mediaKey must name a file that the author uploaded")
