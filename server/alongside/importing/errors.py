from typing import Literal

from alongside.errors import InvalidInputError

SpreadsheetErrorCode = Literal[
    "empty_file",
    "file_too_large",
    "malformed_row",
    "mapping_required",
    "too_many_columns",
    "too_many_rows",
    "unsupported_file",
]


class SpreadsheetError(InvalidInputError):
    """The whole file cannot be imported. The console translates `code`."""

    def __init__(
        self, code: SpreadsheetErrorCode, message: str, row_number: int | None = None
    ) -> None:
        super().__init__(message, code=code)
        self.row_number = row_number
