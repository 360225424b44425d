"""The devices that hold a member's copy of the church's data."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from alongside.audit.service import record_audit_event
from alongside.auth.caller import Actor, Caller
from alongside.auth.device_sessions import is_session_expired
from alongside.errors import NotFoundError
from alongside.models import DeviceSession, Member
from alongside.sync.actor_writer import open_actor_writer
from alongside.sync.scope import build_scope_condition
from alongside.sync.writer import notify_church_changed
from alongside.team.members import get_member
from alongside.team.schemas import Device, DeviceList


def list_devices(session: Session, caller: Caller, member_id: UUID) -> DeviceList:
    _require_owner_or_manager(caller, get_member(session, caller, member_id).id)
    device_sessions = session.scalars(
        select(DeviceSession)
        .where(DeviceSession.member_id == member_id, DeviceSession.status.in_(("active", "ended")))
        .order_by(DeviceSession.refreshed_at.desc(), DeviceSession.id)
    )
    return DeviceList(devices=[_build_device(item, caller) for item in device_sessions])


def revoke_device(session: Session, caller: Actor, device_id: UUID) -> None:
    # Device sessions are locked before the church, as when a password is set.
    device_session = session.scalar(
        select(DeviceSession)
        .join(Member)
        .where(DeviceSession.id == device_id, build_scope_condition(Member, caller))
        .with_for_update(of=DeviceSession)
    )
    if device_session is None:
        raise NotFoundError(f"device {device_id} does not exist")
    owner_id = device_session.member_id
    with open_actor_writer(session, caller) as (writer, actor):
        _require_owner_or_manager(actor, owner_id)
        if device_session.status != "revoked":
            device_session.status = "revoked"
            record_audit_event(writer, actor.member_id, "device_revoked", member_id=owner_id)
            # The notification makes the device's WebSocket check its session again.
            notify_church_changed(session, actor.church_id)


def _require_owner_or_manager(actor: Actor, owner_id: UUID | None) -> None:
    if owner_id != actor.member_id:
        actor.require_manager()


def _build_device(device_session: DeviceSession, caller: Caller) -> Device:
    return Device(
        id=device_session.id,
        device_name=device_session.device_name,
        signed_in_at=device_session.created_at,
        last_seen_at=device_session.refreshed_at,
        current=device_session.id == caller.device_session_id,
        signed_in=device_session.status == "active" and not is_session_expired(device_session),
    )
