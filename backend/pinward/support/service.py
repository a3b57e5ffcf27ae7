"""The support chat between one user and the staff."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.dialects.mysql import insert

from pinward.pagination import load_newest_first
from pinward.rate_limits.service import enforce_rate_limit
from pinward.realtime.schemas import get_user_topic
from pinward.schemas import Page
from pinward.settings import Settings
from pinward.storage import Transaction
from pinward.support.models import SupportConversation, SupportMessage
from pinward.support.schemas import (
    Sender,
    SupportDraft,
    SupportMessageDetail,
    SupportOverview,
    SupportUpdated,
)
from pinward.users.models import User
from pinward.users.service import lock_user

MAX_MESSAGES_PER_HOUR = 60


def get_overview(transaction: Transaction, settings: Settings, user: User) -> SupportOverview:
    statement = select(func.count()).where(_is_unread(user.id, "staff"))
    return SupportOverview(
        email=settings.support_email,
        phone=settings.support_phone,
        unread_count=transaction.session.execute(statement).scalar_one(),
    )


def list_messages(
    transaction: Transaction, user_id: str, cursor: str | None, limit: int
) -> Page[SupportMessageDetail]:
    """List newest first."""
    statement = select(SupportMessage).where(SupportMessage.user_id == user_id)
    sort_columns = (SupportMessage.created_at, SupportMessage.id)
    return load_newest_first(
        transaction.session,
        statement,
        sort_columns,
        cursor,
        limit,
        SupportMessageDetail.model_validate,
    )


def send_user_message(
    transaction: Transaction, user: User, message_id: str, draft: SupportDraft
) -> SupportMessageDetail:
    enforce_rate_limit(transaction, f"support:{user.id}", MAX_MESSAGES_PER_HOUR, timedelta(hours=1))
    return add_message(transaction, user, "user", message_id, draft)


def add_message(
    transaction: Transaction, user: User, sender: Sender, message_id: str, draft: SupportDraft
) -> SupportMessageDetail:
    """Add to `user`'s conversation. A repeated `message_id` returns the stored message."""
    lock_user(transaction, user)
    key = {"user_id": user.id, "id": message_id}
    if stored := transaction.session.get(SupportMessage, key):
        return SupportMessageDetail.model_validate(stored)
    conversation = insert(SupportConversation).values(
        user_id=user.id, last_sender=sender, last_text=draft.text, updated_at=transaction.now
    )
    transaction.session.execute(conversation.on_duplicate_key_update(conversation.inserted))
    message = SupportMessage(**key, sender=sender, text=draft.text, created_at=transaction.now)
    transaction.session.add(message)
    transaction.publish_event(SupportUpdated(topic=get_user_topic(user.id)))
    return SupportMessageDetail.model_validate(message)


def mark_read(transaction: Transaction, user_id: str, sender: Sender, read_until: datetime) -> None:
    """Mark `sender`'s messages up to `read_until`, so that one not yet shown stays unread."""
    transaction.session.execute(
        update(SupportMessage)
        .where(_is_unread(user_id, sender), SupportMessage.created_at <= read_until)
        .values(read_at=transaction.now)
    )
    transaction.publish_event(SupportUpdated(topic=get_user_topic(user_id)))


def _is_unread(user_id: str, sender: Sender) -> ColumnElement[bool]:
    return (
        (SupportMessage.user_id == user_id)
        & (SupportMessage.sender == sender)
        & SupportMessage.read_at.is_(None)
    )
