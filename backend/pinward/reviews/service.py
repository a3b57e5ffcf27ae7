"""Reading and writing reviews. Every write holds the course's row lock until it commits."""

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.orm import contains_eager, joinedload

from pinward.courses.models import Course
from pinward.courses.service import load_published_course
from pinward.pagination import load_newest_first
from pinward.reviews.models import Review, ReviewReport
from pinward.reviews.schemas import CourseReview, ReviewDraft
from pinward.schemas import Page
from pinward.storage import Transaction
from pinward.users.models import User

SELECT_REVIEWS = (
    select(Review)
    .join(Review.course)
    .options(
        contains_eager(Review.course).load_only(Course.name),
        joinedload(Review.author, innerjoin=True),
    )
)


def list_course_reviews(
    transaction: Transaction, user: User, course_id: str, cursor: str | None, limit: int
) -> Page[CourseReview]:
    """List newest first, without the reviews that `user` has reported."""
    load_published_course(transaction, course_id)
    is_reported = Review.reports.any(ReviewReport.reporter_id == user.id)
    condition = (Review.course_id == course_id) & ~is_reported
    return _list_reviews(transaction, user, condition, cursor, limit)


def list_own_reviews(
    transaction: Transaction, user: User, cursor: str | None, limit: int
) -> Page[CourseReview]:
    return _list_reviews(transaction, user, Review.user_id == user.id, cursor, limit)


def get_own_review(transaction: Transaction, user: User, course_id: str) -> CourseReview | None:
    review = _find_review(transaction, user, course_id)
    return None if review is None else _build_course_review(review, user)


def save_review(
    transaction: Transaction, user: User, course_id: str, draft: ReviewDraft
) -> CourseReview:
    course = load_published_course(transaction, course_id)
    _lock_course(transaction, course.id)
    review = _find_review(transaction, user, course.id) or Review(
        course=course, author=user, created_at=transaction.now
    )
    review.rating = draft.rating
    review.text = draft.text
    review.updated_at = transaction.now
    transaction.session.add(review)
    transaction.session.flush()
    update_course_rating(transaction, course.id)
    return _build_course_review(review, user)


def delete_review(transaction: Transaction, user_id: str, course_id: str) -> None:
    _lock_course(transaction, course_id)
    transaction.session.execute(
        delete(Review).where(Review.user_id == user_id, Review.course_id == course_id)
    )
    update_course_rating(transaction, course_id)


def delete_user_reviews(transaction: Transaction, user_id: str) -> None:
    # Locking courses in one order prevents a deadlock between two deletions.
    statement = select(Review.course_id).where(Review.user_id == user_id).order_by(Review.course_id)
    for course_id in transaction.session.scalars(statement).all():
        delete_review(transaction, user_id, course_id)


def _find_review(transaction: Transaction, user: User, course_id: str) -> Review | None:
    statement = SELECT_REVIEWS.where(Review.user_id == user.id, Review.course_id == course_id)
    return transaction.session.scalar(statement)


def _list_reviews(
    transaction: Transaction,
    user: User,
    condition: ColumnElement[bool],
    cursor: str | None,
    limit: int,
) -> Page[CourseReview]:
    sort_columns = (Review.created_at, Review.id)
    return load_newest_first(
        transaction.session,
        SELECT_REVIEWS.where(condition),
        sort_columns,
        cursor,
        limit,
        lambda review: _build_course_review(review, user),
    )


def _build_course_review(review: Review, viewer: User) -> CourseReview:
    return CourseReview(
        id=review.id,
        course_id=review.course_id,
        course_name=review.course.name,
        author_name=review.author.display_name,
        is_mine=review.user_id == viewer.id,
        rating=review.rating,
        text=review.text,
        created_at=review.created_at,
        updated_at=review.updated_at,
    )


def _lock_course(transaction: Transaction, course_id: str) -> None:
    transaction.session.execute(select(Course.id).where(Course.id == course_id).with_for_update())


def update_course_rating(transaction: Transaction, course_id: str) -> None:
    rating_sum, review_count = transaction.session.execute(
        select(func.sum(Review.rating), func.count()).where(Review.course_id == course_id)
    ).one()
    transaction.session.execute(
        update(Course)
        .where(Course.id == course_id)
        .values(rating_sum=int(rating_sum or 0), review_count=review_count)
    )
