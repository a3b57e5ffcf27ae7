"""Signs a test in without the e-mail round trip."""

from fastapi import APIRouter

from pinward.auth.schemas import SessionGrant
from pinward.auth.sessions import start_session
from pinward.dependencies import RuntimeDep, TransactionDep
from pinward.schemas import Schema
from pinward.users.schemas import DisplayName, Email
from pinward.users.service import get_or_create_user

router = APIRouter(include_in_schema=False)


class SessionRequest(Schema):
    email: Email
    display_name: DisplayName | None = None


@router.post("/dev/sessions")
def create_session(
    transaction: TransactionDep, runtime: RuntimeDep, request: SessionRequest
) -> SessionGrant:
    user = get_or_create_user(transaction, request.email)
    user.display_name = request.display_name or user.display_name
    return start_session(transaction, runtime.settings, user)
