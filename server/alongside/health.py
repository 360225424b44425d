from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from alongside.dependencies import SessionDependency
from alongside.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def check_health(session: SessionDependency) -> Health:
    """Answer 200 when the database is reachable, and 503 otherwise."""
    session.execute(select(1))
    return Health()
