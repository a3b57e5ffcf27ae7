"""Turns `golf=hole` features into one line of play per hole."""

from collections import defaultdict
from dataclasses import dataclass, field, replace
from functools import cached_property

import shapely
from shapely import LineString, Point
from shapely.geometry.base import BaseGeometry

from pinward.importers.course.clustering import cluster_items
from pinward.importers.course.course_map import CourseMap
from pinward.importers.course.hole_areas import trace_line_of_play
from pinward.importers.course.hole_tags import HoleLabel, build_group_keys, read_label
from pinward.importers.maps.features import MapFeature, Tags, list_parts

MIN_HOLE_LENGTH_M = 20
JOINT_TOLERANCE_M = 2
# Lines from two tees of one hole end this close together, and start this close together.
SAME_GREEN_DISTANCE_M = 25
SAME_HOLE_TEE_DISTANCE_M = 150


@dataclass(frozen=True)
class HoleCandidate:
    """A possible hole, in metres. `line` runs in the direction in which it was drawn."""

    id: str
    tags: Tags
    label: HoleLabel
    line: LineString
    # Where other lines of this hole end, as on a hole with two greens.
    other_ends: list[Point] = field(default_factory=list)
    # The outline, if the hole was drawn as an area.
    area: BaseGeometry | None = None
    warnings: list[str] = field(default_factory=list)

    @cached_property
    def start(self) -> Point:
        return shapely.get_point(self.line, 0)

    @cached_property
    def end(self) -> Point:
        return shapely.get_point(self.line, -1)

    def reverse_line(self) -> "HoleCandidate":
        return replace(self, line=self.line.reverse(), other_ends=[])


def build_candidates(course_map: CourseMap) -> list[HoleCandidate]:
    lines = [_build_candidate(feature, course_map) for feature in course_map.layers["hole"]]
    group_keys = build_group_keys([line.label for line in lines])
    # `14a` and `14b` are lines of one hole, unless `a` and `b` name layouts.
    by_label: defaultdict[HoleLabel, list[HoleCandidate]] = defaultdict(list)
    for line in lines:
        by_label[HoleLabel(group_keys[line.label], line.label.number)].append(line)

    candidates = by_label.pop(HoleLabel(), [])
    for same_label_lines in by_label.values():
        candidates += map(_merge_lines, cluster_items(same_label_lines, _are_same_hole))
    return candidates


def _build_candidate(feature: MapFeature, course_map: CourseMap) -> HoleCandidate:
    label = read_label(feature.tags)
    if feature.shape.area > 0:
        line = trace_line_of_play(feature.shape, course_map)
        return HoleCandidate(feature.id, feature.tags, label, line, area=feature.shape)

    lines = list_parts(feature.shape, "LineString")
    line = shapely.remove_repeated_points(max(lines, key=shapely.length))
    candidate = HoleCandidate(feature.id, feature.tags, label, line)
    if len(lines) > 1:
        candidate.warnings.append(f"drawn as {len(lines)} separate lines; used the longest")
    return candidate if label.number else _read_number_from_surfaces(candidate, course_map)


def _read_number_from_surfaces(hole: HoleCandidate, course_map: CourseMap) -> HoleCandidate:
    for layer, point in (("tee", hole.start), ("green", hole.end)):
        for surface in course_map.layers[layer].find_within(point, JOINT_TOLERANCE_M):
            label = read_label(surface.tags)
            if label.number:
                return replace(
                    hole,
                    label=HoleLabel(hole.label.group or label.group, label.number),
                    warnings=[*hole.warnings, f"no ref tag; took the number of its {layer}"],
                )
    return hole


def _are_same_hole(first: HoleCandidate, second: HoleCandidate) -> bool:
    if first.label.number is None or first.area or second.area:
        return False
    if first.line.boundary.dwithin(second.line.boundary, JOINT_TOLERANCE_M):
        return True
    return bool(
        first.end.dwithin(second.end, SAME_GREEN_DISTANCE_M)
        and first.start.dwithin(second.start, SAME_HOLE_TEE_DISTANCE_M)
    )


def _merge_lines(parts: list[HoleCandidate]) -> HoleCandidate:
    """Merge a hole that is split into segments, or has a line for each tee or green."""
    if len(parts) == 1:
        return parts[0]
    paths = [path for part in parts for path in _list_paths(part, parts)]
    line = max(paths, key=shapely.length)
    ends = [shapely.get_point(path, -1) for path in paths]
    other_ends = {end: None for end in ends if end != shapely.get_point(line, -1)}
    return replace(
        parts[0],
        tags={key: value for part in reversed(parts) for key, value in part.tags.items()},
        line=line,
        other_ends=list(other_ends),
        warnings=[f"merged {len(parts)} lines with this ref; the longest path is the line of play"],
    )


def _list_paths(first: HoleCandidate, parts: list[HoleCandidate]) -> list[LineString]:
    """Return, for each part that continues `first`, the line that follows it to its end."""
    paths = []
    pending = [(first, [part for part in parts if part is not first], list(first.line.coords))]
    while pending:
        last, remaining, coordinates = pending.pop()
        successors = [part for part in remaining if _is_continued_by(last, part)]
        if not successors:
            paths.append(LineString(coordinates))
        # No part is visited twice, which bounds the search on looped or duplicated lines.
        remaining[:] = [part for part in remaining if not _is_continued_by(last, part)]
        pending += [(part, remaining, coordinates + part.line.coords[1:]) for part in successors]
    return paths


def _is_continued_by(first: HoleCandidate, second: HoleCandidate) -> bool:
    is_return_line = second.end.dwithin(first.start, JOINT_TOLERANCE_M)
    return bool(first.end.dwithin(second.start, JOINT_TOLERANCE_M) and not is_return_line)
