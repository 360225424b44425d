"""Everything that the church holds on one person, as JSON or as a zip archive with their media."""

import json
import tempfile
import zipfile
from collections.abc import Iterator, Mapping
from pathlib import Path
from uuid import UUID

import filetype
from sqlalchemy import select
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.clock import format_time
from alongside.console.church_names import ChurchNames
from alongside.console.translation import Translator
from alongside.media.storage import get_file_path
from alongside.models import AuditEvent, MediaFile, Person
from alongside.people.service import get_person_detail
from alongside.sync.scope import build_scope_condition, select_visible

CHUNK_BYTES = 256 * 1024


def build_person_json(
    session: Session, actor: Actor, person_id: UUID, translator: Translator
) -> str:
    """Return the body of `GET /people/{id}`, with the audit events and a name for each id."""
    document = get_person_detail(session, actor, person_id).model_dump(mode="json")
    events = select_visible(AuditEvent, actor).filter_by(person_id=person_id)
    document["auditEvents"] = [
        {
            "action": event.action,
            "byMemberId": event.actor_id,
            "assigneeId": event.member_id,
            "createdAt": format_time(event.created_at),
        }
        for event in session.scalars(events.order_by(AuditEvent.created_at.desc()))
    ]
    names = ChurchNames(session, actor, translator)
    text = json.dumps(document, default=str)
    document["namesById"] = {
        str(row_id): name for row_id, name in names.merge_names().items() if str(row_id) in text
    }
    return json.dumps(document, default=str, ensure_ascii=False, indent=2)


def list_media_paths(
    session: Session, actor: Actor, person_id: UUID, media_directory: Path
) -> dict[str, Path]:
    """Return the paths of the person's files, by their name in the archive."""
    statement = (
        select(MediaFile)
        .join(Person)
        .where(Person.id == person_id, build_scope_condition(Person, actor))
    )
    paths_by_name = {}
    for media_file in session.scalars(statement):
        path = get_file_path(media_directory, media_file)
        # A row precedes its file while an upload is in progress.
        if path.exists():
            paths_by_name[f"media/{media_file.key}.{filetype.guess_extension(path)}"] = path
    return paths_by_name


def stream_archive(person_json: str, paths_by_name: Mapping[str, Path]) -> Iterator[bytes]:
    with tempfile.TemporaryFile() as stream:
        with zipfile.ZipFile(stream, "w") as archive:
            archive.writestr("person.json", person_json)
            for name, path in paths_by_name.items():
                archive.write(path, name)
        stream.seek(0)
        while chunk := stream.read(CHUNK_BYTES):
            yield chunk
