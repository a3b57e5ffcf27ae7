import json

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from dev.backend.processes import wait_until
from pinward.realtime.connection import MAX_MESSAGE_BYTES
from pinward.users.models import User
from tests.support.factories import sign_in

pytestmark = pytest.mark.outage

# Enough to reach both server processes and several pooled connections.
REQUEST_COUNT = 20


def collect_statuses(client, user, path):
    headers = user.headers | {"Connection": "close"}
    return {client.get(path, headers=headers).status_code for _ in range(REQUEST_COUNT)}


def has_user(storage, user_id):
    with storage.open_transaction() as transaction:
        return transaction.session.get(User, user_id) is not None


def connect_socket(deployment):
    return connect(f"{deployment.url.replace('http', 'ws')}/socket", proxy=None)


def test_mysql_outage_gives_503(deployment, client, golfer):
    deployment.processes["mysql"].kill()

    assert collect_statuses(client, golfer, "/rounds/active") == {503}


def test_requests_succeed_as_soon_as_mysql_is_back(deployment, client, golfer):
    collect_statuses(client, golfer, "/rounds/active")

    deployment.processes["mysql"].kill()
    deployment.processes["mysql"].start()

    assert collect_statuses(client, golfer, "/rounds/active") == {200}


def test_mysql_outage_tells_a_socket_to_reconnect(deployment, golfer):
    deployment.processes["mysql"].kill()

    with connect_socket(deployment) as socket:
        socket.send(json.dumps({"type": "authenticate", "token": golfer.token}))
        with pytest.raises(ConnectionClosed) as closed:
            socket.recv(timeout=30)

    assert closed.value.rcvd.code == 1013


def test_worker_does_the_work_that_arrived_while_it_was_stopped(deployment, client, runtime):
    user = sign_in(runtime, "leaving@example.com")
    deployment.processes["worker"].kill()
    client.delete("/me", headers=user.headers).raise_for_status()

    deployment.processes["worker"].start()

    wait_until(lambda: not has_user(runtime.storage, user.id), "the worker purged the account")


def test_oversized_socket_message_closes_the_socket(deployment):
    with connect_socket(deployment) as socket:
        socket.send("a" * (MAX_MESSAGE_BYTES + 1))
        with pytest.raises(ConnectionClosed) as closed:
            socket.recv(timeout=30)

    assert closed.value.rcvd.code == 1009
