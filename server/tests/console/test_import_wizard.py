import pytest

from alongside.importing.file_formats import MAX_FILE_BYTES
from tests.importing.files import build_workbook

PEOPLE_CSV = b"Name,Phone\nAnna King,020 7946 0018\n,020 7946 0019\n"


def upload_spreadsheet(console, content=PEOPLE_CSV):
    files = {"file": ("people.csv", content)}
    return console.submit_form(console.open_page("/import"), "/import", files, region="GB")


def preview_spreadsheet(console, content=PEOPLE_CSV, **fields):
    return console.submit_form(upload_spreadsheet(console, content), "/import/preview", **fields)


def list_names(member):
    return [(person["firstName"], person["lastName"]) for person in member.list_rows("people")]


def test_preview_writes_nothing(console, leader):
    cursor = leader.get_cursor()

    preview = preview_spreadsheet(console, b"Name,Category\nAnna,Visitor\n")

    assert "Import 1 person" in preview.text
    assert leader.get_cursor() == cursor


def test_preview_gives_the_number_and_reason_of_a_skipped_row(console):
    assert "3 There is no name." in preview_spreadsheet(console).text


@pytest.mark.parametrize(
    "content", [PEOPLE_CSV, build_workbook(People=[["Name"], ["Anna King"]])], ids=["csv", "xlsx"]
)
def test_confirmed_import_reaches_a_phone(console, leader, content):
    console.submit_form(preview_spreadsheet(console, content), "/import/confirm")

    assert list_names(leader) == [("Anna", "King")]


def test_confirming_twice_creates_nobody_twice(console, leader):
    preview = preview_spreadsheet(console)

    console.submit_form(preview, "/import/confirm")
    console.submit_form(preview, "/import/confirm")

    assert list_names(leader) == [("Anna", "King")]


def test_unknown_headers_ask_for_a_mapping(console):
    page = preview_spreadsheet(console, b"Col1,Col2\nKing,Anna\n")

    assert page.response.status_code == 422
    assert "Choose the column that holds people’s names" in page.text


def test_chosen_mapping_is_imported(console, leader):
    mapping = {"column_0": "last_name", "column_1": "first_name"}
    preview = preview_spreadsheet(console, b"Col1,Col2\nKing,Anna\n", **mapping)

    console.submit_form(preview, "/import/confirm")

    assert list_names(leader) == [("Anna", "King")]


def test_file_without_a_header_imports_its_first_row(console, leader):
    preview = preview_spreadsheet(console, b"Anna King,020 7946 0018\n", column_0="full_name")

    console.submit_form(preview, "/import/confirm")

    assert list_names(leader) == [("Anna", "King")]


def test_going_back_keeps_the_chosen_mapping(console):
    preview = preview_spreadsheet(console, column_1="note")

    assert console.submit_form(preview, "/import/columns").fields["column_1"] == "note"


def test_unreadable_file_names_the_cause_and_keeps_the_country(console):
    page = upload_spreadsheet(console, b'Name\n"Anna\n')

    assert "Row 2 has a misplaced or unclosed quotation mark" in page.text
    assert page.fields["region"] == "GB"


def test_file_larger_than_a_default_form_field_is_carried_between_steps(console):
    content = b"Name,Address\n" + (b"Anna," + b"x" * 100_000 + b"\n") * 20

    assert "Import 1 person" in preview_spreadsheet(console, content).text


def test_upload_over_the_size_limit_is_refused(console):
    assert (
        upload_spreadsheet(console, bytes(MAX_FILE_BYTES + 1_000_000)).response.status_code == 413
    )


@pytest.mark.parametrize("fields", [{"encoded_file": "é"}, {"region": "XX"}])
def test_malformed_wizard_state_gets_an_error_page(console, fields):
    assert "That didn’t work" in preview_spreadsheet(console, **fields).text
