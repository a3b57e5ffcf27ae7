"""Layouts and their scorecards: par, stroke index and tee ratings."""

from fastapi import APIRouter, Request, Response
from pydantic import Field, ValidationError

from pinward.admin.access import REQUIRE_COURSE_STAFF, CurrentStaff, LockedCourse, StaffCourse
from pinward.admin.forms import FieldError, Form, FormResult, require_revision
from pinward.admin.i18n import gettext
from pinward.admin.messages import describe_validation_error
from pinward.admin.pages import ADMIN_PATH, render_page
from pinward.assets.urls import compute_digest
from pinward.courses.models import Course, Hole, Layout
from pinward.courses.plans import (
    DEFAULT_PAR,
    HOLES_PER_LAYOUT,
    MAX_LAYOUT_NAME_LENGTH,
    MAX_PAR,
    MIN_PAR,
    TeeRating,
)
from pinward.courses.saving import record_course_change
from pinward.dependencies import TransactionDep
from pinward.errors import NotFoundError
from pinward.importers.course.hole_tags import MAX_STROKE_INDEX
from pinward.importers.course.tees import MAX_TEE_NAME_LENGTH
from pinward.staff.audit import record_audit_entry

router = APIRouter(prefix="/courses/{course_id}/layouts", dependencies=[REQUIRE_COURSE_STAFF])


class NewLayoutForm(Form):
    name: str = Field(min_length=1, max_length=MAX_LAYOUT_NAME_LENGTH)


class HoleFields(Form):
    par: int = Field(ge=MIN_PAR, le=MAX_PAR)
    stroke_index: int | None = Field(ge=1, le=MAX_STROKE_INDEX)


class RatingFields(Form):
    tee: str = Field(min_length=1, max_length=MAX_TEE_NAME_LENGTH)
    course_rating: float | None
    slope_rating: int | None


class LayoutForm(NewLayoutForm):
    revision: str
    holes: list[HoleFields] = Field(min_length=HOLES_PER_LAYOUT, max_length=HOLES_PER_LAYOUT)
    ratings: list[RatingFields] = []


def get_layout(course: Course, layout_id: str) -> Layout:
    for layout in course.layouts:
        if layout.id == layout_id:
            return layout
    raise NotFoundError(f"course {course.id!r} has no layout {layout_id!r}")


def select_layout(course: Course, layout_id: str | None) -> Layout | None:
    """Return the layout that a page shows: the first unless `layout_id` names another."""
    return get_layout(course, layout_id) if layout_id else next(iter(course.layouts), None)


def _read_scorecard(layout: Layout) -> list[object]:
    return [layout.name, layout.tee_ratings, [(h.par, h.stroke_index) for h in layout.holes]]


def _list_tees(layout: Layout) -> dict[str, TeeRating | None]:
    names = [length.tee for hole in layout.holes for length in hole.tee_lengths]
    return dict.fromkeys(names) | {rating.tee: rating for rating in layout.tee_ratings}


def _require_unique_name(course: Course, name: str, layout: Layout | None) -> None:
    if any(other.name == name for other in course.layouts if other is not layout):
        raise FieldError("name", gettext("Another layout of this course has this name."))


def _require_unique_stroke_indexes(holes: list[HoleFields]) -> None:
    stroke_indexes = [hole.stroke_index for hole in holes]
    for index, stroke_index in enumerate(stroke_indexes):
        if stroke_index and stroke_index in stroke_indexes[:index]:
            number = stroke_indexes.index(stroke_index) + 1
            message = gettext("Hole %(hole)s has this index.") % {"hole": number}
            raise FieldError(f"holes.{index}.stroke_index", message)


def _build_ratings(rows: list[RatingFields]) -> list[TeeRating]:
    ratings = {}
    for index, row in enumerate(rows):
        if row.course_rating is None and row.slope_rating is None:
            continue
        try:
            values = {name: "" if value is None else value for name, value in row}
            ratings[row.tee] = TeeRating.model_validate(values)
        except ValidationError as error:
            item = error.errors()[0]
            field = f"ratings.{index}.{item['loc'][0]}"
            raise FieldError(field, describe_validation_error(item)) from None
    return list(ratings.values())


@router.get("")
def show_layout(request: Request, course: StaffCourse, layout_id: str | None = None) -> Response:
    layout = select_layout(course, layout_id)
    return render_page(
        request,
        "course_layouts.html",
        course=course,
        layout=layout,
        tees=_list_tees(layout) if layout else {},
        revision=layout and compute_digest(_read_scorecard(layout)),
        pars=range(MIN_PAR, MAX_PAR + 1),
    )


@router.post("")
def create_layout(
    staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse, form: NewLayoutForm
) -> FormResult:
    _require_unique_name(course, form.name, None)
    numbers = range(1, HOLES_PER_LAYOUT + 1)
    layout = Layout(
        name=form.name,
        sort_index=max((other.sort_index for other in course.layouts), default=-1) + 1,
        holes=[Hole(number=number, par=DEFAULT_PAR, geometry=None) for number in numbers],
    )
    course.layouts.append(layout)
    record_course_change(transaction, course)
    record_audit_entry(transaction, staff.user, f"Added the layout {layout.name}", course.id)
    location = f"{ADMIN_PATH}/courses/{course.id}/layouts?layout_id={layout.id}"
    return FormResult(location=location, message=gettext("The layout is added. Set its pars."))


@router.post("/{layout_id}")
def update_layout(
    staff: CurrentStaff,
    transaction: TransactionDep,
    course: LockedCourse,
    layout_id: str,
    form: LayoutForm,
) -> FormResult:
    layout = get_layout(course, layout_id)
    require_revision(form.revision, _read_scorecard(layout))
    _require_unique_name(course, form.name, layout)
    _require_unique_stroke_indexes(form.holes)
    layout.name, layout.tee_ratings = form.name, _build_ratings(form.ratings)
    for hole, fields in zip(layout.holes, form.holes, strict=True):
        hole.par, hole.stroke_index = fields.par, fields.stroke_index
    record_course_change(transaction, course)
    record_audit_entry(transaction, staff.user, f"Edited the scorecard of {layout.name}", course.id)
    revision = compute_digest(_read_scorecard(layout))
    return FormResult(message=gettext("The scorecard is saved."), revision=revision)


@router.post("/{layout_id}/delete")
def delete_layout(
    staff: CurrentStaff, transaction: TransactionDep, course: LockedCourse, layout_id: str
) -> FormResult:
    layout = get_layout(course, layout_id)
    course.layouts.remove(layout)
    course.hole_count = None
    record_course_change(transaction, course)
    record_audit_entry(transaction, staff.user, f"Deleted the layout {layout.name}", course.id)
    location = f"{ADMIN_PATH}/courses/{course.id}/layouts"
    return FormResult(location=location, message=gettext("The layout is deleted."))
