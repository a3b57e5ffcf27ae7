"""Keeps each server process's `CourseIndex` equal to the published courses."""

import threading
from concurrent.futures import Future, ThreadPoolExecutor, wait
from dataclasses import dataclass

from sqlalchemy import select

from pinward.courses.countries import DOMESTIC_COUNTRY
from pinward.courses.models import Course
from pinward.search.index import CourseIndex, IndexedCourse
from pinward.search.models import SearchRevision
from pinward.storage import Storage, Transaction

# An index of this size builds in about 0.1 s.
MAX_AWAITED_COURSE_COUNT = 2000
FETCH_SIZE = 1000

SELECT_TOKEN = select(SearchRevision.token)
SELECT_INDEXED_COURSES = (
    select(*(getattr(Course, name) for name in IndexedCourse._fields))
    .where(Course.is_published)
    .order_by(
        Course.country != DOMESTIC_COUNTRY,
        Course.has_gps_maps.desc(),
        Course.hole_count.desc(),
        Course.name,
        Course.id,
    )
    .execution_options(yield_per=FETCH_SIZE)
)


@dataclass(frozen=True)
class BuiltIndex:
    token: str | None
    index: CourseIndex


class CourseIndexCache:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="search-index")
        self._latest: BuiltIndex | None = None
        self._queued_build: Future[CourseIndex] | None = None

    def preload_index(self, storage: Storage) -> None:
        """If this fails, the first search tries again and reports the error."""
        wait([self._queue_build(storage)])

    def get_index(self, transaction: Transaction) -> CourseIndex:
        """Return the index, and start rebuilding it if a course has changed.

        A large index is returned as it was until the rebuild ends; a small one is awaited.
        """
        token = transaction.session.scalar(SELECT_TOKEN)
        latest = self._latest
        if latest and latest.token == token:
            return latest.index
        build = self._queue_build(transaction.storage)
        if latest and len(latest.index) > MAX_AWAITED_COURSE_COUNT:
            return latest.index
        return build.result()

    def _queue_build(self, storage: Storage) -> Future[CourseIndex]:
        """Callers share a build that has not started, because it will see all of their changes."""
        with self._lock:
            build = self._queued_build
            if build is None or build.running() or build.done():
                build = self._queued_build = self._executor.submit(self._update_index, storage)
            return build

    def _update_index(self, storage: Storage) -> CourseIndex:
        with storage.open_transaction() as transaction:
            # The token is read before the courses, so a concurrent change causes another rebuild.
            token = transaction.session.scalar(SELECT_TOKEN)
            if self._latest is None or self._latest.token != token:
                rows = transaction.session.execute(SELECT_INDEXED_COURSES)
                self._latest = BuiltIndex(token, CourseIndex(map(IndexedCourse._make, rows)))
        return self._latest.index
