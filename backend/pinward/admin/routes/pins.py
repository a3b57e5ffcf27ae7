"""The pin page."""

from datetime import datetime, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Request, Response
from pydantic import Field, InstanceOf
from sqlalchemy import select

from pinward.admin.access import REQUIRE_COURSE_STAFF, CurrentStaff, StaffCourse
from pinward.admin.forms import FieldError, Form, FormResult, LocalTime, convert_local_time
from pinward.admin.green_views import GreenView, build_green_views
from pinward.admin.i18n import gettext, ngettext
from pinward.admin.pages import format_time, render_page
from pinward.admin.routes.layouts import get_layout, select_layout
from pinward.assets.renderer import CourseRenderer
from pinward.courses.models import Course
from pinward.courses.plans import HOLES_PER_LAYOUT
from pinward.dependencies import TransactionDep
from pinward.errors import ConflictError
from pinward.pagination import Cursor, load_newest_first
from pinward.pins import service
from pinward.pins.models import PinPosition
from pinward.pins.schemas import PinPlacement, PinPublication
from pinward.schemas import Page
from pinward.storage import Transaction
from pinward.users.models import User

HISTORY_PAGE_SIZE = 2 * HOLES_PER_LAYOUT
# Before the first tee time of a summer day.
SUGGESTED_SCHEDULE_HOUR = 5

OffsetM = Annotated[float, Field(ge=-500, le=500)]

router = APIRouter(prefix="/courses/{course_id}/pins", dependencies=[REQUIRE_COURSE_STAFF])


class PinFields(Form):
    """`x` and `y` are in the coordinates of the green's `GreenView`."""

    hole_number: int
    green_key: str
    green_revision: str
    x: OffsetM
    y: OffsetM


class PinForm(Form):
    layout_id: str
    pins: list[PinFields] = Field(min_length=1, max_length=HOLES_PER_LAYOUT)
    is_scheduled: bool = False
    local_time: LocalTime | None = None


def _build_views(
    transaction: Transaction, course: Course, layout_id: str
) -> dict[int, dict[str, GreenView]]:
    """Return the views of the layout's mapped holes, by hole number and green key."""
    return {
        hole_map.hole_number: {view.green.key: view for view in build_green_views(hole_map)}
        for hole_map in CourseRenderer(transaction, course).hole_maps
        if hole_map.layout_id == layout_id
    }


def _list_history(
    transaction: Transaction, layout_id: str, cursor: str | None
) -> Page[InstanceOf[PinPosition]]:
    statement = select(PinPosition).where(
        PinPosition.layout_id == layout_id,
        (PinPosition.effective_from <= transaction.now) | PinPosition.cancelled_at.is_not(None),
    )
    sort_columns = (PinPosition.published_at, PinPosition.id)
    return load_newest_first(
        transaction.session, statement, sort_columns, cursor, HISTORY_PAGE_SIZE, lambda pin: pin
    )


def _suggest_schedule_time(local_now: datetime) -> datetime:
    time = local_now.replace(hour=SUGGESTED_SCHEDULE_HOUR, minute=0)
    return time if time > local_now else time + timedelta(days=1)


def _build_placement(layout_id: str, pin: PinFields, view: GreenView | None) -> PinPlacement:
    values = {"hole": pin.hole_number}
    if view is None or view.revision != pin.green_revision:
        message = gettext("The map of hole %(hole)s has changed. Reload the page.")
        raise ConflictError(message % values)
    position = view.projection.unproject_position(pin.x, -pin.y)
    if not service.is_on_green(view.green, position):
        message = gettext("The pin of hole %(hole)s is outside its green.")
        raise service.PinOutsideGreenError(message % values)
    return PinPlacement(layout_id=layout_id, hole_number=pin.hole_number, **dict(position))


def _cancel_replaced_pins(
    transaction: Transaction, user: User, course_id: str, publication: PinPublication
) -> None:
    """Keep one pin per hole and time after a correction, or a retry whose response was lost."""
    holes = {(item.layout_id, item.hole_number) for item in publication.placements}
    for pin in service.list_scheduled_pins(transaction, course_id):
        is_same_hole = (pin.layout_id, pin.hole_number) in holes
        if is_same_hole and pin.effective_from == publication.effective_from:
            service.cancel_pin(transaction, user, course_id, pin.id)


@router.get("")
def show_pins(
    request: Request,
    transaction: TransactionDep,
    course: StaffCourse,
    layout_id: str | None = None,
    cursor: Cursor = None,
) -> Response:
    layout = select_layout(course, layout_id)
    if layout is None:
        return render_page(request, "course_pins.html", course=course, layout=None, views={})
    pins_in_effect = service.list_pins_in_effect(transaction, course.id, transaction.now)
    scheduled_pins = service.list_scheduled_pins(transaction, course.id)
    history = _list_history(transaction, layout.id, cursor)
    local_now = transaction.now.astimezone(ZoneInfo(course.time_zone))
    author_ids = {pin.published_by for pin in [*history.items, *scheduled_pins]}
    authors = transaction.session.scalars(select(User).where(User.id.in_(author_ids)))
    return render_page(
        request,
        "course_pins.html",
        course=course,
        layout=layout,
        views=_build_views(transaction, course, layout.id),
        current_pins={pin.hole_number: pin for pin in pins_in_effect if pin.layout_id == layout.id},
        scheduled_pins=[pin for pin in scheduled_pins if pin.layout_id == layout.id],
        history=history,
        authors={author.id: author for author in authors},
        today=local_now.date(),
        time_zone=local_now.tzinfo,
        suggested_time=_suggest_schedule_time(local_now),
        point_green_radius_m=service.POINT_GREEN_RADIUS_M,
    )


@router.post("")
def publish_pins(
    staff: CurrentStaff, transaction: TransactionDep, course: StaffCourse, form: PinForm
) -> FormResult:
    effective_from = None
    if form.is_scheduled:
        effective_from = convert_local_time("local_time", form.local_time, course.time_zone)
        if effective_from <= transaction.now:
            raise FieldError("local_time", gettext("This time has passed at the course."))
    views = _build_views(transaction, course, get_layout(course, form.layout_id).id)
    placements = [
        _build_placement(form.layout_id, pin, views.get(pin.hole_number, {}).get(pin.green_key))
        for pin in form.pins
    ]
    publication = PinPublication(placements=placements, effective_from=effective_from)
    _cancel_replaced_pins(transaction, staff.user, course.id, publication)
    pin_count = len(service.publish_pins(transaction, staff.user, course.id, publication))
    if effective_from is None:
        message = ngettext("Published %(num)s pin.", "Published %(num)s pins.", pin_count)
        return FormResult(message=message % {"num": pin_count})
    message = ngettext(
        "Scheduled %(num)s pin for %(time)s.", "Scheduled %(num)s pins for %(time)s.", pin_count
    )
    time = format_time(effective_from, course.time_zone)
    return FormResult(message=message % {"num": pin_count, "time": time})


@router.post("/{pin_id}/cancel")
def cancel_pin(
    staff: CurrentStaff, transaction: TransactionDep, course_id: str, pin_id: str
) -> FormResult:
    service.cancel_pin(transaction, staff.user, course_id, pin_id)
    return FormResult(message=gettext("The scheduled pin is cancelled."))
