"""Invented map files. Coordinates are metres east and north of a point in South Korea."""

import json

from pinward.geo.projection import LocalProjection
from pinward.geo.schemas import Position
from pinward.importers.course.plans import CourseOptions, build_course_plans
from pinward.importers.course.survey import survey_course_file

MAP_ORIGIN = Position(lat=37.2, lng=127.3)
PLANE = LocalProjection(MAP_ORIGIN)
HOLE_SPACING_M = 100
HOLE_LENGTH_M = 350


def to_lng_lat(point):
    position = PLANE.unproject_position(*point)
    return [position.lng, position.lat]


def to_metres(position):
    x, y = PLANE.project_position(position)
    return round(x), round(y)


def list_corners(centre, width_m, height_m=None):
    x, y = centre
    dx, dy = width_m / 2, (height_m or width_m) / 2
    return [
        (x - dx, y - dy),
        (x + dx, y - dy),
        (x + dx, y + dy),
        (x - dx, y + dy),
        (x - dx, y - dy),
    ]


def build_line(points, **tags):
    geometry = {"type": "LineString", "coordinates": [to_lng_lat(point) for point in points]}
    return {"type": "Feature", "properties": tags, "geometry": geometry}


def build_area(centre, width_m, height_m=None, **tags):
    ring = [to_lng_lat(corner) for corner in list_corners(centre, width_m, height_m)]
    return {
        "type": "Feature",
        "properties": tags,
        "geometry": {"type": "Polygon", "coordinates": [ring]},
    }


def get_hole_ends(number, north_m=0):
    """Holes lie side by side from west to east. Odd ones run north, and even ones south."""
    x = (number - 1) * HOLE_SPACING_M
    ends = [(x, north_m), (x, north_m + HOLE_LENGTH_M)]
    return ends if number % 2 else ends[::-1]


def build_hole(number, north_m=0, has_tee=True, has_green=True, **tags):
    start, end = get_hole_ends(number, north_m)
    tags = {"golf": "hole", "ref": str(number), "par": "4"} | tags
    return [
        build_line([start, end], **tags),
        *([build_area(start, 8, golf="tee")] if has_tee else []),
        *([build_area(end, 24, golf="green")] if has_green else []),
    ]


def build_holes(numbers=range(1, 10), **options):
    return [feature for number in numbers for feature in build_hole(number, **options)]


def build_outline(name="Alder Golf Club", north_m=0, **tags):
    centre = (850, north_m + HOLE_LENGTH_M / 2)
    return build_area(centre, 1900, 450, leisure="golf_course", name=name, **tags)


def encode_geojson(features):
    return json.dumps({"type": "FeatureCollection", "features": features}).encode()


def survey_features(features):
    return survey_course_file(encode_geojson(features), "alder_park.geojson")


def import_features(features, **options):
    return build_course_plans(
        survey_features(features), CourseOptions(**{"country": "KR"} | options)
    )


def get_first_hole(result):
    return result.plans[0].layouts[0].holes[0]


def list_layout_names(result):
    return [(plan.name, [layout.name for layout in plan.layouts]) for plan in result.plans]


def has_warning(result, text):
    return any(text in warning for warning in result.warnings)
