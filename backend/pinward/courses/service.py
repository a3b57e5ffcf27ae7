"""Reading courses."""

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import load_only, selectinload, undefer
from sqlalchemy.orm.interfaces import ORMOption

from pinward.assets.urls import COVER_NAME, THUMBNAIL_NAME, build_picture_url
from pinward.courses.models import Course, GreenScan, Hole, Layout
from pinward.courses.schemas import CourseDetail, CourseSummary
from pinward.errors import NotFoundError
from pinward.geo.rasters.terrain import supports_slopes
from pinward.pins.models import PinPosition
from pinward.storage import Transaction

WITH_DETAIL = (undefer(Course.boundary), undefer(Course.scorecards))
WITH_SCORECARDS = (
    undefer(Course.boundary),
    selectinload(Course.layouts).joinedload(Layout.holes),
)
WITH_GEOMETRY = (
    *WITH_DETAIL,
    undefer(Course.scenery),
    undefer(Course.orthophoto_coverage),
    selectinload(Course.layouts).selectinload(Layout.holes).undefer(Hole.geometry),
)
# What `build_course_summary` reads.
ONLY_SUMMARY = load_only(
    *(Course.name, Course.alternate_names, Course.country, Course.region, Course.lat, Course.lng),
    *(Course.hole_count, Course.has_gps_maps, Course.rating_sum, Course.review_count),
    *(Course.photo_path, Course.map_digest),
    raiseload=True,
)
SELECT_SCAN_AND_PIN_STATUS = select(
    exists().where(GreenScan.course_id == bindparam("course_id")),
    select(func.max(PinPosition.effective_from))
    .where(
        PinPosition.course_id == bindparam("course_id"),
        PinPosition.cancelled_at.is_(None),
        PinPosition.effective_from <= bindparam("now"),
    )
    .scalar_subquery(),
)


class CourseNotFoundError(NotFoundError):
    code = "course_not_found"

    def __init__(self, course_id: str) -> None:
        super().__init__(f"no course has the id {course_id!r}")


def load_course(transaction: Transaction, course_id: str, *options: ORMOption) -> Course:
    """Load a course, draft or published."""
    course = transaction.session.scalar(
        select(Course).where(Course.id == course_id).options(*options)
    )
    if course is None:
        raise CourseNotFoundError(course_id)
    return course


def load_published_course(transaction: Transaction, course_id: str, *options: ORMOption) -> Course:
    course = load_course(transaction, course_id, *options)
    if not course.is_published:
        raise CourseNotFoundError(course_id)
    return course


def is_course_published(transaction: Transaction, course_id: str) -> bool:
    statement = select(Course.is_published).where(Course.id == course_id)
    return bool(transaction.session.scalar(statement))


def format_attribution(course: Course) -> str:
    return " · ".join(filter(None, [course.attribution, course.orthophoto_attribution]))


def build_course_summary(course: Course) -> CourseSummary:
    location = course.location
    return CourseSummary(
        id=course.id,
        name=course.name,
        alternate_names=course.alternate_names,
        country=course.country,
        region=course.region,
        lat=location.lat,
        lng=location.lng,
        hole_count=course.hole_count,
        has_gps_maps=course.has_gps_maps,
        rating_avg=course.rating_sum / course.review_count if course.review_count else None,
        review_count=course.review_count,
        thumbnail_url=build_picture_url(course, THUMBNAIL_NAME),
    )


def build_course_detail(transaction: Transaction, course: Course) -> CourseDetail:
    """`course` must be loaded `WITH_DETAIL` or `WITH_GEOMETRY`."""
    has_scan, latest_pin_at = transaction.session.execute(
        SELECT_SCAN_AND_PIN_STATUS, {"course_id": course.id, "now": transaction.now}
    ).one()
    return CourseDetail(
        **vars(build_course_summary(course)),
        version=course.version,
        time_zone=course.time_zone,
        boundary=course.boundary,
        attribution=format_attribution(course),
        cover_url=build_picture_url(course, COVER_NAME),
        booking_url=course.booking_url,
        booking_phone=course.booking_phone,
        trip_notes=course.trip_notes,
        has_elevation=course.terrain_path is not None,
        has_green_slopes=has_scan or supports_slopes(course.terrain_resolution_m),
        has_satellite_images=course.orthophoto_path is not None,
        latest_pin_at=latest_pin_at,
        layouts=course.scorecards,
    )


def get_course_detail(transaction: Transaction, course_id: str) -> CourseDetail:
    course = load_published_course(transaction, course_id, *WITH_DETAIL)
    return build_course_detail(transaction, course)
