"""Organic outlines in a metric plane with x east and y north."""

from collections.abc import Sequence

import numpy as np
import shapely
from numpy.random import Generator
from scipy.ndimage import gaussian_filter1d
from shapely import LineString, Polygon
from shapely.geometry.base import BaseGeometry

from dev.backend.demo.routings import Coordinate
from pinward.geo.projection import FloatArray

SAMPLE_STEP_M = 4
BEND_RADIUS_M = 28
BLOB_ANGLES = np.linspace(0, 2 * np.pi, 40, endpoint=False)
BLOB_HARMONICS = np.arange(2, 5)


class Centreline:
    """A hole's line of play with rounded bends, as a curvilinear coordinate system."""

    def __init__(self, waypoints: Sequence[Coordinate]) -> None:
        self.line_of_play = LineString(waypoints)
        self.length_m: float = self.line_of_play.length
        self._distances_m = np.linspace(0, self.length_m, round(self.length_m / SAMPLE_STEP_M))
        samples = shapely.get_coordinates(self.line_of_play.interpolate(self._distances_m))
        steps = gaussian_filter1d(
            np.diff(samples, axis=0), BEND_RADIUS_M / SAMPLE_STEP_M, axis=0, mode="nearest"
        )
        self._points = samples[0] + np.vstack([[0, 0], np.cumsum(steps, axis=0)])
        tangents = np.gradient(self._points, axis=0)
        self._tangents = tangents / np.linalg.norm(tangents, axis=1, keepdims=True)

    def locate_points(self, along_m: FloatArray | float, right_m: FloatArray | float) -> FloatArray:
        """Convert distances from the back tee and to the right of the line to [x, y]."""
        clipped_m = np.clip(along_m, 0, self.length_m)
        x, y, tangent_x, tangent_y = (
            np.interp(clipped_m, self._distances_m, column)
            for column in (*self._points.T, *self._tangents.T)
        )
        overshoot_m = along_m - clipped_m
        return np.stack(
            [
                x + tangent_x * overshoot_m + tangent_y * right_m,
                y + tangent_y * overshoot_m - tangent_x * right_m,
            ],
            axis=-1,
        )

    def build_blob(
        self, centre: Coordinate, radii_m: Coordinate, irregularity: float, rng: Generator
    ) -> Polygon:
        """Build a perturbed ellipse. `centre` and `radii_m` are (along, right) pairs."""
        phases = rng.uniform(0, 2 * np.pi, len(BLOB_HARMONICS))
        amplitudes = irregularity * rng.uniform(0.4, 1, len(BLOB_HARMONICS))
        amplitudes[-1] /= 2
        scales = 1 + np.sin(np.outer(BLOB_ANGLES, BLOB_HARMONICS) + phases) @ amplitudes
        along_m = centre[0] + radii_m[0] * scales * np.cos(BLOB_ANGLES)
        right_m = centre[1] + radii_m[1] * scales * np.sin(BLOB_ANGLES)
        return Polygon(self.locate_points(along_m, right_m))

    def build_strip(self, along_m: FloatArray, left_m: FloatArray, right_m: FloatArray) -> Polygon:
        """Build the area that extends `left_m` and `right_m` from the line at each `along_m`."""
        left_edge = self.locate_points(along_m, -left_m)
        right_edge = self.locate_points(along_m, right_m)
        return Polygon(np.vstack([left_edge, right_edge[::-1]]))


def round_corners(area: BaseGeometry, radius_m: float) -> Polygon:
    """Return the largest part of `area` after a morphological opening by `radius_m`."""
    opened = area.buffer(-radius_m, quad_segs=4).buffer(radius_m, quad_segs=6)
    return max(shapely.get_parts(opened), key=shapely.area).simplify(radius_m / 40)


def build_wave(along_m: FloatArray, wavelength_m: float, rng: Generator) -> FloatArray:
    """Return a unit sine wave with a random phase and roughly `wavelength_m`."""
    cycles = along_m / (wavelength_m * rng.uniform(0.8, 1.25)) + rng.random()
    return np.sin(2 * np.pi * cycles)
