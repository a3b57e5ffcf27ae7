from http import HTTPStatus

from fastapi import APIRouter

from pinward.auth.dependencies import CurrentUser
from pinward.courses.schemas import CourseSummary
from pinward.dependencies import TransactionDep
from pinward.favourites import service
from pinward.favourites.schemas import FavouriteStatus
from pinward.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from pinward.schemas import Page

router = APIRouter(prefix="/me/favourites", tags=["favourites"])


@router.get("")
def list_favourites(
    transaction: TransactionDep,
    user: CurrentUser,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[CourseSummary]:
    return service.list_favourites(transaction, user, cursor, limit)


@router.get("/{course_id}")
def get_favourite_status(
    transaction: TransactionDep, user: CurrentUser, course_id: str
) -> FavouriteStatus:
    return service.get_favourite_status(transaction, user, course_id)


@router.put("/{course_id}", status_code=HTTPStatus.NO_CONTENT)
def add_favourite(transaction: TransactionDep, user: CurrentUser, course_id: str) -> None:
    service.add_favourite(transaction, user, course_id)


@router.delete("/{course_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_favourite(transaction: TransactionDep, user: CurrentUser, course_id: str) -> None:
    service.remove_favourite(transaction, user, course_id)
