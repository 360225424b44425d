"""The console's cookies. The `__Host-` prefix stops a sibling subdomain from setting them."""

from fastapi import Response

SESSION_COOKIE = "__Host-console_session"
CSRF_COOKIE = "__Host-console_csrf"


def set_cookie(response: Response, name: str, value: str) -> None:
    """Set a cookie that lasts until the browser closes."""
    response.set_cookie(name, value, secure=True, httponly=True, samesite="lax")


def delete_cookie(response: Response, name: str) -> None:
    response.delete_cookie(name, secure=True, httponly=True, samesite="lax")
