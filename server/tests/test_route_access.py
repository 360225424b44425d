"""Who may call each route. The ids in a path name rows that belong to a second volunteer."""

import pytest
from fastapi.routing import iter_route_contexts
from starlette.routing import Mount

from tests.route_calls import call_route, create_caller

CALLERS = ["anonymous", "volunteer", "staff", "leader", "deactivated", "other_church"]

#: The console redirects a refused caller to its sign-in page.
SIGN_IN = "/console/sign-in"
CONSOLE_PAGE = (SIGN_IN, SIGN_IN, 200, 200, SIGN_IN, 200)
CONSOLE_PERSON_PAGE = (SIGN_IN, SIGN_IN, 200, 200, SIGN_IN, 404)
CONSOLE_REDIRECT = (SIGN_IN, SIGN_IN, 303, 303, SIGN_IN, 303)

#: The expected outcome for each of `CALLERS`.
EXPECTED_OUTCOMES = {
    "GET /health": (200,) * 6,
    "GET /openapi.json": (200,) * 6,
    "POST /auth/sign-in": (401, 200, 200, 200, 200, 200),
    "POST /auth/refresh": (401, 200, 200, 200, 403, 200),
    "POST /auth/sign-out": (204,) * 6,
    "POST /auth/accept-invite": (422,) * 6,
    "POST /auth/request-password-reset": (204,) * 6,
    "POST /auth/reset-password": (422,) * 6,
    "POST /auth/change-password": (401, 204, 204, 204, 403, 204),
    "GET /me": (401, 200, 200, 200, 403, 200),
    "PATCH /me": (401, 200, 200, 200, 403, 200),
    "POST /me/delete": (401, 204, 204, 204, 403, 409),
    "PATCH /church": (401, 403, 200, 200, 403, 200),
    "PATCH /members/{member_id}": (401, 403, 200, 200, 403, 404),
    "GET /members/{member_id}/devices": (401, 403, 200, 200, 403, 404),
    "DELETE /devices/{device_id}": (401, 403, 204, 204, 403, 404),
    "GET /invites": (401, 403, 200, 200, 403, 200),
    "POST /invites": (401, 403, 201, 201, 403, 201),
    "POST /invites/{invite_id}/resend": (401, 403, 200, 200, 403, 404),
    "DELETE /invites/{invite_id}": (401, 403, 204, 204, 403, 404),
    "GET /people": (401, 200, 200, 200, 403, 200),
    "GET /people/{id}": (401, 404, 200, 200, 403, 404),
    "POST /people/{id}/erase": (401, 404, 204, 204, 403, 404),
    "POST /sync/push": (401, 200, 200, 200, 403, 200),
    "GET /sync/pull": (401, 200, 200, 200, 403, 200),
    "POST /media": (401, 404, 200, 200, 403, 404),
    "GET /media/{key}": (401, 404, 200, 200, 403, 404),
    "WEBSOCKET /ws": (4401, "pong", "pong", "pong", 4401, "pong"),
    "GET /console/sign-in": (200,) * 6,
    "POST /console/sign-in": (401, 403, 303, 303, 403, 303),
    "POST /console/sign-out": (SIGN_IN,) * 6,
    "GET /console/": CONSOLE_PAGE,
    "GET /console/audit": CONSOLE_PAGE,
    "GET /console/people": CONSOLE_PAGE,
    "GET /console/people/{person_id}": CONSOLE_PERSON_PAGE,
    "GET /console/people/{person_id}/export.json": CONSOLE_PERSON_PAGE,
    "GET /console/people/{person_id}/export.zip": CONSOLE_PERSON_PAGE,
    "GET /console/media/{key}": CONSOLE_PERSON_PAGE,
    "GET /console/deleted": CONSOLE_PAGE,
    "GET /console/deleted/{person_id}/erase": CONSOLE_PERSON_PAGE,
    "POST /console/deleted/{person_id}/erase": (SIGN_IN, SIGN_IN, 303, 303, SIGN_IN, 404),
    "POST /console/deleted/{person_id}/restore": (SIGN_IN, SIGN_IN, 303, 303, SIGN_IN, 404),
    "GET /console/import": CONSOLE_PAGE,
    "POST /console/import": CONSOLE_PAGE,
    "POST /console/import/columns": CONSOLE_PAGE,
    "POST /console/import/preview": CONSOLE_PAGE,
    "POST /console/import/confirm": CONSOLE_PAGE,
    "GET /console/import/columns": CONSOLE_REDIRECT,
    "GET /console/import/preview": CONSOLE_REDIRECT,
    "GET /console/import/confirm": CONSOLE_REDIRECT,
}


def list_routes(routes, prefix=""):
    for route in iter_route_contexts(routes):
        if isinstance(route.original_route, Mount):
            mounted_app = getattr(route.app, "app", route.app)
            yield from list_routes(getattr(mounted_app, "routes", []), prefix + route.path)
        else:
            methods = set(route.methods or ["WEBSOCKET"]) - {"HEAD"}
            yield from (f"{method} {prefix}{route.path_format}" for method in methods)


def test_every_route_has_a_row(app):
    assert set(list_routes(app.routes)) == set(EXPECTED_OUTCOMES)


@pytest.mark.parametrize("caller_kind", CALLERS)
@pytest.mark.parametrize("route", EXPECTED_OUTCOMES)
def test_route_outcome(leader, other_volunteer, route, caller_kind):
    caller = create_caller(caller_kind, leader)

    outcome = call_route(route, caller, leader, other_volunteer)

    assert outcome == EXPECTED_OUTCOMES[route][CALLERS.index(caller_kind)]
