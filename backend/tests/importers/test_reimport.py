import pytest

from tests.support.maps import build_hole, build_holes, build_outline, to_lng_lat

OUTLINE = build_outline()
EIGHTEEN = range(1, 19)


@pytest.fixture
def list_pins(import_map, list_courses, client, administrator):
    """Import 18 holes, and publish a pin on the first green."""
    import_map([OUTLINE, *build_holes(EIGHTEEN)], "--publish")
    [course] = list_courses()
    lng, lat = to_lng_lat((0, 350))
    placement = {"layoutId": course.layouts[0].id, "holeNumber": 1, "lat": lat, "lng": lng}
    url = f"/courses/{course.id}/pins"
    client.post(url, json={"placements": [placement]}, headers=administrator.headers)
    return lambda: client.get(url, headers=administrator.headers).json()["pins"]


def get_first_hole(course):
    return course.layouts[0].holes[0]


@pytest.mark.parametrize(
    "holes",
    [
        pytest.param(build_holes(EIGHTEEN, par="5"), id="other pars"),
        pytest.param(build_holes(range(10, 19)), id="without the nine"),
        pytest.param(build_holes(range(2, 19)), id="without the hole"),
        pytest.param(build_holes(EIGHTEEN, has_green=False), id="without greens"),
        pytest.param(build_holes(reversed(EIGHTEEN)), id="other feature order"),
    ],
)
def test_pin_stays_on_its_green(list_pins, import_map, list_courses, holes):
    import_map([OUTLINE, *holes])

    [green] = get_first_hole(list_courses()[0]).geometry.greens
    assert [pin["greenKey"] for pin in list_pins()] == [green.key]


def test_pin_is_cancelled_when_its_green_moves(list_pins, import_map):
    import_map([OUTLINE, *build_hole(1, north_m=30), *build_holes(range(2, 19))])

    assert list_pins() == []


def test_hole_that_the_file_omits_keeps_its_par(import_map, list_courses):
    import_map([OUTLINE, *build_holes(par="5")])

    import_map([OUTLINE, *build_holes(range(2, 10))])

    assert get_first_hole(list_courses()[0]).par == 5


def test_green_that_the_file_omits_keeps_its_outline(import_map, list_courses):
    import_map([OUTLINE, *build_holes()])

    import_map([OUTLINE, *build_holes(has_green=False)])

    assert get_first_hole(list_courses()[0]).geometry.greens[0].outline is not None


def test_course_keeps_the_credit_of_its_catalogue(import_list, import_map, list_courses):
    import_list("Alder CC,,9,37.21,127.31", options=["--attribution", "Register"])

    import_map([OUTLINE, *build_holes()])

    assert list_courses()[0].attribution == "Register; © OpenStreetMap contributors, ODbL 1.0"
