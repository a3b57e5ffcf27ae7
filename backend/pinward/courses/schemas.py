"""Course responses."""

from datetime import datetime

from pydantic import Field

from pinward.assets.schemas import HoleAssets
from pinward.courses.geometry import HoleGeometry
from pinward.courses.plans import TeeRating
from pinward.geo.schemas import MultiPolygon
from pinward.schemas import Schema


class CourseSummary(Schema):
    id: str
    name: str
    alternate_names: list[str]
    country: str
    region: str
    lat: float
    lng: float
    hole_count: int | None
    has_gps_maps: bool
    rating_avg: float | None
    review_count: int
    thumbnail_url: str | None


class TeeLength(Schema):
    tee: str
    length_m: int


class HoleSummary(Schema):
    number: int
    par: int
    stroke_index: int | None
    tee_lengths: list[TeeLength] = Field(description="Along the line of play, back tee first.")


class LayoutSummary(Schema):
    id: str
    name: str
    tee_ratings: list[TeeRating]
    holes: list[HoleSummary]


class CourseDetail(CourseSummary):
    version: int
    time_zone: str
    boundary: MultiPolygon | None
    attribution: str
    cover_url: str | None
    booking_url: str | None
    booking_phone: str | None
    trip_notes: str | None
    has_elevation: bool
    has_green_slopes: bool
    has_satellite_images: bool
    latest_pin_at: datetime | None
    layouts: list[LayoutSummary]


class HoleMap(Schema):
    layout_id: str
    hole_number: int
    geometry: HoleGeometry
    assets: HoleAssets


class CoursePackage(Schema):
    """All that a round needs apart from pins and weather. Unmapped holes have no `HoleMap`."""

    course: CourseDetail
    hole_maps: list[HoleMap]
