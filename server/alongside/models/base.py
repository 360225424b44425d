from datetime import datetime
from typing import Any, ClassVar, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, ForeignKey, Index, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, declared_attr, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        Literal: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class ChurchEntity(Entity):
    __abstract__ = True

    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"), sort_order=-1)


class VersionedEntity(ChurchEntity):
    """A row that a pull returns. `ChurchWriter` assigns its `row_version` on every change."""

    __abstract__ = True

    row_version: Mapped[int] = mapped_column(BigInteger)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index, ...]:
        return (Index(None, "church_id", "row_version"),)


class SyncedEntity(VersionedEntity):
    """A row that a push can write."""

    __abstract__ = True

    # The church and the author of a pushed row come from the session, and are never deleted, so
    # they have no foreign key. The checks would add a third to a push's time in PostgreSQL.
    church_id: Mapped[UUID] = mapped_column(sort_order=-1)
    #: The time, in epoch milliseconds, of the write that last set each field.
    field_times: Mapped[dict[str, int]] = mapped_column(JSONB)
