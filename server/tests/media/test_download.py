import pytest

from tests.media.files import JPEG, WAV, download_file, list_stored_files, upload_file


def test_range_returns_the_requested_bytes(leader):
    key = upload_file(leader, leader.create_person(), WAV, "voice")

    response = download_file(leader, key, {"Range": "bytes=8-11"})

    assert (response.status_code, response.content) == (206, b"WAVE")


@pytest.mark.parametrize(("kind", "content"), [("photo", JPEG), ("voice", WAV)], ids=["jpg", "wav"])
def test_file_is_not_gzipped(leader, kind, content):
    key = upload_file(leader, leader.create_person(), content, kind)

    response = download_file(leader, key, {"Accept-Encoding": "gzip"})

    assert response.headers["content-length"] == str(len(content))


def test_file_that_is_missing_from_the_disk_is_not_found(leader):
    key = upload_file(leader, leader.create_person())
    list_stored_files(leader)[0].unlink()

    assert download_file(leader, key).status_code == 404
