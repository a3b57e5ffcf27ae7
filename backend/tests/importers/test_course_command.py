import json

import pytest

from tests.support.maps import (
    MAP_ORIGIN,
    build_area,
    build_holes,
    build_outline,
    encode_geojson,
)
from tests.support.rasters import compute_north_rise, compute_red_disc, write_geotiff
from tests.support.rounds import Device

COURSE = [build_outline(), *build_holes()]
EDITED_COURSE = [build_outline(), *build_holes(par="5")]


@pytest.fixture
def terrain_path(tmp_path):
    return write_geotiff(tmp_path / "terrain.tif", compute_north_rise, origin=MAP_ORIGIN)


def get_first_green(course):
    return course.layouts[0].holes[0].geometry.greens[0]


def test_dry_run_prints_holes_with_elevations_without_a_database(
    run_command, tmp_path, terrain_path
):
    path = tmp_path / "course.geojson"
    path.write_bytes(encode_geojson(COURSE))

    result = run_command("import-course", path, "--terrain", terrain_path, "--dry-run", "--json")

    hole = json.loads(result.stdout)["courses"][0]["layouts"][0]["holes"][0]
    assert hole["tees"] == [{"name": "Regular", "lat": 37.2, "lng": 127.3, "elevM": 50}]
    assert hole["greens"][0]["centre"]["elevM"] == 57


def test_unreadable_file_exits_with_one_line(run_command, tmp_path):
    path = tmp_path / "course.osm"
    path.write_text("<osm></osm>")

    result = run_command("import-course", path, "--dry-run")

    assert result.exit_code == 1
    assert result.stderr.startswith("Error: The file has no golf=hole line")


@pytest.mark.parametrize(("options", "is_published"), [([], False), (["--publish"], True)])
def test_course_is_a_draft_unless_published(import_map, list_courses, options, is_published):
    import_map(COURSE, *options)

    assert [course.is_published for course in list_courses()] == [is_published]


def test_importing_twice_changes_nothing(import_map, list_courses, terrain_path):
    import_map(COURSE, "--terrain", terrain_path, "--publish")
    [before] = list_courses()

    import_map(COURSE, "--terrain", terrain_path, "--publish")

    assert [(course.id, course.version) for course in list_courses()] == [
        (before.id, before.version)
    ]


def test_reimport_takes_elevations_from_the_stored_terrain(import_map, list_courses, terrain_path):
    import_map(COURSE, "--terrain", terrain_path)

    import_map(EDITED_COURSE)

    [course] = list_courses()
    assert (course.layouts[0].holes[0].par, get_first_green(course).centre.elev_m) == (5, 57)


def test_reimport_keeps_reviews(import_map, list_courses, client, golfer):
    import_map(COURSE, "--publish")
    url = f"/courses/{list_courses()[0].id}/reviews/mine"
    client.put(url, json={"rating": 4, "text": "Fast greens"}, headers=golfer.headers)

    import_map(EDITED_COURSE)

    assert client.get(url, headers=golfer.headers).json()["text"] == "Fast greens"


def test_reimport_keeps_the_pars_of_a_round(import_map, list_courses, client, golfer):
    import_map(COURSE, "--publish")
    device = Device(client, golfer)
    round_id = device.start_round(list_courses()[0], position=MAP_ORIGIN.model_dump())
    before = device.get(f"/rounds/{round_id}").json()

    import_map(EDITED_COURSE)

    assert device.get(f"/rounds/{round_id}").json() == before


def test_course_without_holes_keeps_its_scenery(import_map, list_courses):
    import_map([build_outline(), build_area((0, 0), 24, golf="green")])

    assert [surface.kind for surface in list_courses()[0].scenery.surfaces] == ["green"]


def test_reimport_of_a_reordered_file_without_ids_keeps_the_course_and_its_name(
    import_map, list_courses
):
    import_map(build_holes(), "--name", "Silver Alder")

    import_map(build_holes()[::-1])

    assert [course.name for course in list_courses()] == ["Silver Alder"]


def test_neighbour_with_a_similar_name_is_another_course(import_map, list_courses):
    import_map(COURSE)

    import_map([build_outline("Alder Golf Course", north_m=500), *build_holes(north_m=500)])

    assert len(list_courses()) == 2


def test_failed_import_leaves_no_course_and_no_file(
    import_map, list_courses, terrain_path, tmp_path, settings
):
    distant_photo = write_geotiff(tmp_path / "photo.tif", compute_red_disc, photometric="rgb")

    result = import_map(COURSE, "--terrain", terrain_path, "--imagery", distant_photo)

    assert "does not show any part" in result.stderr
    assert (list_courses(), list(settings.media_directory.rglob("*.tif"))) == ([], [])


@pytest.mark.parametrize(
    "row",
    [
        pytest.param("Alder CC,,9,37.21,127.31", id="similar name nearby"),
        pytest.param("오리나무 CC,,9,37.201,127.305", id="other name inside the outline"),
        pytest.param("Alder CC,,9,,", id="similar name without coordinates"),
    ],
)
def test_course_attaches_to_its_catalogue_entry(import_list, import_map, list_courses, row):
    import_list(row)
    [entry] = list_courses()

    import_map(COURSE)

    assert [(course.id, course.has_gps_maps) for course in list_courses()] == [(entry.id, True)]


def test_catalogue_reimport_does_not_duplicate_a_mapped_course(
    import_list, import_map, list_courses
):
    import_list("오리나무 CC,,9,37.201,127.305")
    import_map(COURSE, "--name", "Alder")

    result = import_list("오리나무 CC,,9,37.201,127.305")

    assert "0 added, 0 updated, 1 unchanged" in result.stdout
    assert len(list_courses()) == 1
