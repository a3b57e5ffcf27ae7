import numpy as np
import pytest

from pinward.courses.geometry import Hazard, Scenery, Surface
from pinward.geo.frames import create_projection
from pinward.geo.projection import LocalProjection
from pinward.geo.schemas import Position
from pinward.rendering.framing import frame_fairway, frame_greens
from pinward.rendering.map_image import CourseMap, draw_map, fit_image_size
from tests.support.factories import (
    COURSE_ORIGIN,
    build_hole_geometry,
    build_rectangle,
    get_course_position,
)
from tests.support.rasters import get_colour, locate_pixel

SYDNEY = Position(lat=-33.89, lng=151.28)
WOOD = Surface(kind="wood", outline=build_rectangle(-200, -100, 200, 400))


def draw_hole(hole, frame, scenery=None, pixel_count=600_000):
    course_map = CourseMap(hole.tees[0], scenery or Scenery(), [hole], terrain=None)
    return draw_map(course_map, frame, fit_image_size(frame, pixel_count), hole)


def build_rotated_hole(origin, bearing_deg):
    """The factory hole with a bunker, moved to `origin` and turned to play along `bearing_deg`."""
    hole = build_hole_geometry()
    outline = build_rectangle(20, 195, 30, 205)
    hole.hazards = [Hazard(type="bunker", outline=outline, **dict(get_course_position(25, 200)))]
    (green,) = hole.greens
    points = [*hole.line_of_play, *hole.tees, *hole.hazards, *hole.hazards[0].outline]
    for point in [*points, green.front, green.centre, green.back, *green.outline]:
        xy = LocalProjection(COURSE_ORIGIN).project_position(point)
        moved = LocalProjection(origin, bearing_deg).unproject_position(*xy)
        point.lat, point.lng = moved.lat, moved.lng
    return hole


def measure_texture(image, frame, position):
    x, y = locate_pixel(image, frame, position)
    return np.array(image.crop((x - 15, y - 15, x + 15, y + 15)).convert("L")).std()


@pytest.mark.parametrize(("origin", "bearing_deg"), [(COURSE_ORIGIN, 63), (SYDNEY, 215)])
def test_a_bunker_is_drawn_within_half_a_metre_of_its_position(origin, bearing_deg):
    hole = build_rotated_hole(origin, bearing_deg)
    frame = frame_fairway(hole)

    image = draw_hole(hole, frame, pixel_count=2_000_000)

    pixels = np.array(image).astype(int)
    rows, columns = np.nonzero(pixels[..., 0] > pixels[..., 1])
    expected = locate_pixel(image, frame, hole.hazards[0])
    tolerance = 0.5 * image.width / frame.width_m
    assert (columns.mean() + 0.5, rows.mean() + 0.5) == pytest.approx(expected, abs=tolerance)


@pytest.mark.parametrize(("origin", "bearing_deg"), [(COURSE_ORIGIN, 63), (SYDNEY, 215)])
def test_the_tee_is_straight_below_the_green(origin, bearing_deg):
    hole = build_rotated_hole(origin, bearing_deg)

    projection = create_projection(frame_fairway(hole))

    tee, green = projection.project_positions([hole.tees[0], hole.greens[0].centre])
    assert green - tee == pytest.approx([0, 300], abs=0.05)


def test_the_green_image_matches_the_fairway_image_under_it():
    hole, scenery = build_hole_geometry(), Scenery(surfaces=[WOOD])
    fairway_frame, green_frame = frame_fairway(hole), frame_greens(hole)
    fairway_image = draw_hole(hole, fairway_frame, scenery, pixel_count=2_000_000)
    half_size_m = np.array([green_frame.width_m, -green_frame.height_m]) / 2
    corners = [
        create_projection(green_frame).unproject_position(*xy) for xy in (-half_size_m, half_size_m)
    ]
    box = [
        value for corner in corners for value in locate_pixel(fairway_image, fairway_frame, corner)
    ]

    green_image = draw_hole(hole, green_frame, scenery)

    expected = np.array(fairway_image.resize((100, 140), box=box), dtype=float)
    assert np.abs(np.array(green_image.resize((100, 140))) - expected).mean() < 2.5


@pytest.mark.parametrize(
    ("scenery", "has_trees"),
    [
        (Scenery(), False),
        (Scenery(surfaces=[WOOD]), True),
        (Scenery(trees=[get_course_position(40, 150)]), True),
    ],
)
def test_trees_are_drawn_only_where_the_data_has_them(scenery, has_trees):
    hole = build_hole_geometry()
    frame = frame_fairway(hole)

    image = draw_hole(hole, frame, scenery)

    assert (measure_texture(image, frame, get_course_position(42, 150)) > 8) == has_trees


def test_a_wood_over_the_whole_course_leaves_the_green_clear():
    hole = build_hole_geometry()
    frame = frame_greens(hole)

    image = draw_hole(hole, frame, Scenery(surfaces=[WOOD]))

    assert get_colour(image, frame, hole.greens[0].centre)[1] > 190


def test_a_green_without_an_outline_is_drawn_around_its_centre():
    hole = build_hole_geometry()
    hole.greens[0].outline = None
    frame = frame_greens(hole)

    image = draw_hole(hole, frame)

    assert get_colour(image, frame, get_course_position(8, 305))[1] > 190


@pytest.mark.parametrize("kind", ["fairway", "green", "tee", "bunker", "water", "wood", "building"])
def test_degenerate_and_self_crossing_shapes_do_not_stop_the_drawing(kind):
    hole = build_hole_geometry()
    a, b, c, d = build_rectangle(30, 280, 50, 300)
    outlines = [[], [a], [a, a, a], [a, b, a, b], [a, c, b, d]]
    surfaces = [Surface(kind=kind, outline=outline, inner_outlines=[[a]]) for outline in outlines]
    scenery = Scenery(surfaces=surfaces, paths=outlines, streams=outlines)
    frame = frame_greens(hole)

    image = draw_hole(hole, frame, scenery, pixel_count=40_000)

    assert get_colour(image, frame, hole.greens[0].centre)[1] > 190
