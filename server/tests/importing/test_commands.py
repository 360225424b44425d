from uuid import uuid4

import pytest
from typer.testing import CliRunner

from alongside import cli
from alongside.errors import ApiError
from dev.logins import create_empty_church

PEOPLE_CSV = "Name,Phone\nAnna,020 7946 0018\nBen,\nAnna,020 7946 0018\n,020 7946 0019\n"


@pytest.fixture
def run_command(database_url, leader, tmp_path):
    """Return a function that runs `import-people` on a text and returns its output lines."""

    def run_import(text, *options, church_id=leader.church_id, region="gb"):
        path = tmp_path / "people.csv"
        path.write_text(text)
        arguments = [str(path), "--church-id", str(church_id), "--region", region, *options]
        runner = CliRunner(env={"DATABASE_URL": database_url})
        result = runner.invoke(cli.app, ["import-people", *arguments], catch_exceptions=False)
        return result.stdout.splitlines()

    return run_import


def test_output_ends_with_the_skipped_rows_and_the_totals(run_command):
    assert run_command(PEOPLE_CSV)[-3:] == [
        "row 4: skipped, duplicate of an earlier row",
        "row 5: skipped, no name",
        "created 2, skipped 2",
    ]


def test_dry_run_reports_the_totals_and_writes_nothing(run_command, leader):
    cursor = leader.get_cursor()

    lines = run_command(PEOPLE_CSV, "--dry-run")

    assert lines[-1] == "created 2, skipped 2"
    assert leader.get_cursor() == cursor


def test_unknown_headers_ask_for_a_mapping(run_command):
    with pytest.raises(ApiError, match="--column 'Col1=full_name'"):
        run_command("Col1,Col2\nAnna,King\n")


def test_column_options_map_unknown_headers(run_command, leader):
    run_command("Col1,Col2\nKing,Anna\n", "--column=Col1=last_name", "--column=Col2=first_name")

    [person] = leader.list_rows("people")
    assert (person["firstName"], person["lastName"]) == ("Anna", "King")


def test_unknown_region_is_refused(run_command):
    with pytest.raises(ApiError, match="received UK"):
        run_command(PEOPLE_CSV, region="UK")


def test_unknown_church_is_refused(run_command):
    with pytest.raises(ApiError, match="does not exist"):
        run_command(PEOPLE_CSV, church_id=uuid4())


def test_church_whose_leader_has_not_joined_is_refused(run_command, session):
    church = create_empty_church(session, "New church")
    session.commit()

    with pytest.raises(ApiError, match="accepted the invite"):
        run_command(PEOPLE_CSV, church_id=church.id)
