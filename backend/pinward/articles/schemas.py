from datetime import datetime

from pydantic import ConfigDict, Field

from pinward.schemas import Schema, Timestamp
from pinward.users.schemas import Locale

MAX_TITLE_LENGTH = 150
MAX_SUMMARY_LENGTH = 300
MAX_BODY_LENGTH = 20_000


class ArticleDraft(Schema):
    model_config = ConfigDict(str_strip_whitespace=True)

    language: Locale
    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    summary: str = Field(max_length=MAX_SUMMARY_LENGTH)
    body_markdown: str = Field(min_length=1, max_length=MAX_BODY_LENGTH)
    published_at: Timestamp | None = Field(description="Null keeps the article unpublished.")


class ArticleSummary(Schema):
    id: str
    title: str
    summary: str
    image_url: str | None
    reading_minutes: int
    published_at: datetime


class ArticleDetail(ArticleSummary):
    body_markdown: str
