"""Green scans, read from XYZ text or GeoTIFF as rows of [lng, lat, elevation in metres]."""

import codecs
import math
import re
from pathlib import Path

import numpy as np

from pinward.geo.projection import FloatArray
from pinward.geo.rasters.errors import RasterError
from pinward.geo.rasters.geotiff import Window, is_tiff_file
from pinward.geo.rasters.reference_systems import load_reference_system
from pinward.geo.rasters.terrain import Terrain

MAX_XYZ_BYTES = 50_000_000
MAX_SCAN_POINTS = 2_000_000
UTF_16_BOMS = (codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)
FIELD_PATTERN = re.compile(r'[^\s,;"]+')
# Spreadsheets that write decimal commas separate fields with semicolons or tabs.
DECIMAL_COMMA_SEPARATOR = re.compile(r'[\d"] *[;\t]')


def read_green_scan(path: Path, epsg_code: int | None = None) -> FloatArray:
    """Read a scan. XYZ text needs `epsg_code`; a GeoTIFF names its own coordinate system."""
    points = _read_geotiff_points(path) if is_tiff_file(path) else _read_xyz_points(path, epsg_code)
    if len(points) == 0:
        raise RasterError("The file has no points. Upload XYZ text or a GeoTIFF.")
    return points


def _read_geotiff_points(path: Path) -> FloatArray:
    terrain = Terrain(path)
    _check_point_count(terrain.width * terrain.height)
    elevations_m = terrain.read_elevations_m(Window(0, 0, terrain.width, terrain.height))
    rows, columns = np.nonzero(np.isfinite(elevations_m))
    lng_lat = terrain.locate_coordinates(np.column_stack([columns + 0.5, rows + 0.5]))
    return np.column_stack([lng_lat, elevations_m[rows, columns]])


def _read_xyz_points(path: Path, epsg_code: int | None) -> FloatArray:
    if epsg_code is None:
        raise RasterError("An XYZ scan needs the EPSG code of its coordinates.")
    if path.stat().st_size > MAX_XYZ_BYTES:
        raise RasterError(f"The file is larger than {MAX_XYZ_BYTES // 10**6} MB.")
    system = load_reference_system(epsg_code)
    content = path.read_bytes()
    # Only a header can have characters outside ASCII, so a legacy encoding needs no detection.
    encoding = "utf-16" if content.startswith(UTF_16_BOMS) else "utf-8-sig"
    points = _parse_xyz(content.decode(encoding, errors="replace"))
    lng_lat = system.unproject_coordinates(points[:, :2])
    if not (np.abs(lng_lat) <= [180, 90]).all():
        raise RasterError(f"The scan's coordinates are not valid in EPSG:{epsg_code}.")
    return np.column_stack([lng_lat, points[:, 2] * system.metres_per_height_unit])


def _parse_xyz(text: str) -> FloatArray:
    """Return the first three fields of each line. Lines before the first point are a header."""
    _check_point_count(text.count("\n"))
    points = []
    for line_number, line in enumerate(text.splitlines(), start=1):
        has_decimal_commas = DECIMAL_COMMA_SEPARATOR.search(line)
        fields = FIELD_PATTERN.findall(line.replace(",", ".") if has_decimal_commas else line)
        point = _parse_point(fields)
        if point is not None:
            points.append(point)
        elif points and fields:
            raise RasterError(f"Line {line_number} is not an easting, a northing and a height.")
    return np.array(points, dtype=np.float64).reshape(-1, 3)


def _parse_point(fields: list[str]) -> tuple[float, float, float] | None:
    try:
        x, y, z = map(float, fields[:3])
    except ValueError:
        return None
    return (x, y, z) if math.isfinite(x + y + z) else None


def _check_point_count(point_count: int) -> None:
    if point_count > MAX_SCAN_POINTS:
        raise RasterError(f"The scan has {point_count:,} points; the limit is {MAX_SCAN_POINTS:,}.")
