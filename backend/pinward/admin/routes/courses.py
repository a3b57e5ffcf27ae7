"""A course's details, photo and publication."""

from fastapi import APIRouter, Request, Response
from sqlalchemy import exists, select

from pinward.admin.access import (
    REQUIRE_ADMINISTRATOR,
    REQUIRE_COURSE_STAFF,
    CurrentStaff,
    LockedCourse,
    StaffCourse,
)
from pinward.admin.course_details import (
    CourseDetailsForm,
    get_country_names,
    read_details,
    save_details,
)
from pinward.admin.forms import Form, FormResult, attribute_errors_to, require_revision
from pinward.admin.i18n import gettext
from pinward.admin.pages import ADMIN_PATH, render_page
from pinward.admin.uploads import MAX_PHOTO_BYTES, PhotoUpload
from pinward.assets.urls import compute_digest
from pinward.courses.saving import record_course_change, set_course_publication
from pinward.dependencies import TransactionDep
from pinward.errors import ConflictError
from pinward.photos import replace_photo
from pinward.rounds.models import Round
from pinward.staff.audit import record_audit_entry

FIELD_LABELS = {"lat": "latitude", "lng": "longitude", "booking_url": "booking link"}

router = APIRouter(prefix="/courses/{course_id}", dependencies=[REQUIRE_COURSE_STAFF])


class PublicationForm(Form):
    is_published: bool


@router.get("/details")
def show_details(request: Request, course: StaffCourse) -> Response:
    details = read_details(course)
    return render_page(
        request,
        "course_details.html",
        course=course,
        details=details,
        revision=compute_digest(details),
        country_names=get_country_names(),
        max_photo_bytes=MAX_PHOTO_BYTES,
    )


@router.post("/details")
def update_details(
    staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse, form: CourseDetailsForm
) -> FormResult:
    previous = read_details(course)
    require_revision(form.revision, previous)
    save_details(transaction, course, form)
    details = read_details(course)
    changed_fields = [name for name in details if details[name] != previous[name]]
    if labels := [FIELD_LABELS.get(name, name.replace("_", " ")) for name in changed_fields]:
        record_audit_entry(transaction, staff.user, f"Changed {', '.join(labels)}", course.id)
    return FormResult(message=gettext("The details are saved."), revision=compute_digest(details))


@router.post("/publication")
def set_publication(
    staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse, form: PublicationForm
) -> FormResult:
    if not course.has_location:
        raise ConflictError(
            gettext("Enter the course’s latitude and longitude before publishing it.")
        )
    set_course_publication(transaction, course, form.is_published)
    if form.is_published:
        summary, message = "Published the course", gettext("Published the course.")
    else:
        summary, message = "Unpublished the course", gettext("Unpublished the course.")
    record_audit_entry(transaction, staff.user, summary, course.id)
    return FormResult(message=message)


@router.post("/photo")
def upload_photo(
    path: PhotoUpload, staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse
) -> FormResult:
    with attribute_errors_to("file"):
        course.photo_path = replace_photo(transaction, course.photo_path, path.read_bytes())
    record_course_change(transaction, course)
    record_audit_entry(transaction, staff.user, "Uploaded a photo", course.id)
    return FormResult(message=gettext("The photo is saved."))


@router.post("/photo/delete")
def delete_photo(
    staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse
) -> FormResult:
    course.photo_path = replace_photo(transaction, course.photo_path, None)
    record_course_change(transaction, course)
    record_audit_entry(transaction, staff.user, "Removed the photo", course.id)
    return FormResult(message=gettext("The photo is removed."))


@router.post("/delete", dependencies=[REQUIRE_ADMINISTRATOR])
def delete_course(
    staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse
) -> FormResult:
    # A phone can hold an unsent round on any course that was once published.
    has_rounds = transaction.session.scalar(select(exists().where(Round.course_id == course.id)))
    if course.has_been_published or has_rounds:
        raise ConflictError(gettext("Only a draft that was never published can be deleted."))
    replace_photo(transaction, course.photo_path, None)
    transaction.session.delete(course)
    record_audit_entry(transaction, staff.user, f"Deleted the course {course.name}")
    return FormResult(location=f"{ADMIN_PATH}/courses", message=gettext("The draft is deleted."))
