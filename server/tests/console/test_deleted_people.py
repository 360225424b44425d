import pytest

from tests.media.files import list_stored_files, upload_file


@pytest.fixture
def person_id(leader):
    """The id of a deleted person with a note and a photo."""
    row_id = leader.create_person()
    leader.create_note(row_id)
    upload_file(leader, row_id)
    leader.delete_row("people", row_id)
    return row_id


def submit_action(console, person_id, action, **fields):
    page = console.open_page("/deleted")
    return console.submit_form(page, f"/deleted/{person_id}/{action}", **fields)


def test_list_names_the_member_who_last_deleted_the_person(console, staff, person_id):
    submit_action(console, person_id, "restore")
    staff.delete_row("people", person_id)

    text = console.open_page("/deleted").text

    assert ("· Staff" in text, "· Leader" in text) == (True, False)


def test_restored_person_reaches_a_phone_with_their_timeline(console, leader, person_id):
    cursor = leader.get_cursor()

    submit_action(console, person_id, "restore")

    changes = leader.pull_page(cursor)["changes"]
    assert (len(changes["people"]), len(changes["notes"])) == (1, 1)


def test_erasure_removes_the_person_and_their_files(console, leader, person_id):
    page = submit_action(console, person_id, "erase", confirmed="on")

    assert "No deleted people" in page.text
    assert list_stored_files(leader) == []


def test_erasure_requires_the_confirmation(console, person_id):
    submit_action(console, person_id, "erase")

    assert "Anna" in console.open_page("/deleted").text


def test_person_restored_since_the_confirmation_page_is_not_erased(console, leader, person_id):
    submit_action(console, person_id, "restore")

    submit_action(console, person_id, "erase", confirmed="on")

    assert leader.find_row("people", person_id) is not None


@pytest.mark.usefixtures("person_id")
def test_another_church_does_not_see_the_person(browser, other_church_leader):
    browser.submit_sign_in(other_church_leader.email)

    assert "No deleted people" in browser.open_page("/deleted").text


@pytest.mark.parametrize("action", ["restore", "erase"])
def test_another_church_cannot_act_on_the_person(browser, other_church_leader, person_id, action):
    browser.submit_sign_in(other_church_leader.email)

    assert submit_action(browser, person_id, action, confirmed="on").response.status_code == 404
