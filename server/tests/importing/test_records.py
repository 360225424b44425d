import pytest

from alongside.importing.errors import SpreadsheetError
from tests.importing.files import read_record

PRODUCT_EXPORTS = {
    "Planning Center": "Given Name,First Name,Last Name,Home Phone Number,Mobile Phone Number,"
    "Home Email\nThomas,Tom,Vale,{other},{phone},{email}",
    "Breeze": "First Name,Last Name,Work,Home,Mobile,Email\nTom,Vale,,{other},{phone},{email}",
    "ChurchCRM": "First Name,Last Name,Home Phone,Cell Phone,Email\n"
    "Tom,Vale,{other},{phone},{email}",
    "Disciple.Tools": "Name,Phone,Email\nTom Vale,{phone};{other},{email}",
    "Google Contacts": "Name,Given Name,Family Name,Phone 1 - Type,Phone 1 - Value,"
    "E-mail 1 - Value\nMr Tom Vale,Tom,Vale,Mobile,{phone} ::: {other},{email} ::: t@example.org",
    "Outlook": "First Name,Last Name,Department,Assistant's Phone,Mobile Phone,E-mail Address\n"
    "Tom,Vale,Accounts,{other},{phone},{email}",
}


@pytest.mark.parametrize("template", PRODUCT_EXPORTS.values(), ids=PRODUCT_EXPORTS)
def test_export_of_another_product_is_mapped(template):
    content = template.format(phone="(202) 555-0143", other="202-555-0199", email="t@example.com")

    record = read_record(content, "US")

    assert (record.first_name, record.last_name) == ("Tom", "Vale")
    assert (record.phone, record.email, record.department) == ("+12025550143", "t@example.com", "")


def test_phone_of_an_assistant_is_never_used():
    assert read_record("First Name,Assistant's Phone,Mobile Phone\nTom,020 7946 0018,").phone == ""


def test_unknown_headers_require_a_mapping():
    with pytest.raises(SpreadsheetError) as raised:
        read_record("Col1,Col2\nAnna,King\n")

    assert raised.value.code == "mapping_required"


@pytest.mark.parametrize(
    ("content", "expected_name"),
    [
        ("Name\nAnna van Dijk", ("Anna", "van Dijk")),
        ('Name\n"van Dijk, Anna"', ("Anna", "van Dijk")),
        ('Name\n"Jo Vale, Jr."', ("Jo", "Vale, Jr.")),
        ("Name\nمريم حداد", ("مريم", "حداد")),
        ("Name\nAnna", ("Anna", "")),
        ("Nom\nHélène Bœuf", ("Hélène", "Bœuf")),
        ("Nombre,Apellidos\nMaría José,Ruiz Soto", ("María José", "Ruiz Soto")),
        ("First Name,Last Name\n,Okafor", ("Okafor", "")),
    ],
)
def test_name_is_split_into_first_and_last(content, expected_name):
    record = read_record(content)

    assert (record.first_name, record.last_name) == expected_name


@pytest.mark.parametrize("separator", [";", " ::: ", " / ", ", ", " or ", "\n"])
def test_first_valid_number_of_a_cell_is_used(separator):
    cell = separator.join(["555", "020 7946 0018", "020 7946 0019"])

    assert read_record(f'Name,Phone\nAnna,"{cell}"').phone == "+442079460018"


def test_number_that_lost_a_significant_leading_zero_is_restored():
    assert read_record("Name,Phone\nChiara,212345678", "IT").phone == "+390212345678"


@pytest.mark.parametrize("cell", ["020 7946", "4.42079E+11", "ask her sister"])
def test_invalid_number_is_kept_in_the_note(cell):
    record = read_record(f"Name,Mobile\nAnna,{cell}")

    assert (record.phone, record.has_invalid_phone, record.note) == ("", True, f"Mobile: {cell}")


def test_second_number_is_kept_after_the_note_of_the_row():
    record = read_record("Name,Home,Mobile,Notes\nAnna,020 7946 0019,020 7946 0018,Sings")

    assert record.note == "Sings\nHome: 020 7946 0019"


def test_placeholder_is_an_empty_cell():
    record = read_record("Name,Phone,Home group\nAnna,n/a,-")

    assert (record.has_invalid_phone, record.note, record.home_group) == (False, "", "")
