"""The routes that need no access token, called from a client address of their own."""

import re
from dataclasses import replace
from ipaddress import IPv4Address
from itertools import count
from uuid import uuid4

from fastapi.testclient import TestClient

from dev.logins import TEST_PASSWORD

NEW_PASSWORD = "a-new-password"

_address_offsets = count()


class AnonymousClient(TestClient):
    """Calls `app` in process. Its address is unique, so that tests share no rate limit."""

    def __init__(self, app, address=None):
        address = address or str(IPv4Address("127.1.0.0") + next(_address_offsets))
        super().__init__(app, base_url="https://testserver", client=(address, 50000))

    def sign_in(self, email, password=TEST_PASSWORD, **fields):
        return self.post("/auth/sign-in", json={"email": email, "password": password, **fields})

    def refresh_tokens(self, refresh_token):
        return self.post("/auth/refresh", json={"refreshToken": refresh_token})

    def sign_out(self, refresh_token):
        return self.post("/auth/sign-out", json={"refreshToken": refresh_token})

    def accept_invite(self, invite_code, password=NEW_PASSWORD):
        body = {"inviteCode": invite_code, "displayName": "Noor", "password": password}
        return self.post("/auth/accept-invite", json=body)

    def request_password_reset(self, email, **options):
        return self.post("/auth/request-password-reset", json={"email": email}, **options)

    def reset_password(self, reset_code, password=NEW_PASSWORD):
        body = {"resetCode": reset_code, "password": password}
        return self.post("/auth/reset-password", json=body)


def build_email():
    return f"{uuid4().hex}@example.com"


def build_device_client(member, tokens_response):
    """Return a client for `member` that uses the tokens of `tokens_response`."""
    tokens = tokens_response.json()
    return replace(member, access_token=tokens["accessToken"], refresh_token=tokens["refreshToken"])


def get_error(response):
    return response.status_code, response.json()["code"]


def list_mail(mailer, recipient):
    return [mail for mail in mailer.sent_mail if mail.recipient == recipient]


def get_mailed_code(mailer, recipient):
    """Return the code in the latest e-mail to `recipient`."""
    body = list_mail(mailer, recipient)[-1].body
    return re.search(r"^\w{4}-\w{4}-\w{4}$", body, re.MULTILINE)[0]
