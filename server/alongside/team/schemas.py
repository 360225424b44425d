from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from alongside.auth.schemas import Secret
from alongside.models import Role
from alongside.schemas import ApiModel, Name, Timestamp
from alongside.sync.rows import ChurchRow, MemberRow

InviteEmail = Annotated[EmailStr, AfterValidator(str.lower)]


class Membership(ApiModel):
    member: MemberRow
    church: ChurchRow
    role: Role


class ChurchCreate(ApiModel):
    name: Name
    leader_email: InviteEmail


class ChurchUpdate(ApiModel):
    name: Name


class ProfileUpdate(ApiModel):
    display_name: Name


class DeleteAccountRequest(ApiModel):
    password: Secret


class MemberUpdate(ApiModel):
    role: Role | None = None
    active: bool | None = None
    #: Receives the people and open tasks of a member who is, or becomes, inactive.
    replacement_member_id: UUID | None = None


class InviteCreate(ApiModel):
    email: InviteEmail
    role: Role


class OpenInvite(ApiModel):
    id: UUID
    email: str
    role: Role
    created_at: Timestamp
    expires_at: Timestamp
    sent_at: Timestamp | None


class InviteList(ApiModel):
    invites: list[OpenInvite]


class Device(ApiModel):
    id: UUID
    device_name: str | None
    signed_in_at: Timestamp
    #: The last token refresh, which a device in use makes once per access token lifetime.
    last_seen_at: Timestamp
    #: Whether this device made the request.
    current: bool
    #: False for a device that has to sign in again, but still holds the church's data.
    signed_in: bool


class DeviceList(ApiModel):
    devices: list[Device]
