import csv
import json
from collections import defaultdict

import numpy as np
import pytest
import shapely

from pinward.courses.shapes import to_polygon, to_position
from pinward.geo.projection import LocalProjection, measure_distance_m
from pinward.geo.rasters.orthophoto import Orthophoto
from pinward.geo.schemas import Frame, Position
from pinward.importers.course.plans import CourseOptions, build_course_plans
from pinward.importers.course.survey import survey_course_file

pytestmark = pytest.mark.real_data

FILE_NAMES = [
    "au_bardwell_valley.geojson",
    "au_bondi.geojson",
    "gb_mannings_heath.overpass.json",
    "gb_st_andrews_links.geojson",
    "jp_kamagaya.geojson",
    "jp_tokyo_golf_club.geojson",
    "se_omberg.geojson",
    "us_aberdeen_country_club.overpass.json",
    "us_arizona_biltmore.overpass.json",
    "us_deer_run.osm",
    "us_fox_hollow.overpass.json",
    "us_kennedy_denver.overpass.json",
    "us_torrey_pines_south.overpass.json",
]


@pytest.fixture
def read_result(run_command, real_data_directory):
    def run_dry(name, *options):
        [file_name] = [item for item in FILE_NAMES if name in item]
        path = real_data_directory / "courses" / file_name
        return json.loads(
            run_command("import-course", path, "--dry-run", "--json", *options).stdout
        )

    return run_dry


def read_csv(path):
    return list(csv.DictReader(path.read_text(encoding="utf-8").splitlines()))


def list_holes(course):
    return [hole for layout in course["layouts"] for hole in layout["holes"]]


def join_pars(course):
    return "".join(str(hole["par"]) for hole in list_holes(course))


def count_warnings(result, text):
    return sum(text in warning for warning in result["warnings"])


@pytest.mark.parametrize(
    ("name", "pars", "time_zone"),
    [
        ("deer_run", "444453435435435444", "America/Chicago"),
        ("bondi", "333343333", "Australia/Sydney"),
        ("fox_hollow", "435345443543435443", "America/New_York"),
        ("torrey_pines", "443445435434544345", "America/Los_Angeles"),
    ],
)
def test_well_formed_course_has_its_pars_and_one_green_per_hole(read_result, name, pars, time_zone):
    [course] = read_result(name)["courses"]

    assert (join_pars(course), course["timeZone"]) == (pars, time_zone)
    assert {len(hole["greens"]) for hole in list_holes(course)} == {1}


def test_deer_run_has_the_expected_distances_and_elevations(read_result, real_data_directory):
    terrain_path = real_data_directory / "terrain/us_deer_run.tif"
    [course] = read_result("deer_run", "--terrain", terrain_path)["courses"]

    rows = read_csv(real_data_directory / "courses/us_deer_run.expected.csv")
    for hole, row in zip(list_holes(course), rows, strict=True):
        tee, centre = hole["tees"][0], hole["greens"][0]["centre"]
        distance_m = measure_distance_m(Position(**tee), Position(**centre))
        assert distance_m == pytest.approx(float(row["geodesic_m"]), abs=2)
        assert tee["elevM"] == pytest.approx(float(row["start_elev_m"]), abs=0.5)
        assert centre["elevM"] == pytest.approx(float(row["green_elev_m"]), abs=0.5)


def test_biltmore_is_two_courses_and_reports_its_double_par(read_result):
    result = read_result("biltmore")

    assert [len(list_holes(course)) for course in result["courses"]] == [18, 18]
    assert count_warnings(result, "'4/5'") == 1


def test_mannings_heath_has_eighteen_holes_and_nine_with_derived_pars(read_result):
    result = read_result("mannings_heath")

    assert [len(list_holes(course)) for course in result["courses"]] == [18, 9]
    assert count_warnings(result, "no par tag") == 9


def test_old_course_agrees_with_its_scorecard(read_result, real_data_directory):
    [course] = read_result("st_andrews", "--course", "Old")["courses"]

    card = read_csv(real_data_directory / "scorecards/gb_st_andrews_old_2026.csv")
    assert join_pars(course) == "".join(row["par"] for row in card)


