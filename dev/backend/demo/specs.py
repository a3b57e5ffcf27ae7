"""The parameters from which a demo course is generated."""

import zlib
from dataclasses import dataclass

import numpy as np

from dev.backend.demo.routings import Routing
from pinward.geo.schemas import Position


@dataclass(frozen=True)
class LayoutDesign:
    name: str
    routing: Routing


@dataclass(frozen=True)
class CourseDesign:
    """`inner_side` is 1 for the routings as drawn and -1 for their mirror image.

    A course without `base_elevation_m` has no terrain.
    """

    layouts: tuple[LayoutDesign, ...]
    bearing_deg: float = 0
    scale: float = 1
    inner_side: int = 1
    has_two_greens: bool = False
    base_elevation_m: float | None = None
    has_green_scans: bool = False


@dataclass(frozen=True)
class CourseSpec:
    """`location` is the clubhouse. A course without a `design` has no holes."""

    name: str
    korean_name: str
    region: str
    location: Position
    country: str = "KR"
    time_zone: str = "Asia/Seoul"
    design: CourseDesign | None = None
    booking_url: str | None = None
    booking_phone: str | None = None
    trip_notes: str | None = None

    @property
    def source_key(self) -> str:
        return f"demo:{self.name.lower().replace(' ', '-')}"

    def create_rng(self, purpose: str) -> np.random.Generator:
        """Return a generator whose sequence depends only on the course and `purpose`."""
        return np.random.default_rng(zlib.crc32(f"{self.source_key}:{purpose}".encode()))
