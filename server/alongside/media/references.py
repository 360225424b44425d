"""The link between a synced row's media key and the stored file."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from alongside.errors import NotFoundError
from alongside.models import MediaFile, MediaKind


def require_media_file(session: Session, key: str, person_id: UUID, kind: MediaKind) -> None:
    media_file = session.get(MediaFile, key)
    if media_file is None or media_file.person_id != person_id or media_file.kind != kind:
        raise NotFoundError(f"the media key must name a {kind} file of person {person_id}")


def discard_media_file(session: Session, key: str) -> None:
    """Stop serving the file `key`, and mark it for deletion from the disk."""
    session.execute(update(MediaFile).where(MediaFile.key == key).values(person_id=None))
