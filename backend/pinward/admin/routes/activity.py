"""The record of changes."""

from fastapi import APIRouter, Request, Response

from pinward.admin.access import REQUIRE_ADMINISTRATOR, StaffCourse
from pinward.admin.pages import render_page
from pinward.dependencies import TransactionDep
from pinward.pagination import Cursor
from pinward.staff.audit import list_audit_entries

PAGE_SIZE = 40

router = APIRouter()


@router.get("/activity", dependencies=[REQUIRE_ADMINISTRATOR])
def list_activity(request: Request, transaction: TransactionDep, cursor: Cursor = None) -> Response:
    page = list_audit_entries(transaction, None, cursor, PAGE_SIZE)
    return render_page(request, "activity.html", page=page, course=None)


@router.get("/courses/{course_id}/activity")
def list_course_activity(
    request: Request, course: StaffCourse, transaction: TransactionDep, cursor: Cursor = None
) -> Response:
    page = list_audit_entries(transaction, course.id, cursor, PAGE_SIZE)
    return render_page(request, "activity.html", page=page, course=course)
