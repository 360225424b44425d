"""Who may upload and download a file. A file has the scope of its person."""

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor, Caller
from alongside.auth.device_sessions import get_caller
from alongside.errors import ConflictError, NotFoundError
from alongside.media.schemas import UploadFields
from alongside.models import MediaFile, Person, VoiceNote
from alongside.sync.rows import PersonRow, VoiceNoteRow
from alongside.sync.rules.timeline import VoiceNoteRules
from alongside.sync.scope import build_scope_condition
from alongside.sync.writer import ChurchWriter, open_church_writer

#: Joins the uploader's id and the upload's id into a key, so no upload can name another's file.
KEY_SEPARATOR = "_"


def register_upload(
    session: Session, caller: Caller, fields: UploadFields, content_type: str
) -> str:
    """Create the row of an upload unless an earlier attempt has, and return its key."""
    key = f"{caller.member_id}{KEY_SEPARATOR}{fields.id}"
    # The church's lock orders this with an erasure, a reassignment and a concurrent retry.
    with open_church_writer(session, caller.church_id) as writer:
        # The caller can have lost their session or role while the body was being received.
        _authorize_upload(writer, get_caller(session, caller.device_session_id), fields)
        existing = session.get(MediaFile, key)
        if existing is None:
            session.add(
                MediaFile(
                    key=key,
                    church_id=caller.church_id,
                    person_id=fields.person_id,
                    kind=fields.kind,
                    content_type=content_type,
                    uploaded_by=caller.member_id,
                )
            )
        elif existing.kind != fields.kind or existing.person_id not in (fields.person_id, None):
            raise ConflictError(f"id {fields.id} names an upload with another personId or kind")
    return key


def _authorize_upload(writer: ChurchWriter, actor: Actor, fields: UploadFields) -> None:
    rules = VoiceNoteRules(writer, actor, writer.now)
    voice_note = writer.find_row(VoiceNoteRow, fields.id) if fields.kind == "voice" else None
    if voice_note and voice_note.person_id == fields.person_id:
        # This also admits a former assignee who wrote the voice note before the reassignment.
        rules.get_writable_row(voice_note.id)
    else:
        rules.get_visible_row(PersonRow, fields.person_id)


def get_visible_file(session: Session, actor: Actor, key: str) -> MediaFile:
    media_file = session.scalar(
        select(MediaFile)
        .join(Person)
        .where(MediaFile.key == key, build_scope_condition(Person, actor))
    )
    if media_file is None:
        raise NotFoundError("no media file has this key")
    return media_file


def discard_retracted_recordings(session: Session) -> None:
    """Discard the files of voice notes that were retracted before their `mediaKey` was pushed."""
    session.execute(
        update(MediaFile)
        .where(
            VoiceNote.retracted_at.is_not(None),
            MediaFile.key == func.concat(VoiceNote.by_member_id, KEY_SEPARATOR, VoiceNote.id),
            MediaFile.person_id == VoiceNote.person_id,
            MediaFile.kind == "voice",
        )
        .values(person_id=None)
    )
