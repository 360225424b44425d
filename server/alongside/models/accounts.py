from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alongside.clock import get_current_time
from alongside.models.base import Base, Entity

#: A device keeps the church's data when its session has "ended", for example by a password reset.
#: It has cleared the data when "signed_out", and clears it on learning that it is "revoked".
DeviceSessionStatus = Literal["active", "ended", "signed_out", "revoked"]


class Account(Entity):
    __tablename__ = "accounts"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class DeviceSession(Entity):
    """One sign-in on one device. It stays bound to the membership that it started with."""

    __tablename__ = "device_sessions"

    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), index=True
    )
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    device_name: Mapped[str | None]
    status: Mapped[DeviceSessionStatus] = mapped_column(default="active")
    last_used_token_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), index=True
    )
    #: The token that was exchanged for this one; None for the first token of a session.
    predecessor_hash: Mapped[str | None]


class PasswordReset(Base):
    __tablename__ = "password_resets"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """The attempts in one fixed window, stored here so that a limit holds across workers."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
