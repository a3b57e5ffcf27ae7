import json

import pytest

pytestmark = pytest.mark.real_data

LICENCES = ["kr_localdata_golf_licences.cp949.csv", "--country", "KR", "--crs", "EPSG:5174"]
MINISTRY = ["kr_mcst_golf_courses_20221231.utf8bom.csv", "--country", "KR"]
KOREAN_OSM = ["kr_osm_courses.overpass.json", "--country", "KR"]
JAPANESE_OSM = ["jp_osm_courses.csv", "--country", "JP"]


@pytest.fixture
def import_file(run_import, real_data_directory):
    def run(file_name, *options):
        return run_import(
            "import-catalogue", real_data_directory / "catalogues" / file_name, *options
        )

    return run


@pytest.fixture
def read_result(import_file):
    return lambda arguments: json.loads(import_file(*arguments, "--dry-run", "--json").stdout)


def count_skipped(result, text):
    return sum(text in item["reason"] for item in result["skipped"])


@pytest.mark.parametrize(
    ("arguments", "row_count"),
    [(LICENCES, 649), (MINISTRY, 525), (KOREAN_OSM, 1119), (JAPANESE_OSM, 2088)],
)
def test_every_row_is_a_course_or_has_a_reason(read_result, arguments, row_count):
    result = read_result(arguments)

    assert len(result["courses"]) + len(result["skipped"]) == row_count


def test_licences_that_are_not_in_force_are_skipped(read_result):
    assert count_skipped(read_result(LICENCES), "not operating") == 8


def test_licence_coordinates_are_converted(read_result):
    [course] = [
        item for item in read_result(LICENCES)["courses"] if item["name"] == "부산칸트리클럽"
    ]

    assert (course["lat"], course["lng"]) == pytest.approx((35.30, 129.09), abs=0.01)


def test_licences_without_the_crs_option_are_refused(import_file):
    assert "--crs" in import_file(*LICENCES[:3], "--dry-run").stderr


def test_parts_of_one_club_are_one_course_with_all_holes(read_result):
    courses = read_result(MINISTRY)["courses"]

    assert [item["holeCount"] for item in courses if item["name"] == "가야컨트리클럽"] == [54]


def test_unnamed_entries_and_driving_ranges_are_skipped(read_result):
    result = read_result(KOREAN_OSM)

    assert count_skipped(result, "no name") == 1119 - 855
    assert not [item for item in result["courses"] if "연습장" in item["name"]]


def test_japanese_courses_have_prefectures(read_result):
    assert len({item["region"] for item in read_result(JAPANESE_OSM)["courses"]} - {""}) == 47


@pytest.mark.parametrize("arguments", [LICENCES, MINISTRY, KOREAN_OSM, JAPANESE_OSM])
def test_second_import_changes_nothing(import_file, arguments):
    import_file(*arguments, "--publish")

    assert "0 added, 0 updated" in import_file(*arguments, "--publish").stdout


def test_second_import_of_overlapping_lists_changes_nothing(import_file):
    lists = [KOREAN_OSM, LICENCES, MINISTRY]
    for arguments in lists:
        import_file(*arguments)

    assert all("0 added, 0 updated" in import_file(*arguments).stdout for arguments in lists)
