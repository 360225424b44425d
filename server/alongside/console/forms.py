"""Reads a submitted form, and checks its CSRF token against the cookie."""

import secrets
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from starlette.datastructures import FormData

from alongside.console.cookies import CSRF_COOKIE
from alongside.errors import ForbiddenError
from alongside.importing.file_formats import MAX_FILE_BYTES

#: The largest field is the import wizard's file, in Base64.
MAX_FIELD_BYTES = (MAX_FILE_BYTES + 2) // 3 * 4


async def read_verified_form(request: Request) -> AsyncIterator[FormData]:
    # Leaving the block closes the unnamed temporary file of an upload.
    async with request.form(max_files=1, max_part_size=MAX_FIELD_BYTES) as form:
        expected_token = request.cookies.get(CSRF_COOKIE, "").encode()
        received_token = get_text_field(form, "csrf_token").encode()
        if not expected_token or not secrets.compare_digest(expected_token, received_token):
            raise ForbiddenError("csrf_token must equal the CSRF cookie")
        yield form


def get_text_field(form: FormData, name: str) -> str:
    value = form.get(name)
    return value if isinstance(value, str) else ""


VERIFIED_FORM = Depends(read_verified_form)
FormDependency = Annotated[FormData, VERIFIED_FORM]
