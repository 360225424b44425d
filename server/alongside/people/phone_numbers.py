"""Phone numbers. The app has the same rule; fixtures/phone-numbers.json tests both."""

import re

import phonenumbers

#: A plus sign and 15 digits. Some national plans, such as Germany's, allow longer numbers.
MAX_E164_LENGTH = 16


def normalize_phone_number(
    text: str, region: str | None, *, require_assigned_range: bool = False
) -> str | None:
    """Return `text` in E.164, reading a national number in `region`, or None if it is invalid."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return None
    is_well_formed = not require_assigned_range and _has_national_format(number)
    if not (is_well_formed or _has_assigned_range(number)):
        return None
    e164_number = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return e164_number if len(e164_number) <= MAX_E164_LENGTH else None


def is_possible_phone_number(e164_number: str) -> bool:
    """Check the length only: a device can know number ranges that this server does not yet."""
    return phonenumbers.is_possible_number_string(e164_number, phonenumbers.UNKNOWN_REGION)


def format_phone_number(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def _has_assigned_range(number: phonenumbers.PhoneNumber) -> bool:
    """Return what `is_valid_number` does, which matches every range twice for a shared code."""
    regions = phonenumbers.region_codes_for_country_code(number.country_code or 0)
    return any(phonenumbers.is_valid_number_for_region(number, region) for region in regions)


def _has_national_format(number: phonenumbers.PhoneNumber) -> bool:
    """Return whether `number` is well formed for its country, whatever its range.

    Where several countries share a calling code, only an assigned range identifies the country.
    """
    regions = phonenumbers.region_codes_for_country_code(number.country_code or 0)
    metadata = phonenumbers.PhoneMetadata.metadata_for_region(regions[0])
    if len(regions) > 1 or metadata is None or metadata.general_desc is None:
        return False
    pattern = metadata.general_desc.national_number_pattern or ""
    return re.fullmatch(pattern, phonenumbers.national_significant_number(number)) is not None