def test_old_course_has_its_seven_double_greens(read_result):
    [course] = read_result("st_andrews", "--course", "Old")["courses"]

    numbers_by_green = defaultdict(list)
    for number, hole in enumerate(list_holes(course), start=1):
        numbers_by_green[hole["greens"][0]["key"]].append(number)
    shared = [numbers for numbers in numbers_by_green.values() if len(numbers) > 1]
    assert shared == [[2, 16], [3, 15], [4, 14], [5, 13], [6, 12], [7, 11], [8, 10]]


def test_tokyo_has_two_greens_per_hole_except_the_first_whose_greens_are_unmapped(read_result):
    result = read_result("tokyo")

    [course] = result["courses"]
    assert join_pars(course) == "445354434443545434"
    assert [len(hole["greens"]) for hole in list_holes(course)] == [1] + [2] * 17
    assert count_warnings(result, "Out hole 1: no green is mapped") == 1


def test_kamagaya_has_three_nines_with_two_greens_except_one_unmapped_hole(read_result):
    result = read_result("kamagaya")

    [course] = result["courses"]
    assert {layout["name"] for layout in course["layouts"]} == {"東", "中", "西"}
    assert sorted(len(hole["greens"]) for hole in list_holes(course)) == [0] + [2] * 26
    assert count_warnings(result, "西 hole 1: no green is mapped") == 1


def test_kennedy_has_its_four_nines_and_reports_the_neighbouring_holes(read_result):
    result = read_result("kennedy")

    [course] = result["courses"]
    assert [layout["name"] for layout in course["layouts"]] == ["Out", "In", "Par3", "west9"]
    assert count_warnings(result, "Skipped hole(s)") == 2


def test_aberdeen_is_playable_from_its_lines_alone(read_result):
    result = read_result("aberdeen")

    holes = list_holes(result["courses"][0])
    assert [(len(hole["tees"]), len(hole["greens"])) for hole in holes] == [(1, 1)] * 9
    assert count_warnings(result, "no green is mapped") == 1


@pytest.mark.parametrize("name", ["bardwell_valley", "omberg"])
def test_file_without_hole_lines_is_a_course_without_holes(read_result, name):
    result = read_result(name)

    assert [course["layouts"] for course in result["courses"]] == [[]]
    assert count_warnings(result, "no golf=hole lines") == 1


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_second_import_changes_nothing(run_import, list_courses, real_data_directory, file_name):
    def import_file():
        assert (
            run_import("import-course", real_data_directory / "courses" / file_name).exit_code == 0
        )
        return [(course.id, course.version) for course in list_courses()]

    assert import_file() == import_file()


def test_omberg_is_stored_with_its_greens_and_orthophoto(
    run_import, list_courses, real_data_directory
):
    course_path = real_data_directory / "courses/se_omberg.geojson"

    run_import(
        "import-course", course_path, "--imagery", real_data_directory / "imagery/se_omberg.tif"
    )

    [course] = list_courses()
    assert course.orthophoto_path is not None
    assert sum(surface.kind == "green" for surface in course.scenery.surfaces) == 23


def test_omberg_green_outline_lies_on_the_uniform_turf_of_its_orthophoto(real_data_directory):
    path = real_data_directory / "courses/se_omberg.geojson"
    survey = survey_course_file(path.read_bytes(), path.name)
    [plan] = build_course_plans(survey, CourseOptions()).plans
    photo = Orthophoto(real_data_directory / "imagery/se_omberg.tif")
    coverage = shapely.geometry.shape(photo.measure_coverage().model_dump())
    greens = [item.outline for item in plan.scenery.surfaces if item.kind == "green"]
    [outline] = [green for green in greens if coverage.contains(to_polygon(green))]

    centre = to_position(to_polygon(outline).centroid)
    frame = Frame(centre=centre, bearing_deg=0, width_m=60, height_m=60)
    brightness = np.asarray(photo.cut_image(frame, (60, 60)).convert("L"))
    green = LocalProjection(centre).project_geometry(to_polygon(outline))
    x, y = np.meshgrid(np.arange(-29.5, 30), np.arange(29.5, -30, -1))

    def measure_variation(east_m, north_m):
        return brightness[shapely.contains_xy(green, x - east_m, y - north_m)].std()

    shifted = [measure_variation(*shift) for shift in [(4, 0), (-4, 0), (0, 4), (0, -4)]]
    assert measure_variation(0, 0) < min(shifted)
