"""The record of who changed what."""

from pydantic import InstanceOf
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from pinward.pagination import load_newest_first
from pinward.schemas import Page
from pinward.staff.models import AuditEntry
from pinward.storage import Transaction
from pinward.users.models import User


def record_audit_entry(
    transaction: Transaction,
    author: User,
    summary: str,
    course_id: str | None = None,
    affected_user_id: str | None = None,
) -> None:
    """`summary` outlives accounts, so it must not hold a person's name, address or words."""
    transaction.session.add(
        AuditEntry(
            created_at=transaction.now,
            summary=summary,
            author_id=author.id,
            affected_user_id=affected_user_id,
            course_id=course_id,
        )
    )


def list_audit_entries(
    transaction: Transaction, course_id: str | None, cursor: str | None, limit: int
) -> Page[InstanceOf[AuditEntry]]:
    """List the entries of `course_id`, or every entry when it is None, newest first."""
    statement = select(AuditEntry).options(
        joinedload(AuditEntry.author),
        joinedload(AuditEntry.affected_user),
        joinedload(AuditEntry.course),
    )
    if course_id is not None:
        statement = statement.where(AuditEntry.course_id == course_id)
    sort_columns = (AuditEntry.created_at, AuditEntry.id)
    return load_newest_first(
        transaction.session, statement, sort_columns, cursor, limit, lambda entry: entry
    )
