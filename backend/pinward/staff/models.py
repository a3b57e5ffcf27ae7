from datetime import datetime

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinward.courses.models import Course
from pinward.database import Base, PrimaryId
from pinward.users.models import User


class StaffGrant(Base):
    """Makes a user an operator of one course, or an administrator when `course_id` is null."""

    __tablename__ = "staff_grants"

    id: Mapped[PrimaryId]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    course_id: Mapped[str | None] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )

    user: Mapped[User] = relationship(lazy="raise")
    course: Mapped[Course | None] = relationship(lazy="raise")


class AuditEntry(Base):
    """One change by staff. People appear only as keys, so deleting an account anonymises it."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "course_id", "created_at"),)

    id: Mapped[PrimaryId]
    created_at: Mapped[datetime] = mapped_column(index=True)
    summary: Mapped[str] = mapped_column(Text)
    author_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    affected_user_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    course_id: Mapped[str | None] = mapped_column(ForeignKey("courses.id", ondelete="SET NULL"))

    author: Mapped[User | None] = relationship(foreign_keys=author_id, lazy="raise")
    affected_user: Mapped[User | None] = relationship(foreign_keys=affected_user_id, lazy="raise")
    course: Mapped[Course | None] = relationship(lazy="raise")
