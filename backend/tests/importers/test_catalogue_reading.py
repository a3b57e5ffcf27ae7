import json

import pytest

from pinward.importers.catalogue.exclusions import find_exclusion_reason
from pinward.importers.catalogue.reader import read_catalogue
from pinward.importers.errors import ImportFileError

# In EPSG:5186, this is the natural origin: 38° N, 127° E.
PROJECTED = "name,x,y\nAlder,200000,600000\n"


def read_text(text, **options):
    return read_catalogue(text.encode(), "KR", **options)


@pytest.mark.parametrize(
    "text",
    [
        "Course Name,Province,Holes,Latitude,Longitude\n솔밭,경기도,18,37.2,127.3",
        "사업장명,도로명주소,홀수(홀),위도,경도\n솔밭,경기도 용인시 솔밭로 1,18홀,37.2,127.3",
    ],
)
def test_english_and_korean_columns_are_recognised(text):
    [entry] = read_text(text).entries

    assert (entry.name, entry.region, entry.hole_count) == ("솔밭", "경기도", 18)
    assert (entry.location.lat, entry.location.lng) == (37.2, 127.3)


@pytest.mark.parametrize(
    ("country", "encoding", "name"),
    [
        ("KR", "cp949", "달빛"),
        ("JP", "cp932", "若松ゴルフ"),
        ("JP", "cp949", "미도리 골프클럽"),
        ("TH", "cp874", "สนามกอล์ฟปัญญา"),
        ("VN", "cp1258", "Sân golf Long Biên"),
        ("PH", "cp1252", "Las Piñas Golf"),
        ("PH", "utf-8", "Guë Mösé-Guçlégé"),
    ],
)
def test_one_row_is_enough_to_choose_the_encoding(country, encoding, name):
    [entry] = read_catalogue(f"name\n{name}\n".encode(encoding), country).entries

    assert entry.name == name


def test_encoding_option_replaces_the_encodings_of_the_country():
    [entry] = read_catalogue("name\n川奈\n".encode("euc-jp"), "JP", encoding="euc-jp").entries

    assert entry.name == "川奈"


def test_column_option_maps_an_unknown_header():
    catalogue = read_text("Anlage\nAlder", column_mappings=["name=Anlage"])

    assert catalogue.entries[0].name == "Alder"


def test_crs_option_converts_projected_coordinates():
    [entry] = read_text(PROJECTED, crs="EPSG:5186").entries

    assert (entry.location.lat, entry.location.lng) == pytest.approx((38, 127))


@pytest.mark.parametrize("text", [PROJECTED, "name,lat,lng\nAlder,35.7,139.7"])
def test_file_with_coordinates_outside_the_country_is_refused(text):
    with pytest.raises(ImportFileError, match=r"Row 2: .* outside KR.*--crs"):
        read_text(text)


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        (",18,,37,127", "no name"),
        ("=====,,,,", "no name"),
        ("솔밭,18,폐업,37,127", "not operating"),
        ("솔밭 골프연습장,,,37,127", "driving range"),
        ("Cedar,many,,37,127", "hole count 'many'"),
        ("Cedar,18,,37,", "not two numbers"),
        ("Cedar,18,,3.7,127", "--crs"),
        ("Total,36,,,", "totals"),
    ],
)
def test_unusable_row_is_skipped_with_its_number_and_reason(row, reason):
    text = f"name,holes,status,lat,lng\nAlder,18,,36,127\nBirch,18,,35,127\n{row}"

    [skipped] = read_text(text).skipped

    assert skipped.row == 4
    assert reason in skipped.reason


@pytest.mark.parametrize(
    ("name", "is_excluded"),
    [
        ("강변 파크골프장", True),
        ("버디 스크린골프", True),
        ("Alder Driving Range", True),
        ("山田ゴルフ倶楽部(閉鎖)", True),
        ("솔밭파크골프장(회원제)", False),
        ("オレンジ丘カントリークラブ", False),
        ("Orange Park Golf Club", False),
    ],
)
def test_name_shows_whether_an_entry_is_a_golf_course(name, is_excluded):
    assert bool(find_exclusion_reason(name, {})) == is_excluded


def test_licensed_course_is_kept_although_its_name_suggests_park_golf():
    assert len(read_text("업소명,세부종류\n솔밭파크골프장,대중제").entries) == 1


def test_parts_of_one_club_are_merged_and_their_holes_added():
    catalogue = read_text("name,region,holes,type\n솔밭CC,경북,18,회원제\n솔밭CC,경상북도,9,대중제")

    assert [entry.hole_count for entry in catalogue.entries] == [27]
    assert "into row 2" in catalogue.skipped[0].reason


def test_repeated_row_adds_no_holes():
    [entry] = read_text("name,holes\nAlder,18\nAlder,18").entries

    assert entry.hole_count == 18


def test_distant_courses_with_one_name_stay_apart():
    assert len(read_text("name,lat,lng\nAlder,36,127\nAlder,37,127").entries) == 2


def test_overpass_centres_are_read_with_their_tags():
    tags = {"leisure": "golf_course", "name": "솔밭", "name:en": "Pines", "golf:course": "27_hole"}
    way = {"type": "way", "id": 5, "center": {"lat": 37.2, "lon": 127.3}, "tags": tags}

    [entry] = read_text(json.dumps({"elements": [way]})).entries

    assert (entry.osm_id, entry.alternate_names, entry.hole_count) == ("way/5", ["Pines"], 27)
    assert entry.location.lat == 37.2
