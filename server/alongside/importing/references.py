"""Resolves the names in a row to the church's members, steps and classifications."""

from collections import Counter
from functools import lru_cache
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.models import Member, Pipeline, Step
from alongside.people.search_text import normalize_search_text
from alongside.sync.rows import CategoryRow, ClassificationRow, DepartmentRow, HomeGroupRow
from alongside.sync.scope import select_visible

CLASSIFICATION_ROW_TYPES: list[type[ClassificationRow]] = [CategoryRow, HomeGroupRow, DepartmentRow]


class ReferenceResolver:
    """Compares names without case or accents."""

    def __init__(self, session: Session, actor: Actor) -> None:
        # The same few names recur on every row.
        self._build_classification_key = lru_cache(_build_classification_key)
        self._member_ids = _load_member_ids(session, actor)
        self._steps = _load_steps(session, actor)
        self._classification_ids = {
            row_type: _load_classification_ids(session, actor, row_type)
            for row_type in CLASSIFICATION_ROW_TYPES
        }
        #: The names that matched no classification, by the id that each is to be created with.
        self.new_classifications: dict[type[ClassificationRow], dict[UUID, str]] = {}

    def find_member_id(self, name_or_email: str) -> UUID | None:
        return self._member_ids.get(normalize_search_text(name_or_email))

    def find_step(self, pipeline_and_step: str) -> Step | None:
        return self._steps.get(_build_step_key(pipeline_and_step))

    def resolve_classification(self, row_type: type[ClassificationRow], name: str) -> UUID | None:
        """Return the id of the classification `name`, allocating one if it does not exist."""
        if not name:
            return None
        ids_by_key = self._classification_ids[row_type]
        key = self._build_classification_key(name)
        if key not in ids_by_key:
            ids_by_key[key] = uuid4()
            self.new_classifications.setdefault(row_type, {})[ids_by_key[key]] = name
        return ids_by_key[key]


def _load_member_ids(session: Session, actor: Actor) -> dict[str, UUID]:
    """Omit a name that two members share: the wrong one would gain access to the person."""
    entries = {
        (normalize_search_text(text), member.id)
        for member in session.scalars(select_visible(Member, actor).where(Member.active))
        for text in (member.display_name, member.email)
    }
    key_counts = Counter(key for key, _ in entries)
    return {key: member_id for key, member_id in entries if key and key_counts[key] == 1}


def _load_steps(session: Session, actor: Actor) -> dict[str, Step]:
    statement = (
        select_visible(Step, actor)
        .add_columns(Pipeline.name)
        .join(Pipeline, Pipeline.id == Step.pipeline_id)
        .where(~Step.archived, ~Pipeline.archived)
    )
    return {
        _build_step_key(f"{pipeline_name}:{step.name}"): step
        for step, pipeline_name in session.execute(statement)
    }


def _build_step_key(pipeline_and_step: str) -> str:
    return ":".join(normalize_search_text(part) for part in pipeline_and_step.split(":"))


def _build_classification_key(name: str) -> str:
    return normalize_search_text(name).rstrip(".")


def _load_classification_ids(
    session: Session, actor: Actor, row_type: type[ClassificationRow]
) -> dict[str, UUID]:
    rows = map(row_type.from_model, session.scalars(select_visible(row_type.model, actor)))
    # Archived rows come first, so that a current row with the same name replaces them.
    ordered_rows = sorted(rows, key=lambda row: not row.archived)
    return {_build_classification_key(row.name): row.id for row in ordered_rows}
