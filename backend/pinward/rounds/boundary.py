"""Where a round may start. test-vectors/boundary.json checks this and the app's rule."""

from shapely import Point
from shapely.geometry import shape

from pinward.courses.models import Course
from pinward.geo.projection import LocalProjection, measure_distance_m
from pinward.geo.schemas import Position

BOUNDARY_TOLERANCE_M = 30
RADIUS_WITHOUT_BOUNDARY_M = 1500


def is_on_course(position: Position, course: Course) -> bool:
    if course.boundary is None:
        location = course.location
        return measure_distance_m(position, location) <= RADIUS_WITHOUT_BOUNDARY_M
    area = LocalProjection(position).project_geometry(shape(course.boundary.model_dump()))
    return bool(area.distance(Point(0, 0)) <= BOUNDARY_TOLERANCE_M)
