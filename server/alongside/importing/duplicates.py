"""Recognizes rows that describe a person whom the church, or an earlier row, already has."""

from collections import defaultdict
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from alongside.importing.records import PersonRecord
from alongside.models import Person
from alongside.people.search_text import normalize_search_text
from alongside.sync.push_history import list_erased_ids

DuplicateReason = Literal["existing_person", "deleted_person", "erased_person", "repeated_row"]


class DuplicateDetector:
    """Matches a row by its exported id, or by its name together with its number or its address.

    A number alone is no match, because relatives share one.
    """

    def __init__(self, session: Session, church_id: UUID) -> None:
        self._reasons_by_id: dict[str, DuplicateReason] = {
            str(row_id): "erased_person" for row_id in list_erased_ids(session, church_id)
        }
        self._reasons_by_contact: dict[tuple[str, str], DuplicateReason] = {}
        self._unmatched_reasons_by_name: dict[str, list[DuplicateReason]] = defaultdict(list)
        self._records_without_contact: set[PersonRecord] = set()

        # Deleted people come first, so that an existing person with the same details replaces them.
        people = session.execute(
            select(Person.id, Person.search_name, Person.phone, Person.email, Person.deleted)
            .where(Person.church_id == church_id)
            .order_by(Person.deleted.desc())
        )
        for person_id, name, phone, email, is_deleted in people:
            reason: DuplicateReason = "deleted_person" if is_deleted else "existing_person"
            self._reasons_by_id[str(person_id)] = reason
            self._reasons_by_contact |= dict.fromkeys(_build_keys(name, phone, email), reason)
            self._unmatched_reasons_by_name[name].append(reason)

    def register_record(self, record: PersonRecord) -> DuplicateReason | None:
        """Return why `record` is a duplicate, or None after registering it as a new person."""
        if reason := self._reasons_by_id.get(record.id):
            return reason
        name = normalize_search_text(record.full_name)
        keys = _build_keys(name, record.phone, record.email)
        if not keys:
            return self._register_record_without_contact(record, name)
        for key in keys:
            if reason := self._reasons_by_contact.get(key):
                return reason
        for key in keys:
            self._reasons_by_contact[key] = "repeated_row"
        return None

    def _register_record_without_contact(
        self, record: PersonRecord, name: str
    ) -> DuplicateReason | None:
        """Match each stored person to one row, so that namesakes are all imported, once."""
        if record in self._records_without_contact:
            return "repeated_row"
        self._records_without_contact.add(record)
        reasons = self._unmatched_reasons_by_name[name]
        return reasons.pop() if reasons else None


def _build_keys(name: str, phone: str | None, email: str | None) -> list[tuple[str, str]]:
    return [(name, contact.lower()) for contact in (phone, email) if contact]
