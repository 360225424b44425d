"""Phone numbers. The app has the same rule; fixtures/phone-numbers.json tests both."""

import re

import phonenumbers


def normalize_phone_number(text: str, region: str | None) -> str | None:
    """Return `text` in E.164, reading a national number in `region`, or None if it is invalid."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return None
    if not (phonenumbers.is_valid_number(number) or _has_national_format(number)):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def is_possible_phone_number(e164_number: str) -> bool:
    """Check the length only: a device can know number ranges that this server does not yet."""
    return phonenumbers.is_possible_number_string(e164_number, phonenumbers.UNKNOWN_REGION)


def _has_national_format(number: phonenumbers.PhoneNumber) -> bool:
    """Accept a well-formed number in a range that is not listed as assigned.

    The default metadata of libphonenumber-js does the same, except for a calling code that
    several countries share, where only the range identifies the country.
    """
    regions = phonenumbers.region_codes_for_country_code(number.country_code or 0)
    metadata = phonenumbers.PhoneMetadata.metadata_for_region(regions[0])
    if len(regions) > 1 or metadata is None or metadata.general_desc is None:
        return False
    pattern = metadata.general_desc.national_number_pattern or ""
    return re.fullmatch(pattern, phonenumbers.national_significant_number(number)) is not None
