import os
from datetime import timedelta

import pytest

from pinward.assets import jobs
from pinward.assets.files import get_asset_path
from pinward.assets.service import attach_terrain
from pinward.assets.urls import THUMBNAIL_NAME, build_asset_url
from pinward.courses.service import load_course
from tests.support.factories import create_course
from tests.support.rasters import compute_north_rise, write_geotiff


def run_cleanup(runtime, file_age):
    timestamp = (runtime.storage.clock() - file_age).timestamp()
    for path in runtime.storage.media.get_path(".").rglob("*"):
        os.utime(path, (timestamp, timestamp))
    jobs.delete_unreferenced_assets(runtime)


def test_each_run_renders_the_next_missing_file(runtime, fetch_package, monkeypatch):
    monkeypatch.setattr(jobs, "MAX_FILES_PER_RUN", 1)
    course = fetch_package().course
    paths = [
        get_asset_path(runtime.storage.media, url)
        for url in (course.thumbnail_url, course.cover_url)
    ]

    jobs.render_pending_assets(runtime)
    after_first_run = [path.exists() for path in paths]
    jobs.render_pending_assets(runtime)

    assert after_first_run == [True, False]
    assert [path.exists() for path in paths] == [True, True]


@pytest.mark.parametrize(("age_days", "is_kept"), [(6, True), (8, False)])
@pytest.mark.parametrize("relative_path", ["assets/1/obsolete/cover.webp", "rasters/obsolete.tif"])
def test_an_unreferenced_file_is_deleted_after_a_week(runtime, relative_path, age_days, is_kept):
    runtime.storage.media.write_file(relative_path, b"")

    run_cleanup(runtime, timedelta(days=age_days))

    assert runtime.storage.media.get_path(relative_path).exists() == is_kept


def test_old_files_of_a_course_are_kept(runtime, client, attach, fetch_package, tmp_path):
    attach(attach_terrain, write_geotiff(tmp_path / "terrain.tif", compute_north_rise))
    client.get(fetch_package().course.thumbnail_url)
    expected = sorted(runtime.storage.media.get_path(".").rglob("*"))

    run_cleanup(runtime, timedelta(days=400))

    assert sorted(runtime.storage.media.get_path(".").rglob("*")) == expected


def test_a_course_that_fails_to_render_does_not_block_the_next(
    runtime, storage, course, attach, tmp_path, monkeypatch
):
    monkeypatch.setattr(jobs, "MAX_FILES_PER_RUN", 1)
    attach(attach_terrain, write_geotiff(tmp_path / "terrain.tif", compute_north_rise))
    with storage.open_transaction() as transaction:
        failing_course = load_course(transaction, course.id)
        failing_course.review_count = 1
        storage.media.delete_file(failing_course.terrain_path)
    next_course = create_course(storage, "Maple Run")

    jobs.render_pending_assets(runtime)

    assert get_asset_path(storage.media, build_asset_url(next_course, THUMBNAIL_NAME)).exists()
