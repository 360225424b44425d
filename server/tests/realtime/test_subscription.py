import asyncio
from dataclasses import replace
from uuid import uuid4

from alongside.auth.caller import Caller
from alongside.realtime.hub import Subscription
from alongside.sync.cursor import encode_cursor


def test_slow_socket_gets_only_the_latest_cursor():
    caller = Caller(
        uuid4(), uuid4(), "leader", uuid4(), role_change_count=0, sync_epoch=uuid4(), last_version=1
    )
    subscription = Subscription(caller)

    for version in (2, 3, 4):
        subscription.update_caller(replace(caller, last_version=version))

    assert asyncio.run(subscription.wait_for_cursor()) == encode_cursor(caller, 4)
