from datetime import datetime

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from pinward.database import Base, PrimaryId
from pinward.users.schemas import MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, Locale


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryId]
    email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    display_name: Mapped[str | None] = mapped_column(String(MAX_DISPLAY_NAME_LENGTH))
    locale: Mapped[Locale] = mapped_column(String(8))
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)
