"""Builds the layouts of one course from its assigned holes."""

from collections import defaultdict

from pinward.courses.geometry import HoleGeometry
from pinward.courses.plans import DEFAULT_PAR, HOLES_PER_LAYOUT, HolePlan, LayoutPlan
from pinward.importers.course.assignments import HoleAssignment
from pinward.importers.course.candidates import HoleCandidate
from pinward.importers.course.course_map import CourseMap, Layer
from pinward.importers.course.greens import (
    MAX_GREENS_PER_HOLE,
    build_greens,
    is_two_green_course,
    match_greens,
)
from pinward.importers.course.hazards import find_fairways, find_hazards
from pinward.importers.course.hole_tags import read_stroke_index
from pinward.importers.course.report import CourseReport
from pinward.importers.course.tees import (
    build_tee_boxes,
    derive_names,
    find_tagged_names,
    match_tees,
)
from pinward.importers.maps.features import MapFeature


class HoleMatches:
    """The greens and tees of every hole in a file. `holes` run from tee to green."""

    def __init__(self, holes: list[HoleCandidate], course_map: CourseMap) -> None:
        self.course_map = course_map
        self.holes = {hole.id: hole for hole in holes}
        self.greens = match_greens(holes, course_map.layers["green"])
        self.tees = match_tees(holes, course_map)
        self.lines = Layer([MapFeature(hole.id, {}, hole.line) for hole in holes])


class LayoutBuilder:
    def __init__(
        self, assignments: list[HoleAssignment], matches: HoleMatches, report: CourseReport
    ) -> None:
        self._assignments = assignments
        self._matches = matches
        self._report = report
        self._has_two_greens = is_two_green_course([matches.greens[a.hole_id] for a in assignments])
        tees_by_hole = [matches.tees[assignment.hole_id] for assignment in assignments]
        self._tagged_tee_names = find_tagged_names(tees_by_hole)
        self._tee_names = self._tagged_tee_names or derive_names(tees_by_hole)

    def build_layouts(self) -> list[LayoutPlan]:
        if not self._tagged_tee_names and len(self._tee_names) > 1:
            names = ", ".join(self._tee_names)
            self._report.add_warning(f"tees have no colour tags; named them by length: {names}")
        by_layout: defaultdict[str, dict[int | None, HoleAssignment]] = defaultdict(dict)
        for assignment in self._assignments:
            by_layout[assignment.layout][assignment.number] = assignment
        return [self._build_layout(name, by_number) for name, by_number in by_layout.items()]

    def _build_layout(self, name: str, by_number: dict[int | None, HoleAssignment]) -> LayoutPlan:
        holes = []
        for number in range(1, HOLES_PER_LAYOUT + 1):
            if assignment := by_number.get(number):
                holes.append(self._build_hole(number, assignment))
            else:
                message = f"not in the file; left unmapped, with par {DEFAULT_PAR} assumed"
                self._report.add_hole_warning(name, number, message)
                holes.append(HolePlan(number=number, par=DEFAULT_PAR, geometry=None))

        stroke_indexes = [hole.stroke_index for hole in holes if hole.stroke_index]
        if len(set(stroke_indexes)) < len(stroke_indexes):
            self._report.add_warning(f"handicap tags repeat on {name}; imported no stroke indexes")
            holes = [hole.model_copy(update={"stroke_index": None}) for hole in holes]
        return LayoutPlan(name=name, holes=holes)

    def _build_hole(self, number: int, assignment: HoleAssignment) -> HolePlan:
        hole = self._matches.holes[assignment.hole_id]
        greens, warnings = self._choose_greens(hole)
        # The end of a drawn line marks the green. Nothing in an outline does.
        is_mappable = bool(greens) or not hole.area
        if is_mappable:
            warnings += self._list_tee_warnings(hole)
            warnings += ["drawn as an outline; derived the line of play"] if hole.area else []
        for warning in warnings:
            self._report.add_hole_warning(assignment.layout, number, warning)
        return HolePlan(
            number=number,
            par=assignment.par,
            stroke_index=read_stroke_index(hole.tags),
            geometry=self._build_geometry(hole, greens) if is_mappable else None,
        )

    def _choose_greens(self, hole: HoleCandidate) -> tuple[list[MapFeature], list[str]]:
        match = self._matches.greens[hole.id]
        nearby_greens = match.greens + match.nearby_greens
        greens = (nearby_greens if self._has_two_greens else match.greens)[:MAX_GREENS_PER_HOLE]
        warnings = [
            f"ignored the nearby green {green.id} as a practice green"
            for green in nearby_greens[len(greens) :]
        ]
        if not greens and hole.area:
            warnings.append("no green is mapped inside its outline; left unmapped")
        elif not greens:
            warnings.append("no green is mapped; used the end of the line as the green's centre")
        elif not hole.area and not greens[0].shape.intersects(hole.end):
            warnings.append("the line ends beside a green; used the nearest unclaimed green(s)")
        return greens, warnings

    def _list_tee_warnings(self, hole: HoleCandidate) -> list[str]:
        tees = self._matches.tees[hole.id]
        warnings = []
        if not tees[0].is_mapped:
            warnings.append("no back tee is mapped; used the start of the line")
        tagged_names = {name for tee in tees for name in tee.names}
        if missing_names := [name for name in self._tagged_tee_names if name not in tagged_names]:
            warnings.append(f"no tee is tagged {', '.join(missing_names)}; chose by length")
        return warnings

    def _build_geometry(self, hole: HoleCandidate, greens: list[MapFeature]) -> HoleGeometry:
        course_map, lines = self._matches.course_map, self._matches.lines
        fairways = find_fairways(hole, course_map, lines)
        surfaces = fairways + [green.shape for green in greens]
        return HoleGeometry(
            line_of_play=course_map.to_positions(hole.line),
            tees=build_tee_boxes(self._matches.tees[hole.id], self._tee_names, course_map),
            greens=build_greens(hole, greens, course_map),
            hazards=find_hazards(hole, surfaces, course_map, lines),
            fairways=[course_map.to_outline(fairway) for fairway in fairways],
        )
