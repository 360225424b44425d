from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.media.files import (
    JPEG,
    PNG,
    WAV,
    build_mp4,
    download_file,
    list_incoming_files,
    list_stored_files,
    post_file,
    upload_file,
)

MEGABYTE = 1024 * 1024

parametrize_limits = pytest.mark.parametrize(
    ("kind", "header", "max_bytes"),
    [("photo", JPEG, 2 * MEGABYTE), ("voice", WAV, 20 * MEGABYTE)],
    ids=["photo", "voice"],
)


@pytest.fixture
def person_id(leader):
    return leader.create_person()


@pytest.mark.parametrize(
    ("kind", "content", "expected_type"),
    [
        pytest.param("photo", JPEG, "image/jpeg", id="jpeg"),
        pytest.param("photo", PNG, "image/png", id="png"),
        pytest.param("voice", WAV, "audio/x-wav", id="wav"),
        pytest.param("voice", build_mp4(b"M4A "), "audio/mp4", id="ios-m4a"),
        pytest.param("voice", build_mp4(b"mp42"), "audio/mp4", id="android-mp42"),
        pytest.param("voice", build_mp4(b"isom"), "audio/mp4", id="android-isom"),
    ],
)
def test_file_is_served_with_its_detected_type(leader, person_id, kind, content, expected_type):
    key = upload_file(leader, person_id, content, kind)

    response = download_file(leader, key)

    assert (response.content, response.headers["content-type"]) == (content, expected_type)


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("photo", b"", id="empty"),
        pytest.param("photo", b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param("photo", WAV, id="audio-as-photo"),
        pytest.param("voice", JPEG, id="image-as-voice"),
        pytest.param("voice", b"<!doctype html>", id="html"),
        pytest.param("voice", build_mp4(b"mp42", b"vide"), id="video"),
    ],
)
def test_content_of_another_type_is_refused(leader, person_id, kind, content):
    response = post_file(leader, person_id, content, kind)

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_file")


@parametrize_limits
def test_file_at_the_limit_is_accepted(leader, person_id, kind, header, max_bytes):
    assert post_file(leader, person_id, header.ljust(max_bytes), kind).status_code == 200


@parametrize_limits
def test_file_past_the_limit_is_refused(leader, person_id, kind, header, max_bytes):
    assert post_file(leader, person_id, header.ljust(max_bytes + 1), kind).status_code == 413


@pytest.mark.parametrize(("size", "expected_status"), [(MEGABYTE, 200), (3 * MEGABYTE, 413)])
def test_fields_can_follow_the_file(leader, person_id, size, expected_status):
    parts = {"file": JPEG.ljust(size), "personId": (None, person_id), "kind": (None, "photo")}

    assert leader.request("POST", "/media", files=parts).status_code == expected_status


@pytest.mark.parametrize(
    "fields", [{"kind": "video"}, {"personId": "1"}, {"id": "../key"}, {"id": "0" * 101}]
)
def test_invalid_field_is_refused(leader, person_id, fields):
    assert post_file(leader, person_id, **fields).status_code == 422


@pytest.mark.parametrize("file_count", [0, 2])
def test_body_must_have_exactly_one_file(leader, person_id, file_count):
    fields = [("kind", (None, "photo")), ("personId", (None, person_id))]

    response = leader.request("POST", "/media", files=fields + [("file", JPEG)] * file_count)

    assert response.status_code == 422


@pytest.mark.parametrize(
    "content_type", ["application/json", "multipart/form-data", "multipart/form-data; boundary=x"]
)
def test_body_that_is_not_multipart_is_refused(leader, content_type):
    response = leader.request("POST", "/media", {"Content-Type": content_type}, content=b"{}")

    assert response.status_code == 422


def test_refused_upload_leaves_no_file(leader):
    post_file(leader, str(uuid4()))

    assert list_stored_files(leader) + list_incoming_files(leader) == []


def test_concurrent_retries_store_one_file(leader, person_id):
    upload_id = str(uuid4())

    with ThreadPoolExecutor() as executor:
        keys = set(executor.map(lambda _: upload_file(leader, person_id, id=upload_id), range(4)))

    assert len(keys) == len(list_stored_files(leader)) == 1


def test_retry_does_not_replace_the_content(leader, person_id):
    upload_id = str(uuid4())
    key = upload_file(leader, person_id, JPEG, id=upload_id)

    upload_file(leader, person_id, PNG, id=upload_id)

    assert download_file(leader, key).content == JPEG


def test_retry_completes_an_upload_that_crashed_before_the_rename(leader, person_id):
    upload_id = str(uuid4())
    key = upload_file(leader, person_id, id=upload_id)
    list_stored_files(leader)[0].unlink()

    upload_file(leader, person_id, id=upload_id)

    assert download_file(leader, key).content == JPEG


def test_same_id_from_another_member_names_another_file(leader, staff, person_id):
    upload_id = str(uuid4())
    leader_key = upload_file(leader, person_id, JPEG, id=upload_id)

    staff_key = upload_file(staff, person_id, PNG, id=upload_id)

    assert [download_file(leader, key).content for key in (leader_key, staff_key)] == [JPEG, PNG]


def test_id_cannot_be_reused_for_another_person(leader, person_id):
    upload_id = str(uuid4())
    upload_file(leader, person_id, id=upload_id)

    assert post_file(leader, leader.create_person(), id=upload_id).status_code == 409
