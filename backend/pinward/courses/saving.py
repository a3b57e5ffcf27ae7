"""Writing courses."""

import uuid

from sqlalchemy import select

from pinward.assets.urls import compute_map_digest
from pinward.courses.geometry import Scenery
from pinward.courses.lengths import measure_tee_lengths
from pinward.courses.models import Course, Hole, Layout
from pinward.courses.plans import CoursePlan, HolePlan, LayoutPlan
from pinward.courses.service import WITH_GEOMETRY
from pinward.storage import Transaction


def derive_id(source_key: str) -> str:
    """Return the same id for the same source on every server."""
    return str(uuid.uuid5(uuid.NAMESPACE_URL, f"pinward:{source_key}"))


def find_course_by_source(transaction: Transaction, source_key: str) -> Course | None:
    statement = select(Course).where(Course.source_key == source_key).options(*WITH_GEOMETRY)
    return transaction.session.scalar(statement)


def save_course_plan(
    transaction: Transaction, plan: CoursePlan, course: Course | None = None
) -> Course:
    """Store `plan` in `course`, else in the course with its `source_key`, else in a new draft.

    `course` must be loaded `WITH_GEOMETRY`. Layouts keep their ids, so pins and rounds stay
    attached, and a plan that changes nothing leaves the version as it is.
    """
    session = transaction.session
    course = course or find_course_by_source(transaction, plan.source_key)
    session.flush()
    with session.no_autoflush:
        if course is None:
            course = _create_course(transaction, plan)
        _apply_course_plan(course, plan)
        holes = [hole for layout in course.layouts for hole in layout.holes]
        if any(session.is_modified(row) for row in [course, *course.layouts, *holes]):
            record_course_change(transaction, course)
    return course


def record_course_change(transaction: Transaction, course: Course) -> None:
    """Refresh derived values and raise the version. `course` must be loaded `WITH_GEOMETRY`."""
    holes = [hole for layout in course.layouts for hole in layout.holes]
    for hole in holes:
        hole.tee_lengths = measure_tee_lengths(hole.geometry) if hole.geometry else []
    course.has_gps_maps = any(hole.geometry for hole in holes)
    course.hole_count = len(holes) or course.hole_count
    course.map_digest = compute_map_digest(course)
    course.version += 1
    course.updated_at = transaction.now
    transaction.session.flush()


def _create_course(transaction: Transaction, plan: CoursePlan) -> Course:
    course = Course(
        id=derive_id(plan.source_key),
        source_key=plan.source_key,
        alternate_names=[],
        region="",
        version=0,
        boundary=None,
        orthophoto_coverage=None,
        scenery=Scenery(),
        layouts=[],
    )
    transaction.session.add(course)
    return course


def _apply_course_plan(course: Course, plan: CoursePlan) -> None:
    course.name = plan.name
    course.alternate_names = list(dict.fromkeys([*course.alternate_names, *plan.alternate_names]))
    course.country = plan.country
    course.region = plan.region or course.region
    course.time_zone = plan.time_zone
    course.lat, course.lng = plan.location.lat, plan.location.lng
    course.boundary = plan.boundary or course.boundary
    course.source = plan.source
    course.attribution = plan.attribution
    if plan.layouts or plan.scenery.surfaces:
        course.scenery = plan.scenery
    if plan.layouts:
        _apply_layout_plans(course, plan.layouts)


def _apply_layout_plans(course: Course, plans: list[LayoutPlan]) -> None:
    imported = {layout.source_name: layout for layout in course.layouts if layout.source_name}
    planned_names = {plan.name for plan in plans}
    renamed = [layout for name, layout in imported.items() if name not in planned_names]
    layouts = []
    for plan in plans:
        layout = imported.get(plan.name) or (renamed.pop(0) if renamed else None)
        layout = layout or _create_layout(course, plan)
        if layout.source_name != plan.name:
            layout.name = layout.source_name = plan.name
        layout.tee_ratings = plan.tee_ratings or layout.tee_ratings
        hole_plans = sorted(plan.holes, key=lambda hole_plan: hole_plan.number)
        for hole, hole_plan in zip(layout.holes, hole_plans, strict=True):
            _apply_hole_plan(hole, hole_plan)
        layouts.append(layout)
    course.layouts = layouts + [layout for layout in course.layouts if not layout.source_name]
    for sort_index, layout in enumerate(course.layouts):
        layout.sort_index = sort_index


def _create_layout(course: Course, plan: LayoutPlan) -> Layout:
    return Layout(
        id=derive_id(f"{course.id}/{course.version}/{plan.name}"),
        tee_ratings=[],
        holes=[Hole(number=number) for number in sorted(hole.number for hole in plan.holes)],
    )


def _apply_hole_plan(hole: Hole, plan: HolePlan) -> None:
    hole.par = plan.par
    hole.stroke_index = plan.stroke_index or hole.stroke_index
    hole.geometry = plan.geometry
