"""The one path by which a church's synced rows change."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import TypeVar, cast
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import Session

from alongside.clock import get_current_time
from alongside.errors import NotFoundError
from alongside.models import Church, Removal, Task, VersionedEntity
from alongside.sync import statements
from alongside.sync.rows import (
    PERSON_ROW_TYPES,
    WRITABLE_ROW_TYPES,
    ChurchOwnedRow,
    PersonRow,
    TaskRow,
    WritableRow,
)

#: The PostgreSQL channel that receives a church's id whenever a write to it commits.
CHANGE_CHANNEL = "church_changed"

RowT = TypeVar("RowT", bound=ChurchOwnedRow)

# FOR NO KEY UPDATE excludes other writers, but not inserts that only reference the church.
_LOCK_STATEMENT = (
    select(Church.last_version)
    .where(Church.id == bindparam("church_id"))
    .with_for_update(key_share=True)
)
_STORE_VERSION_STATEMENT = (
    update(Church)
    .where(Church.id == bindparam("church_id"))
    .values(last_version=bindparam("version"))
)
_NOTIFY_STATEMENT = select(func.pg_notify(CHANGE_CHANNEL, bindparam("payload")))


@contextmanager
def open_church_writer(session: Session, church_id: UUID) -> Iterator["ChurchWriter"]:
    """Lock the church's version counter, and write the saved rows when the block exits.

    The lock lasts until the transaction ends, so version order is commit order.
    Do not nest two writers for one church: each would assign the same versions.
    """
    last_version = session.scalar(_LOCK_STATEMENT, {"church_id": church_id})
    if last_version is None:
        raise NotFoundError(f"church {church_id} does not exist")
    writer = ChurchWriter(session, church_id, last_version)
    yield writer
    writer.flush()


def notify_church_changed(session: Session, church_id: UUID) -> None:
    session.execute(_NOTIFY_STATEMENT, {"payload": str(church_id)})


class ChurchWriter:
    """A unit of work over one church's rows, which assigns each change a distinct version."""

    def __init__(self, session: Session, church_id: UUID, last_version: int) -> None:
        self.session = session
        self.church_id = church_id
        self.now = get_current_time()
        self._stored_version = last_version
        self._last_version = last_version
        # Holds None for an id that is known not to exist. It can hold other churches' rows.
        self._rows: dict[type[ChurchOwnedRow], dict[UUID, ChurchOwnedRow | None]] = defaultdict(
            dict
        )
        self._inserts: dict[type[WritableRow], dict[UUID, WritableRow]] = defaultdict(dict)
        self._updates: dict[type[WritableRow], dict[UUID, WritableRow]] = defaultdict(dict)
        self._republished_person_ids: set[UUID] = set()
        self._former_assignments: set[tuple[UUID, UUID]] = set()
        self._person_ids_with_loaded_tasks: set[UUID] = set()
        # A task that moves to another person stays listed under the first one too.
        self._task_ids_by_person_id: dict[UUID | None, set[UUID]] = defaultdict(set)

    def preload_rows(self, row_type: type[ChurchOwnedRow], row_ids: Iterable[UUID]) -> None:
        """Load `row_ids` with one query, so that later lookups need none."""
        rows_by_id = self._rows[row_type]
        missing_ids = {row_id for row_id in row_ids if row_id not in rows_by_id}
        if missing_ids:
            rows_by_id.update(dict.fromkeys(missing_ids))
            for row in statements.load_rows(self.session, row_type, missing_ids):
                rows_by_id[row.id] = row

    def is_id_taken(self, row_type: type[ChurchOwnedRow], row_id: UUID) -> bool:
        """Return whether any church has a row with `row_id`."""
        return self._load_row(row_type, row_id) is not None

    def find_row(self, row_type: type[RowT], row_id: UUID) -> RowT | None:
        """Return this church's row with `row_id`, as changed so far by this writer."""
        row = self._load_row(row_type, row_id)
        return cast(RowT, row) if row is not None and row.church_id == self.church_id else None

    def get_row(self, row_type: type[RowT], row_id: UUID) -> RowT:
        row = self.find_row(row_type, row_id)
        if row is None:
            raise NotFoundError(f"{row_type.table_name} has no row {row_id}")
        return row

    def list_person_tasks(self, person_id: UUID) -> list[TaskRow]:
        """Return the tasks of a person whose row is loaded, as changed so far by this writer."""
        if person_id not in self._person_ids_with_loaded_tasks:
            self._preload_person_tasks()
        tasks = (self.get_row(TaskRow, item) for item in self._task_ids_by_person_id[person_id])
        return [task for task in tasks if task.person_id == person_id]

    def save_row(self, row: WritableRow) -> None:
        """Store `row` without checking any rule; `sync.mutations` is the checked way to write."""
        row_type = type(row)
        is_new = not self.is_id_taken(row_type, row.id) or row.id in self._inserts[row_type]
        row.row_version = self._allocate_version()
        self._rows[row_type][row.id] = row
        (self._inserts if is_new else self._updates)[row_type][row.id] = row
        if isinstance(row, TaskRow):
            self._task_ids_by_person_id[row.person_id].add(row.id)

    def save_model(self, instance: Church | VersionedEntity) -> None:
        """Store the church, a member or a removal, none of which a push can write."""
        instance.row_version = self._allocate_version()
        self.session.add(instance)

    def record_removal(
        self,
        row_type: type[WritableRow],
        row_id: UUID,
        *,
        member_id: UUID | None = None,
        erased: bool = False,
    ) -> None:
        """Tell `member_id`, or every member, to delete a row while it is out of their scope."""
        self.save_model(
            Removal(
                church_id=self.church_id,
                table_name=row_type.table_name,
                row_id=row_id,
                member_id=member_id,
                erased=erased,
            )
        )

    def record_former_assignment(self, person_id: UUID, member_id: UUID) -> None:
        """Record that `member_id` stops being the person's assignee now."""
        self._former_assignments.add((person_id, member_id))

    def republish_person_rows(self, person_id: UUID) -> None:
        """Give the person's rows new versions, so that a member who gains access pulls them."""
        self._republished_person_ids.add(person_id)

    def flush(self) -> None:
        for row_type in WRITABLE_ROW_TYPES:
            statements.insert_rows(self.session, row_type, self._inserts.pop(row_type, {}).values())
            statements.update_rows(self.session, row_type, self._updates.pop(row_type, {}).values())

        # These reference people, which can be among the rows just inserted.
        statements.upsert_former_assignments(self.session, self._former_assignments, self.now)
        self._former_assignments.clear()

        if self._republished_person_ids:
            for row_type in PERSON_ROW_TYPES:
                self._last_version += statements.renumber_person_rows(
                    self.session, row_type, self._republished_person_ids, self._last_version
                )
                # The loaded rows hold the versions from before the renumbering.
                self._rows.pop(row_type, None)
            self._republished_person_ids.clear()

        if self._last_version > self._stored_version:
            parameters = {"church_id": self.church_id, "version": self._last_version}
            self.session.connection().execute(_STORE_VERSION_STATEMENT, parameters)
            notify_church_changed(self.session, self.church_id)
            self._stored_version = self._last_version

    def _load_row(self, row_type: type[ChurchOwnedRow], row_id: UUID) -> ChurchOwnedRow | None:
        try:
            return self._rows[row_type][row_id]
        except KeyError:
            self.preload_rows(row_type, [row_id])
            return self._rows[row_type][row_id]

    def _preload_person_tasks(self) -> None:
        """Load the tasks of every loaded person at once: reassignments come in batches."""
        person_ids = self._rows[PersonRow].keys() - self._person_ids_with_loaded_tasks
        statement = select(Task.id, Task.person_id).where(Task.person_id.in_(person_ids))
        tasks = self.session.execute(statement).all()
        self.preload_rows(TaskRow, (task.id for task in tasks))
        for task_id, person_id in tasks:
            self._task_ids_by_person_id[person_id].add(task_id)
        self._person_ids_with_loaded_tasks |= person_ids

    def _allocate_version(self) -> int:
        self._last_version += 1
        return self._last_version
