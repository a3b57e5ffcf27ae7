from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from pinward.database import Base, PrimaryId
from pinward.restaurants.schemas import (
    MAX_CATEGORY_LENGTH,
    MAX_PHONE_LENGTH,
    MAX_RESTAURANT_NAME_LENGTH,
)


class Restaurant(Base):
    __tablename__ = "restaurants"

    id: Mapped[PrimaryId]
    course_id: Mapped[str] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_RESTAURANT_NAME_LENGTH))
    category: Mapped[str] = mapped_column(String(MAX_CATEGORY_LENGTH))
    phone: Mapped[str | None] = mapped_column(String(MAX_PHONE_LENGTH))
    lat: Mapped[float]
    lng: Mapped[float]
