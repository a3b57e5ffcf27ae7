from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinward.database import Base, PrimaryId
from pinward.users.models import User
from pinward.users.schemas import MAX_EMAIL_LENGTH, Locale


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(64))
    locale: Mapped[Locale] = mapped_column(String(8))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryId]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="raise")
