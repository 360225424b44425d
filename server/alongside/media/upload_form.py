"""Streams a multipart upload to a file.

FastAPI's form parameters would read the body before authentication, and would spool it outside
MEDIA_DIRECTORY with no limit per kind.
"""

from pathlib import Path
from typing import BinaryIO

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.concurrency import run_in_threadpool
from starlette.requests import ClientDisconnect

from alongside.errors import InvalidInputError, PayloadTooLargeError
from alongside.media.schemas import MAX_FILE_BYTES, MAX_FILE_BYTES_BY_KIND, UploadFields

MAX_FIELD_LENGTH = 100
MAX_PART_COUNT = 10


async def receive_upload(request: Request, output_path: Path) -> UploadFields:
    """Write the request's `file` part to `output_path`, and return its other parts."""
    with await run_in_threadpool(lambda: output_path.open("wb")) as output_file:
        reader = _FormReader(output_file)
        try:
            parser = reader.build_parser(request.headers.get("content-type"))
            async for chunk in request.stream():
                await run_in_threadpool(parser.write, chunk)
        except (FormParserError, ClientDisconnect) as error:
            raise InvalidInputError("the multipart body is malformed or incomplete") from error
    return reader.validate_fields()


class _FormReader:
    def __init__(self, output_file: BinaryIO) -> None:
        self._output_file = output_file
        self._file_size = 0
        self._header_value = b""
        self._part_name = ""
        self._values_by_name: dict[str, str] = {}
        self._is_complete = False

    def build_parser(self, content_type_header: str | None) -> MultipartParser:
        content_type, options = parse_options_header(content_type_header)
        if content_type != b"multipart/form-data" or b"boundary" not in options:
            raise InvalidInputError("Content-Type must be multipart/form-data with a boundary")
        return MultipartParser(
            options[b"boundary"],
            {
                "on_header_value": self._append_header_value,
                "on_header_end": self._parse_header,
                "on_headers_finished": self._start_part,
                "on_part_data": self._append_part_data,
                "on_end": self._mark_complete,
            },
        )

    def validate_fields(self) -> UploadFields:
        if not self._is_complete or "file" not in self._values_by_name:
            raise InvalidInputError("the multipart body must have a complete part named file")
        try:
            return UploadFields.model_validate(self._values_by_name)
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from None

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _parse_header(self) -> None:
        disposition, options = parse_options_header(self._header_value)
        self._header_value = b""
        if disposition == b"form-data":
            self._part_name = options.get(b"name", b"").decode("latin-1")

    def _start_part(self) -> None:
        if self._part_name in self._values_by_name or len(self._values_by_name) == MAX_PART_COUNT:
            raise InvalidInputError(f"the body must have <= {MAX_PART_COUNT} uniquely named parts")
        self._values_by_name[self._part_name] = ""

    def _append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._part_name == "file":
            self._file_size += self._output_file.write(data[start:end])
        else:
            self._values_by_name[self._part_name] += data[start:end].decode("latin-1")
            if len(self._values_by_name[self._part_name]) > MAX_FIELD_LENGTH:
                raise InvalidInputError(f"a field must be <= {MAX_FIELD_LENGTH} bytes")

        # `kind` can follow `file`, so the largest limit applies until it has arrived.
        max_bytes = MAX_FILE_BYTES_BY_KIND.get(self._values_by_name.get("kind", ""), MAX_FILE_BYTES)
        if self._file_size > max_bytes:
            raise PayloadTooLargeError(f"file must be <= {max_bytes} bytes")

    def _mark_complete(self) -> None:
        self._is_complete = True
