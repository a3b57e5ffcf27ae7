"""Elevations of a hole's tees and greens, and of any position on it."""

import math

import numpy as np

from pinward.courses.geometry import Green, HoleGeometry
from pinward.courses.plans import CoursePlan
from pinward.geo.projection import LocalProjection, measure_bearing_deg
from pinward.geo.rasters.errors import RasterError
from pinward.geo.rasters.terrain import Terrain
from pinward.geo.schemas import ElevatedPosition, Position

ELEVATION_DECIMALS = 2


def fill_plan_elevations(plan: CoursePlan, terrain: Terrain) -> CoursePlan:
    """Return a copy of `plan` with elevations; raise `RasterError` if a hole is not covered."""
    layouts = [layout.model_copy(deep=True) for layout in plan.layouts]
    for layout in layouts:
        for hole in layout.holes:
            if hole.geometry is not None:
                hole.geometry = fill_hole_elevations(hole.geometry, terrain)
                require_elevations(hole.geometry, f"{layout.name} hole {hole.number}")
    return plan.model_copy(update={"layouts": layouts})


def fill_hole_elevations(geometry: HoleGeometry, terrain: Terrain) -> HoleGeometry:
    """Return a copy of `geometry` with elevations from `terrain`, None where it has no data."""
    filled = geometry.model_copy(deep=True)
    points = _list_elevated_positions(filled, filled.greens)
    elevations_m = terrain.sample_elevations_m(np.array([[item.lng, item.lat] for item in points]))
    for point, elevation_m in zip(points, elevations_m, strict=True):
        point.elev_m = _round_elevation(elevation_m)
    return filled


def require_elevations(geometry: HoleGeometry, hole_name: str) -> None:
    if any(point.elev_m is None for point in _list_elevated_positions(geometry, geometry.greens)):
        raise RasterError(f"The terrain does not cover the tees and green of {hole_name}.")


def estimate_elevation_m(
    position: Position, geometry: HoleGeometry, green: Green, terrain: Terrain | None
) -> float | None:
    """Return the terrain's elevation, else one interpolated from the tees and `green`."""
    elevation_m = None if terrain is None else sample_elevation_m(terrain, position)
    if elevation_m is None:
        return _interpolate_stored_elevations(position, geometry, green)
    return elevation_m


def sample_elevation_m(terrain: Terrain, position: Position) -> float | None:
    elevations_m = terrain.sample_elevations_m(np.array([[position.lng, position.lat]]))
    return _round_elevation(elevations_m[0])


def _interpolate_stored_elevations(
    position: Position, geometry: HoleGeometry, green: Green
) -> float | None:
    """Interpolate along the axis from the back tee to the green; constant beyond both ends."""
    tees = [tee for tee in geometry.tees if tee.elev_m is not None]
    points = [
        point for point in _list_elevated_positions(geometry, [green]) if point.elev_m is not None
    ]
    if not tees or len(points) == len(tees):
        return None
    projection = LocalProjection(tees[0], measure_bearing_deg(tees[0], green.centre))
    offsets_m = projection.project_positions(points)[:, 1]
    elevations_m = np.array([point.elev_m for point in points])
    order = np.argsort(offsets_m)
    _, offset_m = projection.project_position(position)
    return _round_elevation(float(np.interp(offset_m, offsets_m[order], elevations_m[order])))


def _list_elevated_positions(geometry: HoleGeometry, greens: list[Green]) -> list[ElevatedPosition]:
    green_points = [point for green in greens for point in (green.front, green.centre, green.back)]
    return [*geometry.tees, *green_points]


def _round_elevation(elevation_m: float) -> float | None:
    return round(float(elevation_m), ELEVATION_DECIMALS) if math.isfinite(elevation_m) else None
