"""Failed attempts. Each commits its transaction, so that `limit_failures` counts it."""

from alongside.errors import ForbiddenError, InvalidInputError, UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"
    commits_transaction = True


class IncorrectPasswordError(ForbiddenError):
    """A signed-in member's password check failed. A 401 would end the session in the app."""

    code = "incorrect_password"
    commits_transaction = True


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"
    commits_transaction = True
