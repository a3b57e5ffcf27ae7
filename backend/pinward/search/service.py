"""Finding courses by text, country and distance."""

from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import bindparam, select

from pinward.courses.models import Course
from pinward.courses.service import ONLY_SUMMARY, build_course_summary
from pinward.geo.projection import measure_distance_m
from pinward.geo.schemas import Position
from pinward.pagination import build_page, decode_cursor
from pinward.schemas import Page
from pinward.search.cache import CourseIndexCache
from pinward.search.index import SearchFilter
from pinward.search.schemas import CourseSearchResult
from pinward.storage import Transaction

SORT_KEY: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)])
SELECT_COURSES = (
    select(Course)
    .options(ONLY_SUMMARY)
    .where(Course.id.in_(bindparam("course_ids")), Course.is_published)
)


def find_courses(
    transaction: Transaction,
    index_cache: CourseIndexCache,
    search: SearchFilter,
    cursor: str | None,
    limit: int,
) -> Page[CourseSearchResult]:
    after_key = decode_cursor(cursor, SORT_KEY) if cursor else -1
    hits = index_cache.get_index(transaction).find_hits(search, after_key, limit + 1)
    page = build_page(hits, limit, lambda hit: hit.course_id, lambda hit: hit.sort_key)
    rows = transaction.session.scalars(SELECT_COURSES, {"course_ids": page.items})
    # An index that is being rebuilt can still hold a course that was unpublished.
    results = {course.id: _build_result(course, search.near) for course in rows}
    items = [results[course_id] for course_id in page.items if course_id in results]
    return Page(items=items, next_cursor=page.next_cursor)


def _build_result(course: Course, near: Position | None) -> CourseSearchResult:
    distance_m = None if near is None else round(measure_distance_m(near, course.location))
    return CourseSearchResult(**vars(build_course_summary(course)), distance_m=distance_m)
