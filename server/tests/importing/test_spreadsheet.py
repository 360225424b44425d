import io
import zipfile

import pytest

from alongside.importing.errors import SpreadsheetError
from alongside.importing.file_formats import MAX_COLUMNS, MAX_DATA_ROWS, MAX_FILE_BYTES
from alongside.importing.spreadsheet import read_spreadsheet
from tests.importing.files import build_workbook, read_record, read_records

CLEAN_CSV = "First Name,Last Name,Phone\nHélène,Bœuf,+442079460018\nNiamh,O’Dowd,020 7946 0019\n"
CLEAN_ROWS = [line.split(",") for line in CLEAN_CSV.splitlines()]

SAVED_FILES = {
    "semicolons": CLEAN_CSV.replace(",", ";"),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "separator hint": "sep=;\n" + CLEAN_CSV.replace(",", ";"),
    "spaces after commas": CLEAN_CSV.replace(",", ", "),
    "CRLF": CLEAN_CSV.replace("\n", "\r\n"),
    "CR": CLEAN_CSV.replace("\n", "\r"),
    "BOM": CLEAN_CSV.encode("utf-8-sig"),
    "UTF-16": CLEAN_CSV.encode("utf-16"),
    "Windows-1252": CLEAN_CSV.encode("cp1252"),
    "title": "Visitors; spring, 2027\n\n" + CLEAN_CSV,
    "blank rows": CLEAN_CSV.replace("\n", "\n,,\n\n"),
    "header case": CLEAN_CSV.replace("First Name,Last Name", "FIRST_NAME, last name "),
    "tab before a number": CLEAN_CSV.replace("+44", "\t+44"),
    "workbook": build_workbook(People=CLEAN_ROWS),
    "workbook with a cover sheet": build_workbook(Cover=[["Spring list"]], People=CLEAN_ROWS),
    "numbers stored as numbers": build_workbook(
        People=[CLEAN_ROWS[0], ["Hélène", "Bœuf", 442079460018], ["Niamh", "O’Dowd", 2079460019.0]]
    ),
}


def build_zip(member_content):
    stream = io.BytesIO()
    with zipfile.ZipFile(stream, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", member_content)
    return stream.getvalue()


def get_read_error(content):
    with pytest.raises(SpreadsheetError) as raised:
        read_spreadsheet(content, "GB")
    return raised.value


@pytest.mark.parametrize("content", SAVED_FILES.values(), ids=SAVED_FILES)
def test_saved_file_gives_the_same_people_as_the_clean_one(content):
    assert read_records(content) == read_records(CLEAN_CSV)


def test_french_windows_file_is_read():
    content = "Prénom;Nom;Téléphone\r\nHélène;Bœuf;06 39 98 12 34\r\n".encode("cp1252")

    record = read_record(content, "FR")

    assert (record.first_name, record.last_name, record.phone) == ("Hélène", "Bœuf", "+33639981234")


@pytest.mark.parametrize(
    ("region", "encoding", "name"),
    [("PL", "cp1250", "Łukasz Wiśniewski"), ("UA", "cp1251", "Олена Коваль")],
)
def test_region_selects_the_windows_code_page(region, encoding, name):
    assert read_record(f"Name\n{name}\n".encode(encoding), region).full_name == name


def test_commas_within_cells_do_not_outvote_semicolons():
    record = read_record("Name;Notes\nVale, Jo;Tea, no milk, two sugars\n")

    assert (record.full_name, record.note) == ("Jo Vale", "Tea, no milk, two sugars")


def test_row_numbers_count_titles_and_blank_rows_but_not_line_breaks_in_a_cell():
    content = b'Visitors\n\nName,Notes\nAnna,"One\nTwo"\n\nBen,\n'

    assert [row.number for row in read_spreadsheet(content, "GB").rows] == [4, 6]


def test_file_without_a_header_keeps_its_first_row():
    spreadsheet = read_spreadsheet(b"Anna,King\nBen,Hart\n", "GB", has_header=False)

    assert [row.cells[0] for row in spreadsheet.rows] == ["Anna", "Ben"]


def test_row_with_a_phone_number_is_not_taken_for_the_header():
    spreadsheet = read_spreadsheet(b"Anna\nBen,020 7946 0018\n", "GB")

    assert [row.cells[0] for row in spreadsheet.rows] == ["Anna", "Ben"]


def test_wider_header_further_down_hides_no_rows():
    content = b"Name,Phone\nAnna,\nName,Phone,Email\nBen,,\n"

    assert [row.number for row in read_spreadsheet(content, "GB").rows] == [2, 3, 4]


def test_other_sheets_are_reported():
    content = build_workbook(Adults=CLEAN_ROWS, Empty=[], Youth=CLEAN_ROWS)

    assert read_spreadsheet(content, "GB").ignored_sheet_names == ["Youth"]


def test_unclosed_quote_is_refused_with_its_row_number():
    error = get_read_error(b'Name\nAnna\n"Ben\nChloe\n')

    assert (error.code, error.row_number) == ("malformed_row", 3)


@pytest.mark.parametrize("content", [b"", b"\n,,\n", b"First Name,Phone\n"])
def test_file_without_people_is_refused(content):
    assert get_read_error(content).code == "empty_file"


@pytest.mark.parametrize(
    "content",
    [
        b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00",
        b"%PDF-1.7\n1 0 obj",
        build_zip("x"),
        b"PK\x03\x04",
    ],
    ids=["xls", "pdf", "other zip", "truncated xlsx"],
)
def test_other_file_format_is_refused(content):
    assert get_read_error(content).code == "unsupported_file"


def test_file_over_the_size_limit_is_refused():
    assert get_read_error(b"a" * (MAX_FILE_BYTES + 1)).code == "file_too_large"


def test_workbook_that_unpacks_past_the_size_limit_is_refused():
    assert get_read_error(build_zip(b" " * (MAX_FILE_BYTES + 1))).code == "file_too_large"


def test_file_at_the_row_limit_is_read():
    assert len(read_spreadsheet(b"Name\n" + b"Anna\n" * MAX_DATA_ROWS, "GB").rows) == MAX_DATA_ROWS


def test_file_over_the_row_limit_is_refused():
    assert get_read_error(b"Name\n" + b"Anna\n" * (MAX_DATA_ROWS + 1)).code == "too_many_rows"


def test_file_over_the_column_limit_is_refused():
    assert get_read_error(b"Name\n" + b"a," * (MAX_COLUMNS + 1)).code == "too_many_columns"
