"""Distances and a local metric plane, on the same sphere as the app's calculations."""

import math
from collections.abc import Iterable

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from pinward.geo.schemas import Position

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)

FloatArray = NDArray[np.float64]


def measure_distance_m(start: Position, end: Position) -> float:
    """Return the haversine distance."""
    lat_term = math.sin(math.radians(end.lat - start.lat) / 2) ** 2
    lng_term = math.sin(math.radians(end.lng - start.lng) / 2) ** 2
    lat_factor = math.cos(math.radians(start.lat)) * math.cos(math.radians(end.lat))
    return 2 * EARTH_RADIUS_M * math.asin(min(1, math.sqrt(lat_term + lat_factor * lng_term)))


def measure_bearing_deg(start: Position, end: Position) -> float:
    """Return the compass direction from `start` to a nearby `end`, in [0, 360)."""
    east_m, north_m = LocalProjection(start).project_position(end)
    return math.degrees(math.atan2(east_m, north_m)) % 360


class LocalProjection:
    """An equirectangular plane in metres around `origin`, for areas the size of a course.

    The y axis points along `bearing_deg` and the x axis to its right, so the default is
    x east and y north.
    """

    def __init__(self, origin: Position, bearing_deg: float = 0) -> None:
        self._origin = np.array([origin.lng, origin.lat])
        self._metres_per_degree = METRES_PER_DEGREE * np.array(
            [math.cos(math.radians(origin.lat)), 1]
        )
        cosine, sine = math.cos(math.radians(bearing_deg)), math.sin(math.radians(bearing_deg))
        self._rotation = np.array([[cosine, sine], [-sine, cosine]])

    def project_coordinates(self, lng_lat: FloatArray) -> FloatArray:
        """Convert [lng, lat] pairs on the last axis to [x, y]."""
        return np.asarray(((lng_lat - self._origin) * self._metres_per_degree) @ self._rotation)

    def unproject_coordinates(self, xy: FloatArray) -> FloatArray:
        """Convert [x, y] pairs on the last axis to [lng, lat]."""
        return np.asarray((xy @ self._rotation.T) / self._metres_per_degree + self._origin)

    def project_position(self, position: Position) -> tuple[float, float]:
        x, y = self.project_coordinates(np.array([position.lng, position.lat]))
        return float(x), float(y)

    def project_positions(self, positions: Iterable[Position]) -> FloatArray:
        return self.project_coordinates(np.array([[item.lng, item.lat] for item in positions]))

    def unproject_position(self, x: float, y: float) -> Position:
        lng, lat = self.unproject_coordinates(np.array([x, y]))
        return Position(lat=float(lat), lng=float(lng))

    def project_geometry(self, geometry: BaseGeometry) -> BaseGeometry:
        return shapely.transform(geometry, self.project_coordinates)

    def unproject_geometry(self, geometry: BaseGeometry) -> BaseGeometry:
        return shapely.transform(geometry, self.unproject_coordinates)
