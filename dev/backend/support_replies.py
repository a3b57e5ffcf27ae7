"""Lets a test answer a support message without driving the staff tool."""

from fastapi import APIRouter

from pinward.database import generate_id
from pinward.dependencies import TransactionDep
from pinward.support.inbox import send_reply
from pinward.support.schemas import SupportDraft, SupportMessageDetail

router = APIRouter(include_in_schema=False)


@router.post("/dev/support/{user_id}/replies")
def create_reply(
    transaction: TransactionDep, user_id: str, draft: SupportDraft
) -> SupportMessageDetail:
    return send_reply(transaction, user_id, generate_id(), draft)
