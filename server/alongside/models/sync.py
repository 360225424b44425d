from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import Base, VersionedEntity


class AppliedMutation(Base):
    """An accepted mutation. Ids are unique per member, so nobody can suppress another's write."""

    __tablename__ = "applied_mutations"

    member_id: Mapped[UUID] = mapped_column(primary_key=True)
    mutation_id: Mapped[str] = mapped_column(primary_key=True)


class Removal(VersionedEntity):
    """Tells devices to delete a row, for as long as the row is out of their member's scope."""

    __tablename__ = "removals"

    #: The table's name on the wire.
    table_name: Mapped[str]
    row_id: Mapped[UUID]
    #: The member who lost access, or None for every member.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    #: Whether the row was erased, after which its id can never be written again.
    erased: Mapped[bool] = mapped_column(default=False)


Index("ix_removals_erased", Removal.church_id, postgresql_where=text("erased"))


class FormerAssignment(Base):
    """When a member last stopped being a person's assignee, which bounds their late entries."""

    __tablename__ = "former_assignments"

    person_id: Mapped[UUID] = mapped_column(
        ForeignKey("people.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    ended_at: Mapped[datetime]
