"""The files in MEDIA_DIRECTORY, each at `<church id>/<key>`.

A file's row is committed before the file arrives, and deleted after the file is gone. A crash
therefore never leaves a file without a row, which erasure could not find.
"""

import os
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from alongside.database import Database
from alongside.models import MediaFile


def get_file_path(media_directory: Path, media_file: MediaFile) -> Path:
    return media_directory / str(media_file.church_id) / media_file.key


def fsync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def store_file(session: Session, media_directory: Path, key: str, source_path: Path) -> None:
    """Move the fsynced file at `source_path` to the path of `key`, unless that has a file."""
    # The lock excludes `delete_discarded_files` and a concurrent retry of the same upload.
    media_file = session.get(MediaFile, key, with_for_update=True)
    if media_file is None:
        return
    path = get_file_path(media_directory, media_file)
    if not path.exists():
        path.parent.mkdir(mode=0o700, exist_ok=True)
        source_path.rename(path)
    fsync_path(path.parent)
    fsync_path(media_directory)


async def delete_discarded_files(database: Database, media_directory: Path) -> None:
    """Delete the files that committed transactions have discarded, and then their rows.

    This opens its own session, so a route that holds one adds it to its `BackgroundTasks`.
    """
    async with database.open_session() as session:
        await run_in_threadpool(_delete_discarded_files, session, media_directory)


def _delete_discarded_files(session: Session, media_directory: Path) -> None:
    statement = select(MediaFile).where(MediaFile.person_id.is_(None)).order_by(MediaFile.key)
    for media_file in session.scalars(statement.with_for_update()).all():
        get_file_path(media_directory, media_file).unlink(missing_ok=True)
        session.delete(media_file)
