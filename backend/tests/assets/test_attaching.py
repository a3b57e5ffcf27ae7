import pytest

from pinward.assets.service import attach_green_scan, attach_orthophoto, attach_terrain
from pinward.errors import NotFoundError
from pinward.geo.rasters.errors import RasterError
from tests.support.factories import get_course_position
from tests.support.rasters import (
    build_scan_points,
    compute_north_rise,
    compute_red_disc,
    decode_image,
    get_colour,
    write_geotiff,
)

FIRST_GREEN = get_course_position(0, 300)
FIRST_HOLE_BOUNDS_M = (-40, -40, 40, 360)


@pytest.fixture
def terrain_path(tmp_path):
    return write_geotiff(tmp_path / "terrain.tif", compute_north_rise)


@pytest.fixture
def photo_path(tmp_path):
    path = tmp_path / "photo.tif"
    return write_geotiff(path, compute_red_disc, bounds_m=FIRST_HOLE_BOUNDS_M, cell_size=1)


@pytest.fixture
def publish_pin(client, administrator, course):
    def run_publish(position):
        placement = {"layoutId": course.layouts[0].id, "holeNumber": 1, **position.model_dump()}
        url = f"/courses/{course.id}/pins"
        client.post(url, json={"placements": [placement]}, headers=administrator.headers)

    return run_publish


def fetch_pin_elevation_m(client, golfer, course):
    return client.get(f"/courses/{course.id}/pins", headers=golfer.headers).json()["pins"][0][
        "elevM"
    ]


def test_terrain_replaces_elevations_in_a_new_version(attach, fetch_package, course, terrain_path):
    attach(attach_terrain, terrain_path)

    package = fetch_package()
    assert package.hole_maps[0].geometry.greens[0].centre.elev_m == 56
    assert package.course.version == course.version + 1


def test_the_same_terrain_again_keeps_the_version(attach, fetch_package, course, terrain_path):
    attach(attach_terrain, terrain_path)
    attach(attach_terrain, terrain_path)

    assert fetch_package().course.version == course.version + 1


def test_terrain_that_misses_a_hole_changes_nothing(attach, fetch_package, tmp_path):
    path = write_geotiff(tmp_path / "part.tif", compute_north_rise, bounds_m=FIRST_HOLE_BOUNDS_M)
    expected = fetch_package()

    with pytest.raises(RasterError, match="Out hole 2"):
        attach(attach_terrain, path)

    assert fetch_package() == expected


def test_a_rollback_removes_the_stored_file(attach, storage, terrain_path):
    def attach_and_fail(transaction, course):
        attach_terrain(transaction, course, terrain_path)
        raise InterruptedError

    with pytest.raises(InterruptedError):
        attach(attach_and_fail)

    assert list(storage.media.get_path("rasters").iterdir()) == []


def test_a_new_pin_takes_its_elevation_from_the_terrain(
    attach, client, golfer, course, terrain_path, publish_pin
):
    attach(attach_terrain, terrain_path)

    publish_pin(get_course_position(0, 310))

    assert fetch_pin_elevation_m(client, golfer, course) == 56.2


def test_new_terrain_updates_the_elevation_of_a_published_pin(
    attach, client, golfer, course, terrain_path, publish_pin
):
    publish_pin(get_course_position(0, 310))

    attach(attach_terrain, terrain_path)

    assert fetch_pin_elevation_m(client, golfer, course) == 56.2


def test_the_terrain_grid_runs_from_the_green_down_to_the_tee(
    attach, client, fetch_package, terrain_path
):
    attach(attach_terrain, terrain_path)

    grid = client.get(fetch_package().hole_maps[0].assets.terrain_grid_url).json()

    assert (grid["elevationsM"][0], grid["elevationsM"][-1]) == (57.5, 48.8)


def test_coarse_terrain_gives_no_slope_grids(attach, fetch_package, terrain_path):
    attach(attach_terrain, terrain_path)

    package = fetch_package()
    assert package.hole_maps[0].assets.slope_grids == []
    assert not package.course.has_green_slopes


def test_one_metre_terrain_gives_slope_grids(attach, client, fetch_package, tmp_path):
    attach(attach_terrain, write_geotiff(tmp_path / "fine.tif", compute_north_rise, cell_size=1))

    (link,) = fetch_package().hole_maps[0].assets.slope_grids

    assert link.source == "terrain"
    assert set(client.get(link.url).json()["slopePercents"]) == {2.0}


def test_a_scan_gives_a_slope_grid_to_its_green_only(attach, fetch_package):
    attach(attach_green_scan, "green-0", build_scan_points(FIRST_GREEN))

    first, second = (item.assets.slope_grids for item in fetch_package().hole_maps[:2])

    assert ([link.source for link in first], second) == (["scan"], [])


def test_a_new_scan_replaces_the_slope_grid(attach, client, fetch_package):
    attach(attach_green_scan, "green-0", build_scan_points(FIRST_GREEN))
    client.get(fetch_package().hole_maps[0].assets.slope_grids[0].url)

    attach(attach_green_scan, "green-0", build_scan_points(FIRST_GREEN, lambda x, y: 0.03 * x))

    grid = client.get(fetch_package().hole_maps[0].assets.slope_grids[0].url).json()
    assert set(grid["slopePercents"]) == {3.0}


def test_a_scan_of_another_green_is_refused(attach):
    with pytest.raises(RasterError, match="covers 0% of the green"):
        attach(attach_green_scan, "green-1", build_scan_points(FIRST_GREEN))


def test_a_scan_for_an_unknown_green_is_refused(attach):
    with pytest.raises(NotFoundError):
        attach(attach_green_scan, "unknown", build_scan_points(FIRST_GREEN))


def test_only_a_hole_inside_the_orthophoto_is_a_satellite_image(attach, fetch_package, photo_path):
    attach(attach_orthophoto, photo_path)

    kinds = [item.assets.fairway_image.kind for item in fetch_package().hole_maps[:2]]

    assert kinds == ["satellite", "map"]


def test_a_satellite_image_is_drawn_where_the_photo_ends(attach, client, fetch_package, photo_path):
    attach(attach_orthophoto, photo_path)
    link = fetch_package().hole_maps[0].assets.fairway_image

    image = decode_image(client.get(link.url).content)

    assert get_colour(image, link.frame, FIRST_GREEN) == pytest.approx((255, 0, 0), abs=20)
    red, green, blue = get_colour(image, link.frame, get_course_position(-70, 150))
    assert green > max(red, blue)


def test_the_orthophoto_credit_joins_the_course_attribution(attach, fetch_package, photo_path):
    attach(attach_orthophoto, photo_path, "© Survey Office")

    assert fetch_package().course.attribution == "Test data · © Survey Office"


def test_an_orthophoto_of_another_area_is_refused(attach, tmp_path):
    path = write_geotiff(tmp_path / "far.tif", compute_red_disc, bounds_m=(5000, 0, 5100, 100))

    with pytest.raises(RasterError, match="does not show any part of Cedar Hill"):
        attach(attach_orthophoto, path)
