"""The map editor."""

import io
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response
from pydantic import Field

from pinward.admin.access import REQUIRE_COURSE_STAFF, CurrentStaff, LockedCourse, StaffCourse
from pinward.admin.forms import Form, FormResult, require_revision
from pinward.admin.hole_editing import save_hole_geometry
from pinward.admin.i18n import gettext
from pinward.admin.pages import render_page
from pinward.admin.routes.layouts import get_layout
from pinward.admin.shapes import (
    SHAPE_LABELS,
    Shape,
    ShapeError,
    build_boundary,
    build_hole_geometry,
    list_boundary_shapes,
    list_hole_shapes,
)
from pinward.assets.renderer import build_overview_image
from pinward.assets.urls import compute_digest, compute_map_digest
from pinward.courses.models import Course
from pinward.courses.plans import HOLES_PER_LAYOUT
from pinward.courses.saving import record_course_change
from pinward.courses.service import load_course
from pinward.dependencies import RuntimeDep, TransactionDep
from pinward.errors import NotFoundError
from pinward.geo.projection import measure_distance_m
from pinward.geo.rasters.orthophoto import Orthophoto
from pinward.geo.schemas import Frame, Position
from pinward.schemas import Schema
from pinward.staff.audit import record_audit_entry

MAX_SHAPE_COUNT = 300
MAX_SHAPE_DISTANCE_M = 10_000
DETAIL_SIZE_PX = 1400
# The editor preloads the image, then shows it from the cache.
DETAIL_HEADERS = {"Cache-Control": "private, max-age=60"}

router = APIRouter(prefix="/courses/{course_id}/map", dependencies=[REQUIRE_COURSE_STAFF])


class ShapesForm(Form):
    revision: str
    shapes: list[Shape] = Field(max_length=MAX_SHAPE_COUNT)


class Layer(Schema):
    """What is edited and saved as one: the boundary or a hole."""

    path: str
    label: str
    hole_number: int | None
    revision: str
    shapes: list[Shape]


class DetailArea(Position):
    size_m: float = Field(ge=10, le=1000)


def _build_layer(path: str, label: str, hole_number: int | None, shapes: list[Shape]) -> Layer:
    revision = compute_digest(shapes)
    return Layer(path=path, label=label, hole_number=hole_number, revision=revision, shapes=shapes)


def _list_layers(course: Course) -> list[Layer]:
    holes = [
        _build_layer(
            f"holes/{layout.id}/{hole.number}",
            f"{layout.name} {hole.number} · " + gettext("Par %(par)s") % {"par": hole.par},
            hole.number,
            list_hole_shapes(hole.geometry),
        )
        for layout in course.layouts
        for hole in layout.holes
    ]
    boundary_shapes = list_boundary_shapes(course.boundary)
    return [*holes, _build_layer("boundary", gettext("Course boundary"), None, boundary_shapes)]


def _require_near_course(course: Course, shapes: list[Shape]) -> None:
    location = course.location
    distances_m = (measure_distance_m(location, point) for item in shapes for point in item.points)
    if max(distances_m, default=0) > MAX_SHAPE_DISTANCE_M:
        message = gettext("A point is more than %(limit)s km from the course.")
        raise ShapeError(message % {"limit": MAX_SHAPE_DISTANCE_M // 1000})


@router.get("")
def show_editor(request: Request, course: StaffCourse) -> Response:
    if not course.has_location:
        return render_page(request, "course_map.html", course=course)
    # A course from a catalogue has no digest until its first image is needed.
    course.map_digest = course.map_digest or compute_map_digest(course)
    return render_page(
        request,
        "course_map.html",
        course=course,
        shape_labels=SHAPE_LABELS,
        image=build_overview_image(course),
        layers=[layer.model_dump() for layer in _list_layers(course)],
    )


@router.get("/layers")
def list_layers(course: StaffCourse) -> list[Layer]:
    return _list_layers(course)


@router.get("/detail")
def cut_orthophoto(
    runtime: RuntimeDep, course_id: str, area: Annotated[DetailArea, Query()]
) -> Response:
    """Return a square of the orthophoto, north up, sharper than the overview image."""
    with runtime.storage.open_transaction() as transaction:
        relative_path = load_course(transaction, course_id).orthophoto_path
    if relative_path is None:
        raise NotFoundError(f"course {course_id!r} has no orthophoto")
    frame = Frame(centre=area, bearing_deg=0, width_m=area.size_m, height_m=area.size_m)
    orthophoto = Orthophoto(runtime.storage.media.get_path(relative_path))
    output = io.BytesIO()
    orthophoto.cut_image(frame, (DETAIL_SIZE_PX, DETAIL_SIZE_PX)).save(output, "WEBP", method=0)
    return Response(output.getvalue(), media_type="image/webp", headers=DETAIL_HEADERS)


@router.post("/boundary")
def save_boundary(
    staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse, form: ShapesForm
) -> FormResult:
    require_revision(form.revision, list_boundary_shapes(course.boundary))
    _require_near_course(course, form.shapes)
    course.boundary = build_boundary(form.shapes)
    record_course_change(transaction, course)
    record_audit_entry(transaction, staff.user, "Edited the boundary", course.id)
    revision = compute_digest(list_boundary_shapes(course.boundary))
    return FormResult(message=gettext("The boundary is saved."), revision=revision)


@router.post("/holes/{layout_id}/{hole_number}")
def save_hole(
    staff: CurrentStaff,
    transaction: TransactionDep,
    course: LockedCourse,
    layout_id: str,
    hole_number: Annotated[int, Path(ge=1, le=HOLES_PER_LAYOUT)],
    form: ShapesForm,
) -> FormResult:
    layout = get_layout(course, layout_id)
    hole = layout.holes[hole_number - 1]
    require_revision(form.revision, list_hole_shapes(hole.geometry))
    _require_near_course(course, form.shapes)
    save_hole_geometry(transaction, course, hole, build_hole_geometry(form.shapes, hole.geometry))
    name = f"{layout.name} {hole.number}"
    record_audit_entry(transaction, staff.user, f"Edited the map of {name}", course.id)
    revision = compute_digest(list_hole_shapes(hole.geometry))
    return FormResult(message=gettext("%(hole)s is saved.") % {"hole": name}, revision=revision)
