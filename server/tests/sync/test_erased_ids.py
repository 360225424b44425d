from uuid import uuid4

import pytest

from alongside.sync.rows import PersonRow
from tests.sync.factories import NOT_FOUND, get_outcome, open_writer

ERASED = (410, "erased")


@pytest.fixture
def erased_id(leader):
    person_id = uuid4()
    with open_writer(leader) as writer:
        writer.record_removal(PersonRow, person_id, erased=True)
    return str(person_id)


@pytest.mark.parametrize("op", ["create", "update", "delete"])
def test_erased_person_cannot_be_written(leader, erased_id, op):
    assert get_outcome(leader.push_mutation("people", op, id=erased_id, firstName="Anna")) == ERASED


def test_erased_person_cannot_be_referenced(leader, erased_id):
    result = leader.push_mutation("notes", "create", personId=erased_id, text="Met today")

    assert get_outcome(result) == ERASED


def test_first_pull_lists_the_erasure(volunteer, erased_id):
    expected_removal = {"table": "people", "id": erased_id, "erased": True}

    assert volunteer.pull_page()["removals"] == [expected_removal]


def test_erasure_is_not_revealed_to_another_church(other_church_leader, erased_id):
    result = other_church_leader.push_mutation("people", "update", id=erased_id)

    assert get_outcome(result) == NOT_FOUND
