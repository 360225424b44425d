"""The names behind the ids that a person's rows reference."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.console.translation import Translator
from alongside.models import Category, Classification, Department, HomeGroup, Member, Pipeline, Step
from alongside.people.search_text import normalize_search_text
from alongside.sync.scope import select_visible

IdT = TypeVar("IdT")


class ChurchNames:
    """Each mapping is keyed by id, in display order."""

    def __init__(self, session: Session, actor: Actor, translator: Translator) -> None:
        members = session.scalars(select_visible(Member, actor)).all()
        former_member = translator.translate("member.former")
        self.members = {
            member.id: member.display_name if member.auth_uid else former_member
            for member in members
        }
        self.active_members = sort_by_name(
            {member.id: member.display_name for member in members if member.active}
        )
        self.categories = _load_classification_names(session, actor, Category)
        self.home_groups = _load_classification_names(session, actor, HomeGroup)
        self.departments = _load_classification_names(session, actor, Department)

        self.steps_by_pipeline = load_steps_by_pipeline(session, actor)
        self.pipelines = {pipeline.id: pipeline.name for pipeline in self.steps_by_pipeline}
        self.steps = {step.id: step for steps in self.steps_by_pipeline.values() for step in steps}

    def list_category_names(self, category_ids: list[UUID]) -> list[str]:
        return [name for row_id, name in self.categories.items() if row_id in category_ids]

    def merge_names(self) -> dict[UUID, str]:
        step_names = {step_id: step.name for step_id, step in self.steps.items()}
        classification_names = self.categories | self.home_groups | self.departments
        return self.members | classification_names | self.pipelines | step_names


def load_steps_by_pipeline(session: Session, actor: Actor) -> dict[Pipeline, list[Step]]:
    pipelines = select_visible(Pipeline, actor).order_by(Pipeline.order, Pipeline.id)
    steps = session.scalars(select_visible(Step, actor).order_by(Step.order, Step.id)).all()
    return {
        pipeline: [step for step in steps if step.pipeline_id == pipeline.id]
        for pipeline in session.scalars(pipelines)
    }


def _load_classification_names(
    session: Session, actor: Actor, model: type[Classification]
) -> dict[UUID, str]:
    return sort_by_name({row.id: row.name for row in session.scalars(select_visible(model, actor))})


def sort_by_name(names_by_id: dict[IdT, str]) -> dict[IdT, str]:
    return dict(sorted(names_by_id.items(), key=lambda item: normalize_search_text(item[1])))
