from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from alongside.clock import get_current_time
from alongside.models.base import Base

MediaKind = Literal["photo", "voice"]


class MediaFile(Base):
    __tablename__ = "media_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"))
    #: None marks the file as discarded: it is never served, and is deleted from the disk after
    #: the transaction that discarded it has committed.
    person_id: Mapped[UUID | None] = mapped_column(ForeignKey("people.id", ondelete="SET NULL"))
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


Index(None, MediaFile.person_id)
