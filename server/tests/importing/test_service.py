from uuid import UUID

import pytest
from sqlalchemy import select

from alongside.auth.caller import Actor
from alongside.errors import ForbiddenError
from alongside.importing.columns import guess_mapping
from alongside.importing.plan import ImportRequest
from alongside.importing.service import import_people
from alongside.importing.spreadsheet import read_spreadsheet
from alongside.models import AuditEvent, Member
from tests.sync.factories import update_member

EXPORT_HEADER = (
    "\ufeffid,firstName,lastName,phone,socialHandle,assignee,categories,homeGroup,department,"
    "pipeline:step\r\n"
)


@pytest.fixture
def import_csv(session, leader):
    def run_import(text, role="leader"):
        spreadsheet = read_spreadsheet(text.encode(), "GB")
        request = ImportRequest(spreadsheet, guess_mapping(spreadsheet.headers), "GB")
        plan = import_people(session, Actor(UUID(leader.id), UUID(leader.church_id), role), request)
        session.commit()
        return plan

    return run_import


def list_reasons(reports):
    return [(report.row_number, report.reason) for report in reports]


def list_values(member, table, field):
    return [row[field] for row in member.list_rows(table)]


def test_person_is_marked_imported_and_unassigned(import_csv, leader):
    import_csv("Name\nAnna King")

    [person] = leader.list_rows("people")
    assert (person["imported"], person["assigneeId"]) == (True, None)


def test_importer_who_becomes_a_volunteer_loses_access(import_csv, leader):
    import_csv("Name\nAnna King")

    update_member(leader, role="volunteer")

    assert leader.list_rows("people") == []


def test_every_row_is_accounted_for(import_csv):
    plan = import_csv(f"Name,Phone\nAnna,\nAnna,\n,020 7946 0018\n{'x' * 81},\nName,Phone\nTotal,5")

    assert len(plan.people) == 1
    assert list_reasons(plan.duplicates) == [(3, "repeated_row")]
    assert list_reasons(plan.skipped_rows) == [
        (4, "missing_name"),
        (5, "value_too_long"),
        (6, "not_a_person"),
        (7, "not_a_person"),
    ]


@pytest.mark.parametrize("name", ["*****", "42"])
def test_cell_without_a_letter_is_no_name(import_csv, name):
    assert list_reasons(import_csv(f"Name\n{name}").skipped_rows) == [(2, "missing_name")]


def test_row_with_an_invalid_number_is_imported_with_a_note(import_csv, leader):
    plan = import_csv("Name,Phone\nAnna,020 7946")

    assert list_reasons(plan.warnings) == [(2, "invalid_phone")]
    assert list_values(leader, "people", "phone") == [None]
    assert list_values(leader, "notes", "text") == ["Phone: 020 7946"]


def test_row_shifted_by_an_unquoted_comma_is_reported(import_csv):
    plan = import_csv("Name,Notes\nAnna,Sings\nBen,Tea, no milk")

    assert list_reasons(plan.warnings) == [(3, "unlabeled_value")]


def test_relatives_who_share_a_number_are_both_imported(import_csv, leader):
    import_csv("Name,Phone\nAnna King,020 7946 0018\nBen King,020 7946 0018")

    assert list_values(leader, "people", "firstName") == ["Anna", "Ben"]


def test_namesakes_with_different_details_are_all_imported(import_csv):
    plan = import_csv("Name,Phone\nJo Li,020 7946 0018\nJo Li,020 7946 0019\nJo Li,12\nJo Li,")

    assert len(plan.people) == 4


def test_running_a_file_twice_creates_nobody_twice(import_csv):
    text = "Name,Phone,Email\nJo Li,020 7946 0018,\nJo Li,12,\nJo Li,,\nBen,,ben@example.com"
    import_csv(text)

    plan = import_csv(text)

    assert (len(plan.people), len(plan.duplicates)) == (0, 4)


def test_captured_person_matches_without_case_accents_or_number_format(import_csv, leader):
    leader.create_person(firstName="Éloïse", lastName="Nguyễn", phone="+442079460018")

    plan = import_csv("Name,Phone\nELOISE NGUYEN,020 7946 0018")

    assert list_reasons(plan.duplicates) == [(2, "existing_person")]


