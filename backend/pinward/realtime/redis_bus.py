"""The event bus of a deployment with several processes."""

import asyncio
import time

import redis
import redis.asyncio
import structlog
from pydantic import ValidationError
from redis.backoff import NoBackoff
from redis.retry import Retry

from pinward.realtime.bus import Envelope, EventListener

CHANNEL = "pinward:events"
TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 15
# Each gap makes every client refetch, so during an outage this is their polling interval.
OUTAGE_GAP_INTERVAL_SECONDS = 15

logger = structlog.get_logger()


class RedisEventBus:
    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._publisher = redis.Redis.from_url(
            redis_url,
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
            # The one retry replaces a connection that a Redis restart closed.
            retry=Retry(NoBackoff(), retries=1),
        )

    def publish_envelope(self, envelope: Envelope) -> None:
        try:
            self._publisher.publish(CHANNEL, envelope.model_dump_json())
        except redis.RedisError as error:
            # The write is committed, and clients refetch it after the gap.
            logger.error("event_publish_failed", error=str(error))

    async def forward_envelopes(self, listener: EventListener) -> None:
        next_gap_time = time.monotonic()
        while True:
            try:
                await self._forward_until_disconnected(listener)
            except (redis.RedisError, OSError, ValidationError) as error:
                logger.error("event_subscription_failed", error_type=type(error).__name__)
                if time.monotonic() >= next_gap_time:
                    next_gap_time = time.monotonic() + OUTAGE_GAP_INTERVAL_SECONDS
                    listener.handle_gap()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_until_disconnected(self, listener: EventListener) -> None:
        client = redis.asyncio.Redis.from_url(
            self._redis_url,
            socket_connect_timeout=TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_SECONDS,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(CHANNEL)
            while True:
                message = await subscription.get_message(timeout=HEALTH_CHECK_SECONDS)
                if message is None:
                    continue
                if message["type"] == "subscribe":
                    # Also received after redis-py reconnects by itself.
                    listener.handle_gap()
                elif message["type"] == "message":
                    listener.deliver_envelope(Envelope.model_validate_json(message["data"]))
