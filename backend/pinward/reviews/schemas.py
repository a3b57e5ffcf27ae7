"""Review requests and responses."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from pinward.schemas import Schema

MIN_RATING = 1
MAX_RATING = 5
MAX_REVIEW_LENGTH = 1000

ReportReason = Literal["spam", "offensive", "inaccurate", "other"]


class ReviewDraft(Schema):
    rating: int = Field(ge=MIN_RATING, le=MAX_RATING, strict=True)
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_REVIEW_LENGTH)]


class ReviewReportRequest(Schema):
    reason: ReportReason


class CourseReview(Schema):
    id: str
    course_id: str
    course_name: str
    author_name: str | None
    is_mine: bool
    rating: int
    text: str
    created_at: datetime
    updated_at: datetime
