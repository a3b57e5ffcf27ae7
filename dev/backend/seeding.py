"""Fills an empty database with the test logins and demo data."""

from sqlalchemy import exists, select

from dev.backend.demo.loading import load_demo_data
from dev.backend.logins import NEW_GOLFER_EMAIL, REGULAR_GOLFER_EMAIL, STAFF_EMAIL
from pinward.runtime import Runtime
from pinward.staff.service import grant_staff_access
from pinward.users.models import User
from pinward.users.service import get_or_create_user


def seed_database(runtime: Runtime) -> None:
    with runtime.storage.open_transaction() as transaction:
        if transaction.session.scalar(select(exists().where(User.email == STAFF_EMAIL))):
            return
        get_or_create_user(transaction, NEW_GOLFER_EMAIL).display_name = "New Golfer"
        regular_golfer = get_or_create_user(transaction, REGULAR_GOLFER_EMAIL)
        regular_golfer.display_name = "Regular Golfer"
        staff = get_or_create_user(transaction, STAFF_EMAIL)
        staff.display_name = "Greenkeeper"
        grant_staff_access(transaction, staff, course_id=None)
        load_demo_data(transaction, staff, regular_golfer)
