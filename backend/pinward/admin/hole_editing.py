"""Storing an edited hole, and keeping what depends on its shapes consistent."""

from pinward.assets.elevations import fill_hole_elevations
from pinward.assets.sources import open_terrain
from pinward.courses.geometry import HoleGeometry
from pinward.courses.models import Course, Hole
from pinward.courses.saving import record_course_change
from pinward.courses.shapes import build_green
from pinward.geo.schemas import Position
from pinward.pins.cancellation import cancel_pins_off_green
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
        cancel_pins_off_green(transaction, changed_hole)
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
