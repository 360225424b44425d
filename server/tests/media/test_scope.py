from uuid import uuid4

import pytest

from tests.media.files import JPEG, WAV, create_voice_note, download_file, post_file, upload_file
from tests.member_client import build_time


@pytest.fixture
def person_id(leader, volunteer):
    return leader.create_person(assigneeId=volunteer.id)


@pytest.fixture(params=["other_volunteer", "other_church_leader"])
def member_out_of_scope(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def late_voice_note_id(leader, volunteer, person_id):
    """A voice note that `volunteer` recorded before a reassignment, and pushed after it."""
    leader.update_row("people", person_id, assigneeId=leader.id)
    return create_voice_note(volunteer, person_id, client_time=build_time(minutes=-1))


def test_assignee_downloads_a_file_that_another_member_uploaded(leader, volunteer, person_id):
    key = upload_file(leader, person_id)

    assert download_file(volunteer, key).content == JPEG


def test_download_requires_a_token(client, leader, person_id):
    key = upload_file(leader, person_id)

    assert client.get(f"/media/{key}").status_code == 401


def test_member_out_of_scope_cannot_download(leader, member_out_of_scope, person_id):
    key = upload_file(leader, person_id)

    assert download_file(member_out_of_scope, key).status_code == 404


def test_member_out_of_scope_cannot_upload(member_out_of_scope, person_id):
    assert post_file(member_out_of_scope, person_id).status_code == 404


def test_file_of_a_deleted_person_is_not_served(leader, person_id):
    key = upload_file(leader, person_id)

    leader.delete_row("people", person_id)

    assert download_file(leader, key).status_code == 404


def test_former_assignee_cannot_download_their_own_upload(leader, volunteer, person_id):
    key = upload_file(volunteer, person_id)

    leader.update_row("people", person_id, assigneeId=leader.id)

    assert download_file(volunteer, key).status_code == 404


def test_late_recording_reaches_the_new_assignee(leader, volunteer, person_id, late_voice_note_id):
    key = upload_file(volunteer, person_id, WAV, "voice", id=late_voice_note_id)
    volunteer.update_row("voiceNotes", late_voice_note_id, mediaKey=key)

    voice_note = leader.find_row("voiceNotes", late_voice_note_id)
    assert download_file(leader, voice_note["mediaKey"]).content == WAV


def test_late_voice_note_does_not_admit_a_photo(volunteer, person_id, late_voice_note_id):
    assert post_file(volunteer, person_id, id=late_voice_note_id).status_code == 404


def test_late_voice_note_does_not_admit_another_person(leader, volunteer, late_voice_note_id):
    response = post_file(volunteer, leader.create_person(), WAV, "voice", id=late_voice_note_id)

    assert response.status_code == 404


@pytest.mark.usefixtures("late_voice_note_id")
def test_late_voice_note_does_not_admit_another_id(volunteer, person_id):
    assert post_file(volunteer, person_id, WAV, "voice", id=str(uuid4())).status_code == 404


def test_former_assignee_cannot_upload_for_another_author(leader, volunteer, person_id):
    voice_note_id = create_voice_note(leader, person_id)
    leader.update_row("people", person_id, assigneeId=leader.id)

    assert post_file(volunteer, person_id, WAV, "voice", id=voice_note_id).status_code == 404
