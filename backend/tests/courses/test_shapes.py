import pytest
from shapely import Point

from pinward.courses.shapes import build_green, to_outline, to_polygon
from pinward.geo.projection import LocalProjection
from pinward.geo.schemas import Position

PLANE = LocalProjection(Position(lat=37.5, lng=127.0))


def make_outline(*points):
    return [PLANE.unproject_position(x, y) for x, y in points]


@pytest.mark.parametrize(
    ("approach", "expected_front", "expected_back"),
    [((0, -150), (0, -15), (0, 15)), ((150, 0), (10, 0), (-10, 0))],
)
def test_front_and_back_lie_on_the_approach_line(approach, expected_front, expected_back):
    outline = make_outline((-10, -15), (10, -15), (10, 15), (-10, 15))

    green = build_green("1", outline, PLANE.unproject_position(*approach))

    assert PLANE.project_position(green.front) == pytest.approx(expected_front, abs=0.05)
    assert PLANE.project_position(green.back) == pytest.approx(expected_back, abs=0.05)


def test_centre_of_a_crescent_green_is_on_the_green():
    outline = make_outline((0, 0), (30, 0), (30, 30), (24, 30), (24, 6), (6, 6), (6, 30), (0, 30))

    green = build_green("1", outline, PLANE.unproject_position(15, -100))

    assert to_polygon(outline).contains(Point(green.centre.lng, green.centre.lat))


def test_outline_survives_conversion_to_a_polygon_and_back():
    outline = [Position(lat=1, lng=2), Position(lat=1, lng=3), Position(lat=2, lng=3)]

    assert to_outline(to_polygon(outline)) == outline
