"""A GeoTIFF's georeferencing, and decoding of only the part that a caller needs."""

import math
import re
import struct
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any, NamedTuple

import numpy as np
import tifffile
from numpy.typing import NDArray

from pinward.geo.projection import FloatArray, LocalProjection
from pinward.geo.rasters.errors import RasterError
from pinward.geo.rasters.reference_systems import load_reference_system
from pinward.geo.schemas import Position

MAX_GEOTIFF_BYTES = 500_000_000
MAX_GEOTIFF_PIXELS = 150_000_000
MAX_BYTES_PER_PIXEL = 8
TIFF_SIGNATURES = (b"II*\0", b"MM\0*", b"II+\0", b"MM\0+")
USER_DEFINED_CODE = 32767
PIXEL_IS_POINT = 2
METRES_PER_UNIT_BY_CODE = {9001: 1.0, 9002: 0.3048, 9003: 1200 / 3937}
# tifffile and its codecs report a damaged file with any of these.
DECODING_ERRORS = (ValueError, RuntimeError, LookupError, TypeError, ArithmeticError, struct.error)


class Window(NamedTuple):
    """Pixel bounds; `right` and `bottom` are exclusive."""

    left: int
    top: int
    right: int
    bottom: int


class GeoTiff:
    """The first image of a file. Construction reads and validates the header only.

    Pixel coordinates are [column, row], with (0, 0) at the top left corner of the first pixel.
    """

    def __init__(self, path: Path) -> None:
        self.path = path
        if path.stat().st_size > MAX_GEOTIFF_BYTES:
            raise RasterError(f"The file is larger than {MAX_GEOTIFF_BYTES // 10**6} MB.")
        if not is_tiff_file(path):
            raise RasterError("The file is not a readable GeoTIFF: it is not in TIFF format.")
        with self._open_page() as page:
            _check_dimensions(page)
            self.width: int = page.imagewidth
            self.height: int = page.imagelength
            self.band_count: int = page.samplesperpixel
            self.dtype = np.dtype(page.dtype)
            self.has_alpha = any(page.extrasamples)
            self.nodata = _read_nodata(page)
            self.value_scale = _read_band_setting(page, "scale", default=1)
            self.value_offset = _read_band_setting(page, "offset", default=0)
            keys = page.geotiff_tags or {}
            self._pixel_matrix = _read_pixel_matrix(keys)
            self._inverse_matrix = np.linalg.inv(self._pixel_matrix).astype(np.float64)
            self._system = load_reference_system(_read_epsg_code(keys))
            self.metres_per_height_unit = METRES_PER_UNIT_BY_CODE.get(
                keys.get("VerticalUnitsGeoKey", 0), self._system.metres_per_height_unit
            )
            self.cell_size_m = self._measure_cell_size_m()

    def locate_pixels(self, lng_lat: FloatArray) -> FloatArray:
        return _apply_matrix(self._inverse_matrix, self._system.project_coordinates(lng_lat))

    def locate_coordinates(self, pixels: FloatArray) -> FloatArray:
        return self._system.unproject_coordinates(_apply_matrix(self._pixel_matrix, pixels))

    def find_window(self, pixels: FloatArray, margin: int) -> Window | None:
        """Return the part of the image within `margin` of the bounds of `pixels`, if any."""
        points = pixels.reshape(-1, 2)
        if not np.isfinite(points).all():
            return None
        size = [self.width, self.height]
        left, top = np.clip(np.floor(points.min(axis=0)) - margin, 0, size).astype(int).tolist()
        right, bottom = np.clip(np.ceil(points.max(axis=0)) + margin, 0, size).astype(int).tolist()
        return Window(left, top, right, bottom) if left < right and top < bottom else None

    def read_window(self, window: Window) -> NDArray[Any]:
        """Return the pixels of `window` by row, column and band."""
        shape = (window.bottom - window.top, window.right - window.left, self.band_count)
        values = np.full(shape, self.nodata or 0, dtype=self.dtype)
        for segment, band, top, left in self._decode_segments(window):
            row, column = top - window.top, left - window.left
            part = segment[max(0, -row) : shape[0] - row, max(0, -column) : shape[1] - column]
            row, column = max(0, row), max(0, column)
            height, width, depth = part.shape
            values[row : row + height, column : column + width, band : band + depth] = part
        return values

    def verify_pixels(self) -> None:
        """Raise `RasterError` unless every pixel can be decoded."""
        for _ in self._decode_segments(Window(0, 0, self.width, self.height)):
            pass

    def _decode_segments(self, window: Window) -> Iterator[tuple[NDArray[Any], int, int, int]]:
        """Yield each tile or strip in `window` with its first band, top row and left column."""
        with self._open_page() as page:
            handle = page.parent.filehandle
            for index in _list_segment_indexes(page, window):
                handle.seek(page.dataoffsets[index])
                byte_count = page.databytecounts[index]
                data = handle.read(min(byte_count, handle.size)) if byte_count else None
                segment, offsets, _ = page.decode(data, index, jpegtables=page.jpegtables)
                if segment is not None:
                    band, _, top, left, _ = offsets
                    yield segment[0], band, top, left

    @contextmanager
    def _open_page(self) -> Iterator[tifffile.TiffPage]:
        try:
            with tifffile.TiffFile(self.path) as tiff:
                yield tiff.pages.first
        except DECODING_ERRORS as error:
            raise RasterError(f"The file is not a readable GeoTIFF: {error}") from error

    def _measure_cell_size_m(self) -> float:
        """Return the side of a square with the ground area of the central pixel."""
        corners = np.array([self.width, self.height]) / 2 + np.array([[0, 0], [1, 0], [0, 1]])
        lng_lat = self.locate_coordinates(corners)
        if not (np.abs(lng_lat) <= [180, 90]).all():
            raise RasterError("The GeoTIFF's coordinates are outside its coordinate system.")
        projection = LocalProjection(Position(lng=lng_lat[0, 0], lat=lng_lat[0, 1]))
        return math.sqrt(abs(np.linalg.det(projection.project_coordinates(lng_lat[1:]))))


