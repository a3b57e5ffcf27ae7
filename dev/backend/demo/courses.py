"""Stores a demo course with its terrain and green scans."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dev.backend.demo.course_plans import build_course_plan
from dev.backend.demo.specs import CourseSpec
from dev.backend.demo.terrain import Terrain
from pinward.assets.service import attach_terrain
from pinward.assets.sources import store_scan_points
from pinward.courses.models import Course, GreenScan
from pinward.courses.saving import save_course_plan
from pinward.storage import Transaction

UNMAPPED_HOLE_COUNT = 18


def create_course(transaction: Transaction, spec: CourseSpec) -> Course:
    course = save_course_plan(transaction, build_course_plan(spec))
    course.is_published = True
    course.hole_count = course.hole_count or UNMAPPED_HOLE_COUNT
    course.booking_url = spec.booking_url
    course.booking_phone = spec.booking_phone
    course.trip_notes = spec.trip_notes
    if spec.design and spec.design.base_elevation_m is not None and course.boundary:
        terrain = Terrain(spec, spec.design.base_elevation_m)
        with TemporaryDirectory() as directory:
            path = Path(directory) / "terrain.tif"
            path.write_bytes(terrain.encode_geotiff(course.boundary))
            attach_terrain(transaction, course, path)
        if spec.design.has_green_scans:
            _store_green_scans(transaction, spec, course, terrain)
    return course


def _store_green_scans(
    transaction: Transaction, spec: CourseSpec, course: Course, terrain: Terrain
) -> None:
    """`attach_green_scan` would validate each scan and rehash the course, which takes seconds."""
    rng = spec.create_rng("greens")
    for layout in course.layouts:
        for hole in layout.holes:
            for green in hole.geometry.greens if hole.geometry else []:
                path = store_scan_points(transaction, terrain.scan_green(green, rng))
                transaction.session.add(
                    GreenScan(course_id=course.id, green_key=green.key, path=path)
                )
