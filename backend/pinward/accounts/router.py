from http import HTTPStatus

from fastapi import APIRouter, Response

from pinward.accounts import deletion, export
from pinward.accounts.schemas import AccountStatus, AccountStatusRequest
from pinward.auth.dependencies import CurrentUser
from pinward.dependencies import RuntimeDep, TransactionDep

router = APIRouter(tags=["accounts"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(transaction: TransactionDep, user: CurrentUser) -> None:
    deletion.request_deletion(transaction, user)


@router.post("/auth/account-status")
def get_account_status(
    transaction: TransactionDep, runtime: RuntimeDep, request: AccountStatusRequest
) -> AccountStatus:
    """Tell a phone that was signed out whether to erase the account's data."""
    is_deleted = deletion.is_account_deleted(transaction, runtime.settings, request.token)
    return AccountStatus(is_deleted=is_deleted)


@router.get("/me/export/rounds.csv", response_class=CsvResponse)
def export_rounds(transaction: TransactionDep, user: CurrentUser) -> str:
    return export.export_rounds(transaction, user)


@router.get("/me/export/shots.csv", response_class=CsvResponse)
def export_shots(transaction: TransactionDep, user: CurrentUser) -> str:
    return export.export_shots(transaction, user)
