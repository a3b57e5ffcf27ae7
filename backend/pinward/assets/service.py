"""Attaching terrain, an orthophoto and green scans to a course that is loaded `WITH_GEOMETRY`.

Attaching the same content again changes nothing.
"""

from pathlib import Path

import shapely

from pinward.assets.elevations import fill_hole_elevations, require_elevations, sample_elevation_m
from pinward.assets.grids import build_slope_grid, measure_slope_coverage
from pinward.assets.renderer import frame_overview
from pinward.assets.sources import store_scan_points, store_source
from pinward.courses.geometry import Green
from pinward.courses.models import Course, GreenScan
from pinward.courses.saving import record_course_change
from pinward.errors import NotFoundError
from pinward.geo.frames import build_rectangle, create_projection
from pinward.geo.projection import FloatArray
from pinward.geo.rasters.errors import RasterError
from pinward.geo.rasters.orthophoto import Orthophoto
from pinward.geo.rasters.terrain import Terrain
from pinward.geo.schemas import Position
from pinward.pins.service import list_pins_in_effect, list_scheduled_pins
from pinward.storage import Transaction

MIN_SCAN_COVERAGE = 0.8


def attach_terrain(transaction: Transaction, course: Course, path: Path) -> None:
    """Store a terrain GeoTIFF, and take the elevations of tees, greens and pins from it."""
    terrain = Terrain(path)
    terrain.verify_pixels()
    if not course.has_gps_maps:
        _require_location_elevation(course, terrain)
    is_changed = False
    for layout in course.layouts:
        for hole in layout.holes:
            if hole.geometry is not None:
                geometry = fill_hole_elevations(hole.geometry, terrain)
                require_elevations(geometry, f"{layout.name} hole {hole.number}")
                is_changed |= geometry != hole.geometry
                hole.geometry = geometry
    relative_path = store_source(transaction, path.read_bytes(), ".tif")
    if is_changed or relative_path != course.terrain_path:
        course.terrain_path = relative_path
        course.terrain_resolution_m = terrain.cell_size_m
        _refresh_pin_elevations(transaction, course, terrain)
        record_course_change(transaction, course)


def attach_orthophoto(
    transaction: Transaction, course: Course, path: Path, attribution: str | None = None
) -> None:
    """Store an RGB GeoTIFF of all or part of the course. `attribution` credits its source."""
    coverage = Orthophoto(path).measure_coverage()
    frame = frame_overview(course)
    course_area = create_projection(frame).unproject_geometry(build_rectangle(frame))
    if not course_area.intersects(shapely.geometry.shape(coverage.model_dump())):
        raise RasterError(f"The orthophoto does not show any part of {course.name}.")
    relative_path = store_source(transaction, path.read_bytes(), ".tif")
    if relative_path == course.orthophoto_path:
        attribution = attribution or course.orthophoto_attribution
    if (relative_path, attribution) != (course.orthophoto_path, course.orthophoto_attribution):
        course.orthophoto_path = relative_path
        course.orthophoto_coverage = coverage
        course.orthophoto_attribution = attribution
        record_course_change(transaction, course)


def attach_green_scan(
    transaction: Transaction, course: Course, green_key: str, points: FloatArray
) -> None:
    """Store [lng, lat, elevation] rows, as `read_green_scan` returns them, for one green."""
    green = _find_green(course, green_key)
    coverage = measure_slope_coverage(green, build_slope_grid(green, points))
    if coverage < MIN_SCAN_COVERAGE:
        raise RasterError(
            f"The scan covers {coverage:.0%} of the green; {MIN_SCAN_COVERAGE:.0%} is needed. "
            "Check the choice of green and the EPSG code."
        )
    relative_path = store_scan_points(transaction, points)
    stored = transaction.session.get(GreenScan, (course.id, green_key))
    if stored is None or stored.path != relative_path:
        scan = GreenScan(course_id=course.id, green_key=green_key, path=relative_path)
        transaction.session.merge(scan)
        record_course_change(transaction, course)


def _find_green(course: Course, green_key: str) -> Green:
    for layout in course.layouts:
        for hole in layout.holes:
            for green in hole.geometry.greens if hole.geometry else []:
                if green.key == green_key:
                    return green
    raise NotFoundError(f"the course has no green with the key {green_key!r}")


def _require_location_elevation(course: Course, terrain: Terrain) -> None:
    if sample_elevation_m(terrain, course.location) is None:
        raise RasterError(f"The terrain does not cover {course.name}.")


def _refresh_pin_elevations(transaction: Transaction, course: Course, terrain: Terrain) -> None:
    """A pin's elevation from older terrain could be on another vertical datum."""
    pins = [
        *list_pins_in_effect(transaction, course.id, transaction.now),
        *list_scheduled_pins(transaction, course.id),
    ]
    for pin in pins:
        pin.elev_m = sample_elevation_m(terrain, Position(lat=pin.lat, lng=pin.lng))
