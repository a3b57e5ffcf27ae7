"""Finds the line of play of a hole that is drawn as an outline around its tees and greens."""

import shapely
from shapely import LineString, Point
from shapely.geometry.base import BaseGeometry

from pinward.importers.course.course_map import CourseMap, Layer
from pinward.importers.maps.features import MapFeature, list_parts

# Holes shorter than this are played in one shot.
MIN_DOGLEG_LENGTH_M = 240
LANDING_FRACTION = 0.62
# The distance from an end of the outline to the tee, where no tee is mapped.
END_MARGIN_M = 10


def find_enclosed(layer: Layer, area: BaseGeometry) -> list[MapFeature]:
    return [item for item in layer.find_within(area) if area.contains(item.shape.centroid)]


def trace_line_of_play(area: BaseGeometry, course_map: CourseMap) -> LineString:
    greens = [item.shape.centroid for item in find_enclosed(course_map.layers["green"], area)]
    tees = [item.shape.centroid for item in find_enclosed(course_map.layers["tee"], area)]
    inset = area.buffer(-END_MARGIN_M)
    corners = list(shapely.points(shapely.get_coordinates(area if inset.is_empty else inset)))

    if greens:
        end = shapely.MultiPoint(greens).centroid
    else:
        end = max(corners, key=(tees or corners)[0].distance)
    start = max(tees or corners, key=end.distance)
    if start.distance(end) < MIN_DOGLEG_LENGTH_M:
        return LineString([start, end])
    return LineString([start, _find_landing_point(start, end, area, course_map), end])


def _find_landing_point(
    start: Point, end: Point, area: BaseGeometry, course_map: CourseMap
) -> Point:
    """Return the middle of the fairway, or else of the outline, at a tee shot's distance."""
    arc = start.buffer(start.distance(end) * LANDING_FRACTION, quad_segs=32).exterior
    fairways = [item.shape for item in course_map.layers["fairway"].find_within(area)]
    crossing = arc.intersection(area)
    parts = list_parts(crossing.intersection(shapely.union_all(fairways)), "LineString")
    return max(parts or list_parts(crossing, "LineString") or [end], key=shapely.length).centroid
