from pinward.realtime.schemas import Event
from tests.support.sockets import (
    open_socket,
    receive_close_code,
    receive_pending_events,
    request_subscription,
)


def test_invalid_token_closes_the_socket_as_signed_out(client):
    with client.websocket_connect("/socket") as socket:
        socket.send_json({"type": "authenticate", "token": "not-a-token"})

        assert receive_close_code(socket) == 4401


def test_subscribing_before_authenticating_closes_the_socket(client, course):
    with client.websocket_connect("/socket") as socket:
        socket.send_json({"type": "subscribe", "topic": f"course:{course.id}"})

        assert receive_close_code(socket) == 1008


def test_binary_frame_closes_the_socket(client, golfer):
    with open_socket(client, golfer) as socket:
        socket.send_bytes(b"\x00")

        assert receive_close_code(socket) == 1008


def test_sign_out_closes_the_sessions_socket(client, golfer):
    with open_socket(client, golfer) as socket:
        client.post("/auth/sign-out", headers=golfer.headers)

        assert receive_close_code(socket) == 4401


def test_another_users_topic_is_refused(client, golfer, other_golfer):
    with open_socket(client, golfer) as socket:
        assert request_subscription(socket, f"user:{other_golfer.id}") == "refused"


def test_unsubscribed_topic_sends_no_events(client, storage, course, golfer):
    topic = f"course:{course.id}"
    with open_socket(client, golfer, topic) as socket:
        socket.send_json({"type": "unsubscribe", "topic": topic})
        receive_pending_events(socket)
        with storage.open_transaction() as transaction:
            transaction.publish_event(Event(topic=topic))

        assert receive_pending_events(socket) == []
