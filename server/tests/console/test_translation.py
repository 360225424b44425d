import re
from typing import get_args
from zoneinfo import ZoneInfo

import pytest

from alongside import models
from alongside.console.error_pages import ERROR_NAMES_BY_STATUS
from alongside.console.translation import LOCALES_DIRECTORY, Translator
from alongside.i18n import LANGUAGES, load_catalog
from alongside.importing.columns import ImportField
from alongside.importing.errors import SpreadsheetErrorCode
from alongside.importing.plan import RowReason
from alongside.importing.references import CLASSIFICATION_ROW_TYPES

ENGLISH_KEYS = {re.sub("_(one|other)$", "", key) for key in load_catalog(LOCALES_DIRECTORY, "en")}

VALUES_BY_KEY_PATTERN = {
    "audit.action.{}": get_args(models.AuditAction),
    "call_outcome.{}": get_args(models.CallOutcome),
    "error.{}.description": ERROR_NAMES_BY_STATUS.values(),
    "error.{}.title": ERROR_NAMES_BY_STATUS.values(),
    "field.{}": get_args(ImportField),
    "import.error.{}": get_args(SpreadsheetErrorCode),
    "import.preview.new_{}": [row_type.table_name for row_type in CLASSIFICATION_ROW_TYPES],
    "import.reason.{}": [reason for group in get_args(RowReason) for reason in get_args(group)],
    "interaction.{}": get_args(models.InteractionType),
    "note.{}": get_args(models.NoteKind),
    "role.{}": get_args(models.Role),
}


def list_placeholders(language):
    catalog = load_catalog(LOCALES_DIRECTORY, language)
    return {key: set(re.findall(r"{\w+}", message)) for key, message in catalog.items()}


@pytest.mark.parametrize("language", sorted(set(LANGUAGES) - {"en"}))
def test_catalog_has_the_keys_and_placeholders_of_english(language):
    assert list_placeholders(language) == list_placeholders("en")


def test_every_literal_key_in_a_template_exists():
    source = "".join(path.read_text() for path in LOCALES_DIRECTORY.parent.rglob("*.jinja"))

    keys = set(re.findall(r"""\bt\(["']([\w.]+)["'](?! ~)""", source))
    alternative_keys = set(re.findall(r'else "(\w+\.[\w.]+)"', source))

    assert "people.title" in keys
    assert (keys | alternative_keys) - ENGLISH_KEYS == set()


@pytest.mark.parametrize("key_pattern", VALUES_BY_KEY_PATTERN)
def test_every_computed_key_exists(key_pattern):
    keys = {key_pattern.format(value) for value in VALUES_BY_KEY_PATTERN[key_pattern]}

    assert keys - ENGLISH_KEYS == set()


@pytest.mark.parametrize(
    ("language", "count", "expected_text"),
    [
        ("en", 0, "0 days"),
        ("en", 1.0, "1 day"),
        ("fr", 1.5, "1,5 jour"),
        ("es", 1_000_000, "1.000.000 días"),
    ],
)
def test_plural_and_number_follow_the_language(language, count, expected_text):
    assert Translator(language, ZoneInfo("UTC")).translate("days", count) == expected_text


def test_page_follows_accept_language(browser):
    browser.headers["Accept-Language"] = "de, es-MX;q=0.8, en;q=0.5"

    assert "Iniciar sesión" in browser.open_page("/sign-in").text
