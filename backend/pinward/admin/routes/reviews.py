"""Reported reviews. Operators have no access, so a course cannot remove its own criticism."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response

from pinward.admin.access import REQUIRE_ADMINISTRATOR, CurrentStaff
from pinward.admin.forms import FormResult
from pinward.admin.i18n import gettext
from pinward.admin.pages import render_page
from pinward.dependencies import TransactionDep
from pinward.errors import NotFoundError
from pinward.reviews import moderation
from pinward.reviews.models import Review
from pinward.staff.audit import record_audit_entry

QUEUE_SIZE = 50

router = APIRouter(prefix="/reviews", dependencies=[REQUIRE_ADMINISTRATOR])


def load_review(transaction: TransactionDep, review_id: str) -> Review:
    review = transaction.session.get(Review, review_id)
    if review is None:
        raise NotFoundError(f"no review has the id {review_id!r}")
    return review


ReviewDep = Annotated[Review, Depends(load_review)]


@router.get("")
def list_reported_reviews(request: Request, transaction: TransactionDep) -> Response:
    reviews = moderation.list_reported_reviews(transaction, QUEUE_SIZE)
    return render_page(request, "reviews.html", reviews=reviews, queue_size=QUEUE_SIZE)


@router.post("/{review_id}/keep")
def keep_review(staff: CurrentStaff, transaction: TransactionDep, review: ReviewDep) -> FormResult:
    moderation.dismiss_reports(transaction, review.id)
    record_audit_entry(transaction, staff.user, "Kept a reported review", review.course_id)
    return FormResult(message=gettext("The review stays."))


@router.post("/{review_id}/remove")
def remove_review(
    staff: CurrentStaff, transaction: TransactionDep, review: ReviewDep
) -> FormResult:
    moderation.remove_review(transaction, review.id)
    record_audit_entry(transaction, staff.user, "Removed a reported review", review.course_id)
    return FormResult(message=gettext("The review is removed."))
