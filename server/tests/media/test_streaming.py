"""Transfers that are slow or interrupted."""

from contextlib import closing
from http.client import HTTPConnection

import httpx2
import pytest

from tests.live_server import TIMEOUT_SECONDS, run_live_server, wait_until
from tests.media.files import JPEG, WAV, list_incoming_files, list_stored_files, upload_file

MEGABYTE = 1024 * 1024


@pytest.fixture(scope="module")
def server(app, database_url):
    with run_live_server(database_url, app.state.settings.media_directory) as live_server:
        yield live_server


@pytest.fixture
def connection(server, leader):
    with closing(HTTPConnection(server.address, timeout=TIMEOUT_SECONDS)) as http_connection:
        yield http_connection
    wait_until(lambda: not list_incoming_files(leader))


def build_upload(member, photo_size):
    """Return the headers and the body of a photo upload."""
    request = httpx2.Request(
        "POST",
        "/media",
        headers={"Authorization": f"Bearer {member.access_token}"},
        data={"kind": "photo", "personId": member.create_person()},
        files={"file": JPEG.ljust(photo_size)},
    )
    return dict(request.headers), request.read()


def start_upload(connection, member):
    """Send part of an upload, wait until the server has written it, and return the rest."""
    headers, body = build_upload(member, MEGABYTE)
    connection.request("POST", "/media", body[:100_000], headers)
    wait_until(lambda: any(path.stat().st_size for path in list_incoming_files(member)))
    return body[100_000:]


def test_missing_token_is_refused_before_the_body_is_sent(connection):
    connection.request("POST", "/media", headers={"Content-Length": str(MEGABYTE)})

    assert connection.getresponse().status == 401


def test_oversized_photo_is_refused_before_the_body_ends(connection, leader):
    headers, body = build_upload(leader, 10 * MEGABYTE)

    connection.request("POST", "/media", body[: 2 * MEGABYTE + 1000], headers)

    assert connection.getresponse().status == 413


def test_slow_upload_holds_no_database_connection(server, connection, leader):
    start_upload(connection, leader)

    wait_until(lambda: server.count_pooled_connections_in_use() == 0)


def test_slow_download_holds_no_database_connection(server, connection, leader):
    key = upload_file(leader, leader.create_person(), WAV.ljust(20 * MEGABYTE), "voice")
    headers = {"Authorization": f"Bearer {leader.access_token}"}

    connection.request("GET", f"/media/{key}", headers=headers)

    with connection.getresponse() as response:
        assert response.status == 200
        wait_until(lambda: server.count_pooled_connections_in_use() == 0)


def test_interrupted_upload_leaves_no_file(connection, leader):
    start_upload(connection, leader)

    connection.close()

    wait_until(lambda: not list_incoming_files(leader))
    assert list_stored_files(leader) == []


def test_body_without_its_closing_boundary_is_refused(leader):
    headers, body = build_upload(leader, 5000)
    content_type = {"Content-Type": headers["content-type"]}

    assert leader.request("POST", "/media", content_type, content=body[:-100]).status_code == 422


def test_session_that_ends_during_the_upload_is_refused(client, connection, leader):
    remaining_body = start_upload(connection, leader)
    client.post("/auth/sign-out", json={"refreshToken": leader.refresh_token})

    connection.send(remaining_body)

    assert connection.getresponse().status == 401
