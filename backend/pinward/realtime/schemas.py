"""The socket's own messages, and the base class of the domains' events."""

from typing import Annotated, Literal

from pydantic import Field

from pinward.schemas import Schema

Topic = Annotated[str, Field(max_length=64, description="`course:` or `user:`, and an id.")]


def get_course_topic(course_id: str) -> str:
    return f"course:{course_id}"


def get_user_topic(user_id: str) -> str:
    return f"user:{user_id}"


def get_session_topic(session_id: str) -> str:
    return f"session:{session_id}"


class Event(Schema):
    topic: str


class SessionEnded(Event):
    """Closes the session's sockets; it is not sent to clients."""


class AuthenticateMessage(Schema):
    type: Literal["authenticate"]
    token: str


class SubscriptionMessage(Schema):
    type: Literal["subscribe", "unsubscribe"]
    topic: Topic


class PingMessage(Schema):
    type: Literal["ping"]


class StatusMessage(Schema):
    type: Literal["ready", "pong"]


class SubscriptionResult(Schema):
    type: Literal["subscribed", "refused"]
    topic: Topic
