"""The one download with all that a round needs."""

from pinward.assets.renderer import CourseRenderer
from pinward.assets.urls import RENDERER_VERSION, compute_digest
from pinward.courses.schemas import CoursePackage
from pinward.courses.service import (
    WITH_GEOMETRY,
    build_course_detail,
    get_course_detail,
    load_published_course,
)
from pinward.storage import Transaction


def compute_package_etag(transaction: Transaction, course_id: str) -> str:
    """Load no geometry: the detail includes the course's version, which rises with any edit."""
    return f'"{compute_digest([RENDERER_VERSION, get_course_detail(transaction, course_id)])}"'


def build_course_package(transaction: Transaction, course_id: str) -> CoursePackage:
    # Rows that the session holds without their geometry would not be loaded again.
    transaction.session.expunge_all()
    course = load_published_course(transaction, course_id, *WITH_GEOMETRY)
    return CoursePackage(
        course=build_course_detail(transaction, course),
        hole_maps=CourseRenderer(transaction, course).hole_maps,
    )
