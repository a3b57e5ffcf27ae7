"""Detects lines that were drawn from the green to the tee."""

from shapely import Point

from pinward.importers.course.candidates import HoleCandidate
from pinward.importers.course.course_map import CourseMap
from pinward.importers.course.greens import MAX_GREEN_DISTANCE_M, ON_SURFACE_DISTANCE_M

MAX_SHORTFALL_M = 10


def find_reversed_ids(holes: list[HoleCandidate], course_map: CourseMap) -> set[str]:
    greens = course_map.layers["green"]
    used_green_ids = {
        green.id
        for hole in holes
        for green in greens.find_within(hole.line.boundary, ON_SURFACE_DISTANCE_M)
    }

    def is_on(layer: str, point: Point) -> bool:
        return bool(course_map.layers[layer].find_within(point, ON_SURFACE_DISTANCE_M))

    def is_reversed(hole: HoleCandidate) -> bool:
        if hole.area or is_on("green", hole.end) or is_on("tee", hole.start):
            return False
        if is_on("tee", hole.end):
            return True
        # A line can start on the previous green and end between its own two greens, or just
        # short of its only one. A single green farther away is a practice green by the tee.
        distances_m = [
            green.shape.distance(hole.end)
            for green in greens.find_within(hole.end, MAX_GREEN_DISTANCE_M)
            if green.id not in used_green_ids
        ]
        has_own_green = len(distances_m) > 1 or any(d <= MAX_SHORTFALL_M for d in distances_m)
        return is_on("green", hole.start) and not has_own_green

    return {hole.id for hole in holes if is_reversed(hole)}
