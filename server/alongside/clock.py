"""Times are UTC with millisecond precision, which is the precision of the app's clock."""

from datetime import UTC, datetime, timedelta


def get_current_time() -> datetime:
    return normalize_time(datetime.now(UTC))


def normalize_time(value: datetime) -> datetime:
    if excess_microseconds := value.microsecond % 1000:
        value -= timedelta(microseconds=excess_microseconds)
    return value.astimezone(UTC)


def format_time(value: datetime) -> str:
    """Return `value` in the format of JavaScript's `toISOString`, which sorts as text."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def convert_to_epoch_ms(value: datetime) -> int:
    return round(value.timestamp() * 1000)
