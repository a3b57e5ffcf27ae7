import pytest

from pinward.geo.projection import measure_distance_m
from tests.support.factories import build_layout_plan, build_rectangle, create_course
from tests.support.factories import get_course_position as locate
from tests.support.rasters import compute_north_rise, write_geotiff
from tests.support.staff import build_pin_fields, reload_course


def build_shape(kind, points, **values):
    return {"kind": kind, "points": [dict(point) for point in points], **values}


TEE = build_shape("tee", [locate(0, 0)], name="Blue")
GREEN = build_shape("green", build_rectangle(-10, 190, 10, 220), key="green-0")
CROSSED_OUTLINE = [locate(0, 200), locate(20, 220), locate(20, 200), locate(0, 220)]


def get_layer(browser, course, index):
    return browser.get(f"/courses/{course.id}/map/layers").json()[index]


def save_layer(browser, course, layer, shapes):
    path = f"/courses/{course.id}/map/{layer['path']}"
    return browser.post(path, revision=layer["revision"], shapes=shapes)


def save_first_hole(browser, course, shapes):
    return save_layer(browser, course, get_layer(browser, course, 0), shapes)


def load_hole(storage, course, index=0):
    return reload_course(storage, course.id).layouts[0].holes[index]


def test_saving_an_untouched_hole_keeps_its_geometry(operator, storage, course):
    save_first_hole(operator, course, get_layer(operator, course, 0)["shapes"])

    assert load_hole(storage, course).geometry == course.layouts[0].holes[0].geometry


def test_drawn_green_has_its_front_toward_the_tee(operator, storage, course):
    save_first_hole(operator, course, [TEE, GREEN])

    [green] = load_hole(storage, course).geometry.greens
    assert measure_distance_m(green.front, locate(0, 190)) < 0.1


def test_dogleg_lengthens_the_hole(operator, storage, course):
    save_first_hole(operator, course, [TEE, GREEN, build_shape("bend", [locate(60, 80)])])

    assert load_hole(storage, course).tee_lengths[0].length_m == 239


def test_moved_green_takes_its_elevation_from_the_terrain(operator, storage, course, tmp_path):
    write_geotiff(tmp_path / "terrain.tif", compute_north_rise)
    operator.upload(f"/courses/{course.id}/files/terrain", (tmp_path / "terrain.tif").read_bytes())

    save_first_hole(operator, course, [TEE, GREEN])

    [green] = load_hole(storage, course).geometry.greens
    assert green.centre.elev_m == pytest.approx(54.1, abs=0.05)


def test_moving_a_green_cancels_the_pins_outside_its_new_outline(operator, client, golfer, course):
    path = f"/courses/{course.id}/pins"
    pin = build_pin_fields()
    for _ in range(2):
        operator.post(path, layout_id=course.layouts[0].id, pins=[pin]).raise_for_status()

    save_first_hole(operator, course, [TEE, GREEN])

    assert client.get(path, headers=golfer.headers).json()["pins"] == []


def test_pin_placed_before_its_green_moved_is_refused(operator, course):
    save_first_hole(operator, course, [TEE, GREEN])

    response = operator.post(
        f"/courses/{course.id}/pins", layout_id=course.layouts[0].id, pins=[build_pin_fields()]
    )

    assert response.json()["message"] == "The map of hole 1 has changed. Reload the page."


def test_reshaping_a_shared_green_changes_it_on_both_holes(admin, storage):
    layout = build_layout_plan("Out")
    layout.holes[1].geometry.greens = layout.holes[0].geometry.greens
    course = create_course(storage, layouts=[layout])

    save_first_hole(admin, course, [TEE, GREEN])

    [green] = load_hole(storage, course, 1).geometry.greens
    assert green.outline == build_rectangle(-10, 190, 10, 220)


@pytest.mark.parametrize(
    ("shapes", "expected"),
    [
        ([TEE], "needs one green"),
        ([GREEN], "at least one tee"),
        ([TEE, TEE, GREEN], "name of its own"),
        ([TEE, build_shape("green", CROSSED_OUTLINE)], "crosses itself"),
        ([TEE, build_shape("green", CROSSED_OUTLINE[:2])], "three points"),
        ([TEE, build_shape("green", [locate(0, 5)])], "20 m from the green"),
        ([TEE, build_shape("green", [locate(0, 20_000)])], "from the course"),
    ],
)
def test_unusable_hole_is_refused_with_the_reason(operator, course, shapes, expected):
    assert expected in save_first_hole(operator, course, shapes).json()["message"]


def test_two_editors_of_one_hole_conflict(operator, admin, course):
    layer = get_layer(operator, course, 0)
    save_first_hole(admin, course, [TEE, GREEN])

    assert save_layer(operator, course, layer, []).status_code == 409


def test_two_editors_of_different_holes_do_not_conflict(operator, admin, course):
    layer = get_layer(operator, course, 1)
    save_first_hole(admin, course, [TEE, GREEN])

    assert save_layer(operator, course, layer, []).status_code == 200


def test_cut_out_becomes_an_inner_ring_of_the_boundary(operator, storage, course):
    shapes = [
        build_shape("boundary", build_rectangle(0, 0, 500, 500)),
        build_shape("exclusion", build_rectangle(100, 100, 200, 200)),
    ]

    save_layer(operator, course, get_layer(operator, course, -1), shapes)

    [polygon] = reload_course(storage, course.id).boundary.coordinates
    assert len(polygon) == 2
