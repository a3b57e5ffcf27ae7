import asyncio

import pytest

from pinward.realtime.bus import Envelope
from pinward.realtime.hub import MAX_QUEUED_MESSAGE_COUNT, CloseCode, Hub, Subscriber

TOPIC = "course:1"


@pytest.fixture
def overflow():
    """A subscriber that never read, and what another one read, after one message too many."""

    async def deliver_envelopes():
        hub, stalled, reading = Hub(), Subscriber("1", "1"), Subscriber("2", "2")
        hub.add_subscription(stalled, TOPIC)
        hub.add_subscription(reading, TOPIC)
        payloads = []
        for index in range(MAX_QUEUED_MESSAGE_COUNT + 1):
            hub.deliver_envelope(Envelope(topic=TOPIC, payload=str(index)))
            payloads.append(reading.outbox.get_nowait())
        return stalled, payloads

    return asyncio.run(deliver_envelopes())


def test_subscriber_that_stops_reading_is_told_to_reconnect(overflow):
    stalled, _ = overflow

    assert stalled.close_code.result() == CloseCode.RECONNECT


def test_subscriber_that_stops_reading_delays_no_other(overflow):
    _, payloads = overflow

    assert payloads == [str(index) for index in range(MAX_QUEUED_MESSAGE_COUNT + 1)]
