"""Writing courses."""

import uuid

from sqlalchemy import select

from pinward.assets.urls import compute_map_digest
from pinward.courses.geometry import Green, HoleGeometry, Scenery
from pinward.courses.lengths import measure_tee_lengths
from pinward.courses.matching import choose_green_key, is_same_hole, match_layouts
from pinward.courses.models import Course, Hole, Layout
from pinward.courses.plans import CoursePlan, HolePlan, LayoutPlan
from pinward.courses.schemas import LayoutSummary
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
    # A new layout has no id before the flush.
    transaction.session.flush()
    course.scorecards = [LayoutSummary.model_validate(layout) for layout in course.layouts]


def set_course_publication(transaction: Transaction, course: Course, is_published: bool) -> None:
    """`course` must be loaded `WITH_GEOMETRY`."""
    if course.is_published and not is_published:
        course.unpublished_at = transaction.now
    course.is_published = is_published
    record_course_change(transaction, course)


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
        scorecards=[],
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
    """A layout that `plans` omit stays, because deleting it would delete its pins."""
    matches = match_layouts(course.layouts, plans)
    omitted = [layout for layout in course.layouts if layout not in matches.values()]
    geometries = [hole.geometry for layout in course.layouts for hole in layout.holes]
    stored_greens = [green for geometry in geometries if geometry for green in geometry.greens]
    layouts = [matches.get(plan.name) or _create_layout(course, plan) for plan in plans]
    for layout, plan in zip(layouts, plans, strict=True):
        is_named_by_staff = layout.name != layout.source_name
        if not is_named_by_staff and all(other.name != plan.name for other in omitted):
            layout.name = layout.source_name = plan.name
        layout.tee_ratings = plan.tee_ratings or layout.tee_ratings
        hole_plans = {hole_plan.number: hole_plan for hole_plan in plan.holes}
        for hole in layout.holes:
            _apply_hole_plan(hole, hole_plans[hole.number], stored_greens)
    # Only a plan with every layout can give their order.
    course.layouts = list(dict.fromkeys(course.layouts + layouts)) if omitted else layouts
    for sort_index, layout in enumerate(course.layouts):
        layout.sort_index = sort_index


def _create_layout(course: Course, plan: LayoutPlan) -> Layout:
    return Layout(
        id=derive_id(f"{course.id}/{course.version}/{plan.name}"),
        name=plan.name,
        source_name=plan.name,
        tee_ratings=[],
        holes=[
            Hole(number=hole.number, par=hole.par, geometry=None)
            for hole in sorted(plan.holes, key=lambda hole: hole.number)
        ],
    )


def _apply_hole_plan(hole: Hole, plan: HolePlan, stored_greens: list[Green]) -> None:
    """What `plan` leaves unmapped may have been completed by staff, so it stays as stored."""
    hole.stroke_index = plan.stroke_index or hole.stroke_index
    if plan.geometry is None:
        return
    greens = [
        green.model_copy(update={"key": choose_green_key(green, stored_greens)})
        for green in plan.geometry.greens
    ]
    if hole.geometry and _is_outline_lost(hole.geometry, plan.geometry):
        greens = hole.geometry.greens
    hole.par = plan.par
    hole.geometry = plan.geometry.model_copy(update={"greens": greens})


def _is_outline_lost(stored: HoleGeometry, planned: HoleGeometry) -> bool:
    """Return whether `planned` has only a point where `stored` has a green's outline."""
    return (
        any(green.outline for green in stored.greens)
        and not any(green.outline for green in planned.greens)
        and is_same_hole(stored, planned)
    )