def test_person_of_another_church_is_no_duplicate(import_csv, other_church_leader):
    person_id = other_church_leader.create_person(phone="+442079460018")

    assert len(import_csv(f"id,Name,Phone\n{person_id},Anna,020 7946 0018").people) == 1


def test_exported_id_matches_a_person_who_was_renamed_since(import_csv, leader):
    person_id = leader.create_person(firstName="Annabel")

    plan = import_csv(f"id,Name\n{person_id},Anna")

    assert list_reasons(plan.duplicates) == [(2, "existing_person")]


def test_deleted_person_is_not_created_again(import_csv, leader):
    leader.delete_row("people", leader.create_person(phone="+442079460018"))

    plan = import_csv("Name,Phone\nAnna,020 7946 0018")

    assert list_reasons(plan.duplicates) == [(2, "deleted_person")]


def test_old_export_does_not_bring_back_an_erased_person(import_csv, leader):
    person_id = leader.create_person()
    leader.request("POST", f"/people/{person_id}/erase")

    plan = import_csv(f"id,Name\n{person_id},Anna")

    assert list_reasons(plan.duplicates) == [(2, "erased_person")]


def test_classifications_are_matched_by_name_or_created_once(import_csv, leader):
    visitor_id = leader.create_row("categories", name="Visitor")

    import_csv("Name,Categories\nAnna,VISITOR; Youth\nBen,youth.")

    [_, youth] = leader.list_rows("categories")
    assert list_values(leader, "people", "categoryIds") == [
        [visitor_id, youth["id"]],
        [youth["id"]],
    ]


def test_export_of_the_app_imports_every_column(import_csv, leader, volunteer):
    _, step_ids = leader.create_pipeline()
    row = (
        '7d3c0f0e-0000-4000-8000-000000000001,\'=Jo,"""JJ"" Vale, Jr.",\'+12025550143,\'@jj,'
        "Volunteer,Visitor; Youth,Mill Lane,Music,Newcomers:Step 2\r\n"
    )

    plan = import_csv(EXPORT_HEADER + row)

    expected_fields = {
        "firstName": "=Jo",
        "lastName": '"JJ" Vale, Jr.',
        "phone": "+12025550143",
        "socialHandle": "@jj",
        "assigneeId": volunteer.id,
        "categoryIds": list_values(leader, "categories", "id"),
        "homeGroupId": list_values(leader, "homeGroups", "id")[0],
        "departmentId": list_values(leader, "departments", "id")[0],
    }
    assert leader.list_rows("people")[0].items() >= expected_fields.items()
    assert list_values(leader, "enrollments", "stepId") == [step_ids[1]]
    assert plan.warnings == []


def test_inactive_assignee_is_reported(import_csv, session, volunteer):
    session.get(Member, UUID(volunteer.id)).active = False

    plan = import_csv("Name,Assignee\nAnna,Volunteer")

    assert list_reasons(plan.warnings) == [(2, "unknown_assignee")]


@pytest.mark.usefixtures("volunteer", "other_volunteer")
def test_name_that_two_members_share_assigns_neither(import_csv, leader):
    import_csv("Name,Assignee\nAnna,Volunteer")

    assert list_values(leader, "people", "assigneeId") == [None]


def test_archived_step_is_reported(import_csv, leader):
    _, step_ids = leader.create_pipeline()
    leader.update_row("steps", step_ids[0], archived=True)

    plan = import_csv("Name,pipeline:step\nAnna,Newcomers:Step 1")

    assert list_reasons(plan.warnings) == [(2, "unknown_step")]


def test_import_is_audited_with_its_count(import_csv, session, leader):
    import_csv("Name\nAnna\nBen")

    event = session.scalars(select(AuditEvent).filter_by(actor_id=UUID(leader.id))).one()
    assert (event.action, event.details) == ("people_imported", {"count": 2})


def test_volunteer_cannot_import(import_csv):
    with pytest.raises(ForbiddenError):
        import_csv("Name\nAnna", role="volunteer")
