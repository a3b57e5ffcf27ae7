"""Step three of a course import: store the plans, each in the course that it describes."""

from collections.abc import Collection
from dataclasses import dataclass
from pathlib import Path

import shapely
from sqlalchemy import select

from pinward.assets.elevations import fill_hole_elevations
from pinward.assets.service import attach_orthophoto, attach_terrain
from pinward.assets.sources import open_terrain
from pinward.courses.models import Course
from pinward.courses.plans import CoursePlan
from pinward.courses.saving import (
    derive_id,
    find_course_by_source,
    record_course_change,
    save_course_plan,
)
from pinward.courses.service import WITH_GEOMETRY, load_course
from pinward.geo.projection import METRES_PER_DEGREE, measure_distance_m
from pinward.importers.attribution import merge_attributions
from pinward.importers.course.plans import CourseOptions
from pinward.importers.identity import MAX_SAME_COURSE_DISTANCE_M, are_near, build_name_key
from pinward.pins.cancellation import cancel_pins_off_green
from pinward.storage import Transaction

# Editing a map moves the centre of a course less than this.
MAX_CENTRE_SHIFT_M = 50


@dataclass(frozen=True)
class Attachments:
    terrain_path: Path | None = None
    imagery_path: Path | None = None
    imagery_attribution: str | None = None


def save_imported_plans(
    transaction: Transaction,
    plans: list[CoursePlan],
    options: CourseOptions,
    attachments: Attachments,
    should_publish: bool = False,
) -> list[Course]:
    courses: list[Course] = []
    for plan in plans:
        reserved_keys = {other.source_key for other in plans} | {c.source_key for c in courses}
        course = _find_stored_course(transaction, plan, reserved_keys)
        if course:
            course = save_plan_in_course(transaction, plan, options, course)
        else:
            course = save_course_plan(transaction, plan)
        course.source_key = plan.source_key

        if attachments.terrain_path:
            attach_terrain(transaction, course, attachments.terrain_path)
        if attachments.imagery_path:
            attach_orthophoto(
                transaction, course, attachments.imagery_path, attachments.imagery_attribution
            )
        if should_publish and not course.is_published:
            course.is_published = True
            record_course_change(transaction, course)
        courses.append(course)
    return courses


def save_plan_in_course(
    transaction: Transaction, plan: CoursePlan, options: CourseOptions, course: Course
) -> Course:
    """Replace the holes of `course`, which must be loaded `WITH_GEOMETRY`."""
    plan = _fill_stored_elevations(transaction, plan, course)
    previous = {hole: hole.geometry for layout in course.layouts for hole in layout.holes}
    save_course_plan(transaction, _keep_edited_values(plan, course, options), course)
    for hole, geometry in previous.items():
        if hole.geometry != geometry:
            cancel_pins_off_green(transaction, hole)
    return course


def _fill_stored_elevations(
    transaction: Transaction, plan: CoursePlan, course: Course
) -> CoursePlan:
    """Return `plan` with elevations from the terrain that `course` already has, if any."""
    terrain = open_terrain(transaction.media, course)
    if terrain is None:
        return plan
    layouts = [layout.model_copy(deep=True) for layout in plan.layouts]
    for hole in (hole for layout in layouts for hole in layout.holes):
        hole.geometry = hole.geometry and fill_hole_elevations(hole.geometry, terrain)
    return plan.model_copy(update={"layouts": layouts})


def _keep_edited_values(plan: CoursePlan, course: Course, options: CourseOptions) -> CoursePlan:
    """A stored name, region or time zone may be staff's correction; only an option replaces it."""
    name = plan.name if plan.name == (options.name or "").strip() else course.name
    alternate_names = [course.name, plan.name, *plan.alternate_names]
    is_time_zone_kept = not options.time_zone and course.country == plan.country
    return plan.model_copy(
        update={
            "name": name,
            "alternate_names": [other for other in alternate_names if other != name],
            "attribution": merge_attributions(course.attribution, plan.attribution),
            "region": course.region or plan.region,
            "time_zone": course.time_zone if is_time_zone_kept else plan.time_zone,
        }
    )


def _find_stored_course(
    transaction: Transaction, plan: CoursePlan, reserved_keys: Collection[str]
) -> Course | None:
    """Return the earlier import or the catalogue entry of `plan`, loaded `WITH_GEOMETRY`.

    `reserved_keys` are the source keys of the other courses in the same file.
    """
    if course := find_course_by_source(transaction, plan.source_key):
        return course
    nearby = [
        course
        for course in _list_nearby_courses(transaction, plan)
        if course.source_key not in reserved_keys
    ]
    matches = [course for course in nearby if _is_same_course(course, plan)]
    if not matches:
        others = _list_enclosed_entries(nearby, plan) or _list_unlocated_matches(transaction, plan)
        matches = others if len(others) == 1 else []
    return load_course(transaction, matches[0].id, *WITH_GEOMETRY) if matches else None


def _list_enclosed_entries(courses: list[Course], plan: CoursePlan) -> list[Course]:
    if plan.boundary is None:
        return []
    area = shapely.geometry.shape(plan.boundary.model_dump())
    return [c for c in courses if not c.has_gps_maps and shapely.contains_xy(area, c.lng, c.lat)]


def _list_nearby_courses(transaction: Transaction, plan: CoursePlan) -> list[Course]:
    margin_deg = MAX_SAME_COURSE_DISTANCE_M / METRES_PER_DEGREE
    statement = select(Course).where(
        Course.country == plan.country,
        Course.lat.between(plan.location.lat - margin_deg, plan.location.lat + margin_deg),
    )
    courses = [
        course
        for course in transaction.session.scalars(statement)
        if are_near(course.location, plan.location)
    ]
    return sorted(courses, key=lambda c: measure_distance_m(c.location, plan.location))


def _list_unlocated_matches(transaction: Transaction, plan: CoursePlan) -> list[Course]:
    statement = select(Course).where(Course.country == plan.country, Course.lat.is_(None))
    return [c for c in transaction.session.scalars(statement) if _is_same_course(c, plan)]


def _is_same_course(course: Course, plan: CoursePlan) -> bool:
    # An id comes from the first source key, which a later import may have replaced.
    if course.id == derive_id(plan.source_key):
        return True
    stored_names = [course.name, *course.alternate_names]
    # Replacing holes needs more than a similar name: "Elm Golf Club" can adjoin "Elm Golf Course".
    if course.has_gps_maps:
        distance_m = measure_distance_m(course.location, plan.location)
        return plan.name in stored_names or distance_m <= MAX_CENTRE_SHIFT_M
    plan_keys = {build_name_key(name) for name in [plan.name, *plan.alternate_names]}
    return not plan_keys.isdisjoint(map(build_name_key, stored_names))
