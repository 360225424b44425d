import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

from alongside.middleware import DEFAULT_MAX_BODY_BYTES
from alongside.sync.schemas import MAX_PUSH_BYTES
from tests.auth.anonymous_client import get_error
from tests.live_server import TIMEOUT_SECONDS, run_live_server

JSON_HEADERS = {"Content-Type": "application/json"}
LIMITS = [("/auth/sign-out", DEFAULT_MAX_BODY_BYTES), ("/sync/push", MAX_PUSH_BYTES)]


@pytest.fixture(scope="module")
def server(database_url, tmp_path_factory):
    with run_live_server(database_url, tmp_path_factory.mktemp("media")) as live_server:
        yield live_server


def post_incomplete_body(server, path, headers, content):
    """Send `content` without ending the body, and return the response's status and error code."""
    with closing(HTTPConnection(server.address, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, content, JSON_HEADERS | headers)
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


@pytest.mark.parametrize(("path", "max_bytes"), LIMITS)
def test_body_at_the_limit_is_accepted(leader, path, max_bytes):
    content = json.dumps({"refreshToken": "unknown", "mutations": []}).ljust(max_bytes)

    assert leader.request("POST", path, JSON_HEADERS, content=content).is_success


@pytest.mark.parametrize(("path", "max_bytes"), LIMITS)
def test_declared_length_over_the_limit_is_refused_before_the_body(server, path, max_bytes):
    headers = {"Content-Length": str(max_bytes + 1)}

    assert post_incomplete_body(server, path, headers, b"") == (413, "too_large")


def test_chunked_body_is_refused_as_soon_as_it_exceeds_the_limit(server):
    size = DEFAULT_MAX_BODY_BYTES + 1
    chunk = f"{size:x}\r\n{' ' * size}\r\n".encode()

    error = post_incomplete_body(server, "/auth/sign-out", {"Transfer-Encoding": "chunked"}, chunk)

    assert error == (413, "too_large")


def test_malformed_json_is_invalid_input(client):
    response = client.post("/auth/sign-in", headers=JSON_HEADERS, content="{")

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("field", ["email", "password"])
@pytest.mark.parametrize("text", ["a\x00", "\ud800"], ids=["nul", "surrogate"])
def test_text_that_cannot_be_stored_is_invalid_input(client, field, text):
    content = json.dumps({"email": "ruth@example.com", "password": "password", field: text})

    response = client.post("/auth/sign-in", headers=JSON_HEADERS, content=content)

    assert get_error(response) == (422, "invalid_input")


def test_responses_are_not_cached_or_sniffed(leader):
    headers = leader.request("GET", "/me").headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")
