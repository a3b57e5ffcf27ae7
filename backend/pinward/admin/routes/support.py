"""The support inbox."""

from fastapi import APIRouter, Request, Response

from pinward.admin.access import REQUIRE_ADMINISTRATOR, CurrentStaff
from pinward.admin.forms import FormResult
from pinward.admin.pages import render_page
from pinward.database import generate_id
from pinward.dependencies import TransactionDep
from pinward.pagination import DEFAULT_PAGE_SIZE, Cursor
from pinward.schemas import Id
from pinward.staff.audit import record_audit_entry
from pinward.support import inbox, service
from pinward.support.schemas import Sender, SupportDraft, SupportReadReceipt

MESSAGE_PAGE_SIZE = 50

router = APIRouter(prefix="/support", dependencies=[REQUIRE_ADMINISTRATOR])


class ReplyForm(SupportDraft):
    # The id of the next message, so that resending after a lost response stores no second copy.
    revision: Id


@router.get("")
def list_conversations(
    request: Request,
    transaction: TransactionDep,
    last_sender: Sender = "user",
    cursor: Cursor = None,
) -> Response:
    page = inbox.list_conversations(transaction, last_sender, cursor, DEFAULT_PAGE_SIZE)
    return render_page(request, "support_inbox.html", page=page, last_sender=last_sender)


@router.get("/{user_id}")
def show_conversation(
    request: Request, transaction: TransactionDep, user_id: str, cursor: Cursor = None
) -> Response:
    return render_page(
        request,
        "support_conversation.html",
        golfer=inbox.load_conversation(transaction, user_id).user,
        page=service.list_messages(transaction, user_id, cursor, MESSAGE_PAGE_SIZE),
        message_id=generate_id(),
    )


@router.post("/{user_id}/read")
def mark_read(transaction: TransactionDep, user_id: str, receipt: SupportReadReceipt) -> FormResult:
    service.mark_read(transaction, user_id, "user", receipt.read_until)
    return FormResult()


@router.post("/{user_id}")
def send_reply(
    staff: CurrentStaff, transaction: TransactionDep, user_id: str, form: ReplyForm
) -> FormResult:
    message = inbox.send_reply(transaction, user_id, form.revision, form)
    # The text was edited after a lost response, so the id already belongs to another message.
    if message.text != form.text:
        inbox.send_reply(transaction, user_id, generate_id(), form)
    summary = "Replied in the support chat"
    record_audit_entry(transaction, staff.user, summary, affected_user_id=user_id)
    return FormResult(revision=generate_id())
