"""A signed-in member's view of the HTTP API, with factories for synced rows."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4, uuid5

from sqlalchemy.orm import Session

from alongside.auth.device_sessions import issue_tokens, start_device_session
from alongside.clock import format_time, get_current_time
from dev.logins import create_empty_church, create_login


def build_time(**offset):
    """Return the current time plus `offset`, in the wire format."""
    return format_time(get_current_time() + timedelta(**offset))


def build_mutation(table, op, client_time=None, **fields):
    return {
        "id": str(uuid4()),
        "table": table,
        "op": op,
        "fields": {"id": str(uuid4()), **fields},
        "clientTime": client_time or build_time(),
    }


def build_enrollment_fields(person_id, pipeline_id, step_id):
    return {
        "id": str(uuid5(UUID(person_id), pipeline_id)),
        "personId": person_id,
        "pipelineId": pipeline_id,
        "stepId": step_id,
    }


def create_member_client(client, role, church_id=None):
    """Create a member with `role` in `church_id`, or in a new church, and sign them in."""
    state = client.app.state
    with Session(state.database.engine) as session, session.begin():
        church_id = UUID(church_id) if church_id else create_empty_church(session, "Church").id
        email = f"{uuid4().hex}@example.com"
        member = create_login(session, church_id, role, role.title(), email)
        device_session = start_device_session(session, member.auth_uid, "Test phone")
        tokens = issue_tokens(session, state.settings, device_session)
        return MemberClient(
            client=client,
            id=str(member.id),
            church_id=str(church_id),
            email=email,
            access_token=tokens.access_token,
            refresh_token=tokens.refresh_token,
        )


@dataclass
class MemberClient:
    client: object
    id: str
    church_id: str
    email: str
    access_token: str
    refresh_token: str

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def push_mutations(self, mutations):
        response = self.request("POST", "/sync/push", json={"mutations": mutations})
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def push_mutation(self, table, op, client_time=None, **fields):
        """Push one mutation and return its result."""
        return self.push_mutations([build_mutation(table, op, client_time, **fields)])[0]

    def pull_page(self, cursor=None):
        response = self.request("GET", "/sync/pull", params={"since": cursor} if cursor else {})
        assert response.status_code == 200, response.text
        return response.json()

    def get_cursor(self):
        return self.pull_page()["cursor"]

    def list_rows(self, table):
        return self.pull_page()["changes"][table]

    def find_row(self, table, row_id):
        return next((row for row in self.list_rows(table) if row["id"] == row_id), None)

    def create_row(self, table, client_time=None, **fields):
        """Create a row, assert that it is accepted, and return its id."""
        mutation = build_mutation(table, "create", client_time, **fields)
        [result] = self.push_mutations([mutation])
        assert result["statusCode"] == 200, result
        return mutation["fields"]["id"]

    def update_row(self, table, row_id, client_time=None, **fields):
        result = self.push_mutation(table, "update", client_time, id=row_id, **fields)
        assert result["statusCode"] == 200, result

    def delete_row(self, table, row_id):
        result = self.push_mutation(table, "delete", id=row_id)
        assert result["statusCode"] == 200, result

    def create_person(self, **fields):
        return self.create_row("people", **{"firstName": "Anna", **fields})

    def create_note(self, person_id, **fields):
        return self.create_row("notes", **{"personId": person_id, "text": "Met today", **fields})

    def create_pipeline(self, step_count=3):
        """Return the ids of a new pipeline and of its steps."""
        pipeline_id = self.create_row("pipelines", name="Newcomers")
        step_ids = [
            self.create_row("steps", pipelineId=pipeline_id, name=f"Step {index + 1}", order=index)
            for index in range(step_count)
        ]
        return pipeline_id, step_ids

    def enroll_person(self, person_id, pipeline_id, step_id):
        fields = build_enrollment_fields(person_id, pipeline_id, step_id)
        return self.create_row("enrollments", **fields)
