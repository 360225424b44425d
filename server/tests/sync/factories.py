"""Valid rows for every table, and the changes that no push can make."""

from contextlib import contextmanager
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from alongside.models import MediaFile, Member
from alongside.sync.rows import PERSON_ROW_TYPES, WRITABLE_ROW_TYPES
from alongside.sync.writer import open_church_writer
from tests.member_client import build_enrollment_fields, build_mutation

WRITABLE_TABLES = [row_type.table_name for row_type in WRITABLE_ROW_TYPES]
PERSON_TABLES = [row_type.table_name for row_type in PERSON_ROW_TYPES]
SCOPED_TABLES = ["people", *PERSON_TABLES]
CONFIGURATION_TABLES = [table for table in WRITABLE_TABLES if table not in SCOPED_TABLES]

ACCEPTED = (200, None)
FORBIDDEN = (403, "forbidden")
NOT_EDITABLE = (403, "not_editable")
NOT_FOUND = (404, "not_found")
INVALID_INPUT = (422, "invalid_input")


def get_outcome(result):
    return result["statusCode"], result.get("errorCode")


def build_linked_rows(**person_fields):
    """Return the fields of one row per writable table, which reference one another."""
    ids = {table: str(uuid4()) for table in WRITABLE_TABLES}
    person_reference = {"personId": ids["people"]}
    enrollment = build_enrollment_fields(ids["people"], ids["pipelines"], ids["steps"])
    rows = {
        "categories": {"name": "Visitors"},
        "homeGroups": {"name": "North"},
        "departments": {"name": "Youth"},
        "pipelines": {"name": "Newcomers"},
        "steps": {"name": "Welcome", "pipelineId": ids["pipelines"]},
        "people": {"firstName": "Anna", **person_fields},
        "enrollments": enrollment,
        "stepChanges": {
            **person_reference,
            "enrollmentId": enrollment["id"],
            "toStepId": ids["steps"],
        },
        "interactions": {**person_reference, "type": "call"},
        "notes": {**person_reference, "kind": "prayer", "text": "For her exams"},
        "voiceNotes": {**person_reference, "durationSec": 20},
        "tasks": {**person_reference, "title": "Call back"},
    }
    return {table: {"id": ids[table], **fields} for table, fields in rows.items()}


def create_linked_rows(member, stop_before=None, **person_fields):
    """Create the linked rows that precede the table `stop_before`; return the fields of all."""
    rows = build_linked_rows(**person_fields)
    end_index = WRITABLE_TABLES.index(stop_before) if stop_before else None
    tables = WRITABLE_TABLES[:end_index]
    push_accepted(member, [build_mutation(table, "create", **rows[table]) for table in tables])
    return rows


def push_accepted(member, mutations):
    results = member.push_mutations(mutations)
    assert [get_outcome(result) for result in results] == [ACCEPTED] * len(mutations), results


def pull_pages(member, cursor=None):
    pages = [member.pull_page(cursor)]
    while pages[-1]["hasMore"]:
        pages.append(member.pull_page(pages[-1]["cursor"]))
    return pages


def list_row_ids(page, tables=None):
    return [row["id"] for table in tables or page["changes"] for row in page["changes"][table]]


@contextmanager
def open_writer(member):
    """Yield a writer for the church of `member`, and commit on exit."""
    with (
        Session(member.client.app.state.database.engine) as session,
        session.begin(),
        open_church_writer(session, UUID(member.church_id)) as writer,
    ):
        yield writer


def update_member(member, **values):
    with open_writer(member) as writer:
        instance = writer.session.get_one(Member, UUID(member.id))
        for name, value in values.items():
            setattr(instance, name, value)
        writer.save_model(instance)


def create_media_file(member, person_id, kind):
    """Record an upload by `member`, and return its key."""
    key = str(uuid4())
    with open_writer(member) as writer:
        writer.session.add(
            MediaFile(
                key=key,
                church_id=writer.church_id,
                person_id=UUID(person_id),
                kind=kind,
                content_type="application/octet-stream",
                uploaded_by=UUID(member.id),
            )
        )
    return key
