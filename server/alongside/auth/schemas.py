from typing import Annotated

from pydantic import StringConstraints

from alongside.schemas import AccountEmail, ApiModel, Name, Text

Secret = Annotated[Text, StringConstraints(max_length=256)]
NewPassword = Annotated[Secret, StringConstraints(min_length=8)]


class Tokens(ApiModel):
    access_token: str
    refresh_token: str


class SignInRequest(ApiModel):
    email: AccountEmail
    password: Secret
    device_name: Name | None = None


class RefreshTokenRequest(ApiModel):
    refresh_token: Secret


class AcceptInviteRequest(ApiModel):
    invite_code: Secret
    display_name: Name
    password: NewPassword
    device_name: Name | None = None


class ResetCodeRequest(ApiModel):
    email: AccountEmail


class ResetPasswordRequest(ApiModel):
    reset_code: Secret
    password: NewPassword
    device_name: Name | None = None


class ChangePasswordRequest(ApiModel):
    current_password: Secret
    new_password: NewPassword
