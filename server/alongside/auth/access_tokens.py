"""Access tokens name a device session only, so a role change or a revocation applies at once."""

from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt

from alongside.clock import get_current_time
from alongside.config import Settings
from alongside.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
AUDIENCE = "api"

_load_key = cache(jwt.Key.load)


def load_signing_key(settings: Settings) -> jwt.Key:
    return _load_key(settings.jwt_secret.get_secret_value(), ALGORITHM)


def encode_access_token(settings: Settings, device_session_id: UUID) -> str:
    claims = {
        "sub": str(device_session_id),
        "aud": AUDIENCE,
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_access_token(settings: Settings, access_token: str) -> UUID:
    """Return the id of the device session that `access_token` names."""
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(settings),
            [ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "exp"]},
        )
        return UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError("the access token is invalid or expired") from error
