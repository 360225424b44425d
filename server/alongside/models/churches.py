from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from alongside.clock import get_current_time
from alongside.models.base import ChurchEntity, Entity, VersionedEntity

Role = Literal["leader", "staff", "volunteer"]


class Church(Entity):
    __tablename__ = "churches"

    name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    row_version: Mapped[int] = mapped_column(BigInteger, default=1)
    #: The highest `row_version` assigned in this church. Locking this row serializes writers.
    last_version: Mapped[int] = mapped_column(BigInteger, default=1)
    #: Part of every cursor; changing it makes every device pull from the beginning.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)


class Member(VersionedEntity):
    __tablename__ = "members"

    #: The member's account, or None once the member has deleted it.
    auth_uid: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"), index=True)
    display_name: Mapped[str]
    email: Mapped[str]
    role: Mapped[Role]
    #: Part of the member's cursor, so that a role change resets their pull even if it is undone.
    role_change_count: Mapped[int] = mapped_column(default=0)
    active: Mapped[bool] = mapped_column(default=True)


Index("uq_members_active_auth_uid", Member.auth_uid, unique=True, postgresql_where=text("active"))


class Invite(ChurchEntity):
    """An open invite. Accepting or revoking it deletes the row."""

    __tablename__ = "invites"

    email: Mapped[str]
    role: Mapped[Role]
    code_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    #: The member who issued the current code, or None for the command line.
    invited_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    #: When the SMTP server accepted the e-mail with the current code; None if it has not.
    sent_at: Mapped[datetime | None]


Index("uq_invites_church_id_email", Invite.church_id, Invite.email, unique=True)
