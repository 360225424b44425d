from tests.member_client import build_mutation
from tests.sync.factories import build_linked_rows, get_outcome, push_accepted


def test_replay_is_accepted_and_changes_nothing(leader):
    rows = build_linked_rows()
    mutations = [build_mutation(table, "create", **fields) for table, fields in rows.items()]
    push_accepted(leader, mutations)
    cursor = leader.get_cursor()

    push_accepted(leader, mutations)

    assert leader.get_cursor() == cursor


def test_mutation_repeated_in_one_batch_is_applied_once(leader):
    mutation = build_mutation("people", "create", firstName="Anna")

    push_accepted(leader, [mutation, mutation])

    assert len(leader.list_rows("people")) == 1


def test_replay_is_accepted_after_its_person_is_deleted(leader):
    person_id = leader.create_person()
    mutation = build_mutation("notes", "create", personId=person_id, text="Met today")
    push_accepted(leader, [mutation])
    leader.delete_row("people", person_id)

    assert leader.push_mutations([mutation]) == [{"id": mutation["id"], "statusCode": 200}]


def test_rejected_mutation_can_be_retried_with_the_same_id(leader):
    person = build_mutation("people", "create", firstName="Anna")
    note = build_mutation("notes", "create", personId=person["fields"]["id"], text="Met today")
    leader.push_mutations([note, person])

    push_accepted(leader, [note])

    assert len(leader.list_rows("notes")) == 1


def test_mutation_id_of_another_member_does_not_suppress_a_write(leader, volunteer):
    for member in (volunteer, leader):
        push_accepted(member, [build_mutation("people", "create", firstName="A") | {"id": "1"}])

    assert len(leader.list_rows("people")) == 2


def test_second_create_of_a_row_is_a_conflict(leader):
    person_id = leader.create_person(firstName="Anna")

    result = leader.push_mutation("people", "create", id=person_id, firstName="Ben")

    assert get_outcome(result) == (409, "conflict")
    assert result["serverRow"]["firstName"] == "Anna"
