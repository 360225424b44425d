"""The ids that a push must not apply again: accepted mutations and erased rows."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.models import AppliedMutation, Removal
from alongside.sync.statements import build_array_elements, encode_json

_AUTHOR_ID = bindparam("author_id", type_=Uuid)

# ON CONFLICT always probes the whole key. A SELECT can be planned to scan all of a member's ids.
_CLAIM_STATEMENT = (
    insert(AppliedMutation)
    .from_select(["member_id", "mutation_id"], select(_AUTHOR_ID, build_array_elements("ids")))
    .on_conflict_do_nothing()
    .returning(AppliedMutation.mutation_id)
)
_RELEASE_STATEMENT = delete(AppliedMutation).where(
    AppliedMutation.member_id == _AUTHOR_ID, AppliedMutation.mutation_id == bindparam("id")
)
_ERASED_STATEMENT = select(Removal.row_id).where(
    Removal.church_id == bindparam("church_id"), Removal.erased
)


def claim_mutation_ids(session: Session, actor: Actor, mutation_ids: Collection[str]) -> set[str]:
    """Record `mutation_ids` as applied, and return those that were not recorded before."""
    parameters = {"author_id": actor.member_id, "ids": encode_json(mutation_ids)}
    return set(session.connection().scalars(_CLAIM_STATEMENT, parameters).all())


def release_mutation_ids(session: Session, actor: Actor, mutation_ids: Collection[str]) -> None:
    """Undo the claim of rejected mutations, so that they can be retried."""
    if mutation_ids:
        parameters = [{"author_id": actor.member_id, "id": item} for item in mutation_ids]
        session.connection().execute(_RELEASE_STATEMENT, parameters)


def list_erased_ids(session: Session, church_id: UUID) -> set[UUID]:
    return set(session.scalars(_ERASED_STATEMENT, {"church_id": church_id}).all())
