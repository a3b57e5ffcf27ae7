"""Keeps each server process's `CourseIndex` equal to the published courses."""

import threading

from sqlalchemy import select
from sqlalchemy.orm import Session

from pinward.courses.countries import DOMESTIC_COUNTRY
from pinward.courses.models import Course
from pinward.search.index import CourseIndex, IndexedCourse
from pinward.search.models import SearchRevision

REBUILD_TIMEOUT_SECONDS = 0.2


class CourseIndexCache:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._token: str | None = None
        self._index: CourseIndex | None = None

    def get_index(self, session: Session) -> CourseIndex:
        """Return the index, rebuilt first if a course has changed since the last call.

        During another thread's slow rebuild, return the previous index rather than wait.
        """
        # The token is read before the courses, so a concurrent change causes another rebuild.
        token = session.scalar(select(SearchRevision.token))
        previous_index = self._index
        if previous_index is None:
            self._lock.acquire()
        elif not self._lock.acquire(timeout=REBUILD_TIMEOUT_SECONDS):
            return previous_index
        try:
            if self._index is None or token != self._token:
                self._index, self._token = _build_index(session), token
            return self._index
        finally:
            self._lock.release()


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
