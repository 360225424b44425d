import pytest

from tests.member_client import build_mutation
from tests.sync.factories import list_row_ids, pull_pages, push_accepted

MAX_PUSH_BYTES = 16 * 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


def build_categories(count):
    return [build_mutation("categories", "create", name="Visitors") for _ in range(count)]


def test_push_of_501_mutations_is_refused_whole(leader):
    response = leader.request("POST", "/sync/push", json={"mutations": build_categories(501)})

    assert response.status_code == 422
    assert leader.list_rows("categories") == []


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_PUSH_BYTES, 200), (MAX_PUSH_BYTES + 1, 413)]
)
def test_push_body_is_limited_to_16_mb(leader, byte_count, expected_status, is_chunked):
    body = b'{"mutations": []}'.ljust(byte_count)

    response = leader.request(
        "POST", "/sync/push", JSON_HEADERS, content=iter([body]) if is_chunked else body
    )

    assert response.status_code == expected_status


def test_other_bodies_are_limited_to_64_kb(client):
    response = client.post("/auth/sign-in", headers=JSON_HEADERS, content=b" " * (64 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_pull_page_is_limited_to_5000_rows(leader):
    cursor = leader.get_cursor()
    for count in [500] * 10 + [1]:
        push_accepted(leader, build_categories(count))

    assert [len(list_row_ids(page)) for page in pull_pages(leader, cursor)] == [5000, 1]
