"""Decides which tee boxes belong to which hole, and names them alike on every hole."""

import re
import statistics
from collections import Counter, defaultdict
from dataclasses import dataclass
from operator import itemgetter

from shapely import Point

from pinward.courses.geometry import TeeBox
from pinward.importers.course.candidates import HoleCandidate
from pinward.importers.course.course_map import CourseMap
from pinward.importers.course.hole_areas import find_enclosed
from pinward.importers.course.hole_tags import read_label
from pinward.importers.maps.features import MapFeature, Tags

# A line that starts this close to a tee box starts on it.
START_TOLERANCE_M = 8
MAX_TEE_OFFSET_M = 35
MAX_FORWARD_DISTANCE_M = 160
MAX_FORWARD_FRACTION = 0.55
# Ten metres along the line count as much as one metre beside it.
FORWARD_PENALTY = 0.1
MAX_TEE_NAME_LENGTH = 20
NAMES_BY_TEE_COUNT = {
    1: ["Regular"],
    2: ["Back", "Front"],
    3: ["Back", "Regular", "Front"],
    4: ["Champion", "Back", "Regular", "Front"],
}


@dataclass(frozen=True)
class Tee:
    point: Point
    names: list[str]
    # The playing length from this tee to the end of the line.
    length_m: float
    is_mapped: bool


def match_tees(holes: list[HoleCandidate], course_map: CourseMap) -> dict[str, list[Tee]]:
    """Return at least one tee for each hole id, back tee first."""
    layer = course_map.layers["tee"]
    boxes: dict[str, list[MapFeature]] = {}
    for hole in holes:
        start_boxes = layer.find_within(hole.start, START_TOLERANCE_M)[:1]
        boxes[hole.id] = find_enclosed(layer, hole.area) if hole.area else start_boxes
    used_ids = {box.id for hole_boxes in boxes.values() for box in hole_boxes}

    pairs_by_box: defaultdict[str, list[tuple[float, str, MapFeature]]] = defaultdict(list)
    for hole in holes:
        for box in [] if hole.area else layer.find_within(hole.line, MAX_TEE_OFFSET_M):
            is_practice = course_map.layers["driving_range"].find_within(box.shape.centroid)
            cost = None if box.id in used_ids or is_practice else _measure_cost(hole, box)
            if cost is not None:
                pairs_by_box[box.id].append((cost, hole.id, box))
    for pairs in pairs_by_box.values():
        _, hole_id, box = min(pairs, key=itemgetter(0))
        boxes[hole_id].append(box)
    return {hole.id: _list_tees(hole, boxes[hole.id]) for hole in holes}


def _measure_cost(hole: HoleCandidate, box: MapFeature) -> float | None:
    """Return how badly `box` fits `hole`, or None if it cannot be one of its tees."""
    number = read_label(box.tags).number
    forward_m = hole.line.project(box.shape.centroid)
    max_forward_m = min(MAX_FORWARD_DISTANCE_M, hole.line.length * MAX_FORWARD_FRACTION)
    if forward_m > max_forward_m or number not in (None, hole.label.number):
        return None
    return float(hole.line.distance(box.shape.centroid) + forward_m * FORWARD_PENALTY)


def _list_tees(hole: HoleCandidate, boxes: list[MapFeature]) -> list[Tee]:
    start_box = next(
        (box for box in boxes if box.shape.dwithin(hole.start, START_TOLERANCE_M)), None
    )
    tees = []
    for box in boxes:
        # On a long tee box, the start of the line shows where the back markers are.
        point = hole.start if box is start_box else box.shape.centroid
        tees.append(Tee(point, _read_names(box.tags), _measure_length(hole, point), True))
    if all(tee.length_m < hole.line.length - START_TOLERANCE_M for tee in tees):
        tees.append(Tee(hole.start, [], hole.line.length, False))
    return sorted(tees, key=lambda tee: -tee.length_m)


def _measure_length(hole: HoleCandidate, point: Point) -> float:
    forward_m = hole.line.project(point)
    if forward_m > 0:
        return float(hole.line.length - forward_m)
    return float(hole.line.length + point.distance(hole.end) - hole.start.distance(hole.end))


def _read_names(tags: Tags) -> list[str]:
    text = tags.get("tee", tags.get("colour", ""))
    names = [name.strip().capitalize() for name in re.split("[;,/]", text)]
    return [name for name in names if 0 < len(name) <= MAX_TEE_NAME_LENGTH and name != "Yes"]


def find_tagged_names(tees_by_hole: list[list[Tee]]) -> list[str]:
    """Return the names that are tagged on at least half of the holes, longest course first."""
    hole_counts: Counter[str] = Counter()
    shortfalls_m: defaultdict[str, list[float]] = defaultdict(list)
    for tees in tees_by_hole:
        hole_counts.update({name for tee in tees for name in tee.names})
        for tee in tees:
            for name in tee.names:
                shortfalls_m[name].append(tees[0].length_m - tee.length_m)
    names = [name for name in shortfalls_m if hole_counts[name] * 2 >= len(tees_by_hole)]
    # One name cannot stand for several tees.
    if len(names) == 1 and len(derive_names(tees_by_hole)) > 1:
        return []
    return sorted(names, key=lambda name: statistics.mean(shortfalls_m[name]))


def derive_names(tees_by_hole: list[list[Tee]]) -> list[str]:
    tee_count = statistics.median_high(len(tees) for tees in tees_by_hole)
    return NAMES_BY_TEE_COUNT[min(tee_count, max(NAMES_BY_TEE_COUNT))]


def build_tee_boxes(tees: list[Tee], names: list[str], course_map: CourseMap) -> list[TeeBox]:
    """Return one box per name: the tee tagged with it, or else the tee of the same rank."""
    named_tees = []
    for rank, name in enumerate(names):
        ranked_tee = tees[round(rank * (len(tees) - 1) / max(1, len(names) - 1))]
        named_tees.append((name, next((tee for tee in tees if name in tee.names), ranked_tee)))
    return [
        TeeBox(name=name, **course_map.to_position(tee.point).model_dump())
        for name, tee in sorted(named_tees, key=lambda item: -item[1].length_m)
    ]
