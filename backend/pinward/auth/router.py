from http import HTTPStatus

from fastapi import APIRouter

from pinward.auth import codes, sessions
from pinward.auth.dependencies import CurrentSession
from pinward.auth.schemas import CodeReceipt, CodeRequest, CodeVerification, SessionGrant
from pinward.dependencies import ClientAddress, RuntimeDep, TransactionDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=HTTPStatus.ACCEPTED)
def send_code(
    transaction: TransactionDep,
    runtime: RuntimeDep,
    client_address: ClientAddress,
    request: CodeRequest,
) -> CodeReceipt:
    return codes.send_code(transaction, runtime, request, client_address)


@router.post("/verify")
def verify_code(
    transaction: TransactionDep, runtime: RuntimeDep, verification: CodeVerification
) -> SessionGrant:
    user = codes.redeem_code(transaction, runtime.settings, verification)
    return sessions.start_session(transaction, runtime.settings, user)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(transaction: TransactionDep, user_session: CurrentSession) -> None:
    sessions.end_session(transaction, user_session)
