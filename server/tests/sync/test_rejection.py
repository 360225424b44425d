import pytest

from tests.member_client import build_mutation
from tests.sync.factories import INVALID_INPUT, create_linked_rows, get_outcome


def test_rejected_mutation_does_not_stop_the_batch(leader):
    mutations = [build_mutation("people", "create", firstName=name) for name in ("Anna", "", "Ben")]

    results = leader.push_mutations(mutations)

    assert [result["id"] for result in results] == [mutation["id"] for mutation in mutations]
    assert [result["statusCode"] for result in results] == [200, 422, 200]
    assert {person["firstName"] for person in leader.list_rows("people")} == {"Anna", "Ben"}


def test_rejected_update_applies_none_of_its_fields(leader, volunteer):
    person_id = leader.create_person()
    expected_changes = leader.pull_page()["changes"]

    leader.push_mutation("people", "update", id=person_id, assigneeId=volunteer.id, phone="+12025")

    assert leader.pull_page()["changes"] == expected_changes


@pytest.mark.parametrize(
    ("table", "fields"),
    [
        ("people", {"firstName": " "}),
        ("people", {"firstName": "a" * 81}),
        ("people", {"phone": "+1202555014"}),
        ("people", {"nickname": "Annie"}),
        ("people", {"fieldTimes": {}}),
        ("steps", {"staleAfterDays": 366}),
        ("notes", {"text": " "}),
        ("notes", {"text": "a" * 5001}),
        ("voiceNotes", {"durationSec": 601}),
        ("tasks", {"dueAt": "2027-06-05T00:30:00"}),
    ],
)
def test_invalid_field_is_named_in_the_rejection(leader, table, fields):
    valid_fields = create_linked_rows(leader, stop_before=table)[table]
    [field_name] = fields

    result = leader.push_mutation(table, "create", **valid_fields | fields)

    assert get_outcome(result) == INVALID_INPUT
    assert field_name in result["message"]


@pytest.mark.parametrize("overrides", [{"clientTime": "yesterday"}, {"op": "upsert"}])
def test_malformed_mutation_carries_the_server_row(leader, overrides):
    person_id = leader.create_person()

    [result] = leader.push_mutations([build_mutation("people", "update", id=person_id) | overrides])

    assert result["serverRow"] == leader.find_row("people", person_id)


def test_server_row_is_the_row_after_the_whole_batch(leader, volunteer):
    rows = create_linked_rows(leader)
    mutations = [
        build_mutation("tasks", "update", id=rows["tasks"]["id"], title=""),
        build_mutation("people", "update", id=rows["people"]["id"], assigneeId=volunteer.id),
    ]

    results = leader.push_mutations(mutations)

    assert [results[0]["serverRow"]] == leader.list_rows("tasks")


def test_rejected_create_has_no_server_row(leader):
    assert "serverRow" not in leader.push_mutation("people", "create", firstName="")
