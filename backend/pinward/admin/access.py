"""Dependencies that identify the signed-in staff member and check what they may reach."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import select

from pinward.auth.sessions import authenticate_token
from pinward.courses.models import Course
from pinward.courses.service import WITH_GEOMETRY, load_course
from pinward.dependencies import RuntimeDep, TransactionDep
from pinward.errors import ForbiddenError, UnauthenticatedError
from pinward.staff.models import StaffGrant
from pinward.storage import Transaction
from pinward.users.models import User


@dataclass(frozen=True)
class Staff:
    user: User
    is_administrator: bool
    course_ids: frozenset[str]

    def require_access(self, course_id: str | None) -> None:
        """A `course_id` of None stands for what belongs to no single course."""
        if not self.is_administrator and course_id not in self.course_ids:
            raise ForbiddenError(f"the user has no grant for course_id {course_id!r}")


def find_staff(transaction: Transaction, user: User) -> Staff | None:
    statement = select(StaffGrant.course_id).where(StaffGrant.user_id == user.id)
    course_ids = set(transaction.session.scalars(statement))
    if not course_ids:
        return None
    return Staff(user, None in course_ids, frozenset(filter(None, course_ids)))


def authenticate_staff(request: Request, runtime: RuntimeDep) -> Staff:
    # A transaction of its own, so that an upload holds no connection while it streams.
    with runtime.storage.open_transaction() as transaction:
        token = request.session.get("token", "")
        user = authenticate_token(transaction, runtime.settings, token).user
        staff = find_staff(transaction, user)
    if staff is None:
        raise UnauthenticatedError("the user has no staff grant")
    request.state.staff = staff
    return staff


CurrentStaff = Annotated[Staff, Depends(authenticate_staff)]


async def require_administrator(staff: CurrentStaff) -> None:
    staff.require_access(None)


async def require_course_staff(staff: CurrentStaff, course_id: str) -> None:
    staff.require_access(course_id)


REQUIRE_ADMINISTRATOR = Depends(require_administrator)
REQUIRE_COURSE_STAFF = Depends(require_course_staff)


def load_staff_course(transaction: TransactionDep, staff: CurrentStaff, course_id: str) -> Course:
    staff.require_access(course_id)
    return load_course(transaction, course_id, *WITH_GEOMETRY)


def lock_staff_course(transaction: TransactionDep, staff: CurrentStaff, course_id: str) -> Course:
    """Load the course after locking it, so that edits to one course run one at a time."""
    staff.require_access(course_id)
    transaction.session.execute(select(Course.id).where(Course.id == course_id).with_for_update())
    return load_course(transaction, course_id, *WITH_GEOMETRY)


StaffCourse = Annotated[Course, Depends(load_staff_course)]
LockedCourse = Annotated[Course, Depends(lock_staff_course)]
