"""The query parameters of the People page, and the people that they select."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, StringConstraints
from sqlalchemy import ColumnElement, and_, select

from alongside.auth.caller import Actor
from alongside.models import Enrollment, Member, Person
from alongside.people.service import build_search_condition
from alongside.schemas import Text
from alongside.sync.scope import build_scope_condition

# A form submits an unset filter as an empty string.
EMPTY_AS_NONE = BeforeValidator(lambda value: value or None)
OptionalId = Annotated[UUID | None, EMPTY_AS_NONE]


class PeopleFilters(BaseModel):
    search: Annotated[Text, StringConstraints(max_length=200)] = ""
    assignee: Annotated[UUID | Literal["none"] | None, EMPTY_AS_NONE] = None
    category: OptionalId = None
    home_group: OptionalId = None
    department: OptionalId = None
    #: The id of a step, or of a pipeline for any of its steps.
    step: OptionalId = None

    @property
    def has_selection(self) -> bool:
        return any(self.model_dump(exclude={"search"}).values())

    @property
    def is_active(self) -> bool:
        return bool(self.search) or self.has_selection

    def build_condition(self, actor: Actor) -> ColumnElement[bool]:
        conditions = [build_search_condition(self.search)]
        if self.assignee == "none":
            active_ids = select(Member.id).where(
                build_scope_condition(Member, actor), Member.active
            )
            conditions.append(Person.assignee_id.is_(None) | Person.assignee_id.not_in(active_ids))
        elif self.assignee:
            conditions.append(Person.assignee_id == self.assignee)
        if self.category:
            conditions.append(Person.category_ids.contains([self.category]))
        if self.home_group:
            conditions.append(Person.home_group_id == self.home_group)
        if self.department:
            conditions.append(Person.department_id == self.department)
        if self.step:
            enrolled_ids = select(Enrollment.person_id).where(
                Enrollment.church_id == actor.church_id,
                Enrollment.status == "active",
                (Enrollment.step_id == self.step) | (Enrollment.pipeline_id == self.step),
            )
            conditions.append(Person.id.in_(enrolled_ids))
        return and_(*conditions)
