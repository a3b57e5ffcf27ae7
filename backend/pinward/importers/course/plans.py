"""Step two of a course import: build course plans from a survey and its hole assignments."""

from collections import defaultdict
from dataclasses import dataclass

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from pinward.courses.countries import list_time_zones
from pinward.courses.plans import MAX_NAME_LENGTH, CoursePlan
from pinward.courses.shapes import COORDINATE_DECIMALS
from pinward.geo.schemas import MultiPolygon, Position
from pinward.importers import locations
from pinward.importers.course.assignments import HoleAssignment
from pinward.importers.course.layouts import HoleMatches, LayoutBuilder
from pinward.importers.course.report import CourseReport
from pinward.importers.course.scenery import build_scenery
from pinward.importers.course.selection import CourseSelection, select_courses
from pinward.importers.course.survey import Survey
from pinward.importers.errors import ImportFileError
from pinward.importers.maps.course_tags import (
    OSM_ATTRIBUTION,
    OSM_SOURCE,
    build_source_key,
    read_alternate_names,
    read_region,
)
from pinward.importers.maps.features import list_parts

HOLE_MARGIN_M = 80
# A round can start this far outside the boundary.
BOUNDARY_TOLERANCE_M = 30


@dataclass(frozen=True)
class CourseOptions:
    """The options of `import-course` that have the same names."""

    name: str | None = None
    course: str | None = None
    country: str | None = None
    time_zone: str | None = None
    is_dry_run: bool = False


@dataclass(frozen=True)
class CourseImport:
    plans: list[CoursePlan]
    warnings: list[str]


def build_course_plans(
    survey: Survey, options: CourseOptions, assignments: list[HoleAssignment] | None = None
) -> CourseImport:
    """Build plans without elevations. `assignments` replace the proposals for their holes."""
    final = {hole.assignment.hole_id: hole.assignment for hole in survey.holes}
    final |= {item.hole_id: item for item in assignments or []}
    selections = select_courses(survey, list(final.values()), options.course, options.name)
    holes = [
        hole.candidate.reverse_line() if final[hole.candidate.id].is_reversed else hole.candidate
        for hole in survey.holes
    ]
    matches = HoleMatches(holes, survey.course_map)

    plans, warnings = [], list(survey.warnings)
    if options.name and not any(item.name == options.name.strip() for item in selections):
        warnings.append("Ignored --name: the file has several named courses. Add --course.")
    for selection in selections:
        report = CourseReport(selection.name)
        plans.append(_build_plan(selection, matches, options, report))
        warnings += report.list_warnings()
    return CourseImport(plans, warnings + _list_skipped_holes(survey, final))


def _list_skipped_holes(survey: Survey, assignments: dict[str, HoleAssignment]) -> list[str]:
    labels: defaultdict[str, list[str]] = defaultdict(list)
    for hole in survey.holes:
        if hole.assignment.is_skipped and assignments[hole.candidate.id].is_skipped:
            labels[hole.warnings[0]].append(f"{hole.candidate.label} ({hole.candidate.id})")
    return [f"Skipped hole(s) {', '.join(items)}: {reason}." for reason, items in labels.items()]


def _build_plan(
    selection: CourseSelection, matches: HoleMatches, options: CourseOptions, report: CourseReport
) -> CoursePlan:
    course_map, tags = matches.course_map, selection.site.tags
    if selection.is_name_derived:
        report.add_warning("no outline has a name; used the file's name. Set it with --name")
    area = _build_area(selection, matches, report)
    location = course_map.to_position(area.centroid)
    country = _choose_country(location, tags.get("addr:country", ""), options, report)

    layouts = []
    if selection.assignments:
        for layout, number, message in selection.hole_warnings:
            report.add_hole_warning(layout, number, message)
        layouts = LayoutBuilder(selection.assignments, matches, report).build_layouts()
    elif selection.site.holes:
        report.add_warning("imported without holes, because all of its holes are skipped")
    else:
        report.add_warning(
            "imported without holes, because it has no golf=hole lines; "
            "greens and tees alone do not give the holes' numbers or lines of play"
        )
    return CoursePlan(
        source_key=build_source_key(selection.source_id, location),
        name=selection.name,
        alternate_names=read_alternate_names(tags, selection.name),
        country=country,
        region=read_region(tags)[:MAX_NAME_LENGTH],
        time_zone=_choose_time_zone(location, country, options, report),
        location=location,
        boundary=_convert_boundary(course_map.projection.unproject_geometry(area)),
        source=OSM_SOURCE,
        attribution=OSM_ATTRIBUTION,
        layouts=layouts,
        scenery=build_scenery(area, course_map),
    )


def _build_area(
    selection: CourseSelection, matches: HoleMatches, report: CourseReport
) -> BaseGeometry:
    """Return the course's area, or its position if it has neither an outline nor holes."""
    outline = shapely.union_all([item.shape for item in selection.site.outlines])
    lines = [matches.holes[item.hole_id].line for item in selection.assignments]
    if outline.area == 0 and lines:
        report.add_warning("no leisure=golf_course outline; derived the boundary from the holes")
        return shapely.MultiLineString(lines).convex_hull.buffer(HOLE_MARGIN_M, quad_segs=4)
    start_area = outline.buffer(BOUNDARY_TOLERANCE_M)
    outside_lines = [line for line in lines if not start_area.contains(line.boundary)]
    if outside_lines:
        report.add_warning(f"extended the boundary to {len(outside_lines)} hole(s) outside it")
    return shapely.union_all([outline, *shapely.buffer(outside_lines, HOLE_MARGIN_M, quad_segs=4)])


def _convert_boundary(area: BaseGeometry) -> MultiPolygon | None:
    polygons = shapely.MultiPolygon(list_parts(shapely.orient_polygons(area), "Polygon"))
    rounded = shapely.transform(polygons, lambda xy: xy.round(COORDINATE_DECIMALS))
    return None if polygons.is_empty else MultiPolygon.model_validate(mapping(rounded))


def _choose_country(
    location: Position, tagged_country: str, options: CourseOptions, report: CourseReport
) -> str:
    if options.country:
        country = locations.parse_country(options.country)
        locations.check_inside_country(location, country)
        return country
    country, is_certain = locations.derive_country(location)
    if not is_certain and list_time_zones(tagged_country):
        return tagged_country
    if not is_certain and not options.is_dry_run:
        raise ImportFileError(
            f"The country at {location.lat:.4f}, {location.lng:.4f} is uncertain. Pass --country."
        )
    if country != tagged_country:
        report.add_warning(
            f"derived the country {country} from the position. Set it with --country"
        )
    return country


def _choose_time_zone(
    location: Position, country: str, options: CourseOptions, report: CourseReport
) -> str:
    if options.time_zone:
        return locations.parse_time_zone(options.time_zone)
    time_zone = locations.derive_time_zone(location, country)
    if len(list_time_zones(country)) > 1:
        report.add_warning(
            f"derived the time zone {time_zone} from the position. Set it with --time-zone"
        )
    return time_zone
