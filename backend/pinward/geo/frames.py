"""Conversions between a `Frame` and the plane and grids that it defines."""

import numpy as np
import shapely

from pinward.geo.projection import FloatArray, LocalProjection
from pinward.geo.schemas import Frame, Position

CENTRE_DECIMALS = 7
BEARING_DECIMALS = 3


def create_projection(frame: Frame) -> LocalProjection:
    """Return the plane with its origin at the centre of `frame` and y toward the top edge."""
    return LocalProjection(frame.centre, frame.bearing_deg)


def build_frame(origin: Position, bearing_deg: float, bounds: FloatArray) -> Frame:
    """Return the frame of `bounds`: [left, bottom, right, top] in metres from `origin`."""
    left, bottom, right, top = bounds
    projection = LocalProjection(origin, bearing_deg)
    centre = projection.unproject_position((left + right) / 2, (bottom + top) / 2)
    return Frame(
        centre=Position(
            lat=round(centre.lat, CENTRE_DECIMALS), lng=round(centre.lng, CENTRE_DECIMALS)
        ),
        bearing_deg=round(bearing_deg, BEARING_DECIMALS),
        width_m=round(right - left),
        height_m=round(top - bottom),
    )


def build_rectangle(frame: Frame) -> shapely.Polygon:
    """Return the outline of `frame` in its own plane."""
    half_width_m, half_height_m = frame.width_m / 2, frame.height_m / 2
    return shapely.box(-half_width_m, -half_height_m, half_width_m, half_height_m)


def list_cell_centres(frame: Frame, column_count: int, row_count: int) -> FloatArray:
    """Return [x, y] of each cell in the plane of `frame`, by row and column from the top left."""
    x = ((np.arange(column_count) + 0.5) / column_count - 0.5) * frame.width_m
    y = (0.5 - (np.arange(row_count) + 0.5) / row_count) * frame.height_m
    return np.stack(np.meshgrid(x, y), axis=-1)
