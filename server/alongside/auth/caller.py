from dataclasses import dataclass
from uuid import UUID

from alongside.errors import ForbiddenError
from alongside.models import Role


@dataclass(frozen=True)
class Actor:
    """The active member on whose behalf a service reads or writes."""

    member_id: UUID
    church_id: UUID
    role: Role

    @property
    def is_manager(self) -> bool:
        """Whether the member is a leader or staff, who see and manage the whole church."""
        return self.role != "volunteer"

    def require_manager(self) -> None:
        if not self.is_manager:
            raise ForbiddenError("role must be leader or staff, received volunteer")

    def require_leader(self) -> None:
        if self.role != "leader":
            raise ForbiddenError(f"role must be leader, received {self.role}")


@dataclass(frozen=True)
class Caller(Actor):
    """An authenticated actor, with the church's sync state from the same snapshot as the role."""

    device_session_id: UUID
    role_change_count: int
    sync_epoch: UUID
    last_version: int
