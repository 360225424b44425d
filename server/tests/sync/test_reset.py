from uuid import uuid4

from alongside.models import Church
from tests.sync.factories import list_row_ids, open_writer, update_member


def test_first_pull_is_not_a_reset(leader):
    assert leader.pull_page()["resetRequired"] is False


def test_promotion_resets_to_the_whole_church(leader, volunteer):
    person_id = leader.create_person()
    cursor = volunteer.get_cursor()

    update_member(volunteer, role="staff")

    page = volunteer.pull_page(cursor)
    assert (page["resetRequired"], list_row_ids(page, ["people"])) == (True, [person_id])


def test_demotion_resets_to_the_members_own_people(leader, staff):
    leader.create_person()
    person_id = staff.create_person()
    cursor = staff.get_cursor()

    update_member(staff, role="volunteer")

    page = staff.pull_page(cursor)
    assert (page["resetRequired"], list_row_ids(page, ["people"])) == (True, [person_id])


def test_role_change_that_is_undone_resets(leader, staff):
    cursor = staff.get_cursor()

    for role in ["volunteer", "staff"]:
        leader.request("PATCH", f"/members/{staff.id}", json={"role": role})

    assert staff.pull_page(cursor)["resetRequired"] is True


def test_new_sync_epoch_resets(leader):
    cursor = leader.get_cursor()

    with open_writer(leader) as writer:
        writer.session.get_one(Church, writer.church_id).sync_epoch = uuid4()

    assert leader.pull_page(cursor)["resetRequired"] is True


def test_cursor_of_another_member_resets(volunteer, other_volunteer):
    assert volunteer.pull_page(other_volunteer.get_cursor())["resetRequired"] is True


def test_cursor_ahead_of_the_church_resets(leader):
    assert leader.pull_page(leader.get_cursor() + "0")["resetRequired"] is True


def test_cursor_from_a_reset_is_valid(leader):
    cursor = leader.pull_page("malformed")["cursor"]

    assert leader.pull_page(cursor)["resetRequired"] is False
