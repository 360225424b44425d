"""Deletes unneeded files in the background, whichever process or crash left them."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from pathlib import Path

import anyio
from fastapi import FastAPI
from sqlalchemy.exc import SQLAlchemyError
from starlette.concurrency import run_in_threadpool

from alongside.database import Database
from alongside.media.incoming import delete_abandoned_uploads
from alongside.media.service import discard_retracted_recordings
from alongside.media.storage import delete_discarded_files

#: Finding the discarded files is one index lookup, whereas finding the orphans scans a table.
DISCARDED_SWEEP_INTERVAL_SECONDS = 2
ORPHAN_SWEEP_INTERVAL_SECONDS = 60

Sweep = Callable[[Database, Path], Awaitable[None]]

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_cleanup(app: FastAPI) -> AsyncIterator[None]:
    async def repeat_sweep(sweep: Sweep, interval_seconds: float) -> None:
        while True:
            try:
                await sweep(app.state.database, app.state.settings.media_directory)
            except (SQLAlchemyError, OSError) as error:
                logger.warning("Media cleanup failed and will be retried: %s", type(error).__name__)
            await anyio.sleep(interval_seconds)

    async with anyio.create_task_group() as tasks:
        tasks.start_soon(repeat_sweep, delete_discarded_files, DISCARDED_SWEEP_INTERVAL_SECONDS)
        tasks.start_soon(repeat_sweep, sweep_orphaned_files, ORPHAN_SWEEP_INTERVAL_SECONDS)
        yield
        tasks.cancel_scope.cancel()


async def sweep_orphaned_files(database: Database, media_directory: Path) -> None:
    await run_in_threadpool(delete_abandoned_uploads, media_directory)
    async with database.open_session() as session:
        await run_in_threadpool(discard_retracted_recordings, session)
