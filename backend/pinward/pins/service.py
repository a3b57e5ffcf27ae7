"""Publishing and reading pin positions."""

from datetime import datetime
from zoneinfo import ZoneInfo

import shapely
from sqlalchemy import select, tuple_

from pinward.assets.elevations import estimate_elevation_m
from pinward.assets.sources import open_terrain
from pinward.courses.geometry import Green, HoleGeometry
from pinward.courses.models import Course, Hole, Layout
from pinward.courses.service import load_course, load_published_course
from pinward.errors import ConflictError, InvalidRequestError, NotFoundError
from pinward.geo.projection import LocalProjection, measure_distance_m
from pinward.geo.schemas import Position
from pinward.pins.models import PinPosition
from pinward.pins.schemas import (
    Pin,
    PinCancelled,
    PinPlacement,
    PinPublication,
    PinSchedule,
    PinUpdated,
)
from pinward.realtime.schemas import get_course_topic
from pinward.staff.audit import record_audit_entry
from pinward.staff.service import require_course_access
from pinward.storage import Transaction
from pinward.users.models import User

# The extent assumed for a green that is mapped as a point.
POINT_GREEN_RADIUS_M = 20


class PinOutsideGreenError(InvalidRequestError):
    code = "pin_outside_green"


class PinInEffectError(ConflictError):
    code = "pin_in_effect"


def get_pin_schedule(transaction: Transaction, course_id: str) -> PinSchedule:
    load_published_course(transaction, course_id)
    pins = [
        *list_pins_in_effect(transaction, course_id, transaction.now),
        *list_scheduled_pins(transaction, course_id),
    ]
    return PinSchedule(pins=[Pin.model_validate(pin) for pin in pins], server_time=transaction.now)


