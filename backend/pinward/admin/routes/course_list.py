"""Finding and creating courses."""

import math
from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import Field
from sqlalchemy import ColumnElement, String, cast, func, or_, select

from pinward.admin import course_details
from pinward.admin.access import REQUIRE_ADMINISTRATOR, CurrentStaff, Staff
from pinward.admin.forms import Form, FormResult
from pinward.admin.i18n import gettext
from pinward.admin.pages import ADMIN_PATH, render_page
from pinward.assets.urls import THUMBNAIL_NAME, build_picture_url
from pinward.courses.models import Course
from pinward.courses.plans import MAX_NAME_LENGTH
from pinward.dependencies import TransactionDep
from pinward.staff.audit import record_audit_entry

PAGE_SIZE = 20

router = APIRouter()


class CourseFilter(Form):
    text: str = Field(default="", max_length=MAX_NAME_LENGTH)
    country: str = Field(default="", max_length=2)
    status: Literal["", "published", "draft"] = ""
    page: int = Field(default=1, ge=1, le=100_000)


def _build_conditions(staff: Staff, search: CourseFilter) -> list[ColumnElement[bool]]:
    columns = [Course.name, Course.region, cast(Course.alternate_names, String)]
    conditions = [
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in search.text.split()
    ]
    if not staff.is_administrator:
        conditions.append(Course.id.in_(staff.course_ids))
    if search.country:
        conditions.append(Course.country == search.country)
    if search.status:
        conditions.append(Course.is_published.is_(search.status == "published"))
    return conditions


@router.get("/")
def open_start_page(staff: CurrentStaff) -> Response:
    """An operator of one course starts on its pins."""
    path = f"{ADMIN_PATH}/courses"
    if not staff.is_administrator and len(staff.course_ids) == 1:
        path += f"/{min(staff.course_ids)}/pins"
    return RedirectResponse(path, HTTPStatus.SEE_OTHER)


@router.get("/courses")
def list_courses(
    request: Request,
    staff: CurrentStaff,
    transaction: TransactionDep,
    search: Annotated[CourseFilter, Query()],
) -> Response:
    session, conditions = transaction.session, _build_conditions(staff, search)
    course_count = session.execute(select(func.count(Course.id)).where(*conditions)).scalar_one()
    courses = session.scalars(
        select(Course)
        .where(*conditions)
        .order_by(Course.has_gps_maps.desc(), func.lower(Course.name), Course.id)
        .offset((search.page - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE)
    )
    return render_page(
        request,
        "course_list.html",
        rows=[(course, build_picture_url(course, THUMBNAIL_NAME)) for course in courses],
        search=search,
        has_filters=staff.is_administrator or len(staff.course_ids) > PAGE_SIZE,
        course_count=course_count,
        page_count=math.ceil(course_count / PAGE_SIZE),
        country_names=course_details.get_country_names(),
    )


@router.get("/new-course", dependencies=[REQUIRE_ADMINISTRATOR])
def show_new_course_form(request: Request) -> Response:
    return render_page(
        request,
        "course_new.html",
        details=course_details.read_details(course_details.build_draft_course()),
        country_names=course_details.get_country_names(),
    )


@router.post("/new-course", dependencies=[REQUIRE_ADMINISTRATOR])
def create_course(
    staff: CurrentStaff, transaction: TransactionDep, form: course_details.CourseDetailsForm
) -> FormResult:
    course = course_details.build_draft_course()
    course_details.save_details(transaction, course, form)
    record_audit_entry(transaction, staff.user, f"Created the course {course.name}", course.id)
    return FormResult(
        location=f"{ADMIN_PATH}/courses/{course.id}/layouts",
        message=gettext("The draft is created."),
    )
