"""One socket from its first message to its close."""

import asyncio
from contextlib import suppress

from anyio import CapacityLimiter, to_thread
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from pinward.auth.models import UserSession
from pinward.auth.sessions import authenticate_token
from pinward.errors import UnauthenticatedError
from pinward.realtime.hub import CloseCode, Hub, Subscriber
from pinward.realtime.protocol import ClientMessage, may_subscribe
from pinward.realtime.schemas import (
    AuthenticateMessage,
    StatusMessage,
    SubscriptionMessage,
    SubscriptionResult,
)
from pinward.runtime import Runtime

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_TOPIC_COUNT = 32
MAX_MESSAGE_BYTES = 4096
# Every client reconnects at once after a restart or a gap. In the requests' thread pool, their
# queries would queue ahead of the requests that hold a transaction slot.
DATABASE_THREAD_COUNT = 4


class SocketConnection:
    def __init__(
        self, socket: WebSocket, runtime: Runtime, hub: Hub, thread_limiter: CapacityLimiter
    ) -> None:
        self._socket = socket
        self._runtime = runtime
        self._hub = hub
        self._thread_limiter = thread_limiter

    async def serve_client(self) -> None:
        await self._socket.accept()
        with suppress(WebSocketDisconnect):
            await self._socket.close(await self._exchange_messages())

    async def _exchange_messages(self) -> CloseCode:
        try:
            return await self._serve_subscriber(await self._authenticate_client())
        except UnauthenticatedError:
            return CloseCode.SESSION_ENDED
        except (ValidationError, TimeoutError):
            return CloseCode.INVALID_MESSAGE
        except SQLAlchemyError:
            return CloseCode.RECONNECT

    async def _authenticate_client(self) -> Subscriber:
        # The token is a message, not a query parameter, so that proxies do not log it.
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = AuthenticateMessage.model_validate_json(await self._receive_text())
        user_session = await to_thread.run_sync(
            self._load_session, message.token, limiter=self._thread_limiter
        )
        return Subscriber(user_session.user_id, user_session.id)

    async def _serve_subscriber(self, subscriber: Subscriber) -> CloseCode:
        self._hub.add_subscriber(subscriber)
        subscriber.enqueue_message(StatusMessage(type="ready").model_dump_json())
        outcomes = [
            subscriber.close_code,
            asyncio.create_task(self._read_messages(subscriber)),
            asyncio.create_task(self._write_messages(subscriber)),
        ]
        try:
            finished, _ = await asyncio.wait(outcomes, return_when=asyncio.FIRST_COMPLETED)
            return finished.pop().result()
        finally:
            self._hub.remove_subscriber(subscriber)
            for outcome in outcomes:
                outcome.cancel()

    async def _write_messages(self, subscriber: Subscriber) -> CloseCode:
        while True:
            await self._socket.send_text(await subscriber.outbox.get())

    async def _read_messages(self, subscriber: Subscriber) -> CloseCode:
        while True:
            message = ClientMessage.model_validate_json(await self._receive_text()).root
            if isinstance(message, AuthenticateMessage):
                return CloseCode.INVALID_MESSAGE
            if not isinstance(message, SubscriptionMessage):
                subscriber.enqueue_message(StatusMessage(type="pong").model_dump_json())
            elif message.type == "subscribe":
                await self._subscribe_to_topic(subscriber, message.topic)
            elif message.topic != subscriber.session_topic:
                self._hub.remove_subscription(subscriber, message.topic)

    async def _subscribe_to_topic(self, subscriber: Subscriber, topic: str) -> None:
        is_allowed = len(subscriber.topics) < MAX_TOPIC_COUNT and await to_thread.run_sync(
            self._check_topic, subscriber.user_id, topic, limiter=self._thread_limiter
        )
        if is_allowed:
            self._hub.add_subscription(subscriber, topic)
        result = SubscriptionResult(type="subscribed" if is_allowed else "refused", topic=topic)
        subscriber.enqueue_message(result.model_dump_json())

    async def _receive_text(self) -> str:
        frame = await self._socket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(frame["code"])
        # A binary frame has no text, and fails validation as an empty message.
        return frame.get("text") or ""

    def _load_session(self, token: str) -> UserSession:
        with self._runtime.storage.open_transaction() as transaction:
            return authenticate_token(transaction, self._runtime.settings, token)

    def _check_topic(self, user_id: str, topic: str) -> bool:
        with self._runtime.storage.open_transaction() as transaction:
            return may_subscribe(transaction, user_id, topic)
