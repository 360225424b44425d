import pytest

from alongside.sync.schemas import PullResponse
from tests.member_client import build_mutation
from tests.sync.factories import create_linked_rows


@pytest.fixture
def rows(leader):
    """One row per table, with every column type filled."""
    linked_rows = create_linked_rows(leader, lastName='"مريم" \\ 🙏', snoozedUntil="2027-06-05")
    category_id = linked_rows["categories"]["id"]
    leader.update_row("people", linked_rows["people"]["id"], categoryIds=[category_id])
    leader.update_row("tasks", linked_rows["tasks"]["id"], dueAt="2027-06-05T00:30:00.123999+02:00")
    return linked_rows


def test_pull_has_exactly_the_declared_fields(leader, rows):
    page = leader.pull_page()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_server_row_equals_the_pulled_row_in_every_table(leader, rows):
    mutations = [build_mutation(table, "update", **rows[table], unknown=1) for table in rows]

    results = leader.push_mutations(mutations)

    changes = leader.pull_page()["changes"]
    assert [[result["serverRow"]] for result in results] == [changes[table] for table in rows]


def test_times_are_utc_with_milliseconds(leader, rows):
    assert leader.list_rows("tasks")[0]["dueAt"] == "2027-06-04T22:30:00.123Z"


def test_text_is_returned_unchanged(leader):
    text = ' "a"\n\t\\u0000 \u2028 \x01 %s {} </script> 🙏 '

    note_id = leader.create_note(leader.create_person(), text=text)

    assert leader.find_row("notes", note_id)["text"] == text
