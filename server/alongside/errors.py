"""Typed errors. Each carries the HTTP status and the `code` that the app translates."""

from collections.abc import Mapping


class ApiError(Exception):
    status_code: int
    code: str
    headers: Mapping[str, str] | None = None
    #: Whether the request's transaction commits although the request fails.
    commits_transaction = False

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        if code is not None:
            self.code = code


class UnauthorizedError(ApiError):
    status_code = 401
    code = "invalid_token"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NoMembershipError(ForbiddenError):
    code = "no_membership"

    def __init__(self) -> None:
        super().__init__("the account has no active membership")


class NotFoundError(ApiError):
    """The row does not exist or is out of the caller's scope; the two are indistinguishable."""

    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class ErasedError(ApiError):
    status_code = 410
    code = "erased"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
