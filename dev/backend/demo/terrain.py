"""Rolling terrain and contoured greens, as a survey would deliver them."""

import io

import numpy as np
import shapely
import tifffile
from numpy.random import Generator

from dev.backend.demo.specs import CourseSpec
from pinward.courses.geometry import Green
from pinward.geo.projection import FloatArray, LocalProjection, measure_bearing_deg
from pinward.geo.schemas import MultiPolygon

WAVELENGTHS_M = np.array([1900, 1300, 820, 560, 340, 210, 130])
AMPLITUDES_M = np.array([7, 5, 2.6, 1.6, 0.7, 0.35, 0.15])
CELL_SIZE_DEG = 0.00005
MARGIN_DEG = 0.001
SCAN_STEP_M = 0.5
SCAN_MARGIN_M = 3

MODEL_PIXEL_SCALE_TAG = 33550
MODEL_TIEPOINT_TAG = 33922
GEO_KEY_DIRECTORY_TAG = 34735
# Version 1.1.0 with three keys: geographic model, pixel is area, EPSG:4326.
WGS_84_GEO_KEYS = (1, 1, 0, 3, 1024, 0, 1, 2, 1025, 0, 1, 1, 2048, 0, 1, 4326)


class Terrain:
    """A sum of plane waves around a course's base elevation."""

    def __init__(self, spec: CourseSpec, base_elevation_m: float) -> None:
        rng = spec.create_rng("surface")
        directions = rng.uniform(0, 2 * np.pi, len(WAVELENGTHS_M))
        self._projection = LocalProjection(spec.location)
        self._base_elevation_m = base_elevation_m
        self._wave_vectors = 2 * np.pi * np.array([np.cos(directions), np.sin(directions)])
        self._wave_vectors /= WAVELENGTHS_M
        self._phases = rng.uniform(0, 2 * np.pi, len(WAVELENGTHS_M))

    def sample_elevations_m(self, lng_lat: FloatArray) -> FloatArray:
        xy = self._projection.project_coordinates(lng_lat)
        waves: FloatArray = np.sin(xy @ self._wave_vectors + self._phases) @ AMPLITUDES_M
        return self._base_elevation_m + waves

    def encode_geotiff(self, boundary: MultiPolygon) -> bytes:
        ring = np.array(boundary.coordinates[0][0])
        west, south = ring.min(axis=0) - MARGIN_DEG
        east, north = ring.max(axis=0) + MARGIN_DEG
        lngs = np.arange(west, east, CELL_SIZE_DEG) + CELL_SIZE_DEG / 2
        lats = np.arange(north, south, -CELL_SIZE_DEG) - CELL_SIZE_DEG / 2
        elevations_m = self.sample_elevations_m(np.stack(np.meshgrid(lngs, lats), axis=-1))
        output = io.BytesIO()
        tifffile.imwrite(
            output,
            elevations_m.astype(np.float32),
            extratags=[
                (MODEL_PIXEL_SCALE_TAG, "d", 3, (CELL_SIZE_DEG, CELL_SIZE_DEG, 0), True),
                (MODEL_TIEPOINT_TAG, "d", 6, (0, 0, 0, west, north, 0), True),
                (GEO_KEY_DIRECTORY_TAG, "H", len(WGS_84_GEO_KEYS), WGS_84_GEO_KEYS, True),
            ],
        )
        return output.getvalue()

    def scan_green(self, green: Green, rng: Generator) -> FloatArray:
        """Return rows of [lng, lat, elevation] that cover `green` and its collar."""
        projection = LocalProjection(green.centre, measure_bearing_deg(green.front, green.back))
        outline = projection.project_positions(green.outline or [])
        left, front, right, back = shapely.Polygon(outline).buffer(SCAN_MARGIN_M).bounds
        grid = np.meshgrid(np.arange(left, right, SCAN_STEP_M), np.arange(front, back, SCAN_STEP_M))
        xy = np.stack(grid, axis=-1).reshape(-1, 2)
        centre_m = self.sample_elevations_m(np.array([green.centre.lng, green.centre.lat]))
        elevations_m = centre_m + _build_contours_m(xy[:, 0], xy[:, 1], rng)
        return np.column_stack([projection.unproject_coordinates(xy), elevations_m])


def _build_contours_m(x: FloatArray, y: FloatArray, rng: Generator) -> FloatArray:
    """Return heights of a green that drains to its front, with a mound and a tier or a ridge."""
    tilt = y * rng.uniform(0.009, 0.016) + x * rng.uniform(-0.012, 0.012)
    across = y - rng.uniform(0, 4) + x * rng.uniform(-0.4, 0.4) + 0.015 * x**2
    tier = rng.uniform(0.11, 0.16) * np.tanh(across / 2.8)
    ridge = rng.uniform(0.16, 0.22) * np.exp(-(((x + y * rng.uniform(-0.6, 0.6)) / 5) ** 2))
    mound_x, mound_y = rng.choice([-1, 1]) * rng.uniform(7, 10), rng.uniform(-9, -4)
    mound = rng.uniform(0.13, 0.2) * np.exp(-((x - mound_x) ** 2 + (y - mound_y) ** 2) / 26)
    heights_m: FloatArray = tilt + mound + (tier if rng.random() < 0.65 else ridge)
    return heights_m
