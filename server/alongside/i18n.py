"""Language negotiation and message catalogs, for e-mails and the console."""

import json
import re
from collections.abc import Mapping
from functools import cache
from pathlib import Path
from typing import Annotated, Literal, cast, get_args

from babel import negotiate_locale
from fastapi import Depends, Request

Language = Literal["en", "fr", "es"]

LANGUAGES: tuple[Language, ...] = get_args(Language)
DEFAULT_LANGUAGE: Language = "en"

_LANGUAGE_RANGE_PATTERN = re.compile(r"([a-z][a-z0-9-]*)(?:\s*;\s*q=([01](?:\.[0-9]*)?))?")


def negotiate_language(accept_language: str | None) -> Language:
    """Return the supported language that an Accept-Language header prefers, or English."""
    ranges = _LANGUAGE_RANGE_PATTERN.findall((accept_language or "").lower())
    weights = {tag: float(weight or 1) for tag, weight in ranges}
    tags = sorted((tag for tag in weights if weights[tag] > 0), key=lambda tag: -weights[tag])
    return cast(Language, negotiate_locale(tags, LANGUAGES, sep="-") or DEFAULT_LANGUAGE)


@cache
def load_catalog(directory: Path, language: Language) -> Mapping[str, str]:
    """Return the messages of `<directory>/<language>.json`, a flat object of strings."""
    return cast(dict[str, str], json.loads((directory / f"{language}.json").read_bytes()))


async def get_request_language(request: Request) -> Language:
    return negotiate_language(request.headers.get("Accept-Language"))


LanguageDependency = Annotated[Language, Depends(get_request_language)]
