import pytest

from alongside.models import MediaFile
from tests.member_client import build_time
from tests.sync.factories import FORBIDDEN, create_media_file, get_outcome


@pytest.fixture
def person_id(volunteer):
    return volunteer.create_person()


@pytest.mark.parametrize("role", ["volunteer", "leader"])
def test_author_or_leader_retracts_a_note(request, volunteer, person_id, role):
    member = request.getfixturevalue(role)
    note_id = volunteer.create_note(person_id)
    retracted_at = build_time()

    member.update_row("notes", note_id, retracted_at, retractedAt=retracted_at)

    note = volunteer.find_row("notes", note_id)
    assert (note["text"], note["retractedAt"], note["retractedBy"]) == ("", retracted_at, member.id)


def test_volunteer_cannot_retract_another_members_note(leader, volunteer, person_id):
    note_id = leader.create_note(person_id)

    result = volunteer.push_mutation("notes", "update", id=note_id, retractedAt=build_time())

    assert get_outcome(result) == FORBIDDEN


def test_retraction_is_final(volunteer, person_id):
    note_id = volunteer.create_note(person_id, kind="prayer")
    volunteer.update_row("notes", note_id, retractedAt=build_time())

    volunteer.update_row("notes", note_id, retractedAt=None, text="Again", prayerStatus="answered")

    note = volunteer.find_row("notes", note_id)
    assert (note["text"], note["prayerStatus"]) == ("", None)
    assert note["retractedAt"] is not None


def test_retracting_a_voice_note_discards_its_content(session, volunteer, person_id):
    media_key = create_media_file(volunteer, person_id, "voice")
    row_id = volunteer.create_row(
        "voiceNotes", personId=person_id, durationSec=5, mediaKey=media_key, caption="Private"
    )

    volunteer.update_row("voiceNotes", row_id, retractedAt=build_time())

    voice_note = volunteer.find_row("voiceNotes", row_id)
    assert (voice_note["mediaKey"], voice_note["caption"]) == (None, None)
    assert session.get_one(MediaFile, media_key).person_id is None


def test_recording_attached_after_the_retraction_is_discarded(
    session, leader, volunteer, person_id
):
    row_id = volunteer.create_row("voiceNotes", personId=person_id, durationSec=5)
    leader.update_row("voiceNotes", row_id, retractedAt=build_time())
    media_key = create_media_file(volunteer, person_id, "voice")

    volunteer.update_row("voiceNotes", row_id, mediaKey=media_key)

    assert volunteer.find_row("voiceNotes", row_id)["mediaKey"] is None
    assert session.get_one(MediaFile, media_key).person_id is None
