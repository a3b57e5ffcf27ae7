import os
import time
from dataclasses import replace

import pytest
import redis

from pinward.realtime.redis_bus import CHANNEL, RedisEventBus
from pinward.realtime.schemas import Event
from pinward.storage import Storage
from tests.support.sockets import open_socket, receive_close_code

pytestmark = pytest.mark.redis


@pytest.fixture
def redis_url():
    return os.environ["TEST_REDIS_URL"]


@pytest.fixture
def services(services, redis_url):
    return replace(services, event_bus=RedisEventBus(redis_url))


@pytest.fixture
def redis_client(redis_url, client):
    """A connection to Redis, once the server has subscribed."""
    with redis.Redis.from_url(redis_url) as connection:
        deadline = time.monotonic() + 5
        while connection.pubsub_numsub(CHANNEL)[0][1] == 0 and time.monotonic() < deadline:
            time.sleep(0.01)
        yield connection


def test_event_from_another_process_reaches_the_socket(
    redis_client, redis_url, client, settings, golfer, course
):
    other_process = Storage(settings, event_bus=RedisEventBus(redis_url))
    topic = f"course:{course.id}"
    with open_socket(client, golfer, topic) as socket:
        with other_process.open_transaction() as transaction:
            transaction.publish_event(Event(topic=topic))

        assert socket.receive_json() == {"topic": topic}


def test_lost_redis_connection_makes_clients_reconnect(redis_client, client, golfer):
    with open_socket(client, golfer) as socket:
        redis_client.client_kill_filter(_type="pubsub")

        assert receive_close_code(socket) == 1013


def test_malformed_message_makes_clients_reconnect(redis_client, client, golfer):
    with open_socket(client, golfer) as socket:
        redis_client.publish(CHANNEL, "not an envelope")

        assert receive_close_code(socket) == 1013
