from datetime import datetime

from sqlalchemy import Index, String
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from pinward.articles.schemas import MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH
from pinward.database import Base, PrimaryId
from pinward.users.schemas import Locale


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (Index(None, "language", "published_at"),)

    id: Mapped[PrimaryId]
    language: Mapped[Locale] = mapped_column(String(8))
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    summary: Mapped[str] = mapped_column(String(MAX_SUMMARY_LENGTH))
    body_markdown: Mapped[str] = mapped_column(MEDIUMTEXT)
    reading_minutes: Mapped[int]
    image_path: Mapped[str | None] = mapped_column(String(255))
    published_at: Mapped[datetime | None] = mapped_column(index=True)
    updated_at: Mapped[datetime]
