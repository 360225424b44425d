"""The ids that a push must not apply again: accepted mutations and erased rows."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, func, insert, select
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.models import AppliedMutation, Removal

_MEMBER_ID = bindparam("author_id", type_=Uuid)
_MUTATION_IDS = bindparam("mutation_ids", type_=ARRAY(Text))

_SELECT_APPLIED = select(AppliedMutation.mutation_id).where(
    AppliedMutation.member_id == _MEMBER_ID, AppliedMutation.mutation_id == any_(_MUTATION_IDS)
)
_INSERT_APPLIED = insert(AppliedMutation).from_select(
    ["member_id", "mutation_id"], select(_MEMBER_ID, func.unnest(_MUTATION_IDS))
)


def find_applied_ids(session: Session, actor: Actor, mutation_ids: Collection[str]) -> set[str]:
    parameters = {"author_id": actor.member_id, "mutation_ids": list(mutation_ids)}
    return set(session.scalars(_SELECT_APPLIED, parameters))


def record_applied_ids(session: Session, actor: Actor, mutation_ids: Collection[str]) -> None:
    parameters = {"author_id": actor.member_id, "mutation_ids": list(mutation_ids)}
    session.connection().execute(_INSERT_APPLIED, parameters)


def list_erased_ids(session: Session, church_id: UUID) -> set[UUID]:
    statement = select(Removal.row_id).where(Removal.church_id == church_id, Removal.erased)
    return set(session.scalars(statement))
