"""Files derived from a hole's geometry and rasters. Every URL is relative to the server's root
and changes when its content does."""

from typing import Literal

from pinward.geo.schemas import Frame
from pinward.schemas import Schema


class HoleImage(Schema):
    url: str
    kind: Literal["map", "satellite"]
    frame: Frame


class SlopeGridLink(Schema):
    green_key: str
    url: str
    source: Literal["scan", "terrain"]


class HoleAssets(Schema):
    fairway_image: HoleImage
    green_image: HoleImage
    terrain_grid_url: str | None
    slope_grids: list[SlopeGridLink]


class ElevationGrid(Schema):
    """Cell-centre elevations over `frame`, row by row from its top left. Null is no data."""

    frame: Frame
    column_count: int
    row_count: int
    elevations_m: list[float | None]


class SlopeGrid(ElevationGrid):
    """A green's smoothed surface, with the steepest descent of each cell."""

    slope_percents: list[float | None]
    downhill_bearings_deg: list[float | None]
