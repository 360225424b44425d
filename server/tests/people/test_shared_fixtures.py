"""The rules that the app also implements, tested from the same fixture files."""

import json
from pathlib import Path

import pytest

from alongside.people.phone_numbers import normalize_phone_number
from alongside.people.search_text import extract_phone_digits, normalize_search_text

FIXTURES_DIRECTORY = Path(__file__).parents[3] / "fixtures"
SEARCH_CASES = json.loads((FIXTURES_DIRECTORY / "search-text.json").read_bytes())
PHONE_CASES = json.loads((FIXTURES_DIRECTORY / "phone-numbers.json").read_bytes())


@pytest.mark.parametrize("case", SEARCH_CASES["normalizedText"])
def test_normalize_search_text(case):
    assert normalize_search_text(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", SEARCH_CASES["phoneDigits"])
def test_extract_phone_digits(case):
    assert extract_phone_digits(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", PHONE_CASES)
def test_normalize_phone_number(case):
    assert normalize_phone_number(case["input"], case["region"]) == case["expected"]
