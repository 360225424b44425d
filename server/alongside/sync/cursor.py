"""The opaque pull cursor: a row version, valid for one member, role and sync epoch."""

from alongside.auth.caller import Caller

MAX_VERSION_DIGITS = 18


def encode_cursor(caller: Caller, version: int) -> str:
    return f"{_encode_prefix(caller)}.{version}"


def decode_cursor(caller: Caller, cursor: str) -> int | None:
    """Return the version in `cursor`, or None if `caller` must pull from the beginning."""
    prefix, _, version_text = cursor.rpartition(".")
    is_valid = (
        prefix == _encode_prefix(caller)
        and version_text.isdecimal()
        and len(version_text) <= MAX_VERSION_DIGITS
        # A cursor ahead of the church means that the database was restored from a backup.
        and int(version_text) <= caller.last_version
    )
    return int(version_text) if is_valid else None


def _encode_prefix(caller: Caller) -> str:
    role = f"{caller.role}.{caller.role_change_count}"
    return f"{caller.sync_epoch.hex}.{caller.member_id.hex}.{role}"
