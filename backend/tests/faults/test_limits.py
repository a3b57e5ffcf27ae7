"""The limits in docs/limits.md."""

import asyncio
import socket
import threading
from contextlib import ExitStack

import anyio
import pytest
from fastapi.testclient import TestClient
from pydantic import MySQLDsn
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from dev.backend.processes import wait_until
from pinward import storage as storage_module
from pinward.app import MAX_BODY_BYTES, create_app
from pinward.errors import UnauthenticatedError
from pinward.pagination import MAX_PAGE_SIZE
from pinward.realtime import connection
from pinward.realtime.hub import MAX_SOCKETS_PER_USER
from tests.support.factories import create_course
from tests.support.sockets import (
    open_socket,
    receive_close_code,
    receive_pending_events,
    request_subscription,
)


def test_every_oversized_body_is_refused(application):
    scenario, operations = application

    def send_oversized_body(operation):
        request = scenario.build_request(operation) | {"body": "a" * MAX_BODY_BYTES}
        return scenario.send_request(operation, request).status_code

    operations = [item for item in operations if "body" in item.schema["properties"]]

    assert {send_oversized_body(operation) for operation in operations} == {413}


def test_body_with_an_oversized_length_is_refused_without_being_read(client):
    read_chunks = []

    def generate_chunks():
        read_chunks.append(b"{}")
        yield b"{}"

    headers = {"Content-Length": str(MAX_BODY_BYTES + 1), "Content-Type": "application/json"}
    response = client.post("/auth/code", content=generate_chunks(), headers=headers)

    assert (response.status_code, read_chunks) == (413, [])


def test_oversized_body_without_a_length_is_refused(client):
    chunks = (b" " * MAX_BODY_BYTES for _ in range(2))

    assert client.post("/auth/code", content=chunks).status_code == 413


@pytest.mark.parametrize(
    "content",
    [b"[" * 100_000, b'{"email": ' + b"9" * 100_000 + b"}", b"\xff\xfe\x00", b'{"e'],
    ids=["deep nesting", "long number", "invalid encoding", "truncation"],
)
def test_malformed_json_is_refused(client, content):
    headers = {"Content-Type": "application/json"}

    assert client.post("/auth/code", content=content, headers=headers).status_code in (400, 422)


def test_every_oversized_page_is_refused(scenario, operations):
    def request_oversized_page(operation):
        request = scenario.build_request(operation)
        request["query"]["limit"] = MAX_PAGE_SIZE + 1
        return scenario.send_request(operation, request).status_code

    operations = [item for item in operations if "cursor" in scenario.build_request(item)["query"]]

    assert {request_oversized_page(operation) for operation in operations} == {422}


@pytest.mark.parametrize(
    ("route", "field", "limit"),
    [
        ("PUT /rounds/{round_id}/scores", "scores", 72),
        ("POST /rounds/{round_id}/shots", "shots", 100),
        ("POST /courses/{course_id}/pins", "placements", 100),
    ],
)
def test_write_with_too_many_items_is_refused(scenario, operations, route, field, limit):
    [operation] = [item for item in operations if item.name == route]
    request = scenario.build_request(operation)
    request["body"][field] *= limit + 1

    assert f"at most {limit} items" in scenario.send_request(operation, request).json()["message"]


@pytest.fixture
def golfer_sockets(client, golfer):
    """As many sockets as one user may have."""
    with ExitStack() as stack:
        yield [
            stack.enter_context(open_socket(client, golfer)) for _ in range(MAX_SOCKETS_PER_USER)
        ]


@pytest.mark.usefixtures("golfer_sockets")
def test_reconnection_past_the_users_limit_is_served(client, golfer):
    with open_socket(client, golfer) as websocket:
        assert receive_pending_events(websocket) == []


def test_socket_past_the_users_limit_closes_only_the_oldest(client, golfer, golfer_sockets):
    with open_socket(client, golfer):
        assert receive_close_code(golfer_sockets[0]) == 4429
        assert receive_pending_events(golfer_sockets[1]) == []


def test_another_users_socket_closes_none(client, other_golfer, golfer_sockets):
    with open_socket(client, other_golfer):
        assert receive_pending_events(golfer_sockets[0]) == []


def test_closed_socket_no_longer_counts_toward_the_limit(client, golfer, golfer_sockets):
    golfer_sockets[-1].send_bytes(b"invalid")
    receive_close_code(golfer_sockets[-1])

    with open_socket(client, golfer):
        assert receive_pending_events(golfer_sockets[0]) == []


def test_burst_of_new_sockets_leaves_threads_for_requests(client, golfer, monkeypatch):
    request_threads = client.portal.call(anyio.to_thread.current_default_thread_limiter)
    is_released, waiting_tokens = threading.Event(), []

    def wait_for_release(transaction, settings, token):
        waiting_tokens.append(token)
        is_released.wait()
        raise UnauthenticatedError("released")

    monkeypatch.setattr(connection, "authenticate_token", wait_for_release)
    with ExitStack() as stack:
        for _ in range(connection.DATABASE_THREAD_COUNT + 1):
            websocket = stack.enter_context(client.websocket_connect("/socket"))
            websocket.send_json({"type": "authenticate", "token": golfer.token})
        stack.callback(is_released.set)
        wait_until(
            lambda: len(waiting_tokens) >= connection.DATABASE_THREAD_COUNT, "the sockets waited"
        )

        assert request_threads.borrowed_tokens == 0


def test_subscription_past_the_topic_limit_is_refused(client, storage, golfer, course, monkeypatch):
    # The session's own topic counts as one.
    monkeypatch.setattr(connection, "MAX_TOPIC_COUNT", 2)
    other_course = create_course(storage, "Other Course")

    with open_socket(client, golfer, f"course:{course.id}") as websocket:
        assert request_subscription(websocket, f"course:{other_course.id}") == "refused"


def test_socket_that_does_not_authenticate_is_closed(client, monkeypatch):
    monkeypatch.setattr(connection, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/socket") as websocket:
        assert receive_close_code(websocket) == 1008


def test_database_that_never_answers_gives_503(settings, services, monkeypatch):
    monkeypatch.setattr(storage_module, "QUERY_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        port = silent_server.getsockname()[1]
        settings.database_url = MySQLDsn(f"mysql+pymysql://root@127.0.0.1:{port}/pinward")
        with TestClient(create_app(settings, services)) as client:
            assert client.get("/health").status_code == 503


def test_request_that_gets_no_transaction_slot_gives_503(client, monkeypatch):
    monkeypatch.setattr("pinward.dependencies.SLOT_TIMEOUT_SECONDS", 0.01)
    client.app.state.transaction_slots = asyncio.Semaphore(0)

    assert client.get("/health").status_code == 503


def test_database_outage_gives_503_and_never_500(storage, application):
    def refuse_connection(*_):
        raise OperationalError(None, None, ConnectionRefusedError())

    scenario, operations = application
    operations = [item for item in operations if "{upload_id}" not in item.template]
    event.listen(storage.engine, "engine_connect", refuse_connection)

    statuses = {
        scenario.send_request(item, scenario.build_request(item)).status_code for item in operations
    }

    assert {status for status in statuses if status >= 500} == {503}
