import pytest

from alongside.i18n import negotiate_language


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        (None, "en"),
        ("*", "en"),
        ("de-DE", "en"),
        ("FR-ca", "fr"),
        ("es-419,es;q=0.9", "es"),
        ("de, es;q=0.8, en;q=0.5", "es"),
        ("en;q=0.2, fr ; q=0.9", "fr"),
        ("fr;q=0", "en"),
        (";;q=,,", "en"),
    ],
)
def test_negotiation_picks_the_preferred_supported_language(accept_language, expected):
    assert negotiate_language(accept_language) == expected
