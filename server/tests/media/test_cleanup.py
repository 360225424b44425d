import os

from alongside.media.cleanup import sweep_orphaned_files
from alongside.media.incoming import delete_abandoned_uploads
from alongside.media.references import discard_media_file
from alongside.media.storage import delete_discarded_files
from tests.live_server import run_live_server, wait_until
from tests.media.files import (
    JPEG,
    WAV,
    create_voice_note,
    download_file,
    list_stored_files,
    upload_file,
)
from tests.member_client import build_time


def run_sweep(client, sweep):
    client.portal.call(sweep, client.app.state.database, client.app.state.settings.media_directory)


def upload_recording(member):
    """Return the id of a new voice note and the key of its file, which has not been pushed."""
    person_id = member.create_person()
    voice_note_id = create_voice_note(member, person_id)
    return voice_note_id, upload_file(member, person_id, WAV, "voice", id=voice_note_id)


def create_incoming_file(media_directory):
    path = media_directory / "incoming" / "partial"
    path.parent.mkdir(exist_ok=True)
    path.write_bytes(WAV)
    return path


def test_retracted_recording_is_not_served(leader):
    voice_note_id, key = upload_recording(leader)
    leader.update_row("voiceNotes", voice_note_id, mediaKey=key)

    leader.update_row("voiceNotes", voice_note_id, retractedAt=build_time())

    assert download_file(leader, key).status_code == 404


def test_replaced_photo_is_deleted_from_the_disk(leader):
    person_id = leader.create_person()
    leader.update_row("people", person_id, photoKey=upload_file(leader, person_id))
    new_key = upload_file(leader, person_id)

    leader.update_row("people", person_id, photoKey=new_key)

    wait_until(lambda: [path.name for path in list_stored_files(leader)] == [new_key])


def test_photo_that_loses_to_a_later_one_is_deleted_from_the_disk(leader):
    person_id = leader.create_person()
    later_key = upload_file(leader, person_id)
    leader.update_row("people", person_id, photoKey=later_key)
    earlier_key = upload_file(leader, person_id)

    leader.update_row("people", person_id, build_time(minutes=-1), photoKey=earlier_key)

    wait_until(lambda: [path.name for path in list_stored_files(leader)] == [later_key])


def test_uncommitted_discard_deletes_nothing(client, session, leader):
    key = upload_file(leader, leader.create_person())
    discard_media_file(session, key)

    run_sweep(client, delete_discarded_files)

    assert download_file(leader, key).content == JPEG


def test_recording_retracted_before_its_key_was_pushed_is_discarded(client, leader):
    voice_note_id, key = upload_recording(leader)
    leader.update_row("voiceNotes", voice_note_id, retractedAt=build_time())

    run_sweep(client, sweep_orphaned_files)

    assert download_file(leader, key).status_code == 404


def test_recording_whose_key_is_not_yet_pushed_is_kept(client, leader):
    _, key = upload_recording(leader)

    run_sweep(client, sweep_orphaned_files)

    assert download_file(leader, key).content == WAV


def test_server_deletes_the_upload_of_a_killed_worker(app, database_url):
    path = create_incoming_file(app.state.settings.media_directory)
    os.utime(path, (0, 0))

    with run_live_server(database_url, app.state.settings.media_directory):
        wait_until(lambda: not path.exists())


def test_upload_that_another_worker_is_receiving_is_kept(tmp_path):
    path = create_incoming_file(tmp_path)

    delete_abandoned_uploads(tmp_path)

    assert path.exists()
