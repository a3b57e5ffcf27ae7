"""Every message of the socket, and who may subscribe to each kind of topic."""

from collections.abc import Callable

from pydantic import Field, RootModel

from pinward.courses.service import is_course_published
from pinward.pins.schemas import PinCancelled, PinUpdated
from pinward.realtime.schemas import (
    AuthenticateMessage,
    PingMessage,
    StatusMessage,
    SubscriptionMessage,
    SubscriptionResult,
)
from pinward.rounds.schemas import RoundEvent
from pinward.storage import Transaction
from pinward.support.schemas import SupportUpdated


class ClientMessage(RootModel[object]):
    root: AuthenticateMessage | SubscriptionMessage | PingMessage = Field(discriminator="type")


class ServerMessage(RootModel[object]):
    root: (
        StatusMessage | SubscriptionResult | PinUpdated | PinCancelled | RoundEvent | SupportUpdated
    )


# Each check takes the transaction, the subscriber's user id and the id in the topic.
TOPIC_CHECKS: dict[str, Callable[[Transaction, str, str], bool]] = {
    "course": lambda transaction, _, course_id: is_course_published(transaction, course_id),
    "user": lambda _, user_id, topic_user_id: user_id == topic_user_id,
}


def may_subscribe(transaction: Transaction, user_id: str, topic: str) -> bool:
    kind, _, resource_id = topic.partition(":")
    return kind in TOPIC_CHECKS and TOPIC_CHECKS[kind](transaction, user_id, resource_id)
