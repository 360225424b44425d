"""Uploads in progress. They are inside MEDIA_DIRECTORY, so that the final rename is atomic."""

import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import uuid4

import anyio

INCOMING_DIRECTORY_NAME = "incoming"

#: Workers share the directory, so only the time since its last write marks a file as abandoned.
ABANDONED_AFTER_SECONDS = 600


@asynccontextmanager
async def reserve_incoming_path(media_directory: Path) -> AsyncIterator[Path]:
    """Yield the path of a new, empty file, and delete it on exit unless it has been moved."""
    path = anyio.Path(media_directory, INCOMING_DIRECTORY_NAME, uuid4().hex)
    await path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    await path.touch(mode=0o600)
    try:
        yield Path(path)
    finally:
        with anyio.CancelScope(shield=True):
            await path.unlink(missing_ok=True)


def delete_abandoned_uploads(media_directory: Path) -> None:
    """Delete the files that a killed worker was receiving."""
    for path in (media_directory / INCOMING_DIRECTORY_NAME).glob("*"):
        with suppress(FileNotFoundError):
            if time.time() - path.stat().st_mtime > ABANDONED_AFTER_SECONDS:
                path.unlink()
