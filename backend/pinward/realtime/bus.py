"""Carries events from the thread that committed them to every process's sockets."""

import asyncio
from typing import Protocol

from pydantic import BaseModel


class Envelope(BaseModel):
    topic: str
    payload: str


class EventListener(Protocol):
    def deliver_envelope(self, envelope: Envelope) -> None: ...

    def handle_gap(self) -> None:
        """Called when envelopes may have been lost."""


class EventBus(Protocol):
    def publish_envelope(self, envelope: Envelope) -> None:
        """May be called from any thread."""

    async def forward_envelopes(self, listener: EventListener) -> None:
        """Call `listener` on the running event loop until cancelled."""


class InProcessEventBus:
    """Reaches only the sockets of this process."""

    def __init__(self) -> None:
        self._loops_by_listener: dict[EventListener, asyncio.AbstractEventLoop] = {}

    def publish_envelope(self, envelope: Envelope) -> None:
        for listener, loop in list(self._loops_by_listener.items()):
            loop.call_soon_threadsafe(listener.deliver_envelope, envelope)

    async def forward_envelopes(self, listener: EventListener) -> None:
        self._loops_by_listener[listener] = asyncio.get_running_loop()
        try:
            await asyncio.Event().wait()
        finally:
            del self._loops_by_listener[listener]
