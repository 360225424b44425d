"""The state of the import wizard.

The server stores nothing between steps: each page carries the file in a hidden field. Any worker
can therefore serve the next step, and an abandoned import leaves no copy behind.
"""

import base64
from dataclasses import dataclass
from itertools import islice

import phonenumbers
from babel import Locale
from openpyxl.utils import get_column_letter
from starlette.datastructures import FormData, UploadFile

from alongside.console.church_names import sort_by_name
from alongside.console.forms import get_text_field
from alongside.errors import InvalidInputError
from alongside.importing.columns import HEADERS_BY_FIELD, ImportField, guess_mapping
from alongside.importing.plan import ImportRequest
from alongside.importing.spreadsheet import read_spreadsheet

EXAMPLE_COUNT = 3

_FIELDS_BY_NAME: dict[str, ImportField] = {field: field for field in HEADERS_BY_FIELD}


@dataclass(frozen=True)
class Column:
    letter: str
    header: str
    examples: list[str]
    field: ImportField | None


@dataclass(frozen=True)
class WizardState:
    file_name: str
    encoded_file: str
    import_request: ImportRequest

    def list_columns(self) -> list[Column]:
        spreadsheet = self.import_request.spreadsheet
        columns = []
        for index, field in enumerate(self.import_request.mapping):
            cells = (row.cells[index] for row in spreadsheet.rows if index < len(row.cells))
            examples = list(islice(filter(None, cells), EXAMPLE_COUNT))
            letter = get_column_letter(index + 1)
            columns.append(Column(letter, spreadsheet.headers[index], examples, field))
        return columns


def read_uploaded_state(form: FormData) -> WizardState:
    """Return the state after the first step, with the guessed mapping."""
    upload = form.get("file")
    if not isinstance(upload, UploadFile):
        raise InvalidInputError("file must be an uploaded file")
    content = upload.file.read()
    region = _get_region(form)
    spreadsheet = read_spreadsheet(content, region)
    return WizardState(
        file_name=upload.filename or "",
        encoded_file=base64.b64encode(content).decode(),
        import_request=ImportRequest(spreadsheet, guess_mapping(spreadsheet.headers), region),
    )


def read_submitted_state(form: FormData) -> WizardState:
    """Return the state that a later step submitted, with the mapping that the user chose."""
    encoded_file = get_text_field(form, "encoded_file")
    try:
        content = base64.b64decode(encoded_file, validate=True)
    except ValueError:
        raise InvalidInputError("encoded_file must be Base64") from None
    region = _get_region(form)
    spreadsheet = read_spreadsheet(content, region, has_header="has_header" in form)
    mapping = [
        _FIELDS_BY_NAME.get(get_text_field(form, f"column_{index}"))
        for index in range(len(spreadsheet.headers))
    ]
    return WizardState(
        file_name=get_text_field(form, "file_name"),
        encoded_file=encoded_file,
        import_request=ImportRequest(spreadsheet, mapping, region),
    )


def list_country_names(locale: Locale) -> dict[str, str]:
    """Return the name of each region that has phone numbers, in alphabetical order."""
    names = {region: locale.territories[region] for region in phonenumbers.SUPPORTED_REGIONS}
    return sort_by_name(names)


def _get_region(form: FormData) -> str:
    region = get_text_field(form, "region")
    if region not in phonenumbers.SUPPORTED_REGIONS:
        raise InvalidInputError("region must be a country code such as GB")
    return region
