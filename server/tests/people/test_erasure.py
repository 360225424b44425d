import subprocess
from dataclasses import dataclass
from uuid import uuid4

import pytest
from sqlalchemy import select

from alongside.models import AuditEvent
from tests.media.files import (
    JPEG,
    WAV,
    create_voice_note,
    download_file,
    get_media_directory,
    upload_file,
)


@dataclass
class PersonWithTimeline:
    id: str
    name: str
    row_ids_by_table: dict[str, str]


@pytest.fixture
def person(leader, volunteer):
    """A reassigned person with a row in every table, whose name is in every text and file."""
    name = f"name{uuid4().hex}"
    person_id = leader.create_person(firstName=name, assigneeId=leader.id)
    pipeline_id, [step_id] = leader.create_pipeline(step_count=1)
    enrollment_id = leader.enroll_person(person_id, pipeline_id, step_id)
    voice_key = upload_file(leader, person_id, WAV + name.encode(), "voice")
    photo_key = upload_file(leader, person_id, JPEG + name.encode())
    row_ids_by_table = {
        "people": person_id,
        "enrollments": enrollment_id,
        "stepChanges": leader.create_row(
            "stepChanges", enrollmentId=enrollment_id, toStepId=step_id
        ),
        "interactions": leader.create_row(
            "interactions", personId=person_id, type="call", summary=name
        ),
        "notes": leader.create_note(person_id, text=name),
        "voiceNotes": create_voice_note(leader, person_id, caption=name, mediaKey=voice_key),
        "tasks": leader.create_row("tasks", personId=person_id, title=name),
    }
    leader.update_row("people", person_id, photoKey=photo_key, assigneeId=volunteer.id)
    return PersonWithTimeline(person_id, name, row_ids_by_table)


def erase_person(member, person_id):
    return member.request("POST", f"/people/{person_id}/erase")


def dump_database(database_url):
    return subprocess.run(["pg_dump", database_url], check=True, capture_output=True).stdout


def read_media_files(member):
    directory = get_media_directory(member)
    paths = [*directory.glob(f"{member.church_id}/*"), *directory.glob("incoming/*")]
    return b"".join(path.read_bytes() for path in paths)


def test_name_is_in_no_database_dump(database_url, leader, person):
    assert person.name.encode() in dump_database(database_url)

    erase_person(leader, person.id)

    assert person.name.encode() not in dump_database(database_url)


def test_name_is_in_no_media_file(leader, person):
    assert person.name.encode() in read_media_files(leader)

    erase_person(leader, person.id)

    assert read_media_files(leader) == b""


def test_other_people_keep_their_rows_and_files(leader, person):
    other_id = leader.create_person()
    note_id = leader.create_note(other_id)
    key = upload_file(leader, other_id)

    erase_person(leader, person.id)

    assert [note["id"] for note in leader.list_rows("notes")] == [note_id]
    assert download_file(leader, key).content == JPEG


def test_device_pulls_an_erased_removal(leader, volunteer, person):
    cursor = volunteer.get_cursor()

    erase_person(leader, person.id)

    expected_removal = {"table": "people", "id": person.id, "erased": True}
    assert expected_removal in volunteer.pull_page(cursor)["removals"]


@pytest.mark.parametrize("op", ["create", "update", "delete"])
def test_late_mutation_of_any_erased_row_gets_410(leader, volunteer, person, op):
    erase_person(leader, person.id)

    results = [
        volunteer.push_mutation(table, op, id=row_id)
        for table, row_id in person.row_ids_by_table.items()
    ]

    assert {(item["statusCode"], item["errorCode"]) for item in results} == {(410, "erased")}


def test_late_note_about_the_person_gets_410(leader, volunteer, person):
    erase_person(leader, person.id)

    result = volunteer.push_mutation("notes", "create", personId=person.id, text=person.name)

    assert (result["statusCode"], result["errorCode"]) == (410, "erased")


def test_deleted_person_can_be_erased(leader, person):
    leader.delete_row("people", person.id)

    assert erase_person(leader, person.id).status_code == 204


def test_erasure_is_audited(session, staff, person):
    erase_person(staff, person.id)

    events = select(AuditEvent).filter_by(person_id=person.id, action="person_erased")
    assert [str(event.actor_id) for event in session.scalars(events)] == [staff.id]


@pytest.mark.parametrize(
    ("member_fixture", "expected_status"),
    [("volunteer", 403), ("other_volunteer", 404), ("other_church_leader", 404)],
)
def test_only_a_manager_of_the_church_can_erase(
    request, leader, person, member_fixture, expected_status
):
    response = erase_person(request.getfixturevalue(member_fixture), person.id)

    assert response.status_code == expected_status
    assert leader.find_row("people", person.id) is not None
