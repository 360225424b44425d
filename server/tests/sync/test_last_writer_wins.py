import pytest

from tests.member_client import build_time


@pytest.fixture
def person_id(leader, volunteer):
    return leader.create_person(
        client_time=build_time(days=-1), assigneeId=volunteer.id, phone="+12025550143"
    )


@pytest.mark.parametrize("writes", [[(-2, "Old"), (-1, "New")], [(-1, "New"), (-2, "Old")]])
def test_later_write_wins_in_either_arrival_order(leader, person_id, writes):
    for hours, name in writes:
        leader.update_row("people", person_id, build_time(hours=hours), firstName=name)

    assert leader.find_row("people", person_id)["firstName"] == "New"


def test_fields_merge_independently(leader, volunteer, person_id):
    leader.update_row("people", person_id, build_time(hours=-1), firstName="New")
    volunteer.update_row("people", person_id, build_time(hours=-2), firstName="Old", lastName="Kim")

    person = leader.find_row("people", person_id)
    assert (person["firstName"], person["lastName"]) == ("New", "Kim")


def test_tie_goes_to_the_later_arrival(leader, volunteer, person_id):
    client_time = build_time(hours=-1)

    leader.update_row("people", person_id, client_time, firstName="First")
    volunteer.update_row("people", person_id, client_time, firstName="Second")

    assert leader.find_row("people", person_id)["firstName"] == "Second"


def test_write_of_the_current_value_defeats_an_earlier_write(leader, person_id):
    leader.update_row("people", person_id, build_time(hours=-1), firstName="Anna")
    leader.update_row("people", person_id, build_time(hours=-2), firstName="Old")

    assert leader.find_row("people", person_id)["firstName"] == "Anna"


def test_future_client_time_does_not_block_later_writes(leader, person_id):
    leader.update_row("people", person_id, build_time(days=365), firstName="Future")
    leader.update_row("people", person_id, firstName="Present")

    assert leader.find_row("people", person_id)["firstName"] == "Present"


def test_future_event_time_is_clamped_to_now(leader, person_id):
    note_id = leader.create_note(person_id, createdAt=build_time(days=365))

    assert leader.find_row("notes", note_id)["createdAt"] <= build_time()


def test_author_of_a_losing_write_pulls_the_winning_value(leader, volunteer, person_id):
    leader.update_row("people", person_id, firstName="New")
    cursor = volunteer.get_cursor()

    volunteer.update_row("people", person_id, build_time(hours=-1), firstName="Old")

    [person] = volunteer.pull_page(cursor)["changes"]["people"]
    assert person["firstName"] == "New"


def test_null_clears_a_field(leader, person_id):
    leader.update_row("people", person_id, phone=None)

    assert leader.find_row("people", person_id)["phone"] is None


def test_volunteer_cannot_defeat_an_offline_reassignment(leader, volunteer, person_id):
    volunteer.update_row("people", person_id, assigneeId=volunteer.id)

    leader.update_row("people", person_id, build_time(hours=-1), assigneeId=leader.id)

    assert volunteer.list_rows("people") == []


def test_volunteer_cannot_defeat_an_offline_deletion(leader, volunteer, person_id):
    volunteer.update_row("people", person_id, deleted=False)

    leader.push_mutation("people", "delete", build_time(hours=-1), id=person_id)

    assert leader.list_rows("people") == []