def is_tiff_file(path: Path) -> bool:
    with path.open("rb") as file:
        return file.read(4) in TIFF_SIGNATURES


def _get_segment_size(page: tifffile.TiffPage) -> tuple[int, int]:
    if page.is_tiled:
        return page.tilewidth, page.tilelength
    return page.imagewidth, page.rowsperstrip


def _check_dimensions(page: tifffile.TiffPage) -> None:
    pixel_count = page.imagewidth * page.imagelength * page.imagedepth
    if max(pixel_count, math.prod(_get_segment_size(page)) * page.tiledepth) > MAX_GEOTIFF_PIXELS:
        raise RasterError(
            f"The image has {page.imagewidth} × {page.imagelength} pixels; the limit is "
            f"{MAX_GEOTIFF_PIXELS // 10**6} million. Crop it to the course."
        )
    if page.nbytes > pixel_count * MAX_BYTES_PER_PIXEL:
        raise RasterError(f"The image has more than {MAX_BYTES_PER_PIXEL} bytes per pixel.")


def _list_segment_indexes(page: tifffile.TiffPage, window: Window) -> list[int]:
    width, height = _get_segment_size(page)
    column_count = math.ceil(page.imagewidth / width)
    row_count = math.ceil(page.imagelength / height)
    return [
        (plane * row_count + row) * column_count + column
        for plane in range(page.shaped[0])
        for row in range(window.top // height, math.ceil(window.bottom / height))
        for column in range(window.left // width, math.ceil(window.right / width))
    ]


def _read_nodata(page: tifffile.TiffPage) -> float | None:
    # `page.nodata` is 0 when the tag is absent, which is a valid elevation.
    return float(page.nodata) if "GDAL_NODATA" in page.tags else None


def _read_band_setting(page: tifffile.TiffPage, role: str, default: float) -> float:
    """Return a number from GDAL's metadata, such as the scale of elevations in centimetres."""
    match = re.search(f'role="{role}">([^<]+)<', page.tags.valueof("GDAL_METADATA", ""))
    return float(match[1]) if match else default


def _read_epsg_code(keys: dict[str, Any]) -> int:
    code = keys.get("ProjectedCSTypeGeoKey", keys.get("GeographicTypeGeoKey", USER_DEFINED_CODE))
    if code == USER_DEFINED_CODE:
        raise RasterError("The GeoTIFF names no EPSG coordinate system. Export it with one.")
    return int(code)


def _read_pixel_matrix(keys: dict[str, Any]) -> FloatArray:
    """Return the 3 × 3 matrix from pixel coordinates to the file's coordinate system."""
    if "ModelTransformation" in keys:
        matrix = np.reshape(keys["ModelTransformation"], (4, 4))[np.ix_([0, 1, 3], [0, 1, 3])]
    elif "ModelPixelScale" in keys and "ModelTiepoint" in keys:
        scale_x, scale_y = keys["ModelPixelScale"][:2]
        column, row, _, x, y, _ = np.ravel(keys["ModelTiepoint"])[:6]
        matrix = np.array(
            [[scale_x, 0, x - column * scale_x], [0, -scale_y, y + row * scale_y], [0, 0, 1]]
        )
    else:
        raise RasterError("The TIFF file is not georeferenced. Export it as a GeoTIFF.")
    if keys.get("GTRasterTypeGeoKey") == PIXEL_IS_POINT:
        matrix = matrix @ np.array([[1, 0, -0.5], [0, 1, -0.5], [0, 0, 1]])
    return np.asarray(matrix, dtype=np.float64)


def _apply_matrix(matrix: FloatArray, points: FloatArray) -> FloatArray:
    # A position outside a projection's domain is infinite, and becomes NaN here.
    with np.errstate(invalid="ignore"):
        return points @ matrix[:2, :2].T + matrix[:2, 2]
