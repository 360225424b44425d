import io
import re
import zipfile
from uuid import UUID

import pytest

from alongside.models import Member
from tests.media.files import JPEG, WAV, create_voice_note, upload_file
from tests.member_client import build_time


def test_timeline_merges_every_kind_newest_first(console, leader):
    person_id = leader.create_person()
    pipeline_id, [step_id] = leader.create_pipeline(step_count=1)
    move = {"enrollmentId": leader.enroll_person(person_id, pipeline_id, step_id)}
    leader.create_row("stepChanges", **move, toStepId=step_id, at=build_time(days=-1))
    leader.create_note(person_id, text="Entry 4", createdAt=build_time(days=-4))
    create_voice_note(leader, person_id, caption="Entry 2", createdAt=build_time(days=-2))
    leader.create_row("tasks", build_time(days=-5), personId=person_id, title="Entry 5")
    call = {"type": "call", "summary": "Entry 3", "callOutcome": "reached", "durationMin": 9}
    leader.create_row("interactions", build_time(days=-3), personId=person_id, **call)

    text = console.open_page(f"/people/{person_id}").text

    assert re.findall(r"(?:Started at “Step|Entry) (\d)", text) == ["1", "2", "3", "4", "5"]


def test_retracted_note_shows_who_removed_it(console, leader, staff):
    person_id = leader.create_person()
    staff.update_row("notes", leader.create_note(person_id), retractedAt=build_time())

    assert "Removed by Staff" in console.open_page(f"/people/{person_id}").text


def test_author_without_an_account_is_a_translated_former_member(console, session, volunteer):
    person_id = volunteer.create_person()
    volunteer.create_note(person_id)
    session.get(Member, UUID(volunteer.id)).auth_uid = None
    session.commit()
    console.headers["Accept-Language"] = "fr"

    assert "Ancien membre Met today" in console.open_page(f"/people/{person_id}").text


@pytest.mark.parametrize(
    ("time_zone", "expected_time"),
    [("America/Los_Angeles", "Mar 1, 2025, 6:00 PM"), ("../unknown", "Mar 2, 2025, 2:00 AM")],
)
def test_times_are_in_the_time_zone_of_the_sign_in(browser, leader, time_zone, expected_time):
    person_id = leader.create_person()
    leader.create_note(person_id, createdAt="2025-03-02T02:00:00Z")

    browser.submit_sign_in(leader.email, time_zone=time_zone)

    assert expected_time in browser.open_page(f"/people/{person_id}").text


def test_voice_note_plays_from_its_audio_element(console, leader):
    person_id = leader.create_person()
    create_voice_note(leader, person_id, mediaKey=upload_file(leader, person_id, WAV, "voice"))
    html = console.open_page(f"/people/{person_id}").response.text
    [source] = re.findall(r'<audio [^>]*src="([^"]+)"', html)

    response = console.get(source, headers={"Range": "bytes=0-3"})

    assert (response.status_code, response.content) == (206, b"RIFF")


@pytest.mark.parametrize(
    "path", ["/people/{id}", "/people/{id}/export.json", "/people/{id}/export.zip", "/media/{key}"]
)
def test_person_of_another_church_is_not_found(console, other_church_leader, path):
    person_id = other_church_leader.create_person()
    key = upload_file(other_church_leader, person_id)

    assert console.get("/console" + path.format(id=person_id, key=key)).status_code == 404


def test_json_export_holds_the_person_of_the_api(console, leader):
    person_id = leader.create_person()
    leader.create_note(person_id)

    document = console.get(f"/console/people/{person_id}/export.json").json()

    assert document.items() >= leader.request("GET", f"/people/{person_id}").json().items()


@pytest.mark.usefixtures("volunteer")
def test_json_export_names_only_the_ids_that_it_holds(console, leader):
    category_id = leader.create_row("categories", name="Visitor")
    person_id = leader.create_person(categoryIds=[category_id])

    document = console.get(f"/console/people/{person_id}/export.json").json()

    assert document["namesById"] == {leader.id: "Leader", category_id: "Visitor"}


def test_zip_export_holds_the_files_of_that_person_only(console, leader):
    person_id = leader.create_person()
    key = upload_file(leader, person_id)
    upload_file(leader, leader.create_person())

    response = console.get(f"/console/people/{person_id}/export.zip")

    archive = zipfile.ZipFile(io.BytesIO(response.content))
    assert archive.namelist() == ["person.json", f"media/{key}.jpg"]
    assert archive.read(f"media/{key}.jpg") == JPEG
