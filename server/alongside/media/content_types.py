"""Determines a file's type from its content. The client's file name and type are never used."""

import mmap
from pathlib import Path

import filetype

from alongside.errors import InvalidInputError
from alongside.models import MediaKind

#: The raster formats that both phone platforms and browsers display.
PHOTO_CONTENT_TYPES = frozenset({"image/gif", "image/jpeg", "image/png", "image/webp"})

# The start of the MP4 box that declares a video track.
_VIDEO_HANDLER_BOX = b"hdlr" + bytes(8) + b"vide"


class UnsupportedFileError(InvalidInputError):
    code = "unsupported_file"


def detect_content_type(path: Path, kind: MediaKind) -> str:
    """Return the content type of the file at `path`, which must be valid for `kind`."""
    content_type: str = filetype.guess_mime(path) or "application/octet-stream"
    # Phones record audio in a generic MP4 container, which filetype reports as video.
    if content_type == "video/mp4" and not _has_video_track(path):
        content_type = "audio/mp4"

    if kind == "photo" and content_type not in PHOTO_CONTENT_TYPES:
        raise UnsupportedFileError(f"file must be JPEG, PNG, WebP or GIF, received {content_type}")
    if kind == "voice" and not content_type.startswith("audio/"):
        raise UnsupportedFileError(f"file must be audio, received {content_type}")
    return content_type


def _has_video_track(path: Path) -> bool:
    with path.open("rb") as file, mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
        return content.find(_VIDEO_HANDLER_BOX) >= 0
