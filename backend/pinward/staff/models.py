from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pinward.database import Base, PrimaryId


class StaffGrant(Base):
    """Makes a user an operator of one course, or an administrator when `course_id` is null."""

    __tablename__ = "staff_grants"

    id: Mapped[PrimaryId]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    course_id: Mapped[str | None] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
