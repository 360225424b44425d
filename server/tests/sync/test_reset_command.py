from dataclasses import replace

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from alongside import cli
from alongside.models import DeviceSession
from dev.logins import TEST_PASSWORD
from tests.member_client import build_mutation


@pytest.fixture
def run_reset_sync(database_url):
    def run_command():
        result = CliRunner().invoke(cli.app, ["reset-sync"], env={"DATABASE_URL": database_url})
        assert result.exit_code == 0, result.output

    return run_command


def sign_in_again(member):
    credentials = {"email": member.email, "password": TEST_PASSWORD}
    tokens = member.client.post("/auth/sign-in", json=credentials).json()
    return replace(member, access_token=tokens["accessToken"])


def test_every_church_gets_the_error_that_keeps_device_data(
    client, run_reset_sync, leader, other_church_leader
):
    run_reset_sync()

    responses = [
        leader.request("GET", "/me"),
        client.post("/auth/refresh", json={"refreshToken": other_church_leader.refresh_token}),
    ]
    assert {(item.status_code, item.json()["code"]) for item in responses} == {
        (401, "invalid_token")
    }


def test_earlier_cursor_pulls_from_the_beginning(run_reset_sync, leader):
    person_id = leader.create_person()
    cursor = leader.get_cursor()

    run_reset_sync()

    page = sign_in_again(leader).pull_page(cursor)
    assert page["resetRequired"]
    assert [person["id"] for person in page["changes"]["people"]] == [person_id]


def test_mutation_from_before_the_reset_is_accepted(run_reset_sync, leader):
    mutation = build_mutation("notes", "create", personId=leader.create_person(), text="Pending")

    run_reset_sync()

    assert sign_in_again(leader).push_mutations([mutation])[0]["statusCode"] == 200


def test_revoked_device_stays_revoked(session, run_reset_sync, leader):
    session.execute(update(DeviceSession).filter_by(member_id=leader.id).values(status="revoked"))
    session.commit()

    run_reset_sync()

    assert leader.request("GET", "/me").json()["code"] == "device_revoked"
