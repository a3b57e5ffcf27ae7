"""Step one of a course import: find the holes in a file and propose where each belongs.

The survey of a file is deterministic, so a caller can keep the file instead of the survey.
"""

import re
from dataclasses import dataclass, field

from pinward.courses.plans import MAX_NAME_LENGTH
from pinward.geo.schemas import Position
from pinward.importers.catalogue.exclusions import find_exclusion_reason
from pinward.importers.course.assignments import HoleAssignment, Nine, find_nines
from pinward.importers.course.candidates import HoleCandidate, build_candidates
from pinward.importers.course.course_map import CourseMap, build_course_map
from pinward.importers.course.directions import find_reversed_ids
from pinward.importers.course.hole_tags import read_par
from pinward.importers.course.sites import Site, find_sites
from pinward.importers.maps.reader import read_map_file

# Leaves room for a suffix that makes a name unique.
_MAX_BASE_NAME_LENGTH = MAX_NAME_LENGTH - 10


@dataclass(frozen=True)
class SurveyedHole:
    candidate: HoleCandidate
    site: Site
    # The line as it was drawn, for a preview map.
    line: list[Position]
    assignment: HoleAssignment
    # What was derived for `assignment`, or why the hole is skipped.
    warnings: list[str]


@dataclass(frozen=True)
class SurveyedCourse:
    name: str
    site: Site
    is_name_derived: bool


@dataclass
class Survey:
    course_map: CourseMap
    courses: list[SurveyedCourse] = field(default_factory=list)
    # Placed holes in playing order, with each site's skipped holes after them.
    holes: list[SurveyedHole] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)


def survey_course_file(content: bytes, file_name: str) -> Survey:
    """Read OSM XML, Overpass JSON or GeoJSON. `file_name` names a course that has no name."""
    map_file = read_map_file(content)
    course_map = build_course_map(map_file)
    drawn_holes = {hole.id: hole for hole in build_candidates(course_map)}
    reversed_ids = find_reversed_ids(list(drawn_holes.values()), course_map)
    holes = [
        hole.reverse_line() if hole.id in reversed_ids else hole for hole in drawn_holes.values()
    ]
    default_name = map_file.name or re.sub(r"[_\s]+", " ", file_name.split(".")[0]).strip().title()

    builder = _SurveyBuilder(course_map, drawn_holes, reversed_ids, default_name or "Golf course")
    sites = find_sites(holes, course_map)
    for site in sites:
        builder.add_site(site, [other for other in sites if other is not site])
    return builder.survey


class _SurveyBuilder:
    def __init__(
        self,
        course_map: CourseMap,
        drawn_holes: dict[str, HoleCandidate],
        reversed_ids: set[str],
        default_name: str,
    ) -> None:
        self.survey = Survey(course_map, warnings=list(course_map.warnings))
        self._drawn_holes = drawn_holes
        self._reversed_ids = reversed_ids
        self._default_name = default_name

    def add_site(self, site: Site, other_sites: list[Site]) -> None:
        has_outlined_course = any(other.outlines and other.holes for other in other_sites)
        nines, skip_reasons = find_nines(site, has_outlined_course and not site.outlines)
        courses = {
            name: self._add_course(site, name)
            for name in dict.fromkeys(nine.course_name for nine in nines)
        }
        for nine in nines:
            self._add_nine(site, nine, courses[nine.course_name])
        for hole_id, skip_reason in skip_reasons.items():
            self._add_hole(site, hole_id, [skip_reason], is_skipped=True)

        if site.outlines and not nines:
            if reason := self._find_reason_to_skip(site) if other_sites else None:
                self.survey.warnings.append(f"Skipped outline {site.outlines[0].id}: {reason}.")
            else:
                self._add_course(site, "")

    def _find_reason_to_skip(self, site: Site) -> str | None:
        if not site.name:
            return "it has no name and no usable holes"
        lines = self.survey.course_map.layers["hole"].find_within(site.shape)
        if not site.holes and any(site.shape.contains(line.shape) for line in lines):
            return f"the holes inside '{site.name}' belong to smaller outlines"
        return find_exclusion_reason(site.name, site.tags)

    def _add_course(self, site: Site, own_name: str) -> str:
        base_name = (own_name or site.name or self._default_name)[:_MAX_BASE_NAME_LENGTH]
        used_names = {course.name for course in self.survey.courses}
        name, ordinal = base_name, 1
        while name in used_names:
            ordinal += 1
            name = f"{base_name} ({ordinal})"
        self.survey.courses.append(SurveyedCourse(name, site, not (own_name or site.name)))
        return name

    def _add_nine(self, site: Site, nine: Nine, course_name: str) -> None:
        if nine.is_inferred:
            self.survey.warnings.append(
                f"{course_name}, {nine.layout_name}: refs are repeated without a course name; "
                "chose the holes with the shortest walks from each green to the next tee."
            )
        for number, hole in nine.holes.items():
            warnings = [] if hole.label.number else ["no ref tag; numbered by its neighbours"]
            self._add_hole(site, hole.id, warnings, course_name, nine.layout_name, number)

    def _add_hole(
        self,
        site: Site,
        hole_id: str,
        warnings: list[str],
        course: str = "",
        layout: str = "",
        number: int | None = None,
        is_skipped: bool = False,
    ) -> None:
        hole = self._drawn_holes[hole_id]
        par, par_warning = read_par(hole.tags, hole.line.length)
        is_reversed = hole_id in self._reversed_ids
        if not is_skipped:
            warnings += hole.warnings
            warnings += [par_warning] if par_warning else []
            warnings += ["drawn from the green to the tee; reversed it"] if is_reversed else []
        assignment = HoleAssignment(
            hole_id=hole_id,
            course=course,
            layout=layout,
            number=number,
            par=par,
            is_reversed=is_reversed,
            is_skipped=is_skipped,
        )
        line = self.survey.course_map.to_positions(hole.line)
        self.survey.holes.append(SurveyedHole(hole, site, line, assignment, warnings))
