"""Decides which greens belong to which hole."""

from collections import defaultdict
from dataclasses import dataclass, field
from operator import itemgetter

import shapely
from shapely import Point

from pinward.courses.geometry import Green
from pinward.courses.shapes import build_green
from pinward.geo.projection import LocalProjection, measure_bearing_deg
from pinward.geo.schemas import ElevatedPosition
from pinward.importers.course.candidates import HoleCandidate
from pinward.importers.course.course_map import CourseMap, Layer
from pinward.importers.course.hole_areas import find_enclosed
from pinward.importers.maps.features import MapFeature, list_parts

ON_SURFACE_DISTANCE_M = 3
MAX_GREEN_DISTANCE_M = 45
MAX_GREENS_PER_HOLE = 2
APPROACH_DISTANCE_M = 100


@dataclass
class GreenMatch:
    greens: list[MapFeature] = field(default_factory=list)
    # Greens of no other hole: a second green or a practice green, nearest first.
    nearby_greens: list[MapFeature] = field(default_factory=list)


def match_greens(holes: list[HoleCandidate], layer: Layer) -> dict[str, GreenMatch]:
    """Match every hole of a file, so that no hole takes the green of a neighbouring course."""
    matches = {hole.id: GreenMatch(_find_certain_greens(hole, layer)) for hole in holes}
    used_ids = {green.id for match in matches.values() for green in match.greens}

    pairs_by_green: defaultdict[str, list[tuple[float, str, MapFeature]]] = defaultdict(list)
    for hole in holes:
        for green in [] if hole.area else layer.find_within(hole.end, MAX_GREEN_DISTANCE_M):
            if green.id not in used_ids:
                pairs_by_green[green.id].append((green.shape.distance(hole.end), hole.id, green))
    nearest_pairs = [min(pairs, key=itemgetter(0)) for pairs in pairs_by_green.values()]
    for _, hole_id, green in sorted(nearest_pairs, key=itemgetter(0)):
        match = matches[hole_id]
        (match.nearby_greens if match.greens else match.greens).append(green)
    return matches


def _find_certain_greens(hole: HoleCandidate, layer: Layer) -> list[MapFeature]:
    if hole.area:
        enclosed = find_enclosed(layer, hole.area)
        return sorted(enclosed, key=lambda green: green.shape.distance(hole.end))
    greens = {
        green.id: green
        for end in [hole.end, *hole.other_ends]
        for green in layer.find_within(end, ON_SURFACE_DISTANCE_M)[:1]
    }
    return list(greens.values())


def is_two_green_course(matches: list[GreenMatch]) -> bool:
    """A spare green beside most holes is a second green; beside a few, a practice green."""
    pair_count = sum(len(match.greens + match.nearby_greens) > 1 for match in matches)
    return pair_count * 2 >= len(matches)


def build_greens(
    hole: HoleCandidate, features: list[MapFeature], course_map: CourseMap
) -> list[Green]:
    """Return the greens from left to right; without `features`, a point at the line's end."""
    if not features:
        return [_build_point_green(f"{hole.id}/end", hole.end, course_map)]
    approach_point = hole.line.interpolate(max(0, hole.line.length - APPROACH_DISTANCE_M))
    approach = course_map.to_position(approach_point)
    greens = []
    for feature in features:
        if polygons := list_parts(feature.shape, "Polygon"):
            outline = course_map.to_outline(max(polygons, key=shapely.area))
            greens.append(build_green(feature.id, outline, approach))
        else:
            greens.append(_build_point_green(feature.id, feature.shape, course_map))
    view = LocalProjection(approach, measure_bearing_deg(approach, greens[0].centre))
    return sorted(greens, key=lambda green: view.project_position(green.centre)[0])


def _build_point_green(key: str, point: Point, course_map: CourseMap) -> Green:
    position = course_map.to_position(point)
    centre = ElevatedPosition(lat=position.lat, lng=position.lng)
    return Green(key=key, front=centre, centre=centre, back=centre)
