from dataclasses import dataclass, field

from pinward.geo.schemas import Position


@dataclass
class CatalogueEntry:
    """A course as a list describes it. `row` is its CSV row or its 1-based element number."""

    row: int
    name: str
    alternate_names: list[str] = field(default_factory=list)
    region: str = ""
    hole_count: int | None = None
    location: Position | None = None
    phone: str = ""
    website: str = ""
    # Such as `way/42`.
    osm_id: str | None = None
    # Differs between two rows that describe two parts of one club.
    fingerprint: tuple[str, ...] = ()


@dataclass(frozen=True)
class SkippedRow:
    row: int
    reason: str


@dataclass(frozen=True)
class Catalogue:
    country: str
    entries: list[CatalogueEntry]
    skipped: list[SkippedRow]