def list_pins_in_effect(
    transaction: Transaction, course_id: str, time: datetime
) -> list[PinPosition]:
    newest_pin_id = (
        select(PinPosition.id)
        .where(
            PinPosition.layout_id == Hole.layout_id,
            PinPosition.hole_number == Hole.number,
            PinPosition.effective_from <= time,
            PinPosition.cancelled_at.is_(None),
        )
        # Without the two constant columns, MySQL sorts all of a hole's past pins.
        .order_by(PinPosition.layout_id.desc(), PinPosition.hole_number.desc())
        .order_by(PinPosition.effective_from.desc(), PinPosition.published_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    session = transaction.session
    pin_ids = session.scalars(
        select(newest_pin_id).select_from(Hole).join(Layout).where(Layout.course_id == course_id)
    ).all()
    return list(session.scalars(select(PinPosition).where(PinPosition.id.in_(pin_ids))))


def list_pins_during(
    transaction: Transaction, course_id: str, times: list[datetime]
) -> list[PinPosition]:
    """Return each pin that was in effect at some moment of `times`, oldest first."""
    if not times:
        return []
    later_pins = select(PinPosition).where(
        PinPosition.course_id == course_id,
        PinPosition.cancelled_at.is_(None),
        PinPosition.effective_from > min(times),
        PinPosition.effective_from <= max(times),
    )
    pins = [
        *list_pins_in_effect(transaction, course_id, min(times)),
        *transaction.session.scalars(later_pins),
    ]
    return sorted(pins, key=lambda pin: (pin.effective_from, pin.published_at))


def list_scheduled_pins(transaction: Transaction, course_id: str) -> list[PinPosition]:
    statement = select(PinPosition).where(
        PinPosition.course_id == course_id,
        PinPosition.cancelled_at.is_(None),
        PinPosition.effective_from > transaction.now,
    )
    return list(transaction.session.scalars(statement.order_by(PinPosition.effective_from)))


def publish_pins(
    transaction: Transaction, user: User, course_id: str, publication: PinPublication
) -> list[Pin]:
    """Publish every placement or none. A time in the past means now."""
    require_course_access(transaction, user, course_id)
    course = load_course(transaction, course_id)
    geometries = _load_geometries(transaction, course, publication.placements)
    effective_from = max(publication.effective_from or transaction.now, transaction.now)
    terrain = open_terrain(transaction.media, course)
    rows = []
    for placement, geometry in zip(publication.placements, geometries, strict=True):
        green = _find_green(geometry, placement)
        rows.append(
            PinPosition(
                **dict(placement),
                course_id=course.id,
                green_key=green.key,
                elev_m=estimate_elevation_m(placement, geometry, green, terrain),
                effective_from=effective_from,
                published_at=transaction.now,
                published_by=user.id,
            )
        )
    transaction.session.add_all(rows)
    transaction.session.flush()
    verb = "Published" if effective_from == transaction.now else "Scheduled"
    _record_pin_change(transaction, user, verb, rows)
    pins = [Pin.model_validate(row) for row in rows]
    for pin in pins:
        transaction.publish_event(PinUpdated(topic=get_course_topic(course.id), **dict(pin)))
    return pins


def cancel_pin(transaction: Transaction, user: User, course_id: str, pin_id: str) -> None:
    require_course_access(transaction, user, course_id)
    pin = transaction.session.scalar(
        select(PinPosition).where(PinPosition.id == pin_id, PinPosition.course_id == course_id)
    )
    if pin is None:
        raise NotFoundError(f"course {course_id!r} has no pin {pin_id!r}")
    if pin.cancelled_at:
        return
    if pin.effective_from <= transaction.now:
        raise PinInEffectError(f"pin {pin_id!r} has taken effect; publish a new position instead")
    pin.cancelled_at = transaction.now
    _record_pin_change(transaction, user, "Cancelled", [pin])
    transaction.publish_event(
        PinCancelled(topic=get_course_topic(pin.course_id), id=pin.id, course_id=pin.course_id)
    )


def is_on_green(green: Green, position: Position) -> bool:
    if green.outline is None:
        return measure_distance_m(green.centre, position) <= POINT_GREEN_RADIUS_M
    outline = shapely.Polygon(LocalProjection(position).project_positions(green.outline))
    return bool(outline.covers(shapely.Point(0, 0)))


def _record_pin_change(
    transaction: Transaction, user: User, verb: str, pins: list[PinPosition]
) -> None:
    """`pins` must share their course and `effective_from`."""
    session = transaction.session
    course = session.get_one(Course, pins[0].course_id)
    layouts = session.scalars(select(Layout).filter_by(course_id=course.id))
    layout_names = {layout.id: layout.name for layout in layouts}
    holes = ", ".join(f"{layout_names[pin.layout_id]} {pin.hole_number}" for pin in pins)
    summary = f"{verb} the {'pin' if len(pins) == 1 else 'pins'} of {holes}"
    if pins[0].effective_from > transaction.now:
        local_time = pins[0].effective_from.astimezone(ZoneInfo(course.time_zone))
        summary += f" for {local_time:%Y-%m-%d %H:%M}"
    record_audit_entry(transaction, user, summary, course.id)


def _load_geometries(
    transaction: Transaction, course: Course, placements: list[PinPlacement]
) -> list[HoleGeometry]:
    keys = [(placement.layout_id, placement.hole_number) for placement in placements]
    if len(set(keys)) < len(keys):
        raise InvalidRequestError("placements has two pins for one hole")
    rows = transaction.session.execute(
        select(Hole.layout_id, Hole.number, Hole.geometry)
        .join(Layout)
        .where(Layout.course_id == course.id, tuple_(Hole.layout_id, Hole.number).in_(keys))
    )
    geometries = {(row.layout_id, row.number): row.geometry for row in rows if row.geometry}
    for layout_id, number in keys:
        if (layout_id, number) not in geometries:
            raise NotFoundError(f"the course has no mapped hole {number} in layout {layout_id!r}")
    return [geometries[key] for key in keys]


def _find_green(geometry: HoleGeometry, placement: PinPlacement) -> Green:
    greens = [green for green in geometry.greens if is_on_green(green, placement)]
    if not greens:
        raise PinOutsideGreenError(f"the pin of hole {placement.hole_number} is outside its green")
    return min(greens, key=lambda green: measure_distance_m(green.centre, placement))
