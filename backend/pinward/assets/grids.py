"""Elevation grids of holes and slope grids of greens."""

import math

import numpy as np
import shapely

from pinward.assets.plane_fitting import fit_local_planes
from pinward.assets.schemas import ElevationGrid, SlopeGrid
from pinward.courses.geometry import Green, HoleGeometry
from pinward.geo.frames import build_frame, create_projection, list_cell_centres
from pinward.geo.projection import FloatArray, LocalProjection, measure_bearing_deg
from pinward.geo.rasters.terrain import Terrain
from pinward.geo.schemas import Frame
from pinward.rendering.framing import frame_positions, list_hole_positions, measure_hole_bearing_deg
from pinward.rendering.scene import project_green

TERRAIN_CELL_SIZE_M = 4
TERRAIN_MARGIN_M = 60
MAX_TERRAIN_CELLS_PER_SIDE = 240
SLOPE_CELL_SIZE_M = 0.5
SLOPE_MARGIN_M = 2
MAX_SLOPE_CELLS_PER_SIDE = 64


def build_terrain_grid(hole: HoleGeometry, terrain: Terrain) -> ElevationGrid:
    positions = list_hole_positions(hole)
    frame = frame_positions(positions, measure_hole_bearing_deg(hole), TERRAIN_MARGIN_M)
    cells = _list_cells(frame, TERRAIN_CELL_SIZE_M, MAX_TERRAIN_CELLS_PER_SIDE)
    lng_lat = create_projection(frame).unproject_coordinates(cells)
    return ElevationGrid(
        frame=frame,
        column_count=cells.shape[1],
        row_count=cells.shape[0],
        elevations_m=_list_values(terrain.sample_elevations_m(lng_lat), decimals=1),
    )


def sample_green_points(green: Green, terrain: Terrain) -> FloatArray:
    """Return `terrain` over `green` as the [lng, lat, elevation] rows of a scan."""
    frame = _frame_green(green)
    cells = _list_cells(frame, terrain.cell_size_m, 4 * MAX_SLOPE_CELLS_PER_SIDE).reshape(-1, 2)
    lng_lat = create_projection(frame).unproject_coordinates(cells)
    points = np.column_stack([lng_lat, terrain.sample_elevations_m(lng_lat)])
    return points[np.isfinite(points[:, 2])]


def build_slope_grid(green: Green, points: FloatArray) -> SlopeGrid:
    """Return the surface through [lng, lat, elevation] rows, with the approach at the bottom."""
    frame = _frame_green(green)
    cells = _list_cells(frame, SLOPE_CELL_SIZE_M, MAX_SLOPE_CELLS_PER_SIDE)
    xy = create_projection(frame).project_coordinates(points[:, :2])
    elevations_m, x_slopes, y_slopes = fit_local_planes(frame, cells, xy, points[:, 2])
    bearings_deg = np.degrees(np.arctan2(-x_slopes, -y_slopes)) + frame.bearing_deg
    return SlopeGrid(
        frame=frame,
        column_count=cells.shape[1],
        row_count=cells.shape[0],
        elevations_m=_list_values(elevations_m, decimals=3),
        slope_percents=_list_values(100 * np.hypot(x_slopes, y_slopes), decimals=1),
        downhill_bearings_deg=_list_values(bearings_deg.round() % 360, decimals=0),
    )


def measure_slope_coverage(green: Green, grid: SlopeGrid) -> float:
    """Return the fraction of the cells on `green` that have data."""
    cells = list_cell_centres(grid.frame, grid.column_count, grid.row_count).reshape(-1, 2)
    is_on_green = shapely.contains_xy(project_green(green, create_projection(grid.frame)), cells)
    has_data = np.array([value is not None for value in grid.elevations_m])
    return float(has_data[is_on_green].sum() / max(1, is_on_green.sum()))


def _frame_green(green: Green) -> Frame:
    bearing_deg = measure_bearing_deg(green.front, green.back)
    projection = LocalProjection(green.centre, bearing_deg)
    bounds = project_green(green, projection).envelope.buffer(SLOPE_MARGIN_M).bounds
    return build_frame(green.centre, bearing_deg, np.array(bounds))


def _list_cells(frame: Frame, cell_size_m: float, max_cells_per_side: int) -> FloatArray:
    size_m = max(cell_size_m, max(frame.width_m, frame.height_m) / max_cells_per_side)
    return list_cell_centres(frame, round(frame.width_m / size_m), round(frame.height_m / size_m))


def _list_values(values: FloatArray, decimals: int) -> list[float | None]:
    return [
        None if math.isnan(value) else value for value in values.round(decimals).ravel().tolist()
    ]
