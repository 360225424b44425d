from pathlib import Path
from typing import Annotated
from uuid import UUID

import phonenumbers
import typer
from sqlalchemy import select
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.database import open_command_session
from alongside.errors import ConflictError, InvalidInputError, NotFoundError
from alongside.importing import service
from alongside.importing.columns import (
    HEADERS_BY_FIELD,
    ColumnMapping,
    ImportField,
    guess_mapping,
    has_name_field,
)
from alongside.importing.file_formats import MAX_FILE_BYTES
from alongside.importing.plan import ImportPlan, ImportRequest, RowReason, plan_import
from alongside.importing.spreadsheet import read_spreadsheet
from alongside.models import Church, Member

commands = typer.Typer()

FIELDS_BY_OPTION: dict[str, ImportField | None] = {
    **{field: field for field in HEADERS_BY_FIELD},
    "ignore": None,
}

ROW_MESSAGES: dict[RowReason, str] = {
    "existing_person": "skipped, duplicate of an existing person",
    "deleted_person": "skipped, duplicate of a deleted person",
    "erased_person": "skipped, the person was erased",
    "repeated_row": "skipped, duplicate of an earlier row",
    "missing_name": "skipped, no name",
    "value_too_long": "skipped, a value exceeds the length limit of its field",
    "not_a_person": "skipped, a header or total row",
    "invalid_phone": "invalid phone number, kept in a note",
    "unknown_assignee": "the assignee does not name exactly one active member, left unassigned",
    "unknown_step": "unknown or archived pipeline step, not enrolled",
    "unlabeled_value": "a value in a column without a header was ignored, cells may be shifted",
}


@commands.command()
def import_people(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV or .xlsx.")],
    church_id: Annotated[UUID, typer.Option(help="The id that create-church printed.")],
    region: Annotated[str, typer.Option(help="The country of national phone numbers, as GB.")],
    column_options: Annotated[
        list[str] | None,
        typer.Option(
            "--column",
            metavar="HEADER=FIELD",
            help=f"Override a guessed column. Fields: {', '.join(FIELDS_BY_OPTION)}.",
        ),
    ] = None,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report, and write nothing.")] = False,
) -> None:
    """Import people from a spreadsheet, and print `created N, skipped M` as the last line."""
    region = region.upper()
    if region not in phonenumbers.SUPPORTED_REGIONS:
        raise InvalidInputError(f"--region must be a country code such as GB, received {region}")
    with file.open("rb") as stream:
        spreadsheet = read_spreadsheet(stream.read(MAX_FILE_BYTES + 1), region)
    mapping = _build_mapping(spreadsheet.headers, column_options or [])
    request = ImportRequest(spreadsheet, mapping, region)

    with open_command_session() as session:
        leader = _get_first_leader(session, church_id)
        if dry_run:
            plan = plan_import(session, leader, request)
            typer.echo("Dry run: nothing is written.")
        else:
            plan = service.import_people(session, leader, request, is_command_line=True)
    _print_report(request, plan)


def _build_mapping(headers: list[str], column_options: list[str]) -> ColumnMapping:
    if not any(headers):
        raise InvalidInputError("the file has no header row; add one that names its columns")
    mapping = guess_mapping(headers)
    for option in column_options:
        header, _, field_name = option.rpartition("=")
        if header not in headers or field_name not in FIELDS_BY_OPTION:
            raise InvalidInputError(
                f"--column must be HEADER=FIELD with a header of {headers} and a field of "
                f"{list(FIELDS_BY_OPTION)}, received {option!r}"
            )
        mapping[headers.index(header)] = FIELDS_BY_OPTION[field_name]
    if not has_name_field(mapping):
        raise InvalidInputError(
            f"no name column among the headers {headers}; rename them, or give a column mapping "
            f"such as --column '{headers[0]}=full_name'"
        )
    return mapping


def _get_first_leader(session: Session, church_id: UUID) -> Actor:
    if session.get(Church, church_id) is None:
        raise NotFoundError(f"church {church_id} does not exist")
    leader_id = session.scalar(
        select(Member.id)
        .where(Member.church_id == church_id, Member.role == "leader", Member.active)
        .order_by(Member.row_version)
    )
    if leader_id is None:
        raise ConflictError(
            f"church {church_id} has no active leader to record as the people's creator; "
            "import after the leader has accepted the invite"
        )
    return Actor(member_id=leader_id, church_id=church_id, role="leader")


def _print_report(request: ImportRequest, plan: ImportPlan) -> None:
    for sheet_name in request.spreadsheet.ignored_sheet_names:
        typer.echo(f"sheet {sheet_name!r}: not imported")
    for header, field in zip(request.spreadsheet.headers, request.mapping, strict=True):
        typer.echo(f"column {header!r}: {field or 'not imported'}")
    skipped_rows = plan.duplicates + plan.skipped_rows
    for report in sorted(skipped_rows + plan.warnings):
        typer.echo(f"row {report.row_number}: {ROW_MESSAGES[report.reason]}")
    typer.echo(f"created {len(plan.people)}, skipped {len(skipped_rows)}")
