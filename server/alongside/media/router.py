from typing import Any

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from starlette.concurrency import run_in_threadpool

from alongside.auth.dependencies import CallerDependency, DetachedCallerDependency
from alongside.dependencies import DatabaseDependency, SessionDependency, SettingsDependency
from alongside.errors import NotFoundError
from alongside.media import service, storage
from alongside.media.cleanup import run_cleanup
from alongside.media.content_types import detect_content_type
from alongside.media.incoming import reserve_incoming_path
from alongside.media.schemas import MAX_FILE_BYTES, UploadFields, UploadResponse
from alongside.media.upload_form import receive_upload
from alongside.sync.rows import MediaKey

#: The largest file, plus room for the other parts of the multipart body.
MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 64 * 1024

router = APIRouter(prefix="/media", tags=["media"], lifespan=run_cleanup)


def _describe_upload_body() -> dict[str, Any]:
    schema = UploadFields.model_json_schema()
    schema["properties"]["file"] = {"type": "string", "format": "binary"}
    schema["required"].append("file")
    del schema["description"]
    return {"required": True, "content": {"multipart/form-data": {"schema": schema}}}


@router.post("", openapi_extra={"requestBody": _describe_upload_body()})
async def upload_media(
    request: Request,
    caller: DetachedCallerDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> UploadResponse:
    """Store a photo of up to 2 MB or a recording of up to 20 MB. A 200 means that it is on disk."""
    async with reserve_incoming_path(settings.media_directory) as path:
        fields = await receive_upload(request, path)
        content_type = await run_in_threadpool(detect_content_type, path, fields.kind)
        await run_in_threadpool(storage.fsync_path, path)
        # Two transactions, because the row must be committed before the file is moved.
        async with database.open_session() as session:
            key = await run_in_threadpool(
                service.register_upload, session, caller, fields, content_type
            )
        async with database.open_session() as session:
            await run_in_threadpool(
                storage.store_file, session, settings.media_directory, key, path
            )
    return UploadResponse(media_key=key)


@router.get("/{key}", response_class=FileResponse)
def download_media(
    key: MediaKey,
    caller: CallerDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> FileResponse:
    """Return a file of a person in the caller's scope. Range requests are supported."""
    media_file = service.get_visible_file(session, caller, key)
    path = storage.get_file_path(settings.media_directory, media_file)
    try:
        return FileResponse(path, media_type=media_file.content_type, stat_result=path.stat())
    except FileNotFoundError:
        raise NotFoundError("the file of this key is not in MEDIA_DIRECTORY") from None
