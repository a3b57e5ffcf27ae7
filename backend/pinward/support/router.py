from http import HTTPStatus

from fastapi import APIRouter

from pinward.auth.dependencies import CurrentUser
from pinward.dependencies import RuntimeDep, TransactionDep
from pinward.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from pinward.schemas import Id, Page
from pinward.support import service
from pinward.support.schemas import (
    SupportDraft,
    SupportMessageDetail,
    SupportOverview,
    SupportReadReceipt,
)

router = APIRouter(prefix="/support", tags=["support"])


@router.get("")
def get_support_overview(
    transaction: TransactionDep, runtime: RuntimeDep, user: CurrentUser
) -> SupportOverview:
    return service.get_overview(transaction, runtime.settings, user)


@router.get("/messages")
def list_support_messages(
    transaction: TransactionDep,
    user: CurrentUser,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[SupportMessageDetail]:
    return service.list_messages(transaction, user.id, cursor, limit)


@router.put("/messages/{message_id}")
def send_support_message(
    transaction: TransactionDep, user: CurrentUser, message_id: Id, draft: SupportDraft
) -> SupportMessageDetail:
    return service.send_user_message(transaction, user, message_id, draft)


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
def mark_support_replies_read(
    transaction: TransactionDep, user: CurrentUser, receipt: SupportReadReceipt
) -> None:
    service.mark_read(transaction, user.id, "staff", receipt.read_until)
