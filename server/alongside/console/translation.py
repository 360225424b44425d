"""Messages, numbers and dates in the viewer's language and time zone."""

from datetime import date, datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from babel import Locale, dates, numbers

from alongside.clock import get_current_time
from alongside.i18n import Language, load_catalog

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


class Translator:
    def __init__(self, language: Language, time_zone: ZoneInfo) -> None:
        self.locale = Locale(language)
        self.time_zone = time_zone
        self._catalog = load_catalog(LOCALES_DIRECTORY, language)

    def translate(self, key: str, count: float | None = None, **values: object) -> str:
        """Return the message `key`. With `count`, return its plural form, such as `key_one`."""
        if count is None:
            return self._catalog[key].format(**values)
        plural_key = f"{key}_{self.locale.plural_form(count)}"
        message = self._catalog.get(plural_key) or self._catalog[f"{key}_other"]
        return message.format(count=self.format_number(count), **values)

    def format_number(self, value: float) -> str:
        return numbers.format_decimal(value, locale=self.locale)

    def format_day_and_month(self, value: date) -> str:
        return dates.format_skeleton("MMMd", value, locale=self.locale)

    def format_date(self, value: datetime) -> str:
        return dates.format_date(self.get_local_date(value), locale=self.locale)

    def format_date_and_time(self, value: datetime) -> str:
        time = dates.format_time(value, "short", self.time_zone, self.locale)
        return f"{self.format_date(value)}, {time}"

    def count_days_since(self, value: datetime) -> int:
        """Return the number of calendar days from `value` to today."""
        return (self.get_local_date(get_current_time()) - self.get_local_date(value)).days

    def get_local_date(self, value: datetime) -> date:
        return value.astimezone(self.time_zone).date()
