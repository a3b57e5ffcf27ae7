from http import HTTPStatus

from fastapi import APIRouter

from pinward.auth.dependencies import CurrentUser
from pinward.dependencies import TransactionDep
from pinward.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from pinward.reviews import moderation, service
from pinward.reviews.schemas import CourseReview, ReviewDraft, ReviewReportRequest
from pinward.schemas import Page

router = APIRouter(tags=["reviews"])


@router.get("/courses/{course_id}/reviews")
def list_course_reviews(
    transaction: TransactionDep,
    user: CurrentUser,
    course_id: str,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[CourseReview]:
    return service.list_course_reviews(transaction, user, course_id, cursor, limit)


@router.get("/courses/{course_id}/reviews/mine")
def get_own_review(
    transaction: TransactionDep, user: CurrentUser, course_id: str
) -> CourseReview | None:
    return service.get_own_review(transaction, user, course_id)


@router.put("/courses/{course_id}/reviews/mine")
def save_own_review(
    transaction: TransactionDep, user: CurrentUser, course_id: str, draft: ReviewDraft
) -> CourseReview:
    return service.save_review(transaction, user, course_id, draft)


@router.delete("/courses/{course_id}/reviews/mine", status_code=HTTPStatus.NO_CONTENT)
def delete_own_review(transaction: TransactionDep, user: CurrentUser, course_id: str) -> None:
    service.delete_review(transaction, user.id, course_id)


@router.get("/me/reviews")
def list_own_reviews(
    transaction: TransactionDep,
    user: CurrentUser,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[CourseReview]:
    return service.list_own_reviews(transaction, user, cursor, limit)


@router.post("/reviews/{review_id}/reports", status_code=HTTPStatus.NO_CONTENT)
def report_review(
    transaction: TransactionDep, user: CurrentUser, review_id: str, report: ReviewReportRequest
) -> None:
    moderation.report_review(transaction, user, review_id, report.reason)
