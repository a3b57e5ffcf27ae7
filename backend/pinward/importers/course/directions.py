"""Detects lines that were drawn from the green to the tee."""

from shapely import Point

from pinward.importers.course.candidates import HoleCandidate
from pinward.importers.course.course_map import CourseMap
from pinward.importers.course.greens import MAX_GREEN_DISTANCE_M, ON_SURFACE_DISTANCE_M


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
        # A line can start on the previous green and end between its own two greens.
        end_greens = greens.find_within(hole.end, MAX_GREEN_DISTANCE_M)
        has_unused_green = any(green.id not in used_green_ids for green in end_greens)
        return is_on("green", hole.start) and not has_unused_green

    return {hole.id for hole in holes if is_reversed(hole)}
