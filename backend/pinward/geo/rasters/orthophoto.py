"""Aerial or satellite imagery from an RGB GeoTIFF."""

import math
from pathlib import Path

import numpy as np
import scipy
import shapely
from PIL import Image

from pinward.geo.frames import create_projection
from pinward.geo.rasters.errors import RasterError
from pinward.geo.rasters.geotiff import GeoTiff, Window
from pinward.geo.schemas import Frame, MultiPolygon

COVERAGE_CELLS_PER_SIDE = 128
# Decoding a limited number of rows at a time bounds memory when a large area is reduced.
ROWS_PER_READ = 512


class Orthophoto(GeoTiff):
    def __init__(self, path: Path) -> None:
        super().__init__(path)
        if self.band_count not in (3, 4) or self.dtype != np.uint8:
            raise RasterError(
                "An orthophoto needs 8-bit red, green and blue bands; this file has "
                f"{self.band_count} of type {self.dtype}."
            )

    def cut_image(self, frame: Frame, size: tuple[int, int]) -> Image.Image:
        """Return `frame` as an RGBA image of `size`, transparent where there is no photo."""
        corners = np.array([[-1, 1], [1, 1], [-1, -1], [1, -1]]) * [frame.width_m, frame.height_m]
        pixels = self.locate_pixels(create_projection(frame).unproject_coordinates(corners / 2))
        window = self.find_window(pixels, margin=2)
        if window is None:
            return Image.new("RGBA", size)
        factor = max(1, math.floor(frame.width_m / size[0] / self.cell_size_m))
        top_left, top_right, bottom_left, _ = (pixels - [window.left, window.top]) / factor
        # Over a course, the change of projection is affine to within a fraction of a pixel.
        matrix = np.column_stack(
            [(top_right - top_left) / size[0], (bottom_left - top_left) / size[1], top_left]
        )
        return self._read_reduced_image(window, factor).transform(
            size, Image.Transform.AFFINE, matrix.ravel().tolist(), Image.Resampling.BICUBIC
        )

    def measure_coverage(self) -> MultiPolygon:
        """Return the area that has pixels, decoding the whole image."""
        factor = math.ceil(max(self.width, self.height) / COVERAGE_CELLS_PER_SIDE)
        image = self._read_reduced_image(Window(0, 0, self.width, self.height), factor)
        rows, columns = np.nonzero(scipy.ndimage.binary_fill_holes(np.array(image)[..., 3] > 127))
        cells = shapely.coverage_union_all(shapely.box(columns, rows, columns + 1, rows + 1))
        area = shapely.transform(
            cells.simplify(1),
            lambda cell: self.locate_coordinates(
                np.minimum(cell * factor, [self.width, self.height])
            ),
        )
        polygons = shapely.MultiPolygon(list(shapely.get_parts(area)))
        return MultiPolygon.model_validate_json(shapely.to_geojson(polygons))

    def _read_reduced_image(self, window: Window, factor: int) -> Image.Image:
        width, height = window.right - window.left, window.bottom - window.top
        image = Image.new("RGBA", (math.ceil(width / factor), math.ceil(height / factor)))
        row_count = factor * max(1, ROWS_PER_READ // factor)
        for top in range(window.top, window.bottom, row_count):
            part = window._replace(top=top, bottom=min(top + row_count, window.bottom))
            image.paste(self._read_image(part).reduce(factor), (0, (top - window.top) // factor))
        return image

    def _read_image(self, window: Window) -> Image.Image:
        values = self.read_window(window)
        if self.has_alpha:
            return Image.fromarray(values)
        # A fourth band that is not alpha is near infrared. Black is the usual undeclared border.
        red, green, blue = (values[..., band] for band in range(3))
        nodata = self.nodata or 0
        has_data = (red != nodata) | (green != nodata) | (blue != nodata)
        return Image.fromarray(np.dstack([red, green, blue, has_data * np.uint8(255)]))
