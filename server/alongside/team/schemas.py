from typing import Annotated

from pydantic import AfterValidator, EmailStr

from alongside.models import Role
from alongside.schemas import ApiModel, Name
from alongside.sync.rows import ChurchRow, MemberRow

InviteEmail = Annotated[EmailStr, AfterValidator(str.lower)]


class Membership(ApiModel):
    member: MemberRow
    church: ChurchRow
    role: Role


class ChurchCreate(ApiModel):
    name: Name
    leader_email: InviteEmail
