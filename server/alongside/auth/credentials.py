"""Generation and hashing of passwords, refresh tokens and e-mailed codes."""

import hashlib
import re
import secrets
import threading
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Omits 0, 1, I and O, which are easy to confuse. 12 characters hold 60 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"

_password_hasher = PasswordHasher()
# Each Argon2 hash allocates 64 MB, so this bounds a worker's memory during a burst of sign-ins.
_hashing_semaphore = threading.Semaphore(2)


def hash_password(password: str) -> str:
    """Return the Argon2 hash of `password`. This blocks: never call it on the event loop."""
    with _hashing_semaphore:
        return _password_hasher.hash(password)


def verify_password(password_hash: str | None, password: str) -> bool:
    """Return whether `password` matches. A `password_hash` of None fails in the same time."""
    expected_hash = password_hash or _get_placeholder_hash()
    try:
        with _hashing_semaphore:
            return _password_hasher.verify(expected_hash, password)
    except VerifyMismatchError:
        return False


@cache
def _get_placeholder_hash() -> str:
    return hash_password(generate_token())


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def generate_code() -> str:
    """Return a random invite or reset code in the format XXXX-XXXX-XXXX."""
    return "-".join("".join(secrets.choice(CODE_ALPHABET) for _ in range(4)) for _ in range(3))


def hash_code(code: str) -> str:
    """Return the hash of `code`, ignoring case, spaces and hyphens."""
    return hash_token(re.sub(r"[\W_]", "", code).upper())
