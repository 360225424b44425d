from datetime import timedelta
from uuid import UUID

import jwt
import pytest
from sqlalchemy import update

from alongside.auth.access_tokens import ALGORITHM, load_signing_key
from alongside.clock import get_current_time
from alongside.models import DeviceSession
from tests.auth.anonymous_client import build_device_client, get_error


def refresh_device(anonymous, device):
    return build_device_client(device, anonymous.refresh_tokens(device.refresh_token))


def test_refresh_returns_new_tokens_that_work(anonymous, leader):
    refreshed = refresh_device(anonymous, leader)

    assert refreshed.refresh_token != leader.refresh_token
    assert refreshed.request("GET", "/me").status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(anonymous, leader):
    refresh_device(anonymous, leader)

    retried = refresh_device(anonymous, leader)

    assert anonymous.refresh_tokens(retried.refresh_token).status_code == 200


def test_reuse_after_the_successor_was_used_ends_the_session(anonymous, leader):
    latest = refresh_device(anonymous, refresh_device(anonymous, leader))

    response = anonymous.refresh_tokens(leader.refresh_token)

    assert get_error(response) == (401, "invalid_token")
    assert get_error(anonymous.refresh_tokens(latest.refresh_token)) == (401, "invalid_token")


def test_unknown_refresh_token_is_rejected(anonymous):
    assert get_error(anonymous.refresh_tokens("unknown")) == (401, "invalid_token")


def test_session_expires_after_ninety_idle_days(anonymous, leader, session):
    session.execute(
        update(DeviceSession)
        .where(DeviceSession.member_id == UUID(leader.id))
        .values(refreshed_at=get_current_time() - timedelta(days=91))
    )
    session.commit()

    assert get_error(anonymous.refresh_tokens(leader.refresh_token)) == (401, "invalid_token")


@pytest.mark.parametrize("changed_claims", [{"exp": 1}, {"aud": "other"}, {"sub": "not-a-uuid"}])
def test_access_token_with_an_invalid_claim_is_rejected(app, leader, changed_claims):
    key = load_signing_key(app.state.settings)
    claims = jwt.decode(leader.access_token, key, [ALGORITHM], audience="api")
    leader.access_token = jwt.encode(claims | changed_claims, key, ALGORITHM)

    assert get_error(leader.request("GET", "/me")) == (401, "invalid_token")


def test_access_token_with_an_invalid_signature_is_rejected(leader, volunteer):
    content = leader.access_token.rpartition(".")[0]
    signature = volunteer.access_token.rpartition(".")[2]
    leader.access_token = f"{content}.{signature}"

    assert get_error(leader.request("GET", "/me")) == (401, "invalid_token")


def test_sign_out_invalidates_both_tokens(anonymous, leader):
    anonymous.sign_out(leader.refresh_token)

    assert get_error(leader.request("GET", "/me")) == (401, "invalid_token")
    assert get_error(anonymous.refresh_tokens(leader.refresh_token)) == (401, "invalid_token")


def test_sign_out_keeps_other_devices_signed_in(anonymous, leader):
    other_device = build_device_client(leader, anonymous.sign_in(leader.email))

    anonymous.sign_out(leader.refresh_token)

    assert other_device.request("GET", "/me").status_code == 200


def test_sign_out_accepts_an_unknown_token(anonymous):
    assert anonymous.sign_out("unknown").status_code == 204
