from functools import partial
from uuid import UUID

from fastapi import APIRouter

from alongside.auth.dependencies import CallerDependency
from alongside.dependencies import SessionDependency
from alongside.sync.rows import ChurchRow, MemberRow
from alongside.team import account_deletion, churches, devices, invites, members
from alongside.team.invite_sender import InviteSenderDependency
from alongside.team.schemas import (
    ChurchUpdate,
    DeleteAccountRequest,
    DeviceList,
    InviteCreate,
    InviteList,
    Membership,
    MemberUpdate,
    OpenInvite,
    ProfileUpdate,
)

router = APIRouter(tags=["team"])


@router.get("/me")
def get_membership(caller: CallerDependency, session: SessionDependency) -> Membership:
    return churches.get_membership(session, caller)


@router.patch("/me")
def update_profile(
    body: ProfileUpdate, caller: CallerDependency, session: SessionDependency
) -> MemberRow:
    return members.update_profile(session, caller, body.display_name)


@router.post("/me/delete", status_code=204)
def delete_account(
    body: DeleteAccountRequest, caller: CallerDependency, session: SessionDependency
) -> None:
    """Delete the caller's account. The church keeps what they wrote."""
    account_deletion.delete_account(session, caller, body.password)


@router.patch("/church")
def rename_church(
    body: ChurchUpdate, caller: CallerDependency, session: SessionDependency
) -> ChurchRow:
    return churches.rename_church(session, caller, body.name)


@router.patch("/members/{member_id}")
def update_member(
    member_id: UUID, body: MemberUpdate, caller: CallerDependency, session: SessionDependency
) -> MemberRow:
    return members.update_member(session, caller, member_id, body)


@router.get("/members/{member_id}/devices")
def list_devices(
    member_id: UUID, caller: CallerDependency, session: SessionDependency
) -> DeviceList:
    """List the devices that hold the member's data, the most recently seen first."""
    return devices.list_devices(session, caller, member_id)


@router.delete("/devices/{device_id}", status_code=204)
def revoke_device(device_id: UUID, caller: CallerDependency, session: SessionDependency) -> None:
    """Answer the device's requests with 401 `device_revoked`, on which it clears its data."""
    devices.revoke_device(session, caller, device_id)


@router.get("/invites")
def list_invites(caller: CallerDependency, session: SessionDependency) -> InviteList:
    return invites.list_invites(session, caller)


@router.post("/invites", status_code=201)
async def create_invite(body: InviteCreate, sender: InviteSenderDependency) -> OpenInvite:
    """E-mail an invite. After 503 `mail_unavailable` it is listed, and can be resent."""
    return await sender.send_invite(partial(invites.create_invite, request=body))


@router.post("/invites/{invite_id}/resend")
async def resend_invite(invite_id: UUID, sender: InviteSenderDependency) -> OpenInvite:
    """E-mail a new code, which replaces the previous one."""
    return await sender.send_invite(partial(invites.renew_invite, invite_id=invite_id))


@router.delete("/invites/{invite_id}", status_code=204)
def revoke_invite(invite_id: UUID, caller: CallerDependency, session: SessionDependency) -> None:
    invites.revoke_invite(session, caller, invite_id)
