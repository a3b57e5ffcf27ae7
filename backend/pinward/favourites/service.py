"""A golfer's favourite courses."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import contains_eager

from pinward.courses.models import Course
from pinward.courses.schemas import CourseSummary
from pinward.courses.service import build_course_summary, load_published_course
from pinward.favourites.models import Favourite
from pinward.favourites.schemas import FavouriteStatus
from pinward.pagination import load_newest_first
from pinward.schemas import Page
from pinward.storage import Transaction
from pinward.users.models import User


def list_favourites(
    transaction: Transaction, user: User, cursor: str | None, limit: int
) -> Page[CourseSummary]:
    statement = (
        select(Favourite)
        .join(Favourite.course)
        .options(contains_eager(Favourite.course))
        .where(Favourite.user_id == user.id, Course.is_published)
    )
    sort_columns = (Favourite.created_at, Favourite.course_id)
    return load_newest_first(
        transaction.session,
        statement,
        sort_columns,
        cursor,
        limit,
        lambda favourite: build_course_summary(favourite.course),
    )


def get_favourite_status(transaction: Transaction, user: User, course_id: str) -> FavouriteStatus:
    favourite = transaction.session.get(Favourite, (user.id, course_id))
    return FavouriteStatus(is_favourite=favourite is not None)


def add_favourite(transaction: Transaction, user: User, course_id: str) -> None:
    course = load_published_course(transaction, course_id)
    statement = insert(Favourite).values(
        user_id=user.id, course_id=course.id, created_at=transaction.now
    )
    transaction.session.execute(statement.on_duplicate_key_update(course_id=course.id))


def remove_favourite(transaction: Transaction, user: User, course_id: str) -> None:
    transaction.session.execute(
        delete(Favourite).where(Favourite.user_id == user.id, Favourite.course_id == course_id)
    )
