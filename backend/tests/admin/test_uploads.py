import io
import os
from datetime import timedelta

import pytest
from PIL import Image

from pinward.admin.uploads import MAX_TABLE_BYTES, delete_stale_uploads
from pinward.app import MAX_BODY_BYTES
from tests.support import maps, rasters
from tests.support.factories import get_course_position
from tests.support.staff import reload_course

MAP_FILE = maps.encode_geojson([maps.build_outline(), *maps.build_holes()])


def list_uploads(storage):
    return list(storage.media.get_path("uploads").glob("*"))


def stage_map(browser, **query):
    return browser.upload("/imports", MAP_FILE, file_name="a.geojson", **query).json()["location"]


@pytest.fixture
def orthophoto(tmp_path):
    rasters.write_geotiff(tmp_path / "photo.tif", rasters.compute_red_disc, cell_size=1)
    return (tmp_path / "photo.tif").read_bytes()


def test_photo_larger_than_the_api_body_limit_is_stored(operator, storage, course):
    file = io.BytesIO()
    Image.frombytes("L", (800, 800), os.urandom(800 * 800)).save(file, "PNG")
    assert file.tell() > MAX_BODY_BYTES

    operator.upload(f"/courses/{course.id}/photo", file.getvalue())

    assert reload_course(storage, course.id).photo_path is not None


@pytest.mark.parametrize("is_chunked", [False, True])
def test_upload_past_its_limit_is_refused_and_leaves_no_file(operator, storage, course, is_chunked):
    content = b"a" * (MAX_TABLE_BYTES + 1)
    path = f"/courses/{course.id}/restaurants/import"

    response = operator.upload(path, iter([content]) if is_chunked else content)

    assert (response.status_code, list_uploads(storage)) == (413, [])


def test_body_limit_is_not_raised_for_a_visitor(visitor, course):
    response = visitor.upload(f"/courses/{course.id}/files/terrain", b"a" * (MAX_BODY_BYTES + 1))

    assert response.status_code == 413


def test_body_limit_is_not_raised_for_a_form(operator, course):
    response = operator.post(f"/courses/{course.id}/details", name="a" * MAX_BODY_BYTES)

    assert response.status_code == 413


@pytest.mark.parametrize("path", ["photo", "files/terrain", "files/orthophoto"])
@pytest.mark.parametrize("content", [b"", b"not an image"])
def test_unreadable_file_is_reported_beside_the_field(operator, storage, course, path, content):
    response = operator.upload(f"/courses/{course.id}/{path}", content)

    assert (list(response.json()["fields"]), list_uploads(storage)) == (["file"], [])


def test_editor_detail_is_cut_from_the_uploaded_orthophoto(operator, course, orthophoto):
    operator.upload(f"/courses/{course.id}/files/orthophoto", orthophoto)

    area = dict(get_course_position(0, 300), size_m=40)
    response = operator.get(f"/courses/{course.id}/map/detail", **area)

    red, _, blue = rasters.decode_image(response.content).getpixel((700, 700))
    assert red > 200 > blue


def test_uploaded_scan_gives_the_course_green_slopes(operator, client, golfer, course):
    points = rasters.build_scan_points(get_course_position(0, 300))
    content = "\n".join(" ".join(map(str, point)) for point in points)
    path = f"/courses/{course.id}"

    operator.upload(f"{path}/files/green-scan", content, green_key="green-0", epsg_code=4326)

    assert client.get(path, headers=golfer.headers).json()["hasGreenSlopes"]


def test_preview_shows_the_course_and_saves_nothing(admin):
    assert "Alder Golf Club" in admin.get(stage_map(admin)).text
    assert "Alder Golf Club" not in admin.get("/courses").text


def test_corrected_assignment_is_what_is_saved(admin, storage):
    proposal = maps.survey_features([maps.build_outline(), *maps.build_holes()]).holes[0].assignment

    result = admin.post(stage_map(admin), country="KR", holes=[dict(proposal, par=5)]).json()

    course = reload_course(storage, result["location"].split("/")[3])
    assert (course.layouts[0].holes[0].par, course.is_published) == (5, False)
    assert list_uploads(storage) == []


def test_map_of_another_place_is_not_imported_into_a_course(operator, course):
    response = operator.post(stage_map(operator, course_id=course.id), country="KR")

    assert "far from Cedar Hill" in response.json()["message"]


def test_abandoned_preview_is_deleted_after_a_day(admin, runtime, storage, clock):
    stage_map(admin)
    [directory] = list_uploads(storage)
    staged_at = (clock.now - timedelta(hours=25)).timestamp()
    os.utime(directory, (staged_at, staged_at))

    delete_stale_uploads(runtime)

    assert list_uploads(storage) == []


def test_catalogue_is_saved_after_its_preview(admin):
    content = b"name,lat,lng\nLarch Valley,37.3,127.4\n"
    location = admin.upload("/catalogues", content, file_name="a.csv", country="KR").json()[
        "location"
    ]
    assert "Larch Valley" in admin.get(location).text

    admin.post(location, should_publish=True)

    assert "Larch Valley" in admin.get("/courses", status="published").text


def test_catalogue_error_names_the_form_field_in_place_of_the_option(admin):
    content = b"name,x,y\nLarch Valley,210000,420000\n"

    response = admin.upload("/catalogues", content, file_name="a.csv", country="KR")

    assert "“Coordinate system”" in response.json()["fields"]["file"]
