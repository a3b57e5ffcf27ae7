import pytest

pytestmark = pytest.mark.real_data


@pytest.mark.parametrize(
    ("file_name", "options"),
    [
        ("gb_st_andrews_links.geojson", {"country": "GB", "course": "Old"}),
        ("jp_tokyo_golf_club.geojson", {"country": "JP"}),
        ("us_deer_run.osm", {"country": "US"}),
    ],
)
def test_real_course_is_previewed_imported_and_editable(
    admin, real_data_directory, file_name, options
):
    content = (real_data_directory / "courses" / file_name).read_bytes()
    preview_path = admin.upload("/imports", content, file_name=file_name).json()["location"]
    assert admin.get(preview_path).status_code == 200
    map_path = admin.post(preview_path, **options).json()["location"]

    failures = {}
    for path in [layer["path"] for layer in admin.get(f"{map_path}/layers").json()]:
        [layer] = [item for item in admin.get(f"{map_path}/layers").json() if item["path"] == path]
        response = admin.post(
            f"{map_path}/{path}", revision=layer["revision"], shapes=layer["shapes"]
        )
        if response.status_code != 200:
            failures[layer["label"]] = response.text

    assert failures == {}
    assert admin.get(map_path.replace("/map", "/pins")).status_code == 200
