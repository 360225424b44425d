"""Tracks one worker's sockets, and gives each its church's latest cursor."""

import asyncio
import logging
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from alongside.auth.caller import Caller
from alongside.database import Database
from alongside.errors import UnauthorizedError
from alongside.models import Church, DeviceSession, Member
from alongside.sync.cursor import encode_cursor

#: The minimum time between two checks, which turns a burst of commits into one message.
COALESCE_SECONDS = 0.05
RETRY_DELAY_SECONDS = 1

_ACTIVE_CALLERS_STATEMENT = (
    select(
        DeviceSession.id.label("device_session_id"),
        Member.id.label("member_id"),
        Member.church_id,
        Member.role,
        Member.role_change_count,
        Church.sync_epoch,
        Church.last_version,
    )
    .join_from(DeviceSession, Member)
    .join(Church)
    .where(
        DeviceSession.id.in_(bindparam("ids")),
        DeviceSession.status == "active",
        Member.active,
    )
)

logger = logging.getLogger(__name__)


class Subscription:
    """Holds only the latest cursor, so a slow socket neither queues messages nor blocks the hub."""

    def __init__(self, caller: Caller) -> None:
        self.church_id = caller.church_id
        self.device_session_id = caller.device_session_id
        self._cursor: str | None = encode_cursor(caller, caller.last_version)
        self._changed = asyncio.Event()

    def update_caller(self, caller: Caller | None) -> None:
        """Apply the current state of the device session, which is None once it has lost access."""
        cursor = encode_cursor(caller, caller.last_version) if caller else None
        if cursor != self._cursor:
            self._cursor = cursor
            self._changed.set()

    async def wait_for_cursor(self) -> str:
        """Return the next cursor, or raise `UnauthorizedError` when the session loses access."""
        await self._changed.wait()
        self._changed.clear()
        if self._cursor is None:
            raise UnauthorizedError("the device session or its member is no longer active")
        return self._cursor


class ChangeHub:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._subscriptions: set[Subscription] = set()
        self._pending_church_ids: set[UUID] = set()
        self._check_requested = asyncio.Event()

    @contextmanager
    def open_subscription(self, caller: Caller) -> Iterator[Subscription]:
        subscription = Subscription(caller)
        self._subscriptions.add(subscription)
        # The church can have changed since `caller` was read.
        self.request_check(caller.church_id)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    def request_check(self, church_id: UUID) -> None:
        self._pending_church_ids.add(church_id)
        self._check_requested.set()

    def request_full_check(self) -> None:
        for subscription in self._subscriptions:
            self.request_check(subscription.church_id)

    async def run_checks(self) -> None:
        while True:
            await self._check_requested.wait()
            self._check_requested.clear()
            church_ids, self._pending_church_ids = self._pending_church_ids, set()
            try:
                await self._check_churches(church_ids)
            except SQLAlchemyError as error:
                logger.warning("Socket check failed and will be retried: %s", type(error).__name__)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                self.request_full_check()
            await asyncio.sleep(COALESCE_SECONDS)

    async def _check_churches(self, church_ids: set[UUID]) -> None:
        """Update every subscription to `church_ids` from one query."""
        subscriptions = [item for item in self._subscriptions if item.church_id in church_ids]
        if not subscriptions:
            return
        device_session_ids = {item.device_session_id for item in subscriptions}
        callers = await self._database.run_read(
            lambda session: _find_active_callers(session, device_session_ids)
        )
        for subscription in subscriptions:
            subscription.update_caller(callers.get(subscription.device_session_id))


def _find_active_callers(
    session: Session, device_session_ids: Collection[UUID]
) -> dict[UUID, Caller]:
    """Return the callers that `get_caller` would accept, by device session id."""
    rows = session.execute(_ACTIVE_CALLERS_STATEMENT, {"ids": list(device_session_ids)})
    return {row.device_session_id: Caller(**row._asdict()) for row in rows}
