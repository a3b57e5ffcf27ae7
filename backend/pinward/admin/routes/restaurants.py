"""Restaurants near a course."""

from fastapi import APIRouter, Request, Response

from pinward.admin.access import REQUIRE_COURSE_STAFF, CurrentStaff, LockedCourse, StaffCourse
from pinward.admin.forms import FieldError, FormResult, attribute_errors_to, require_revision
from pinward.admin.i18n import gettext, ngettext
from pinward.admin.pages import ADMIN_PATH, render_page
from pinward.admin.restaurant_tables import (
    MAX_ROW_COUNT,
    describe_distance_limit,
    import_restaurants,
)
from pinward.admin.uploads import MAX_TABLE_BYTES, TableUpload
from pinward.assets.urls import compute_digest
from pinward.courses.models import Course
from pinward.dependencies import TransactionDep
from pinward.errors import ConflictError, NotFoundError
from pinward.restaurants import service
from pinward.restaurants.schemas import NearbyRestaurant, RestaurantDraft
from pinward.staff.audit import record_audit_entry
from pinward.storage import Transaction

router = APIRouter(prefix="/courses/{course_id}/restaurants", dependencies=[REQUIRE_COURSE_STAFF])


class RestaurantForm(RestaurantDraft):
    revision: str = ""


def _require_location(course: Course) -> None:
    if not course.has_location:
        raise ConflictError(gettext("Enter the course’s latitude and longitude first."))


def _load_restaurant(
    transaction: Transaction, course: Course, restaurant_id: str
) -> NearbyRestaurant:
    _require_location(course)
    for restaurant in service.list_restaurants(transaction, course):
        if restaurant.id == restaurant_id:
            return restaurant
    raise NotFoundError(f"course {course.id!r} has no restaurant {restaurant_id!r}")


def _save_form(
    transaction: Transaction, course: Course, form: RestaurantForm, restaurant_id: str | None
) -> None:
    draft = RestaurantDraft.model_validate(form.model_dump())
    try:
        service.save_restaurant(transaction, course, draft, restaurant_id)
    except service.RestaurantTooFarError:
        raise FieldError("lat", describe_distance_limit()) from None


@router.get("")
def show_restaurants(
    request: Request, transaction: TransactionDep, course: StaffCourse, edit: str | None = None
) -> Response:
    edited = _load_restaurant(transaction, course, edit) if edit else None
    return render_page(
        request,
        "course_restaurants.html",
        course=course,
        restaurants=service.list_restaurants(transaction, course) if course.has_location else [],
        edited=edited,
        revision=compute_digest(edited),
        max_table_bytes=MAX_TABLE_BYTES,
        max_row_count=MAX_ROW_COUNT,
    )


@router.post("")
def create_restaurant(
    staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse, form: RestaurantForm
) -> FormResult:
    _require_location(course)
    _save_form(transaction, course, form, None)
    record_audit_entry(transaction, staff.user, f"Added the restaurant {form.name}", course.id)
    return FormResult(message=gettext("The restaurant is added."))


@router.post("/import")
def upload_restaurants(
    path: TableUpload, staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse
) -> FormResult:
    _require_location(course)
    with attribute_errors_to("file"):
        row_count = import_restaurants(transaction, course, path.read_bytes())
    summary = f"Imported restaurants: {row_count}"
    record_audit_entry(transaction, staff.user, summary, course.id)
    message = ngettext("Imported %(num)s restaurant.", "Imported %(num)s restaurants.", row_count)
    return FormResult(message=message % {"num": row_count})


@router.post("/{restaurant_id}")
def update_restaurant(
    staff: CurrentStaff,
    transaction: TransactionDep,
    course: LockedCourse,
    restaurant_id: str,
    form: RestaurantForm,
) -> FormResult:
    require_revision(form.revision, _load_restaurant(transaction, course, restaurant_id))
    _save_form(transaction, course, form, restaurant_id)
    record_audit_entry(transaction, staff.user, f"Edited the restaurant {form.name}", course.id)
    location = f"{ADMIN_PATH}/courses/{course.id}/restaurants"
    return FormResult(location=location, message=gettext("The restaurant is saved."))


@router.post("/{restaurant_id}/delete")
def delete_restaurant(
    staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse, restaurant_id: str
) -> FormResult:
    name = _load_restaurant(transaction, course, restaurant_id).name
    service.delete_restaurant(transaction, course, restaurant_id)
    record_audit_entry(transaction, staff.user, f"Deleted the restaurant {name}", course.id)
    location = f"{ADMIN_PATH}/courses/{course.id}/restaurants"
    return FormResult(location=location, message=gettext("The restaurant is deleted."))
