import os
import subprocess
import sys
from pathlib import Path

import psycopg
import pytest
from typer.testing import CliRunner

from alongside import cli
from dev.databases import create_throwaway_database
from tests.auth.anonymous_client import NEW_PASSWORD, AnonymousClient, build_email

SERVER_DIRECTORY = Path(__file__).parents[1]


def run_command(database_url, *arguments):
    """Run a command in process, assert that it succeeds, and return its last line."""
    result = CliRunner().invoke(cli.app, arguments, env={"DATABASE_URL": database_url})
    assert result.exit_code == 0, result.output
    return result.stdout.splitlines()[-1]


def test_migrate_creates_the_schema_and_can_be_repeated():
    with (
        create_throwaway_database() as database_url,
        psycopg.connect(database_url, autocommit=True) as connection,
    ):
        connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")

        run_command(database_url, "migrate")
        run_command(database_url, "migrate")

        assert connection.execute("SELECT count(*) FROM churches").fetchone() == (0,)


def test_create_church_prints_the_invite_code_of_its_leader(app, database_url):
    anonymous = AnonymousClient(app)

    invite_code = run_command(
        database_url, "create-church", "--name", "Grace", "--leader-email", build_email()
    )

    access_token = anonymous.accept_invite(invite_code).json()["accessToken"]
    membership = anonymous.get("/me", headers={"Authorization": f"Bearer {access_token}"}).json()
    assert (membership["church"]["name"], membership["role"]) == ("Grace", "leader")


def test_reset_password_prints_a_reset_code(app, database_url, leader):
    anonymous = AnonymousClient(app)

    reset_code = run_command(database_url, "reset-password", "--email", leader.email.upper())

    anonymous.reset_password(reset_code)
    assert anonymous.sign_in(leader.email, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        (["reset-password", "--email", "nobody@example.com"], "no account has the e-mail address"),
        (["create-church", "--name", "Grace", "--leader-email", "ruth"], "not a valid email"),
    ],
)
def test_expected_failure_is_one_line_on_stderr(database_url, arguments, expected_text):
    result = subprocess.run(
        [sys.executable, "-c", "from alongside.cli import main; main()", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )

    [error_line] = result.stderr.splitlines()
    assert (result.returncode, result.stdout) == (1, "")
    assert expected_text in error_line
