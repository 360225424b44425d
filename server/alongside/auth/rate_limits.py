"""Fixed-window rate limits. The counters are in PostgreSQL, so a limit holds across workers.

Counting locks the counter until the transaction ends, so concurrent attempts cannot exceed a
limit. To avoid deadlocks, count before taking any other lock.
"""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from alongside.auth.credentials import hash_token
from alongside.clock import get_current_time
from alongside.errors import ApiError
from alongside.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


SIGN_IN_LIMIT = RateLimit("failed sign-ins", 10, timedelta(minutes=15))
PASSWORD_CONFIRMATION_LIMIT = RateLimit("incorrect passwords", 10, timedelta(minutes=15))
INVITE_CODE_LIMIT = RateLimit("invalid invite codes", 20, timedelta(minutes=15))
RESET_CODE_LIMIT = RateLimit("invalid reset codes", 20, timedelta(minutes=15))
RESET_CLIENT_LIMIT = RateLimit("reset requests per client address", 30, timedelta(hours=1))
RESET_RECIPIENT_LIMIT = RateLimit("reset requests per email", 5, timedelta(hours=1))


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit: RateLimit, retry_after_seconds: int) -> None:
        super().__init__(f"{limit.name} must be <= {limit.max_attempts} in {limit.window}")
        self.headers = {"Retry-After": str(retry_after_seconds)}


def count_attempt(session: Session, limit: RateLimit, *key_parts: str) -> None:
    """Count one attempt for `key_parts`, and raise `RateLimitedError` if it exceeds `limit`."""
    now = get_current_time()
    is_window_open = RateLimitCounter.expires_at > now
    new_expiry = now + limit.window
    attempt_count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key_hash=_hash_key(limit, key_parts), attempt_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_window_open, RateLimitCounter.attempt_count), else_=0)
                + 1,
                "expires_at": case((is_window_open, RateLimitCounter.expires_at), else_=new_expiry),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    ).one()
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(limit, math.ceil((expires_at - now).total_seconds()))


@contextmanager
def limit_failures(session: Session, limit: RateLimit, *key_parts: str) -> Iterator[None]:
    """Count the block as an attempt if it raises an error that has `commits_transaction`."""
    count_attempt(session, limit, *key_parts)
    yield
    session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == _hash_key(limit, key_parts))
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


def delete_expired_counters(session: Session) -> None:
    expired_keys = (
        select(RateLimitCounter.key_hash)
        .where(RateLimitCounter.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash.in_(expired_keys)))


def normalize_client_address(client_address: str) -> str:
    """Return an IPv6 address as its /64 network, all of which one subscriber controls."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def _hash_key(limit: RateLimit, key_parts: tuple[str, ...]) -> str:
    return hash_token("\0".join((limit.name, *key_parts)))
