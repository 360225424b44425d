import pytest

from tests.auth.anonymous_client import AnonymousClient


@pytest.fixture
def anonymous(app):
    return AnonymousClient(app)
