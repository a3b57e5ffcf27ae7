"""Hole lengths, measured as on a scorecard."""

from itertools import pairwise

import shapely

from pinward.courses.geometry import HoleGeometry, TeeBox
from pinward.courses.schemas import TeeLength
from pinward.geo.projection import LocalProjection, measure_distance_m


def measure_tee_lengths(geometry: HoleGeometry) -> list[TeeLength]:
    return [
        TeeLength(tee=tee.name, length_m=round(_measure_length_m(geometry, tee)))
        for tee in geometry.tees
    ]


def _measure_length_m(geometry: HoleGeometry, tee: TeeBox) -> float:
    """Measure from `tee`, through the bends ahead of it, to the first green's centre."""
    points = LocalProjection(tee).project_positions(geometry.line_of_play)
    line = shapely.LineString(points)
    tee_offset_m = line.project(shapely.Point(0, 0))
    bends_ahead = [
        bend
        for bend, point in zip(geometry.line_of_play[1:-1], points[1:-1], strict=True)
        if line.project(shapely.Point(point)) > tee_offset_m
    ]
    route = [tee, *bends_ahead, geometry.greens[0].centre]
    return sum(measure_distance_m(start, end) for start, end in pairwise(route))
