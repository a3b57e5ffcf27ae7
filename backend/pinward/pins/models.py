from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from pinward.courses.models import MAX_GREEN_KEY_LENGTH
from pinward.database import Base, PrimaryId


class PinPosition(Base):
    __tablename__ = "pin_positions"
    __table_args__ = (
        Index(
            "ix_pin_positions_hole",
            *("layout_id", "hole_number", "effective_from", "published_at", "cancelled_at"),
        ),
        Index("ix_pin_positions_course", "course_id", "cancelled_at", "effective_from"),
    )

    id: Mapped[PrimaryId]
    course_id: Mapped[str] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"))
    layout_id: Mapped[str] = mapped_column(ForeignKey("layouts.id", ondelete="CASCADE"))
    hole_number: Mapped[int]
    green_key: Mapped[str] = mapped_column(String(MAX_GREEN_KEY_LENGTH))
    lat: Mapped[float]
    lng: Mapped[float]
    elev_m: Mapped[float | None]
    effective_from: Mapped[datetime]
    published_at: Mapped[datetime]
    published_by: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    cancelled_at: Mapped[datetime | None]
