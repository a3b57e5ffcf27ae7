from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect


@contextmanager
def open_socket(client, user, *topics):
    with client.websocket_connect("/socket") as socket:
        socket.send_json({"type": "authenticate", "token": user.token})
        assert socket.receive_json() == {"type": "ready"}
        for topic in topics:
            assert request_subscription(socket, topic) == "subscribed"
        yield socket


def request_subscription(socket, topic):
    socket.send_json({"type": "subscribe", "topic": topic})
    return socket.receive_json()["type"]


def receive_pending_events(socket):
    """Return the events sent so far: they all arrive before the answer to a ping."""
    socket.send_json({"type": "ping"})
    return list(iter(socket.receive_json, {"type": "pong"}))


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as closed:
        socket.receive_json()
    return closed.value.code
