"""Reports about reviews, and the staff's decisions on them. Callers check staff access."""

from sqlalchemy import select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import selectinload

from pinward.errors import InvalidRequestError, NotFoundError
from pinward.reviews.models import Review, ReviewReport
from pinward.reviews.schemas import ReportReason
from pinward.reviews.service import SELECT_REVIEWS, delete_review
from pinward.storage import Transaction
from pinward.users.models import User

IS_OPEN = ReviewReport.dismissed_at.is_(None)


def report_review(
    transaction: Transaction, reporter: User, review_id: str, reason: ReportReason
) -> None:
    """A second report by the same user changes only the reason."""
    review = _load_review(transaction, review_id)
    if review.user_id == reporter.id:
        raise InvalidRequestError(f"review {review_id!r} is the reporter's own")
    statement = insert(ReviewReport).values(
        review_id=review.id, reporter_id=reporter.id, reason=reason, created_at=transaction.now
    )
    transaction.session.execute(statement.on_duplicate_key_update(reason=reason))


def list_reported_reviews(transaction: Transaction, limit: int) -> list[Review]:
    """Return the oldest reviews with open reports, with `course`, `author` and those `reports`."""
    statement = (
        SELECT_REVIEWS.where(Review.id.in_(select(ReviewReport.review_id).where(IS_OPEN)))
        .options(selectinload(Review.reports.and_(IS_OPEN)))
        .order_by(Review.created_at)
        .limit(limit)
    )
    return list(transaction.session.scalars(statement))


def dismiss_reports(transaction: Transaction, review_id: str) -> None:
    """Keep the review. It stays hidden from those who reported it."""
    transaction.session.execute(
        update(ReviewReport)
        .where(ReviewReport.review_id == review_id, IS_OPEN)
        .values(dismissed_at=transaction.now)
    )


def remove_review(transaction: Transaction, review_id: str) -> None:
    review = _load_review(transaction, review_id)
    delete_review(transaction, review.user_id, review.course_id)


def _load_review(transaction: Transaction, review_id: str) -> Review:
    review = transaction.session.get(Review, review_id)
    if review is None:
        raise NotFoundError(f"no review has the id {review_id!r}")
    return review
