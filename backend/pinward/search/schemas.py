"""Course search responses."""

from pydantic import Field

from pinward.courses.schemas import CourseSummary


class CourseSearchResult(CourseSummary):
    distance_m: int | None = Field(description="Null unless the request gave `lat` and `lng`.")
