import pytest

from tests.member_client import build_time
from tests.sync.factories import (
    FORBIDDEN,
    INVALID_INPUT,
    NOT_EDITABLE,
    NOT_FOUND,
    create_linked_rows,
    create_media_file,
    get_outcome,
)


@pytest.fixture
def rows(leader, volunteer):
    return create_linked_rows(leader, assigneeId=volunteer.id)


@pytest.mark.parametrize(
    ("table", "fields"),
    [
        ("stepChanges", {"at": "2020-01-01T00:00:00.000Z"}),
        ("interactions", {"type": "visit"}),
        ("notes", {"text": "Rewritten"}),
        ("voiceNotes", {"caption": "Added"}),
    ],
)
def test_entry_cannot_be_edited(leader, rows, table, fields):
    result = leader.push_mutation(table, "update", id=rows[table]["id"], **fields)

    assert get_outcome(result) == NOT_EDITABLE


@pytest.mark.parametrize("table", ["stepChanges", "interactions", "notes", "voiceNotes"])
def test_entry_cannot_be_deleted(leader, rows, table):
    assert get_outcome(leader.push_mutation(table, "delete", id=rows[table]["id"])) == NOT_EDITABLE


def test_anyone_in_scope_marks_a_prayer_answered(leader, volunteer, rows):
    volunteer.update_row("notes", rows["notes"]["id"], prayerStatus="answered")

    assert leader.list_rows("notes")[0]["prayerStatus"] == "answered"


def test_only_a_prayer_has_a_prayer_status(leader):
    note_id = leader.create_note(leader.create_person())

    result = leader.push_mutation("notes", "update", id=note_id, prayerStatus="answered")

    assert get_outcome(result) == INVALID_INPUT


@pytest.mark.parametrize(
    ("field", "value", "other_value"),
    [("summary", "Well", "Ill"), ("durationMin", 0, 5), ("callOutcome", "reached", "noAnswer")],
)
def test_author_fills_an_empty_interaction_field_once(leader, rows, field, value, other_value):
    row_id = rows["interactions"]["id"]
    leader.update_row("interactions", row_id, **{field: value})

    result = leader.push_mutation("interactions", "update", id=row_id, **{field: other_value})

    assert (get_outcome(result), result["serverRow"][field]) == (NOT_EDITABLE, value)


def test_only_the_author_fills_an_empty_field(volunteer, rows):
    row_id = rows["interactions"]["id"]

    result = volunteer.push_mutation("interactions", "update", id=row_id, summary="Well")

    assert get_outcome(result) == NOT_EDITABLE


def test_later_empty_value_does_not_defeat_the_authors_summary(leader, volunteer, rows):
    row_id = rows["interactions"]["id"]
    volunteer.update_row("interactions", row_id, summary=None)

    leader.update_row("interactions", row_id, build_time(hours=-1), summary="Well")

    assert leader.find_row("interactions", row_id)["summary"] == "Well"


def test_author_attaches_their_recording(leader, rows):
    media_key = create_media_file(leader, rows["people"]["id"], "voice")

    leader.update_row("voiceNotes", rows["voiceNotes"]["id"], mediaKey=media_key)

    assert leader.list_rows("voiceNotes")[0]["mediaKey"] == media_key


def test_recording_of_another_member_cannot_be_attached(leader, volunteer, rows):
    media_key = create_media_file(volunteer, rows["people"]["id"], "voice")

    result = leader.push_mutation("voiceNotes", "update", **rows["voiceNotes"], mediaKey=media_key)

    assert get_outcome(result) == FORBIDDEN


def test_recording_of_another_person_cannot_be_attached(leader, rows):
    media_key = create_media_file(leader, leader.create_person(), "voice")

    result = leader.push_mutation("voiceNotes", "update", **rows["voiceNotes"], mediaKey=media_key)

    assert get_outcome(result) == NOT_FOUND
