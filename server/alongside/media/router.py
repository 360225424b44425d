from fastapi import APIRouter

#: The largest file, plus room for the other parts of the multipart body.
MAX_UPLOAD_BYTES = (20 * 1024 + 64) * 1024

router = APIRouter(prefix="/media", tags=["media"])
