from http import HTTPStatus

from fastapi import APIRouter, Response

from pinward.accounts import deletion, export
from pinward.auth.dependencies import CurrentUser
from pinward.dependencies import TransactionDep

router = APIRouter(prefix="/me", tags=["accounts"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_account(transaction: TransactionDep, user: CurrentUser) -> None:
    deletion.request_deletion(transaction, user)


@router.get("/export/rounds.csv", response_class=CsvResponse)
def export_rounds(transaction: TransactionDep, user: CurrentUser) -> str:
    return export.export_rounds(transaction, user)


@router.get("/export/shots.csv", response_class=CsvResponse)
def export_shots(transaction: TransactionDep, user: CurrentUser) -> str:
    return export.export_shots(transaction, user)
