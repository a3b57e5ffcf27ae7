"""A smooth surface through scattered points: one Gaussian-weighted least-squares plane per cell.

Unlike a blur, this keeps the slope right at the edge of the data, and accepts points of any
density and arrangement.
"""

import math

import numpy as np
import scipy
import shapely
from numpy.typing import NDArray

from pinward.geo.projection import FloatArray
from pinward.geo.schemas import Frame

MIN_SMOOTHING_M = 0.6
# Airborne LiDAR has about 3 cm of noise, which a narrower fit would show as false breaks.
SMOOTHING_PER_SPACING = 1.3
MAX_POINT_DISTANCE_M = 2
MIN_PLANE_DETERMINANT = 1e-9
MIN_POINT_COUNT = 3


def fit_local_planes(
    frame: Frame, cells: FloatArray, xy: FloatArray, elevations_m: FloatArray
) -> FloatArray:
    """Return the elevations, x slopes and y slopes of `cells`; NaN far from every point."""
    shape = cells.shape[:2]
    cell_size_m = np.array([frame.height_m, frame.width_m]) / shape
    rows = np.floor((frame.height_m / 2 - xy[:, 1]) / cell_size_m[0]).astype(int)
    columns = np.floor((frame.width_m / 2 + xy[:, 0]) / cell_size_m[1]).astype(int)
    is_inside = (rows >= 0) & (rows < shape[0]) & (columns >= 0) & (columns < shape[1])
    planes = np.full((*shape, 3), np.nan)
    if is_inside.sum() >= MIN_POINT_COUNT:
        xy, cell_indexes = xy[is_inside], (rows * shape[1] + columns)[is_inside]
        sigmas = _choose_smoothing_m(xy) / cell_size_m
        equations = _build_equations(shape, cell_indexes, xy, elevations_m[is_inside], sigmas)
        is_solvable = np.linalg.det(equations[..., :3]) > MIN_PLANE_DETERMINANT
        is_solvable &= scipy.spatial.KDTree(xy).query(cells)[0] <= MAX_POINT_DISTANCE_M
        solvable = equations[is_solvable]
        planes[is_solvable] = np.linalg.solve(solvable[..., :3], solvable[..., 3:])[..., 0]
    # Each plane's constant term is its elevation at the origin, not at its cell.
    planes[..., 0] += (planes[..., 1:] * cells).sum(axis=-1)
    return np.moveaxis(planes, -1, 0)


def _choose_smoothing_m(xy: FloatArray) -> float:
    spacing_m = math.sqrt(shapely.LineString(xy).convex_hull.area / len(xy))
    return max(MIN_SMOOTHING_M, SMOOTHING_PER_SPACING * spacing_m)


def _build_equations(
    shape: tuple[int, ...],
    cell_indexes: NDArray[np.int64],
    xy: FloatArray,
    elevations_m: FloatArray,
    sigmas: FloatArray,
) -> FloatArray:
    """Return each cell's normal equations for [constant, x slope, y slope] as a 3 × 4 matrix."""

    def sum_nearby(values: FloatArray) -> FloatArray:
        cell_sums = np.bincount(cell_indexes, values, math.prod(shape)).reshape(shape)
        return np.asarray(scipy.ndimage.gaussian_filter(cell_sums, sigmas, mode="constant"))

    terms = [np.ones(len(xy)), xy[:, 0], xy[:, 1]]
    sums = [[sum_nearby(term * factor) for factor in [*terms, elevations_m]] for term in terms]
    return np.moveaxis(np.array(sums), (0, 1), (2, 3))
