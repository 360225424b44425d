"""Parses names, phone numbers and lists as people type them into a cell."""

import re

from alongside.people.phone_numbers import normalize_phone_number

#: The digit count from which a bare number can be an international one that lost its `+`.
MIN_INTERNATIONAL_DIGITS = 11

_LIST_SEPARATOR = re.compile(r":::|[;\n]")
_PHONE_SEPARATOR = re.compile(r":::|[;|\n]|,(?=\s|\+|\d{7})|\s(?:or|ou|o)\s")
_NAME_SUFFIX = re.compile(r"(jr|sr|ii|iii|iv|phd|md)\.?", re.IGNORECASE)
_NUMERIC_CELL = re.compile(r"([1-9][0-9]*|[1-9][0-9]{0,2}(?:,[0-9]{3})+)(?:[.,]00?)?")
_SCIENTIFIC_NOTATION = re.compile(r"[0-9][.,]?[0-9]*E\+?[0-9]+", re.IGNORECASE)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def split_list(cell: str) -> list[str]:
    return [collapse_whitespace(item) for item in _LIST_SEPARATOR.split(cell) if item.strip()]


def split_full_name(full_name: str) -> tuple[str, str]:
    """Return the first and last name of `Anna van Dijk` or of `van Dijk, Anna`."""
    before_comma, _, after_comma = (part.strip() for part in full_name.partition(","))
    if after_comma and not _NAME_SUFFIX.fullmatch(after_comma):
        return after_comma, before_comma
    first_name, _, last_name = full_name.partition(" ")
    return first_name, last_name


def parse_phone_cell(cell: str, region: str) -> list[str | None]:
    """Return each number in `cell` in E.164, with None for an invalid one."""
    numbers: list[str | None] = []
    for text in filter(None, map(str.strip, _PHONE_SEPARATOR.split(cell))):
        number = _parse_phone_number(text, region)
        # A slash separates two numbers, except where it follows the area code of one.
        if number is None and "/" in text:
            numbers.extend(_parse_phone_number(part.strip(), region) for part in text.split("/"))
        else:
            numbers.append(number)
    return numbers


def _parse_phone_number(text: str, region: str) -> str | None:
    if _SCIENTIFIC_NOTATION.fullmatch(text):
        # The spreadsheet has rounded the last digits away.
        return None
    if numeric_match := _NUMERIC_CELL.fullmatch(text):
        text = _restore_prefix(numeric_match[1].replace(",", ""), region)
    return normalize_phone_number(text, region)


def _restore_prefix(digits: str, region: str) -> str:
    """Return `digits` with the leading zero or `+` that a cell stored as a number has lost."""
    prefixes = ["", "0", "+"] if len(digits) >= MIN_INTERNATIONAL_DIGITS else ["", "0"]
    for prefix in prefixes:
        if normalize_phone_number(prefix + digits, region, require_assigned_range=True):
            return prefix + digits
    return digits
