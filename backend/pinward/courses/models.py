from datetime import datetime

from sqlalchemy import JSON, CheckConstraint, ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinward.courses.geometry import HoleGeometry, Scenery
from pinward.courses.plans import MAX_LAYOUT_NAME_LENGTH, MAX_NAME_LENGTH, TeeRating
from pinward.courses.schemas import LayoutSummary, TeeLength
from pinward.database import Base, PrimaryId, PydanticJson
from pinward.errors import ConflictError
from pinward.geo.schemas import MultiPolygon, Position

MAX_GREEN_KEY_LENGTH = 64


class Course(Base):
    __tablename__ = "courses"
    __table_args__ = (
        CheckConstraint("NOT is_published OR (lat IS NOT NULL AND lng IS NOT NULL)", "location"),
    )

    id: Mapped[PrimaryId]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    alternate_names: Mapped[list[str]] = mapped_column(JSON, default=list)
    country: Mapped[str] = mapped_column(String(2))
    region: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH), default="")
    time_zone: Mapped[str] = mapped_column(String(64))
    # Null on a draft from a catalogue without coordinates.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    is_published: Mapped[bool] = mapped_column(default=False)
    # When staff last unpublished the course. Phones can still hold its download and its rounds.
    unpublished_at: Mapped[datetime | None]
    # Rises with each change, so that phones replace their download.
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]

    source: Mapped[str] = mapped_column(String(80))
    source_key: Mapped[str] = mapped_column(String(190), unique=True)
    attribution: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))

    booking_url: Mapped[str | None] = mapped_column(String(500))
    booking_phone: Mapped[str | None] = mapped_column(String(40))
    trip_notes: Mapped[str | None] = mapped_column(Text)

    # Paths in the media store.
    photo_path: Mapped[str | None] = mapped_column(String(255))
    terrain_path: Mapped[str | None] = mapped_column(String(255))
    orthophoto_path: Mapped[str | None] = mapped_column(String(255))
    terrain_resolution_m: Mapped[float | None]
    orthophoto_attribution: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))

    # Derived values, stored so that a list of courses reads one table.
    hole_count: Mapped[int | None]
    has_gps_maps: Mapped[bool] = mapped_column(default=False)
    # The hash of what images are rendered from; their URLs contain it.
    map_digest: Mapped[str | None] = mapped_column(String(32), index=True)
    rating_sum: Mapped[int] = mapped_column(default=0)
    review_count: Mapped[int] = mapped_column(default=0)

    # Large values; a query that needs one undefers it.
    boundary: Mapped[MultiPolygon | None] = mapped_column(
        PydanticJson(MultiPolygon), deferred=True, deferred_raiseload=True
    )
    orthophoto_coverage: Mapped[MultiPolygon | None] = mapped_column(
        PydanticJson(MultiPolygon), deferred=True, deferred_raiseload=True
    )
    scenery: Mapped[Scenery] = mapped_column(
        PydanticJson(Scenery), default=Scenery, deferred=True, deferred_raiseload=True
    )
    # Derived from `layouts` by `record_course_change`, so that a course's page reads one row.
    scorecards: Mapped[list[LayoutSummary]] = mapped_column(
        PydanticJson(list[LayoutSummary]), default=list, deferred=True, deferred_raiseload=True
    )

    layouts: Mapped[list["Layout"]] = relationship(
        order_by="Layout.sort_index",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )

    @property
    def has_been_published(self) -> bool:
        return self.is_published or self.unpublished_at is not None

    @property
    def has_location(self) -> bool:
        return self.lat is not None and self.lng is not None

    @property
    def location(self) -> Position:
        """Every published course has one."""
        if self.lat is None or self.lng is None:
            raise ConflictError(f"{self.name} has no position yet. Enter its coordinates first.")
        return Position(lat=self.lat, lng=self.lng)


class Layout(Base):
    """Nine holes."""

    __tablename__ = "layouts"

    id: Mapped[PrimaryId]
    course_id: Mapped[str] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"), index=True)
    sort_index: Mapped[int]
    name: Mapped[str] = mapped_column(String(MAX_LAYOUT_NAME_LENGTH))
    # The name in the imported plan, which survives renaming. Null if staff created the layout.
    source_name: Mapped[str | None] = mapped_column(String(MAX_LAYOUT_NAME_LENGTH))
    tee_ratings: Mapped[list[TeeRating]] = mapped_column(
        PydanticJson(list[TeeRating]), default=list
    )

    holes: Mapped[list["Hole"]] = relationship(
        order_by="Hole.number", cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )


class Hole(Base):
    __tablename__ = "holes"

    layout_id: Mapped[str] = mapped_column(
        ForeignKey("layouts.id", ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    par: Mapped[int]
    stroke_index: Mapped[int | None]
    geometry: Mapped[HoleGeometry | None] = mapped_column(
        PydanticJson(HoleGeometry), deferred=True, deferred_raiseload=True
    )
    # Derived from `geometry` by `record_course_change`.
    tee_lengths: Mapped[list[TeeLength]] = mapped_column(
        PydanticJson(list[TeeLength]), default=list
    )


class GreenScan(Base):
    __tablename__ = "green_scans"

    course_id: Mapped[str] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), primary_key=True
    )
    green_key: Mapped[str] = mapped_column(String(MAX_GREEN_KEY_LENGTH), primary_key=True)
    path: Mapped[str] = mapped_column(String(255))
