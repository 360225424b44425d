from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import SyncedEntity


class Classification(SyncedEntity):
    __abstract__ = True

    name: Mapped[str]
    archived: Mapped[bool]


class Category(Classification):
    __tablename__ = "categories"


class HomeGroup(Classification):
    __tablename__ = "home_groups"


class Department(Classification):
    __tablename__ = "departments"


class Person(SyncedEntity):
    __tablename__ = "people"

    first_name: Mapped[str]
    last_name: Mapped[str | None]
    #: The full name after `normalize_search_text`, for searching and sorting.
    search_name: Mapped[str] = mapped_column(Text(collation="C"))
    phone: Mapped[str | None]
    social_handle: Mapped[str | None]
    social_network: Mapped[str | None]
    email: Mapped[str | None]
    photo_key: Mapped[str | None]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    category_ids: Mapped[list[UUID]]
    home_group_id: Mapped[UUID | None] = mapped_column(ForeignKey("home_groups.id"))
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"))
    device_contact_id: Mapped[str | None]
    pinned_note: Mapped[str | None]
    snoozed_until: Mapped[date | None]
    #: Whether the person came from a bulk import, and so is not a new encounter.
    imported: Mapped[bool]
    #: None for a spreadsheet import, whose author would otherwise keep access as a volunteer.
    created_by: Mapped[UUID | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]


Index(None, Person.church_id, Person.search_name, Person.id)
Index("ix_people_deleted", Person.church_id, postgresql_where=text("deleted"))


class PersonEntity(SyncedEntity):
    """A row that belongs to one person and has that person's scope."""

    __abstract__ = True

    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"), index=True)
