"""All tests share one throwaway database, and each test works in churches of its own."""

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings
from sqlalchemy.orm import Session

from dev.app import build_dev_app
from dev.databases import create_throwaway_database
from dev.mailers import RecordingMailer
from tests.member_client import create_member_client

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_throwaway_database() as url:
        yield url


@pytest.fixture(scope="session")
def mailer():
    return RecordingMailer()


@pytest.fixture(scope="session")
def app(database_url, mailer, tmp_path_factory):
    return build_dev_app(database_url, tmp_path_factory.mktemp("media"), mailer)


@pytest.fixture(scope="session")
def client(app):
    with TestClient(app, base_url="https://testserver") as test_client:
        yield test_client


@pytest.fixture
def session(app):
    with Session(app.state.database.engine, expire_on_commit=False) as database_session:
        yield database_session


@pytest.fixture
def leader(client):
    return create_member_client(client, "leader")


@pytest.fixture
def staff(client, leader):
    return create_member_client(client, "staff", leader.church_id)


@pytest.fixture
def volunteer(client, leader):
    return create_member_client(client, "volunteer", leader.church_id)


@pytest.fixture
def other_volunteer(client, leader):
    return create_member_client(client, "volunteer", leader.church_id)


@pytest.fixture
def other_church_leader(client):
    return create_member_client(client, "leader")
