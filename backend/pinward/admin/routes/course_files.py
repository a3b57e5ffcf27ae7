"""A course's terrain, orthophoto and green scans."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import select

from pinward.admin.access import REQUIRE_COURSE_STAFF, CurrentStaff, LockedCourse, StaffCourse
from pinward.admin.forms import FormResult, attribute_errors_to
from pinward.admin.i18n import gettext
from pinward.admin.pages import render_page
from pinward.admin.uploads import RasterUpload
from pinward.assets import service
from pinward.courses.models import Course, GreenScan
from pinward.courses.plans import MAX_NAME_LENGTH
from pinward.dependencies import TransactionDep
from pinward.geo.rasters.geotiff import MAX_GEOTIFF_BYTES, MAX_GEOTIFF_PIXELS
from pinward.geo.rasters.scans import MAX_XYZ_BYTES, read_green_scan
from pinward.importers.limits import MAX_FILE_BYTES
from pinward.staff.audit import record_audit_entry

router = APIRouter(prefix="/courses/{course_id}/files", dependencies=[REQUIRE_COURSE_STAFF])


def _list_green_labels(course: Course) -> dict[str, str]:
    labels: dict[str, str] = {}
    for layout in course.layouts:
        for hole in layout.holes:
            greens = hole.geometry.greens if hole.geometry else []
            sides = [" left", " right"] if len(greens) == 2 else [""]
            for green, side in zip(greens, sides, strict=False):
                labels.setdefault(green.key, f"{layout.name} {hole.number}{side}")
    return labels


@router.get("")
def show_files(request: Request, transaction: TransactionDep, course: StaffCourse) -> Response:
    statement = select(GreenScan.green_key).where(GreenScan.course_id == course.id)
    return render_page(
        request,
        "course_files.html",
        course=course,
        green_labels=_list_green_labels(course),
        scanned_keys=set(transaction.session.scalars(statement)),
        max_geometry_bytes=MAX_FILE_BYTES,
        max_geotiff_bytes=MAX_GEOTIFF_BYTES,
        max_geotiff_pixels=MAX_GEOTIFF_PIXELS,
        max_xyz_bytes=MAX_XYZ_BYTES,
    )


@router.post("/terrain")
def upload_terrain(
    path: RasterUpload, staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse
) -> FormResult:
    with attribute_errors_to("file"):
        service.attach_terrain(transaction, course, path)
    record_audit_entry(transaction, staff.user, "Uploaded terrain", course.id)
    return FormResult(message=gettext("The terrain is saved."))


@router.post("/orthophoto")
def upload_orthophoto(
    path: RasterUpload,
    staff: CurrentStaff,
    transaction: TransactionDep,
    course: LockedCourse,
    attribution: Annotated[str | None, Query(max_length=MAX_NAME_LENGTH)] = None,
) -> FormResult:
    with attribute_errors_to("file"):
        service.attach_orthophoto(transaction, course, path, attribution)
    record_audit_entry(transaction, staff.user, "Uploaded an orthophoto", course.id)
    return FormResult(message=gettext("The orthophoto is saved."))


@router.post("/green-scan")
def upload_green_scan(
    path: RasterUpload,
    staff: CurrentStaff,
    transaction: TransactionDep,
    course: LockedCourse,
    green_key: str,
    epsg_code: Annotated[int | None, Query(ge=1024, le=999_999)] = None,
) -> FormResult:
    with attribute_errors_to("file"):
        service.attach_green_scan(transaction, course, green_key, read_green_scan(path, epsg_code))
    label = _list_green_labels(course)[green_key]
    record_audit_entry(transaction, staff.user, f"Uploaded a green scan of {label}", course.id)
    return FormResult(message=gettext("The scan of %(green)s is saved.") % {"green": label})
