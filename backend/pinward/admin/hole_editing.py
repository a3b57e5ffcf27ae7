"""Storing an edited hole, and keeping what depends on its shapes consistent."""

from sqlalchemy import select

from pinward.assets.elevations import fill_hole_elevations
from pinward.assets.sources import open_terrain
from pinward.courses.geometry import HoleGeometry
from pinward.courses.models import Course, Hole
from pinward.courses.saving import record_course_change
from pinward.courses.shapes import build_green
from pinward.geo.schemas import Position
from pinward.pins.models import PinPosition
from pinward.pins.schemas import PinCancelled
from pinward.pins.service import is_on_green
from pinward.realtime.schemas import get_course_topic
from pinward.storage import Transaction


def save_hole_geometry(
    transaction: Transaction, course: Course, hole: Hole, geometry: HoleGeometry | None
) -> None:
    _remove_replaced_surfaces(course, hole.geometry, geometry)
    changes = [(hole, geometry), *_reshape_shared_greens(course, hole, geometry)]
    terrain = open_terrain(transaction.media, course)
    for changed_hole, changed_geometry in changes:
        if changed_geometry and terrain:
            changed_geometry = fill_hole_elevations(changed_geometry, terrain)
        changed_hole.geometry = changed_geometry
        _cancel_pins_off_green(transaction, changed_hole)
    record_course_change(transaction, course)


def _list_outlines(geometry: HoleGeometry | None) -> list[list[Position] | None]:
    if geometry is None:
        return []
    return [
        *geometry.fairways,
        *(green.outline for green in geometry.greens),
        *(hazard.outline for hazard in geometry.hazards),
    ]


def _remove_replaced_surfaces(
    course: Course, stored: HoleGeometry | None, edited: HoleGeometry | None
) -> None:
    """An import copies outlines into the scenery, where they would stay on drawn images."""
    kept = _list_outlines(edited)
    replaced = [outline for outline in _list_outlines(stored) if outline not in kept]
    surfaces = [item for item in course.scenery.surfaces if item.outline not in replaced]
    course.scenery = course.scenery.model_copy(update={"surfaces": surfaces})


def _reshape_shared_greens(
    course: Course, hole: Hole, geometry: HoleGeometry | None
) -> list[tuple[Hole, HoleGeometry | None]]:
    """Return the other holes that play to one of the greens, with its new outline."""
    outlines = {green.key: green.outline for green in (geometry.greens if geometry else [])}
    changes: list[tuple[Hole, HoleGeometry | None]] = []
    for other in (item for layout in course.layouts for item in layout.holes):
        if other is hole or other.geometry is None:
            continue
        greens = [
            build_green(green.key, outline, other.geometry.line_of_play[-2])
            if (outline := outlines.get(green.key)) and outline != green.outline
            else green
            for green in other.geometry.greens
        ]
        if greens != other.geometry.greens:
            changes.append((other, other.geometry.model_copy(update={"greens": greens})))
    return changes


def _cancel_pins_off_green(transaction: Transaction, hole: Hole) -> None:
    greens = {green.key: green for green in (hole.geometry.greens if hole.geometry else [])}
    statement = (
        select(PinPosition)
        .filter_by(layout_id=hole.layout_id, hole_number=hole.number, cancelled_at=None)
        .order_by(PinPosition.effective_from, PinPosition.published_at)
    )
    pins = transaction.session.scalars(statement).all()
    past_pins = [pin for pin in pins if pin.effective_from <= transaction.now]
    for pin in [*past_pins[-1:], *pins[len(past_pins) :]]:
        green = greens.get(pin.green_key)
        if green and is_on_green(green, Position.model_validate(pin)):
            continue
        # Cancelling only the pin in effect would bring an earlier day's pin back.
        for cancelled_pin in past_pins if pin in past_pins else [pin]:
            cancelled_pin.cancelled_at = transaction.now
        topic = get_course_topic(pin.course_id)
        transaction.publish_event(PinCancelled(topic=topic, id=pin.id, course_id=pin.course_id))
