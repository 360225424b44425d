"""The worker's one LISTEN connection, which is outside the connection pool."""

import asyncio
import logging
from uuid import UUID

import psycopg
from psycopg import sql

from alongside.realtime.hub import RETRY_DELAY_SECONDS, ChangeHub
from alongside.sync.writer import CHANGE_CHANNEL

#: Bounds how long a socket outlives a session that ended without a notification, as in a sign-out.
FULL_CHECK_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


async def listen_for_changes(database_url: str, hub: ChangeHub) -> None:
    """Pass each notification to `hub`, and reconnect for as long as PostgreSQL is unavailable."""
    while True:
        try:
            await _listen_until_disconnected(database_url, hub)
        except psycopg.Error as error:
            logger.warning("Change listener failed and will reconnect: %s", type(error).__name__)
        await asyncio.sleep(RETRY_DELAY_SECONDS)


async def _listen_until_disconnected(database_url: str, hub: ChangeHub) -> None:
    # This connection sends nothing after LISTEN, so only TCP keepalives detect a lost peer.
    connection = await psycopg.AsyncConnection.connect(
        database_url, autocommit=True, connect_timeout=5, keepalives_idle=30, keepalives_interval=5
    )
    async with connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANGE_CHANNEL)))
        while True:
            # The first of these checks finds the changes that committed while nothing listened.
            hub.request_full_check()
            async for notification in connection.notifies(timeout=FULL_CHECK_INTERVAL_SECONDS):
                hub.request_check(UUID(notification.payload))
