from datetime import datetime

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinward.courses.models import Course
from pinward.database import Base, PrimaryId
from pinward.reviews.schemas import MAX_REVIEW_LENGTH, ReportReason
from pinward.users.models import User


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("user_id", "course_id"),
        Index(None, "course_id", "created_at"),
    )

    id: Mapped[PrimaryId]
    course_id: Mapped[str] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"))
    # A cascade would leave the course's rating wrong; call `delete_user_reviews` instead.
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    rating: Mapped[int]
    text: Mapped[str] = mapped_column(String(MAX_REVIEW_LENGTH))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    course: Mapped[Course] = relationship(lazy="raise")
    author: Mapped[User] = relationship(lazy="raise")
    reports: Mapped[list["ReviewReport"]] = relationship(viewonly=True, lazy="raise")


class ReviewReport(Base):
    __tablename__ = "review_reports"

    review_id: Mapped[str] = mapped_column(
        ForeignKey("reviews.id", ondelete="CASCADE"), primary_key=True
    )
    reporter_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    reason: Mapped[ReportReason] = mapped_column(String(16))
    created_at: Mapped[datetime]
    dismissed_at: Mapped[datetime | None] = mapped_column(index=True)
