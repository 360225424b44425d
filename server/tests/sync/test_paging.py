import pytest

from alongside.sync import pull
from tests.sync.factories import SCOPED_TABLES, create_linked_rows, list_row_ids, pull_pages

PAGE_SIZE = 4


@pytest.fixture(autouse=True)
def reduce_page_size(monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", PAGE_SIZE)


def list_pulled_ids(pages, tables):
    return sorted(row_id for page in pages for row_id in list_row_ids(page, tables))


def test_pull_returns_only_the_changes_after_the_cursor(leader):
    leader.create_person()
    cursor = leader.get_cursor()
    person_id = leader.create_person()

    assert list_row_ids(leader.pull_page(cursor)) == [person_id]


def test_pull_without_changes_keeps_the_cursor(leader):
    cursor = leader.get_cursor()

    page = leader.pull_page(cursor)

    assert (list_row_ids(page), page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_leader_pages_hold_every_row_once(leader):
    rows = create_linked_rows(leader)

    assert list_pulled_ids(pull_pages(leader), rows) == sorted(row["id"] for row in rows.values())


@pytest.mark.parametrize("max_scan_versions", [0, 1000], ids=["by person", "by version"])
def test_volunteer_pages_hold_each_of_their_rows_once_and_no_other(
    monkeypatch, leader, volunteer, max_scan_versions
):
    monkeypatch.setattr(pull, "MAX_VOLUNTEER_SCAN_VERSIONS", max_scan_versions)
    create_linked_rows(leader)
    rows = create_linked_rows(leader, assigneeId=volunteer.id)
    task_id = volunteer.create_row("tasks", title="Buy coffee")
    leader.create_row("tasks", title="Write the sermon")

    expected_ids = sorted([task_id, *(rows[table]["id"] for table in SCOPED_TABLES)])
    assert list_pulled_ids(pull_pages(volunteer), SCOPED_TABLES) == expected_ids


@pytest.mark.parametrize("role", ["leader", "volunteer"])
def test_every_page_but_the_last_is_full(request, leader, volunteer, role):
    create_linked_rows(leader)
    create_linked_rows(leader, assigneeId=volunteer.id)

    pages = pull_pages(request.getfixturevalue(role))

    assert {len(list_row_ids(page)) for page in pages[:-1]} == {PAGE_SIZE}


def test_row_changed_between_pages_arrives_again(leader):
    person_id = leader.create_person()
    create_linked_rows(leader)
    first_page = leader.pull_page()

    leader.update_row("people", person_id, firstName="Anne")

    pages = [first_page, *pull_pages(leader, first_page["cursor"])]
    assert list_pulled_ids(pages, ["people"]).count(person_id) == 2


def test_removals_count_toward_the_page_size(leader):
    cursor = leader.get_cursor()
    for _ in range(PAGE_SIZE + 1):
        leader.delete_row("people", leader.create_person())

    assert [len(page["removals"]) for page in pull_pages(leader, cursor)] == [PAGE_SIZE, 1]


def test_progress_increases_to_one(leader):
    create_linked_rows(leader)

    progress_values = [page["progress"] for page in pull_pages(leader)]

    assert progress_values == sorted(set(progress_values))
    assert progress_values[-1] == 1
