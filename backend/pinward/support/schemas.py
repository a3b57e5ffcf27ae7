from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from pinward.realtime.schemas import Event
from pinward.schemas import Schema, Timestamp
from pinward.users.schemas import Profile

MAX_MESSAGE_LENGTH = 2000

Sender = Literal["user", "staff"]


class SupportDraft(Schema):
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH)
    ]


class SupportMessageDetail(Schema):
    id: str
    sender: Sender
    text: str
    created_at: datetime
    read_at: datetime | None = Field(description="When the other side read it.")


class SupportReadReceipt(Schema):
    read_until: Timestamp = Field(description="The `createdAt` of the newest message shown.")


class SupportOverview(Schema):
    email: str | None
    phone: str | None
    unread_count: int


class ConversationSummary(Schema):
    user: Profile
    last_sender: Sender
    last_text: str
    updated_at: datetime


class SupportUpdated(Event):
    """The user's conversation has a new message, or one was read."""

    type: Literal["support.updated"] = "support.updated"
