import asyncio

from pinward.realtime.bus import Envelope
from pinward.realtime.hub import MAX_QUEUED_MESSAGE_COUNT, CloseCode, Hub, Subscriber


def test_subscriber_that_stops_reading_is_told_to_reconnect():
    async def overflow_subscriber():
        hub, subscriber = Hub(), Subscriber("user", "session")
        hub.add_subscription(subscriber, "course:1")
        for _ in range(MAX_QUEUED_MESSAGE_COUNT + 1):
            hub.deliver_envelope(Envelope(topic="course:1", payload="{}", recipient_ids=None))
        return subscriber.close_code.result()

    assert asyncio.run(overflow_subscriber()) == CloseCode.RECONNECT
