"""Who may change which course."""

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import joinedload

from pinward.courses.service import load_course
from pinward.errors import ForbiddenError
from pinward.staff.models import StaffGrant
from pinward.storage import Transaction
from pinward.users.models import User


def grant_staff_access(transaction: Transaction, user: User, course_id: str | None) -> None:
    """Make `user` an operator of `course_id`, or an administrator when it is None."""
    if course_id is not None:
        load_course(transaction, course_id)
    has_grant = exists().where(StaffGrant.user_id == user.id, StaffGrant.course_id == course_id)
    if not transaction.session.scalar(select(has_grant)):
        transaction.session.add(StaffGrant(user_id=user.id, course_id=course_id))


def require_course_access(transaction: Transaction, user: User, course_id: str) -> None:
    has_grant = exists().where(
        StaffGrant.user_id == user.id,
        or_(StaffGrant.course_id.is_(None), StaffGrant.course_id == course_id),
    )
    if not transaction.session.scalar(select(has_grant)):
        raise ForbiddenError(f"the user is not staff of course {course_id!r}")


def list_grants(transaction: Transaction) -> list[StaffGrant]:
    statement = select(StaffGrant).options(
        joinedload(StaffGrant.user), joinedload(StaffGrant.course)
    )
    return sorted(transaction.session.scalars(statement), key=lambda grant: grant.user.email or "")
