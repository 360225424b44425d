from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from alongside.auth.caller import Actor
from alongside.errors import NoMembershipError
from alongside.sync.push import push_mutations
from tests.member_client import build_mutation, create_member_client
from tests.sync.factories import list_row_ids, update_member

WRITER_COUNT = 8
WRITES_PER_WRITER = 10


def create_people(member):
    return [member.create_person() for _ in range(WRITES_PER_WRITER)]


def test_polling_reader_skips_no_row_of_concurrent_writers(client, leader):
    writers = [create_member_client(client, "staff", leader.church_id) for _ in range(WRITER_COUNT)]
    pages = [leader.pull_page()]

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(create_people, writer) for writer in writers]
        while not all(future.done() for future in futures):
            pages.append(leader.pull_page(pages[-1]["cursor"]))
    pages.append(leader.pull_page(pages[-1]["cursor"]))

    pulled_ids = [row_id for page in pages for row_id in list_row_ids(page, ["people"])]
    assert sorted(pulled_ids) == sorted(row_id for future in futures for row_id in future.result())


def test_concurrent_replays_are_all_accepted(leader):
    mutation = build_mutation("people", "create", firstName="Anna")

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        responses = list(executor.map(leader.push_mutations, [[mutation]] * WRITER_COUNT))

    assert [result["statusCode"] for [result] in responses] == [200] * WRITER_COUNT


@pytest.fixture
def staff_caller(staff):
    return Actor(member_id=UUID(staff.id), church_id=UUID(staff.church_id), role="staff")


def test_demotion_after_authentication_applies_to_the_push(session, staff, staff_caller):
    update_member(staff, role="volunteer")
    mutation = build_mutation("pipelines", "create", name="Newcomers")

    [result] = push_mutations(session, staff_caller, [mutation]).results

    assert result.status_code == 403


def test_deactivation_after_authentication_refuses_the_push(session, staff, staff_caller):
    update_member(staff, active=False)

    with pytest.raises(NoMembershipError):
        push_mutations(session, staff_caller, [])
