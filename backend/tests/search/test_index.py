import pytest
from hypothesis import given
from hypothesis import strategies as st

from pinward.geo.schemas import Position
from pinward.search.index import CourseIndex, IndexedCourse, SearchFilter


def build_course(name, alternate_names=(), region="", country="KR", lat=37.0, lng=127.0):
    return IndexedCourse(name, name, list(alternate_names), region, country, lat, lng)


def find_names(courses, text="", **filters):
    hits = CourseIndex(courses).find_hits(SearchFilter(text, **filters), after_key=-1, limit=50)
    return [hit.course_id for hit in hits]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Pine Lake", "ne la"),
        ("Pine Lake", "PINELAKE"),
        ("Pinelake", "  pine   lake "),
        ("Pine Lake", "lake pine"),
        ("Pine Lake", "Ｐｉｎｅ"),
        ("St. Mary's", "st marys"),
        ("Hải Âu Đồi", "hai au doi"),
        ("Hai Au", "Hải Âu"),
        ("サクラ", "ｻｸﾗ"),
        ("サクラ", "さくら"),
        ("สยาม", "สยาม"),
        ("Pine Lake", "pine lake cc"),
        ("Pine Lake", "pinelakegc"),
        ("Pine Lake C.C.", "Pine Lake Country Club"),
        ("Pine Lake GC", "pine lake country c"),
        ("Tokyo Golf Club East", "tokyo gc east"),
        ("남서울 컨트리클럽", "남서울CC"),
        ("남서울CC", "남서울 컨트리 클럽"),
        ("남서울CC", "남서울 컨트"),
        ("남서울 컨트리클럽", "남서울컨트"),
        ("霞ヶ関カントリー倶楽部", "霞ヶ関CC"),
        ("Pine Lake CC", "cc"),
        ("남서울", "ㄴㅅㅇ"),
        ("남서울", "남서ㅇ"),
        ("금산", "ㄳ"),
        ("100% Golf", "%"),
        ("pine_lake", "e_l"),
    ],
)
def test_query_finds_an_equivalent_name(name, query):
    assert find_names([build_course("Other"), build_course(name)], query) == [name]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Pine Lake", "%"),
        ("Pine Lake", "p_ne"),
        ("Pine Lake", "cc"),
        ("Pine Lake CC", "oak cc"),
        ("남서울", "노서울"),
        ("남서울", "ㄴㅇㅅ"),
        ("カキ", "ガキ"),
    ],
)
def test_query_does_not_find_a_different_name(name, query):
    assert find_names([build_course(name)], query) == []


@pytest.mark.parametrize("query", ["파인", "gyeonggi", "gyeonggi pine"])
def test_query_matches_alternate_names_and_the_region(query):
    course = build_course("Pine Lake", ["파인레이크"], "Gyeonggi")

    assert find_names([course], query) == ["Pine Lake"]


def test_match_does_not_span_two_courses():
    assert find_names([build_course("Pine"), build_course("Lake")], "pinelake") == []


def test_results_run_from_exact_name_to_region():
    courses = [
        build_course("Hill Top", region="Lake District"),
        build_course("Westlake"),
        build_course("Pine Lake"),
        build_course("Lakeside"),
        build_course("Lake CC"),
    ]

    assert find_names(courses, "lake") == [
        "Lake CC",
        "Lakeside",
        "Pine Lake",
        "Westlake",
        "Hill Top",
    ]


def test_better_match_precedes_a_nearer_course():
    courses = [build_course("Lakeside", lat=37), build_course("Lake", lat=35)]

    assert find_names(courses, "lake", near=Position(lat=37, lng=127)) == ["Lake", "Lakeside"]


def test_nearest_course_is_first_across_the_antimeridian():
    courses = [build_course("Far", lng=178), build_course("Near", lng=-179.9)]

    assert find_names(courses, near=Position(lat=37, lng=179.9)) == ["Near", "Far"]


def test_country_excludes_other_countries():
    courses = [build_course("Seoul"), build_course("Tokyo", country="JP")]

    assert find_names(courses, country="JP") == ["Tokyo"]


def test_empty_index_finds_nothing():
    assert find_names([], "pine", near=Position(lat=37, lng=127)) == []


@given(st.text(min_size=1, max_size=30))
def test_any_name_is_found_by_itself(name):
    assert find_names([build_course(name)], name) == [name]
