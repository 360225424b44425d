from uuid import UUID, uuid4

from pydantic import Field

from alongside.models import MediaKind
from alongside.schemas import ApiModel

MAX_FILE_BYTES_BY_KIND = {"photo": 2 * 1024 * 1024, "voice": 20 * 1024 * 1024}
MAX_FILE_BYTES = max(MAX_FILE_BYTES_BY_KIND.values())


class UploadFields(ApiModel):
    """The parts of an upload other than `file`."""

    kind: MediaKind
    person_id: UUID
    id: UUID = Field(
        default_factory=uuid4,
        description="Makes a retry idempotent. For a recording, it is the id of the voice note.",
    )


class UploadResponse(ApiModel):
    media_key: str
