from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import select, text

from alongside.models import AuditEvent
from alongside.sync.writer import open_church_writer
from tests.live_server import wait_until


def send_invite(inviter, email, role="volunteer", **options):
    return inviter.request("POST", "/invites", json={"email": email, "role": role}, **options)


def list_invites(member):
    return member.request("GET", "/invites").json()["invites"]


def update_member(actor, member, **fields):
    return actor.request("PATCH", f"/members/{member.id}", json=fields)


def list_audit_events(session, member):
    """Return the action and the actor's id of each audit event about `member`."""
    events = session.scalars(select(AuditEvent).where(AuditEvent.member_id == UUID(member.id)))
    return sorted((event.action, str(event.actor_id)) for event in events)


def race_requests(session, church_id, *requests):
    """Start each request in turn until it waits for the church lock, then release the lock."""
    with ThreadPoolExecutor(len(requests)) as executor:
        futures = []
        with session.begin(), open_church_writer(session, UUID(church_id)):
            for request in requests:
                futures.append(executor.submit(request))
                wait_until(lambda: _count_blocked_connections(session) >= len(futures))
        return [future.result() for future in futures]


def _count_blocked_connections(session):
    session.execute(text("SELECT pg_stat_clear_snapshot()"))
    return session.scalar(
        text(
            "SELECT count(*) FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
    )
