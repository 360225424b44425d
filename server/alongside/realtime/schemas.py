"""The messages on /ws."""

from typing import Literal

from alongside.schemas import ApiModel


class AuthMessage(ApiModel):
    type: Literal["auth"]
    access_token: str


class PingMessage(ApiModel):
    type: Literal["ping"]


class PongMessage(ApiModel):
    type: Literal["pong"] = "pong"


class ChangedMessage(ApiModel):
    type: Literal["changed"] = "changed"
    cursor: str
