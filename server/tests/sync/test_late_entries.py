import pytest

from tests.member_client import build_time
from tests.sync.factories import NOT_FOUND, create_linked_rows, create_media_file, get_outcome

ENTRY_TABLES = ["notes", "interactions", "voiceNotes"]
BEFORE_REASSIGNMENT = build_time(hours=-1)


@pytest.fixture
def rows(leader, volunteer):
    """The fields of rows for a person whom `volunteer` has just lost."""
    linked_rows = create_linked_rows(leader, stop_before="stepChanges", assigneeId=volunteer.id)
    leader.update_row("people", linked_rows["people"]["id"], assigneeId=leader.id)
    return linked_rows


@pytest.mark.parametrize("table", ENTRY_TABLES)
def test_entry_from_before_the_reassignment_is_accepted(leader, volunteer, rows, table):
    row_id = volunteer.create_row(table, BEFORE_REASSIGNMENT, **rows[table])

    assert leader.find_row(table, row_id)["byMemberId"] == volunteer.id


@pytest.mark.parametrize("table", ENTRY_TABLES)
def test_entry_from_after_the_reassignment_is_not_found(volunteer, rows, table):
    assert get_outcome(volunteer.push_mutation(table, "create", **rows[table])) == NOT_FOUND


@pytest.mark.parametrize(
    ("table", "op"),
    [
        ("people", "update"),
        ("enrollments", "update"),
        ("stepChanges", "create"),
        ("tasks", "create"),
    ],
)
def test_other_writes_from_before_the_reassignment_are_not_found(volunteer, rows, table, op):
    result = volunteer.push_mutation(table, op, BEFORE_REASSIGNMENT, **rows[table])

    assert get_outcome(result) == NOT_FOUND


def test_member_who_was_never_the_assignee_has_no_late_entries(other_volunteer, rows):
    result = other_volunteer.push_mutation("notes", "create", BEFORE_REASSIGNMENT, **rows["notes"])

    assert get_outcome(result) == NOT_FOUND


def test_late_entry_is_removed_from_its_authors_device(volunteer, rows):
    cursor = volunteer.get_cursor()

    volunteer.create_row("notes", BEFORE_REASSIGNMENT, **rows["notes"])

    page = volunteer.pull_page(cursor)
    assert page["changes"]["notes"] == []
    assert page["removals"] == [{"table": "people", "id": rows["people"]["id"]}]


def test_late_voice_note_takes_its_upload_after_the_reassignment(leader, volunteer, rows):
    row_id = volunteer.create_row("voiceNotes", BEFORE_REASSIGNMENT, **rows["voiceNotes"])
    media_key = create_media_file(volunteer, rows["people"]["id"], "voice")

    volunteer.update_row("voiceNotes", row_id, mediaKey=media_key)

    assert leader.find_row("voiceNotes", row_id)["mediaKey"] == media_key


def test_retraction_from_before_the_reassignment_is_accepted(leader, volunteer, rows):
    note_id = volunteer.create_row("notes", BEFORE_REASSIGNMENT, **rows["notes"])

    volunteer.update_row("notes", note_id, BEFORE_REASSIGNMENT, retractedAt=BEFORE_REASSIGNMENT)

    assert leader.find_row("notes", note_id)["text"] == ""


@pytest.mark.parametrize(
    ("table", "fields"),
    [
        ("notes", {"prayerStatus": "answered"}),
        ("notes", {"retractedAt": BEFORE_REASSIGNMENT}),
        ("voiceNotes", {"retractedAt": BEFORE_REASSIGNMENT}),
    ],
)
def test_own_entry_cannot_be_changed_after_the_reassignment(volunteer, rows, table, fields):
    row_id = volunteer.create_row(table, BEFORE_REASSIGNMENT, **rows[table])

    assert get_outcome(volunteer.push_mutation(table, "update", id=row_id, **fields)) == NOT_FOUND


def test_rejected_edit_of_a_late_entry_has_no_server_row(volunteer, rows):
    note_id = volunteer.create_row("notes", BEFORE_REASSIGNMENT, **rows["notes"])

    result = volunteer.push_mutation("notes", "update", BEFORE_REASSIGNMENT, id=note_id, text="New")

    assert (result["statusCode"], result.get("serverRow")) == (403, None)
