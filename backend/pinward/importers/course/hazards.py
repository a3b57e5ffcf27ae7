"""Finds the fairways, bunkers and water that are in play on a hole."""

import shapely
from shapely.geometry.base import BaseGeometry

from pinward.courses.geometry import Hazard, HazardType
from pinward.importers.course.candidates import HoleCandidate
from pinward.importers.course.course_map import CourseMap, Layer
from pinward.importers.course.scenery import simplify_shape
from pinward.importers.maps.features import list_parts

# A shape this close to a hole is in play on it, even if it is closer to another hole.
SHARED_DISTANCE_M = 15
SHARED_WATER_DISTANCE_M = 25
MAX_HAZARD_DISTANCE_M = 40
MAX_FAIRWAY_DISTANCE_M = 60
MIN_FAIRWAY_CROSSING_M = 60
# Lakes and shared fairways are cut to this distance from the line of play.
CORRIDOR_HALF_WIDTH_M = 90
# Nothing that ends this close to the back tee is in play.
MIN_CARRY_M = 30
STREAM_HALF_WIDTH_M = 1.5
MIN_AREA_M2 = 2


def find_fairways(hole: HoleCandidate, course_map: CourseMap, lines: Layer) -> list[BaseGeometry]:
    """`lines` holds the line of play of every hole in the file."""

    def is_own(fairway: BaseGeometry) -> bool:
        middle = fairway.point_on_surface()
        if hole.area:
            return bool(hole.area.contains(middle))
        if fairway.intersection(hole.line).length >= MIN_FAIRWAY_CROSSING_M:
            return True
        return _is_nearest(hole, middle, lines, MAX_FAIRWAY_DISTANCE_M)

    features = course_map.layers["fairway"].find_within(hole.line, MAX_FAIRWAY_DISTANCE_M)
    parts = [part for feature in features for part in list_parts(feature.shape, "Polygon")]
    return _clip_to_corridor([part for part in parts if is_own(part)], hole)


def find_hazards(
    hole: HoleCandidate, surfaces: list[BaseGeometry], course_map: CourseMap, lines: Layer
) -> list[Hazard]:
    """Return the hazards in playing order. `surfaces` are the hole's fairways and greens."""
    playing_area = shapely.union_all([hole.line, *surfaces])

    def find_shapes(layer: str, distance_m: float) -> list[BaseGeometry]:
        features = course_map.layers[layer].find_within(playing_area, distance_m)
        return [part for feature in features for part in shapely.get_parts(feature.shape)]

    def find_own_shapes(layer: str, shared_distance_m: float) -> list[BaseGeometry]:
        return [
            shape
            for shape in find_shapes(layer, MAX_HAZARD_DISTANCE_M)
            if shape.dwithin(playing_area, shared_distance_m)
            or _is_nearest(hole, shape, lines, CORRIDOR_HALF_WIDTH_M)
        ]

    bunkers = find_own_shapes("bunker", SHARED_DISTANCE_M)
    ponds = find_own_shapes("water", SHARED_WATER_DISTANCE_M)
    streams = shapely.buffer(find_shapes("stream", SHARED_DISTANCE_M), STREAM_HALF_WIDTH_M)
    # The union also merges a pond that is mapped both as water and as a water hazard.
    waters = _clip_to_corridor([*ponds, *streams], hole)

    shapes: list[tuple[HazardType, BaseGeometry]] = [("bunker", shape) for shape in bunkers]
    shapes += [("water", shape) for shape in waters]
    shapes.sort(key=lambda item: hole.line.project(item[1].centroid))
    return [
        _build_hazard(hazard_type, shape, course_map)
        for hazard_type, shape in shapes
        if _measure_carry(hole, shape) >= MIN_CARRY_M
    ]


def _is_nearest(hole: HoleCandidate, shape: BaseGeometry, lines: Layer, distance_m: float) -> bool:
    return [line.id for line in lines.find_within(shape, distance_m)[:1]] == [hole.id]


def _clip_to_corridor(shapes: list[BaseGeometry], hole: HoleCandidate) -> list[BaseGeometry]:
    clipped = shapely.union_all(shapes).intersection(hole.line.buffer(CORRIDOR_HALF_WIDTH_M))
    return [
        part for part in list_parts(simplify_shape(clipped), "Polygon") if part.area >= MIN_AREA_M2
    ]


def _measure_carry(hole: HoleCandidate, shape: BaseGeometry) -> float:
    vertices = shapely.points(shapely.get_coordinates(shape))
    return float(shapely.line_locate_point(hole.line, vertices).max())


def _build_hazard(hazard_type: HazardType, shape: BaseGeometry, course_map: CourseMap) -> Hazard:
    position = course_map.to_position(shape.point_on_surface())
    outline = course_map.to_outline(simplify_shape(shape)) if shape.area > 0 else None
    return Hazard(type=hazard_type, lat=position.lat, lng=position.lng, outline=outline)
