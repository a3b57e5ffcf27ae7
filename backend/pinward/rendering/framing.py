"""The part of a course that each image shows."""

from collections.abc import Sequence

import numpy as np

from pinward.courses.geometry import Green, HoleGeometry
from pinward.geo.frames import build_frame
from pinward.geo.projection import (
    FloatArray,
    LocalProjection,
    measure_bearing_deg,
    measure_distance_m,
)
from pinward.geo.schemas import Frame, Position

# A phone shows the hole in 70% of the height between its overlays, and to the right of centre.
LENGTH_MARGIN_RATIO = 0.26
MIN_LENGTH_MARGIN_M = 70
WIDTH_RATIO = 0.98
MIN_SIDE_MARGIN_M = 70
GREEN_SIDE_MARGIN_M = 42
GREEN_FRONT_MARGIN_M = 70
GREEN_BACK_MARGIN_M = 42
SCENERY_RADIUS_M = 60
SCENERY_POINTS = {"bunker": 1, "water": 3}


def list_green_positions(green: Green) -> list[Position]:
    return [green.front, green.centre, green.back, *(green.outline or [])]


def list_hole_positions(hole: HoleGeometry) -> list[Position]:
    green_positions = [item for green in hole.greens for item in list_green_positions(green)]
    return [*hole.line_of_play, *hole.tees, *green_positions]


def frame_fairway(hole: HoleGeometry) -> Frame:
    """Return the whole hole with the back tee at the bottom and the green straight above it."""
    bearing_deg = measure_hole_bearing_deg(hole)
    bounds = _measure_bounds(list_hole_positions(hole), hole.tees[0], bearing_deg)
    width_m, length_m = bounds[2:] - bounds[:2]
    margin_y = max(MIN_LENGTH_MARGIN_M, LENGTH_MARGIN_RATIO * length_m)
    margin_x = max(MIN_SIDE_MARGIN_M, (WIDTH_RATIO * (length_m + 2 * margin_y) - width_m) / 2)
    margins = np.array([-margin_x, -margin_y, margin_x, margin_y])
    return build_frame(hole.tees[0], bearing_deg, bounds + margins)


def frame_greens(hole: HoleGeometry) -> Frame:
    """Return the greens and their approach, at the bearing of `frame_fairway`."""
    positions = [position for green in hole.greens for position in list_green_positions(green)]
    margins = np.array(
        [-GREEN_SIDE_MARGIN_M, -GREEN_FRONT_MARGIN_M, GREEN_SIDE_MARGIN_M, GREEN_BACK_MARGIN_M]
    )
    bearing_deg = measure_hole_bearing_deg(hole)
    bounds = _measure_bounds(positions, positions[0], bearing_deg)
    return build_frame(positions[0], bearing_deg, bounds + margins)


def frame_positions(positions: Sequence[Position], bearing_deg: float, margin_m: float) -> Frame:
    bounds = _measure_bounds(positions, positions[0], bearing_deg)
    return build_frame(positions[0], bearing_deg, bounds + np.array([-1, -1, 1, 1]) * margin_m)


def frame_cover(hole: HoleGeometry, width_m: float, height_m: float) -> Frame:
    """Return a view of the greens, a little above the middle, with their approach below."""
    green = hole.greens[0]
    bounds = np.array([-0.5 * width_m, -0.56 * height_m, 0.5 * width_m, 0.44 * height_m])
    bearing_deg = measure_bearing_deg(green.front, green.back)
    return build_frame(_locate_green_midpoint(hole), bearing_deg, bounds)


def rate_green_scenery(hole: HoleGeometry) -> int:
    """Return a higher number for a green with more water and bunkers around it."""
    return sum(
        SCENERY_POINTS[hazard.type]
        for hazard in hole.hazards
        if measure_distance_m(hazard, hole.greens[0].centre) < SCENERY_RADIUS_M
    )


def measure_hole_bearing_deg(hole: HoleGeometry) -> float:
    return measure_bearing_deg(hole.tees[0], _locate_green_midpoint(hole))


def _locate_green_midpoint(hole: HoleGeometry) -> Position:
    lat, lng = np.mean([[green.centre.lat, green.centre.lng] for green in hole.greens], axis=0)
    return Position(lat=lat, lng=lng)


def _measure_bounds(
    positions: Sequence[Position], origin: Position, bearing_deg: float
) -> FloatArray:
    points = LocalProjection(origin, bearing_deg).project_positions(positions)
    return np.concatenate([points.min(axis=0), points.max(axis=0)])
