"""Keeps each server process's `CourseIndex` equal to the published courses."""

import threading

from sqlalchemy import event, inspect, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session, UOWTransaction

from pinward.courses.countries import DOMESTIC_COUNTRY
from pinward.courses.models import Course
from pinward.database import generate_id
from pinward.search.index import CourseIndex, IndexedCourse
from pinward.search.models import SearchRevision

REVISION_ID = 1
INDEXED_ATTRIBUTES = (*IndexedCourse._fields, "is_published", "has_gps_maps", "hole_count")


def invalidate_search_index(session: Session) -> None:
    """Call after a bulk statement on `courses`. Changes to `Course` objects need no call."""
    statement = insert(SearchRevision).values(id=REVISION_ID, token=generate_id())
    session.execute(statement.on_duplicate_key_update(token=statement.inserted.token))


@event.listens_for(Session, "after_flush")
def _invalidate_on_course_change(session: Session, _flush: UOWTransaction) -> None:
    is_added_or_deleted = any(isinstance(row, Course) for row in [*session.new, *session.deleted])
    is_changed = any(
        inspect(row).attrs[name].history.has_changes()
        for row in session.dirty
        if isinstance(row, Course)
        for name in INDEXED_ATTRIBUTES
    )
    if is_added_or_deleted or is_changed:
        invalidate_search_index(session)


class CourseIndexCache:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._token: str | None = None
        self._index: CourseIndex | None = None

    def get_index(self, session: Session) -> CourseIndex:
        """Return the index, rebuilt first if a course has changed since the last call."""
        # The token is read before the courses, so a concurrent change causes another rebuild.
        token = session.scalar(select(SearchRevision.token))
        with self._lock:
            if self._index is None or token != self._token:
                self._index, self._token = _build_index(session), token
            return self._index


def _build_index(session: Session) -> CourseIndex:
    statement = (
        select(*(getattr(Course, name) for name in IndexedCourse._fields))
        .where(Course.is_published)
        .order_by(
            Course.country != DOMESTIC_COUNTRY,
            Course.has_gps_maps.desc(),
            Course.hole_count.desc(),
            Course.name,
            Course.id,
        )
    )
    return CourseIndex([IndexedCourse(*row) for row in session.execute(statement)])
