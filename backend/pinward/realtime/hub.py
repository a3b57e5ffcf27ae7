"""The sockets of one process, by topic. Everything here runs on the event loop."""

import asyncio
from enum import IntEnum

from pinward.realtime.bus import Envelope
from pinward.realtime.schemas import get_session_topic

MAX_QUEUED_MESSAGE_COUNT = 256
# A device has one, and its previous ones stay open for up to 40 s after a network change.
MAX_SOCKETS_PER_USER = 10


class CloseCode(IntEnum):
    INVALID_MESSAGE = 1008
    RECONNECT = 1013
    SESSION_ENDED = 4401
    TOO_MANY_SOCKETS = 4429


class Subscriber:
    """One socket. Its own queue keeps a stalled client from delaying the others."""

    def __init__(self, user_id: str, session_id: str) -> None:
        self.user_id = user_id
        self.session_topic = get_session_topic(session_id)
        self.topics: set[str] = set()
        self.outbox: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue_message(self, payload: str) -> None:
        try:
            self.outbox.put_nowait(payload)
        except asyncio.QueueFull:
            self.request_close(CloseCode.RECONNECT)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class Hub:
    def __init__(self) -> None:
        self._subscribers_by_topic: dict[str, set[Subscriber]] = {}
        self._subscribers_by_user_id: dict[str, list[Subscriber]] = {}

    def add_subscriber(self, subscriber: Subscriber) -> None:
        """Past the user's limit, close their oldest sockets, which are the likeliest to be dead."""
        subscribers = self._subscribers_by_user_id.setdefault(subscriber.user_id, [])
        subscribers.append(subscriber)
        for excess_subscriber in subscribers[:-MAX_SOCKETS_PER_USER]:
            excess_subscriber.request_close(CloseCode.TOO_MANY_SOCKETS)
        self.add_subscription(subscriber, subscriber.session_topic)

    def add_subscription(self, subscriber: Subscriber, topic: str) -> None:
        subscriber.topics.add(topic)
        self._subscribers_by_topic.setdefault(topic, set()).add(subscriber)

    def remove_subscription(self, subscriber: Subscriber, topic: str) -> None:
        if topic not in subscriber.topics:
            return
        subscriber.topics.remove(topic)
        self._subscribers_by_topic[topic].remove(subscriber)
        if not self._subscribers_by_topic[topic]:
            del self._subscribers_by_topic[topic]

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        for topic in list(subscriber.topics):
            self.remove_subscription(subscriber, topic)
        self._subscribers_by_user_id[subscriber.user_id].remove(subscriber)
        if not self._subscribers_by_user_id[subscriber.user_id]:
            del self._subscribers_by_user_id[subscriber.user_id]

    def deliver_envelope(self, envelope: Envelope) -> None:
        for subscriber in self._subscribers_by_topic.get(envelope.topic, ()):
            if envelope.topic == subscriber.session_topic:
                subscriber.request_close(CloseCode.SESSION_ENDED)
            else:
                subscriber.enqueue_message(envelope.payload)

    def handle_gap(self) -> None:
        """Make every client reconnect, after which it refetches what it missed."""
        for subscribers in self._subscribers_by_topic.values():
            for subscriber in subscribers:
                subscriber.request_close(CloseCode.RECONNECT)
