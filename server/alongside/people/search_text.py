"""Search normalization. The app has the same rule; fixtures/search-text.json tests both."""

import re
import unicodedata

MIN_PHONE_QUERY_DIGITS = 3

_REPLACEMENTS = str.maketrans(
    # Letters that Unicode does not decompose into a base letter and a mark.
    {"æ": "ae", "œ": "oe", "ß": "ss", "ø": "o", "đ": "d", "ł": "l", "ı": "i", "ς": "σ"}
    | dict.fromkeys("'’‘ʼ`", "")
    | dict.fromkeys("-‐–", " ")
)


def normalize_search_text(text: str) -> str:
    """Return `text` without case, accents, apostrophes, hyphens or repeated spaces."""
    if not text.isascii():
        decomposed = unicodedata.normalize("NFKD", text)
        text = "".join(item for item in decomposed if unicodedata.category(item) != "Mn")
    return " ".join(text.lower().translate(_REPLACEMENTS).split())


def extract_phone_digits(query: str) -> str | None:
    """Return the digits to find in an E.164 number, or None if `query` is not a phone number.

    E.164 has neither a trunk prefix nor an international prefix, so leading zeros are dropped.
    """
    if not re.fullmatch(r"[0-9\s+()./-]+", query):
        return None
    digits = re.sub(r"\(0\)|[^0-9]", "", query)
    return (digits.lstrip("0") or digits) if len(digits) >= MIN_PHONE_QUERY_DIGITS else None
