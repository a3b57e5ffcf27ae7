"""Tells every server process that its search index is out of date."""

from sqlalchemy import inspect
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session, UOWTransaction

from pinward.courses.models import Course
from pinward.database import generate_id
from pinward.search.index import IndexedCourse
from pinward.search.models import SearchRevision

REVISION_ID = 1
INDEXED_ATTRIBUTES = (*IndexedCourse._fields, "is_published", "has_gps_maps", "hole_count")


def invalidate_search_index(session: Session) -> None:
    """Call after a bulk statement on `courses`. Changes to `Course` objects need no call."""
    statement = insert(SearchRevision).values(id=REVISION_ID, token=generate_id())
    session.execute(statement.on_duplicate_key_update(token=statement.inserted.token))


def invalidate_on_course_change(session: Session, _flush: UOWTransaction) -> None:
    is_added_or_deleted = any(isinstance(row, Course) for row in [*session.new, *session.deleted])
    is_changed = any(
        inspect(row).attrs[name].history.has_changes()
        for row in session.dirty
        if isinstance(row, Course)
        for name in INDEXED_ATTRIBUTES
    )
    if is_added_or_deleted or is_changed:
        invalidate_search_index(session)
