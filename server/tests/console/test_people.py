from uuid import UUID

import pytest

from alongside.console.pagination import Pagination
from alongside.models import Member
from tests.member_client import build_mutation


def test_church_without_people_is_offered_the_import(console, other_church_leader):
    other_church_leader.create_person()

    assert "Import a spreadsheet" in console.open_page("/people").text


def test_person_captured_by_a_volunteer_is_listed(console, volunteer):
    volunteer.create_person(lastName="King", phone="+442079460018")

    assert "Anna King +44 20 7946 0018 Volunteer" in console.open_page("/people").text


def test_markup_in_a_name_stays_text(console, leader):
    leader.create_person(firstName="<b>Anna</b>")

    assert "<b>Anna</b>" in console.open_page("/people").text


def test_search_ignores_accents(console, leader):
    leader.create_person(firstName="Éloïse")
    leader.create_person(firstName="Ben")

    text = console.open_page("/people", search="eloise", category="").text

    assert ("Éloïse" in text, "Ben" in text) == (True, False)


@pytest.mark.parametrize(
    "selection", ["assignee", "category", "home_group", "department", "step", "pipeline"]
)
def test_filter_lists_only_its_people(console, leader, staff, selection):
    pipeline_id, [step_id] = leader.create_pipeline(step_count=1)
    ids = {
        "assignee": staff.id,
        "category": leader.create_row("categories", name="Visitor"),
        "home_group": leader.create_row("homeGroups", name="Mill Lane"),
        "department": leader.create_row("departments", name="Music"),
        "step": step_id,
    }
    person_id = leader.create_person(
        assigneeId=staff.id,
        categoryIds=[ids["category"]],
        homeGroupId=ids["home_group"],
        departmentId=ids["department"],
    )
    leader.enroll_person(person_id, pipeline_id, step_id)
    leader.create_person(firstName="Ben")
    params = {"step": pipeline_id} if selection == "pipeline" else {selection: ids[selection]}

    text = console.open_page("/people", **params).text

    assert ("Anna" in text, "Ben" in text) == (True, False)


def test_person_of_an_inactive_member_is_unassigned(console, session, volunteer):
    volunteer.create_person()
    session.get(Member, UUID(volunteer.id)).active = False
    session.commit()

    assert "Anna Unassigned" in console.open_page("/people", assignee="none").text


def test_second_page_continues_the_list_and_keeps_the_search(console, leader):
    names = [f"Guest {index:02}" for index in range(Pagination.limit + 1)]
    leader.push_mutations([build_mutation("people", "create", firstName=name) for name in names])

    page = console.open_page("/people", search="guest", page=2)

    assert [name for name in names if name in page.text] == names[-1:]
    assert 'href="?search=guest&amp;page=1"' in page.response.text


@pytest.mark.parametrize("params", [{"page": 0}, {"category": "x"}, {"search": "\x00"}])
def test_malformed_query_gets_an_error_page(console, params):
    page = console.open_page("/people", **params)

    assert (page.response.status_code, "That didn’t work" in page.text) == (422, True)
