"""Stores a demo course through the same functions as a real import."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dev.backend.demo.course_plans import build_course_plan
from dev.backend.demo.specs import CourseSpec
from dev.backend.demo.terrain import Terrain
from pinward.assets.elevations import fill_plan_elevations
from pinward.courses.models import Course
from pinward.courses.saving import save_course_plan
from pinward.geo.rasters.terrain import Terrain as TerrainRaster
from pinward.storage import Transaction


def create_course(transaction: Transaction, spec: CourseSpec) -> Course:
    plan = build_course_plan(spec)
    if spec.design and spec.design.base_elevation_m is not None and plan.boundary:
        terrain = Terrain(spec, spec.design.base_elevation_m)
        with TemporaryDirectory() as directory:
            path = Path(directory) / "terrain.tif"
            path.write_bytes(terrain.encode_geotiff(plan.boundary))
            plan = fill_plan_elevations(plan, TerrainRaster(path))
    course = save_course_plan(transaction, plan)
    course.is_published = True
    course.hole_count = course.hole_count or 18
    course.booking_url = spec.booking_url
    course.booking_phone = spec.booking_phone
    course.trip_notes = spec.trip_notes
    return course
