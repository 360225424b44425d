import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy import make_url
from starlette.websockets import WebSocketDisconnect

from alongside.main import create_app
from tests.auth.anonymous_client import get_error


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch, database_url, tmp_path):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", "a-signing-secret-of-at-least-32-characters")
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))


@pytest.fixture
def production_client():
    with TestClient(create_app()) as test_client:
        yield test_client


@pytest.mark.parametrize("variable", ["DATABASE_URL", "JWT_SECRET", "MEDIA_DIRECTORY"])
def test_required_setting_has_no_default(monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(ValidationError, match=variable.lower()):
        create_app()


def test_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short-secret")

    with pytest.raises(ValidationError, match="jwt_secret") as error:
        create_app()

    assert "short-secret" not in str(error.value)


def test_plain_http_is_refused(production_client):
    assert get_error(production_client.get("http://testserver/me")) == (403, "https_required")


def test_plain_websocket_is_refused(production_client):
    with (
        pytest.raises(WebSocketDisconnect),
        production_client.websocket_connect("ws://testserver/ws"),
    ):
        pass


def test_https_reaches_the_route(production_client):
    assert get_error(production_client.get("https://testserver/me")) == (401, "invalid_token")


def test_health_is_served_over_plain_http(production_client):
    assert production_client.get("http://testserver/health").json() == {"status": "ok"}


def test_health_reports_an_unavailable_database(monkeypatch, database_url):
    url = make_url(database_url)
    missing_url = url.set(database=f"{url.database}_missing")
    monkeypatch.setenv("DATABASE_URL", missing_url.render_as_string(hide_password=False))

    assert get_error(TestClient(create_app()).get("/health")) == (503, "unavailable")
