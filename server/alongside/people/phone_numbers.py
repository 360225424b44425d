"""Phone numbers. The app has the same rule; fixtures/phone-numbers.json tests both."""

import phonenumbers


def normalize_phone_number(text: str, region: str | None) -> str | None:
    """Return `text` in E.164, reading a national number in `region`, or None if it is invalid."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def is_possible_phone_number(e164_number: str) -> bool:
    """Check the length only: a device can know number ranges that this server does not yet."""
    return phonenumbers.is_possible_number_string(e164_number, phonenumbers.UNKNOWN_REGION)
