"""A whole course before it is stored: what an importer produces and `save_course_plan` takes."""

from pydantic import Field

from pinward.courses.geometry import HoleGeometry, Scenery
from pinward.geo.schemas import MultiPolygon, Position
from pinward.schemas import Schema

HOLES_PER_LAYOUT = 9
MIN_PAR = 3
MAX_PAR = 6
DEFAULT_PAR = 4
MAX_NAME_LENGTH = 200
MAX_LAYOUT_NAME_LENGTH = 80


class TeeRating(Schema):
    """Nine-hole ratings. Two layouts add their course ratings and average their slope ratings."""

    tee: str
    course_rating: float = Field(ge=20, le=45)
    slope_rating: int = Field(ge=55, le=155)


class HolePlan(Schema):
    number: int = Field(ge=1, le=HOLES_PER_LAYOUT)
    par: int = Field(ge=MIN_PAR, le=MAX_PAR)
    stroke_index: int | None = Field(default=None, ge=1, le=18)
    geometry: HoleGeometry | None = Field(description="Null until the hole is mapped.")


class LayoutPlan(Schema):
    name: str = Field(min_length=1, max_length=MAX_LAYOUT_NAME_LENGTH)
    holes: list[HolePlan] = Field(min_length=HOLES_PER_LAYOUT, max_length=HOLES_PER_LAYOUT)
    tee_ratings: list[TeeRating] = []


class CoursePlan(Schema):
    source_key: str = Field(max_length=190, description="Identifies the course on a reimport.")
    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    alternate_names: list[str] = []
    country: str = Field(pattern="^[A-Z]{2}$")
    region: str = Field(default="", max_length=MAX_NAME_LENGTH)
    time_zone: str
    location: Position
    boundary: MultiPolygon | None = None
    source: str = Field(max_length=80)
    attribution: str = Field(max_length=MAX_NAME_LENGTH)
    layouts: list[LayoutPlan] = []
    scenery: Scenery = Scenery()
