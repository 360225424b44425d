from uuid import UUID

import pytest
from sqlalchemy import select

from alongside.auth.caller import Actor
from alongside.errors import ForbiddenError, NotFoundError
from alongside.models import AuditEvent, Member
from alongside.people.erasure import restore_person
from tests.member_client import build_time


@pytest.fixture
def deleted_person_id(leader, volunteer):
    person_id = leader.create_person(client_time=build_time(days=-3), assigneeId=volunteer.id)
    leader.create_note(person_id, text="Met today")
    leader.push_mutation("people", "delete", build_time(days=-2), id=person_id)
    return person_id


def restore_as_member(session, member, person_id):
    role = session.get_one(Member, member.id).role
    restore_person(session, Actor(UUID(member.id), UUID(member.church_id), role), UUID(person_id))
    session.commit()


def test_restored_person_is_pulled_with_the_timeline(session, staff, volunteer, deleted_person_id):
    cursor = volunteer.get_cursor()

    restore_as_member(session, staff, deleted_person_id)

    changes = volunteer.pull_page(cursor)["changes"]
    assert [person["id"] for person in changes["people"]] == [deleted_person_id]
    assert [note["text"] for note in changes["notes"]] == ["Met today"]


def test_deletion_made_offline_before_the_restoration_loses(session, staff, deleted_person_id):
    restore_as_member(session, staff, deleted_person_id)

    staff.push_mutation("people", "delete", build_time(days=-1), id=deleted_person_id)

    assert staff.find_row("people", deleted_person_id) is not None


def test_restored_person_can_be_deleted_again(session, leader, deleted_person_id):
    restore_as_member(session, leader, deleted_person_id)

    leader.delete_row("people", deleted_person_id)

    assert leader.find_row("people", deleted_person_id) is None


def test_repeated_restoration_is_audited_once(session, staff, deleted_person_id):
    restore_as_member(session, staff, deleted_person_id)
    restore_as_member(session, staff, deleted_person_id)

    events = select(AuditEvent).filter_by(person_id=deleted_person_id, action="person_restored")
    assert [str(event.actor_id) for event in session.scalars(events)] == [staff.id]


def test_volunteer_cannot_restore(session, volunteer, deleted_person_id):
    with pytest.raises(ForbiddenError):
        restore_as_member(session, volunteer, deleted_person_id)


def test_another_church_cannot_restore(session, other_church_leader, deleted_person_id):
    with pytest.raises(NotFoundError):
        restore_as_member(session, other_church_leader, deleted_person_id)
