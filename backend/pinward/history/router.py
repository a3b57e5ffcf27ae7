from fastapi import APIRouter

from pinward.auth.dependencies import CurrentUser
from pinward.dependencies import TransactionDep
from pinward.history import service, statistics
from pinward.history.schemas import HistoryRound, Statistics
from pinward.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from pinward.schemas import Page

router = APIRouter(prefix="/me", tags=["history"])


@router.get("/rounds")
def list_my_rounds(
    transaction: TransactionDep,
    user: CurrentUser,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[HistoryRound]:
    """Finished and abandoned rounds, newest first."""
    return service.list_rounds(transaction, user, cursor, limit)


@router.get("/statistics")
def get_my_statistics(transaction: TransactionDep, user: CurrentUser) -> Statistics:
    return statistics.get_statistics(transaction, user)
