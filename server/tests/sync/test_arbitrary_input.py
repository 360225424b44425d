"""No content may cause a 500, which would block a device's outbox permanently."""

import json
from uuid import uuid4

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel

from alongside.sync.rows import WRITABLE_ROW_TYPES
from alongside.sync.schemas import PullResponse
from tests.member_client import build_mutation, create_member_client
from tests.sync.factories import WRITABLE_TABLES, create_linked_rows, list_row_ids, push_accepted

EDGE_VALUES = [
    *(None, True, [], {}, [None], {"\ud83d": "\x00"}, json.loads("[" * 300 + "]" * 300)),
    *("", " ", "\x00", "a\ud83d", "\udc00", "\uffff", "\ufdfa" * 80, "🙏" * 5000),
    *(-1, 0, 0.5, 2**31, 2**63, 10**400, 1e308, float("nan"), float("inf"), float("-inf")),
    *("0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30", "2016-12-31T23:59:60Z"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999-23:59", "0000-01-01T00:00:00Z"),
    *("1900-01-01T00:00:00Z", "1899-12-31T23:59:59-23:59", "9999-01-01T00:00:00Z"),
    *("00000000-0000-0000-0000-000000000000", "+999999999999999"),
]
FIELDS_BY_TABLE = {
    row_type.table_name: [to_camel(name) for name in row_type.model_fields]
    for row_type in WRITABLE_ROW_TYPES
}

texts = st.text(st.characters(exclude_categories=()))
json_values = st.recursive(
    st.sampled_from(EDGE_VALUES) | texts | st.integers() | st.floats(),
    lambda children: st.lists(children) | st.dictionaries(texts, children),
    max_leaves=4,
)


@pytest.fixture(scope="module")
def shared_leader(client):
    return create_member_client(client, "leader")


def post_push_body(member, body):
    return member.request("POST", "/sync/push", {"Content-Type": "application/json"}, content=body)


def build_altered_mutation(rows, table, op, overrides):
    """Return a valid mutation of `table` with `overrides` applied to its fields."""
    row_id = str(uuid4()) if op == "create" and table != "enrollments" else rows[table]["id"]
    return build_mutation(table, op) | {"fields": rows[table] | {"id": row_id} | overrides}


def assert_mutations_are_isolated(member, mutations, cursor=None):
    """Assert that the neighbors are stored, and that accepted rows can be pulled and updated."""
    first, last = (build_mutation("categories", "create", name="Neighbor") for _ in range(2))

    response = post_push_body(member, json.dumps({"mutations": [first, *mutations, last]}))

    assert response.status_code == 200
    status_codes = [result["statusCode"] for result in response.json()["results"]]
    assert len(status_codes) == len(mutations) + 2
    assert max(status_codes) < 500
    page = member.pull_page(cursor)
    PullResponse.model_validate(page)
    assert {first["fields"]["id"], last["fields"]["id"]} <= set(list_row_ids(page))
    updates = [
        build_mutation(table, "update", id=row_id)
        for table in WRITABLE_TABLES
        for row_id in list_row_ids(page, [table])
    ]
    push_accepted(member, updates)


@pytest.mark.parametrize("table", WRITABLE_TABLES)
def test_edge_values_in_every_field_are_isolated(leader, table):
    rows = create_linked_rows(leader)

    # A retraction or a deletion makes the row ignore updates, so those fields go last.
    for field in sorted(
        FIELDS_BY_TABLE[table], key=lambda name: name in ("retractedAt", "deleted")
    ):
        mutations = [
            build_altered_mutation(rows, table, op, {field: value})
            for op in ("create", "update")
            for value in EDGE_VALUES
        ]
        assert_mutations_are_isolated(leader, mutations, leader.get_cursor())


def test_edge_values_in_the_envelope_are_isolated(leader):
    mutations = [
        build_mutation("people", "create", firstName="Anna") | {key: value}
        for key in ("id", "table", "op", "fields", "clientTime", "\ud83d")
        for value in EDGE_VALUES
    ]

    assert_mutations_are_isolated(leader, [*mutations, *EDGE_VALUES])


@st.composite
def generate_alteration(draw):
    table = draw(st.sampled_from(WRITABLE_TABLES))
    op = draw(st.sampled_from(["create", "update", "delete"]))
    field_names = st.sampled_from([*FIELDS_BY_TABLE[table], "\x00\ud83d"])
    return table, op, draw(st.dictionaries(field_names, json_values, max_size=2))


@settings(max_examples=15)
@given(alterations=st.lists(generate_alteration(), min_size=10, max_size=30), item=json_values)
def test_arbitrary_mutations_are_isolated(client, alterations, item):
    member = create_member_client(client, "leader")
    rows = create_linked_rows(member)
    mutations = [build_altered_mutation(rows, *alteration) for alteration in alterations]

    assert_mutations_are_isolated(member, [*mutations, item])


@settings(max_examples=50)
@given(body=st.binary() | json_values.map(json.dumps))
@example(body="[" * 100_000)
@example(body="1" * 10_000)
@example(body='{"mutations": {"\\ud83d": 1}}')
def test_body_without_mutations_is_a_client_error(shared_leader, body):
    assert post_push_body(shared_leader, body).status_code in (400, 422)


@settings(max_examples=30)
@given(has_valid_prefix=st.booleans(), suffix=st.text())
@example(has_valid_prefix=True, suffix="9" * 5000)
@example(has_valid_prefix=True, suffix="²")
@example(has_valid_prefix=True, suffix="-1")
def test_any_cursor_leads_to_the_current_one(shared_leader, has_valid_prefix, suffix):
    current_cursor = shared_leader.get_cursor()
    prefix = current_cursor.rstrip("0123456789") if has_valid_prefix else ""

    assert shared_leader.pull_page(prefix + suffix)["cursor"] == current_cursor
