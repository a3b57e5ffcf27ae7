"""The staff's side of the support chat. Callers must have checked for an administrator."""

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from pinward.errors import NotFoundError
from pinward.pagination import load_newest_first
from pinward.schemas import Page
from pinward.storage import Transaction
from pinward.support.models import SupportConversation
from pinward.support.schemas import ConversationSummary, Sender, SupportDraft, SupportMessageDetail
from pinward.support.service import add_message
from pinward.users.models import User

SELECT_CONVERSATIONS = (
    select(SupportConversation)
    .join(SupportConversation.user)
    .where(User.deletion_requested_at.is_(None))
    .options(contains_eager(SupportConversation.user))
)


def list_conversations(
    transaction: Transaction, last_sender: Sender, cursor: str | None, limit: int
) -> Page[ConversationSummary]:
    """List newest first. A `last_sender` of "user" gives those that await a reply."""
    statement = SELECT_CONVERSATIONS.where(SupportConversation.last_sender == last_sender)
    sort_columns = (SupportConversation.updated_at, SupportConversation.user_id)
    return load_newest_first(
        transaction.session,
        statement,
        sort_columns,
        cursor,
        limit,
        ConversationSummary.model_validate,
    )


def load_conversation(transaction: Transaction, user_id: str) -> SupportConversation:
    statement = SELECT_CONVERSATIONS.where(SupportConversation.user_id == user_id)
    conversation = transaction.session.scalar(statement)
    if conversation is None:
        raise NotFoundError(f"user {user_id!r} has no support conversation")
    return conversation


def send_reply(
    transaction: Transaction, user_id: str, message_id: str, draft: SupportDraft
) -> SupportMessageDetail:
    user = load_conversation(transaction, user_id).user
    return add_message(transaction, user, "staff", message_id, draft)
