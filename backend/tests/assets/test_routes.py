from concurrent.futures import ThreadPoolExecutor

import pytest

from pinward.assets.files import ensure_asset
from pinward.assets.renderer import build_overview_image
from pinward.assets.urls import RENDERER_VERSION
from pinward.courses.saving import record_course_change
from tests.support.factories import create_course, get_course_position
from tests.support.rasters import decode_image


def move_first_tee(transaction, course):
    hole = course.layouts[0].holes[0]
    hole.geometry = hole.geometry.model_copy(deep=True)
    hole.geometry.tees[0].lat = get_course_position(0, -20).lat
    record_course_change(transaction, course)


def test_the_package_lists_every_mapped_hole_without_rendering(fetch_package, storage):
    assert len(fetch_package().hole_maps) == 18
    assert not storage.media.get_path("assets").exists()


def test_the_package_needs_a_sign_in(client, course):
    assert client.get(f"/courses/{course.id}/package").status_code == 401


def test_a_draft_has_no_package(client, golfer, storage):
    draft = create_course(storage, is_published=False)

    assert client.get(f"/courses/{draft.id}/package", headers=golfer.headers).status_code == 404


@pytest.mark.parametrize(("is_edited", "expected_status"), [(False, 304), (True, 200)])
def test_the_package_is_sent_again_only_after_an_edit(
    client, golfer, course, attach, is_edited, expected_status
):
    url = f"/courses/{course.id}/package"
    etag = client.get(url, headers=golfer.headers).headers["ETag"]
    if is_edited:
        attach(move_first_tee)

    response = client.get(url, headers=golfer.headers | {"If-None-Match": etag})

    assert response.status_code == expected_status


def test_an_image_is_served_without_a_sign_in_as_immutable_webp(client, fetch_package):
    response = client.get(fetch_package().hole_maps[0].assets.green_image.url)

    assert response.headers["Content-Type"] == "image/webp"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_a_geometry_edit_changes_the_image_url(attach, fetch_package):
    previous_url = fetch_package().hole_maps[0].assets.fairway_image.url

    attach(move_first_tee)

    assert fetch_package().hole_maps[0].assets.fairway_image.url != previous_url


def test_the_same_geometry_under_other_ids_has_the_same_urls(
    client, golfer, storage, fetch_package
):
    twin = create_course(storage, "Twin")

    package = client.get(f"/courses/{twin.id}/package", headers=golfer.headers).json()

    assert package["holeMaps"][0]["assets"] == fetch_package().hole_maps[0].assets.model_dump()


def test_a_mapped_course_has_a_thumbnail_and_a_larger_cover(client, fetch_package):
    course = fetch_package().course

    urls = [course.thumbnail_url, course.cover_url]

    assert [decode_image(client.get(url).content).width for url in urls] == [240, 1170]


def test_an_unmapped_course_has_no_thumbnail(client, golfer, storage):
    course = create_course(storage, layouts=[])

    assert (
        client.get(f"/courses/{course.id}", headers=golfer.headers).json()["thumbnailUrl"] is None
    )


def test_an_unmapped_draft_has_a_north_up_overview(client, storage):
    overview = build_overview_image(create_course(storage, is_published=False, layouts=[]))

    assert overview.frame.bearing_deg == 0
    assert client.get(overview.url).status_code == 200


@pytest.mark.parametrize(
    "template",
    [
        "/assets/{version}/{digest}/9-9-fairway.webp",
        "/assets/999/{digest}/cover.webp",
        "/assets/{version}/{other}/cover.webp",
    ],
)
def test_an_unknown_file_is_not_found_and_creates_nothing(client, course, storage, template):
    response = client.get(
        template.format(version=RENDERER_VERSION, digest=course.map_digest, other="0" * 32)
    )

    assert response.status_code == 404
    assert not storage.media.get_path("assets").exists()


def test_simultaneous_requests_render_a_file_once(storage):
    renders = []

    def render():
        renders.append(None)
        return bytes(5_000_000)

    with ThreadPoolExecutor(8) as pool:
        list(
            pool.map(lambda _: ensure_asset(storage.media, "/assets/1/a/b.webp", render), range(8))
        )

    assert len(renders) == 1
