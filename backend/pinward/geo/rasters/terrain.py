"""Ground elevations from a single-band GeoTIFF."""

import math
from pathlib import Path

import numpy as np
import scipy

from pinward.geo.projection import FloatArray
from pinward.geo.rasters.errors import RasterError
from pinward.geo.rasters.geotiff import GeoTiff, Window

# Values outside this range are undeclared no-data markers such as -9999.
MIN_ELEVATION_M = -500
MAX_ELEVATION_M = 9000
# A nominal 1 m grid in degrees has cells of up to 1.2 m.
MAX_SLOPE_TERRAIN_RESOLUTION_M = 1.2


def supports_slopes(terrain_resolution_m: float | None) -> bool:
    return (terrain_resolution_m or math.inf) <= MAX_SLOPE_TERRAIN_RESOLUTION_M


class Terrain(GeoTiff):
    def __init__(self, path: Path) -> None:
        super().__init__(path)
        if self.band_count != 1 or self.dtype.kind not in "fiu" or self.dtype.itemsize < 2:
            raise RasterError(
                "Terrain needs one band of 16-bit or floating-point elevations; this file has "
                f"{self.band_count} of type {self.dtype}."
            )

    def sample_elevations_m(self, lng_lat: FloatArray) -> FloatArray:
        """Interpolate at [lng, lat] pairs on the last axis. The result is NaN without data."""
        pixels = self.locate_pixels(lng_lat)
        window = self.find_window(pixels, margin=1)
        if window is None:
            return np.full(lng_lat.shape[:-1], np.nan)
        indexes = [pixels[..., 1] - window.top - 0.5, pixels[..., 0] - window.left - 0.5]
        elevations_m = scipy.ndimage.map_coordinates(
            self.read_elevations_m(window), indexes, order=1, mode="nearest"
        )
        is_inside = ((pixels >= 0) & (pixels <= [self.width, self.height])).all(axis=-1)
        return np.where(is_inside, elevations_m, np.nan)

    def read_elevations_m(self, window: Window) -> FloatArray:
        """Return the cells of `window` by row and column. A cell without data is NaN."""
        values = self.read_window(window)[..., 0]
        heights = values.astype(np.float64) * self.value_scale + self.value_offset
        elevations_m = heights * self.metres_per_height_unit
        has_data = (elevations_m >= MIN_ELEVATION_M) & (elevations_m <= MAX_ELEVATION_M)
        elevations_m[~has_data | (values == self.nodata)] = np.nan
        return elevations_m
