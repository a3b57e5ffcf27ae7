"""Checks hole assignments and groups them into the courses to import."""

from collections import Counter
from dataclasses import dataclass, replace

from pinward.courses.plans import MAX_NAME_LENGTH
from pinward.importers.course.assignments import HoleAssignment
from pinward.importers.course.sites import Site
from pinward.importers.course.survey import Survey, SurveyedHole
from pinward.importers.errors import ImportFileError


@dataclass(frozen=True)
class CourseSelection:
    name: str
    is_name_derived: bool
    site: Site
    # The id of the feature that identifies the course on a reimport.
    source_id: str
    assignments: list[HoleAssignment]
    # The layout, number and warning of each proposal that staff left unchanged.
    hole_warnings: list[tuple[str, int, str]]


def select_courses(
    survey: Survey, assignments: list[HoleAssignment], only_course: str | None, name: str | None
) -> list[CourseSelection]:
    holes = {hole.candidate.id: hole for hole in survey.holes}
    placed = [item for item in assignments if not item.is_skipped]
    _check_assignments(placed, holes)

    selections: list[CourseSelection] = []
    proposed_names = {hole.assignment.course for hole in survey.holes}
    derived_names = {course.name for course in survey.courses if course.is_name_derived}
    for course_name in dict.fromkeys(item.course for item in placed):
        own = [item for item in placed if item.course == course_name]
        site = _combine_sites([holes[item.hole_id].site for item in own])
        used_ids = {selection.source_id for selection in selections}
        outline_ids = [outline.id for outline in site.outlines if outline.id not in used_ids]
        warnings = [
            (item.layout, item.number or 0, warning)
            for item in own
            if item == holes[item.hole_id].assignment
            for warning in holes[item.hole_id].warnings
        ]
        source_id = next(iter(outline_ids), own[0].hole_id)
        selections.append(
            CourseSelection(
                course_name, course_name in derived_names, site, source_id, own, warnings
            )
        )

    used_ids = {outline.id for selection in selections for outline in selection.site.outlines}
    selections += [
        CourseSelection(
            item.name, item.is_name_derived, item.site, item.site.outlines[0].id, [], []
        )
        for item in survey.courses
        if item.name not in proposed_names and item.site.outlines[0].id not in used_ids
    ]
    if not selections:
        reasons = dict.fromkeys(h.warnings[0] for h in survey.holes if h.assignment.is_skipped)
        raise ImportFileError(
            f"The file has no course to import. {len(holes)} hole(s) are skipped: "
            f"{'; '.join(reasons) or 'as assigned'}."
        )
    return _apply_name(_filter_by_name(selections, only_course), name)


def _check_assignments(placed: list[HoleAssignment], holes: dict[str, SurveyedHole]) -> None:
    for item in placed:
        if item.hole_id not in holes:
            raise ImportFileError(f"The file has no hole {item.hole_id}.")
        if not (item.course.strip() and item.layout.strip() and item.number):
            raise ImportFileError(f"Hole {item.hole_id} needs a course, a layout and a number.")
    counts = Counter((item.course, item.layout, item.number) for item in placed)
    for (course, layout, number), count in counts.items():
        if count > 1:
            raise ImportFileError(f"{count} holes are assigned to {course}, {layout} {number}.")


def _combine_sites(sites: list[Site]) -> Site:
    return Site(list({item.id: item for site in sites for item in site.outlines}.values()))


def _filter_by_name(selections: list[CourseSelection], name: str | None) -> list[CourseSelection]:
    if name is None:
        return selections
    matches = [item for item in selections if item.name.casefold() == name.strip().casefold()]
    if not matches:
        names = ", ".join(f"'{item.name}'" for item in selections)
        raise ImportFileError(f"--course '{name}' is not in the file, which has {names}.")
    return matches


def _apply_name(selections: list[CourseSelection], name: str | None) -> list[CourseSelection]:
    """Give `name` to the only course, or else to the first course that has no name."""
    if name is None:
        return selections
    if not 0 < len(name.strip()) <= MAX_NAME_LENGTH:
        raise ImportFileError(f"--name must have 1 to {MAX_NAME_LENGTH} characters.")
    target = next((s for s in selections if s.is_name_derived or len(selections) == 1), None)
    return [
        replace(item, name=name.strip(), is_name_derived=False) if item is target else item
        for item in selections
    ]
